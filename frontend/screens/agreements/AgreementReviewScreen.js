import useAgreementCommand from '../../components/agreements/useAgreementCommand';
import FileScreen from '../../components/files/FileScreen';
import { AppText, Button, OfflineNotice, QueryScreen, Row } from '../../components/ui';
import { useNetwork } from '../../contexts/NetworkContext';
import { useAgreement } from '../../hooks/useAgreements';
import { formatList } from '../../utils/text';

const TITLE = 'Review';

export default function AgreementReviewScreen({ route, navigation }) {
  const { agreementId } = route.params;
  const { isOnline } = useNetwork();
  const agreementQuery = useAgreement(agreementId);
  const sendAgreement = useAgreementCommand(agreementId, 'send', 'Sent for signing.');

  async function sendAndContinue() {
    if (await sendAgreement()) navigation.popTo('AgreementDetail', { agreementId });
  }

  function renderActions({ tenancyId, pdfFileId, signers }) {
    const tenantNames = signers.filter((signer) => signer.role === 'tenant').map((signer) => signer.name);
    return (
      <>
        <OfflineNotice action="send it" />
        <AppText variant="caption" align="center" numberOfLines={2}>
          We’ll email {formatList(tenantNames)} a link to sign.
        </AppText>
        <Row wrap>
          <Button
            title="Edit"
            variant="secondary"
            onPress={() => navigation.navigate('AgreementBuilder', { tenancyId, agreementId })}
          />
          <Button
            title="Send for signing"
            isDisabled={!isOnline || !pdfFileId}
            onPress={sendAndContinue}
            style={{ flexGrow: 1, flexShrink: 1 }}
          />
        </Row>
      </>
    );
  }

  return (
    <QueryScreen query={agreementQuery} title={TITLE}>
      {(agreement) => (
        <FileScreen
          title={TITLE}
          subtitle={agreement.premises}
          fileId={agreement.pdfFileId}
          footer={agreement.status === 'draft' && renderActions(agreement)}
        />
      )}
    </QueryScreen>
  );
}
