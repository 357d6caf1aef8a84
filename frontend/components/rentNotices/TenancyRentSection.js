export default function TenancyRentSection() {
  return null;
}
