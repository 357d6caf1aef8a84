import { useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { Chip, Row } from '../ui';
import FieldFrame from './FieldFrame';

/** Wrapping chips. The value is one option's value, or an array of them with `isMultiple`. */
export default function ChipsField({ control, name, label, hint, isOptional, options, isMultiple }) {
  const {
    field: { ref, ...field },
    fieldState,
  } = useController({ control, name });
  const selectedValues = isMultiple ? field.value : [field.value];

  function selectValue(value) {
    if (!isMultiple) field.onChange(value);
    else if (!selectedValues.includes(value)) field.onChange([...selectedValues, value]);
    else field.onChange(selectedValues.filter((selectedValue) => selectedValue !== value));
  }

  return (
    <FieldFrame ref={ref} label={label} hint={hint} isOptional={isOptional} error={fieldState.error?.message}>
      <Row wrap role={isMultiple ? 'group' : 'radiogroup'} aria-label={label} style={styles.chips}>
        {options.map((option) => (
          <Chip
            key={String(option.value)}
            label={option.label}
            icon={option.icon}
            role={isMultiple ? 'checkbox' : 'radio'}
            isSelected={selectedValues.includes(option.value)}
            onPress={() => selectValue(option.value)}
          />
        ))}
      </Row>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  chips: { rowGap: 0 },
});
