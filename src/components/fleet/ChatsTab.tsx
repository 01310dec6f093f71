import { type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useVehicleChats } from '../../hooks/fleet/useVehicleLists';
import { ChatCard } from '../chat/ChatCard';
import { EmptyState } from '../common';
import { PagedList } from './PagedList';

export function ChatsTab({ vehicleId }: { vehicleId: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <PagedList
      result={useVehicleChats(vehicleId)}
      emptyState={
        <EmptyState
          compact
          icon="chatbubble-ellipses"
          title={t('fleet.vehicle.noChatsTitle')}
          message={t('fleet.vehicle.noChatsMessage')}
        />
      }
    >
      {(chats) => chats.map((chat) => <ChatCard key={chat.id} chat={chat} />)}
    </PagedList>
  );
}
