import { type Localized } from '../common/language';
import { type SpnName } from './types';

const WHEEL_POSITIONS: readonly Localized<string>[] = [1, 2, 3].flatMap((axle) => [
  { en: `axle ${axle} left`, da: `aksel ${axle} venstre` },
  { en: `axle ${axle} right`, da: `aksel ${axle} højre` },
]);

function namePositions(
  firstSpn: number,
  positions: readonly Localized<string>[],
  en: string,
  da: string,
): SpnName[] {
  return positions.map((position, index) => [
    firstSpn + index,
    `${en}, ${position.en}`,
    `${da}, ${position.da}`,
    position,
  ]);
}

/** Names six consecutive SPNs in the order of J1939: left, then right, for axles 1 to 3. */
export function nameWheels(firstSpn: number, en: string, da: string): SpnName[] {
  return namePositions(firstSpn, WHEEL_POSITIONS, en, da);
}

/** Names `cylinderCount` consecutive SPNs, starting with cylinder 1. */
export function nameCylinders(firstSpn: number, cylinderCount: number, en: string, da: string): SpnName[] {
  const positions = Array.from({ length: cylinderCount }, (_, index) => ({
    en: `cylinder ${index + 1}`,
    da: `cylinder ${index + 1}`,
  }));
  return namePositions(firstSpn, positions, en, da);
}
