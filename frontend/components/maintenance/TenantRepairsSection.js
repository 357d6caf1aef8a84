export default function TenantRepairsSection() {
  return null;
}
