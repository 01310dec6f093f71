import { type JobChange, type JobItem, type VehicleStatus } from '@rigwright/domain';
import { createContext } from 'react';

import { useRequiredContext } from '../../context/useRequiredContext';

export interface ConfirmedEdit {
  itemId: string;
  change: { type: 'offRoad'; value: true } | { type: 'removePhoto'; value: string };
}

/** What every row of a checklist shares. No edit changes it. */
export interface Checklist {
  jobId: string;
  vehicleId: string;
  vehicleStatus: VehicleStatus | undefined;
  isEditable: boolean;
  editItem: (itemId: string, change: JobChange) => void;
  requestPhoto: (itemId: string) => void;
  /** Asks the user first, and then makes the edit. */
  confirmEdit: (edit: ConfirmedEdit) => void;
  getMemberName: (memberId: string) => string;
}

export interface ItemProps {
  item: JobItem;
}

export const ChecklistContext = createContext<Checklist | null>(null);

export function useChecklist(): Checklist {
  return useRequiredContext(ChecklistContext, 'ChecklistContext');
}
