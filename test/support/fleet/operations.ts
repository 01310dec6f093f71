import { randomUUID } from 'node:crypto';

import {
  addServiceRecordContract,
  saveServicePlanContract,
  saveVehicleContract,
  servicePlanCollection,
  serviceRecordCollection,
  updateReadingContract,
  vehicleCollection,
} from '@rigwright/domain';

import { backend, createTestCompany, readDocument } from '../backend';

export function buildVehicleRequest(fields = {}) {
  return {
    vehicleId: randomUUID(),
    isNew: true,
    owner: 'own',
    category: 'truck',
    make: 'Scania',
    model: 'R450',
    readingUnit: 'km',
    lastReading: 100_000,
    ...fields,
  };
}

export async function addVehicle(member, fields = {}, server = backend) {
  const request = buildVehicleRequest(fields);
  await server.call(member, saveVehicleContract, request);
  return readDocument(vehicleCollection, request.vehicleId);
}

/** Adds one vehicle through the function and copies it, which is faster than `vehicleCount` calls. */
export async function addVehicles(member, vehicleCount) {
  const vehicle = await addVehicle(member);
  const batch = backend.firestore.batch();
  for (let index = 1; index < vehicleCount; index++) {
    const id = randomUUID();
    batch.set(backend.firestore.doc(`vehicle/${id}`), { ...vehicle, id, model: `G${index}` });
  }
  await batch.commit();
}

export async function createTestFleet(vehicleFields = {}) {
  const { company, owner } = await createTestCompany('pro');
  return { company, owner, vehicle: await addVehicle(owner, vehicleFields) };
}

export function buildPlanRequest(vehicle, fields = {}) {
  return {
    planId: randomUUID(),
    vehicleId: vehicle.id,
    isNew: true,
    name: '30,000 km service',
    schedule: { intervalReading: 30_000, nextDueReading: 120_000 },
    ...fields,
  };
}

export async function addPlan(member, vehicle, fields = {}, server = backend) {
  const request = buildPlanRequest(vehicle, fields);
  await server.call(member, saveServicePlanContract, request);
  return readDocument(servicePlanCollection, request.planId);
}

export function buildRecordRequest(vehicle, fields = {}) {
  return {
    recordId: randomUUID(),
    vehicleId: vehicle.id,
    date: '2020-03-02',
    summary: 'Oil change',
    ...fields,
  };
}

export async function addRecord(member, vehicle, fields = {}, server = backend) {
  const request = buildRecordRequest(vehicle, fields);
  await server.call(member, addServiceRecordContract, request);
  return readDocument(serviceRecordCollection, request.recordId);
}

export function enterReading(member, vehicle, reading, fields = {}, server = backend) {
  return server.call(member, updateReadingContract, {
    entryId: randomUUID(),
    vehicleId: vehicle.id,
    reading,
    ...fields,
  });
}

export function readVehicle({ id }) {
  return readDocument(vehicleCollection, id);
}

export function readPlan({ id }) {
  return readDocument(servicePlanCollection, id);
}

export async function insertDefect(vehicle, member, fields = {}) {
  const defect = {
    id: randomUUID(),
    companyId: vehicle.companyId,
    vehicleId: vehicle.id,
    jobId: randomUUID(),
    label: 'Pad, front right',
    note: 'Caliper slides stiffly',
    value: 3.2,
    unit: 'mm',
    min: 4,
    max: null,
    photos: [],
    state: 'open',
    createdBy: member.id,
    createdAt: Date.now(),
    closedBy: null,
    closedAt: null,
    ...fields,
  };
  await backend.firestore.doc(`defect/${defect.id}`).set(defect);
  return defect;
}
