import {
  formatDate,
  formatReading,
  type DueStatus,
  type ReadingUnit,
  type ServiceSchedule,
} from '@rigwright/domain';
import { useTranslation } from 'react-i18next';

import { useLanguage } from '../common/useLanguage';

interface DueText {
  /** Returns for example "in 1,800 km" or "3 days overdue". */
  describeRemaining: (status: DueStatus, unit: ReadingUnit | null) => string;
  /** Returns for example "At 120,000 km or 2 Mar 2027". */
  describeDueValues: (schedule: ServiceSchedule, unit: ReadingUnit | null) => string;
}

const AVERAGE_MONTH_DAYS = 30.44;
const MAX_DAY_COUNT_SHOWN = 60;

export function useDueText(): DueText {
  const { t } = useTranslation();
  const language = useLanguage();

  function describeDuration(dayCount: number): string {
    return dayCount > MAX_DAY_COUNT_SHOWN
      ? t('fleet.due.months', { count: Math.round(dayCount / AVERAGE_MONTH_DAYS) })
      : t('fleet.due.days', { count: dayCount });
  }

  return {
    describeRemaining({ limitedBy, remaining }, unit) {
      if (remaining === 0) return t(limitedBy === 'date' ? 'fleet.due.today' : 'fleet.due.now');
      const amount =
        limitedBy === 'reading' && unit !== null
          ? formatReading(Math.abs(remaining), unit, language)
          : describeDuration(Math.abs(remaining));
      return t(remaining < 0 ? 'fleet.due.overdue' : 'fleet.due.in', { amount });
    },

    describeDueValues({ nextDueDate, nextDueReading }, unit) {
      const date = nextDueDate === null ? '' : formatDate(nextDueDate, language);
      if (nextDueReading === null || unit === null) return t('fleet.due.onDate', { date });
      // An overdue plan has a negative due reading after its meter was replaced by a new one.
      const reading = formatReading(Math.max(0, nextDueReading), unit, language);
      return nextDueDate === null
        ? t('fleet.due.atReading', { reading })
        : t('fleet.due.atReadingOrDate', { reading, date });
    },
  };
}
