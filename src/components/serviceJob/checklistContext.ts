import { type JobChange, type JobItem, type VehicleStatus } from '@rigwright/domain';
import { createContext } from 'react';

import { useRequiredContext } from '../../context/useRequiredContext';

/** What every row of a checklist shares. No edit changes it. */
export interface Checklist {
  jobId: string;
  vehicleId: string;
  vehicleStatus: VehicleStatus | undefined;
  isEditable: boolean;
  editItem: (itemId: string, change: JobChange) => void;
  requestPhoto: (itemId: string) => void;
  requestOffRoad: (itemId: string) => void;
  getMemberName: (memberId: string) => string;
}

export interface ItemProps {
  item: JobItem;
}

export const ChecklistContext = createContext<Checklist | null>(null);

export function useChecklist(): Checklist {
  return useRequiredContext(ChecklistContext, 'ChecklistContext');
}
