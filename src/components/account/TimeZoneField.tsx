import { COMMON_TIME_ZONES } from '@rigwright/domain';
import { type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useDependencies } from '../../context/DependenciesContext';
import { FormSelectField } from '../common';

/** Offers the device's zone, `savedTimeZone` and the common zones, in that order. */
export function TimeZoneField({ savedTimeZone }: { savedTimeZone: string }): ReactElement {
  const { t } = useTranslation();
  const deviceTimeZone = useDependencies().deviceLocale.timeZone;
  const options = [...new Set([deviceTimeZone, savedTimeZone, ...COMMON_TIME_ZONES])].map((timeZone) => ({
    value: timeZone,
    label: timeZone.replace(/_/g, ' ').replace(/\//g, ' / '),
    description: timeZone === deviceTimeZone ? t('account.company.deviceTimeZone') : undefined,
  }));

  return (
    <FormSelectField
      name="timeZone"
      label={t('account.company.timeZone')}
      hint={t('account.company.timeZoneHint')}
      options={options}
    />
  );
}
