import { BUS_DEVICE, DATA_VALUE } from '../componentTypes/electronics';
import { PRESSURE_SENSOR, TEMPERATURE_SENSOR } from '../componentTypes/sensors';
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

const INVALID_TYRE_READING: Fault = {
  fmis: [...ERRATIC, ...CIRCUIT, ...NETWORK, 12, 13],
  en: [
    'The tyre’s sensor gives no valid reading',
    'Measure the tyre with a gauge.',
    'Read the sensor and its battery state with a TPMS tool.',
  ],
  da: [
    'Dækkets føler giver ingen gyldig måling',
    'Mål dækket med dæktryksmåler.',
    'Aflæs føleren og dens batteritilstand med et TPMS-værktøj.',
  ],
};

export const CHASSIS: readonly Component[] = [
  {
    names: [
      [1807, 'Steering wheel angle', 'Ratvinkel'],
      [3683, 'Steering wheel angle', 'Ratvinkel'],
    ],
    part: { en: 'the steering angle sensor', da: 'ratvinkelføleren' },
    type: BUS_DEVICE,
    location: 'cab',
    severity: 'high',
    faults: [
      {
        fmis: [...ERRATIC, 7, ...OUT_OF_RANGE, ...DRIFTED],
        en: [
          'The steering angle sensor has lost its centre, often after alignment work',
          'Check the steering linkage for play and damage. Stability control is off meanwhile.',
          'With the wheels straight, the angle should read near zero and change smoothly.',
          'Check that the sensor is fixed to the column, then calibrate it.',
        ],
        da: [
          'Ratvinkelføleren har mistet sit nulpunkt, ofte efter sporing',
          'Kontrollér styretøjet for slør og skader. Stabilitetskontrollen er imens ude af drift.',
          'Med hjulene ligeud skal vinklen være tæt på nul og ændre sig jævnt.',
          'Kontrollér, at føleren sidder fast på ratstammen, og kalibrér den.',
        ],
      },
    ],
  },
  {
    names: [
      [2019, 'Data from the steering controller', 'Data fra styretøjets styreenhed'],
      [2923, 'Steering axle status', 'Status for styrende aksel'],
      [2927, 'Wheel steering angle', 'Hjulets styrevinkel'],
    ],
    part: { en: 'the steering controller', da: 'styretøjets styreenhed' },
    type: BUS_DEVICE,
    location: 'chassis',
    severity: 'high',
    faults: [
      {
        fmis: [2, 7, 10, ...OUT_OF_RANGE, CONDITION_PRESENT],
        en: [
          'The steered axle does not follow its commanded angle',
          'Stop and check that the axle is centred and locked before moving on.',
          'Check its oil level, cylinder and linkage for leaks and play.',
          'Check the angle sensor’s link and calibrate it.',
        ],
        da: [
          'Den styrende aksel følger ikke den ønskede vinkel',
          'Stands, og kontrollér, at akslen er centreret og låst, før der køres videre.',
          'Kontrollér oliestand, cylinder og styrestænger for lækager og slør.',
          'Kontrollér vinkelfølerens led, og kalibrér den.',
        ],
      },
    ],
  },
  {
    names: [
      [1808, 'Yaw rate sensor', 'Drejningsføler (ESP)'],
      [1809, 'Lateral acceleration sensor', 'Sideaccelerationsføler'],
      [583, 'Pitch sensor', 'Hældningsføler'],
    ],
    part: { en: 'the stability sensor', da: 'stabilitetsføleren' },
    type: BUS_DEVICE,
    location: 'chassis',
    severity: 'medium',
    faults: [
      {
        fmis: [...ERRATIC, 7, ...OUT_OF_RANGE, ...DRIFTED],
        en: [
          'The stability sensor is loose, tilted or out of calibration',
          'Check that it is tight, level and facing the right way.',
          'Standing on level ground, it should read near zero.',
          'Check the steering angle’s zero, then calibrate both.',
        ],
        da: [
          'Stabilitetsføleren sidder løst eller skævt eller er ude af kalibrering',
          'Kontrollér, at den sidder fast, vandret og vender rigtigt.',
          'Ved stilstand på plant underlag skal den vise tæt på nul.',
          'Kontrollér ratvinklens nulpunkt, og kalibrér begge.',
        ],
      },
    ],
  },
  {
    names: [
      [886, 'Forward radar', 'Frontradar'],
      [1590, 'Adaptive cruise control', 'Adaptiv fartpilot'],
    ],
    part: { en: 'the distance radar', da: 'afstandsradaren' },
    type: BUS_DEVICE,
    location: 'chassis',
    severity: 'medium',
    faults: [
      {
        fmis: [2, 7, 13, CONDITION_PRESENT],
        en: [
          'The radar is covered or knocked out of alignment',
          'Clean off dirt, snow and stickers. Emergency braking may be off meanwhile.',
          'Check its bracket and the bumper for damage.',
          'Read the radar’s own codes and run its alignment.',
        ],
        da: [
          'Radaren er tildækket eller slået ud af justering',
          'Fjern snavs, sne og klistermærker. Den automatiske nødbremse kan imens være ude af drift.',
          'Kontrollér beslag og kofanger for skader.',
          'Udlæs radarens egne koder, og kør justeringen.',
        ],
      },
    ],
  },
  {
    names: [[241, 'Tyre pressure', 'Dæktryk']],
    part: { en: 'the tyre pressure system', da: 'dæktryksovervågningen' },
    type: DATA_VALUE,
    location: 'axle',
    severity: 'low',
    fmisBySeverity: { high: [1, 0], medium: [16, 18] },
    faults: [
      {
        fmis: BELOW_NORMAL,
        en: [
          'A tyre is losing air',
          'Measure all tyres cold with a gauge, inner twins included.',
          'Look for nails and leaking valves or extensions. Do not inflate a tyre that has run flat.',
        ],
        da: [
          'Et dæk taber luft',
          'Mål alle dæk kolde med dæktryksmåler, også de inderste tvillingehjul.',
          'Se efter søm og utætte ventiler eller forlængere. Pump ikke et dæk op, der har kørt fladt.',
        ],
      },
      INVALID_TYRE_READING,
      {
        fmis: ABOVE_NORMAL,
        en: [
          'A tyre is overinflated or running hot',
          'Keep clear of a hot tyre, and check for a dragging brake once it has cooled.',
          'Measure it cold, and compare with the system’s reference pressure.',
        ],
        da: [
          'Et dæk er pumpet for hårdt eller kører varmt',
          'Hold afstand til et varmt dæk, og se efter en slæbende bremse, når det er kølet af.',
          'Mål dækket koldt, og sammenlign med systemets referencetryk.',
        ],
      },
    ],
  },
  {
    names: [[929, 'Tyre pressure sensor position', 'Placering af dæktryksføler']],
    part: { en: 'the tyre pressure system', da: 'dæktryksovervågningen' },
    type: DATA_VALUE,
    location: 'axle',
    severity: 'low',
    faults: [
      {
        fmis: [9],
        en: [
          'A tyre sensor is silent: flat battery, or not learned after a wheel change',
          'Find the wheel with no reading and measure its pressure by hand.',
          'Wake the sensor with a TPMS tool and learn its position.',
          'If all wheels are missing, check the receiver’s fuse and CAN, or whether the system is fitted at all.',
        ],
        da: [
          'En dækføler sender ikke: batteriet er brugt op, eller den er ikke indlært efter hjulskift',
          'Find hjulet uden visning, og mål trykket manuelt.',
          'Væk føleren med et TPMS-værktøj, og indlær placeringen.',
          'Mangler alle hjul, så kontrollér modtagerens sikring og CAN, eller om systemet overhovedet er monteret.',
        ],
      },
      INVALID_TYRE_READING,
    ],
  },
  {
    names: [[242, 'Tyre temperature', 'Dæktemperatur']],
    part: { en: 'the tyre temperature', da: 'dæktemperaturen' },
    type: DATA_VALUE,
    location: 'axle',
    severity: 'low',
    fmisBySeverity: { critical: [0], high: [15, 16] },
    faults: [
      {
        fmis: ABOVE_NORMAL,
        en: [
          'A dragging brake, hot bearing or low pressure is heating the tyre',
          'Stop, and keep clear of the wheel until it has cooled.',
          'Compare hub temperatures with an infrared thermometer.',
          'Check tyre pressure, and that the wheel turns freely.',
        ],
        da: [
          'En slæbende bremse, et varmt leje eller lavt tryk opvarmer dækket',
          'Stands, og hold afstand til hjulet, til det er kølet af.',
          'Sammenlign navenes temperatur med et infrarødt termometer.',
          'Kontrollér dæktrykket, og at hjulet drejer frit.',
        ],
      },
      INVALID_TYRE_READING,
    ],
  },
  {
    names: [
      [1059, 'Axle load sensor', 'Aksellastføler'],
      [1725, 'Bellows pressure, front left', 'Bælgtryk, venstre for'],
      [1726, 'Bellows pressure, front right', 'Bælgtryk, højre for'],
      [1727, 'Bellows pressure, rear left', 'Bælgtryk, venstre bag'],
      [1728, 'Bellows pressure, rear right', 'Bælgtryk, højre bag'],
    ],
    part: { en: 'the bellows pressure sensor', da: 'bælgtryksføleren' },
    type: PRESSURE_SENSOR,
    location: 'chassis',
    severity: 'medium',
    precaution: PRECAUTIONS.airSuspension,
    faults: [
      {
        fmis: OUT_OF_RANGE,
        en: [
          'The bellows pressure does not fit the load or ride height',
          'Support the frame, then check load and ride height, and soap-test bellows and lines.',
          'Compare the live value with a gauge at the bellows.',
          'Check the height sensor’s link.',
        ],
        da: [
          'Bælgtrykket passer ikke til lasten eller kørehøjden',
          'Understøt rammen, kontrollér last og kørehøjde, og lækagesøg bælge og rør med sæbevand.',
          'Sammenlign livedata med et manometer ved bælgen.',
          'Kontrollér niveaufølerens stang.',
        ],
      },
    ],
  },
  {
    names: [
      [75, 'Steering axle temperature', 'Temperatur i styreaksel'],
      [77, 'Forward drive axle temperature', 'Temperatur i forreste drivaksel'],
      [78, 'Rear drive axle temperature', 'Temperatur i bageste drivaksel'],
      [578, 'Drive axle temperature', 'Temperatur i drivaksel'],
    ],
    part: { en: 'the axle temperature sensor', da: 'akslens temperaturføler' },
    type: TEMPERATURE_SENSOR,
    location: 'axle',
    severity: 'low',
    fmisBySeverity: { high: [0, 16], medium: [15] },
    faults: [
      {
        fmis: ABOVE_NORMAL,
        en: [
          'Too little oil or a dragging bearing or brake is heating the axle',
          'Compare hubs and housing with an infrared thermometer.',
          'Once cool, check the oil level and the drain plug for metal.',
          'Check that the differential lock is out and the tyre sizes match.',
        ],
        da: [
          'For lidt olie eller modstand i leje eller bremse opvarmer akslen',
          'Sammenlign nav og akselhus med et infrarødt termometer.',
          'Kontrollér oliestanden, og se efter metal på bundproppen, når akslen er kold.',
          'Kontrollér, at spærren er koblet ud, og at dækstørrelserne er ens.',
        ],
      },
    ],
  },
  {
    names: [[2984, 'Traction help (load transfer)', 'Igangsætningshjælp (lastoverførsel)']],
    part: { en: 'the traction help', da: 'igangsætningshjælpen' },
    type: DATA_VALUE,
    location: 'chassis',
    severity: 'low',
    faults: [
      {
        en: [
          'The suspension cannot move load to the drive axle',
          'Check air pressure, and that axle load and speed are within the function’s limits.',
          'Read the suspension’s codes, and check the lift axle’s valve and bellows for leaks.',
        ],
        da: [
          'Affjedringen kan ikke flytte last til drivakslen',
          'Kontrollér lufttrykket, og at akseltryk og hastighed er inden for funktionens grænser.',
          'Udlæs affjedringens koder, og kontrollér løfteakslens ventil og bælge for lækager.',
        ],
      },
    ],
  },
];
