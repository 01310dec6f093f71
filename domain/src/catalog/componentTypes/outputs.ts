import { CONDITION_PRESENT, OUT_OF_RANGE } from '../failureModes';
import { type AdviceTemplate, type ComponentType, type Fault } from '../types';
import { NETWORK_FAULTS } from './common';

const FAILED_DRIVER: Fault = {
  fmis: [12],
  en: [
    'The control unit’s output for {part} has failed',
    'Rule out a short in the load and wiring first, or it will damage the next unit too.',
    'Command the output with the diagnostic tool and measure at the control unit with the load connected.',
  ],
  da: [
    'Styreenhedens udgang til {part} er defekt',
    'Udeluk først kortslutning i forbruger og ledninger, ellers ødelægges den næste enhed også.',
    'Aktivér udgangen med testeren, og mål ved styreenheden med forbrugeren tilsluttet.',
  ],
};

const WEAK_SUPPLY: AdviceTemplate = {
  en: [
    'Voltage drop in the supply or ground for {part}',
    'Measure the drop on the supply and ground side with the load switched on: under 0.5 V each.',
    'Look for heat marks and corrosion in the fuse holder and intermediate plugs.',
  ],
  da: [
    'Spændingsfald i forsyning eller stel til {part}',
    'Mål spændingsfaldet på plus- og stelsiden under belastning: under 0,5 V på hver.',
    'Se efter varmemærker og ir i sikringsholder og mellemstik.',
  ],
};

const OUTPUT_ALTERNATIVES = [WEAK_SUPPLY, FAILED_DRIVER];

const COIL_FAULTS: readonly Fault[] = [
  {
    fmis: [3],
    en: [
      'The control wire to {part} is open or shorted to supply',
      '{inspection}',
      'Measure the winding’s resistance: infinite means that it is burnt out.',
      'With both ends unplugged and the ignition on, measure the control wire: it must carry no voltage.',
    ],
    da: [
      'Styreledningen til {part} er afbrudt eller kortsluttet til plus',
      '{inspection}',
      'Mål viklingens modstand: uendelig betyder, at den er brændt over.',
      'Mål styreledningen med begge ender frakoblet og tænding på: der må ikke være spænding.',
    ],
  },
  {
    fmis: [4, 6],
    en: [
      'Short circuit in {part} or its wiring',
      '{inspection}',
      'Measure the winding against the maker’s value, and to the housing, where it must be open.',
      'With both ends unplugged, measure the control wire to ground.',
    ],
    da: [
      'Kortslutning i {part} eller ledningerne dertil',
      '{inspection}',
      'Sammenlign viklingens modstand med producentens værdi. Der må ikke være forbindelse til huset.',
      'Mål styreledningen til stel med begge ender frakoblet.',
    ],
  },
  {
    fmis: [5],
    en: [
      'Open circuit in {part} or its wiring',
      '{inspection}',
      'Measure the winding’s resistance: infinite means that it is burnt out.',
      'Command the output with the diagnostic tool and check that voltage reaches the plug.',
    ],
    da: [
      'Afbrydelse i {part} eller ledningerne dertil',
      '{inspection}',
      'Mål viklingens modstand: uendelig betyder, at den er brændt over.',
      'Aktivér udgangen med testeren, og kontrollér, at der kommer spænding frem til stikket.',
    ],
  },
];

/** A solenoid or a motor that the control unit drives directly. */
export const ACTUATOR: ComponentType = {
  defaultFmis: [2, 7, 10, ...OUT_OF_RANGE, CONDITION_PRESENT],
  faults: [
    ...COIL_FAULTS,
    {
      fmis: [12],
      en: [
        'An internal fault in {part} or in the output that drives it',
        '{inspection}',
        'Command it with the diagnostic tool and measure supply and ground in the plug.',
        'If the command arrives but nothing happens, the part has failed. If not, suspect the control unit.',
      ],
      da: [
        'Intern fejl i {part} eller i styreenhedens udgang',
        '{inspection}',
        'Aktivér delen med testeren, og mål forsyning og stel i stikket.',
        'Kommer signalet frem, uden at der sker noget, er delen defekt. Ellers peger det på styreenheden.',
      ],
    },
    ...NETWORK_FAULTS,
    {
      fmis: [13],
      en: [
        '{part} does not match the stored set-up or learned values',
        'Find out whether it or the control unit was replaced, and check the part number.',
        'Run its set-up or calibration with the diagnostic tool. If that fails, check it for sticking and wear.',
      ],
      da: [
        '{part} passer ikke til den gemte opsætning eller de indlærte værdier',
        'Find ud af, om delen eller styreenheden er skiftet, og kontrollér varenummeret.',
        'Kør opsætning eller kalibrering med testeren. Mislykkes det, så se efter slid, og om delen hænger.',
      ],
    },
  ],
  alternatives: [
    {
      en: [
        '{part} is worn or fails when warm',
        'Run the actuator test cold and warm and compare the response.',
        'Measure the winding cold and warm: a large jump means an internal fault.',
      ],
      da: [
        'Slid eller varme får {part} til at svigte',
        'Kør aktuatortesten med kold og varm maskine, og sammenlign reaktionen.',
        'Mål viklingen kold og varm: et stort spring betyder intern fejl.',
      ],
    },
    FAILED_DRIVER,
  ],
};

/** An actuator whose state no control unit transmits, so that a network FMI is undefined. */
export const SOLENOID: ComponentType = {
  ...ACTUATOR,
  faults: ACTUATOR.faults.filter((fault) => !NETWORK_FAULTS.includes(fault)),
};

export const RELAY: ComponentType = {
  defaultFmis: [2, 7, CONDITION_PRESENT],
  faults: [
    {
      fmis: [3],
      en: [
        'The control wire to {part} is shorted to supply or open',
        'Swap the relay with an identical one, and look for water in the socket.',
        'With relay and control unit unplugged, measure the control wire: it must be whole and carry no voltage.',
      ],
      da: [
        'Styreledningen til {part} er kortsluttet til plus eller afbrudt',
        'Byt relæet med et tilsvarende, og se efter vand i soklen.',
        'Mål styreledningen med relæ og styreenhed frakoblet: den skal være hel og uden spænding.',
      ],
    },
    {
      fmis: [5],
      en: [
        'Open coil or broken control wire at {part}',
        'Check the fuse and swap the relay with an identical one.',
        'Look for pushed-back or burnt terminals in the socket.',
        'Command the relay and measure voltage across the coil terminals.',
      ],
      da: [
        'Afbrudt spole eller knækket styreledning ved {part}',
        'Kontrollér sikringen, og byt relæet med et tilsvarende.',
        'Se efter tilbagetrykkede eller brændte ben i soklen.',
        'Aktivér relæet, og mål spændingen over spolens ben.',
      ],
    },
    {
      fmis: [4, 6],
      en: [
        'Shorted coil or grounded control wire at {part}',
        'Pull the relay and read the codes: if the FMI changes, the relay is shorted.',
        'Look for water and corrosion under the socket.',
        'With the control unit unplugged, measure the control wire to ground.',
      ],
      da: [
        'Kortsluttet spole eller styreledning til stel ved {part}',
        'Træk relæet, og udlæs koder: skifter FMI, er relæet kortsluttet.',
        'Se efter vand og ir under soklen.',
        'Mål styreledningen til stel med styreenheden frakoblet.',
      ],
    },
    FAILED_DRIVER,
  ],
  alternatives: OUTPUT_ALTERNATIVES,
};

export const HEATER: ComponentType = {
  defaultFmis: [2, 7],
  faults: [
    {
      fmis: [3, 5],
      en: [
        'Burnt-out element or broken wire in {part}',
        'Check the heater’s fuse and relay.',
        '{inspection}',
        'Measure the element: infinite resistance means that it is burnt out. If it is whole, check the wire for stray voltage.',
      ],
      da: [
        'Overbrændt varmelegeme eller knækket ledning i {part}',
        'Kontrollér varmerens sikring og relæ.',
        '{inspection}',
        'Mål varmelegemet: uendelig modstand betyder, at det er brændt over. Er det helt, så mål ledningen for fremmed spænding.',
      ],
    },
    {
      fmis: [4, 6],
      en: [
        'Short circuit in {part} or its wiring',
        '{inspection}',
        'Measure the element against the maker’s value.',
        'With the heater unplugged, measure the supply wire to ground before fitting a new fuse.',
      ],
      da: [
        'Kortslutning i {part} eller ledningerne dertil',
        '{inspection}',
        'Sammenlign varmelegemets modstand med producentens værdi.',
        'Mål forsyningsledningen til stel med varmeren frakoblet, før der sættes en ny sikring i.',
      ],
    },
    ...NETWORK_FAULTS,
    FAILED_DRIVER,
  ],
  alternatives: OUTPUT_ALTERNATIVES,
};

export const INJECTOR: ComponentType = {
  defaultFmis: [2, 7, ...OUT_OF_RANGE, CONDITION_PRESENT],
  faults: [
    FAILED_DRIVER,
    {
      fmis: [3, 4, 6],
      en: [
        'Short circuit in {part} or the injector harness',
        'Switch off the ignition first: injectors run on dangerous voltage.',
        'Look for chafed wires under the valve cover and oil in the pass-through plug.',
        'Measure the injector to ground, and compare its resistance with the others.',
      ],
      da: [
        'Kortslutning i {part} eller injektorledningsnettet',
        'Slå først tændingen fra: injektorer arbejder med farlig spænding.',
        'Se efter gennemslidte ledninger under ventildækslet og olie i gennemføringsstikket.',
        'Mål injektoren til stel, og sammenlign modstanden med de andres.',
      ],
    },
    {
      fmis: [5],
      en: [
        'Loose terminal or broken wire at {part}',
        'Switch off the ignition first: injectors run on dangerous voltage.',
        'Check the injector’s terminals and the valve cover pass-through plug.',
        'Compare the resistance with the other injectors, at the injector and then from the control unit’s plug.',
      ],
      da: [
        'Løs klemme eller knækket ledning ved {part}',
        'Slå først tændingen fra: injektorer arbejder med farlig spænding.',
        'Kontrollér injektorens klemmer og gennemføringsstikket i ventildækslet.',
        'Sammenlign modstanden med de andre injektorers, ved injektoren og derefter fra styreenhedens stik.',
      ],
    },
    {
      fmis: [13],
      en: [
        'The trim code for {part} is missing or wrong',
        'Compare the code on the injector with the one stored for that cylinder.',
        'Enter the right code and reset the learned values.',
      ],
      da: [
        'Kalibreringskoden for {part} mangler eller er forkert',
        'Sammenlign koden på injektoren med den, der er gemt for cylinderen.',
        'Indtast den rigtige kode, og nulstil de indlærte værdier.',
      ],
    },
  ],
  alternatives: [
    {
      en: [
        'A fault in the cylinder rather than in {part}',
        'Stop the engine and release the high pressure. Swap the injector to another cylinder and see whether the fault follows.',
        'If it stays, check that cylinder’s wiring, valve clearance and compression.',
      ],
      da: [
        'Fejl ved cylinderen og ikke i {part}',
        'Stop motoren, og tag højtrykket af. Flyt injektoren til en anden cylinder, og se, om fejlen følger med.',
        'Bliver den, så kontrollér cylinderens ledninger, ventilspillerum og kompression.',
      ],
    },
    FAILED_DRIVER,
  ],
};

/** A lamp or a configurable output, whose load is not necessarily a coil. */
export const SWITCHED_OUTPUT: ComponentType = {
  defaultFmis: [],
  faults: [
    {
      fmis: [4, 6],
      en: [
        'Short to ground or too large a load on {part}',
        'Disconnect the load and read the codes: if the FMI changes, the load is at fault.',
        'Otherwise measure the wire to ground, starting where equipment has been retrofitted.',
      ],
      da: [
        'Kortslutning til stel eller for stor belastning på {part}',
        'Frakobl forbrugeren, og udlæs koder: skifter FMI, ligger fejlen i forbrugeren.',
        'Mål ellers ledningen til stel, og begynd, hvor der er eftermonteret udstyr.',
      ],
    },
    ...NETWORK_FAULTS,
    FAILED_DRIVER,
  ],
  alternatives: OUTPUT_ALTERNATIVES,
};
