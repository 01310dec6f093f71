import {
  AppError,
  deleteServicePlanContract,
  getVehicleLabel,
  saveServicePlanContract,
  type ServicePlan,
  type Vehicle,
} from '@rigwright/domain';
import { randomUUID } from 'expo-crypto';
import { FormikProvider, useFormik } from 'formik';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Screen, ScreenHeader, SegmentedControl } from '../../components/common';
import { ChecklistEditor } from '../../components/fleet/ChecklistEditor';
import { FormScreen } from '../../components/fleet/FormScreen';
import { ScheduleFields } from '../../components/fleet/ScheduleFields';
import { VehicleGate } from '../../components/fleet/VehicleGate';
import { ConfirmCallSheet } from '../../components/shell/ConfirmCallSheet';
import { ErrorBanner } from '../../components/shell/ErrorBanner';
import { QueryFallback } from '../../components/shell/QueryFallback';
import { useSession } from '../../context/SessionContext';
import {
  getNewPlanValues,
  getStoredPlanValues,
  isScheduleChanged,
  parseSchedule,
  validatePlanForm,
  type ServicePlanFormValues,
} from '../../forms/fleet/servicePlanForm';
import { useCallable } from '../../hooks/common/useCallable';
import { useFormExit } from '../../hooks/common/useFormExit';
import { useLanguage } from '../../hooks/common/useLanguage';
import { useCanEditFleet } from '../../hooks/fleet/useCanEditFleet';
import { useServicePlanSnapshot } from '../../hooks/fleet/useServicePlans';
import { useToday } from '../../hooks/fleet/useToday';
import { type ScreenProps } from '../../navigation/types';

function ServicePlanForm({ vehicle, plan }: { vehicle: Vehicle; plan: ServicePlan | null }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const today = useToday();
  const canEdit = useCanEditFleet();
  const { member } = useSession();
  const isNew = plan === null;
  const format = { language, unit: vehicle.readingUnit };
  const [planId] = useState(() => plan?.id ?? randomUUID());
  const [initialChecklist] = useState(plan?.checklistTemplate ?? []);
  const [checklist, setChecklist] = useState(initialChecklist);
  const [tab, setTab] = useState<'schedule' | 'checklist'>('schedule');
  const [isDeleting, setIsDeleting] = useState(false);
  const save = useCallable(saveServicePlanContract);
  const form = useFormik<ServicePlanFormValues>({
    initialValues: isNew
      ? getNewPlanValues(vehicle, today, member.email, language)
      : getStoredPlanValues(plan, vehicle, today, language),
    validate: (values) => validatePlanForm(values, format),
    onSubmit: (values) => savePlan(values),
  });
  const { guard, leaveForm } = useFormExit(form.dirty || checklist !== initialChecklist);

  function savePlan(values: ServicePlanFormValues): void {
    const schedule = isScheduleChanged(values, form.initialValues) ? parseSchedule(values, format) : null;
    save.mutate(
      {
        planId,
        vehicleId: vehicle.id,
        isNew,
        name: values.name,
        reminderEmail: values.reminderEmail,
        checklistTemplate: checklist,
        schedule,
        lastServiceDate: values.nextDueDate === null ? null : values.lastServiceDate,
      },
      { onSuccess: () => leaveForm(t('fleet.plan.saved')) },
    );
  }

  function showInvalidFields(): void {
    if (Object.keys(validatePlanForm(form.values, format)).length > 0) setTab('schedule');
  }

  return (
    <FormikProvider value={form}>
      <FormScreen
        title={t(isNew ? 'fleet.plan.add' : 'fleet.plan.edit')}
        subtitle={getVehicleLabel(vehicle)}
        submitLabel={t('fleet.plan.save')}
        isSaving={save.isPending}
        guard={guard}
        errorBanner={<ErrorBanner error={save.error} />}
        onSubmitPress={showInvalidFields}
      >
        <SegmentedControl
          accessibilityLabel={t('fleet.plan.tabsLabel')}
          options={[
            { value: 'schedule', label: t('fleet.plan.scheduleTab') },
            { value: 'checklist', label: t('fleet.plan.checklistTab', { itemCount: checklist.length }) },
          ]}
          value={tab}
          onChange={setTab}
        />
        {tab === 'schedule' && <ScheduleFields format={format} isNew={isNew} />}
        {tab === 'schedule' && !isNew && (
          <Button
            variant="dangerText"
            label={t('fleet.plan.delete')}
            disabled={!canEdit}
            onPress={() => setIsDeleting(true)}
          />
        )}
        {tab === 'checklist' && (
          <ChecklistEditor checklist={checklist} category={vehicle.category} onChange={setChecklist} />
        )}
        <ConfirmCallSheet
          destructive
          visible={isDeleting}
          title={t('fleet.plan.deleteTitle', { name: form.initialValues.name })}
          message={t('fleet.plan.deleteMessage')}
          confirmLabel={t('ui.delete')}
          contract={deleteServicePlanContract}
          request={{ planId }}
          onSuccess={() => leaveForm(t('fleet.plan.deleted'))}
          onClose={() => setIsDeleting(false)}
        />
      </FormScreen>
    </FormikProvider>
  );
}

function StoredPlanForm({ vehicle, planId }: { vehicle: Vehicle; planId: string }): ReactElement {
  const { t } = useTranslation();
  const result = useServicePlanSnapshot(planId);
  if (result.data) return <ServicePlanForm vehicle={vehicle} plan={result.data} />;
  return (
    <Screen header={<ScreenHeader title={t('fleet.plan.edit')} />}>
      {result.data === null ? (
        <ErrorBanner error={new AppError('not-found', `servicePlan ${planId} does not exist`)} />
      ) : (
        <QueryFallback result={result} />
      )}
    </Screen>
  );
}

export function ServicePlanFormScreen({ route }: ScreenProps<'ServicePlanForm'>): ReactElement {
  const { vehicleId, planId } = route.params;
  return (
    <VehicleGate vehicleId={vehicleId}>
      {(vehicle) =>
        planId === undefined ? (
          <ServicePlanForm vehicle={vehicle} plan={null} />
        ) : (
          <StoredPlanForm vehicle={vehicle} planId={planId} />
        )
      }
    </VehicleGate>
  );
}
