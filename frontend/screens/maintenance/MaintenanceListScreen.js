export default function MaintenanceListScreen() {
  return null;
}
