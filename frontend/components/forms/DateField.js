import { useController } from 'react-hook-form';

import { useAdapters } from '../../contexts/AdaptersContext';
import { formatDate } from '../../utils/dates';
import { useDisclosure } from '../modals';
import FieldFrame from './FieldFrame';
import PickerBox from './PickerBox';

/** The value, `minimumDate` and `maximumDate` are "YYYY-MM-DD"; an unset value is null. */
export default function DateField({ control, name, label, hint, isOptional, minimumDate, maximumDate }) {
  const { DatePicker } = useAdapters();
  const {
    field: { ref, ...field },
    fieldState,
  } = useController({ control, name });
  const picker = useDisclosure();

  function selectDate(isoDate) {
    picker.close();
    field.onChange(isoDate);
  }

  return (
    <FieldFrame ref={ref} label={label} hint={hint} isOptional={isOptional} error={fieldState.error?.message}>
      <PickerBox
        label={label}
        text={field.value && formatDate(field.value)}
        placeholder="Choose a date"
        icon="calendar-outline"
        hasError={fieldState.invalid}
        onPress={picker.open}
        onClear={isOptional && (() => field.onChange(null))}
      />
      <DatePicker
        {...picker.sheetProps}
        title={label}
        value={field.value}
        minimumDate={minimumDate}
        maximumDate={maximumDate}
        onSelect={selectDate}
      />
    </FieldFrame>
  );
}
