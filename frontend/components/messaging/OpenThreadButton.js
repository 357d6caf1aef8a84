export default function OpenThreadButton() {
  return null;
}
