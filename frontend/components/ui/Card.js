import { StyleSheet, View } from 'react-native';

import { radius, spacing, surfaceStyle, tones } from '../../styles/theme';
import AppText from './AppText';
import Row from './Row';
import Touchable from './Touchable';

export default function Card({ title, accessory, isMain, tone, onPress, style, children, ...rest }) {
  const Container = onPress ? Touchable : View;
  const toneStyle = tone && { borderColor: tones[tone].border };

  return (
    <Container onPress={onPress} style={[styles.card, isMain && styles.main, toneStyle, style]} {...rest}>
      {Boolean(title) && (
        <Row justify="space-between">
          <AppText variant="cardTitle" role={onPress ? undefined : 'heading'}>
            {title}
          </AppText>
          {accessory}
        </Row>
      )}
      {children}
    </Container>
  );
}

const styles = StyleSheet.create({
  card: { ...surfaceStyle, padding: spacing.lg, gap: spacing.md },
  main: { borderRadius: radius.card, padding: 20, gap: spacing.lg },
});
