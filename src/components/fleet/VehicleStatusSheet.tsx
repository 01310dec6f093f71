import {
  setVehicleStatusContract,
  VEHICLE_STATUSES,
  type Vehicle,
  type VehicleStatus,
} from '@rigwright/domain';
import { type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { useCallable } from '../../hooks/common/useCallable';
import { sizes, useTheme } from '../../theme';
import { IconAvatar, ListRow, Sheet, type IconName } from '../common';
import { ErrorBanner } from '../shell/ErrorBanner';
import { VEHICLE_STATUS_TONES } from './tones';

interface VehicleStatusSheetProps {
  visible: boolean;
  vehicle: Vehicle;
  onClose: () => void;
}

const STATUS_ICONS: Record<VehicleStatus, IconName> = {
  active: 'checkmark',
  in_service: 'construct',
  off_road: 'hand-left',
  retired: 'archive',
};

export function VehicleStatusSheet({ visible, vehicle, onClose }: VehicleStatusSheetProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const change = useCallable(setVehicleStatusContract);
  const pendingStatus = change.isPending ? change.variables.status : null;

  return (
    <Sheet
      visible={visible}
      title={t('fleet.vehicle.changeStatus')}
      onClose={onClose}
      onDismissed={change.reset}
    >
      <ErrorBanner error={change.error} />
      <View role="radiogroup">
        {VEHICLE_STATUSES.map((status) => (
          <ListRow
            key={status}
            title={t(`fleet.status.${status}`)}
            subtitle={t(`fleet.statusDescription.${status}`)}
            leading={
              <IconAvatar
                icon={STATUS_ICONS[status]}
                tone={VEHICLE_STATUS_TONES[status]}
                size={sizes.avatarSmall}
              />
            }
            trailing={status === pendingStatus && <ActivityIndicator color={colors.primary} />}
            isSelected={pendingStatus === null && status === vehicle.status}
            disabled={change.isPending}
            onPress={() => change.mutate({ vehicleId: vehicle.id, status }, { onSuccess: onClose })}
          />
        ))}
      </View>
    </Sheet>
  );
}
