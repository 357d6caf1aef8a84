import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { failWithNetworkError, getRequests } from '../../../../tests/support/mockApi';
import { renderScreen } from '../../../../tests/support/render';
import SignInScreen from '../SignInScreen';

async function submitEmail(email, handler) {
  const result = await renderScreen(SignInScreen, {
    user: null,
    api: { 'POST /auth/request-code': handler },
  });
  fireEvent.changeText(screen.getByLabelText('Email address'), email);
  fireEvent.press(screen.getByRole('button', { name: 'Email me a code' }));
  return result;
}

test('the address is trimmed and lower-cased before a code is requested', async () => {
  const { navigations } = await submitEmail(' Sam@Example.test ', {});

  await waitFor(() =>
    expect(navigations).toEqual([{ name: 'SignInCode', params: { email: 'sam@example.test' } }]),
  );
  expect(getRequests('POST /auth/request-code')[0].body).toEqual({ email: 'sam@example.test' });
});

test('an unreachable server gives a retry message and keeps the address', async () => {
  const { navigations } = await submitEmail('sam@example.test', failWithNetworkError);

  expect(await screen.findByText(/Check your connection and try again/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Email address')).toHaveDisplayValue('sam@example.test');
  expect(navigations).toEqual([]);
});
