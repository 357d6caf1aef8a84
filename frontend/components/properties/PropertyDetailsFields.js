import { useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { colors, spacing } from '../../styles/theme';
import { PROPERTY_TYPE_LABELS } from '../../utils/properties';
import { FieldFrame, StepperField, SwitchField } from '../forms';
import { AppText, Card, Row } from '../ui';
import PropertyIllustration from './PropertyIllustration';

const MAX_BEDROOM_COUNT = 50;

export default function PropertyDetailsFields({ form: { control } }) {
  return (
    <>
      <PropertyTypeField control={control} />
      <StepperField control={control} name="bedrooms" label="Bedrooms" max={MAX_BEDROOM_COUNT} />
      <SwitchField
        control={control}
        name="isHmo"
        label="Shared house (HMO)"
        description="Three or more tenants from more than one household share a kitchen or bathroom."
      />
    </>
  );
}

function PropertyTypeField({ control }) {
  const {
    field: { ref, ...field },
    fieldState,
  } = useController({ control, name: 'type' });

  return (
    <FieldFrame ref={ref} error={fieldState.error?.message}>
      <Row wrap role="radiogroup" aria-label="Type" align="stretch">
        {Object.entries(PROPERTY_TYPE_LABELS).map(([type, label]) => (
          <Card
            key={type}
            role="radio"
            aria-checked={type === field.value}
            onPress={() => field.onChange(type)}
            style={[styles.tile, type === field.value && styles.selected]}
          >
            <PropertyIllustration
              type={type}
              width={80}
              tone={type === field.value ? 'success' : 'neutral'}
            />
            <AppText variant="bodyStrong" color={type === field.value ? 'primary' : 'textPrimary'}>
              {label}
            </AppText>
          </Card>
        ))}
      </Row>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    minWidth: '30%',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.xs,
    paddingTop: spacing.md,
    paddingBottom: spacing.md,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.surfaceRaised },
});
