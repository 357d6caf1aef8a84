export default function PropertyMaintenanceTab() {
  return null;
}
