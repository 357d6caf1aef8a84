export default function TenancyAgreementSection() {
  return null;
}
