export default function PropertyListScreen() {
  return null;
}
