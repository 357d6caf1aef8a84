import { useController } from 'react-hook-form';
import { View } from 'react-native';

import { BottomSheet, useDisclosure } from '../modals';
import { Icon, ListRow } from '../ui';
import FieldFrame from './FieldFrame';
import PickerBox from './PickerBox';

export default function SelectField({
  control,
  name,
  label,
  hint,
  isOptional,
  placeholder,
  options,
  onSelect,
}) {
  const {
    field: { ref, ...field },
    fieldState,
  } = useController({ control, name });
  const sheet = useDisclosure();
  const selectedOption = options.find((option) => option.value === field.value);

  function selectOption(option) {
    sheet.close();
    field.onChange(option.value);
    onSelect?.(option.value);
  }

  return (
    <FieldFrame ref={ref} label={label} hint={hint} isOptional={isOptional} error={fieldState.error?.message}>
      <PickerBox
        label={label}
        text={selectedOption?.label}
        placeholder={placeholder}
        hasError={fieldState.invalid}
        onPress={sheet.open}
        onClear={isOptional && (() => field.onChange(null))}
      />
      <BottomSheet {...sheet.sheetProps} title={label}>
        <View role="radiogroup" aria-label={label}>
          {options.map((option) => (
            <ListRow
              key={String(option.value)}
              role="radio"
              aria-checked={option === selectedOption}
              icon={option.icon}
              title={option.label}
              subtitle={option.description}
              trailing={
                option === selectedOption && <Icon name="checkmark-circle" size={22} color="primary" />
              }
              onPress={() => selectOption(option)}
            />
          ))}
        </View>
      </BottomSheet>
    </FieldFrame>
  );
}
