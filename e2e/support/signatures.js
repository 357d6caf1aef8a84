const SIGNATURE_POINTS = [
  [30, 100],
  [55, 35],
  [70, 110],
  [105, 60],
  [120, 100],
  [160, 55],
  [180, 98],
  [260, 70],
];

/** A signature for the API's `strokes`. */
export const STROKES = [SIGNATURE_POINTS];

export function getSignaturePad(page) {
  return page.getByRole('img', { name: /^Signature pad/ });
}

/** Draw on the visible signature pad with the mouse. */
export async function drawSignature(page) {
  const pad = getSignaturePad(page);
  const [[startX, startY], ...points] = SIGNATURE_POINTS;
  // Hovering waits until a sheet has stopped moving.
  await pad.hover({ position: { x: startX, y: startY } });
  const box = await pad.boundingBox();
  await page.mouse.down();
  for (const [x, y] of points) await page.mouse.move(box.x + x, box.y + y, { steps: 2 });
  await page.mouse.up();
}
