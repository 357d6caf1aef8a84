import { useToast } from '../../contexts/ToastContext';
import { usePropertyCertificates, useSendCertificate } from '../../hooks/useCompliance';
import { useErrorToast } from '../../hooks/useErrorToast';
import { Button } from '../ui';

/** Renders nothing unless the property has a copy of the certificate `kind` on file. */
export default function SendCertificateButton({ tenancy, kind, onSent }) {
  const { showToast } = useToast();
  const showError = useErrorToast();
  const { data } = usePropertyCertificates(tenancy.propertyId);
  const sendCertificate = useSendCertificate(tenancy.id);

  if (!data?.items.some((item) => item.kind === kind && item.fileId)) return null;

  function sendCopy() {
    sendCertificate.mutate(kind, {
      onSuccess() {
        showToast('Copy sent to the tenants.');
        onSent();
      },
      onError: showError,
    });
  }

  return (
    <Button
      title="Send the copy on file"
      icon="mail-outline"
      variant="tinted"
      isBusy={sendCertificate.isPending}
      onPress={sendCopy}
    />
  );
}
