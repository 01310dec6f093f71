import { hasErrorCode, saveVehicleContract, type Vehicle } from '@rigwright/domain';
import { randomUUID } from 'expo-crypto';
import { FormikProvider, useFormik } from 'formik';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FormScreen } from '../../components/fleet/FormScreen';
import { VehicleFields } from '../../components/fleet/VehicleFields';
import { VehicleGate } from '../../components/fleet/VehicleGate';
import { ErrorBanner } from '../../components/shell/ErrorBanner';
import {
  getVehicleFormValues,
  parseVehicleForm,
  validateVehicleForm,
  type VehicleFormValues,
} from '../../forms/fleet/vehicleForm';
import { useCallable } from '../../hooks/common/useCallable';
import { useFormExit } from '../../hooks/common/useFormExit';
import { useLanguage } from '../../hooks/common/useLanguage';
import { type ScreenProps } from '../../navigation/types';

function VehicleForm({ vehicle }: { vehicle: Vehicle | null }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const [vehicleId] = useState(() => vehicle?.id ?? randomUUID());
  const save = useCallable(saveVehicleContract);
  const form = useFormik<VehicleFormValues>({
    initialValues: getVehicleFormValues(vehicle, language),
    validate: (values) => validateVehicleForm(values, language),
    onSubmit: (values) => saveVehicle(values, false),
  });
  const { guard, leaveForm } = useFormExit(form.dirty);

  function saveVehicle(values: VehicleFormValues, isDuplicateConfirmed: boolean): void {
    save.mutate(
      { ...parseVehicleForm(values, language), vehicleId, isNew: vehicle === null, isDuplicateConfirmed },
      { onSuccess: () => leaveForm(t('fleet.form.saved')) },
    );
  }

  const isDuplicate =
    hasErrorCode(save.error, 'duplicate-vin') || hasErrorCode(save.error, 'duplicate-plate');
  const saveAnyway = { label: t('fleet.form.saveAnyway'), onPress: () => saveVehicle(form.values, true) };

  return (
    <FormikProvider value={form}>
      <FormScreen
        title={t(vehicle === null ? 'fleet.form.addTitle' : 'fleet.form.editTitle')}
        submitLabel={t('fleet.form.save')}
        isSaving={save.isPending}
        guard={guard}
        errorBanner={<ErrorBanner error={save.error} action={isDuplicate ? saveAnyway : undefined} />}
      >
        <VehicleFields vehicleId={vehicleId} storedVehicle={vehicle} />
      </FormScreen>
    </FormikProvider>
  );
}

export function VehicleFormScreen({ route }: ScreenProps<'VehicleForm'>): ReactElement {
  if (route.params === undefined) return <VehicleForm vehicle={null} />;
  return (
    <VehicleGate vehicleId={route.params.vehicleId}>
      {(vehicle) => <VehicleForm vehicle={vehicle} />}
    </VehicleGate>
  );
}
