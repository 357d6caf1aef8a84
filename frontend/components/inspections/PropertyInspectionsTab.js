export default function PropertyInspectionsTab() {
  return null;
}
