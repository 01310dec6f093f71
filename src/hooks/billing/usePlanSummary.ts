import { formatDate } from '@rigwright/domain';
import { useTranslation } from 'react-i18next';

import { useSession } from '../../context/SessionContext';
import { useLanguage } from '../common/useLanguage';

/** Returns the company's plan and its expiry as one line. */
export function usePlanSummary(): string {
  const { t } = useTranslation();
  const language = useLanguage();
  const { company, planState } = useSession();
  if (planState === 'free' || company.planExpiresAt === null) return t(`billing.planName.${planState}`);
  return t(`billing.summary.${planState}`, { date: formatDate(company.planExpiresAt, language) });
}
