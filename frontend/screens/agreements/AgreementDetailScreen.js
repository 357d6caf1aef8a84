import AgreementCard from '../../components/agreements/AgreementCard';
import AgreementHistorySection from '../../components/agreements/AgreementHistorySection';
import KeyTermsSection from '../../components/agreements/KeyTermsSection';
import ManageAgreementSection from '../../components/agreements/ManageAgreementSection';
import SignersSection from '../../components/agreements/SignersSection';
import useNextStep from '../../components/agreements/useNextStep';
import FileCard from '../../components/files/FileCard';
import { Button, ListCard, QueryScreen, Screen } from '../../components/ui';
import { useAuth } from '../../contexts/AuthContext';
import { useAgreement, useLatestAgreement } from '../../hooks/useAgreements';
import { isSignable } from '../../utils/agreements';
import { isManager } from '../../utils/roles';

const TITLE = 'Agreement';

export default function AgreementDetailScreen({ route, navigation }) {
  const agreementQuery = useAgreement(route.params.agreementId);

  return (
    <QueryScreen query={agreementQuery} title={TITLE}>
      {(agreement) => (
        <AgreementDetail agreement={agreement} navigation={navigation} onRefresh={agreementQuery.refetch} />
      )}
    </QueryScreen>
  );
}

function AgreementDetail({ agreement, navigation, onRefresh }) {
  const { user } = useAuth();
  const { tenancyId, status, pdfFileId } = agreement;
  const latestQuery = useLatestAgreement(tenancyId);
  const canReplace =
    latestQuery.agreement?.id === agreement.id && agreement.voidReason !== 'tenancyCancelled';
  const nextStep = useNextStep(agreement, { canReplace });
  const documentTitle = status === 'signed' ? 'Signed copy' : `Agreement, version ${agreement.versionNumber}`;

  return (
    <Screen
      title={TITLE}
      subtitle={agreement.premises}
      onRefresh={onRefresh}
      footer={nextStep && <Button {...nextStep} />}
    >
      <AgreementCard agreement={agreement} isMain />
      {pdfFileId ? (
        <FileCard fileId={pdfFileId} title={documentTitle} />
      ) : (
        <ListCard
          icon="hourglass-outline"
          tone="neutral"
          title="Preparing the PDF"
          subtitle="This takes a moment."
        />
      )}
      <SignersSection agreement={agreement} />
      {isManager(user) && (status === 'draft' || isSignable(agreement)) && (
        <ManageAgreementSection agreement={agreement} />
      )}
      <KeyTermsSection terms={agreement.terms} />
      <ListCard
        icon="key-outline"
        tone="info"
        title="Open the tenancy"
        onPress={() => navigation.navigate('TenancyDetail', { tenancyId })}
      />
      <AgreementHistorySection agreement={agreement} />
    </Screen>
  );
}
