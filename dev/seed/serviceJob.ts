import { randomUUID } from 'node:crypto';

import {
  DAY_MS,
  finishJobContract,
  HOUR_MS,
  MAX_EDITS_PER_REQUEST,
  saveJobItemsContract,
  serviceJobCollection,
  splitIntoGroups,
  startJobContract,
  type JobChange,
  type JobItem,
  type Member,
} from '@rigwright/domain';

import { getCompanyDocument } from '../../functions/src/common/documents';
import { type InProcessBackend } from '../functions/inProcessBackend';
import { readBrakePadPhoto } from '../media/samplePhotos';
import { DEMO_VEHICLE_IDS, getDemoPlanId } from './fleetData';
import { type SeedContext } from './SeedContext';

/** By item id: `true` ticks an item, a number measures it, and a text is its note. */
type ItemValues = Record<string, (true | number | string)[]>;

interface DemoJob {
  member: Member;
  vehicleId: string;
  hasPlan: boolean;
  ageMs: number;
  values: ItemValues;
  /** Flags this item and gives it the sample photo. */
  defectItemId?: string;
  /** Finishes the job, with every tick item ticked that has no entry in `values`. */
  reading?: number;
}

const SIGNATURE =
  'M60 180L95 60L120 150L160 55L170 175L205 130L222 168L250 122L262 165L300 128' +
  'M335 55L325 182M395 70L332 128L385 178L420 135L432 170L465 132L480 162L545 120';

const MEASUREMENTS: ItemValues = {
  coolant: [-36],
  'pad-front-left': [14],
  'pad-front-right': [9.5],
  'pad-rear-left': [16],
  'pad-rear-right': [15.5],
  tread: [8],
  battery: [25.3],
};

function createChange(value: ItemValues[string][number]): JobChange {
  if (value === true) return { type: 'ticked', value };
  return typeof value === 'number' ? { type: 'value', value } : { type: 'note', value };
}

async function createChanges(backend: InProcessBackend, job: DemoJob, item: JobItem): Promise<JobChange[]> {
  const isTickedByDefault = job.reading !== undefined && item.type === 'tick';
  const changes = (job.values[item.id] ?? (isTickedByDefault ? [true as const] : [])).map(createChange);
  if (item.id !== job.defectItemId) return changes;
  const photo = await backend.storeFile(job.member, {
    kind: 'photo',
    name: 'Photo.jpg',
    bytes: readBrakePadPhoto(),
  });
  return [...changes, { type: 'isFlagged', value: true }, { type: 'addPhoto', value: photo.id }];
}

async function runJob(backend: InProcessBackend, job: DemoJob): Promise<void> {
  const { member, vehicleId, reading } = job;
  const { language, companyId } = member;
  const planId = job.hasPlan ? getDemoPlanId(vehicleId) : null;
  const { jobId } = await backend.call(member, startJobContract, {
    jobId: randomUUID(),
    vehicleId,
    planId,
    language,
  });
  const { items } = await getCompanyDocument({ ...backend, companyId }, serviceJobCollection, jobId);

  const itemEdits = await Promise.all(
    items.map(async (item) =>
      (await createChanges(backend, job, item)).map((change) => ({
        ...change,
        editId: randomUUID(),
        itemId: item.id,
      })),
    ),
  );
  for (const edits of splitIntoGroups(itemEdits.flat(), MAX_EDITS_PER_REQUEST)) {
    await backend.call(member, saveJobItemsContract, { jobId, edits });
  }
  if (reading === undefined) return;
  const finish = { jobId, reading, isJumpConfirmed: false, reportLanguage: language, signature: SIGNATURE };
  await backend.call(member, finishJobContract, finish);
}

export async function seedServiceJob({ members, getBackend }: SeedContext): Promise<void> {
  const { scania, man, krone, danishMercedes, expiredSetra } = DEMO_VEHICLE_IDS;
  const jobs: DemoJob[] = [
    {
      member: members.owner,
      vehicleId: scania,
      hasPlan: false,
      ageMs: 9 * DAY_MS,
      values: MEASUREMENTS,
      reading: 118_200,
    },
    {
      member: members.mechanic,
      vehicleId: man,
      hasPlan: false,
      ageMs: 2 * DAY_MS,
      values: {
        ...MEASUREMENTS,
        'pad-front-right': [2.5, 'Worn to the backing plate at the inner edge. The caliper slides stiffly.'],
        'cab-filter': [],
        'customer-note': ['Pads and caliper guide pins are ordered. Book the truck in this week.'],
      },
      defectItemId: 'pad-front-right',
      reading: 298_050,
    },
    { member: members.owner, vehicleId: krone, hasPlan: true, ageMs: DAY_MS, values: {} },
    {
      member: members.mechanic,
      vehicleId: scania,
      hasPlan: true,
      ageMs: HOUR_MS,
      values: {
        'engine-oil': [true],
        'fuel-filters': [true],
        coolant: [-35],
        'pad-front-left': [11.5],
        'pad-front-right': [3.2, 'Right caliper slides stiffly.'],
      },
    },
    {
      member: members.danishOwner,
      vehicleId: danishMercedes,
      hasPlan: false,
      ageMs: 12 * DAY_MS,
      values: { ...MEASUREMENTS, discs: ['Højre forkaliber går trægt, og klodsen er slidt skævt.'] },
      defectItemId: 'discs',
      reading: 1_048_300,
    },
    {
      member: members.danishOwner,
      vehicleId: danishMercedes,
      hasPlan: true,
      ageMs: 2 * HOUR_MS,
      values: { 'engine-oil': [true], 'pad-front-right': [3.5, 'Slidt ned til bagpladen i inderkanten.'] },
      defectItemId: 'pad-front-right',
    },
    {
      member: members.expiredOwner,
      vehicleId: expiredSetra,
      hasPlan: true,
      ageMs: 3 * DAY_MS,
      values: { 'engine-oil': [true] },
    },
  ];
  for (const job of jobs) await runJob(getBackend(job.ageMs), job);
}
