import { DATA_VALUE } from '../componentTypes/electronics';
import { SWITCHED_OUTPUT } from '../componentTypes/outputs';
import { ANALOG_SENSOR, SWITCH } from '../componentTypes/sensors';
import {
  ABOVE_NORMAL,
  BELOW_NORMAL,
  CIRCUIT,
  CONDITION_PRESENT,
  DRIFTED,
  ERRATIC,
  NETWORK,
  OUT_OF_RANGE,
} from '../failureModes';
import { PRECAUTIONS } from '../precautions';
import { type Component, type Fault } from '../types';

const FAILED_LAMP: Fault = {
  fmis: [3, 5],
  en: [
    'The warning lamp or its wire has failed, so warnings may go unseen',
    'See whether it lights in the self-test at ignition on.',
    'Check bulb, fuse and the cluster’s plug. An LED in place of a bulb can set this code.',
    'Read all codes for a fault that it should have shown.',
  ],
  da: [
    'Advarselslampen eller dens ledning er defekt, så advarsler kan blive overset',
    'Se, om den lyser under selvtesten, når tændingen slås til.',
    'Kontrollér pære, sikring og instrumentets stik. En LED i stedet for en pære kan give koden.',
    'Udlæs alle koder, og se efter en fejl, som lampen skulle have vist.',
  ],
};

export const CAB: readonly Component[] = [
  {
    names: [
      [596, 'Cruise control on/off switch', 'Fartpilotens hovedkontakt'],
      [599, 'Cruise control set switch', 'Fartpilotens set-knap'],
      [601, 'Cruise control resume switch', 'Fartpilotens resume-knap'],
    ],
    part: { en: 'the cruise control switch', da: 'fartpilotens kontakt' },
    type: SWITCH,
    location: 'cab',
    severity: 'low',
    faults: [
      {
        en: [
          'A cruise control button is stuck, or another fault has disabled the function',
          'Look for brake, clutch, speed and radar codes, which switch cruise control off.',
          'Watch each button in live data: none may read pressed at rest.',
          'If the signal drops out as the wheel is turned, check the clock spring, following the maker’s airbag procedure.',
        ],
        da: [
          'En fartpilotknap hænger, eller en anden fejl har slået funktionen fra',
          'Se efter koder for bremse, kobling, hastighed og radar, som slår fartpiloten fra.',
          'Følg hver knap i livedata: ingen må stå som trykket i hvile.',
          'Falder signalet ud, når rattet drejes, så kontrollér urfjederen i rattet, og følg producentens anvisning for airbaggen.',
        ],
      },
    ],
  },
  {
    names: [
      [2863, 'Wiper switch', 'Viskerkontakt'],
      [2866, 'Washer switch', 'Sprinklerkontakt'],
    ],
    part: { en: 'the wiper switch', da: 'viskerkontakten' },
    type: SWITCH,
    location: 'cab',
    severity: 'medium',
    faults: [
      {
        en: [
          'The wiper stalk is worn or stuck between positions',
          'Try every wiper and washer position and compare with live data.',
          'Check the stalk’s plug on the steering column.',
          'Replace the stalk if a position is missing or shows twice.',
        ],
        da: [
          'Viskerkontakten på ratstammen er slidt eller hænger mellem to stillinger',
          'Prøv alle visker- og sprinklerstillinger, og sammenlign med livedata.',
          'Kontrollér kontaktarmens stik på ratstammen.',
          'Skift kontaktarmen, hvis en stilling mangler eller vises dobbelt.',
        ],
      },
    ],
  },
  {
    names: [
      [576, 'Traction control off-road switch', 'ASR-terrænkontakt'],
      [577, 'Hill holder switch', 'Kontakt til bakkestarthjælp'],
      [804, 'ABS mode switch', 'ABS-funktionskontakt'],
      [805, 'Traction control mode switch', 'ASR-funktionskontakt'],
      [3696, 'Forced regeneration switch', 'Kontakt til tvungen regenerering'],
      [1377, 'Engine synchronisation switch', 'Kontakt til motorsynkronisering'],
      [2884, 'Auxiliary governor switch', 'Kontakt til ekstra regulator'],
      [559, 'Kickdown switch', 'Kickdown-kontakt'],
      [1716, 'Retarder lever', 'Retarderhåndtag'],
    ],
    part: { en: 'the control switch', da: 'betjeningskontakten' },
    type: SWITCH,
    location: 'cab',
    severity: 'low',
    faults: [
      {
        en: [
          'The switch is stuck or has been held too long',
          'Check that it moves freely and that nothing presses on it.',
          'Watch the input in live data in each position.',
        ],
        da: [
          'Kontakten hænger eller har været holdt inde for længe',
          'Kontrollér, at den går frit, og at intet trykker på den.',
          'Følg indgangen i livedata i hver stilling.',
        ],
      },
    ],
  },
  {
    names: [
      [624, 'Amber warning lamp', 'Gul advarselslampe'],
      [1213, 'Emission warning lamp (MIL)', 'Emissionslampe (MIL)'],
      [1081, 'Wait-to-start lamp', 'Kontrollampe for forglødning'],
      [3697, 'DPF lamp', 'Partikelfilterlampe'],
      [3698, 'High exhaust temperature lamp', 'Lampe for høj udstødningstemperatur'],
      [5097, 'Engine brake lamp', 'Motorbremselampe'],
      [6655, 'Keep-power-on lamp', 'Lampe for efterløb'],
    ],
    part: { en: 'the warning lamp circuit', da: 'advarselslampens kredsløb' },
    type: SWITCHED_OUTPUT,
    location: 'cab',
    severity: 'low',
    faults: [FAILED_LAMP],
  },
  {
    names: [
      [623, 'Red stop lamp', 'Rød stoplampe'],
      [811, 'ABS warning lamp', 'ABS-lampe'],
    ],
    part: { en: 'the warning lamp circuit', da: 'advarselslampens kredsløb' },
    type: SWITCHED_OUTPUT,
    location: 'cab',
    severity: 'medium',
    faults: [FAILED_LAMP],
  },
  {
    names: [[1487, 'Instrument brightness', 'Instrumentbelysning']],
    part: { en: 'the instrument dimmer', da: 'lysdæmperen til instrumenterne' },
    type: SWITCH,
    location: 'cab',
    severity: 'low',
    faults: [
      {
        en: [
          'The instrument dimmer gives an invalid value',
          'Turn it through its range and watch the live value.',
          'Look for retrofitted equipment wired into the illumination circuit.',
        ],
        da: [
          'Lysdæmperen til instrumenterne giver en ugyldig værdi',
          'Drej den gennem hele området, og følg værdien i livedata.',
          'Se efter eftermonteret udstyr, der er koblet på instrumentlyset.',
        ],
      },
    ],
  },
  {
    names: [
      [1612, 'Tachograph, driver 1 status', 'Fartskriver, status for fører 1'],
      [1623, 'Tachograph shaft speed', 'Fartskriverens hastighedssignal'],
    ],
    part: { en: 'the tachograph', da: 'fartskriveren' },
    type: DATA_VALUE,
    location: 'cab',
    severity: 'low',
    fmisBySeverity: { medium: NETWORK },
    faults: [
      {
        fmis: [...ERRATIC, ...CIRCUIT, ...OUT_OF_RANGE, ...DRIFTED, 12, CONDITION_PRESENT],
        en: [
          'The tachograph is sending invalid data',
          'Read its display, and check the driver card and its fuse.',
          'Compare its speed with the ABS speed. Sealed parts are for an approved tachograph workshop.',
        ],
        da: [
          'Fartskriveren sender ugyldige data',
          'Aflæs displayet, og kontrollér førerkort og sikring.',
          'Sammenlign hastigheden med ABS-hastigheden. Plomberede dele hører til på et autoriseret takografværksted.',
        ],
      },
    ],
  },
  {
    names: [[2609, 'A/C refrigerant pressure', 'Kølemiddeltryk i klimaanlæg']],
    part: { en: 'the A/C pressure sensor', da: 'klimaanlæggets trykføler' },
    type: ANALOG_SENSOR,
    location: 'engine',
    severity: 'low',
    precaution: PRECAUTIONS.refrigerant,
    faults: [
      {
        fmis: ABOVE_NORMAL,
        en: [
          'The A/C condenser gets too little air',
          'Clean the condenser and check that the fan engages.',
          'Have a certified technician check the charge.',
        ],
        da: [
          'Klimaanlæggets kondensator får for lidt luft',
          'Rens kondensatoren, og kontrollér, at ventilatoren kobler til.',
          'Lad en certificeret tekniker kontrollere fyldningen.',
        ],
      },
      {
        fmis: BELOW_NORMAL,
        en: [
          'Refrigerant has leaked from the A/C system',
          'Look for oily marks on condenser, hoses and compressor.',
          'Have a certified technician leak-test before recharging.',
        ],
        da: [
          'Der er sivet kølemiddel ud af klimaanlægget',
          'Se efter oliespor på kondensator, slanger og kompressor.',
          'Lad en certificeret tekniker lækagesøge før påfyldning.',
        ],
      },
    ],
  },
  {
    names: [
      [5603, 'Cruise control disable command', 'Frakobling af fartpilot'],
      [5605, 'Cruise control pause command', 'Pause af fartpilot'],
    ],
    part: { en: 'the cruise control', da: 'fartpiloten' },
    type: DATA_VALUE,
    location: 'cab',
    severity: 'low',
    faults: [
      {
        en: [
          'Another system is holding the cruise control off',
          'Read the codes of the radar, brake and body controllers.',
          'Clean the radar, repair those codes and cycle the ignition.',
        ],
        da: [
          'Et andet system holder fartpiloten slået fra',
          'Udlæs koder i radar, bremsestyring og opbygningsmodul.',
          'Rens radaren, udbedr de koder, og slå tændingen fra og til.',
        ],
      },
    ],
  },
];
