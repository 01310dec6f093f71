import { readFileSync } from 'node:fs';
import path from 'node:path';

/** Each JPEG in `photos/` is a rendering of the SVG drawing beside it. */
function readPhoto(fileName: string): Buffer {
  return readFileSync(path.join(__dirname, 'photos', fileName));
}

/** Returns a JPEG of an instrument cluster that shows SPN 100 FMI 1 and SPN 110 FMI 16. */
export function readDashDisplayPhoto(): Buffer {
  return readPhoto('dashDisplay.jpg');
}

/** Returns a JPEG of a brake pad that is worn down to its backing plate. */
export function readBrakePadPhoto(): Buffer {
  return readPhoto('brakePad.jpg');
}
