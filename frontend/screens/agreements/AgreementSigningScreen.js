import { useState } from 'react';
import { useFormState } from 'react-hook-form';
import { z } from 'zod';

import SigningSheet from '../../components/agreements/SigningSheet';
import FileScreen from '../../components/files/FileScreen';
import { ReasonSheet, useUnsavedChangesGuard, useZodForm } from '../../components/forms';
import { useDisclosure } from '../../components/modals';
import { Button, Callout, OfflineNotice, QueryScreen, Row } from '../../components/ui';
import { useAdapters } from '../../contexts/AdaptersContext';
import { useNetwork } from '../../contexts/NetworkContext';
import { useToast } from '../../contexts/ToastContext';
import { useAgreement, useAgreementAction } from '../../hooks/useAgreements';
import { getErrorMessage } from '../../services/errorMessages';
import { describeAgreement, needsOwnSignature } from '../../utils/agreements';
import { signatureShape } from '../../utils/signature';

const TITLE = 'Read and sign';
const signatureSchema = z.object(signatureShape);

export default function AgreementSigningScreen({ route, navigation }) {
  const agreementQuery = useAgreement(route.params.agreementId);

  return (
    <QueryScreen query={agreementQuery} title={TITLE}>
      {(agreement) => <Signing agreement={agreement} navigation={navigation} />}
    </QueryScreen>
  );
}

function Signing({ agreement, navigation }) {
  const { haptics } = useAdapters();
  const { isOnline } = useNetwork();
  const { showToast } = useToast();
  const signMutation = useAgreementAction(agreement.id, 'sign');
  const declineMutation = useAgreementAction(agreement.id, 'decline');
  const signingSheet = useDisclosure();
  const declineSheet = useDisclosure();
  const form = useZodForm(signatureSchema, { typedName: '', strokes: [] });
  const { isDirty } = useFormState({ control: form.control });
  const [loadedFileId, setLoadedFileId] = useState(null);
  // The hash of the PDF on screen when the sheet was opened. A refetch must never substitute another.
  const [readSha256, setReadSha256] = useState(null);

  const canSign = needsOwnSignature(agreement);
  const hasChanged = readSha256 !== null && readSha256 !== agreement.pdfSha256;
  // A socket event can show the signature before its reply arrives, and `onClosed` needs the reply.
  const canShowSigningSheet = signMutation.isPending || (canSign && !hasChanged);
  const allowLeaving = useUnsavedChangesGuard(isDirty && canSign);

  function openSigningSheet() {
    setReadSha256(agreement.pdfSha256);
    form.clearErrors();
    signingSheet.open();
  }

  // iOS cannot change screens while a sheet is presented, so this waits for `onClosed`.
  function leaveIfAnswered() {
    if (!signMutation.isSuccess && !declineMutation.isSuccess) return;
    allowLeaving();
    navigation.popTo('AgreementDetail', { agreementId: agreement.id });
  }

  async function signAgreement(values) {
    const { status } = await signMutation.mutateAsync({ ...values, pdfSha256: readSha256 });
    haptics.playLightImpact();
    showToast(status === 'signed' ? 'Everyone has now signed.' : 'You’ve signed the agreement.');
    signingSheet.close();
  }

  async function declineAgreement(reason) {
    await declineMutation.mutateAsync({ reason });
    showToast('We’ve told everyone that you declined.');
  }

  function renderFooter() {
    if (!canSign) {
      const { label, tone, message } = describeAgreement(agreement);
      return <Callout tone={tone} title={label} message={message} />;
    }
    return (
      <>
        <OfflineNotice action="sign" />
        {hasChanged && <Callout tone="warning" message={getErrorMessage({ code: 'stalePdfSha256' })} />}
        <Row wrap>
          <Button
            title="Decline"
            variant="secondary"
            isDisabled={!isOnline}
            onPress={declineSheet.open}
            style={{ flexGrow: 1 }}
          />
          <Button
            title="Continue to sign"
            isDisabled={!isOnline || !agreement.pdfFileId || loadedFileId !== agreement.pdfFileId}
            onPress={openSigningSheet}
            style={{ flexGrow: 3, flexShrink: 1 }}
          />
        </Row>
      </>
    );
  }

  return (
    <>
      <FileScreen
        title={TITLE}
        subtitle={agreement.premises}
        fileId={agreement.pdfFileId}
        onLoad={() => setLoadedFileId(agreement.pdfFileId)}
        footer={renderFooter()}
      />
      <SigningSheet
        {...signingSheet.sheetProps}
        isVisible={signingSheet.sheetProps.isVisible && canShowSigningSheet}
        form={form}
        consentWording={agreement.consentWording}
        onSubmit={signAgreement}
        onClosed={leaveIfAnswered}
      />
      <ReasonSheet
        {...declineSheet.sheetProps}
        title="Decline to sign"
        message="This makes the agreement void. Everyone who is signing will see your reason."
        placeholder="For example, the start date is wrong"
        submitLabel="Decline to sign"
        isDestructive
        onSubmit={declineAgreement}
        onClosed={leaveIfAnswered}
      />
    </>
  );
}
