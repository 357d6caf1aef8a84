import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { Platform, Text } from 'react-native';

import { renderWithProviders } from '../../../tests/support/render';
import { DatePicker } from '../DatePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const getPickerProps = () =>
  (Platform.OS === 'ios' ? DateTimePicker : DateTimePickerAndroid.open).mock.lastCall[0];

beforeEach(() => DateTimePickerAndroid.open.mockClear());

test.each([0, 23])('a date picked at hour %p is reported as its local calendar day', async (hour) => {
  const onSelect = jest.fn();
  await renderWithProviders(<DatePicker isVisible title="Start" onSelect={onSelect} />);

  act(() => getPickerProps().onValueChange({}, new Date(2027, 6, 1, hour, 30)));
  if (Platform.OS === 'ios') fireEvent.press(screen.getByRole('button', { name: 'Done' }));

  expect(onSelect.mock.calls).toEqual([['2027-07-01']]);
});

test('it opens on the minimum date when the value is earlier', async () => {
  await renderWithProviders(
    <DatePicker isVisible title="Start" value="2027-01-01" minimumDate="2027-03-10" />,
  );

  expect(getPickerProps().value).toEqual(new Date(2027, 2, 10));
});

test('a render of the form does not open a dialog again', async () => {
  function Form() {
    const [renderCount, setRenderCount] = useState(1);
    return (
      <>
        <Text onPress={() => setRenderCount(2)}>Render</Text>
        <DatePicker isVisible title="Start" onSelect={() => renderCount} />
      </>
    );
  }
  await renderWithProviders(<Form />);

  fireEvent.press(screen.getByText('Render', { includeHiddenElements: true }));

  expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(Platform.OS === 'android' ? 1 : 0);
});
