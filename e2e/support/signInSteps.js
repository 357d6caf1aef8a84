import { readSignInCode } from './api';
import { pressButton } from './app';

export const enterCode = (page, code) => page.getByRole('textbox', { name: 'Code', exact: true }).fill(code);

/** Submit `email` on the sign-in or registration screen, and return the emailed code. */
export async function requestCode(page, email) {
  await page.getByRole('textbox', { name: 'Email address' }).fill(email);
  return readSignInCode(email, () => pressButton(page, 'Email me a code'));
}

/** Sign in from the Welcome screen. */
export async function signInThroughScreens(page, email) {
  await pressButton(page, 'Sign in');
  await enterCode(page, await requestCode(page, email));
}
