import { AppText, Card, Icon, ProgressRing, Row, Stack } from '../ui';

export default function MoveInSummaryCard({ items, onPress }) {
  const doneCount = items.filter((item) => item.doneDate).length;
  const nextItem = items.find((item) => !item.doneDate);

  return (
    <Card onPress={onPress}>
      <Row gap="lg">
        <ProgressRing progress={doneCount / items.length} label="Move-in duties done" size={60}>
          <AppText variant="bodyStrong" allowFontScaling={false}>
            {doneCount}/{items.length}
          </AppText>
        </ProgressRing>
        <Stack gap="xs" flex={1}>
          <AppText variant="cardTitle">{nextItem ? 'Move-in checklist' : 'Move-in complete'}</AppText>
          <AppText>{nextItem ? `Next: ${nextItem.label}` : 'Every duty is recorded.'}</AppText>
        </Stack>
        {Boolean(onPress) && <Icon name="chevron-forward" size={16} color="textMuted" />}
      </Row>
    </Card>
  );
}
