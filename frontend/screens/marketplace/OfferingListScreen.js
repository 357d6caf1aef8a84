export default function OfferingListScreen() {
  return null;
}
