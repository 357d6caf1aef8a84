import path from 'node:path';

import { ROOT_DIRECTORY } from '../../dev/scripts/environment';
import { expect, openApp } from './app';

const RENDER_DELAY_MS = 400;

/** Write `screenshots/NAME.png`, once `expected` (a locator or a text) is visible if it is given. */
export async function capture(page, name, expected) {
  if (expected) {
    const locator = expected.first ? expected : page.getByText(expected).filter({ visible: true });
    await expect(locator.first()).toBeVisible();
  }
  await page.waitForTimeout(RENDER_DELAY_MS);
  await page.screenshot({ path: path.join(ROOT_DIRECTORY, 'screenshots', `${name}.png`) });
}

async function captureIntercepted(page, name, { session, screenPath, apiPath }, handleRoute) {
  const isTarget = (url) => url.origin === process.env.E2E_API_URL && url.pathname === apiPath;
  await page.route(isTarget, handleRoute);
  const request = page.waitForRequest((candidate) => isTarget(new URL(candidate.url())));
  await openApp(page, session, screenPath);
  await request;
  await page.waitForTimeout(2 * RENDER_DELAY_MS);
  await capture(page, name);
  await page.unroute(isTarget);
}

/** Open `target.screenPath` as `target.session` and capture it while `target.apiPath` does not answer. */
export function captureLoading(page, name, target) {
  return captureIntercepted(page, name, target, () => {});
}

/** Like `captureLoading`, with `target.apiPath` answering `status`. */
export function captureError(page, name, target, status = 500) {
  return captureIntercepted(page, name, target, (route) =>
    route.fulfill({
      status,
      headers: { 'Access-Control-Allow-Origin': '*' },
      json: { error: { code: 'simulatedFailure', message: `Simulated status ${status}`, details: {} } },
    }),
  );
}

/** Capture the current screen without a connection. */
export async function captureOffline(page, name) {
  await page.context().setOffline(true);
  await capture(page, name);
  await page.context().setOffline(false);
}
