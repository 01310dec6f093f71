import dayjs from 'dayjs';
import 'dayjs/locale/da';

import { isTimeZone } from '../account/timeZones';
import { type Language, type Localized } from './language';

/** A calendar date as `YYYY-MM-DD`. */
export type IsoDate = string;

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

const ISO_DATE_FORMAT = 'YYYY-MM-DD';
const DATE_FORMATS: Localized<string> = { en: 'D MMM YYYY', da: 'D. MMM YYYY' };

export function isIsoDate(text: string): boolean {
  return /^\d{4}-\d{2}-\d{2}$/.test(text) && dayjs(text).format(ISO_DATE_FORMAT) === text;
}

const dateFormatByTimeZone = new Map<string, Intl.DateTimeFormat>();

function getDateFormat(timeZone: string): Intl.DateTimeFormat {
  const dateFormat =
    dateFormatByTimeZone.get(timeZone) ??
    new Intl.DateTimeFormat('en-US', {
      timeZone: isTimeZone(timeZone) ? timeZone : undefined,
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
    });
  dateFormatByTimeZone.set(timeZone, dateFormat);
  return dateFormat;
}

/**
 * Returns the calendar date in `timeZone` at `timestamp`. Hermes knows only the zones of the device's system,
 * which on an older one lacks names such as America/Nuuk. The device's own zone applies then.
 */
export function getIsoDate(timestamp: number, timeZone: string): IsoDate {
  const [month, day, year] = getDateFormat(timeZone).format(timestamp).split('/');
  return `${year}-${month}-${day}`;
}

export function addDays(date: IsoDate, dayCount: number): IsoDate {
  return dayjs(date).add(dayCount, 'day').format(ISO_DATE_FORMAT);
}

/** Returns the number of days from `startDate` to `endDate`, negative if `endDate` is earlier. */
export function countDaysBetween(startDate: IsoDate, endDate: IsoDate): number {
  return (Date.parse(endDate) - Date.parse(startDate)) / DAY_MS;
}

/** Formats `date` with its month name. A timestamp is read in the runtime's time zone. */
export function formatDate(date: IsoDate | number, language: Language): string {
  return dayjs(date).locale(language).format(DATE_FORMATS[language]);
}
