import { StyleSheet } from 'react-native';

import { spacing } from '../../styles/theme';
import AppText from './AppText';
import Card from './Card';
import IconBox from './IconBox';
import Row from './Row';

export default function StatisticTile({ label, value, icon, tone, onPress }) {
  return (
    <Card onPress={onPress} aria-label={onPress && `${label}: ${value}`} style={styles.tile}>
      <Row justify="space-between">
        <AppText variant="statistic" tone={icon ? undefined : tone} numberOfLines={1} adjustsFontSizeToFit>
          {value}
        </AppText>
        {Boolean(icon) && <IconBox icon={icon} tone={tone} size={34} />}
      </Row>
      <AppText>{label}</AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, gap: spacing.xs, padding: 14 },
});
