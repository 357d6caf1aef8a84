import { StyleSheet } from 'react-native';

import AppText from './AppText';
import Card from './Card';
import IconBox from './IconBox';
import Stack from './Stack';

export default function QuickActionTile({ icon, tone, title, description, onPress }) {
  return (
    <Card onPress={onPress} aria-label={title} style={styles.tile}>
      <IconBox icon={icon} tone={tone} />
      <Stack gap="none">
        <AppText variant="row">{title}</AppText>
        {Boolean(description) && <AppText variant="caption">{description}</AppText>}
      </Stack>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, padding: 14 },
});
