import { openApp, test } from '../support/app';
import { signInAsDemo } from '../support/factories';
import { resolvePath, waitForContent } from '../support/screens';
import { capture, captureOffline, interceptRequests } from '../support/screenshots';

// `apiPath` defaults to `path`. Only a record, whose path has an id, has a no-access state.
const SCREENS = [
  { name: 'tasks', path: '/tasks' },
  { name: 'agreements', path: '/agreements' },
  { name: 'certificates', path: '/certificates' },
  { name: 'suppliers', path: '/suppliers' },
  { name: 'property', path: '/properties/:id', listPath: '/properties?search=albion' },
  { name: 'repair', path: '/maintenance-requests/:id' },
  { name: 'order', path: '/orders/:id' },
  { name: 'reference', path: '/references/:id' },
  { name: 'inspection', path: '/inspections/:id' },
  { name: 'chat', path: '/threads/:id' },
  { name: 'tenant-home', role: 'tenant', path: '/home', apiPath: '/tenancies' },
  { name: 'supplier-orders', role: 'supplier', path: '/orders' },
  { name: 'supplier-prices', role: 'supplier', path: '/offerings' },
];

for (const { name, role = 'agentAdmin', path, listPath, apiPath } of SCREENS) {
  test(`states of ${name}`, async ({ page }) => {
    const session = await signInAsDemo(role);
    const screenPath = await resolvePath(session, path, listPath);
    const interception = await interceptRequests(page, apiPath ?? screenPath);
    const retryButton = page.getByRole('button', { name: 'Retry' }).first();

    await openApp(page, session, screenPath);
    await capture(page, `state-${name}-loading`, page.getByRole('progressbar', { name: 'Loading' }));
    interception.respondWith(500);
    await capture(page, `state-${name}-error`, retryButton);
    await interception.remove();
    await retryButton.click();
    await waitForContent(page);
    await captureOffline(page, `state-${name}-offline`);
    if (screenPath === path) return;

    (await interceptRequests(page, screenPath)).respondWith(403);
    await openApp(page, session, screenPath);
    await capture(page, `state-${name}-no-access`, 'No access');
  });
}
