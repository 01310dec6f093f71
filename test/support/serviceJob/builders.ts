import { randomUUID } from 'node:crypto';

import { createJobItem } from '@rigwright/domain';

export function buildTemplateItem(id, fields = {}) {
  return { id, section: null, label: id, type: 'tick', unit: null, min: null, max: null, ...fields };
}

export const CHECKLIST = [
  buildTemplateItem('oil', { section: 'Engine', label: 'Change oil' }),
  buildTemplateItem('filter', { section: 'Engine', label: 'Replace filter' }),
  buildTemplateItem('belts', { section: 'Engine', label: 'Inspect belts' }),
  buildTemplateItem('pad', { section: 'Brakes', label: 'Front pad', type: 'measure', unit: 'mm', min: 4 }),
  buildTemplateItem('remarks', { label: 'Remarks', type: 'note' }),
];

export function buildItem(id, fields = {}) {
  return { ...createJobItem(buildTemplateItem(id), null), ...fields };
}

export function buildEdit(itemId, type, value) {
  return { editId: randomUUID(), itemId, type, value };
}

export function buildJob(fields = {}) {
  return {
    id: 'job',
    companyId: 'company',
    vehicleId: 'vehicle',
    planId: null,
    title: '30,000 km service',
    state: 'draft',
    items: CHECKLIST.map((item) => createJobItem(item, null)),
    lastItemId: null,
    revision: 1,
    mechanicIds: [],
    correctionDate: null,
    completion: null,
    ...fields,
  };
}

export function buildFinishedJob({ completion, ...fields } = {}) {
  return buildJob({
    state: 'finished',
    reading: 120_000,
    reportLanguage: 'en',
    completion: {
      date: '2027-01-11',
      workshopName: 'Test Haulage',
      vehicle: {
        customerName: 'Brix Logistics',
        make: 'Scania',
        model: 'R450',
        year: 2021,
        vin: 'YS2R4X20005612345',
        plate: 'AB 12 345',
        readingUnit: 'km',
      },
      mechanicNames: ['Mads Kjær'],
      signature: null,
      intervals: { intervalDays: 180, intervalReading: 30_000 },
      ...completion,
    },
    ...fields,
  });
}

export function getItem(job, itemId) {
  return job.items.find(({ id }) => id === itemId);
}
