import { useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { sizes, spacing } from '../../styles/theme';
import { AppText, Icon, Stack, Touchable } from '../ui';
import FieldFrame from './FieldFrame';

export default function CheckboxField({ control, name, label, description }) {
  const {
    field: { ref, ...field },
    fieldState,
  } = useController({ control, name });
  const uncheckedColor = fieldState.invalid ? 'dangerText' : 'textMuted';

  return (
    <FieldFrame ref={ref} error={fieldState.error?.message}>
      <Touchable
        role="checkbox"
        aria-checked={Boolean(field.value)}
        onPress={() => field.onChange(!field.value)}
        style={styles.row}
      >
        <Icon
          name={field.value ? 'checkbox' : 'square-outline'}
          size={26}
          color={field.value ? 'primary' : uncheckedColor}
        />
        <Stack gap="none" flex={1}>
          <AppText color="textPrimary">{label}</AppText>
          {Boolean(description) && <AppText variant="caption">{description}</AppText>}
        </Stack>
      </Touchable>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: sizes.touchTarget, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
});
