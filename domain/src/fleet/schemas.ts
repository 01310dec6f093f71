import { number, object, string, type ObjectSchema, type StringSchema } from 'yup';

import { isIsoDate } from '../common/date';
import { createOptionalTextSchema, createRequiredTextSchema, emailSchema } from '../common/validation';
import { MAX_NUMBER } from '../number/splitNumberText';
import { type ServiceSchedule } from './servicePlan';
import { READING_UNITS, VEHICLE_CATEGORIES, VEHICLE_OWNERS, type VehicleDetails } from './vehicle';

const MIN_YEAR = 1900;
const MAX_YEAR = 2100;
const MAX_INTERVAL_DAYS = 3_660;

export const readingSchema = number().integer().min(0).max(MAX_NUMBER);

export const intervalDaysSchema = number().integer().min(1).max(MAX_INTERVAL_DAYS);

export const isoDateSchema = string().test('iso-date', (date) => !date || isIsoDate(date));

function createIdentifierSchema(maxLength: number): StringSchema<string | null, object, null, 'd'> {
  return createOptionalTextSchema(maxLength).transform((text: unknown) =>
    typeof text === 'string' ? text.toUpperCase().replace(/\s+/g, ' ') : text,
  );
}

export const vehicleDetailsSchema: ObjectSchema<VehicleDetails> = object({
  owner: string().oneOf(VEHICLE_OWNERS).required(),
  customerName: createOptionalTextSchema(80).when('owner', {
    is: 'customer',
    then: (schema) => schema.required(),
    otherwise: (schema) => schema.transform(() => null),
  }),
  make: createRequiredTextSchema(40),
  model: createRequiredTextSchema(60),
  year: number()
    .integer()
    .min(MIN_YEAR, { key: 'fleet.validation.year' })
    .max(MAX_YEAR, { key: 'fleet.validation.year' })
    .nullable()
    .default(null),
  category: string().oneOf(VEHICLE_CATEGORIES).required(),
  vin: createIdentifierSchema(40),
  plate: createIdentifierSchema(16),
  readingUnit: string().oneOf(READING_UNITS).nullable().default(null),
  lastReading: readingSchema
    .nullable()
    .default(null)
    .when('readingUnit', {
      is: null,
      then: (schema) => schema.transform(() => null),
      otherwise: (schema) => schema.required(),
    }),
});

export const serviceScheduleSchema: ObjectSchema<ServiceSchedule> = object({
  intervalDays: intervalDaysSchema
    .nullable()
    .default(null)
    .test(
      'any-interval',
      { key: 'fleet.validation.intervalRequired' },
      (intervalDays, { parent }) => intervalDays !== null || parent.intervalReading !== null,
    ),
  intervalReading: readingSchema.min(1).nullable().default(null),
  nextDueDate: isoDateSchema
    .nullable()
    .default(null)
    .when('intervalDays', {
      is: null,
      then: (schema) => schema.transform(() => null),
      otherwise: (schema) => schema.required(),
    }),
  nextDueReading: readingSchema
    .nullable()
    .default(null)
    .when('intervalReading', {
      is: null,
      then: (schema) => schema.transform(() => null),
      otherwise: (schema) => schema.required(),
    }),
});

export const servicePlanNameSchema = createRequiredTextSchema(80);

export const reminderEmailSchema = emailSchema
  .transform((email: unknown) => (email === '' ? null : email))
  .notRequired()
  .default(null);

export const serviceSummarySchema = createRequiredTextSchema(500);

export const recallDetailsSchema = object({
  title: createRequiredTextSchema(120),
  reference: createOptionalTextSchema(40),
  description: createOptionalTextSchema(1_000),
});
