import { createEmail, readInviteToken, readMail } from '../support/api';
import { test } from '../support/app';
import { registerAgent } from '../support/factories';
import { capture } from '../support/screenshots';

test('an invite email and the page that its link opens', async ({ page }) => {
  const admin = await registerAgent();
  const email = createEmail('tom');
  const token = await readInviteToken(email, () => admin.post('/invites', { email, role: 'agentStaff' }));
  const [{ html }] = await readMail(email);
  await page.setContent(html);
  await capture(page, 'email-invite', 'Harbour Lettings');
  await page.goto(`${process.env.E2E_API_URL}/app/invites/${token}`);
  await capture(page, 'email-link-page', 'Fanlight');
});
