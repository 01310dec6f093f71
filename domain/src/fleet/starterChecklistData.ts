import { type Localized } from '../common/language';
import { type ChecklistItemType } from './checklist';
import { type VehicleCategory } from './vehicle';

export interface StarterItem {
  id: string;
  label: Localized<string>;
  type: ChecklistItemType;
  unit: string | null;
}

export interface StarterSection {
  title: Localized<string>;
  items: StarterItem[];
}

function createTick(id: string, en: string, da: string): StarterItem {
  return { id, label: { en, da }, type: 'tick', unit: null };
}

function createMeasurement(id: string, unit: string, en: string, da: string): StarterItem {
  return { id, label: { en, da }, type: 'measure', unit };
}

const ENGINE: StarterSection = {
  title: { en: 'Engine', da: 'Motor' },
  items: [
    createTick('engine-oil', 'Change oil and filter', 'Skift olie og oliefilter'),
    createTick('fuel-filters', 'Replace fuel filters', 'Skift brændstoffiltre'),
    createTick('air-filter', 'Check air filter', 'Kontrollér luftfilter'),
    createTick('belts', 'Inspect belts and tensioner', 'Efterse remme og remstrammer'),
    createMeasurement('coolant', '°C', 'Coolant frost protection', 'Kølervæskens frostsikring'),
    createTick('adblue', 'Check AdBlue filter and lines', 'Kontrollér AdBlue-filter og slanger'),
    createTick('fault-codes', 'Read out fault codes', 'Udlæs fejlkoder'),
  ],
};

const AIR_BRAKES: StarterSection = {
  title: { en: 'Brakes', da: 'Bremser' },
  items: [
    createMeasurement('pad-front-left', 'mm', 'Pad, front left', 'Klods, venstre for'),
    createMeasurement('pad-front-right', 'mm', 'Pad, front right', 'Klods, højre for'),
    createMeasurement('pad-rear-left', 'mm', 'Pad, rear left', 'Klods, venstre bag'),
    createMeasurement('pad-rear-right', 'mm', 'Pad, rear right', 'Klods, højre bag'),
    createTick('discs', 'Inspect discs and calipers', 'Efterse skiver og kalibre'),
    createTick('air-leaks', 'Check the air system for leaks', 'Kontrollér trykluftanlægget for utætheder'),
    createTick('parking-brake', 'Test parking brake', 'Afprøv parkeringsbremse'),
  ],
};

const TYRES: StarterSection = {
  title: { en: 'Wheels and tyres', da: 'Hjul og dæk' },
  items: [
    createMeasurement('tread', 'mm', 'Lowest tread depth', 'Mindste mønsterdybde'),
    createTick('tyre-pressure', 'Check tyre pressure and damage', 'Kontrollér dæktryk og skader'),
    createTick('wheel-nuts', 'Torque wheel nuts', 'Efterspænd hjulmøtrikker'),
    createTick('wheel-bearings', 'Check wheel bearings for play', 'Kontrollér hjullejer for slør'),
  ],
};

const LIGHTS = createTick('lights', 'Check lights and reflectors', 'Kontrollér lygter og reflekser');
const SUSPENSION = createTick(
  'suspension',
  'Inspect suspension and dampers',
  'Efterse affjedring og støddæmpere',
);
const STEERING = createTick('steering', 'Check steering for play', 'Kontrollér styretøj for slør');
const GREASING = createTick('greasing', 'Grease all lubrication points', 'Smør alle smøresteder');

const ELECTRICS: StarterSection = {
  title: { en: 'Electrics and cab', da: 'El og førerhus' },
  items: [
    createMeasurement('battery', 'V', 'Battery voltage at rest', 'Batteriets hvilespænding'),
    LIGHTS,
    createTick('wipers', 'Check wipers, mirrors and horn', 'Kontrollér viskere, spejle og horn'),
    createTick('cab-filter', 'Replace cab filter', 'Skift kabinefilter'),
  ],
};

const HYDRAULICS: StarterSection = {
  title: { en: 'Hydraulics', da: 'Hydraulik' },
  items: [
    createTick('hydraulic-oil', 'Check oil level and filter', 'Kontrollér oliestand og filter'),
    createTick('hoses', 'Inspect hoses and cylinders', 'Efterse slanger og cylindre'),
    createMeasurement('hydraulic-pressure', 'bar', 'Hydraulic pressure', 'Hydrauliktryk'),
  ],
};

const HANDOVER: StarterSection = {
  title: { en: 'Handover', da: 'Aflevering' },
  items: [
    createTick('final-test', 'Test run and leak check', 'Prøvekørsel og kontrol for lækager'),
    {
      id: 'customer-note',
      label: { en: 'Notes for the customer', da: 'Bemærkninger til kunden' },
      type: 'note',
      unit: null,
    },
  ],
};

export const STARTER_SECTIONS: Record<VehicleCategory, StarterSection[]> = {
  truck: [
    ENGINE,
    AIR_BRAKES,
    {
      title: { en: 'Chassis', da: 'Undervogn' },
      items: [
        STEERING,
        SUSPENSION,
        createTick(
          'coupling',
          'Inspect fifth wheel or drawbar coupling',
          'Efterse skammel eller påhængskobling',
        ),
        createTick('air-dryer', 'Check air dryer cartridge', 'Kontrollér lufttørrerpatron'),
        GREASING,
      ],
    },
    TYRES,
    ELECTRICS,
    HANDOVER,
  ],
  trailer: [
    AIR_BRAKES,
    {
      title: { en: 'Chassis and coupling', da: 'Chassis og tilkobling' },
      items: [
        createMeasurement('kingpin', 'mm', 'Kingpin diameter', 'Kongeboltens diameter'),
        createTick('landing-gear', 'Test landing gear', 'Afprøv støtteben'),
        createTick('ebs', 'Check EBS plug and air couplings', 'Kontrollér EBS-stik og luftkoblinger'),
        SUSPENSION,
        GREASING,
      ],
    },
    TYRES,
    {
      title: { en: 'Body', da: 'Opbygning' },
      items: [
        LIGHTS,
        createTick('doors', 'Check doors, curtains and locks', 'Kontrollér døre, gardiner og låse'),
        createTick('lashing', 'Inspect floor and lashing points', 'Efterse bund og surringsøjer'),
        createTick('underrun', 'Inspect underrun guards', 'Efterse underkøringsværn'),
      ],
    },
    HANDOVER,
  ],
  bus: [
    ENGINE,
    AIR_BRAKES,
    { title: { en: 'Chassis', da: 'Undervogn' }, items: [STEERING, SUSPENSION, GREASING] },
    TYRES,
    {
      title: { en: 'Passenger safety', da: 'Passagersikkerhed' },
      items: [
        createTick('door-safety', 'Test doors and anti-trap edges', 'Afprøv døre og klemsikring'),
        createTick(
          'emergency-exits',
          'Check emergency exits and hammers',
          'Kontrollér nødudgange og nødhamre',
        ),
        createTick('extinguisher', 'Check fire extinguishers', 'Kontrollér brandslukkere'),
        createTick(
          'seats',
          'Inspect seats, seat belts and handrails',
          'Efterse sæder, seler og holdestænger',
        ),
        createTick('ramp', 'Test ramp and kneeling', 'Afprøv rampe og knæling'),
      ],
    },
    ELECTRICS,
    HANDOVER,
  ],
  agricultural: [
    ENGINE,
    {
      title: { en: 'Transmission and linkage', da: 'Transmission og lift' },
      items: [
        createTick('transmission-oil', 'Check transmission and axle oil', 'Kontrollér gear- og akselolie'),
        createTick('pto', 'Inspect PTO and its guard', 'Efterse kraftudtag og afskærmning'),
        createTick(
          'linkage',
          'Inspect three-point linkage and hitch',
          'Efterse trepunktsophæng og hitchkrog',
        ),
        createTick('brakes', 'Test brakes and parking brake', 'Afprøv bremser og parkeringsbremse'),
        STEERING,
        GREASING,
      ],
    },
    HYDRAULICS,
    TYRES,
    ELECTRICS,
    HANDOVER,
  ],
  construction: [
    ENGINE,
    HYDRAULICS,
    {
      title: { en: 'Undercarriage and attachments', da: 'Undervogn og redskaber' },
      items: [
        createTick('tracks', 'Check track tension or tyres', 'Kontrollér bæltespænding eller dæk'),
        createTick('final-drives', 'Check final drive oil', 'Kontrollér olie i slutdrev'),
        createTick('pins', 'Check pins and bushes for play', 'Kontrollér bolte og bøsninger for slør'),
        createTick('quick-coupler', 'Test the quick coupler lock', 'Afprøv hurtigskiftets lås'),
        createTick('bucket', 'Inspect bucket, teeth and cutting edge', 'Efterse skovl, tænder og skær'),
        createTick('safety-lever', 'Test safety lever and emergency stop', 'Afprøv sikkerhedsarm og nødstop'),
        GREASING,
      ],
    },
    ELECTRICS,
    HANDOVER,
  ],
};
