/** Replace `:id` in `pathPattern` with the first record that `session` gets from `listPath`. */
export async function resolvePath(session, pathPattern, listPath = pathPattern.split('/:id')[0]) {
  if (!pathPattern.includes(':id')) return pathPattern;
  const { items } = await session.get(listPath);
  return pathPattern.replace(':id', items[0].id);
}

/** Wait until a screen has rendered and shows no skeleton. */
export async function waitForContent(page) {
  await page.getByRole('heading').first().waitFor();
  await page.waitForFunction(() => !document.querySelector('[aria-label="Loading"]'));
}
