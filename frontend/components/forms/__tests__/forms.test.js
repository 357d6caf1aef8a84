import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { ScrollView, View } from 'react-native';
import { z } from 'zod';

import { pressButton } from '../../../../tests/support/actions';
import { renderScreen, renderWithProviders } from '../../../../tests/support/render';
import { ApiError } from '../../../services/ApiError';
import { createChoiceSchema, moneySchema } from '../../../utils/fieldSchemas';
import { ChipsField, CodeField, FormScreen, MoneyField, useZodForm } from '..';

const rentSchema = z.object({ rentPence: moneySchema, period: createChoiceSchema('Choose a period.') });

function RentScreen({ period, onSubmit }) {
  const form = useZodForm(rentSchema, { rentPence: '', period });

  return (
    <FormScreen form={form} title="Rent" submitLabel="Save" onSubmit={onSubmit}>
      <MoneyField control={form.control} name="rentPence" label="Amount" />
      <ChipsField control={form.control} name="period" options={[{ value: 'monthly', label: 'Monthly' }]} />
    </FormScreen>
  );
}

async function enterRent(onSubmit, period = 'monthly') {
  const result = await renderScreen(() => <RentScreen period={period} onSubmit={onSubmit} />);
  fireEvent.changeText(screen.getByLabelText('Amount'), '£1,024.10');
  return result;
}

describe('FormScreen', () => {
  test('submits parsed values and leaves without asking', async () => {
    const onSubmit = jest.fn();
    const { navigationRef } = await enterRent(onSubmit);

    await pressButton('Save');

    expect(onSubmit).toHaveBeenCalledWith({ rentPence: 102_410, period: 'monthly' });
    await waitFor(() => expect(navigationRef.getCurrentRoute().name).toBe('Previous'));
  });

  test('cannot be submitted offline, and says why', async () => {
    await renderScreen(() => <RentScreen period="monthly" onSubmit={jest.fn()} />, { isOnline: false });

    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
    expect(screen.getByText('Connect to the internet to save this.')).toBeOnTheScreen();
  });

  test('keeps what was typed when the save fails', async () => {
    await enterRent(() => Promise.reject(new ApiError({ status: null, code: 'networkError' })));

    await pressButton('Save');

    expect(screen.getByText(/couldn’t reach Fanlight/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('£1,024.10');
  });

  test('scrolls to an invalid field that has no text input', async () => {
    await enterRent(jest.fn(), null);
    View.prototype.measureLayout.mockImplementationOnce((_ancestor, onSuccess) => onSuccess(0, 600));

    await pressButton('Save');

    expect(ScrollView.prototype.scrollTo).toHaveBeenCalledWith({ y: 584, animated: false });
  });

  test.each([
    ['Keep editing', 'Subject'],
    ['Discard changes', 'Previous'],
  ])('asks before leaving an edited form, and honours "%s"', async (answer, expectedRouteName) => {
    const { navigationRef } = await enterRent(jest.fn());

    await pressButton('Back');
    await pressButton(answer);

    expect(navigationRef.getCurrentRoute().name).toBe(expectedRouteName);
  });
});

describe('CodeField', () => {
  function CodeForm({ onComplete }) {
    const { control } = useZodForm(z.object({ code: z.string() }), { code: '' });
    return <CodeField control={control} name="code" onComplete={onComplete} />;
  }

  test('takes the digits of a pasted code', async () => {
    const onComplete = jest.fn();
    await renderWithProviders(<CodeForm onComplete={onComplete} />);

    fireEvent.changeText(screen.getByLabelText('Code'), ' 428 913\n');

    expect(onComplete).toHaveBeenCalledWith('428913');
  });
});
