export default function PropertyOrdersTab() {
  return null;
}
