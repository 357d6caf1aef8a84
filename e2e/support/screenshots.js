import path from 'node:path';

import { ROOT_DIRECTORY } from '../../dev/scripts/environment';
import { findAccessibilityViolations } from './accessibility';
import { expect, openApp } from './app';

const RENDER_DELAY_MS = 400;

/**
 * Write `screenshots/NAME.png`, once `expected` (a locator or a text) is visible if it is given.
 * An accessibility violation fails the test without stopping it.
 */
export async function capture(page, name, expected) {
  if (expected) {
    const locator = expected.first ? expected : page.getByText(expected).filter({ visible: true });
    await expect(locator.first()).toBeVisible();
  }
  await page.waitForTimeout(RENDER_DELAY_MS);
  await page.screenshot({ path: path.join(ROOT_DIRECTORY, 'screenshots', `${name}.png`) });
  expect.soft(await findAccessibilityViolations(page), `axe violations in ${name}`).toEqual([]);
}

const isApiUrl = (url, apiPath) => url.origin === process.env.E2E_API_URL && url.pathname === apiPath;

/**
 * Hold the requests whose URL passes `isTarget` until `respondWith(status)` fails them and all later ones.
 * With `methods`, a request with any other method is sent as usual.
 */
export async function interceptRequests(page, isTarget, methods) {
  let respondWith;
  const pendingStatus = new Promise((resolve) => {
    respondWith = resolve;
  });
  await page.route(isTarget, (route) => {
    if (methods && !methods.includes(route.request().method())) {
      route.fallback();
      return;
    }
    pendingStatus.then((status) =>
      route.fulfill({
        status,
        headers: { 'Access-Control-Allow-Origin': '*' },
        json: { error: { code: 'simulatedFailure', message: `Simulated status ${status}`, details: {} } },
      }),
    );
  });
  return { respondWith, remove: () => page.unroute(isTarget) };
}

/** Locate the Retry button or the heading of a refusal. */
const getFailureLocator = (page) =>
  page
    .getByText(/^(Retry|Try again|No access|Not found)$/)
    .filter({ visible: true })
    .first();

async function captureIntercepted(page, name, { session, screenPath, apiPath }, status) {
  const interception = await interceptRequests(page, (url) => isApiUrl(url, apiPath));
  if (status) interception.respondWith(status);
  const request = page.waitForRequest((candidate) => isApiUrl(new URL(candidate.url()), apiPath));
  await openApp(page, session, screenPath);
  await request;
  if (status) await expect(getFailureLocator(page)).toBeVisible();
  await capture(page, name);
  await interception.remove();
}

/** Open `target.screenPath` as `target.session` and capture it while `target.apiPath` does not answer. */
export function captureLoading(page, name, target) {
  return captureIntercepted(page, name, target);
}

/** Like `captureLoading`, with `target.apiPath` answering `status`. */
export function captureError(page, name, target, status = 500) {
  return captureIntercepted(page, name, target, status);
}

/** Capture the current screen without a connection. */
export async function captureOffline(page, name) {
  await page.context().setOffline(true);
  await capture(page, name);
  await page.context().setOffline(false);
}
