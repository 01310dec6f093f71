import { string } from 'yup';

/** A signature is SVG path data with whole coordinates in a box of this size. */
export const SIGNATURE_SIZE = { width: 600, height: 240 };

const MAX_SIGNATURE_LENGTH = 20_000;

export const signatureSchema = string()
  .max(MAX_SIGNATURE_LENGTH)
  .matches(/^M\d{1,3} \d{1,3}(?:[ML]\d{1,3} \d{1,3})*$/)
  .nullable()
  .default(null);

function clampCoordinate(coordinate: number, max: number): number {
  return Math.round(Math.min(max, Math.max(0, coordinate)));
}

/**
 * Returns `path` with a point added, or unchanged once it is full. The first point of a stroke is also a
 * line of zero length, so that a tap draws a dot.
 */
export function addSignaturePoint(
  path: string,
  { x, y }: { x: number; y: number },
  isStrokeStart: boolean,
): string {
  const point = `${clampCoordinate(x, SIGNATURE_SIZE.width)} ${clampCoordinate(y, SIGNATURE_SIZE.height)}`;
  const extendedPath = isStrokeStart ? `${path}M${point}L${point}` : `${path}L${point}`;
  return extendedPath.length > MAX_SIGNATURE_LENGTH ? path : extendedPath;
}
