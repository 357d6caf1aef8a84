import { AppText, Icon, Row, Stack, useAnnouncement } from '../ui';

/** The label above a control, and its `error` message or `hint` below. */
export default function FieldFrame({ label, isOptional, hint, error, children }) {
  useAnnouncement(error);

  return (
    <Stack gap="sm">
      {Boolean(label) && (
        <Row wrap justify="space-between">
          <AppText variant="label">{label}</AppText>
          {isOptional && (
            <AppText variant="caption" color="textMuted">
              Optional
            </AppText>
          )}
        </Row>
      )}
      {children}
      {Boolean(error) && (
        <Row role="alert" gap="xs" align="flex-start">
          <Icon name="alert-circle" size={16} tone="danger" />
          <AppText variant="captionStrong" tone="danger">
            {error}
          </AppText>
        </Row>
      )}
      {!error && Boolean(hint) && <AppText variant="caption">{hint}</AppText>}
    </Stack>
  );
}
