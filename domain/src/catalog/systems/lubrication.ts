import { DATA_VALUE, MONITOR } from '../componentTypes/electronics';
import { ACTUATOR, SOLENOID } from '../componentTypes/outputs';
import { LEVEL_SENSOR, PRESSURE_SENSOR, SPEED_SENSOR, TEMPERATURE_SENSOR } from '../componentTypes/sensors';
import { ABOVE_NORMAL, BELOW_NORMAL, CONDITION_PRESENT, OUT_OF_RANGE } from '../failureModes';
import { type Component } from '../types';

export const LUBRICATION: readonly Component[] = [
  {
    names: [[100, 'Engine oil pressure', 'Motorolietryk']],
    part: { en: 'the oil pressure sensor', da: 'olietryksføleren' },
    type: PRESSURE_SENSOR,
    location: 'engine',
    severity: 'medium',
    fmisBySeverity: { critical: [1, 18], high: [17] },
    faults: [
      {
        fmis: BELOW_NORMAL,
        en: [
          'Too little or diluted oil, so the pressure cannot build',
          'Stop the engine. Check the oil level and look for leaks.',
          'Smell the dipstick for diesel and look for coolant in the oil.',
          'Cut the oil filter open and look for metal.',
          'If the oil is fine, measure the pressure with a mechanical gauge before driving.',
        ],
        da: [
          'For lidt eller fortyndet olie, så trykket ikke kan bygges op',
          'Stop motoren. Kontrollér oliestanden, og se efter lækager.',
          'Lugt efter diesel på pinden, og se efter kølervæske i olien.',
          'Skær oliefilteret op, og se efter metal.',
          'Er olien i orden, så mål trykket med manometer, før der køres.',
        ],
      },
      {
        fmis: BELOW_NORMAL,
        en: [
          'A stuck relief valve, blocked pickup or worn bearings',
          'Check the oil pump’s relief valve for sticking.',
          'Drop the sump and inspect the pickup strainer and its seal.',
          'Inspect a main and a big-end bearing.',
        ],
        da: [
          'Hængende overtryksventil, stoppet sugesi eller slidte lejer',
          'Kontrollér, om oliepumpens overtryksventil hænger.',
          'Tag bundkarret af, og efterse sugesien og dens pakning.',
          'Efterse et hovedleje og et plejlstangsleje.',
        ],
      },
      {
        fmis: ABOVE_NORMAL,
        en: [
          'Oil that is too thick, or a relief valve stuck shut',
          'Check the oil grade and whether the code sets only when cold.',
          'Measure the pressure warm with a mechanical gauge, then inspect the relief valve.',
        ],
        da: [
          'For tyk olie eller en overtryksventil, der hænger lukket',
          'Kontrollér olietypen, og om koden kun kommer ved kold motor.',
          'Mål trykket med manometer ved varm motor, og efterse derefter overtryksventilen.',
        ],
      },
    ],
  },
  {
    names: [
      [98, 'Engine oil level', 'Motoroliestand'],
      [1380, 'Oil level, remote reservoir', 'Oliestand i ekstern beholder'],
    ],
    part: { en: 'the oil level sensor', da: 'oliestandsføleren' },
    type: LEVEL_SENSOR,
    location: 'engine',
    severity: 'low',
    fmisBySeverity: { critical: [1], high: [18, 0], medium: [17, 15, 16] },
    faults: [
      {
        fmis: BELOW_NORMAL,
        en: [
          'Oil lost through a leak or by consumption',
          'Park level, wait ten minutes, check the level and top up.',
          'Look for leaks at the filter, sump and turbo lines.',
          'Look for oil in the charge air pipes and at the breather.',
        ],
        da: [
          'Olietab på grund af lækage eller forbrug',
          'Parkér plant, vent ti minutter, kontrollér standen, og fyld op.',
          'Se efter lækager ved filter, bundkar og turborør.',
          'Se efter olie i ladeluftrørene og ved udluftningen.',
        ],
      },
      {
        fmis: ABOVE_NORMAL,
        en: [
          'Overfilling, or diesel or coolant in the oil',
          'Check the level and ask whether oil was just added.',
          'Smell for diesel and look for grey emulsion. Do not run the engine if you find either.',
        ],
        da: [
          'Der er fyldt for meget på, eller der er diesel eller kølervæske i olien',
          'Kontrollér standen, og spørg, om der lige er fyldt olie på.',
          'Lugt efter diesel, og se efter grå emulsion. Start ikke motoren, hvis du finder en af delene.',
        ],
      },
    ],
  },
  {
    names: [[175, 'Engine oil temperature', 'Motorolietemperatur']],
    part: { en: 'the oil temperature sensor', da: 'olietemperaturføleren' },
    type: TEMPERATURE_SENSOR,
    location: 'engine',
    severity: 'low',
    fmisBySeverity: { critical: [0], high: [15, 16] },
    faults: [
      {
        fmis: ABOVE_NORMAL,
        en: [
          'The oil is not being cooled enough',
          'Take the load off and let it cool, then check oil and coolant levels.',
          'If the coolant is hot too, start with radiator and fan.',
          'Measure the temperature before and after the oil cooler, and test its thermostat.',
        ],
        da: [
          'Olien bliver ikke kølet nok',
          'Tag belastningen af, lad motoren køle af, og kontrollér olie- og kølervæskestand.',
          'Er kølervæsken også for varm, så begynd med køler og ventilator.',
          'Mål temperaturen før og efter oliekøleren, og test dens termostat.',
        ],
      },
    ],
  },
  {
    names: [[99, 'Oil filter restriction', 'Trykfald over oliefilter']],
    part: { en: 'the oil filter pressure sensor', da: 'oliefilterets trykføler' },
    type: PRESSURE_SENSOR,
    location: 'engine',
    severity: 'low',
    fmisBySeverity: { high: [0, 16], medium: [15] },
    faults: [
      {
        fmis: ABOVE_NORMAL,
        en: [
          'A blocked oil filter',
          'Check the hours since the last service, and change oil and filter.',
          'Cut the old filter open and look for metal and sludge.',
        ],
        da: [
          'Tilstoppet oliefilter',
          'Kontrollér timerne siden sidste service, og skift olie og filter.',
          'Skær det gamle filter op, og se efter metal og slam.',
        ],
      },
    ],
  },
  {
    names: [
      [4811, 'Piston cooling oil pressure', 'Olietryk til stempelkøling'],
      [104, 'Turbo oil pressure', 'Olietryk til turbo'],
    ],
    part: { en: 'the pressure sensor in the oil gallery', da: 'trykføleren i oliekanalen' },
    type: PRESSURE_SENSOR,
    location: 'engine',
    severity: 'medium',
    fmisBySeverity: { critical: [1], high: [17, 18] },
    faults: [
      {
        fmis: BELOW_NORMAL,
        en: [
          'The oil feed to this gallery is restricted',
          'Stop the engine and check the oil level.',
          'Measure main oil pressure with a gauge: if it is low too, start there.',
          'Check the feed’s valve, pipe and jets for blockage and leaks.',
        ],
        da: [
          'Olietilførslen til kanalen er begrænset',
          'Stop motoren, og kontrollér oliestanden.',
          'Mål hovedolietrykket med manometer: er det også lavt, så begynd dér.',
          'Kontrollér tilførslens ventil, rør og dyser for tilstopning og lækage.',
        ],
      },
    ],
  },
  {
    names: [
      [4812, 'Piston cooling valve', 'Ventil til stempelkøling'],
      [4813, 'Oil thermostat valve', 'Olietermostatventil'],
      [1265, 'Oil burn valve', 'Ventil til olieafbrænding'],
    ],
    part: { en: 'the oil control valve', da: 'oliereguleringsventilen' },
    type: SOLENOID,
    location: 'engine',
    severity: 'medium',
    faults: [
      {
        en: [
          'Sludge is making {part} stick',
          'Check the oil’s level and condition.',
          'Command the valve and watch that oil pressure or temperature responds.',
          'Remove the valve and check its strainer and spool.',
        ],
        da: [
          'Slam får {part} til at hænge',
          'Kontrollér oliestanden og oliens tilstand.',
          'Aktivér ventilen, og se, om olietryk eller olietemperatur reagerer.',
          'Afmontér ventilen, og kontrollér si og glider.',
        ],
      },
    ],
  },
  {
    names: [[3589, 'Oil priming pump', 'Forsmørepumpe']],
    part: { en: 'the oil priming pump', da: 'forsmørepumpen' },
    type: ACTUATOR,
    location: 'engine',
    severity: 'medium',
    faults: [
      {
        fmis: [2, 7, ...BELOW_NORMAL, CONDITION_PRESENT],
        en: [
          'The priming pump builds no oil pressure before starting',
          'Check oil level and the pump’s fuse and relay.',
          'Run the pump and watch that oil pressure rises. If not, check its suction line and check valve.',
        ],
        da: [
          'Forsmørepumpen bygger ikke olietryk op før start',
          'Kontrollér oliestanden og pumpens sikring og relæ.',
          'Kør pumpen, og se, om olietrykket stiger. Kontrollér ellers sugeledning og kontraventil.',
        ],
      },
    ],
  },
  {
    names: [
      [101, 'Crankcase pressure', 'Krumtaphustryk'],
      [153, 'Crankcase pressure', 'Krumtaphustryk'],
    ],
    part: { en: 'the crankcase pressure sensor', da: 'krumtaphusets trykføler' },
    type: PRESSURE_SENSOR,
    location: 'engine',
    severity: 'low',
    fmisBySeverity: { high: [0], medium: [15, 16] },
    faults: [
      {
        fmis: ABOVE_NORMAL,
        en: [
          'A blocked or frozen crankcase breather',
          'Check the breather hose for kinks and ice, and change the breather filter.',
          'Measure blow-by. If it is high, isolate turbo and air compressor before suspecting the pistons.',
        ],
        da: [
          'Tilstoppet eller frosset krumtaphusudluftning',
          'Kontrollér udluftningsslangen for knæk og is, og skift udluftningsfilteret.',
          'Mål gennemblæsningen. Er den høj, så udeluk turbo og kompressor, før stemplerne mistænkes.',
        ],
      },
      {
        fmis: [2],
        en: [
          'Oil or ice in the crankcase pressure sensor’s port',
          'With the engine off, the reading should be zero or ambient pressure.',
          'Remove the sensor and clear oil emulsion from its port.',
          'Check the breather filter and that the filler cap seals.',
        ],
        da: [
          'Olie eller is i kanalen til krumtaphusets trykføler',
          'Med standset motor skal værdien vise nul eller atmosfæretryk.',
          'Afmontér føleren, og rens kanalen for olieemulsion.',
          'Kontrollér udluftningsfilteret, og at påfyldningsdækslet er tæt.',
        ],
      },
      {
        fmis: [4],
        en: [
          'Oil in the crankcase pressure sensor’s plug is shorting the signal',
          'Open the plug at the breather housing and clean out oil.',
          'Measure the 5 V supply with the sensor unplugged and connected.',
          'Measure the signal wire to ground where it crosses the valve cover.',
        ],
        da: [
          'Olie i stikket til krumtaphusets trykføler kortslutter signalet',
          'Åbn stikket ved udluftningshuset, og rens det for olie.',
          'Mål 5 V-forsyningen med føleren frakoblet og tilsluttet.',
          'Mål signalledningen til stel, hvor den krydser ventildækslet.',
        ],
      },
    ],
  },
  {
    names: [[5396, 'Crankcase ventilation hose', 'Slange til krumtaphusventilation']],
    part: { en: 'the crankcase ventilation', da: 'krumtaphusventilationen' },
    type: MONITOR,
    location: 'engine',
    severity: 'low',
    faults: [
      {
        en: [
          'A crankcase ventilation hose is off or split',
          'Follow the hoses from the oil separator to the intake and refit loose ones.',
          'Check that filler cap, dipstick and separator lid seal.',
        ],
        da: [
          'En slange til krumtaphusventilationen er faldet af eller revnet',
          'Følg slangerne fra olieudskilleren til indsugningen, og sæt løse slanger på.',
          'Kontrollér, at påfyldningsdæksel, oliepind og udskillerens låg er tætte.',
        ],
      },
    ],
  },
  {
    names: [[5444, 'Crankcase oil separator speed', 'Omdrejninger på olieudskiller']],
    part: { en: 'the oil separator’s speed sensor', da: 'olieudskillerens omdrejningsføler' },
    type: SPEED_SENSOR,
    location: 'engine',
    severity: 'medium',
    faults: [
      {
        fmis: [...BELOW_NORMAL, 7],
        en: [
          'The oil separator’s rotor is dragging or its oil jet is blocked',
          'Listen for the rotor spinning down after shutdown.',
          'Check that it turns freely and that the drive jet is clear.',
        ],
        da: [
          'Olieudskillerens rotor går tungt, eller drivdysen er stoppet',
          'Lyt efter, om rotoren løber ud, når motoren standses.',
          'Kontrollér, at den drejer frit, og at drivdysen er åben.',
        ],
      },
    ],
  },
  {
    names: [[1378, 'Oil change interval', 'Olieskiftinterval']],
    part: { en: 'the service counter', da: 'servicetælleren' },
    type: DATA_VALUE,
    location: 'engine',
    severity: 'low',
    faults: [
      {
        fmis: [...OUT_OF_RANGE, CONDITION_PRESENT],
        en: [
          'An oil change is due, or the counter was not reset',
          'Compare hours and distance with the last oil change.',
          'Change oil and filter if due, then reset the counter.',
        ],
        da: [
          'Det er tid til olieskift, eller tælleren er ikke nulstillet',
          'Sammenhold timer og kilometer med sidste olieskift.',
          'Skift olie og filter, hvis det er tid, og nulstil tælleren.',
        ],
      },
    ],
  },
];
