import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';

import { BottomSheet } from '../components/modals';
import { Button } from '../components/ui';
import { colors } from '../styles/theme';
import { clampDate, getToday, toIsoDate, toLocalDate } from '../utils/dates';

/** The system date picker: a dialog on Android, a calendar in a sheet on iOS. Dates are "YYYY-MM-DD". */
export function DatePicker({ isVisible, title, value, minimumDate, maximumDate, onSelect, onClose }) {
  const initialDate = clampDate(value || getToday(), minimumDate, maximumDate);
  const rangeProps = {
    minimumDate: minimumDate ? toLocalDate(minimumDate) : undefined,
    maximumDate: maximumDate ? toLocalDate(maximumDate) : undefined,
  };

  if (Platform.OS === 'ios') {
    return (
      <BottomSheet isVisible={isVisible} title={title} onClose={onClose}>
        <InlineCalendar initialDate={initialDate} onSelect={onSelect} {...rangeProps} />
      </BottomSheet>
    );
  }
  return (
    isVisible && (
      <AndroidDialog initialDate={initialDate} onSelect={onSelect} onClose={onClose} {...rangeProps} />
    )
  );
}

// The library's component reopens its dialog when a handler changes, which resets the user's selection.
function AndroidDialog({ initialDate, onSelect, onClose, ...rangeProps }) {
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      ...rangeProps,
      mode: 'date',
      value: toLocalDate(initialDate),
      onValueChange: (_, localDate) => onSelect(toIsoDate(localDate)),
      onDismiss: onClose,
      onError: onClose,
    }),
  );

  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss('date');
  }, []);

  return null;
}

// The inline calendar also emits a change for each turn of its month and year wheels, so it needs Done.
function InlineCalendar({ initialDate, onSelect, ...rangeProps }) {
  const [localDate, setLocalDate] = useState(() => toLocalDate(initialDate));

  return (
    <>
      <DateTimePicker
        {...rangeProps}
        mode="date"
        display="inline"
        locale="en-GB"
        themeVariant="dark"
        accentColor={colors.primary}
        value={localDate}
        onValueChange={(_, nextLocalDate) => setLocalDate(nextLocalDate)}
        style={styles.calendar}
      />
      <Button title="Done" onPress={() => onSelect(toIsoDate(localDate))} />
    </>
  );
}

const styles = StyleSheet.create({
  calendar: { alignSelf: 'center' },
});
