import { enlargeText } from '../support/accessibility';
import { anonymousClient } from '../support/api';
import { openApp, test } from '../support/app';
import { signInAsDemo } from '../support/factories';
import { resolvePath, waitForContent } from '../support/screens';
import { capture } from '../support/screenshots';

const LONG_NAME = 'Alexandria Featherstonehaugh-Cholmondeley of Upper Slaughter';
const SMALL_VIEWPORT = { width: 320, height: 568 };
// The tallest window in which bars scroll at 200% text size, as they do on the small phone.
const SMALL_TALL_VIEWPORT = { width: 320, height: 900 };

// Each row is [screenshot name, path, path of the list whose first record is opened].
const BUSIEST_SCREENS = {
  agentAdmin: [
    ['dashboard', '/home'],
    ['properties', '/properties'],
    ['property', '/properties/:id', '/properties?search=albion'],
    ['tenancy', '/tenancies/:id', '/tenancies?status=active'],
    ['services', '/services'],
    ['repair', '/maintenance-requests/:id'],
    ['agency', '/agency'],
    ['property-wizard', '/properties/wizard/:id', '/properties?status=draft'],
    ['signing', '/agreements/:id/sign'],
    ['inspection', '/inspections/:id'],
  ],
  tenant: [
    ['home', '/home'],
    ['notice', '/rent-notices/:id'],
    ['repair-form', '/maintenance-requests/new'],
    ['threads', '/threads'],
    ['chat', '/threads/:id'],
  ],
  supplier: [
    ['orders', '/orders'],
    ['order', '/orders/:id'],
  ],
  landlord: [['account', '/account']],
};

/** Replace the name of every demo account with LONG_NAME in the API's JSON responses. */
async function injectLongNames(page) {
  const { items } = await anonymousClient.get('/dev/demo-accounts');
  const namePattern = new RegExp(items.map(({ name }) => name).join('|'), 'g');
  const isJsonRoute = ({ origin, pathname }) =>
    origin === process.env.E2E_API_URL && !/^\/(files|socket\.io)\//.test(pathname);
  await page.route(isJsonRoute, async (route) => {
    const response = await route.fetch();
    // Serializing again replaces the server's \u escapes, which `namePattern` would not match.
    const body = JSON.stringify(JSON.parse((await response.text()) || 'null'));
    await route.fulfill({ response, body: body.replace(namePattern, LONG_NAME) });
  });
}

for (const [role, screens] of Object.entries(BUSIEST_SCREENS)) {
  test(`small phone, long names and large text: ${role}`, async ({ page }) => {
    const session = await signInAsDemo(role);
    await injectLongNames(page);
    for (const [name, pathPattern, listPath] of screens) {
      await page.setViewportSize(SMALL_VIEWPORT);
      await openApp(page, session, await resolvePath(session, pathPattern, listPath));
      await waitForContent(page);
      await capture(page, `small-${role}-${name}`);
      await enlargeText(page, SMALL_TALL_VIEWPORT);
      await capture(page, `large-text-${role}-${name}`);
    }
    await page.unrouteAll({ behavior: 'ignoreErrors' });
  });
}
