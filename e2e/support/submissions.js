import { expect, pressButton } from './app';
import { capture, interceptRequests } from './screenshots';

const WRITE_METHODS = ['POST', 'PUT', 'PATCH', 'DELETE'];
const ERROR_PATTERN = /^(Something went wrong|We couldn’t confirm that it went through)/;

const isServerUrl = ({ origin }) => origin === process.env.E2E_API_URL;

function getInputValues(page) {
  return page.getByRole('textbox').evaluateAll((inputs) => inputs.map(({ value }) => value));
}

/**
 * Press the buttons `buttonNames` in turn, and capture the screen while the server has not answered and
 * after it fails. Then press them again, and capture the result once `successText` is visible.
 * The test fails if the error is outside the viewport or outlasts the retry, or if typed text is lost.
 */
export async function captureSubmission(page, name, buttonNames, successText) {
  async function pressButtons() {
    for (const buttonName of buttonNames) await pressButton(page, buttonName);
  }

  const interception = await interceptRequests(page, isServerUrl, WRITE_METHODS);
  await pressButtons();
  await capture(page, `submit-${name}-busy`, page.locator('[aria-busy="true"]').filter({ visible: true }));
  const typedValues = await getInputValues(page);

  interception.respondWith(500);
  const errorMessage = page.getByText(ERROR_PATTERN).filter({ visible: true }).first();
  await capture(page, `submit-${name}-failed`, errorMessage);
  await expect.soft(errorMessage).toBeInViewport();
  expect.soft(await getInputValues(page)).toEqual(typedValues);

  await interception.remove();
  await pressButtons();
  await capture(page, `submit-${name}-success`, successText);
  expect.soft(await errorMessage.isVisible(), 'the error is visible after the retry').toBe(false);
}

export const fillField = (page, name, text) => page.getByRole('textbox', { name }).first().fill(text);

export const checkOption = (page, name) => page.getByRole('radio', { name }).click();

export async function fillAddress(page) {
  await fillField(page, 'Address line 1', '2 The Grove');
  await fillField(page, 'Town or city', 'Ilkley');
  await fillField(page, 'Postcode', 'LS29 9EG');
}
