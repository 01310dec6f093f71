import {
  formatDate,
  formatReading,
  getDueStatus,
  getVehicleLabel,
  type Company,
  type IsoDate,
  type Localized,
  type ServicePlanSummary,
  type Vehicle,
} from '@rigwright/domain';

import { type Email } from '../adapters/Mailer';

const english = {
  dueSoon: 'Service due soon',
  overdue: 'Service overdue',
  vehicle: 'Vehicle',
  customer: 'Customer',
  plan: 'Service',
  dueDate: 'Due date',
  dueReading: 'Due at',
  lastReading: 'Last reading',
  formatFooter: (companyName: string) =>
    `${companyName} asked Rigwright to send this reminder. You get one for each service.`,
};

const REMINDER_TEXTS: Localized<typeof english> = {
  en: english,
  da: {
    dueSoon: 'Snart tid til service',
    overdue: 'Service er overskredet',
    vehicle: 'Køretøj',
    customer: 'Kunde',
    plan: 'Service',
    dueDate: 'Senest den',
    dueReading: 'Senest ved',
    lastReading: 'Seneste aflæsning',
    formatFooter: (companyName) =>
      `${companyName} har bedt Rigwright sende denne påmindelse. Du får én for hvert service.`,
  },
};

/** Returns a plain-text email in the company's language. */
export function createReminderEmail(
  plan: ServicePlanSummary,
  vehicle: Vehicle,
  { name: companyName, language }: Company,
  today: IsoDate,
): Omit<Email, 'to'> {
  const text = REMINDER_TEXTS[language];
  const { readingUnit, lastReading } = vehicle;
  const heading = getDueStatus(plan, lastReading, today).state === 'overdue' ? text.overdue : text.dueSoon;

  function formatOptionalReading(reading: number | null): string | null {
    return reading === null || readingUnit === null ? null : formatReading(reading, readingUnit, language);
  }

  const lines = [
    [text.vehicle, getVehicleLabel(vehicle)],
    [text.customer, vehicle.customerName],
    [text.plan, plan.name],
    [text.dueDate, plan.nextDueDate && formatDate(plan.nextDueDate, language)],
    [text.dueReading, formatOptionalReading(plan.nextDueReading)],
    [text.lastReading, formatOptionalReading(lastReading)],
  ]
    .filter(([, value]) => value !== null)
    .map(([label, value]) => `${label}: ${value}`);

  return {
    subject: `${heading}: ${getVehicleLabel(vehicle)} – ${plan.name}`,
    text: [heading, lines.join('\n'), text.formatFooter(companyName)].join('\n\n'),
  };
}
