import { normalizeSearchText } from '../common/text';
import { type Vehicle } from './vehicle';

/** Returns the first of `vehicles` whose `field` equals `value`. A blank `value` matches none. */
export function findDuplicateVehicle(
  vehicles: Vehicle[],
  field: 'vin' | 'plate',
  value: string | null,
): Vehicle | undefined {
  const normalizedValue = normalizeSearchText(value);
  if (normalizedValue === '') return undefined;
  return vehicles.find((vehicle) => normalizeSearchText(vehicle[field]) === normalizedValue);
}

/** Returns the texts by which the chats of `vehicle` are found. The plate matches with and without spaces. */
export function getVehicleSearchTexts({ make, model, plate, vin, customerName }: Vehicle): string[] {
  return [make, model, plate, normalizeSearchText(plate), vin, customerName].map((text) => text ?? '');
}

/** Returns whether every word of `query` occurs in the vehicle's name, plate, VIN or customer. */
export function matchesVehicleQuery(vehicle: Vehicle, query: string): boolean {
  const fields = [vehicle.make + vehicle.model, vehicle.plate, vehicle.vin, vehicle.customerName].map(
    normalizeSearchText,
  );
  return query
    .split(/\s+/)
    .map(normalizeSearchText)
    .every((word) => fields.some((field) => field.includes(word)));
}
