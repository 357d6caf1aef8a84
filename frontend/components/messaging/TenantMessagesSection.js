export default function TenantMessagesSection() {
  return null;
}
