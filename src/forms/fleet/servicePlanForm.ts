import {
  addDays,
  formatNumber,
  getIntervalStartReading,
  getNextSchedule,
  intervalDaysSchema,
  parseReading,
  reminderEmailSchema,
  servicePlanNameSchema,
  serviceScheduleSchema,
  type IsoDate,
  type Language,
  type NumberParseResult,
  type ReadingUnit,
  type ServicePlan,
  type ServiceSchedule,
  type Vehicle,
} from '@rigwright/domain';
import { type FormikErrors } from 'formik';

import { getParsedNumber, getParsedNumbers, parseCount, validateForm } from '../common/formValidation';

export interface ServicePlanFormValues {
  name: string;
  intervalDays: string;
  intervalReading: string;
  /** The last service is only the start for computing the due values. */
  lastServiceDate: IsoDate;
  lastServiceReading: string;
  nextDueDate: IsoDate | null;
  nextDueReading: string;
  reminderEmail: string;
}

export interface NumberFormat {
  language: Language;
  unit: ReadingUnit | null;
}

const SCHEDULE_FIELDS = ['intervalDays', 'intervalReading', 'nextDueDate', 'nextDueReading'] as const;

const formSchema = serviceScheduleSchema.shape({
  name: servicePlanNameSchema,
  reminderEmail: reminderEmailSchema,
});

function formatField(value: number | null, language: Language): string {
  return value === null ? '' : formatNumber(Math.max(0, value), language);
}

export function getNewPlanValues(
  vehicle: Vehicle,
  today: IsoDate,
  reminderEmail: string,
  language: Language,
): ServicePlanFormValues {
  return {
    name: '',
    intervalDays: '',
    intervalReading: '',
    lastServiceDate: today,
    lastServiceReading: formatField(vehicle.lastReading, language),
    nextDueDate: null,
    nextDueReading: '',
    reminderEmail,
  };
}

export function getStoredPlanValues(
  plan: ServicePlan,
  vehicle: Vehicle,
  today: IsoDate,
  language: Language,
): ServicePlanFormValues {
  const { intervalDays, nextDueDate } = plan;
  return {
    name: plan.name,
    intervalDays: intervalDays?.toString() ?? '',
    intervalReading: formatField(plan.intervalReading, language),
    lastServiceDate:
      intervalDays !== null && nextDueDate !== null
        ? addDays(nextDueDate, -intervalDays)
        : (plan.lastServiceDate ?? today),
    lastServiceReading: formatField(getIntervalStartReading(plan) ?? vehicle.lastReading, language),
    nextDueDate,
    nextDueReading: formatField(plan.nextDueReading, language),
    reminderEmail: plan.reminderEmail ?? '',
  };
}

function parseNumbers(
  values: ServicePlanFormValues,
  { language, unit }: NumberFormat,
): Record<string, NumberParseResult> {
  const intervalDays = parseCount(values.intervalDays, language);
  if (unit === null || values.intervalReading.trim() === '') return { intervalDays };
  return {
    intervalDays,
    intervalReading: parseReading(values.intervalReading, language, unit),
    lastServiceReading: parseReading(values.lastServiceReading, language, unit),
    nextDueReading: parseReading(values.nextDueReading, language, unit),
  };
}

/** Returns `values` with `nextDueDate` computed from the last service. */
export function recomputeDueDate(
  values: ServicePlanFormValues,
  { language }: NumberFormat,
): ServicePlanFormValues {
  const dayCount = getParsedNumber(parseCount(values.intervalDays, language));
  const intervalDays = intervalDaysSchema.isValidSync(dayCount) ? dayCount : null;
  const { nextDueDate } = getNextSchedule(
    { intervalDays, intervalReading: null },
    values.lastServiceDate,
    null,
  );
  return { ...values, nextDueDate };
}

/** Returns `values` with `nextDueReading` computed from the last service. */
export function recomputeDueReading(
  values: ServicePlanFormValues,
  format: NumberFormat,
): ServicePlanFormValues {
  const { intervalReading = null, lastServiceReading = null } = getParsedNumbers(
    parseNumbers(values, format),
  );
  const { nextDueReading } = getNextSchedule(
    { intervalDays: null, intervalReading },
    values.lastServiceDate,
    lastServiceReading,
  );
  return { ...values, nextDueReading: formatField(nextDueReading, format.language) };
}

export function validatePlanForm(
  values: ServicePlanFormValues,
  format: NumberFormat,
): FormikErrors<ServicePlanFormValues> {
  const { name, reminderEmail, nextDueDate } = values;
  return validateForm(formSchema, { name, reminderEmail, nextDueDate }, parseNumbers(values, format));
}

/** `values` must be valid. */
export function parseSchedule(values: ServicePlanFormValues, format: NumberFormat): ServiceSchedule {
  const fields = { nextDueDate: values.nextDueDate, ...getParsedNumbers(parseNumbers(values, format)) };
  return serviceScheduleSchema.cast(fields, { stripUnknown: true });
}

export function isScheduleChanged(
  values: ServicePlanFormValues,
  initialValues: ServicePlanFormValues,
): boolean {
  return SCHEDULE_FIELDS.some((field) => values[field] !== initialValues[field]);
}
