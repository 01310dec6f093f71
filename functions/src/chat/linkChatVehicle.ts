import {
  chatCollection,
  linkChatVehicleContract,
  normalizeMake,
  outcomeCollection,
  vehicleCollection,
} from '@rigwright/domain';

import { defineCallable } from '../common/defineCallable';
import { getCollection, getCompanyDocument } from '../common/documents';
import { getChat } from './chatAccess';
import { readChatOutcomes } from './chatOutcomes';

/** The chat's outcomes move into or out of the vehicle's history with it, so unlinking needs Pro too. */
export const linkChatVehicle = defineCallable(
  linkChatVehicleContract,
  { access: 'pro' },
  async ({ chatId, vehicleId }, context) => {
    const { firestore } = context;
    await firestore.runTransaction(async (transaction) => {
      const [chat, vehicle, outcomes] = await Promise.all([
        getChat(context, chatId, transaction),
        vehicleId === null ? null : getCompanyDocument(context, vehicleCollection, vehicleId, transaction),
        readChatOutcomes(context, chatId, transaction),
      ]);
      if (chat.vehicleId === vehicleId) return;

      const fields = { vehicleId, make: vehicle && normalizeMake(vehicle.make) };
      transaction.update(getCollection(firestore, chatCollection).doc(chatId), fields);
      outcomes.forEach(({ id }) =>
        transaction.update(getCollection(firestore, outcomeCollection).doc(id), fields),
      );
    });
  },
);
