import { getErrorMessage } from '../../services/errorMessages';
import { AppText, Button, Card, IconBox, IconButton, ProgressBar, Row, Stack, useAnnouncement } from '../ui';

/** An upload in progress, or one that failed with `error` and stays until it is retried or removed. */
export default function UploadCard({ title, progress, error, onRetry, onRemove }) {
  useAnnouncement(error && `Upload failed. ${getErrorMessage(error)}`);

  return (
    <Card tone={error ? 'danger' : undefined}>
      <Row gap="md">
        <IconBox
          icon={error ? 'alert-circle-outline' : 'cloud-upload-outline'}
          tone={error ? 'danger' : 'info'}
        />
        <Stack gap="none" flex={1}>
          <AppText variant="row" numberOfLines={2}>
            {title}
          </AppText>
          <AppText tone={error ? 'danger' : undefined}>
            {error ? 'Upload failed' : `Uploading, ${Math.round(progress * 100)}%`}
          </AppText>
        </Stack>
        <IconButton icon="close" label={`Remove ${title}`} variant="plain" onPress={onRemove} />
      </Row>
      {error ? (
        <>
          <AppText role="alert">{getErrorMessage(error)}</AppText>
          <Button title="Retry" icon="refresh" variant="secondary" isCompact onPress={onRetry} />
        </>
      ) : (
        <ProgressBar progress={progress} label={`Uploading ${title}`} tone="info" />
      )}
    </Card>
  );
}
