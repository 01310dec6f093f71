import { DAY_MS, formatDate, HOUR_MS, MINUTE_MS, type Language } from '@rigwright/domain';
import dayjs from 'dayjs';
import { type TFunction } from 'i18next';

/** Returns a short form of `timestamp`: minutes, hours, a weekday or a date, by its age at `now`. */
export function formatAge(timestamp: number, now: number, language: Language, t: TFunction): string {
  const ageMs = now - timestamp;
  if (ageMs < MINUTE_MS) return t('chat.age.now');
  if (ageMs < HOUR_MS) return t('chat.age.minutes', { count: Math.floor(ageMs / MINUTE_MS) });
  if (ageMs < DAY_MS) return t('chat.age.hours', { count: Math.floor(ageMs / HOUR_MS) });
  const date = dayjs(timestamp).locale(language);
  if (ageMs < 6 * DAY_MS) return date.format('ddd');
  return date.isSame(now, 'year') ? date.format(t('chat.age.dayFormat')) : formatDate(timestamp, language);
}
