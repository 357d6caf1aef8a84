import { describeAgreement, getPendingSigners, isSignable } from '../../utils/agreements';
import { AppText, Badge, Card, Icon, IconBox, ProgressBar, Row, Stack } from '../ui';

/** The state of `agreement`, with its progress while it is out for signature. Other props go to Card. */
export default function AgreementCard({ agreement, title = 'Tenancy agreement', subtitle, ...cardProps }) {
  const { label, tone, message } = describeAgreement(agreement);
  const signerCount = agreement.signers.length;
  const signedCount = signerCount - getPendingSigners(agreement).length;
  const progressLabel = `${signedCount} of ${signerCount} signed`;

  return (
    <Card {...cardProps}>
      <Row gap="md">
        <IconBox
          icon={agreement.status === 'signed' ? 'shield-checkmark-outline' : 'create-outline'}
          tone={tone}
        />
        <Stack gap="xs" flex={1}>
          <AppText variant="cardTitle">{title}</AppText>
          {Boolean(subtitle) && <AppText numberOfLines={2}>{subtitle}</AppText>}
          <Row>
            <Badge label={label} tone={tone} />
          </Row>
        </Stack>
        {Boolean(cardProps.onPress) && <Icon name="chevron-forward" size={16} color="textMuted" />}
      </Row>
      <AppText>{message}</AppText>
      {isSignable(agreement) && (
        <Stack gap="sm">
          <ProgressBar progress={signedCount / signerCount} label={progressLabel} />
          <AppText variant="captionStrong">{progressLabel}</AppText>
        </Stack>
      )}
    </Card>
  );
}
