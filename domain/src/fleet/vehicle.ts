import { type Collection, type CompanyDocument } from '../common/collection';

export const MAX_VEHICLE_COUNT = 25;

export const VEHICLE_CATEGORIES = ['truck', 'trailer', 'bus', 'agricultural', 'construction'] as const;
export const VEHICLE_STATUSES = ['active', 'in_service', 'off_road', 'retired'] as const;
export const VEHICLE_OWNERS = ['own', 'customer'] as const;
export const READING_UNITS = ['km', 'hours'] as const;

export type VehicleCategory = (typeof VEHICLE_CATEGORIES)[number];
export type VehicleStatus = (typeof VEHICLE_STATUSES)[number];
export type VehicleOwner = (typeof VEHICLE_OWNERS)[number];
export type ReadingUnit = (typeof READING_UNITS)[number];

export interface VehicleDetails {
  owner: VehicleOwner;
  customerName: string | null;
  make: string;
  model: string;
  year: number | null;
  category: VehicleCategory;
  /** A VIN or any other serial number. */
  vin: string | null;
  plate: string | null;
  /** `null` for a vehicle without a meter, as is `lastReading`. */
  readingUnit: ReadingUnit | null;
  lastReading: number | null;
}

export interface Vehicle extends CompanyDocument, VehicleDetails {
  status: VehicleStatus;
  /** When `lastReading` was entered. Correcting a typing error keeps it. */
  lastReadingAt: number;
  /** Readings from before this time belong to another meter. */
  meterReplacedAt: number | null;
  createdAt: number;
}

export const vehicleCollection: Collection<Vehicle> = { name: 'vehicle' };

/** Returns for example "Scania R450". */
export function getVehicleName({ make, model }: Pick<Vehicle, 'make' | 'model'>): string {
  return `${make} ${model}`;
}

/** Returns for example "Scania R450 · AB 12 345". */
export function getVehicleLabel(vehicle: Pick<Vehicle, 'make' | 'model' | 'plate'>): string {
  return vehicle.plate === null ? getVehicleName(vehicle) : `${getVehicleName(vehicle)} · ${vehicle.plate}`;
}
