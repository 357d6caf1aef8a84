export default function TenantAgreementSection() {
  return null;
}
