import { useNetwork } from '../../contexts/NetworkContext';
import { FormErrorBanner, SignatureField, TextField } from '../forms';
import { BottomSheet } from '../modals';
import { AppText, Button, OfflineNotice } from '../ui';

/** Unlike a FormSheet it keeps `form`'s values when closed, so the signer can reread and return. */
export default function SigningSheet({ form, consentWording, onSubmit, ...sheetProps }) {
  const { isOnline } = useNetwork();

  return (
    <BottomSheet
      {...sheetProps}
      title="Sign the agreement"
      footer={
        <>
          <OfflineNotice action="sign" />
          <FormErrorBanner control={form.control} />
          <Button
            title="Agree and sign"
            isDisabled={!isOnline}
            onPress={form.createSubmitHandler(onSubmit)}
          />
        </>
      }
    >
      <TextField control={form.control} name="typedName" label="Your full name" kind="name" isLast />
      <SignatureField control={form.control} />
      <AppText color="textPrimary">{consentWording}</AppText>
      <AppText variant="caption">We record the time, your device and its IP address as evidence.</AppText>
    </BottomSheet>
  );
}
