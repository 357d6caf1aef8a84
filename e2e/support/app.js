import { test as baseTest, expect } from '@playwright/test';

export { expect };

/** Playwright's `test`, with the export's address as `baseURL`. An uncaught error in the app fails it. */
export const test = baseTest.extend({
  baseURL: ({}, use) => use(process.env.E2E_APP_URL),
  async context({ context }, use) {
    const uncaughtErrors = [];
    context.on('weberror', (webError) => uncaughtErrors.push(webError.error().stack));
    await context.addInitScript((apiUrl) => {
      globalThis.fanlightApiUrl = apiUrl;
    }, process.env.E2E_API_URL);
    await use(context);
    expect(uncaughtErrors).toEqual([]);
  },
});

/** Load the app at `path` as the user of `session`, or signed out if it is null. Stored data is cleared. */
export async function openApp(page, session, path = '/') {
  const entries = session
    ? { sessionToken: session.token, currentUser: JSON.stringify(await session.get('/me')) }
    : {};
  // A static file of the same origin gives access to its storage without starting the app.
  await page.goto('/source-hash.txt');
  await page.evaluate((storedEntries) => {
    localStorage.clear();
    Object.assign(localStorage, storedEntries);
  }, entries);
  await page.goto(path);
}
