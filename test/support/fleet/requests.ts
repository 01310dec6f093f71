import { randomUUID } from 'node:crypto';

import * as domain from '@rigwright/domain';

import { backend, readCompanyDocuments } from '../backend';
import {
  addPlan,
  addRecord,
  buildPlanRequest,
  buildRecordRequest,
  buildVehicleRequest,
  createTestFleet,
  insertDefect,
} from './operations';

const FLEET_COLLECTIONS = [
  domain.vehicleCollection,
  domain.servicePlanCollection,
  domain.serviceRecordCollection,
  domain.readingLogCollection,
  domain.recallCollection,
  domain.defectCollection,
];

/** For each fleet callable, builds a valid request that changes a fleet from `createFilledFleet`. */
export const FLEET_REQUEST_BUILDERS = {
  saveVehicle: ({ vehicle }) => buildVehicleRequest({ vehicleId: vehicle.id, isNew: false, model: 'S730' }),
  setVehicleStatus: ({ vehicle }) => ({ vehicleId: vehicle.id, status: 'off_road' }),
  deleteVehicle: ({ vehicle }) => ({ vehicleId: vehicle.id }),
  updateReading: ({ vehicle }) => ({ entryId: randomUUID(), vehicleId: vehicle.id, reading: 101_000 }),
  correctReading: ({ vehicle }) => ({
    entryId: randomUUID(),
    vehicleId: vehicle.id,
    reason: 'meterReplaced',
    previousReading: 100_000,
    reading: 0,
  }),
  saveServicePlan: ({ vehicle }) => buildPlanRequest(vehicle),
  deleteServicePlan: ({ plan }) => ({ planId: plan.id }),
  addServiceRecord: ({ vehicle, plan }) => buildRecordRequest(vehicle, { planId: plan.id, reading: 102_000 }),
  deleteServiceRecord: ({ record }) => ({ recordId: record.id }),
  saveRecall: ({ vehicle }) => ({ recallId: randomUUID(), vehicleId: vehicle.id, title: 'Harness' }),
  closeRecall: ({ recallId }) => ({ recallId }),
  closeDefect: ({ defect }) => ({ defectId: defect.id }),
};

export function callFleetFunction(member, name, request) {
  return backend.call(member, domain[`${name}Contract`], request);
}

export async function createFilledFleet() {
  const fleet = await createTestFleet();
  const { owner, vehicle } = fleet;
  const recallId = randomUUID();
  await callFleetFunction(owner, 'saveRecall', { recallId, vehicleId: vehicle.id, title: 'Bolt' });
  return {
    ...fleet,
    recallId,
    plan: await addPlan(owner, vehicle),
    record: await addRecord(owner, vehicle),
    defect: await insertDefect(vehicle, owner),
  };
}

export function readFleetDocuments(companyId) {
  return Promise.all(FLEET_COLLECTIONS.map((collection) => readCompanyDocuments(collection, companyId)));
}
