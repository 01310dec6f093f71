import {
  addServiceRecordContract,
  AppError,
  isOnCurrentMeter,
  serviceRecordCollection,
} from '@rigwright/domain';

import { defineCallable } from '../common/defineCallable';
import { findCompanyDocument } from '../common/documents';
import { recordService } from './recordService';
import { readVehicleState } from './vehicleState';

export const addServiceRecord = defineCallable(
  addServiceRecordContract,
  { access: 'pro' },
  async ({ recordId, vehicleId, ...service }, context) => {
    const { timeZone } = await context.getCompany();
    const { planId, date, reading } = service;

    await context.firestore.runTransaction(async (transaction) => {
      const [state, storedRecord] = await Promise.all([
        readVehicleState(context, transaction, vehicleId),
        findCompanyDocument(context, serviceRecordCollection, recordId, transaction),
      ]);
      if (storedRecord !== null) return;
      const { vehicle, plans, today } = state;
      if (date > today) throw new AppError('service-date-in-future', `date ${date} is after today ${today}`);
      if (planId !== null && !plans.some(({ id }) => id === planId)) {
        throw new AppError('not-found', `servicePlan ${planId} is not a plan of vehicle ${vehicleId}`);
      }

      const isComparable = isOnCurrentMeter({ date, createdAt: context.getTime() }, vehicle, timeZone);
      if (
        !isComparable &&
        plans.some(({ id, intervalReading }) => id === planId && intervalReading !== null)
      ) {
        throw new AppError('service-before-meter-change', `date ${date} is before meterReplacedAt`);
      }
      const isLatestReading =
        isComparable && reading !== null && vehicle.lastReading !== null && reading > vehicle.lastReading;
      recordService(context, transaction, state, { ...service, id: recordId, jobId: null, isLatestReading });
    });
  },
);
