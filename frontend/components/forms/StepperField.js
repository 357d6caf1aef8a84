import { useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { AppText, IconButton, ListCard, Row, useIsLargeText } from '../ui';
import FieldFrame from './FieldFrame';

export default function StepperField({ control, name, label, description, icon, min = 0, max = 99 }) {
  const {
    field: { ref, ...field },
    fieldState,
  } = useController({ control, name });

  const isLargeText = useIsLargeText();
  const buttons = (
    <Row gap="xs">
      <IconButton
        icon="remove"
        label={`Decrease ${label}`}
        isDisabled={field.value <= min}
        onPress={() => field.onChange(field.value - 1)}
      />
      <AppText variant="statistic" align="center" aria-live="polite" style={styles.value}>
        {field.value}
      </AppText>
      <IconButton
        icon="add"
        label={`Increase ${label}`}
        isDisabled={field.value >= max}
        onPress={() => field.onChange(field.value + 1)}
      />
    </Row>
  );

  return (
    <FieldFrame ref={ref} error={fieldState.error?.message}>
      <ListCard icon={icon} title={label} subtitle={description} action={!isLargeText && buttons}>
        {isLargeText && buttons}
      </ListCard>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  value: { minWidth: 32 },
});
