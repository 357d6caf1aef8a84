import AgreementForm from '../../components/agreements/builder/AgreementForm';
import { QueryScreen } from '../../components/ui';
import { useAgreement } from '../../hooks/useAgreements';
import { useTenancy } from '../../hooks/useTenancies';

export default function AgreementBuilderScreen({ route }) {
  const { tenancyId, agreementId } = route.params;
  const tenancyQuery = useTenancy(tenancyId);
  const agreementQuery = useAgreement(agreementId);

  return (
    <QueryScreen query={tenancyQuery} title="Agreement">
      {(tenancy) =>
        agreementId ? (
          <QueryScreen query={agreementQuery} title="Agreement">
            {(agreement) => <AgreementForm tenancy={tenancy} agreement={agreement} />}
          </QueryScreen>
        ) : (
          <AgreementForm tenancy={tenancy} />
        )
      }
    </QueryScreen>
  );
}
