import { z } from 'zod';

import { createRequiredTextSchema } from './fieldSchemas';

/** The coordinate space of the API's `strokes`. */
export const SIGNATURE_BOX = { width: 300, height: 150 };

/** The form fields of a signature. Spread them into a `z.object`. */
export const signatureShape = {
  typedName: createRequiredTextSchema('Type your full name.', 120),
  strokes: z.array(z.array(z.tuple([z.number(), z.number()]))).min(1, 'Draw your signature in the box.'),
};

function scaleCoordinate(value, scale, maximum) {
  return Math.round(Math.min(Math.max(value * scale, 0), maximum) * 10) / 10;
}

/** Converts a position on a pad that is `padWidth` wide to the nearest point of `SIGNATURE_BOX`. */
export function convertToSignaturePoint({ x, y }, padWidth) {
  const scale = SIGNATURE_BOX.width / padWidth;
  return [scaleCoordinate(x, scale, SIGNATURE_BOX.width), scaleCoordinate(y, scale, SIGNATURE_BOX.height)];
}

/** Return SVG path data. The first point is repeated so that a single point draws a dot. */
export function buildStrokePath(stroke) {
  return `M${[stroke[0], ...stroke].map((point) => point.join(' ')).join('L')}`;
}
