import { pressButton } from './app';

export function rateItem(page, itemName, ratingName) {
  const group = page.getByRole('radiogroup', { name: itemName, exact: true });
  return group.getByRole('radio', { name: ratingName, exact: true }).click();
}

export const openRoom = (page, roomName) =>
  page.getByRole('button', { name: new RegExp(`${roomName} \\d+ of`) }).click();

/** From the inspection list, fill in the start screen. */
export async function chooseInspection(page, address1, typeName) {
  await pressButton(page, 'Start an inspection');
  await pressButton(page, 'Property');
  await page.getByRole('button', { name: address1 }).last().click();
  await page.getByRole('radio', { name: typeName }).click();
}

/** From the inspection's rooms, finalise it and share it with the option `audienceName`. */
export async function finaliseAndShare(page, audienceName) {
  await pressButton(page, 'Review and finalise');
  await page.getByRole('radio', { name: audienceName }).click();
  await pressButton(page, 'Finalise and share');
  await pressButton(page, 'Finalise');
}
