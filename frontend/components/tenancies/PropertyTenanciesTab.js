export default function PropertyTenanciesTab() {
  return null;
}
