import { BUS_DEVICE } from '../componentTypes/electronics';
import { ACTUATOR } from '../componentTypes/outputs';
import {
  ANALOG_SENSOR,
  LEVEL_SENSOR,
  POSITION_SENSOR,
  PRESSURE_SENSOR,
  SPEED_SENSOR,
  SWITCH,
  TEMPERATURE_SENSOR,
} from '../componentTypes/sensors';
import {
  ABOVE_NORMAL,
  BELOW_NORMAL,
  CIRCUIT,
  CONDITION_PRESENT,
  DRIFTED,
  ERRATIC,
  OUT_OF_RANGE,
} from '../failureModes';
import { PRECAUTIONS } from '../precautions';
import { type Component, type Fault } from '../types';

const HITCH_FAULT: Fault = {
  fmis: [7],
  en: [
    'The hitch does not follow its command, or the sensor’s link is bent',
    'Lower the implement, and check the transport lock and height limit.',
    'Check the sensor’s link and cam for damage.',
    'Calibrate the hitch with no implement and nobody near it.',
  ],
  da: [
    'Liften følger ikke styringen, eller følerens stang er bøjet',
    'Sænk redskabet, og kontrollér transportlås og højdebegrænsning.',
    'Kontrollér følerens stang og knast for skader.',
    'Kalibrér liften uden redskab og uden personer i nærheden.',
  ],
};

export const HYDRAULICS: readonly Component[] = [
  {
    names: [
      [1638, 'Hydraulic oil temperature', 'Hydraulikolietemperatur'],
      [1508, 'Hydraulic tank temperature', 'Temperatur i hydrauliktank'],
    ],
    part: { en: 'the hydraulic oil temperature sensor', da: 'hydraulikoliens temperaturføler' },
    type: TEMPERATURE_SENSOR,
    location: 'chassis',
    severity: 'low',
    fmisBySeverity: { high: [0, 16], medium: [15] },
    precaution: PRECAUTIONS.hydraulics,
    faults: [
      {
        fmis: ABOVE_NORMAL,
        en: [
          'A clogged cooler, or oil running constantly over a relief valve',
          'Idle without load, and check oil level, cooler and fan.',
          'Check that no valve is left in detent or constant flow.',
          'Look for a hot valve or cylinder with an infrared thermometer.',
        ],
        da: [
          'Stoppet køler eller olie, der løber konstant over en overtryksventil',
          'Kør i tomgang uden belastning, og kontrollér oliestand, køler og ventilator.',
          'Kontrollér, at ingen ventil står låst eller på konstant flow.',
          'Led efter en varm ventil eller cylinder med et infrarødt termometer.',
        ],
      },
    ],
  },
  {
    names: [[2602, 'Hydraulic oil level', 'Hydraulikoliestand']],
    part: { en: 'the hydraulic oil level sensor', da: 'hydraulikoliens niveauføler' },
    type: LEVEL_SENSOR,
    location: 'chassis',
    severity: 'low',
    fmisBySeverity: { critical: [1], high: [17, 18] },
    faults: [
      {
        fmis: BELOW_NORMAL,
        en: [
          'Hydraulic oil is leaking out',
          'Lower the equipment and stop the engine: steering and brakes may share this oil.',
          'Check the level with the cylinders in the maker’s checking position.',
          'Look for leaks at hoses, couplers and cylinders. Never feel for them by hand.',
        ],
        da: [
          'Der lækker hydraulikolie',
          'Sænk redskabet, og stop motoren: styring og bremser kan dele denne olie.',
          'Kontrollér standen med cylindrene i producentens kontrolstilling.',
          'Se efter lækager ved slanger, koblinger og cylindre. Mærk aldrig efter med hånden.',
        ],
      },
    ],
  },
  {
    names: [[1762, 'Hydraulic pressure', 'Hydrauliktryk']],
    part: { en: 'the hydraulic pressure sensor', da: 'hydrauliktryksføleren' },
    type: PRESSURE_SENSOR,
    location: 'chassis',
    severity: 'medium',
    fmisBySeverity: { high: [0, 1, 18] },
    precaution: PRECAUTIONS.hydraulics,
    faults: [
      {
        fmis: BELOW_NORMAL,
        en: [
          'The pump is starved of oil, or a relief valve is leaking',
          'Lower the equipment, and check oil level, suction line and filter.',
          'Measure standby and maximum pressure with a gauge.',
          'Check the relief valve and load-sensing signal before flow-testing the pump.',
        ],
        da: [
          'Pumpen mangler olie, eller en overtryksventil er utæt',
          'Sænk redskabet, og kontrollér oliestand, sugeslange og filter.',
          'Mål standbytryk og maksimaltryk med manometer.',
          'Kontrollér overtryksventil og LS-signal, før pumpen flowtestes.',
        ],
      },
      {
        fmis: ABOVE_NORMAL,
        en: [
          'A blocked line or a stuck pressure regulator',
          'Lower the equipment, and check that all quick couplers, above all the return, are fully connected.',
          'Confirm with a gauge, then check relief valve and pump regulator.',
        ],
        da: [
          'Spærret ledning eller hængende trykregulator',
          'Sænk redskabet, og kontrollér, at alle lynkoblinger, især returen, er helt i indgreb.',
          'Kontrolmål med manometer, og kontrollér overtryksventil og pumperegulator.',
        ],
      },
    ],
  },
  {
    names: [[1713, 'Hydraulic filter restriction', 'Tilstopning af hydraulikfilter']],
    part: { en: 'the hydraulic filter switch', da: 'hydraulikfilterets kontakt' },
    type: SWITCH,
    location: 'chassis',
    severity: 'medium',
    precaution: PRECAUTIONS.hydraulics,
    faults: [
      {
        fmis: [...ABOVE_NORMAL, CONDITION_PRESENT],
        en: [
          'The hydraulic filter is blocked, or the oil is cold',
          'See whether the warning stays with the oil warm.',
          'Release the pressure, change the filter and cut it open to look for metal.',
        ],
        da: [
          'Hydraulikfilteret er stoppet, eller olien er kold',
          'Se, om advarslen bliver, når olien er varm.',
          'Tag trykket af, skift filteret, og skær det op for at se efter metal.',
        ],
      },
    ],
  },
  {
    names: [
      [1903, 'Auxiliary valve 0', 'Hydraulikventil 0'],
      [1915, 'Auxiliary valve 1', 'Hydraulikventil 1'],
      [1927, 'Auxiliary valve 2', 'Hydraulikventil 2'],
      [1939, 'Auxiliary valve 3', 'Hydraulikventil 3'],
      [1907, 'Auxiliary valve 0 flow', 'Flow i hydraulikventil 0'],
      [1919, 'Auxiliary valve 1 flow', 'Flow i hydraulikventil 1'],
      [1931, 'Auxiliary valve 2 flow', 'Flow i hydraulikventil 2'],
      [1943, 'Auxiliary valve 3 flow', 'Flow i hydraulikventil 3'],
    ],
    part: { en: 'the auxiliary hydraulic valve', da: 'hydraulikudtagets ventil' },
    type: ACTUATOR,
    location: 'chassis',
    severity: 'medium',
    fmisBySeverity: { high: [7] },
    precaution: PRECAUTIONS.hydraulics,
    faults: [
      {
        en: [
          'The valve’s spool is sticking or lacks pilot pressure',
          'Lower the implement and keep clear of it.',
          'Warm the oil, and check the couplers, filter and pilot pressure.',
          'Calibrate the valve and compare requested with actual spool position.',
        ],
        da: [
          'Ventilens glider hænger eller mangler pilottryk',
          'Sænk redskabet, og hold afstand til det.',
          'Varm olien op, og kontrollér koblinger, filter og pilottryk.',
          'Kalibrér ventilen, og sammenlign ønsket og faktisk gliderposition.',
        ],
      },
    ],
  },
  {
    names: [
      [1873, 'Rear hitch position', 'Bagliftens position'],
      [1872, 'Front hitch position', 'Frontliftens position'],
    ],
    part: { en: 'the hitch position sensor', da: 'liftens positionsføler' },
    type: POSITION_SENSOR,
    location: 'chassis',
    severity: 'medium',
    precaution: PRECAUTIONS.hydraulics,
    faults: [HITCH_FAULT],
  },
  {
    names: [
      [1875, 'Rear hitch command', 'Styresignal til baglift'],
      [1874, 'Front hitch command', 'Styresignal til frontlift'],
    ],
    part: { en: 'the hitch valve', da: 'liftventilen' },
    type: ACTUATOR,
    location: 'chassis',
    severity: 'medium',
    precaution: PRECAUTIONS.hydraulics,
    faults: [{ ...HITCH_FAULT, fmis: [2, 7] }],
  },
  {
    names: [
      [1879, 'Rear hitch draft', 'Trækkraft i baglift'],
      [1878, 'Front hitch draft', 'Trækkraft i frontlift'],
      [1881, 'Rear lower link force', 'Kraft i bageste liftarme'],
      [1880, 'Front lower link force', 'Kraft i forreste liftarme'],
    ],
    part: { en: 'the draft sensor', da: 'trækkraftføleren' },
    type: ANALOG_SENSOR,
    location: 'chassis',
    severity: 'medium',
    precaution: PRECAUTIONS.hydraulics,
    faults: [
      {
        fmis: [...ERRATIC, 7, ...OUT_OF_RANGE, ...DRIFTED],
        en: [
          'A draft sensing pin is overloaded or has lost its zero',
          'Remove the implement and compare left and right signals unloaded.',
          'Check the cables at the lower links, and the pins’ supply against the maker’s value.',
          'Calibrate the hitch.',
        ],
        da: [
          'En målebolt er overbelastet eller har mistet sit nulpunkt',
          'Tag redskabet af, og sammenlign venstre og højre signal uden belastning.',
          'Kontrollér kablerne ved liftarmene, og sammenlign boltenes forsyning med producentens værdi.',
          'Kalibrér liften.',
        ],
      },
      {
        fmis: CIRCUIT,
        en: [
          'The cable to a draft sensing pin is pinched or torn',
          'Lower the implement, and inspect cable and plug at both lower links.',
          'Measure the pins’ supply and ground: it is often higher than 5 V.',
          'Swap the left and right plugs: if the code changes side, the pin has failed.',
        ],
        da: [
          'Kablet til en målebolt er klemt eller revet over',
          'Sænk redskabet, og efterse kabel og stik ved begge liftarme.',
          'Mål boltenes forsyning og stel: spændingen er ofte højere end 5 V.',
          'Byt om på venstre og højre stik: skifter koden side, er bolten defekt.',
        ],
      },
    ],
  },
  {
    names: [
      [1883, 'Rear PTO speed', 'Omdrejninger på bageste kraftudtag'],
      [1882, 'Front PTO speed', 'Omdrejninger på forreste kraftudtag'],
      [186, 'PTO speed', 'Kraftudtagets omdrejninger'],
    ],
    part: { en: 'the PTO speed sensor', da: 'kraftudtagets omdrejningsføler' },
    type: SPEED_SENSOR,
    location: 'gearbox',
    severity: 'medium',
    fmisBySeverity: { high: [0] },
    precaution: PRECAUTIONS.pto,
    faults: [
      {
        fmis: [...BELOW_NORMAL, 7],
        en: [
          'The implement is overloading the PTO, or its clutch slips',
          'Stop the engine and remove the key, then check the implement for blockage.',
          'Run the PTO without the shaft and compare with engine speed.',
          'Measure PTO clutch pressure, and check the sensor’s gap.',
        ],
        da: [
          'Redskabet overbelaster kraftudtaget, eller koblingen glider',
          'Stop motoren, tag nøglen ud, og kontrollér redskabet for blokering.',
          'Kør kraftudtaget uden aksel, og sammenlign med motoromdrejningerne.',
          'Mål trykket til PTO-koblingen, og kontrollér følerens afstand.',
        ],
      },
      {
        fmis: ABOVE_NORMAL,
        en: [
          'The PTO is turning too fast for the selected speed',
          'Disengage it and check the 540, 1000 or economy selection against the implement.',
          'With the PTO off, the shaft should stop. If not, check its clutch and brake.',
        ],
        da: [
          'Kraftudtaget kører for hurtigt til den valgte hastighed',
          'Kobl det fra, og kontrollér valget af 540, 1000 eller eco mod redskabet.',
          'Akslen skal standse, når kraftudtaget er slået fra. Kontrollér ellers kobling og bremse.',
        ],
      },
    ],
  },
  {
    names: [
      [2910, 'PTO clutch valve', 'Ventil til PTO-kobling'],
      [1894, 'Rear PTO engagement', 'Indkobling af bageste kraftudtag'],
      [1893, 'Front PTO engagement', 'Indkobling af forreste kraftudtag'],
      [3460, 'Gearbox PTO 1 engagement', 'Indkobling af kraftudtag 1 på gearkasse'],
      [3461, 'Gearbox PTO 2 engagement', 'Indkobling af kraftudtag 2 på gearkasse'],
      [3462, 'Output shaft PTO engagement', 'Indkobling af kraftudtag på udgangsaksel'],
    ],
    part: { en: 'the PTO valve', da: 'kraftudtagets ventil' },
    type: ACTUATOR,
    location: 'gearbox',
    severity: 'medium',
    precaution: PRECAUTIONS.pto,
    faults: [
      {
        fmis: [2, 7, CONDITION_PRESENT],
        en: [
          'The PTO does not engage or release as commanded',
          'Keep clear of the shaft, and check the interlocks in live data: seat, brake, gear and speed.',
          'Measure air or oil pressure after the valve.',
          'Check the engagement feedback switch.',
        ],
        da: [
          'Kraftudtaget kobler ikke ind eller ud, som det skal',
          'Hold afstand til akslen, og kontrollér spærrerne i livedata: sæde, bremse, gear og omdrejninger.',
          'Mål luft- eller olietrykket efter ventilen.',
          'Kontrollér kontakten, der melder indkobling.',
        ],
      },
    ],
  },
  {
    names: [
      [976, 'PTO speed control', 'Omdrejningsstyring til kraftudtag'],
      [980, 'PTO enable switch', 'Hovedkontakt til kraftudtag'],
      [979, 'Remote PTO switch', 'Fjernkontakt til kraftudtag'],
      [3452, 'PTO 1 switch', 'Kontakt til kraftudtag 1'],
      [3453, 'PTO 2 switch', 'Kontakt til kraftudtag 2'],
    ],
    part: { en: 'the PTO switch', da: 'kraftudtagets kontakt' },
    type: SWITCH,
    location: 'cab',
    severity: 'low',
    faults: [
      {
        en: [
          'A PTO switch is stuck, or was on at start-up',
          'Switch off every PTO control, in the cab and outside, and cycle the ignition.',
          'Watch the switches and interlocks in live data.',
          'Check outside switches and the body builder’s plug for water.',
        ],
        da: [
          'En kontakt til kraftudtaget hænger eller var slået til ved start',
          'Slå al betjening af kraftudtaget fra, inde og ude, og slå tændingen fra og til.',
          'Følg kontakter og spærrer i livedata.',
          'Kontrollér udvendige kontakter og opbyggerstikket for vand.',
        ],
      },
    ],
  },
  {
    names: [[2818, 'PTO on with no operator', 'Kraftudtag i gang uden fører']],
    part: { en: 'the seat switch', da: 'sædekontakten' },
    type: SWITCH,
    location: 'cab',
    severity: 'high',
    faults: [
      {
        en: [
          'The PTO was running with the seat empty, or the seat switch has failed',
          'Disengage the PTO before leaving the seat, or use the maker’s stationary mode.',
          'Watch the seat switch in live data and check its plug. Never bridge it.',
        ],
        da: [
          'Kraftudtaget kørte med tomt sæde, eller sædekontakten er defekt',
          'Kobl kraftudtaget fra, før sædet forlades, eller brug producentens stationære funktion.',
          'Følg sædekontakten i livedata, og kontrollér stikket. Den må aldrig forbikobles.',
        ],
      },
    ],
  },
  {
    names: [[4607, 'Joystick 7, backward position', 'Joystick 7, stilling bagud']],
    part: { en: 'the joystick', da: 'joysticket' },
    type: POSITION_SENSOR,
    location: 'cab',
    severity: 'medium',
    faults: [
      {
        fmis: [7],
        en: [
          'The joystick does not return to neutral',
          'Lower the equipment and check for dirt under the boot.',
          'Watch the axis in live data and calibrate it. With no joystick fitted, read the code again with the maker’s tool.',
        ],
        da: [
          'Joysticket går ikke tilbage i neutral',
          'Sænk redskabet, og se efter snavs under manchetten.',
          'Følg aksen i livedata, og kalibrér. Er der intet joystick, så udlæs koden igen med producentens tester.',
        ],
      },
    ],
  },
  {
    names: [[1859, 'Ground speed radar', 'Hastighedsradar']],
    part: { en: 'the ground speed radar', da: 'hastighedsradaren' },
    type: BUS_DEVICE,
    location: 'chassis',
    severity: 'low',
    faults: [
      {
        fmis: [...ERRATIC, 7, ...OUT_OF_RANGE, ...DRIFTED],
        en: [
          'The ground speed radar is dirty or aimed wrongly',
          'Clean its face and check its bracket.',
          'Calibrate it over a measured distance on firm, bare ground.',
        ],
        da: [
          'Hastighedsradaren er snavset eller peger forkert',
          'Rens fronten, og kontrollér beslaget.',
          'Kalibrér den over en opmålt strækning på fast, bar jord.',
        ],
      },
    ],
  },
];
