import { useController, useFormState } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { z } from 'zod';

import { useFormDraft } from '../../hooks/useFormDraft';
import { radius } from '../../styles/theme';
import { formatCount } from '../../utils/text';
import LocalImage from '../files/LocalImage';
import useFilePicker from '../files/useFilePicker';
import { FormErrorBanner, useZodForm } from '../forms';
import { ActionSheet } from '../modals';
import { AppText, IconBox, IconButton, ListCard, Row, useAnnouncement } from '../ui';
import ComposerInput from './ComposerInput';

const MAX_BODY_LENGTH = 4000;
const draftSchema = z.object({ body: z.string().trim(), file: z.any() });

/** Return the error for a `body` above the limit, which the server counts in code points, or null. */
function getLengthError(body) {
  const excessCount = Array.from(body.trim()).length - MAX_BODY_LENGTH;
  if (excessCount <= 0) return null;
  return `A message can have up to ${formatCount(MAX_BODY_LENGTH, 'character')}. Remove ${formatCount(excessCount, 'character')}.`;
}

function DraftAttachment({ file, onRemove }) {
  const isImage = file.mime.startsWith('image/');
  return (
    <ListCard
      leading={
        isImage ? (
          <LocalImage file={file} style={styles.thumbnail} />
        ) : (
          <IconBox icon="document-text-outline" tone="info" />
        )
      }
      title={file.name}
      action={<IconButton icon="close" label="Remove attachment" variant="plain" onPress={onRemove} />}
    />
  );
}

/** The draft survives a restart, and is cleared once `onSend({body, file})` has resolved. */
export default function MessageComposer({ threadId, onSend }) {
  const form = useZodForm(draftSchema, { body: '', file: null });
  const { field: body } = useController({ control: form.control, name: 'body' });
  const { field: file } = useController({ control: form.control, name: 'file' });
  const { isSubmitting } = useFormState({ control: form.control });
  const picker = useFilePicker({
    kind: 'any',
    title: 'Attach a photo or PDF',
    onPick: ([pickedFile]) => file.onChange(pickedFile),
  });
  useFormDraft(`thread:${threadId}`, form);

  const lengthError = getLengthError(body.value);
  const errorMessage = lengthError ?? picker.errorMessage;
  useAnnouncement(errorMessage);
  const isEmpty = body.value.trim() === '' && !file.value;
  const sendDraft = form.createSubmitHandler(async (draft) => {
    picker.clearError();
    const sentText = form.getValues('body');
    await onSend(draft);
    const textTypedSince = form.getValues('body').replace(sentText, '');
    form.reset({ body: textTypedSince, file: null }, { keepDefaultValues: true });
  });

  return (
    <>
      <FormErrorBanner control={form.control} />
      {file.value && <DraftAttachment file={file.value} onRemove={() => file.onChange(null)} />}
      {Boolean(errorMessage) && (
        <AppText role="alert" tone="danger">
          {errorMessage}
        </AppText>
      )}
      <Row align="flex-end">
        <IconButton icon="attach-outline" label="Attach a file" onPress={picker.open} />
        <ComposerInput value={body.value} onChangeText={body.onChange} isInvalid={Boolean(lengthError)} />
        <IconButton
          icon="arrow-up"
          label="Send"
          variant="primary"
          isDisabled={isEmpty || isSubmitting || Boolean(lengthError)}
          onPress={sendDraft}
        />
      </Row>
      <ActionSheet {...picker.sheetProps} />
    </>
  );
}

const styles = StyleSheet.create({
  thumbnail: { width: 40, height: 40, borderRadius: radius.iconBox },
});
