export default function TenantHomeScreen() {
  return null;
}
