export default function PropertyManagementSection() {
  return null;
}
