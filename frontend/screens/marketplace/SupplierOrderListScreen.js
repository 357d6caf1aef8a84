export default function SupplierOrderListScreen() {
  return null;
}
