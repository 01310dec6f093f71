import { setVehicleStatusContract } from '@rigwright/domain';

import { defineCallable } from '../common/defineCallable';
import { readVehicleState, writeVehicleState } from './vehicleState';

export const setVehicleStatus = defineCallable(
  setVehicleStatusContract,
  { access: 'pro' },
  ({ vehicleId, status }, context) =>
    context.firestore.runTransaction(async (transaction) => {
      const state = await readVehicleState(context, transaction, vehicleId);
      writeVehicleState(context, transaction, state, { vehicle: { ...state.vehicle, status } });
    }),
);
