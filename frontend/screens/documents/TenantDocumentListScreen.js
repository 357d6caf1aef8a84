export default function TenantDocumentListScreen() {
  return null;
}
