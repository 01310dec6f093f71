import { MONITOR } from '../componentTypes/electronics';
import { ACTUATOR } from '../componentTypes/outputs';
import { POSITION_SENSOR, PRESSURE_SENSOR, TEMPERATURE_SENSOR } from '../componentTypes/sensors';
import { ABOVE_NORMAL, BELOW_NORMAL, CONDITION_PRESENT, DRIFTED, OUT_OF_RANGE } from '../failureModes';
import { type Component, type Fault } from '../types';

const EGR_FLOW_FAULT: Fault = {
  en: [
    'The EGR flow is off target because of soot or another fault',
    'Repair other EGR, boost and exhaust pressure codes first.',
    'Clear the ports of the EGR pressure sensor.',
    'Test that the valve opens and shuts fully, then check the cooler for blockage.',
  ],
  da: [
    'EGR-flowet er forkert på grund af sod eller en anden fejl',
    'Udbedr først andre koder for EGR, ladetryk og udstødningstryk.',
    'Rens kanalerne til EGR-trykføleren.',
    'Test, at ventilen åbner og lukker helt, og kontrollér køleren for tilstopning.',
  ],
};

export const EGR: readonly Component[] = [
  {
    names: [
      [2791, 'EGR valve', 'EGR-ventil'],
      [3821, 'EGR valve 2', 'EGR-ventil 2'],
      [5838, 'EGR valve fault', 'Fejl på EGR-ventil'],
    ],
    part: { en: 'the EGR valve', da: 'EGR-ventilen' },
    type: ACTUATOR,
    location: 'engine',
    severity: 'medium',
    faults: [
      {
        en: [
          'Soot is making the EGR valve stick',
          'Command the valve from shut to open and compare requested with actual position.',
          'Remove and clean it. Wet, sticky deposits point to a leaking EGR cooler.',
          'Run the position learning afterwards.',
        ],
        da: [
          'Sod får EGR-ventilen til at hænge',
          'Kør ventilen fra lukket til åben, og sammenlign ønsket og faktisk position.',
          'Afmontér og rens den. Våde, klæbrige belægninger peger på en utæt EGR-køler.',
          'Kør positionsindlæringen bagefter.',
        ],
      },
      {
        fmis: [13],
        en: [
          'Deposits keep the EGR valve from finding its closed position',
          'Run the valve’s position learning with the diagnostic tool.',
          'If it fails, remove the valve and clean its seat.',
          'Check shaft and linkage for play before replacing it.',
        ],
        da: [
          'Belægninger forhindrer EGR-ventilen i at finde lukket stilling',
          'Kør ventilens positionsindlæring med testeren.',
          'Mislykkes den, så afmontér ventilen, og rens sædet.',
          'Kontrollér aksel og led for slør, før ventilen skiftes.',
        ],
      },
    ],
  },
  {
    names: [
      [27, 'EGR valve position', 'EGR-ventilens position'],
      [3822, 'EGR valve 2 position', 'Position for EGR-ventil 2'],
    ],
    part: { en: 'the EGR position sensor', da: 'EGR-ventilens positionsføler' },
    type: POSITION_SENSOR,
    location: 'engine',
    severity: 'medium',
    faults: [
      {
        fmis: [2, 7],
        en: [
          'The EGR valve sticks, so its position does not follow the command',
          'Sweep the valve with the diagnostic tool and look for lag or jumps.',
          '{inspection}',
          'Remove and clean the valve, then run its position learning.',
        ],
        da: [
          'EGR-ventilen hænger, så positionen ikke følger styringen',
          'Kør ventilen gennem hele vandringen med testeren, og se efter træghed eller spring.',
          '{inspection}',
          'Afmontér og rens ventilen, og kør positionsindlæringen.',
        ],
      },
      {
        fmis: [4],
        en: [
          'The EGR position signal is shorted or has lost its 5 V',
          'Look for heat-damaged wires at the EGR valve.',
          'Measure 5 V with the valve unplugged and connected: a drop means a short inside it.',
          'Measure the signal wires to ground.',
        ],
        da: [
          'EGR-positionssignalet er kortsluttet eller mangler 5 V',
          'Se efter varmeskadede ledninger ved EGR-ventilen.',
          'Mål 5 V med ventilen frakoblet og tilsluttet: et fald betyder kortslutning i ventilen.',
          'Mål signalledningerne til stel.',
        ],
      },
    ],
  },
  {
    names: [
      [411, 'EGR differential pressure', 'EGR-differenstryk'],
      [5019, 'EGR outlet pressure', 'EGR-afgangstryk'],
    ],
    part: { en: 'the EGR pressure sensor', da: 'EGR-trykføleren' },
    type: PRESSURE_SENSOR,
    location: 'engine',
    severity: 'medium',
    faults: [
      {
        fmis: [2, 10, ...OUT_OF_RANGE, ...DRIFTED],
        en: [
          'Soot is blocking the ports of the EGR pressure sensor',
          'With the engine off, the reading should be zero or ambient pressure.',
          'Remove the sensor and clear its ports and pipes.',
          'Command the EGR valve with the engine running. If the value does not follow, inspect valve and cooler.',
        ],
        da: [
          'Sod har tilstoppet kanalerne til EGR-trykføleren',
          'Med standset motor skal værdien vise nul eller atmosfæretryk.',
          'Afmontér føleren, og rens kanaler og rør.',
          'Aktivér EGR-ventilen med motoren i gang. Følger værdien ikke med, så efterse ventil og køler.',
        ],
      },
    ],
  },
  {
    names: [[2659, 'EGR flow', 'EGR-flow']],
    part: { en: 'the EGR flow sensor', da: 'EGR-flowføleren' },
    type: PRESSURE_SENSOR,
    location: 'engine',
    severity: 'medium',
    faults: [{ ...EGR_FLOW_FAULT, fmis: [2, 7, 10, ...OUT_OF_RANGE] }],
  },
  {
    names: [[3058, 'EGR system', 'EGR-anlæg']],
    part: { en: 'the EGR system', da: 'EGR-anlægget' },
    type: MONITOR,
    location: 'engine',
    severity: 'medium',
    faults: [EGR_FLOW_FAULT],
  },
  {
    names: [[412, 'EGR temperature', 'EGR-temperatur']],
    part: { en: 'the EGR temperature sensor', da: 'EGR-temperaturføleren' },
    type: TEMPERATURE_SENSOR,
    location: 'engine',
    severity: 'medium',
    fmisBySeverity: { high: [0] },
    faults: [
      {
        fmis: ABOVE_NORMAL,
        en: [
          'The EGR cooler is fouled or short of coolant',
          'With the engine cold, check the coolant level and bleed the system.',
          'Check that the EGR valve shuts.',
          'Inspect the cooler for soot and pressure-test it.',
        ],
        da: [
          'EGR-køleren er sodet til eller mangler kølervæske',
          'Kontrollér kølervæskestanden med kold motor, og udluft systemet.',
          'Kontrollér, at EGR-ventilen lukker.',
          'Efterse køleren for sod, og trykprøv den.',
        ],
      },
    ],
  },
  {
    names: [[4752, 'EGR cooler efficiency', 'EGR-kølerens virkningsgrad']],
    part: { en: 'the EGR cooler', da: 'EGR-køleren' },
    type: MONITOR,
    location: 'engine',
    severity: 'medium',
    faults: [
      {
        fmis: [7, ...BELOW_NORMAL, CONDITION_PRESENT],
        en: [
          'Soot is insulating the EGR cooler',
          'Check the coolant level and that the EGR temperature reads right when cold.',
          'Remove the cooler, clean its gas side and pressure-test it.',
        ],
        da: [
          'Sod isolerer EGR-køleren',
          'Kontrollér kølervæskestanden, og at EGR-temperaturen viser rigtigt ved kold motor.',
          'Afmontér køleren, rens gassiden, og trykprøv den.',
        ],
      },
    ],
  },
];
