import { useNavigation } from '@react-navigation/native';
import { deleteVehicleContract, getVehicleName, type Vehicle } from '@rigwright/domain';
import { type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useErrors } from '../../context/ErrorContext';
import { useToast } from '../../context/ToastContext';
import { useCallable } from '../../hooks/common/useCallable';
import { useLanguage } from '../../hooks/common/useLanguage';
import { useHistoryExport } from '../../hooks/fleet/useHistoryExport';
import { useVehicleFileCounts } from '../../hooks/fleet/useVehicleFileCounts';
import { Banner, ConfirmSheet } from '../common';

interface DeleteVehicleSheetProps {
  visible: boolean;
  vehicle: Vehicle;
  onClose: () => void;
}

function FileCountBanner({ vehicleId }: { vehicleId: string }): ReactElement | null {
  const { t } = useTranslation();
  const counts = useVehicleFileCounts(vehicleId);
  if (counts === undefined) return <Banner tone="warning" text={t('fleet.deletion.files')} />;
  const lines = (['reports', 'manuals'] as const)
    .filter((name) => counts[name] > 0)
    .map((name) => t(`fleet.deletion.${name}`, { count: counts[name] }));
  return lines.length === 0 ? null : <Banner tone="warning" text={lines.join('\n')} />;
}

export function DeleteVehicleSheet({ visible, vehicle, onClose }: DeleteVehicleSheetProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const navigation = useNavigation();
  const { showToast } = useToast();
  const { formatError } = useErrors();
  const deletion = useCallable(deleteVehicleContract);
  const historyExport = useHistoryExport(vehicle);
  const vehicleName = getVehicleName(vehicle);
  const error = deletion.error ?? historyExport.error;

  function deleteVehicle(): void {
    // The callbacks of `mutate` would not run, because the deletion unmounts this sheet before the response.
    deletion.mutateAsync({ vehicleId: vehicle.id }).then(
      () => {
        showToast(t('fleet.deletion.done', { vehicleName }));
        if (navigation.isFocused()) navigation.goBack();
      },
      // `deletion.error` shows the failure.
      () => undefined,
    );
  }

  return (
    <ConfirmSheet
      destructive
      visible={visible}
      title={t('fleet.deletion.title', { vehicleName })}
      message={t('fleet.deletion.message')}
      confirmLabel={t('fleet.deletion.action')}
      isLoading={deletion.isPending}
      isConfirmDisabled={historyExport.isPending}
      error={error ? formatError(error) : undefined}
      secondaryAction={{
        label: t('fleet.deletion.exportFirst'),
        icon: 'share-outline',
        isLoading: historyExport.isPending,
        disabled: deletion.isPending,
        onPress: () => historyExport.mutate(language),
      }}
      onConfirm={deleteVehicle}
      onClose={onClose}
      onDismissed={() => {
        deletion.reset();
        historyExport.reset();
      }}
    >
      <FileCountBanner vehicleId={vehicle.id} />
    </ConfirmSheet>
  );
}
