import TenancyAgreementSection from '../../agreements/TenancyAgreementSection';
import TenancySummaryCard from '../TenancySummaryCard';

export default function AgreementStep({ tenancy }) {
  return (
    <>
      <TenancySummaryCard tenancy={tenancy} />
      <TenancyAgreementSection tenancy={tenancy} />
    </>
  );
}
