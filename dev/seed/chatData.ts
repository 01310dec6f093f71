import { DAY_MS, HOUR_MS, MINUTE_MS } from '@rigwright/domain';

import { createScanReportPdf } from '../media/samplePdfs';
import { readBrakePadPhoto, readDashDisplayPhoto } from '../media/samplePhotos';
import { DEMO_VEHICLE_IDS } from './fleetData';
import { type SeedContext } from './SeedContext';

export interface DemoTurn {
  text: string;
  file?: { kind: 'photo' | 'pdf'; name: string; getBytes: () => Buffer | Promise<Buffer> };
  outcome?: { worked: boolean; note: string | null };
  /** Ends the answer partway. */
  interruption?: 'stopped' | 'failed';
}

export interface DemoChat {
  id: string;
  author: keyof SeedContext['members'];
  ageMs: number;
  vehicleId?: string;
  turns: DemoTurn[];
}

/** Oldest first, because an answer uses the outcomes that exist when it is written. */
export const DEMO_CHATS: DemoChat[] = [
  {
    id: 'demo-chat-first-fix',
    author: 'secondMechanic',
    ageMs: 112 * DAY_MS,
    vehicleId: DEMO_VEHICLE_IDS.volvoTruck,
    turns: [
      {
        text: 'Engine lamp on after the wash, SPN 3226 FMI 2',
        outcome: { worked: true, note: 'Replaced the outlet NOx sensor' },
      },
    ],
  },
  {
    id: 'demo-chat-second-fix',
    author: 'mechanic',
    ageMs: 47 * DAY_MS,
    vehicleId: DEMO_VEHICLE_IDS.scania,
    turns: [
      {
        text: 'Emission warning in wet weather. SPN 3226 FMI 2',
        outcome: { worked: true, note: 'Dried and sealed the sensor plug behind the silencer' },
      },
    ],
  },
  {
    id: 'demo-chat-failed',
    author: 'owner',
    ageMs: 19 * DAY_MS,
    turns: [{ text: 'Clutch slips under load on the DAF CF', interruption: 'failed' }],
  },
  {
    id: 'demo-chat-stopped',
    author: 'owner',
    ageMs: 15 * DAY_MS,
    vehicleId: DEMO_VEHICLE_IDS.volvoBus,
    turns: [{ text: 'Air pressure builds slowly in the morning', interruption: 'stopped' }],
  },
  {
    id: 'demo-chat-next-cause',
    author: 'secondMechanic',
    ageMs: 11 * DAY_MS,
    vehicleId: DEMO_VEHICLE_IDS.volvoTruck,
    turns: [
      { text: 'Brakes pull to the left', outcome: { worked: false, note: 'Checked both sides, no change' } },
      {
        text: 'That did not fix it. What is the next most likely cause?',
        outcome: { worked: true, note: null },
      },
    ],
  },
  {
    id: 'demo-chat-scan-report',
    author: 'mechanic',
    ageMs: 8 * DAY_MS,
    vehicleId: DEMO_VEHICLE_IDS.man,
    turns: [
      {
        text: 'Readout from the customer',
        file: {
          kind: 'pdf',
          name: 'Scan report JK 71 903.pdf',
          getBytes: () => createScanReportPdf(['SPN 3251 FMI 0', 'SPN 3719 FMI 16']),
        },
      },
    ],
  },
  {
    id: 'demo-chat-fuel-gauge',
    author: 'owner',
    ageMs: 5 * DAY_MS,
    vehicleId: DEMO_VEHICLE_IDS.johnDeere,
    turns: [{ text: 'Slow fuel gauge, SPN 96 FMI 2' }],
  },
  {
    id: 'demo-chat-abs',
    author: 'mechanic',
    ageMs: 3 * DAY_MS,
    vehicleId: DEMO_VEHICLE_IDS.krone,
    turns: [
      {
        text: 'ABS lamp stays on',
        outcome: { worked: true, note: 'Pushed the left rear wheel sensor home' },
      },
    ],
  },
  {
    id: 'demo-chat-photo',
    author: 'secondMechanic',
    ageMs: HOUR_MS,
    vehicleId: DEMO_VEHICLE_IDS.caterpillar,
    turns: [
      {
        text: 'Oil pressure drops when hot. SPN 100 FMI 1, SPN 110 FMI 16',
        file: { kind: 'photo', name: 'Display.jpg', getBytes: readDashDisplayPhoto },
      },
    ],
  },
  {
    id: 'demo-chat-recurrence',
    author: 'owner',
    ageMs: 2 * MINUTE_MS,
    vehicleId: DEMO_VEHICLE_IDS.scania,
    turns: [{ text: 'spn 3226/fmi 2, loses power on hills' }],
  },
  {
    id: 'demo-chat-danish-fix',
    author: 'danishOwner',
    ageMs: 64 * DAY_MS,
    vehicleId: DEMO_VEHICLE_IDS.danishMercedes,
    turns: [
      {
        text: 'Motorlampen lyser efter vask i vaskehallen. SPN 3226 FMI 2',
        outcome: { worked: true, note: 'Tørrede og tætnede stikket ved efterbehandlingsanlægget' },
      },
    ],
  },
  {
    id: 'demo-chat-danish-hydraulics',
    author: 'danishOwner',
    ageMs: 6 * DAY_MS,
    turns: [{ text: 'Hydraulikken på gummihjulslæsseren er langsom' }, { text: 'Kan den køre videre?' }],
  },
  {
    id: 'demo-chat-danish-photo',
    author: 'danishOwner',
    ageMs: DAY_MS,
    turns: [
      {
        text: 'Bremserne hviner på nedbygget maskintrailer',
        file: { kind: 'photo', name: 'Bremseklods.jpg', getBytes: readBrakePadPhoto },
      },
    ],
  },
  {
    id: 'demo-chat-danish-recurrence',
    author: 'danishOwner',
    ageMs: 25 * MINUTE_MS,
    vehicleId: DEMO_VEHICLE_IDS.danishMercedes,
    turns: [{ text: 'Mister kraft op ad bakke med fuldt lastet container, spn 3226/fmi 2' }],
  },
  {
    id: 'demo-chat-expired',
    author: 'expiredOwner',
    ageMs: 30 * DAY_MS,
    vehicleId: DEMO_VEHICLE_IDS.expiredSetra,
    turns: [{ text: 'Coolant warning on the motorway, SPN 111 FMI 18' }],
  },
];
