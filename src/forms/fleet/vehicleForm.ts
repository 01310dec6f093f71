import {
  formatNumber,
  parseReading,
  vehicleDetailsSchema,
  type Language,
  type NumberParseResult,
  type ReadingUnit,
  type Vehicle,
  type VehicleCategory,
  type VehicleDetails,
  type VehicleOwner,
} from '@rigwright/domain';
import { type FormikErrors } from 'formik';

import { getParsedNumbers, parseCount, validateForm } from '../common/formValidation';

export type MeterOption = ReadingUnit | 'none';

export interface VehicleFormValues {
  category: VehicleCategory;
  make: string;
  model: string;
  year: string;
  plate: string;
  vin: string;
  owner: VehicleOwner;
  customerName: string;
  meter: MeterOption;
  lastReading: string;
}

export const DEFAULT_METERS: Record<VehicleCategory, MeterOption> = {
  truck: 'km',
  trailer: 'none',
  bus: 'km',
  agricultural: 'hours',
  construction: 'hours',
};

export function getVehicleFormValues(vehicle: Vehicle | null, language: Language): VehicleFormValues {
  return {
    category: vehicle?.category ?? 'truck',
    make: vehicle?.make ?? '',
    model: vehicle?.model ?? '',
    year: vehicle?.year?.toString() ?? '',
    plate: vehicle?.plate ?? '',
    vin: vehicle?.vin ?? '',
    owner: vehicle?.owner ?? 'own',
    customerName: vehicle?.customerName ?? '',
    meter: vehicle === null ? DEFAULT_METERS.truck : (vehicle.readingUnit ?? 'none'),
    lastReading:
      vehicle === null || vehicle.lastReading === null ? '' : formatNumber(vehicle.lastReading, language),
  };
}

function splitValues(
  { meter, year, lastReading, ...textFields }: VehicleFormValues,
  language: Language,
): { fields: object; numbers: Record<string, NumberParseResult> } {
  const readingUnit = meter === 'none' ? null : meter;
  return {
    fields: { ...textFields, readingUnit },
    numbers: {
      year: parseCount(year, language),
      ...(readingUnit && { lastReading: parseReading(lastReading, language, readingUnit) }),
    },
  };
}

export function validateVehicleForm(
  values: VehicleFormValues,
  language: Language,
): FormikErrors<VehicleFormValues> {
  const { fields, numbers } = splitValues(values, language);
  return validateForm(vehicleDetailsSchema, fields, numbers);
}

/** `values` must be valid. */
export function parseVehicleForm(values: VehicleFormValues, language: Language): VehicleDetails {
  const { fields, numbers } = splitValues(values, language);
  return vehicleDetailsSchema.cast({ ...fields, ...getParsedNumbers(numbers) });
}
