import { test as baseTest, expect } from '@playwright/test';

export { expect };

async function prepareContext(context, uncaughtErrors) {
  context.on('weberror', (webError) => uncaughtErrors.push(webError.error().stack));
  await context.addInitScript((apiUrl) => {
    globalThis.fanlightApiUrl = apiUrl;
  }, process.env.E2E_API_URL);
  return context;
}

/**
 * Playwright's `test`, with the export's address as `baseURL`. An uncaught error in the app fails it.
 * `openPage()` returns a page with storage of its own, for another user at the same time.
 */
export const test = baseTest.extend({
  baseURL: ({}, use) => use(process.env.E2E_APP_URL),
  async context({ context }, use) {
    const uncaughtErrors = [];
    await use(await prepareContext(context, uncaughtErrors));
    expect(uncaughtErrors).toEqual([]);
  },
  async openPage({ browser }, use) {
    const contexts = [];
    const uncaughtErrors = [];
    await use(async () => {
      contexts.push(await prepareContext(await browser.newContext(), uncaughtErrors));
      return contexts.at(-1).newPage();
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect(uncaughtErrors).toEqual([]);
  },
});

/** Load the app at `path` as the user of `session`, or signed out if it is null. Stored data is cleared. */
export async function openApp(page, session, path = '/') {
  const user = await session?.get('/me');
  const entries = session
    ? {
        sessionToken: session.token,
        currentUser: JSON.stringify(user),
        [`introductionSeen/${user.role}`]: 'true',
      }
    : {};
  // A static file of the same origin gives access to its storage without starting the app.
  await page.goto('/source-hash.txt');
  await page.evaluate((storedEntries) => {
    localStorage.clear();
    Object.assign(localStorage, storedEntries);
  }, entries);
  await page.goto(path);
}

/** Locate exactly `text`, ignoring the hidden screens under the top one. */
export const getVisibleText = (page, text) => page.getByText(text, { exact: true }).filter({ visible: true });

/** Press the button in `scope` (a page or a locator) whose whole name is `name`, or matches it if it is a RegExp. */
export const pressButton = (scope, name) => scope.getByRole('button', { name, exact: true }).click();
