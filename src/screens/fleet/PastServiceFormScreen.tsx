import {
  addServiceRecordContract,
  getVehicleLabel,
  isoDateSchema,
  parseReading,
  readingSchema,
  serviceSummarySchema,
  type IsoDate,
  type NumberParseResult,
  type Vehicle,
} from '@rigwright/domain';
import { FormikProvider, useFormik } from 'formik';
import { type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';

import { FormSelectField, FormTextField } from '../../components/common';
import { FormScreen } from '../../components/fleet/FormScreen';
import { ReadingErrorBanner } from '../../components/fleet/ReadingErrorBanner';
import { FormReadingField } from '../../components/fleet/ReadingField';
import { VehicleGate } from '../../components/fleet/VehicleGate';
import { FormDateField } from '../../components/shell/FormDateField';
import { getParsedNumber, validateForm } from '../../forms/common/formValidation';
import { useCallable } from '../../hooks/common/useCallable';
import { useFormExit } from '../../hooks/common/useFormExit';
import { useLanguage } from '../../hooks/common/useLanguage';
import { useRequestId } from '../../hooks/common/useRequestId';
import { useServicePlans } from '../../hooks/fleet/useServicePlans';
import { useToday } from '../../hooks/fleet/useToday';
import { type ScreenProps } from '../../navigation/types';

interface PastServiceValues {
  summary: string;
  date: IsoDate;
  reading: string;
  /** Empty for no plan. */
  planId: string;
}

const formSchema = object({
  summary: serviceSummarySchema,
  date: isoDateSchema.required(),
  reading: readingSchema.nullable(),
});

function PastServiceForm({ vehicle }: { vehicle: Vehicle }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const today = useToday();
  const { data: plans = [] } = useServicePlans(vehicle.id);
  const { getRequestId } = useRequestId();
  const save = useCallable(addServiceRecordContract);
  const form = useFormik<PastServiceValues>({
    initialValues: { summary: '', date: today, reading: '', planId: '' },
    validate: (values) => validateForm(formSchema, values, { reading: parseReadingText(values) }),
    onSubmit: (values) => saveService(values, false),
  });
  const { guard, leaveForm } = useFormExit(form.dirty);

  function parseReadingText({ reading }: PastServiceValues): NumberParseResult {
    return parseReading(reading, language, vehicle.readingUnit ?? undefined);
  }

  function saveService(values: PastServiceValues, isJumpConfirmed: boolean): void {
    const service = {
      ...values,
      planId: values.planId || null,
      reading: getParsedNumber(parseReadingText(values)),
    };
    save.mutate(
      { ...service, recordId: getRequestId(service), vehicleId: vehicle.id, isJumpConfirmed },
      { onSuccess: () => leaveForm(t('fleet.history.saved')) },
    );
  }

  return (
    <FormikProvider value={form}>
      <FormScreen
        title={t('fleet.history.add')}
        subtitle={getVehicleLabel(vehicle)}
        submitLabel={t('fleet.history.save')}
        isSaving={save.isPending}
        guard={guard}
        errorBanner={
          <ReadingErrorBanner error={save.error} onConfirmJump={() => saveService(form.values, true)} />
        }
      >
        <FormTextField multiline name="summary" label={t('fleet.history.summary')} />
        <FormDateField name="date" label={t('fleet.history.date')} maxDate={today} />
        {vehicle.readingUnit !== null && (
          <FormReadingField name="reading" label={t('fleet.history.reading')} unit={vehicle.readingUnit} />
        )}
        {plans.length > 0 && (
          <FormSelectField
            name="planId"
            label={t('fleet.history.plan')}
            hint={form.values.planId === '' ? undefined : t('fleet.history.planHint')}
            options={[
              { value: '', label: t('fleet.history.noPlan') },
              ...plans.map(({ plan }) => ({ value: plan.id, label: plan.name })),
            ]}
          />
        )}
      </FormScreen>
    </FormikProvider>
  );
}

export function PastServiceFormScreen({ route }: ScreenProps<'PastServiceForm'>): ReactElement {
  return (
    <VehicleGate vehicleId={route.params.vehicleId}>
      {(vehicle) => <PastServiceForm vehicle={vehicle} />}
    </VehicleGate>
  );
}
