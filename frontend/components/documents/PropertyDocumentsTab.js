export default function PropertyDocumentsTab() {
  return null;
}
