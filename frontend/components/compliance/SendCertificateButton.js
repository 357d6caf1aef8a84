import { useToast } from '../../contexts/ToastContext';
import { usePropertyCertificates, useSendCertificate } from '../../hooks/useCompliance';
import { useErrorToast } from '../../hooks/useErrorToast';
import { Button } from '../ui';

/** Sends the property's copy of the certificate `kind`, or offers `onUpload` if it has none. */
export default function SendCertificateButton({ tenancy, kind, onSent, onUpload }) {
  const { showToast } = useToast();
  const showError = useErrorToast();
  const { data } = usePropertyCertificates(tenancy.propertyId);
  const sendCertificate = useSendCertificate(tenancy.id);

  if (!data) return null;
  if (!data.items.some((item) => item.kind === kind && item.fileId)) {
    return (
      <Button title="Upload a copy to send" icon="cloud-upload-outline" variant="tinted" onPress={onUpload} />
    );
  }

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
