import { randomUUID } from 'node:crypto';

import {
  addDays,
  addServiceRecordContract,
  DAY_MS,
  getIsoDate,
  getStarterChecklist,
  saveRecallContract,
  saveServicePlanContract,
  saveVehicleContract,
  setVehicleStatusContract,
  type ChecklistTemplateItem,
  type Member,
} from '@rigwright/domain';

import { type InProcessBackend } from '../functions/inProcessBackend';
import { createManualPdf } from '../media/samplePdfs';
import {
  DANISH_VEHICLES,
  EXPIRED_VEHICLES,
  getDemoPlanId,
  OWNER_VEHICLES,
  type DemoVehicle,
} from './fleetData';
import { type SeedContext } from './SeedContext';

const VEHICLE_AGE_MS = 200 * DAY_MS;
const MIN_PAD_THICKNESS = 4;

function getDateFromToday(dayCount: number): string {
  return addDays(getIsoDate(Date.now(), 'Europe/Copenhagen'), dayCount);
}

function createChecklist({ category }: DemoVehicle, { language }: Member): ChecklistTemplateItem[] {
  return getStarterChecklist(category, language).map((item) =>
    item.id.startsWith('pad-') ? { ...item, min: MIN_PAD_THICKNESS } : item,
  );
}

async function addVehicle(backend: InProcessBackend, member: Member, vehicle: DemoVehicle): Promise<void> {
  await backend.call(member, saveVehicleContract, {
    customerName: null,
    year: null,
    vin: null,
    plate: null,
    readingUnit: null,
    lastReading: null,
    ...vehicle,
    owner: vehicle.customerName ? 'customer' : 'own',
    vehicleId: vehicle.id,
    isNew: true,
    isDuplicateConfirmed: false,
  });
}

async function fillVehicle(backend: InProcessBackend, member: Member, vehicle: DemoVehicle): Promise<void> {
  const {
    id: vehicleId,
    status = 'active',
    lastReading,
    plans = [],
    services = [],
    recall,
    manual,
  } = vehicle;
  if (status !== 'active') await backend.call(member, setVehicleStatusContract, { vehicleId, status });
  if (recall)
    await backend.call(member, saveRecallContract, { recallId: randomUUID(), vehicleId, ...recall });

  if (manual) {
    const bytes = await createManualPdf(manual.pageCount);
    await backend.storeFile(member, { kind: 'manual', name: manual.name, bytes, vehicleId });
  }

  for (const [planIndex, { name, days, reading }] of plans.entries()) {
    await backend.call(member, saveServicePlanContract, {
      planId: getDemoPlanId(vehicleId, planIndex),
      vehicleId,
      isNew: true,
      name,
      reminderEmail: member.email,
      checklistTemplate: createChecklist(vehicle, member),
      lastServiceDate: null,
      schedule: {
        intervalDays: days?.[0] ?? null,
        nextDueDate: days ? getDateFromToday(days[1]) : null,
        intervalReading: reading?.[0] ?? null,
        nextDueReading: reading ? (lastReading ?? 0) + reading[1] : null,
      },
    });
  }
  for (const { ageDays, ...service } of services) {
    await backend.call(member, addServiceRecordContract, {
      ...service,
      recordId: randomUUID(),
      vehicleId,
      planId: null,
      date: getDateFromToday(-ageDays),
      isJumpConfirmed: false,
    });
  }
}

export async function seedFleet({ members, getBackend }: SeedContext): Promise<void> {
  const pastBackend = getBackend(VEHICLE_AGE_MS);
  const backend = getBackend();
  const fleets: [Member, DemoVehicle[]][] = [
    [members.owner, OWNER_VEHICLES],
    [members.danishOwner, DANISH_VEHICLES],
    [members.expiredOwner, EXPIRED_VEHICLES],
  ];

  // Concurrent transactions on one collection wait for each other in the emulator, so this is sequential.
  for (const [member, vehicles] of fleets) {
    for (const vehicle of vehicles) {
      await addVehicle(pastBackend, member, vehicle);
      await fillVehicle(backend, member, vehicle);
    }
  }
}
