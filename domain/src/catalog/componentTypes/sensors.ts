import { CONDITION_PRESENT, DRIFTED, ERRATIC, OUT_OF_RANGE, UNKNOWN_CAUSE } from '../failureModes';
import { type ComponentType, type Fault } from '../types';
import { HIDDEN_WIRE_BREAK, NETWORK_FAULTS } from './common';

const FAILED_SENSOR: Fault = {
  fmis: [12],
  en: [
    '{part} has failed internally',
    'Confirm that the wiring is sound right up to the sensor’s plug.',
    'Connect a known good sensor and see whether the code goes inactive.',
  ],
  da: [
    '{part} har en intern fejl',
    'Kontrollér, at ledningerne er i orden helt frem til følerens stik.',
    'Tilslut en føler, du ved virker, og se, om koden bliver inaktiv.',
  ],
};

const UNIDENTIFIED_FAULT: Fault = {
  fmis: [UNKNOWN_CAUSE],
  en: [
    'The control unit rejects the signal from {part} without saying why',
    'Read the code’s text and freeze-frame data, and compare the live value with reality.',
    '{inspection}',
    'Watch the live value while moving the harness: it must not jump.',
  ],
  da: [
    'Styreenheden afviser signalet fra {part} uden at angive hvorfor',
    'Udlæs kodens tekst og freeze frame-data, og kontrollér, om værdien i livedata kan passe.',
    '{inspection}',
    'Følg livedata, mens ledningerne bevæges: værdien må ikke springe.',
  ],
};

const SENSOR_ALTERNATIVES = [FAILED_SENSOR, HIDDEN_WIRE_BREAK];

const THREE_WIRE_FAULTS: readonly Fault[] = [
  {
    fmis: [3],
    en: [
      'Lost ground or a signal wire shorted to supply at {part}',
      '{inspection}',
      'With the ignition on, measure between supply and ground in the plug: normally 5 V.',
      'Measure the signal with the plug connected: 0.5 to 4.5 V is normal; near 5 V means an open ground or a short.',
    ],
    da: [
      'Manglende stel eller signal kortsluttet til plus ved {part}',
      '{inspection}',
      'Mål mellem forsyning og stel i stikket med tænding på: normalt 5 V.',
      'Mål signalet med stikket isat: 0,5 til 4,5 V er normalt; tæt på 5 V betyder afbrudt stel eller kortslutning.',
    ],
  },
  {
    fmis: [4, 6],
    en: [
      'Lost 5 V supply or a signal wire shorted to ground at {part}',
      '{inspection}',
      'With the ignition on, measure the 5 V supply in the plug. If it returns only when unplugged, the sensor is shorted.',
      'With both ends unplugged, measure the signal wire to ground: it must be open.',
    ],
    da: [
      'Manglende 5 V eller signal kortsluttet til stel ved {part}',
      '{inspection}',
      'Mål 5 V-forsyningen i stikket med tænding på. Er den der kun med stikket trukket, er føleren kortsluttet.',
      'Mål signalledningen til stel med begge ender frakoblet: der må ikke være forbindelse.',
    ],
  },
  {
    fmis: [5],
    en: [
      'Broken wire or loose plug at {part}',
      '{inspection}',
      'With the ignition on, measure supply and ground in the plug.',
      'Measure the signal wire from the plug to the control unit: under 1 Ω.',
    ],
    da: [
      'Knækket ledning eller løst stik ved {part}',
      '{inspection}',
      'Mål forsyning og stel i stikket med tænding på.',
      'Mål signalledningen fra stikket til styreenheden: under 1 Ω.',
    ],
  },
];

const SHIFTED_READING: Fault = {
  fmis: [...OUT_OF_RANGE, ...DRIFTED],
  en: [
    'Resistance in the ground wire is shifting the reading from {part}',
    'With the sensor connected, measure from its ground pin to battery negative: under about 0.1 V.',
    'Clean the intermediate plugs, and see whether sensors on the same ground also read wrong.',
  ],
  da: [
    'Modstand i stelledningen forskyder målingen fra {part}',
    'Mål fra følerens stelben til batteriets minus med stikket isat: under ca. 0,1 V.',
    'Rens mellemstikkene, og se, om følere på samme stel også måler forkert.',
  ],
};

export const PRESSURE_SENSOR: ComponentType = {
  defaultFmis: [],
  faults: [
    ...THREE_WIRE_FAULTS,
    ...NETWORK_FAULTS,
    {
      fmis: [...ERRATIC, 7],
      en: [
        'Poor contact or a blocked port at {part}',
        'With the system depressurised, read the live value: it should show zero or ambient pressure.',
        '{inspection}',
        'With the pressure released, remove the sensor and check that its port is clear.',
      ],
      da: [
        'Dårlig forbindelse eller tilstoppet kanal ved {part}',
        'Aflæs livedata med systemet trykløst: værdien skal vise nul eller atmosfæretryk.',
        '{inspection}',
        'Afmontér føleren med trykket taget af, og kontrollér, at kanalen er fri.',
      ],
    },
    {
      fmis: [...OUT_OF_RANGE, ...DRIFTED],
      en: [
        '{part} no longer reads the true pressure',
        'With the system depressurised, read the live value: it should show zero or ambient pressure.',
        'Compare the live value with a gauge rated for the system. If they agree, the pressure really is wrong.',
        'If they differ, measure the sensor’s 5 V supply and ground before replacing it.',
      ],
      da: [
        '{part} viser ikke længere det rigtige tryk',
        'Aflæs livedata med systemet trykløst: værdien skal vise nul eller atmosfæretryk.',
        'Sammenlign livedata med et manometer beregnet til systemet. Viser de det samme, er trykket reelt forkert.',
        'Afviger de, så mål følerens 5 V og stel, før den skiftes.',
      ],
    },
    SHIFTED_READING,
    UNIDENTIFIED_FAULT,
    FAILED_SENSOR,
  ],
  alternatives: SENSOR_ALTERNATIVES,
};

export const TEMPERATURE_SENSOR: ComponentType = {
  defaultFmis: [],
  faults: [
    {
      fmis: [3, 5],
      en: [
        'Open circuit in {part} or its wiring',
        '{inspection}',
        'Measure the sensor’s resistance: infinite means that it is broken.',
        'On a two-wire resistive sensor, bridge the harness plug: if the code turns to FMI 4 or 6, the wiring is sound.',
      ],
      da: [
        'Afbrydelse i {part} eller ledningerne dertil',
        '{inspection}',
        'Mål følerens modstand: uendelig betyder, at den er afbrudt.',
        'Ved en modstandsføler med to ledere: sæt en lus i ledningsnettets stik. Skifter koden til FMI 4 eller 6, er ledningerne hele.',
      ],
    },
    {
      fmis: [4, 6],
      en: [
        'Short to ground in {part} or its wiring',
        '{inspection}',
        'Read the codes with the sensor unplugged: a change to FMI 3 or 5 means that the sensor is shorted.',
        'If the code stays, measure the signal wire to ground with the control unit unplugged.',
      ],
      da: [
        'Kortslutning til stel i {part} eller ledningerne dertil',
        '{inspection}',
        'Udlæs koder med stikket trukket: skifter koden til FMI 3 eller 5, er føleren kortsluttet.',
        'Bliver koden stående, så mål signalledningen til stel med styreenheden frakoblet.',
      ],
    },
    ...NETWORK_FAULTS,
    {
      fmis: [...ERRATIC, 7],
      en: [
        'Poor contact makes the reading from {part} jump or stick',
        'After a night’s standstill, compare with the other temperatures: they should agree within about 5 °C.',
        '{inspection}',
        'Watch the value during warm-up while moving the harness: it should change smoothly.',
      ],
      da: [
        'Dårlig forbindelse får værdien fra {part} til at springe eller hænge',
        'Sammenlign med de andre temperaturer efter en nats stilstand: de skal ligge inden for ca. 5 °C.',
        '{inspection}',
        'Følg værdien under opvarmning, mens ledningerne bevæges: den skal ændre sig jævnt.',
      ],
    },
    {
      fmis: [...OUT_OF_RANGE, ...DRIFTED],
      en: [
        '{part} no longer reads the true temperature',
        'After a night’s standstill, compare with the other temperatures: they should agree within about 5 °C.',
        'Compare the live value with a thermometer at the sensor.',
        'Clean the plug: corrosion adds resistance and shifts the reading.',
      ],
      da: [
        '{part} viser ikke længere den rigtige temperatur',
        'Sammenlign med de andre temperaturer efter en nats stilstand: de skal ligge inden for ca. 5 °C.',
        'Sammenlign livedata med et termometer ved føleren.',
        'Rens stikket: ir giver ekstra modstand og flytter målingen.',
      ],
    },
    SHIFTED_READING,
    UNIDENTIFIED_FAULT,
    FAILED_SENSOR,
  ],
  alternatives: SENSOR_ALTERNATIVES,
};

export const LEVEL_SENSOR: ComponentType = {
  defaultFmis: [],
  faults: [
    {
      fmis: [3, 5],
      en: [
        'Open circuit in {part} or its wiring',
        'Check the real level yourself, since the warning cannot be trusted now.',
        '{inspection}',
        'With the ignition on, measure voltage and ground in the plug. If both are there, suspect the sensor.',
      ],
      da: [
        'Afbrydelse i {part} eller ledningerne dertil',
        'Kontrollér den faktiske stand, da advarslen ikke er til at stole på nu.',
        '{inspection}',
        'Mål spænding og stel i stikket med tænding på. Er begge der, peger det på føleren.',
      ],
    },
    {
      fmis: [4, 6],
      en: [
        'Short to ground in {part} or its wiring',
        'Check the real level yourself, since the warning cannot be trusted now.',
        '{inspection}',
        'Read the codes with the sensor unplugged: if the FMI changes, the sensor is shorted; if not, the wire.',
      ],
      da: [
        'Kortslutning til stel i {part} eller ledningerne dertil',
        'Kontrollér den faktiske stand, da advarslen ikke er til at stole på nu.',
        '{inspection}',
        'Udlæs koder med stikket trukket: skifter FMI, er føleren kortsluttet; ellers er det ledningen.',
      ],
    },
    ...NETWORK_FAULTS,
    {
      fmis: [...ERRATIC, ...OUT_OF_RANGE, ...DRIFTED, 7],
      en: [
        '{part} is sticking or coated with deposits',
        'On level ground, compare the real level with the live value.',
        '{inspection}',
        'Remove and clean the sensor. A float must move freely, with no jumps in the reading.',
      ],
      da: [
        '{part} hænger eller har belægninger',
        'Sammenlign den faktiske stand med livedata på plant underlag.',
        '{inspection}',
        'Afmontér og rens føleren. En svømmer skal gå frit, uden at værdien springer.',
      ],
    },
    UNIDENTIFIED_FAULT,
    FAILED_SENSOR,
  ],
  alternatives: SENSOR_ALTERNATIVES,
};

export const POSITION_SENSOR: ComponentType = {
  defaultFmis: [],
  faults: [
    ...THREE_WIRE_FAULTS,
    ...NETWORK_FAULTS,
    {
      fmis: [...ERRATIC, 7],
      en: [
        'A worn spot or poor contact in {part}',
        'Watch the live value slowly through the full travel: it must not jump or drop out.',
        '{inspection}',
        'Check the sensor’s mounting and linkage for play.',
      ],
      da: [
        'Slid eller dårlig forbindelse i {part}',
        'Følg livedata langsomt gennem hele vandringen: værdien må ikke springe eller falde ud.',
        '{inspection}',
        'Kontrollér følerens montering og forbindelsesled for slør.',
      ],
    },
    {
      fmis: [...OUT_OF_RANGE, ...DRIFTED],
      en: [
        'The end positions of {part} no longer match the learned values',
        'Check that the mechanism reaches both end stops and that the sensor is tight.',
        'Run the calibration with the diagnostic tool.',
      ],
      da: [
        'Endestillingerne for {part} passer ikke til de indlærte værdier',
        'Kontrollér, at mekanikken når begge endestop, og at føleren sidder fast.',
        'Kør kalibreringen med testeren.',
      ],
    },
    UNIDENTIFIED_FAULT,
    FAILED_SENSOR,
  ],
  alternatives: SENSOR_ALTERNATIVES,
};

export const SPEED_SENSOR: ComponentType = {
  defaultFmis: [],
  faults: [
    {
      fmis: [3, 5],
      en: [
        'Broken wire or short to supply at {part}',
        '{inspection}',
        'Measure a passive sensor’s coil: infinite means broken. On an active sensor, measure its supply instead.',
        'Measure each wire to the control unit for a break and for stray voltage.',
      ],
      da: [
        'Knækket ledning eller kortslutning til plus ved {part}',
        '{inspection}',
        'Mål spolen i en passiv føler: uendelig betyder afbrudt. Mål i stedet forsyningen på en aktiv føler.',
        'Mål hver ledning til styreenheden for brud og fremmed spænding.',
      ],
    },
    {
      fmis: [4, 6],
      en: [
        'Short circuit in {part} or its cable',
        '{inspection}',
        'With the sensor unplugged, measure its pins to ground: there must be no connection.',
        'With the control unit unplugged, measure the wires to ground and to each other.',
      ],
      da: [
        'Kortslutning i {part} eller kablet dertil',
        '{inspection}',
        'Mål følerens ben til stel med stikket trukket: der må ikke være forbindelse.',
        'Mål ledningerne til stel og indbyrdes med styreenheden frakoblet.',
      ],
    },
    ...NETWORK_FAULTS,
    {
      fmis: [...ERRATIC, ...OUT_OF_RANGE, ...DRIFTED, 7],
      en: [
        'Wrong air gap or debris at {part}',
        'Remove the sensor, wipe off metal particles and seat it fully.',
        'Check the toothed wheel for damage and run-out.',
        'View the signal on an oscilloscope: the pulses must be even, with no gaps except a reference mark.',
      ],
      da: [
        'Forkert luftspalte eller snavs ved {part}',
        'Afmontér føleren, tør metalspåner af, og sæt den helt i bund.',
        'Kontrollér impulshjulet for skader og kast.',
        'Se signalet på oscilloskop: pulserne skal være ens og uden huller ud over et referencemærke.',
      ],
    },
    UNIDENTIFIED_FAULT,
    FAILED_SENSOR,
  ],
  alternatives: SENSOR_ALTERNATIVES,
};

const WORN_CONTACTS: Fault = {
  fmis: [2, 7, 12],
  en: [
    'Worn contacts in {part}',
    'Measure across the contacts over ten operations: the resistance must be the same each time.',
    'Try a known good switch.',
  ],
  da: [
    'Slidte kontaktflader i {part}',
    'Mål over kontakten ved ti aktiveringer: modstanden skal være den samme hver gang.',
    'Prøv med en kontakt, du ved virker.',
  ],
};

export const SWITCH: ComponentType = {
  defaultFmis: [...ERRATIC, 7, 13, CONDITION_PRESENT],
  faults: [
    {
      fmis: [3, 5],
      en: [
        'Open circuit or short to supply at {part}',
        'Watch the input in live data while the switch changes position.',
        '{inspection}',
        'Measure across the contacts in both positions. If they switch, trace the wire to the control unit.',
      ],
      da: [
        'Afbrydelse eller kortslutning til plus ved {part}',
        'Følg indgangen i livedata, mens kontakten skifter stilling.',
        '{inspection}',
        'Mål over kontakten i begge stillinger. Skifter den, så følg ledningen til styreenheden.',
      ],
    },
    {
      fmis: [4, 6],
      en: [
        'Short to ground at {part}',
        '{inspection}',
        'Watch the input with the switch unplugged: if it changes, the switch is shorted.',
        'If it stays, measure the wire to ground with the control unit unplugged.',
      ],
      da: [
        'Kortslutning til stel ved {part}',
        '{inspection}',
        'Følg indgangen med stikket trukket: skifter den, er kontakten kortsluttet.',
        'Skifter den ikke, så mål ledningen til stel med styreenheden frakoblet.',
      ],
    },
    ...NETWORK_FAULTS,
    WORN_CONTACTS,
  ],
  alternatives: [WORN_CONTACTS, HIDDEN_WIRE_BREAK],
};

/** A three-wire sensor for which only the electrical tests are standard. */
export const ANALOG_SENSOR: ComponentType = {
  defaultFmis: [2, 7, ...OUT_OF_RANGE, ...DRIFTED],
  faults: [
    ...THREE_WIRE_FAULTS,
    ...NETWORK_FAULTS,
    {
      fmis: ERRATIC,
      en: [
        'Poor contact makes the signal from {part} drop out',
        '{inspection}',
        'Watch the live value while moving the harness: it must not jump.',
        'Measure the sensor’s supply and ground with the plug connected.',
      ],
      da: [
        'Dårlig forbindelse får signalet fra {part} til at falde ud',
        '{inspection}',
        'Følg livedata, mens ledningerne bevæges: værdien må ikke springe.',
        'Mål følerens forsyning og stel med stikket isat.',
      ],
    },
    { ...SHIFTED_READING, fmis: DRIFTED },
    UNIDENTIFIED_FAULT,
    FAILED_SENSOR,
  ],
  alternatives: SENSOR_ALTERNATIVES,
};

/** A sensor to which none of the standard circuit tests applies. */
export const SPECIAL_SENSOR: ComponentType = {
  defaultFmis: [],
  faults: [...NETWORK_FAULTS, UNIDENTIFIED_FAULT, FAILED_SENSOR],
  alternatives: SENSOR_ALTERNATIVES,
};
