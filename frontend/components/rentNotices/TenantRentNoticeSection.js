export default function TenantRentNoticeSection() {
  return null;
}
