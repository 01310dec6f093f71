import { type Vehicle } from './vehicle';

/** Drops case, spaces and separators, so that "ab-12345" equals "AB 12 345". */
function normalizeText(text: string | null): string {
  return (text ?? '')
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[\s.,/·_‐-―-]/g, '');
}

/** Returns the first of `vehicles` whose `field` equals `value`. A blank `value` matches none. */
export function findDuplicateVehicle(
  vehicles: Vehicle[],
  field: 'vin' | 'plate',
  value: string | null,
): Vehicle | undefined {
  const normalizedValue = normalizeText(value);
  if (normalizedValue === '') return undefined;
  return vehicles.find((vehicle) => normalizeText(vehicle[field]) === normalizedValue);
}

/** Returns the texts by which the chats of `vehicle` are found. The plate matches with and without spaces. */
export function getVehicleSearchTexts({ make, model, plate, vin, customerName }: Vehicle): string[] {
  return [make, model, plate, normalizeText(plate), vin, customerName].map((text) => text ?? '');
}

/** Returns whether every word of `query` occurs in the vehicle's name, plate, VIN or customer. */
export function matchesVehicleQuery(vehicle: Vehicle, query: string): boolean {
  const fields = [vehicle.make + vehicle.model, vehicle.plate, vehicle.vin, vehicle.customerName].map(
    normalizeText,
  );
  return query
    .split(/\s+/)
    .map(normalizeText)
    .every((word) => fields.some((field) => field.includes(word)));
}
