import { api } from '../../frontend/services/apiClient';
import { requestSignInCode } from '../../frontend/services/authService';

const CODE_PATTERN = /(?:^|\s)(\d{6})(?:\s|\.|$)/;
const POLL_INTERVAL_MS = 150;
const MAX_POLL_COUNT = 100;

export const fetchDemoAccounts = async () => (await api.get('/dev/demo-accounts')).items;

export const fetchMail = async (email) => (await api.get('/dev/mail', { to: email })).items;

async function fetchCodes(email) {
  return (await fetchMail(email)).flatMap(({ text }) => text.match(CODE_PATTERN)?.[1] ?? []);
}

/** Request a sign-in code for `email` and return it once it has reached the local inbox. */
export async function obtainSignInCode(email) {
  const previousCount = (await fetchCodes(email)).length;
  await requestSignInCode(email);
  for (let pollCount = 0; pollCount < MAX_POLL_COUNT; pollCount += 1) {
    const codes = await fetchCodes(email);
    if (codes.length > previousCount) return codes[0];
    await new Promise((resolve) => setTimeout(resolve, POLL_INTERVAL_MS));
  }
  throw new Error(`No sign-in code reached ${email}; check that the worker is running`);
}
