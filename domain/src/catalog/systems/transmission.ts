import { BUS_DEVICE, DATA_VALUE, MONITOR } from '../componentTypes/electronics';
import { ACTUATOR, SOLENOID } from '../componentTypes/outputs';
import {
  LEVEL_SENSOR,
  POSITION_SENSOR,
  PRESSURE_SENSOR,
  SPEED_SENSOR,
  SWITCH,
  TEMPERATURE_SENSOR,
} from '../componentTypes/sensors';
import { ABOVE_NORMAL, BELOW_NORMAL, CONDITION_PRESENT, OUT_OF_RANGE } from '../failureModes';
import { PRECAUTIONS } from '../precautions';
import { type Component, type Fault } from '../types';

const OVERHEATED_OIL: Fault = {
  fmis: ABOVE_NORMAL,
  en: [
    'Heavy work or poor cooling is overheating the oil',
    'Stop, and run at raised idle in neutral to cool it.',
    'Check the oil’s level and smell: both too much and too little cause heat.',
    'Check the oil cooler and the engine’s coolant temperature.',
  ],
  da: [
    'Hårdt arbejde eller dårlig køling overopheder olien',
    'Stands, og køl ned ved forhøjet tomgang i frigear.',
    'Kontrollér oliens stand og lugt: både for meget og for lidt giver varme.',
    'Kontrollér oliekøleren og motorens kølervæsketemperatur.',
  ],
};

const SLIPPING_CLUTCH: Fault = {
  fmis: [...ABOVE_NORMAL, 7, CONDITION_PRESENT],
  en: [
    'The clutch is slipping from wear or long manoeuvring',
    'Let it cool in neutral, and ask about creeping or holding on hills.',
    'Read clutch wear and compare engine and input shaft speed under load.',
    'Look for oil in the bell housing, and run the clutch calibration.',
  ],
  da: [
    'Koblingen glider på grund af slid eller langvarig rangering',
    'Lad den køle i frigear, og spørg, om der er krybekørt eller holdt på koblingen på bakker.',
    'Aflæs koblingssliddet, og sammenlign motorens og indgangsakslens omdrejninger under belastning.',
    'Se efter olie i koblingshuset, og kør koblingskalibreringen.',
  ],
};

export const TRANSMISSION: readonly Component[] = [
  {
    names: [[37, 'Gearbox air pressure', 'Lufttryk til gearkasse']],
    part: { en: 'the gearbox air pressure sensor', da: 'gearkassens lufttryksføler' },
    type: PRESSURE_SENSOR,
    location: 'gearbox',
    severity: 'medium',
    fmisBySeverity: { high: [1, 18] },
    precaution: PRECAUTIONS.airBrake,
    faults: [
      {
        fmis: BELOW_NORMAL,
        en: [
          'Too little air is reaching the gearbox to shift',
          'Build full system pressure and compare it with the gearbox’s live value.',
          'Listen for leaks at the shift unit and clutch actuator.',
          'Check the supply line, its filter and the air dryer.',
        ],
        da: [
          'Gearkassen får for lidt luft til at skifte',
          'Byg fuldt anlægstryk op, og sammenlign med gearkassens værdi i livedata.',
          'Lyt efter lækager ved skifteenhed og koblingsaktuator.',
          'Kontrollér tilførselsrøret, dets filter og lufttørreren.',
        ],
      },
    ],
  },
  {
    names: [
      [127, 'Gearbox oil pressure', 'Olietryk i gearkasse'],
      [123, 'Clutch oil pressure', 'Olietryk til kobling'],
      [785, 'Gearbox hydraulic system', 'Gearkassens hydraulik'],
    ],
    part: { en: 'the gearbox oil pressure sensor', da: 'gearkassens olietryksføler' },
    type: PRESSURE_SENSOR,
    location: 'gearbox',
    severity: 'medium',
    fmisBySeverity: { critical: [1], high: [17, 18] },
    faults: [
      {
        fmis: BELOW_NORMAL,
        en: [
          'Low oil or a blocked filter is starving the gearbox pump',
          'Stop, and check the oil level by the maker’s method.',
          'Look for leaks at the cooler lines, and change the filter.',
          'Measure main pressure with a gauge before driving: slipping clutches burn quickly.',
        ],
        da: [
          'Gearkassens pumpe mangler olie på grund af lav stand eller stoppet filter',
          'Stands, og kontrollér oliestanden efter producentens metode.',
          'Se efter lækager ved kølerrørene, og skift filteret.',
          'Mål hovedtrykket med manometer før kørsel: glidende koblinger brænder hurtigt af.',
        ],
      },
    ],
  },
  {
    names: [
      [177, 'Gearbox oil temperature', 'Gearolietemperatur'],
      [3823, 'Torque converter oil temperature', 'Olietemperatur i momentomformer'],
    ],
    part: { en: 'the gearbox temperature sensor', da: 'gearkassens temperaturføler' },
    type: TEMPERATURE_SENSOR,
    location: 'gearbox',
    severity: 'low',
    fmisBySeverity: { high: [0, 16], medium: [15] },
    faults: [OVERHEATED_OIL],
  },
  {
    names: [[120, 'Retarder oil temperature', 'Olietemperatur i retarder']],
    part: { en: 'the retarder temperature sensor', da: 'retarderens temperaturføler' },
    type: TEMPERATURE_SENSOR,
    location: 'gearbox',
    severity: 'low',
    fmisBySeverity: { high: [0, 16], medium: [15] },
    faults: [OVERHEATED_OIL],
  },
  {
    names: [[124, 'Gearbox oil level', 'Gearoliestand']],
    part: { en: 'the gearbox oil level sensor', da: 'gearkassens oliestandsføler' },
    type: LEVEL_SENSOR,
    location: 'gearbox',
    severity: 'low',
    fmisBySeverity: { high: [1, 18], medium: [17] },
    faults: [
      {
        fmis: BELOW_NORMAL,
        en: [
          'The gearbox is losing oil',
          'Check the level by the maker’s method, on level ground.',
          'Look for leaks at shaft seals, PTO and cooler lines.',
        ],
        da: [
          'Gearkassen taber olie',
          'Kontrollér standen efter producentens metode på plant underlag.',
          'Se efter lækager ved pakdåser, kraftudtag og kølerrør.',
        ],
      },
    ],
  },
  {
    names: [
      [126, 'Gearbox filter restriction', 'Trykfald over gearoliefilter'],
      [3359, 'Gearbox filter switch', 'Kontakt på gearoliefilter'],
    ],
    part: { en: 'the gearbox filter switch', da: 'gearoliefilterets kontakt' },
    type: SWITCH,
    location: 'gearbox',
    severity: 'medium',
    faults: [
      {
        fmis: [...ABOVE_NORMAL, CONDITION_PRESENT],
        en: [
          'The gearbox oil filter is blocked',
          'See whether the warning stays with the oil warm.',
          'Change the filter and cut it open to look for friction material and metal.',
        ],
        da: [
          'Gearoliefilteret er stoppet',
          'Se, om advarslen bliver, når olien er varm.',
          'Skift filteret, og skær det op for at se efter belægningsrester og metal.',
        ],
      },
    ],
  },
  {
    names: [
      [191, 'Gearbox output speed', 'Omdrejninger på udgangsaksel'],
      [161, 'Gearbox input speed', 'Omdrejninger på indgangsaksel'],
      [160, 'Gearbox main shaft speed', 'Omdrejninger på hovedaksel'],
      [5052, 'Clutch or converter input speed', 'Omdrejninger før kobling eller omformer'],
      [750, 'Turbine speed sensor', 'Turbinens omdrejningsføler'],
    ],
    part: { en: 'the gearbox speed sensor', da: 'gearkassens omdrejningsføler' },
    type: SPEED_SENSOR,
    location: 'gearbox',
    severity: 'medium',
    faults: [
      {
        fmis: ABOVE_NORMAL,
        en: [
          'The shaft has been over-speeded, or the signal has spikes',
          'Read the peak speed and ask about downhill running or towing.',
          'Check the sensor’s seating and cable, and the oil for metal.',
        ],
        da: [
          'Akslen har fået for mange omdrejninger, eller signalet har spidser',
          'Aflæs højeste omdrejningstal, og spørg til kørsel ned ad bakke eller bugsering.',
          'Kontrollér følerens montering og kabel, og se efter metal i olien.',
        ],
      },
    ],
  },
  {
    names: [
      [84, 'Road speed', 'Kørehastighed'],
      [810, 'Speed signal input', 'Indgang for hastighedssignal'],
    ],
    part: { en: 'the road speed sensor', da: 'hastighedsføleren' },
    type: SPEED_SENSOR,
    location: 'gearbox',
    severity: 'medium',
    faults: [
      {
        fmis: [2, 10],
        en: [
          'The road speed signal drops out or disagrees with the wheel speeds',
          'Compare speedometer, ABS and GPS speed on a test drive.',
          'Check the sensor, its plug and the output flange for looseness.',
          'Check the programmed tyre size and axle ratio.',
        ],
        da: [
          'Hastighedssignalet falder ud eller stemmer ikke med hjulhastighederne',
          'Sammenlign speedometer-, ABS- og GPS-hastighed på en prøvetur.',
          'Kontrollér, om føler, stik eller udgangsflange sidder løst.',
          'Kontrollér den programmerede dækstørrelse og udveksling.',
        ],
      },
      {
        fmis: ABOVE_NORMAL,
        en: [
          'The vehicle has exceeded its programmed speed limit',
          'Read the logged speed and ask about downhill running.',
          'If it is implausible, compare with GPS and check tyre size and sensor.',
        ],
        da: [
          'Køretøjet har overskredet den programmerede hastighedsgrænse',
          'Aflæs den loggede hastighed, og spørg til kørsel ned ad bakke.',
          'Er den usandsynlig, så sammenlign med GPS, og kontrollér dækstørrelse og føler.',
        ],
      },
    ],
  },
  {
    names: [
      [788, 'Clutch actuator', 'Koblingsaktuator'],
      [5614, 'Clutch valve, fast engage', 'Koblingsventil, hurtig indkobling'],
      [5615, 'Clutch valve, slow engage', 'Koblingsventil, langsom indkobling'],
      [5616, 'Clutch valve, fast release', 'Koblingsventil, hurtig udkobling'],
    ],
    part: { en: 'the clutch actuator', da: 'koblingsaktuatoren' },
    type: ACTUATOR,
    location: 'gearbox',
    severity: 'medium',
    fmisBySeverity: { high: [7] },
    precaution: PRECAUTIONS.airBrake,
    faults: [
      {
        en: [
          'The clutch actuator leaks or cannot move the clutch fully',
          'Check its air or power supply, and listen for leaks while it works.',
          'Read clutch wear and run the clutch calibration with the wheels chocked.',
          'Inspect fork and release bearing.',
        ],
        da: [
          'Koblingsaktuatoren er utæt eller kan ikke flytte koblingen helt',
          'Kontrollér luft- eller strømforsyningen, og lyt efter lækager, mens den arbejder.',
          'Aflæs koblingssliddet, og kør koblingskalibreringen med stopklodser ved hjulene.',
          'Efterse gaffel og udrykkerleje.',
        ],
      },
    ],
  },
  {
    names: [[33, 'Clutch position', 'Koblingens position']],
    part: { en: 'the clutch position sensor', da: 'koblingens positionsføler' },
    type: POSITION_SENSOR,
    location: 'gearbox',
    severity: 'medium',
    faults: [
      {
        fmis: [7],
        en: [
          'The clutch travel is outside its learned range',
          'Read clutch wear and check the actuator’s air supply.',
          'Run the clutch calibration. If it fails, inspect fork and release bearing.',
        ],
        da: [
          'Koblingens vandring ligger uden for det indlærte område',
          'Aflæs koblingssliddet, og kontrollér aktuatorens lufttilførsel.',
          'Kør koblingskalibreringen. Mislykkes den, så efterse gaffel og udrykkerleje.',
        ],
      },
    ],
  },
  {
    names: [
      [522, 'Clutch slip', 'Koblingsslip'],
      [5939, 'Clutch temperature', 'Koblingstemperatur'],
    ],
    part: { en: 'the clutch', da: 'koblingen' },
    type: MONITOR,
    location: 'gearbox',
    severity: 'medium',
    fmisBySeverity: { high: [0] },
    faults: [SLIPPING_CLUTCH],
  },
  {
    names: [[36, 'Clutch wear', 'Koblingsslid']],
    part: { en: 'the clutch wear sensor', da: 'koblingens slidføler' },
    type: POSITION_SENSOR,
    location: 'gearbox',
    severity: 'medium',
    fmisBySeverity: { high: [0] },
    faults: [{ ...SLIPPING_CLUTCH, fmis: [7, ...OUT_OF_RANGE, CONDITION_PRESENT] }],
  },
  {
    names: [
      [560, 'Driveline engaged status', 'Status for indkoblet drivlinje'],
      [7847, 'Ready for clutch engagement', 'Klar til indkobling'],
      [525, 'Requested gear', 'Ønsket gear'],
      [523, 'Current gear', 'Aktuelt gear'],
      [524, 'Selected gear', 'Valgt gear'],
      [162, 'Requested range', 'Ønsket gearområde'],
      [163, 'Current range', 'Aktuelt gearområde'],
    ],
    part: { en: 'the gear engagement', da: 'gearindkoblingen' },
    type: DATA_VALUE,
    location: 'gearbox',
    severity: 'medium',
    faults: [
      {
        en: [
          'The gearbox cannot confirm the requested gear or clutch state',
          'Read the gearbox’s own codes, and check its air or oil pressure.',
          'Compare selector, gear, brake and clutch signals in live data.',
          'Run the gearbox calibration with the wheels chocked.',
        ],
        da: [
          'Gearkassen kan ikke bekræfte det ønskede gear eller koblingens tilstand',
          'Udlæs gearkassens egne koder, og kontrollér dens luft- eller olietryk.',
          'Sammenlign signalerne for gearvælger, gear, bremse og kobling i livedata.',
          'Kør gearkassens kalibrering med stopklodser ved hjulene.',
        ],
      },
    ],
  },
  {
    names: [
      [768, 'Range actuator, high', 'Rangeaktuator, høj'],
      [769, 'Range actuator, low', 'Rangeaktuator, lav'],
      [770, 'Splitter actuator, direct', 'Splitaktuator, direkte'],
      [771, 'Splitter actuator, indirect', 'Splitaktuator, indirekte'],
      [772, 'Rail select actuator', 'Aktuator til gadevalg'],
      [773, 'Gear engage actuator', 'Aktuator til gearindlæg'],
      [6145, 'Shift rail 2', 'Skiftestang 2'],
      [6146, 'Shift rail 3', 'Skiftestang 3'],
      [6147, 'Shift rail 4', 'Skiftestang 4'],
      [6148, 'Shift rail 5', 'Skiftestang 5'],
      [5953, 'Shift rail 3 actuator', 'Aktuator til skiftestang 3'],
    ],
    part: { en: 'the shift actuator', da: 'skifteaktuatoren' },
    type: ACTUATOR,
    location: 'gearbox',
    severity: 'medium',
    faults: [
      {
        fmis: [2, 7, CONDITION_PRESENT],
        en: [
          'The shift actuator does not complete its stroke',
          'Check its air or power supply and listen for leaks.',
          'Check that the clutch releases fully.',
          'Run the actuator test and gearbox calibration. If it still binds, inspect fork and sleeve.',
        ],
        da: [
          'Skifteaktuatoren når ikke hele sin vandring',
          'Kontrollér luft- eller strømforsyningen, og lyt efter lækager.',
          'Kontrollér, at koblingen kobler helt ud.',
          'Kør aktuatortest og kalibrering. Går den stadig trægt, så efterse gaffel og muffe.',
        ],
      },
    ],
  },
  {
    names: [[787, 'Countershaft brake', 'Mellemakselbremse']],
    part: { en: 'the countershaft brake’s valve', da: 'mellemakselbremsens ventil' },
    type: SOLENOID,
    location: 'gearbox',
    severity: 'medium',
    faults: [
      {
        fmis: [2, 7, CONDITION_PRESENT],
        en: [
          'The countershaft brake is worn or gets no air, so upshifts are slow',
          'Check the gearbox’s air supply and listen for leaks at the brake.',
          'Run its test and watch the shaft slow down. If it does not, check that the clutch releases, then the brake’s discs.',
        ],
        da: [
          'Mellemakselbremsen er slidt eller får ikke luft, så opgearing går langsomt',
          'Kontrollér gearkassens lufttilførsel, og lyt efter lækager ved bremsen.',
          'Kør testen, og se, om akslen bremses ned. Kontrollér ellers, at koblingen slipper, og derefter bremsens lameller.',
        ],
      },
    ],
  },
  {
    names: [
      [4219, 'Shift rail 2 position', 'Position for skiftestang 2'],
      [4220, 'Shift rail 3 position', 'Position for skiftestang 3'],
      [5941, 'Shift rail 4 position', 'Position for skiftestang 4'],
      [5942, 'Shift rail 5 position', 'Position for skiftestang 5'],
      [59, 'Shift finger gear position', 'Skiftefingerens gearposition'],
      [60, 'Shift finger rail position', 'Skiftefingerens gadeposition'],
      [31, 'Range position', 'Rangegearets position'],
      [32, 'Splitter position', 'Splitgearets position'],
    ],
    part: { en: 'the shift position sensor', da: 'gearskiftets positionsføler' },
    type: POSITION_SENSOR,
    location: 'gearbox',
    severity: 'medium',
    faults: [
      {
        fmis: [7],
        en: [
          'The shift mechanism stops short of its learned position',
          'Check the gearbox’s air or power supply and run its calibration.',
          'Clean metal particles off the sensor, and check the fork for wear.',
        ],
        da: [
          'Skiftemekanismen når ikke sin indlærte position',
          'Kontrollér gearkassens luft- eller strømforsyning, og kør kalibreringen.',
          'Rens føleren for metalspåner, og kontrollér gaflen for slid.',
        ],
      },
    ],
  },
  {
    names: [
      [734, 'Clutch C1 solenoid', 'Magnetventil til kobling C1'],
      [735, 'Clutch C2 solenoid', 'Magnetventil til kobling C2'],
      [736, 'Clutch C3 solenoid', 'Magnetventil til kobling C3'],
      [737, 'Clutch C4 solenoid', 'Magnetventil til kobling C4'],
      [738, 'Clutch C5 solenoid', 'Magnetventil til kobling C5'],
      [739, 'Clutch C6 solenoid', 'Magnetventil til kobling C6'],
      [740, 'Lock-up solenoid', 'Magnetventil til lockup'],
      [741, 'Forward solenoid', 'Magnetventil til fremadkørsel'],
      [5900, 'Pressure control solenoid 1', 'Trykreguleringsventil 1'],
      [5901, 'Pressure control solenoid 2', 'Trykreguleringsventil 2'],
      [5902, 'Pressure control solenoid 3', 'Trykreguleringsventil 3'],
      [5903, 'Pressure control solenoid 4', 'Trykreguleringsventil 4'],
      [5908, 'Shift solenoid 1', 'Skifteventil 1'],
      [5909, 'Shift solenoid 2', 'Skifteventil 2'],
      [5910, 'Shift solenoid 3', 'Skifteventil 3'],
    ],
    part: { en: 'the gearbox solenoid', da: 'gearkassens magnetventil' },
    type: SOLENOID,
    location: 'gearbox',
    severity: 'medium',
    faults: [
      {
        en: [
          'Dirty oil is making a valve in the gearbox stick',
          'Check the oil’s level, colour and smell, and the filter.',
          'Command the solenoid and measure the clutch pressure.',
          'If pressure is right but the gear slips, the clutch pack is worn.',
        ],
        da: [
          'Snavset olie får en ventil i gearkassen til at hænge',
          'Kontrollér oliens stand, farve og lugt samt filteret.',
          'Aktivér magnetventilen, og mål koblingstrykket.',
          'Er trykket rigtigt, men gearet glider, er lamelpakken slidt.',
        ],
      },
    ],
  },
  {
    names: [
      [754, 'Clutch C1 pressure switch', 'Trykkontakt til kobling C1'],
      [755, 'Clutch C2 pressure switch', 'Trykkontakt til kobling C2'],
      [756, 'Clutch C3 pressure switch', 'Trykkontakt til kobling C3'],
      [757, 'Clutch C4 pressure switch', 'Trykkontakt til kobling C4'],
      [758, 'Clutch C5 pressure switch', 'Trykkontakt til kobling C5'],
      [759, 'Clutch C6 pressure switch', 'Trykkontakt til kobling C6'],
    ],
    part: { en: 'the clutch pressure switch', da: 'koblingens trykkontakt' },
    type: SWITCH,
    location: 'gearbox',
    severity: 'medium',
    faults: [
      {
        fmis: [2, 7, ...OUT_OF_RANGE, CONDITION_PRESENT],
        en: [
          'The clutch’s pressure switch does not follow its valve',
          'Check the gearbox oil’s level and condition.',
          'Compare the switch state with a gauge as the clutch is applied.',
        ],
        da: [
          'Koblingens trykkontakt følger ikke ventilen',
          'Kontrollér gearoliestanden og oliens tilstand.',
          'Sammenlign kontaktens tilstand med et manometer, når koblingen aktiveres.',
        ],
      },
    ],
  },
  {
    names: [
      [767, 'Reverse switch', 'Bakkontakt'],
      [604, 'Neutral switch', 'Frigearskontakt'],
      [781, 'Gear engaged switch', 'Kontakt for indlagt gear'],
    ],
    part: { en: 'the gear position switch', da: 'gearstillingskontakten' },
    type: SWITCH,
    location: 'gearbox',
    severity: 'medium',
    faults: [
      {
        en: [
          'The gear position switch is worn or misadjusted',
          'With the engine off, watch the input as each gear is selected.',
          'Remove the switch and check its plunger and shim.',
        ],
        da: [
          'Gearstillingskontakten er slidt eller fejljusteret',
          'Følg indgangen med standset motor, mens hvert gear vælges.',
          'Afmontér kontakten, og kontrollér stift og mellemlægsskive.',
        ],
      },
    ],
  },
  {
    names: [[598, 'Clutch pedal switch', 'Kontakt på koblingspedal']],
    part: { en: 'the clutch pedal switch', da: 'koblingspedalens kontakt' },
    type: SWITCH,
    location: 'cab',
    severity: 'medium',
    faults: [
      {
        en: [
          'The clutch pedal switch is misadjusted or sticking',
          'Check that the pedal returns fully.',
          'Watch the input while pressing the pedal, and adjust the switch.',
        ],
        da: [
          'Koblingspedalens kontakt er fejljusteret eller hænger',
          'Kontrollér, at pedalen går helt tilbage.',
          'Følg indgangen, mens pedalen trædes ned, og justér kontakten.',
        ],
      },
    ],
  },
  {
    names: [
      [751, 'Gear selector', 'Gearvælger'],
      [752, 'Second gear selector', 'Ekstra gearvælger'],
      [774, 'Upshift switch', 'Kontakt for opgearing'],
      [775, 'Downshift switch', 'Kontakt for nedgearing'],
    ],
    part: { en: 'the gear selector', da: 'gearvælgeren' },
    type: BUS_DEVICE,
    location: 'cab',
    severity: 'medium',
    faults: [
      {
        en: [
          'The gear selector reports an invalid position',
          'With the parking brake on, compare each position with live data.',
          'Look for spilled drinks and stuck buttons, and check its plug.',
        ],
        da: [
          'Gearvælgeren melder en ugyldig stilling',
          'Sammenlign hver stilling med livedata, mens parkeringsbremsen er trukket.',
          'Se efter spildte drikkevarer og knapper, der hænger, og kontrollér stikket.',
        ],
      },
    ],
  },
  {
    names: [[748, 'Gearbox retarder', 'Retarder på gearkasse']],
    part: { en: 'the retarder valve', da: 'retarderventilen' },
    type: ACTUATOR,
    location: 'gearbox',
    severity: 'medium',
    faults: [
      {
        fmis: [2, 7, ...BELOW_NORMAL, CONDITION_PRESENT],
        en: [
          'The retarder does not build the requested braking pressure',
          'Check its oil level, air supply and the coolant temperature.',
          'Compare requested and actual pressure in each lever step.',
        ],
        da: [
          'Retarderen bygger ikke det ønskede bremsetryk op',
          'Kontrollér oliestand, lufttilførsel og kølervæsketemperatur.',
          'Sammenlign ønsket og faktisk tryk i hvert trin på håndtaget.',
        ],
      },
    ],
  },
  {
    names: [[119, 'Retarder pressure', 'Retardertryk']],
    part: { en: 'the retarder pressure sensor', da: 'retarderens trykføler' },
    type: PRESSURE_SENSOR,
    location: 'gearbox',
    severity: 'medium',
    faults: [
      {
        fmis: OUT_OF_RANGE,
        en: [
          'The retarder’s control valve leaks or sticks',
          'Check the retarder’s oil level and air supply.',
          'Compare the live pressure with a gauge in each lever step. It must fall away when released.',
        ],
        da: [
          'Retarderens reguleringsventil er utæt eller hænger',
          'Kontrollér retarderens oliestand og lufttilførsel.',
          'Sammenlign livedata med et manometer i hvert trin. Trykket skal falde, når håndtaget slippes.',
        ],
      },
    ],
  },
];
