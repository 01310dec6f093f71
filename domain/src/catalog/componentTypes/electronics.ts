import {
  ALL_FMIS,
  CIRCUIT,
  CONDITION_PRESENT,
  ERRATIC,
  NETWORK,
  OUT_OF_RANGE,
  UNSPECIFIC,
} from '../failureModes';
import { type ComponentType, type Fault } from '../types';
import { HIDDEN_WIRE_BREAK, MISREAD_CODE, NETWORK_FAULTS, OUTDATED_SOFTWARE } from './common';

const FAILED_ELECTRONICS: Fault = {
  fmis: [12],
  en: [
    'The electronics in {part} have failed',
    'Switch off the main power for five minutes and see whether the code returns at once.',
    'Confirm supply and ground under load, and look for water in the housing.',
    'If all is sound, replace the part and run its set-up with the diagnostic tool.',
  ],
  da: [
    'Elektronikken i {part} er defekt',
    'Afbryd hovedstrømmen i fem minutter, og se, om koden straks kommer igen.',
    'Mål forsyning og stel under belastning, og se efter vand i huset.',
    'Er alt i orden, så skift delen, og kør indlæringen med testeren.',
  ],
};

const BUS_DEVICE_FAULTS: readonly Fault[] = [
  {
    fmis: NETWORK,
    en: [
      '{part} has lost its supply or CAN connection',
      'Check its fuse, then supply and ground in the plug with the ignition on.',
      '{inspection}',
      'With power off, measure CAN-H to CAN-L in the plug: about 60 Ω.',
    ],
    da: [
      '{part} har mistet forsyning eller CAN-forbindelse',
      'Kontrollér sikringen og derefter forsyning og stel i stikket med tænding på.',
      '{inspection}',
      'Mål mellem CAN-H og CAN-L i stikket med strømmen afbrudt: ca. 60 Ω.',
    ],
  },
  {
    fmis: CIRCUIT,
    en: [
      'Faulty supply or an internal circuit fault in {part}',
      '{inspection}',
      'Measure supply and ground in the plug under load, and compare with battery voltage.',
      'If both are sound and the code returns after clearing, the fault is inside the part.',
    ],
    da: [
      'Fejl i forsyningen eller intern kredsløbsfejl i {part}',
      '{inspection}',
      'Mål forsyning og stel i stikket under belastning, og sammenlign med batterispændingen.',
      'Er begge i orden, og kommer koden igen efter sletning, sidder fejlen inde i delen.',
    ],
  },
];

const MISSING_CALIBRATION: Fault = {
  fmis: [13],
  en: [
    '{part} needs calibration or has the wrong software',
    'Find out whether the part was replaced or reprogrammed, and check its part number.',
    'Run its calibration or set-up with the diagnostic tool, with a charger connected.',
  ],
  da: [
    '{part} mangler kalibrering eller har forkert software',
    'Find ud af, om delen er skiftet eller omprogrammeret, og kontrollér varenummeret.',
    'Kør kalibrering eller indlæring med testeren og med lader tilsluttet.',
  ],
};

/** A sensor, actuator or module with its own electronics and bus connection. */
export const BUS_DEVICE: ComponentType = {
  defaultFmis: [...ERRATIC, 7, CONDITION_PRESENT],
  faults: [...BUS_DEVICE_FAULTS, MISSING_CALIBRATION, FAILED_ELECTRONICS],
  alternatives: [FAILED_ELECTRONICS, HIDDEN_WIRE_BREAK],
};

export const CONTROLLER: ComponentType = {
  defaultFmis: [2, 12, CONDITION_PRESENT],
  faults: [...BUS_DEVICE_FAULTS, MISSING_CALIBRATION, FAILED_ELECTRONICS],
  alternatives: [OUTDATED_SOFTWARE, FAILED_ELECTRONICS],
};

export const CAN_NETWORK: ComponentType = {
  defaultFmis: [],
  faults: [
    {
      fmis: [3, 4, 6],
      en: [
        'A wire of {part} is shorted to supply or ground',
        'With the ignition on, measure CAN-H and CAN-L to ground: about 2.6 V and 2.4 V.',
        'Split the bus at its intermediate plugs to find the shorted section.',
      ],
      da: [
        'En ledning i {part} er kortsluttet til plus eller stel',
        'Mål CAN-H og CAN-L til stel med tænding på: ca. 2,6 V og 2,4 V.',
        'Del bussen ved mellemstikkene for at finde det kortsluttede stykke.',
      ],
    },
  ],
  alternatives: [
    {
      en: [
        'One control unit is disturbing {part}',
        'Disconnect retrofitted telematics and body equipment first.',
        'Unplug one control unit at a time until the errors stop.',
      ],
      da: [
        'Én styreenhed forstyrrer {part}',
        'Frakobl først eftermonteret flådestyring og opbygningsudstyr.',
        'Frakobl én styreenhed ad gangen, til fejlene stopper.',
      ],
    },
  ],
};

export const POWER_SUPPLY: ComponentType = {
  defaultFmis: [2, 7, ...CIRCUIT, ...OUT_OF_RANGE, CONDITION_PRESENT],
  faults: NETWORK_FAULTS,
  alternatives: [
    {
      en: [
        'A poor ground connection is disturbing {part}',
        'Measure from the control unit’s ground to battery negative under load: under 0.3 V.',
        'Clean the ground points on engine, frame and cab.',
      ],
      da: [
        'Dårlig stelforbindelse forstyrrer {part}',
        'Mål fra styreenhedens stel til batteriets minus under belastning: under 0,3 V.',
        'Rens stelpunkterne på motor, ramme og førerhus.',
      ],
    },
    {
      en: [
        'A burnt contact or chafed wire is disturbing {part}',
        'Log the voltage’s minimum and maximum while moving the harness and switching loads on.',
        'Look for heat marks in fuse holders, relays and the main switch.',
      ],
      da: [
        'En brændt kontakt eller gennemslidt ledning forstyrrer {part}',
        'Log laveste og højeste spænding, mens ledningsnettet bevæges, og forbrugere tændes.',
        'Se efter varmemærker i sikringsholdere, relæer og hovedafbryder.',
      ],
    },
  ],
};

/** A result that a control unit computes from several inputs. It has no circuit of its own. */
export const MONITOR: ComponentType = {
  defaultFmis: [2, 7, 10, ...OUT_OF_RANGE, CONDITION_PRESENT],
  faults: NETWORK_FAULTS,
  alternatives: [
    {
      en: [
        'A sensor that reads wrong is misleading the monitoring of {part}',
        'Open the freeze-frame data and look for a value that does not fit the rest.',
        'With the machine cold and stopped, compare related temperatures and pressures: they should agree.',
      ],
      da: [
        'En føler, der måler forkert, giver falsk alarm i overvågningen af {part}',
        'Åbn kodens freeze frame-data, og led efter en værdi, der ikke passer til resten.',
        'Sammenlign beslægtede temperaturer og tryk med kold, standset maskine: de skal stemme overens.',
      ],
    },
    OUTDATED_SOFTWARE,
  ],
};

/** A stored value, a setting or a state that one control unit reports to another. */
export const DATA_VALUE: ComponentType = {
  defaultFmis: [2, 7, 10, 12, 13, CONDITION_PRESENT],
  faults: NETWORK_FAULTS,
  alternatives: [OUTDATED_SOFTWARE],
};

/** A torque limit or shutdown that the control unit imposes because of another fault. */
export const DERATE: ComponentType = {
  defaultFmis: [...OUT_OF_RANGE, ...UNSPECIFIC],
  faults: [],
  alternatives: [
    {
      en: [
        '{part} is still latched after the repair',
        'Confirm that the triggering code is inactive, not merely cleared.',
        'Run the maker’s verification test or reset with the diagnostic tool, then drive until warm.',
      ],
      da: [
        '{part} er ikke blevet ophævet efter reparationen',
        'Kontrollér, at den udløsende kode er inaktiv og ikke blot slettet.',
        'Kør producentens kontroltest eller nulstilling med testeren, og kør derefter motoren varm.',
      ],
    },
  ],
};

/** A code whose own advice holds for each FMI, because the maker defines it or a standard test would be unsafe. */
export const FMI_INDEPENDENT: ComponentType = {
  defaultFmis: ALL_FMIS,
  faults: [],
  alternatives: [MISREAD_CODE],
};
