import { AppText, Card, IconBox, Row, Section, Stack } from '../ui';

/** A titled card of `points`, each `{icon, title, text}`. It renders nothing without any. */
export default function PointsSection({ title, tone, points }) {
  if (points.length === 0) return null;

  return (
    <Section title={title}>
      <Card>
        <Stack gap="lg">
          {points.map((point) => (
            <Row key={point.title} gap="md" align="flex-start">
              <IconBox icon={point.icon} tone={tone} />
              <Stack gap="xs" flex={1}>
                <AppText variant="row">{point.title}</AppText>
                <AppText>{point.text}</AppText>
              </Stack>
            </Row>
          ))}
        </Stack>
      </Card>
    </Section>
  );
}
