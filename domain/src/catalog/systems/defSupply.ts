import { BUS_DEVICE, CONTROLLER, MONITOR } from '../componentTypes/electronics';
import { ACTUATOR, HEATER, RELAY, SOLENOID } from '../componentTypes/outputs';
import { LEVEL_SENSOR, PRESSURE_SENSOR, TEMPERATURE_SENSOR } from '../componentTypes/sensors';
import { ABOVE_NORMAL, BELOW_NORMAL, CONDITION_PRESENT, NETWORK } from '../failureModes';
import { PRECAUTIONS } from '../precautions';
import { type Component, type Fault } from '../types';

const FROZEN_DEF: Fault = {
  fmis: [7, ...BELOW_NORMAL, CONDITION_PRESENT],
  en: [
    'The DEF system does not thaw because a heater is not working',
    'Repair any line, tank or pump heater code first, and check their fuses.',
    'Run the heater test and measure each heater’s current with a clamp meter.',
    'Thaw the machine indoors, never with a flame, and check for frost cracks.',
  ],
  da: [
    'AdBlue-anlægget tør ikke op, fordi en varmer ikke virker',
    'Udbedr først koder for slange-, tank- og pumpevarme, og kontrollér sikringerne.',
    'Kør varmetesten, og mål strømmen til hver varmer med tangamperemeter.',
    'Tø maskinen op indendørs, aldrig med flamme, og se efter frostsprængninger.',
  ],
};

const DEF_SUCTION_FAULT: Fault = {
  en: [
    'The DEF pump is drawing air or its filter is blocked',
    'Check DEF level and the tank’s vent, and look for ice.',
    'Check the suction line’s couplings and O-rings for white crystals.',
    'Change the pump filter and clean the inlet strainer.',
    'Run the priming test and watch the pressure build.',
  ],
  da: [
    'AdBlue-pumpen suger luft, eller filteret er stoppet',
    'Kontrollér AdBlue-stand og tankudluftning, og se efter is.',
    'Se efter hvide krystaller ved sugeslangens koblinger og O-ringe.',
    'Skift pumpefilteret, og rens indløbssien.',
    'Kør trykopbygningstesten, og følg trykket.',
  ],
};

export const DEF_SUPPLY: readonly Component[] = [
  {
    names: [[1761, 'DEF (AdBlue) level', 'AdBlue-stand']],
    part: { en: 'the DEF level sensor', da: 'AdBlue-niveauføleren' },
    type: LEVEL_SENSOR,
    location: 'def',
    severity: 'medium',
    fmisBySeverity: { high: [1], low: [17] },
    faults: [
      {
        fmis: BELOW_NORMAL,
        en: [
          'The DEF tank is low or empty',
          'Fill the tank and leave the ignition on for a minute. An empty tank causes a derate.',
          'If the gauge does not move, check for ice and a float stuck with crystals.',
          'If it empties unusually fast, look for white leak marks on the lines.',
        ],
        da: [
          'AdBlue-tanken er tom eller næsten tom',
          'Fyld tanken, og lad tændingen stå på i et minut. En tom tank giver momentbegrænsning.',
          'Flytter måleren sig ikke, så se efter is og krystaller på svømmeren.',
          'Tømmes tanken usædvanlig hurtigt, så se efter hvide lækagespor på slangerne.',
        ],
      },
      {
        fmis: [9, 11, 12, 19],
        en: [
          'The sensor unit in the DEF tank has failed or lost its connection',
          'See whether DEF temperature and quality are missing too: one unit measures all three.',
          '{inspection}',
          'Measure supply, ground and CAN at the tank. If all are sound, replace the unit.',
        ],
        da: [
          'Følerenheden i AdBlue-tanken er defekt eller har mistet forbindelsen',
          'Se, om AdBlue-temperatur og -kvalitet også mangler: én enhed måler alle tre.',
          '{inspection}',
          'Mål forsyning, stel og CAN ved tanken. Er alt i orden, så skift enheden.',
        ],
      },
    ],
  },
  {
    names: [
      [3364, 'DEF quality', 'AdBlue-kvalitet'],
      [3516, 'DEF concentration', 'AdBlue-koncentration'],
      [3521, 'Fluid type in DEF tank', 'Væsketype i AdBlue-tank'],
    ],
    part: { en: 'the DEF quality sensor', da: 'AdBlue-kvalitetsføleren' },
    type: BUS_DEVICE,
    location: 'def',
    severity: 'medium',
    fmisBySeverity: { high: [1] },
    faults: [
      {
        fmis: [...BELOW_NORMAL, 21, CONDITION_PRESENT],
        en: [
          'The DEF is diluted, aged or contaminated',
          'Test it with a refractometer, 32.5 % urea, and smell it for diesel.',
          'If it is off, drain and rinse the tank and change the filter.',
          'If it is right, rinse the sensor with demineralised water.',
        ],
        da: [
          'AdBlue-væsken er fortyndet, for gammel eller forurenet',
          'Mål med refraktometer, 32,5 % urea, og lugt efter diesel.',
          'Er den forkert, så tøm og skyl tanken, og skift filteret.',
          'Er den rigtig, så skyl føleren med demineraliseret vand.',
        ],
      },
      {
        fmis: [2, 10, 11],
        en: [
          'Bubbles, ice or deposits are disturbing the DEF quality sensor',
          'Fill the tank, let it thaw and settle, and read the value again.',
          'Compare with a refractometer: 32.5 % urea.',
          'Remove the tank unit and rinse it with demineralised water.',
        ],
        da: [
          'Bobler, is eller aflejringer forstyrrer AdBlue-kvalitetsføleren',
          'Fyld tanken, lad den tø op og falde til ro, og aflæs værdien igen.',
          'Sammenlign med refraktometer: 32,5 % urea.',
          'Afmontér tankenheden, og skyl den med demineraliseret vand.',
        ],
      },
      {
        fmis: NETWORK,
        en: [
          'The sensor unit in the DEF tank has stopped transmitting',
          'See whether DEF level and temperature are missing too.',
          '{inspection}',
          'Measure supply, ground and CAN at the tank. If all are sound, replace the unit.',
        ],
        da: [
          'Følerenheden i AdBlue-tanken er holdt op med at sende',
          'Se, om AdBlue-stand og -temperatur også mangler.',
          '{inspection}',
          'Mål forsyning, stel og CAN ved tanken. Er alt i orden, så skift enheden.',
        ],
      },
      {
        fmis: [...ABOVE_NORMAL, 20],
        en: [
          'The DEF is too strong from evaporation, or the sensor is coated',
          'Test it with a refractometer: 32.5 % urea.',
          'If it is too strong, replace it. If it is right, rinse the sensor with demineralised water.',
        ],
        da: [
          'AdBlue-væsken er for stærk efter fordampning, eller føleren har belægninger',
          'Mål med refraktometer: 32,5 % urea.',
          'Er væsken for stærk, så skift den. Er den i orden, så skyl føleren med demineraliseret vand.',
        ],
      },
    ],
  },
  {
    names: [
      [3031, 'DEF tank temperature', 'Temperatur i AdBlue-tank'],
      [3515, 'DEF temperature 2', 'AdBlue-temperatur 2'],
      [4427, 'DEF tank temperature, bank 2', 'Temperatur i AdBlue-tank, side 2'],
    ],
    part: { en: 'the DEF temperature sensor', da: 'AdBlue-temperaturføleren' },
    type: TEMPERATURE_SENSOR,
    location: 'def',
    severity: 'medium',
    faults: [
      {
        fmis: BELOW_NORMAL,
        en: [
          'The DEF tank is not being thawed',
          'Check the engine’s coolant level: the tank is heated by coolant.',
          'Command the tank heating valve and feel that both hoses turn warm.',
          'Compare the live value with a thermometer in the tank.',
        ],
        da: [
          'AdBlue-tanken bliver ikke tøet op',
          'Kontrollér motorens kølervæskestand: tanken opvarmes med kølervæske.',
          'Aktivér tankens varmeventil, og mærk, at begge slanger bliver varme.',
          'Sammenlign livedata med et termometer i tanken.',
        ],
      },
      {
        fmis: ABOVE_NORMAL,
        en: [
          'The tank heating valve is stuck open',
          'With heating commanded off, feel the tank’s coolant hoses: they should cool down.',
          'Compare the live value with a thermometer, and test the DEF if it has been hot.',
        ],
        da: [
          'Tankens varmeventil hænger åben',
          'Mærk på tankens kølervæskeslanger med varmen slået fra: de skal køle af.',
          'Sammenlign livedata med et termometer, og test AdBlue, hvis den har været varm.',
        ],
      },
      {
        fmis: [3, 4, 9, 12],
        en: [
          'DEF has got into the tank unit’s plug or electronics',
          'See whether DEF level and quality have codes too.',
          '{inspection}',
          'Measure supply and ground at the tank. If both are sound and the wiring is whole, replace the unit.',
        ],
        da: [
          'Der er trængt AdBlue ind i tankenhedens stik eller elektronik',
          'Se, om der også er koder for AdBlue-stand og -kvalitet.',
          '{inspection}',
          'Mål forsyning og stel ved tanken. Er begge i orden, og ledningerne hele, så skift enheden.',
        ],
      },
    ],
  },
  {
    names: [[3363, 'DEF tank heater', 'Varme til AdBlue-tank']],
    part: { en: 'the DEF tank heating valve', da: 'AdBlue-tankens varmeventil' },
    type: SOLENOID,
    location: 'def',
    severity: 'medium',
    precaution: PRECAUTIONS.coolant,
    faults: [
      {
        fmis: [2, 7, ...BELOW_NORMAL],
        en: [
          'No warm coolant is reaching the DEF tank',
          'Check coolant level and look for kinked hoses to the tank.',
          'Command the valve with the engine warm: both hoses should heat up.',
        ],
        da: [
          'Der kommer ikke varm kølervæske frem til AdBlue-tanken',
          'Kontrollér kølervæskestanden, og se efter knæk på slangerne til tanken.',
          'Aktivér ventilen med varm motor: begge slanger skal blive varme.',
        ],
      },
      {
        fmis: ABOVE_NORMAL,
        en: [
          'The DEF tank heating valve is stuck open',
          'With heating commanded off, feel the tank’s coolant hoses: they should cool down.',
          'Check the valve’s flow direction and look for dirt in its seat.',
        ],
        da: [
          'AdBlue-tankens varmeventil hænger åben',
          'Mærk på tankens kølervæskeslanger med varmen slået fra: de skal køle af.',
          'Kontrollér ventilens flowretning, og se efter snavs i sædet.',
        ],
      },
      {
        fmis: [5],
        en: [
          'Corrosion has broken the circuit to the DEF tank heating valve',
          'Follow the coolant hoses from the tank to the valve and open its plug.',
          'Measure the coil: infinite resistance means that it is burnt out.',
          'Command the valve and check that voltage reaches the plug.',
        ],
        da: [
          'Ir har afbrudt kredsløbet til AdBlue-tankens varmeventil',
          'Følg kølervæskeslangerne fra tanken til ventilen, og åbn stikket.',
          'Mål spolen: uendelig modstand betyder, at den er brændt over.',
          'Aktivér ventilen, og kontrollér, at der kommer spænding frem til stikket.',
        ],
      },
    ],
  },
  {
    names: [
      [4340, 'DEF line heater 1', 'AdBlue-slangevarme 1'],
      [4341, 'DEF line heater 1', 'AdBlue-slangevarme 1'],
      [4354, 'DEF line heater 1', 'AdBlue-slangevarme 1'],
      [4342, 'DEF line heater 2', 'AdBlue-slangevarme 2'],
      [4343, 'DEF line heater 2', 'AdBlue-slangevarme 2'],
      [4344, 'DEF line heater 3', 'AdBlue-slangevarme 3'],
      [4345, 'DEF line heater 3', 'AdBlue-slangevarme 3'],
      [4356, 'DEF line heater 3', 'AdBlue-slangevarme 3'],
      [4346, 'DEF line heater 4', 'AdBlue-slangevarme 4'],
      [4347, 'DEF line heater 4', 'AdBlue-slangevarme 4'],
    ],
    part: { en: 'the heated DEF line', da: 'den opvarmede AdBlue-slange' },
    type: HEATER,
    location: 'def',
    severity: 'medium',
    faults: [
      {
        fmis: [3, 5, 7, ...BELOW_NORMAL],
        en: [
          'The heating wire in the DEF line is broken',
          'If several lines have codes, check their shared fuse and relay.',
          'Open the line’s plug and look for crystals and green pins.',
          'Measure the line’s resistance while bending its ends. If it is open, replace the line.',
        ],
        da: [
          'Varmetråden i AdBlue-slangen er knækket',
          'Er der koder på flere slanger, så kontrollér den fælles sikring og relæet.',
          'Åbn slangens stik, og se efter krystaller og irrede ben.',
          'Mål slangens modstand, mens enderne bøjes. Er den afbrudt, så skift slangen.',
        ],
      },
      {
        fmis: ABOVE_NORMAL,
        en: [
          'The DEF line heater draws too much current or stays on',
          'Measure its current with a clamp meter, commanded on and off.',
          'If it stays on, swap the relay. If it draws too much, measure the line against the maker’s value.',
        ],
        da: [
          'AdBlue-slangevarmen trækker for meget strøm eller slår ikke fra',
          'Mål strømmen med tangamperemeter, både slået til og fra.',
          'Slår den ikke fra, så byt relæet. Trækker den for meget, så sammenlign slangens modstand med producentens værdi.',
        ],
      },
    ],
  },
  {
    names: [
      [5491, 'DEF line heater relay', 'Relæ til AdBlue-slangevarme'],
      [5746, 'DEF pump heater relay', 'Relæ til AdBlue-pumpevarme'],
    ],
    part: { en: 'the DEF heater relay', da: 'relæet til AdBlue-varmen' },
    type: RELAY,
    location: 'def',
    severity: 'medium',
    faults: [
      {
        en: [
          'The DEF heater relay is corroded or stuck',
          'Check the fuse and look for water in the relay box.',
          'Run the heater test and measure that the relay’s output switches on and off.',
        ],
        da: [
          'Relæet til AdBlue-varmen er irret eller hænger',
          'Kontrollér sikringen, og se efter vand i relæboksen.',
          'Kør varmetesten, og mål, at relæets udgang slår til og fra.',
        ],
      },
    ],
  },
  {
    names: [
      [5745, 'DEF dosing unit heater', 'Varme i AdBlue-doseringsenhed'],
      [5706, 'DEF pump heater', 'Varme i AdBlue-pumpe'],
    ],
    part: { en: 'the DEF pump heater', da: 'AdBlue-pumpens varmelegeme' },
    type: HEATER,
    location: 'def',
    severity: 'medium',
    faults: [
      FROZEN_DEF,
      {
        fmis: ABOVE_NORMAL,
        en: [
          'The DEF pump heater stays on',
          'Measure with a clamp meter whether it draws current when commanded off.',
          'Swap the heater relay and check its output wire for a short to supply.',
        ],
        da: [
          'AdBlue-pumpens varme slår ikke fra',
          'Mål med tangamperemeter, om den trækker strøm, når den er slået fra.',
          'Byt varmerelæet, og kontrollér udgangsledningen for kortslutning til plus.',
        ],
      },
    ],
  },
  {
    names: [[6802, 'DEF system frozen', 'AdBlue-anlæg frosset']],
    part: { en: 'the DEF heating', da: 'AdBlue-opvarmningen' },
    type: MONITOR,
    location: 'def',
    severity: 'medium',
    faults: [FROZEN_DEF],
  },
  {
    names: [
      [4337, 'DEF doser temperature', 'Temperatur i AdBlue-doseringsenhed'],
      [5798, 'DEF dosing unit heater temperature', 'Varmetemperatur i AdBlue-doseringsenhed'],
    ],
    part: { en: 'the dosing unit’s temperature sensor', da: 'doseringsenhedens temperaturføler' },
    type: TEMPERATURE_SENSOR,
    location: 'def',
    severity: 'medium',
    faults: [
      {
        fmis: ABOVE_NORMAL,
        en: [
          'The DEF dosing unit is getting too hot',
          'Look for an exhaust leak or missing heat shield beside it.',
          'Check its coolant or DEF return flow, and that its heater switches off.',
        ],
        da: [
          'AdBlue-doseringsenheden bliver for varm',
          'Se efter en utæt udstødning eller et manglende varmeskjold ved enheden.',
          'Kontrollér flowet af kølervæske eller retur-AdBlue, og at varmen slår fra.',
        ],
      },
    ],
  },
  {
    names: [
      [3362, 'DEF supply lines', 'AdBlue-tilførsel'],
      [5392, 'DEF pump loss of prime', 'AdBlue-pumpe suger ikke'],
      [5485, 'DEF pump orifice flow', 'Flow gennem AdBlue-pumpens drøvling'],
    ],
    part: { en: 'the DEF supply', da: 'AdBlue-forsyningen' },
    type: MONITOR,
    location: 'def',
    severity: 'medium',
    faults: [DEF_SUCTION_FAULT],
  },
  {
    names: [[4375, 'DEF pump drive', 'Styresignal til AdBlue-pumpe']],
    part: { en: 'the DEF pump', da: 'AdBlue-pumpen' },
    type: ACTUATOR,
    location: 'def',
    severity: 'medium',
    faults: [{ ...DEF_SUCTION_FAULT, fmis: [2, 7, ...ABOVE_NORMAL, CONDITION_PRESENT] }],
  },
  {
    names: [[4334, 'DEF pressure', 'AdBlue-tryk']],
    part: { en: 'the DEF pressure sensor', da: 'AdBlue-trykføleren' },
    type: PRESSURE_SENSOR,
    location: 'def',
    severity: 'medium',
    faults: [
      {
        fmis: BELOW_NORMAL,
        en: [
          'A blocked filter or a leak keeps the DEF pressure low',
          'Check DEF level and look for white leak marks on the lines.',
          'Change the pump filter and check the suction line for air leaks.',
          'Run the pressure test and see whether the doser drips.',
        ],
        da: [
          'Et stoppet filter eller en lækage holder AdBlue-trykket nede',
          'Kontrollér AdBlue-standen, og se efter hvide lækagespor på slangerne.',
          'Skift pumpefilteret, og kontrollér sugeslangen for falsk luft.',
          'Kør tryktesten, og se, om dysen drypper.',
        ],
      },
      {
        fmis: ABOVE_NORMAL,
        en: [
          'The DEF return line is blocked',
          'Look for kinks and ice in the return line.',
          'Flush the return fitting and its orifice with warm demineralised water.',
          'Check that the pressure falls after shutdown.',
        ],
        da: [
          'AdBlue-returslangen er stoppet',
          'Se efter knæk og is i returslangen.',
          'Skyl returstudsen og dens drøvling med varmt demineraliseret vand.',
          'Kontrollér, at trykket falder, når motoren er standset.',
        ],
      },
      {
        fmis: [2, 3],
        en: [
          'DEF or frost has damaged the pressure sensor in the dosing unit',
          'With the system purged, the reading should be zero or ambient pressure.',
          '{inspection}',
          'Measure 5 V and ground at the unit. If both are sound, the sensor inside has failed.',
        ],
        da: [
          'AdBlue eller frost har skadet trykføleren i doseringsenheden',
          'Med tømt anlæg skal værdien vise nul eller atmosfæretryk.',
          '{inspection}',
          'Mål 5 V og stel ved enheden. Er begge i orden, er den indbyggede føler defekt.',
        ],
      },
    ],
  },
  {
    names: [
      [5394, 'DEF dosing valve', 'AdBlue-doseringsventil'],
      [3361, 'DEF dosing unit', 'AdBlue-doseringsenhed'],
    ],
    part: { en: 'the DEF doser', da: 'AdBlue-dysen' },
    type: SOLENOID,
    location: 'def',
    severity: 'medium',
    faults: [
      {
        fmis: [7, ...BELOW_NORMAL, CONDITION_PRESENT],
        en: [
          'Crystals are blocking or jamming the DEF doser',
          'Remove the doser and dissolve the crystals in warm demineralised water.',
          'Clear deposits from its port in the exhaust.',
          'Run the dosing test into a measuring cup: check amount, spray and dripping.',
        ],
        da: [
          'AdBlue-dysen er tilstoppet af krystaller eller hænger',
          'Afmontér dysen, og opløs krystallerne i varmt demineraliseret vand.',
          'Rens aflejringer ud af åbningen i udstødningen.',
          'Kør doseringstesten i et målebæger: kontrollér mængde, forstøvning og dryp.',
        ],
      },
      {
        fmis: [2, 4, 5],
        en: [
          'Heat or leaking DEF has damaged the doser’s plug or coil',
          'Open the plug and look for crystals, green pins and melted insulation.',
          'Measure the coil against the maker’s value, and to the housing.',
          'Measure both wires to the control unit for a break and a short to ground.',
        ],
        da: [
          'Varme eller udsivet AdBlue har skadet dysens stik eller spole',
          'Åbn stikket, og se efter krystaller, irrede ben og smeltet isolering.',
          'Sammenlign spolens modstand med producentens værdi, og mål for afledning til huset.',
          'Mål begge ledninger til styreenheden for brud og kortslutning til stel.',
        ],
      },
    ],
  },
  {
    names: [
      [4376, 'DEF reverting valve', 'AdBlue-omskifterventil'],
      [4374, 'DEF pump speed', 'Omdrejninger på AdBlue-pumpe'],
    ],
    part: { en: 'the DEF pump unit', da: 'AdBlue-pumpeenheden' },
    type: ACTUATOR,
    location: 'def',
    severity: 'medium',
    faults: [
      {
        fmis: [2, 7, ...BELOW_NORMAL, CONDITION_PRESENT],
        en: [
          'Crystals or ice are jamming the DEF pump unit',
          'Let it thaw and change its filter.',
          'Run the pump test: it should build pressure, then empty the lines at shutdown.',
        ],
        da: [
          'Krystaller eller is blokerer AdBlue-pumpeenheden',
          'Lad den tø op, og skift filteret.',
          'Kør pumpetesten: den skal bygge tryk op og tømme slangerne ved stop.',
        ],
      },
      {
        fmis: [4],
        en: [
          'DEF in the pump unit’s plug is shorting the circuit',
          'Open the plug and look for moisture and crystals.',
          'With both ends unplugged, measure the control wire to ground.',
          'If the wiring is sound, measure the winding in the unit.',
        ],
        da: [
          'AdBlue i pumpeenhedens stik kortslutter kredsløbet',
          'Åbn stikket, og se efter fugt og krystaller.',
          'Mål styreledningen til stel med begge ender frakoblet.',
          'Er ledningerne i orden, så mål viklingen i enheden.',
        ],
      },
    ],
  },
  {
    names: [[3360, 'DEF control unit', 'AdBlue-styreenhed']],
    part: { en: 'the DEF control unit', da: 'AdBlue-styreenheden' },
    type: CONTROLLER,
    location: 'def',
    severity: 'medium',
    fmisBySeverity: { high: [12] },
    faults: [
      {
        fmis: [2, ...NETWORK],
        en: [
          'The DEF control unit is losing power or CAN contact',
          'Check its fuse and relay, and its feed at the battery box.',
          'Open its plug and look for DEF that has crept along the wires.',
          'Measure supply and ground under load, and about 60 Ω across CAN with power off.',
        ],
        da: [
          'AdBlue-styreenheden mister strøm eller CAN-forbindelse',
          'Kontrollér sikring, relæ og forsyningen ved batterikassen.',
          'Åbn stikket, og se efter AdBlue, der er krøbet langs ledningerne.',
          'Mål forsyning og stel under belastning og ca. 60 Ω over CAN med strømmen afbrudt.',
        ],
      },
    ],
  },
  {
    names: [[5245, 'Low DEF warning', 'Advarsel om lav AdBlue-stand']],
    part: { en: 'the DEF level', da: 'AdBlue-standen' },
    type: MONITOR,
    location: 'def',
    severity: 'medium',
    faults: [
      {
        en: [
          'The DEF tank is low enough to start the warning before a derate',
          'Fill the tank and leave the ignition on for a minute.',
          'If the warning stays, compare the live level with the real one and check the float.',
        ],
        da: [
          'AdBlue-standen er så lav, at advarslen før momentbegrænsning er startet',
          'Fyld tanken, og lad tændingen stå på i et minut.',
          'Bliver advarslen stående, så sammenlign livedata med den faktiske stand, og kontrollér svømmeren.',
        ],
      },
    ],
  },
];
