import { useFormikContext } from 'formik';
import { type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  recomputeDueDate,
  recomputeDueReading,
  type NumberFormat,
  type ServicePlanFormValues,
} from '../../forms/fleet/servicePlanForm';
import { useToday } from '../../hooks/fleet/useToday';
import { AppText, FormTextField, SectionHeader } from '../common';
import { FormDateField } from '../shell/FormDateField';
import { FormReadingField } from './ReadingField';

export function ScheduleFields({ format, isNew }: { format: NumberFormat; isNew: boolean }): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const { values, setValues } = useFormikContext<ServicePlanFormValues>();
  const { unit } = format;
  const hasDayInterval = values.intervalDays.trim() !== '';
  const hasReadingInterval = unit !== null && values.intervalReading.trim() !== '';
  const hasInterval = hasDayInterval || hasReadingInterval;

  function changeDateInput(change: Partial<ServicePlanFormValues>): void {
    void setValues(recomputeDueDate({ ...values, ...change }, format));
  }

  function changeReadingInput(change: Partial<ServicePlanFormValues>): void {
    void setValues(recomputeDueReading({ ...values, ...change }, format));
  }

  return (
    <>
      <FormTextField name="name" label={t('fleet.plan.name')} placeholder={t('fleet.plan.namePlaceholder')} />

      <SectionHeader title={t('fleet.plan.interval')} />
      {unit !== null && (
        <>
          <AppText variant="secondary" color="textSecondary">
            {t('fleet.plan.intervalHint')}
          </AppText>
          <FormReadingField
            name="intervalReading"
            label={t(`fleet.plan.intervalReading.${unit}`)}
            unit={unit}
            onChangeText={(intervalReading) => changeReadingInput({ intervalReading })}
          />
        </>
      )}
      <FormTextField
        name="intervalDays"
        label={t('fleet.plan.intervalDays')}
        suffix={t('fleet.plan.daysUnit')}
        inputMode="numeric"
        onChangeText={(intervalDays) => changeDateInput({ intervalDays })}
      />

      {isNew && hasInterval && <SectionHeader title={t('fleet.plan.lastService')} />}
      {isNew && hasReadingInterval && (
        <FormReadingField
          name="lastServiceReading"
          label={t('fleet.plan.lastServiceReading')}
          unit={unit}
          onChangeText={(lastServiceReading) => changeReadingInput({ lastServiceReading })}
        />
      )}
      {isNew && hasDayInterval && (
        <FormDateField
          name="lastServiceDate"
          label={t('fleet.plan.lastServiceDate')}
          maxDate={today}
          onChange={(lastServiceDate) => changeDateInput({ lastServiceDate })}
        />
      )}

      {hasInterval && <SectionHeader title={t('fleet.plan.nextService')} />}
      {hasReadingInterval && (
        <FormReadingField name="nextDueReading" label={t('fleet.plan.nextDueReading')} unit={unit} />
      )}
      {hasDayInterval && <FormDateField name="nextDueDate" label={t('fleet.plan.nextDueDate')} />}

      <SectionHeader title={t('fleet.plan.reminder')} />
      <FormTextField
        name="reminderEmail"
        label={t('fleet.plan.reminderEmail')}
        hint={t('fleet.plan.reminderHint')}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
      />
    </>
  );
}
