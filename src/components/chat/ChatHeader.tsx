import { useNavigation } from '@react-navigation/native';
import { getVehicleLabel, getVehicleName, type Chat, type Vehicle } from '@rigwright/domain';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton, ScreenHeader } from '../common';
import { ChatMenu } from './ChatMenu';

interface ChatHeaderProps {
  title: string;
  chat: Chat | null;
  vehicle: Vehicle | null;
  /** `null` if the plan has no vehicles. */
  onPickVehicle: (() => void) | null;
}

export const ChatHeader = memo(function ChatHeader({
  title,
  chat,
  vehicle,
  onPickVehicle,
}: ChatHeaderProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const vehicleAction = onPickVehicle && {
    label: t(vehicle ? 'chat.vehicle.change' : 'chat.vehicle.link'),
    icon: 'truck' as const,
    onPress: onPickVehicle,
  };

  return (
    <ScreenHeader
      title={title}
      subtitle={vehicle ? getVehicleLabel(vehicle) : (chat?.make ?? undefined)}
      trailing={
        <>
          {vehicle && (
            <IconButton
              variant="tonal"
              icon={vehicle.category}
              accessibilityLabel={t('chat.vehicle.open', { name: getVehicleName(vehicle) })}
              onPress={() => navigation.navigate('Vehicle', { vehicleId: vehicle.id })}
            />
          )}
          <ChatMenu chat={chat} vehicleAction={vehicleAction} />
        </>
      }
    />
  );
});
