import { openApp, test } from '../support/app';
import { signInAsDemo } from '../support/factories';
import { getPdfText } from '../support/files';
import { capture } from '../support/screenshots';

async function findTenancyId(agent, address) {
  const { items } = await agent.get('/tenancies');
  return items.find((tenancy) => tenancy.address1 === address).id;
}

test('certificates', async ({ page }) => {
  await openApp(page, await signInAsDemo('agentAdmin'), '/certificates');
  await capture(page, 'compliance-certificates', '27 Cardigan Road');
  await page
    .getByRole('button', { name: /Gas safety record/ })
    .first()
    .click();
  await capture(page, 'compliance-certificate', 'Copy on file');
  await page.getByRole('button', { name: 'Upload certificate' }).click();
  await capture(page, 'compliance-certificate-upload', 'Date of the check');
});

test('move-in checklist', async ({ page }) => {
  const agent = await signInAsDemo('agentAdmin');
  const tenancyId = await findTenancyId(agent, '9 Victoria Gardens');
  await openApp(page, agent, `/tenancies/${tenancyId}/move-in`);
  await capture(page, 'compliance-move-in', 'Move-in checklist');
  await page.getByRole('button', { name: /Right to rent/ }).click();
  await capture(page, 'compliance-move-in-duty', 'Check again by');
  await openApp(page, agent, `/tenancies/${tenancyId}/deposit-protection`);
  await capture(page, 'compliance-deposit', 'Date received');
});

test('evidence pack', async ({ page }) => {
  const agent = await signInAsDemo('agentAdmin');
  await openApp(page, agent, `/tenancies/${await findTenancyId(agent, '14 Albion Terrace')}/evidence-pack`);
  await capture(page, 'compliance-evidence', 'Proof of what was done');
  await page.getByRole('button', { name: 'Prepare the pack' }).click();
  await capture(page, 'compliance-evidence-pack', getPdfText(page, 'Tenancy evidence pack'));
});
