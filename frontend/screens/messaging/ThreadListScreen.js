export default function ThreadListScreen() {
  return null;
}
