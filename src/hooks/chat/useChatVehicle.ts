import { linkChatVehicleContract, type Chat, type Vehicle } from '@rigwright/domain';
import { useState } from 'react';

import { useErrors } from '../../context/ErrorContext';
import { useCallable } from '../common/useCallable';
import { useVehicle } from '../fleet/useVehicles';

interface ChatVehicle {
  /** `null` if none is linked, or if the linked one has been deleted. */
  vehicle: Vehicle | null;
  /** The vehicle that the first message links. */
  selectedVehicleId: string | null;
  selectVehicle: (vehicleId: string | null) => void;
}

/** Holds the choice on the device until `chat` exists, and changes the link on the server after that. */
export function useChatVehicle(chat: Chat | null, initialVehicleId: string | null): ChatVehicle {
  const { showError } = useErrors();
  const link = useCallable(linkChatVehicleContract);
  const [selectedVehicleId, setSelectedVehicleId] = useState(initialVehicleId);
  const storedVehicleId = chat ? chat.vehicleId : selectedVehicleId;
  const vehicle = useVehicle(link.isPending ? link.variables.vehicleId : storedVehicleId).data ?? null;

  function selectVehicle(vehicleId: string | null): void {
    if (chat) link.mutate({ chatId: chat.id, vehicleId }, { onError: showError });
    else setSelectedVehicleId(vehicleId);
  }

  return { vehicle, selectedVehicleId, selectVehicle };
}
