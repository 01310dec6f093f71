import { type VehicleCategory, type VehicleDetails, type VehicleStatus } from '@rigwright/domain';

/** The vehicles of `owner`, and one each of `danishOwner` and `expiredOwner`. */
export const DEMO_VEHICLE_IDS = {
  scania: 'demo-scania-r450',
  caterpillar: 'demo-cat-320',
  krone: 'demo-krone-profi-liner',
  volvoBus: 'demo-volvo-8900',
  johnDeere: 'demo-john-deere-6155r',
  volvoTruck: 'demo-volvo-fh-500',
  man: 'demo-man-tgx',
  schmitz: 'demo-schmitz-sko',
  daf: 'demo-daf-xf',
  danishMercedes: 'demo-danish-mercedes',
  expiredSetra: 'demo-expired-setra',
} as const;

export function getDemoPlanId(vehicleId: string, planIndex = 0): string {
  return `${vehicleId}-plan-${planIndex}`;
}

export interface DemoPlan {
  name: string;
  /** The interval, and what remains of it today. */
  days?: [interval: number, remaining: number];
  reading?: [interval: number, remaining: number];
}

export interface DemoVehicle extends Partial<VehicleDetails> {
  id: string;
  category: VehicleCategory;
  make: string;
  model: string;
  status?: VehicleStatus;
  plans?: DemoPlan[];
  services?: { ageDays: number; reading: number | null; summary: string }[];
  manual?: { name: string; pageCount: number };
  recall?: { title: string; reference: string; description: string };
}

const ids = DEMO_VEHICLE_IDS;

export const OWNER_VEHICLES: DemoVehicle[] = [
  {
    id: ids.scania,
    category: 'truck',
    make: 'Scania',
    model: 'R450',
    year: 2021,
    plate: 'AB 12 345',
    vin: 'YS2R4X20005612345',
    readingUnit: 'km',
    lastReading: 118_200,
    plans: [
      { name: '30,000 km service', days: [180, 50], reading: [30_000, 1_800] },
      { name: 'Annual inspection', days: [365, 214] },
    ],
    services: [
      { ageDays: 130, reading: 90_000, summary: '30,000 km service' },
      { ageDays: 151, reading: 85_400, summary: 'Annual inspection, passed' },
      { ageDays: 290, reading: 60_150, summary: '30,000 km service and new front pads' },
    ],
    recall: {
      title: 'Steering column bolt may loosen',
      reference: 'DEMO-2604',
      description: 'The dealer checks the torque and replaces the bolt free of charge.',
    },
  },
  {
    id: ids.caterpillar,
    category: 'construction',
    make: 'CAT',
    model: '320',
    year: 2019,
    vin: 'HEX10482',
    customerName: 'Nordvej Anlæg',
    readingUnit: 'hours',
    lastReading: 6_412,
    status: 'off_road',
    plans: [{ name: '500 h service', reading: [500, -12] }],
    services: [{ ageDays: 96, reading: 5_900, summary: '500 h service' }],
  },
  {
    id: ids.krone,
    category: 'trailer',
    make: 'Krone',
    model: 'Profi Liner',
    year: 2022,
    plate: 'CD 4821',
    readingUnit: 'km',
    lastReading: 84_000,
    status: 'in_service',
    plans: [{ name: 'Annual inspection', days: [365, 152] }],
    services: [{ ageDays: 213, reading: 51_300, summary: 'Annual inspection, passed' }],
  },
  {
    id: ids.volvoBus,
    category: 'bus',
    make: 'Volvo',
    model: '8900',
    year: 2018,
    plate: 'EF 90 112',
    readingUnit: 'km',
    lastReading: 402_310,
    plans: [{ name: 'Brake check', reading: [15_000, 9_490] }],
  },
  {
    id: ids.johnDeere,
    category: 'agricultural',
    make: 'John Deere',
    model: '6155R',
    year: 2020,
    customerName: 'Lindegård Farm',
    readingUnit: 'hours',
    lastReading: 3_180,
    plans: [{ name: '750 h service', reading: [750, 570] }],
  },
  {
    id: ids.volvoTruck,
    category: 'truck',
    make: 'Volvo',
    model: 'FH 500',
    year: 2023,
    plate: 'GH 55 208',
    readingUnit: 'km',
    lastReading: 211_640,
    plans: [{ name: '60,000 km service', days: [365, 290], reading: [60_000, 46_360] }],
  },
  {
    id: ids.man,
    category: 'truck',
    make: 'MAN',
    model: 'TGX 18.510',
    year: 2022,
    plate: 'JK 71 903',
    customerName: 'Brix Logistics',
    readingUnit: 'km',
    lastReading: 298_050,
  },
  {
    id: ids.schmitz,
    category: 'trailer',
    make: 'Schmitz',
    model: 'S.KO Cool',
    year: 2021,
    plate: 'LM 3307',
    plans: [{ name: 'Cooling unit check', days: [180, 151] }],
  },
  {
    id: ids.daf,
    category: 'truck',
    make: 'DAF',
    model: 'XF 105',
    year: 2012,
    plate: 'NP 20 644',
    readingUnit: 'km',
    lastReading: 1_284_900,
    status: 'retired',
  },
];

const DANISH_MODELS: [VehicleCategory, string, string][] = [
  ['truck', 'Scania', 'G 500 XT 8x4 tippelad med kran'],
  ['construction', 'Volvo', 'L120H gummihjulslæsser'],
  ['agricultural', 'Fendt', '942 Vario Profi Plus'],
  ['trailer', 'Kel-Berg', '4-akslet nedbygget maskintrailer'],
  ['bus', 'Iveco', 'Crossway LE'],
  ['construction', 'Hydrema', '912G dumper'],
];

function createDanishVehicle(index: number): DemoVehicle {
  const [category, make, model] = DANISH_MODELS[index % DANISH_MODELS.length] ?? ['truck', 'Scania', 'R450'];
  const isMachine = category === 'construction' || category === 'agricultural';
  return {
    id: `demo-danish-${index}`,
    category,
    make,
    model,
    year: 2014 + (index % 11),
    plate: isMachine ? null : `DK ${40 + index} ${300 + index * 7}`,
    customerName: index % 3 === 1 ? 'Søndergaard Maskinstation & Entreprenørforretning ApS' : null,
    readingUnit: isMachine ? 'hours' : 'km',
    lastReading: (isMachine ? 410 : 31_700) * (index + 3),
    status: index === 1 ? 'off_road' : 'active',
    plans:
      index < 6 ? [{ name: 'Lovpligtigt årligt hovedeftersyn', days: [365, index * index * 9 - 4] }] : [],
  };
}

export const DANISH_VEHICLES: DemoVehicle[] = [
  {
    id: ids.danishMercedes,
    category: 'truck',
    make: 'Mercedes-Benz',
    model: 'Arocs 3258 LK 8x4/4 kroghejs',
    year: 2020,
    plate: 'CX 48 217',
    vin: 'W1T96423110456789',
    customerName: 'Århus Bugt Container- og Genbrugstransport A/S',
    readingUnit: 'km',
    lastReading: 1_048_300,
    status: 'in_service',
    plans: [
      {
        name: 'Stort serviceeftersyn med olieskift og bremsekontrol',
        days: [365, 40],
        reading: [60_000, -2_300],
      },
    ],
    services: [
      {
        ageDays: 325,
        reading: 986_000,
        summary: 'Stort serviceeftersyn, udskiftning af lufttørrerpatron og forreste bremseskiver',
      },
    ],
    manual: { name: 'Værkstedshåndbog for motor, gearkasse og kroghejs.pdf', pageCount: 12 },
    recall: {
      title: 'Ledningsnettet ved gearkassen kan skamfiles',
      reference: 'DEMO-1187',
      description: 'Forhandleren monterer en ny holder uden beregning.',
    },
  },
  ...Array.from({ length: 24 }, (_, index) => createDanishVehicle(index)),
];

export const EXPIRED_VEHICLES: DemoVehicle[] = [
  {
    id: ids.expiredSetra,
    category: 'bus',
    make: 'Setra',
    model: 'S 516 HD',
    year: 2019,
    plate: 'HC 10 516',
    readingUnit: 'km',
    lastReading: 512_400,
    plans: [{ name: '40,000 km service', reading: [40_000, 17_600] }],
    services: [{ ageDays: 88, reading: 490_000, summary: '40,000 km service' }],
  },
  {
    id: 'demo-expired-volvo',
    category: 'bus',
    make: 'Volvo',
    model: '9700',
    year: 2017,
    plate: 'HC 10 970',
    readingUnit: 'km',
    lastReading: 733_000,
  },
];
