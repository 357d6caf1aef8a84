import AppText from './AppText';
import ProgressBar from './ProgressBar';
import Row from './Row';
import Stack from './Stack';
import useAnnouncement from './useAnnouncement';

/** `step` is 1-based. */
export default function WizardHeader({ step, stepCount, stepName }) {
  const position = `Step ${step} of ${stepCount}`;
  useAnnouncement(`${position}: ${stepName}`);

  return (
    <Stack gap="sm">
      <Row wrap justify="space-between">
        <AppText variant="label" color="primary">
          {position}
        </AppText>
        <AppText variant="bodyStrong" color="textSecondary">
          {stepName}
        </AppText>
      </Row>
      <ProgressBar progress={step / stepCount} label={position} />
    </Stack>
  );
}
