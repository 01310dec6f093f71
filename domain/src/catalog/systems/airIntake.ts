import { BUS_DEVICE, MONITOR } from '../componentTypes/electronics';
import { ACTUATOR, RELAY, SOLENOID } from '../componentTypes/outputs';
import {
  ANALOG_SENSOR,
  POSITION_SENSOR,
  PRESSURE_SENSOR,
  SPEED_SENSOR,
  TEMPERATURE_SENSOR,
} from '../componentTypes/sensors';
import {
  ABOVE_NORMAL,
  BELOW_NORMAL,
  CONDITION_PRESENT,
  DRIFTED,
  ERRATIC,
  OUT_OF_RANGE,
} from '../failureModes';
import { type Component, type Fault } from '../types';

const BLOCKED_AIR_FILTER: Fault = {
  fmis: [...ABOVE_NORMAL, CONDITION_PRESENT],
  en: [
    'A blocked or wet air filter',
    'Inspect the filter and pre-cleaner for dust, water and snow.',
    'Check the intake for a collapsed hose.',
  ],
  da: [
    'Tilstoppet eller vådt luftfilter',
    'Efterse filter og forudskiller for støv, vand og sne.',
    'Kontrollér indsugningen for en sammenklappet slange.',
  ],
};

const JAMMED_VANES: Fault = {
  fmis: [2, 7, 10],
  en: [
    'Soot is jamming the turbo’s vane mechanism',
    'Run the actuator’s travel test.',
    'With the engine cold, remove the actuator and move the lever: it must go freely from stop to stop.',
    'If it binds, the turbo needs repair. If it is free, calibrate or replace the actuator.',
  ],
  da: [
    'Sod blokerer turboens ledeskovle',
    'Kør aktuatorens vandringstest.',
    'Afmontér aktuatoren med kold motor, og bevæg armen: den skal gå let fra stop til stop.',
    'Går den trægt, skal turboen repareres. Går den let, så kalibrér eller skift aktuatoren.',
  ],
};

const FAILED_TURBO_ACTUATOR: Fault = {
  fmis: [9, 11, 12],
  en: [
    'The turbo actuator has lost power or its electronics have failed',
    'Check its fuse, and the plug for coolant and heat damage.',
    'Measure supply and ground under load, and about 60 Ω across CAN with power off.',
    'If all are sound, check that the vanes move freely, then replace and calibrate it.',
  ],
  da: [
    'Turboaktuatoren har mistet strøm, eller elektronikken er defekt',
    'Kontrollér sikringen, og se efter kølervæske og varmeskader i stikket.',
    'Mål forsyning og stel under belastning og ca. 60 Ω over CAN med strømmen afbrudt.',
    'Er alt i orden, så kontrollér, at ledeskovlene går let, og skift og kalibrér aktuatoren.',
  ],
};

const HOT_EXHAUST: Fault = {
  fmis: ABOVE_NORMAL,
  en: [
    'Too little air for the fuel is overheating the exhaust',
    'Reduce the load and check the air filter.',
    'Pressure-test the charge air system and check boost.',
    'Check exhaust back pressure and the injectors.',
  ],
  da: [
    'For lidt luft til brændstofmængden overopheder udstødningen',
    'Sænk belastningen, og kontrollér luftfilteret.',
    'Trykprøv ladeluftsystemet, og kontrollér ladetrykket.',
    'Kontrollér udstødningsmodtryk og injektorer.',
  ],
};

const FAILED_COLD_START_AID: Fault = {
  fmis: [2, 7, CONDITION_PRESENT],
  en: [
    'The cold start aid does not switch as commanded',
    'Check its fuse and cable terminals for heat damage.',
    'Measure its current during preheating. If it never switches off, disconnect the battery: it is a fire risk.',
  ],
  da: [
    'Koldstartshjælpen slår ikke til og fra, som den skal',
    'Kontrollér sikring og kabelsko for varmeskader.',
    'Mål strømmen under forvarmning. Slår den aldrig fra, så afbryd batteriet: der er brandfare.',
  ],
};

export const AIR_INTAKE: readonly Component[] = [
  {
    names: [
      [102, 'Boost pressure', 'Ladetryk'],
      [3563, 'Intake manifold pressure', 'Tryk i indsugningsmanifold'],
      [106, 'Intake air pressure', 'Indsugningstryk'],
      [1127, 'Turbo 1 boost pressure', 'Ladetryk, turbo 1'],
      [1128, 'Turbo 2 boost pressure', 'Ladetryk, turbo 2'],
      [3340, 'Charge air cooler inlet pressure', 'Tryk før ladeluftkøler'],
      [5321, 'Boost pressure monitor', 'Overvågning af ladetryk'],
    ],
    part: { en: 'the boost pressure sensor', da: 'ladetryksføleren' },
    type: PRESSURE_SENSOR,
    location: 'engine',
    severity: 'medium',
    fmisBySeverity: { high: [0] },
    faults: [
      {
        fmis: BELOW_NORMAL,
        en: [
          'A leak in the charge air hoses or cooler',
          'Check the air filter, and look for oil streaks at hoses and clamps.',
          'Pressure-test the charge air system.',
          'Look for exhaust leaks before the turbo, and test its actuator and the EGR valve.',
        ],
        da: [
          'Lækage i ladeluftslanger eller ladeluftkøler',
          'Kontrollér luftfilteret, og se efter oliestriber ved slanger og spændebånd.',
          'Trykprøv ladeluftsystemet.',
          'Se efter udstødningslækager før turboen, og test dens aktuator og EGR-ventilen.',
        ],
      },
      {
        fmis: ABOVE_NORMAL,
        en: [
          'The turbo’s vanes or wastegate are stuck in the boost position',
          'With the engine off, compare boost with barometric pressure to rule out the sensor.',
          'Check the actuator’s hose and linkage.',
          'Run the turbo actuator through its full travel.',
        ],
        da: [
          'Turboens ledeskovle eller wastegate hænger i stillingen for fuldt tryk',
          'Sammenlign ladetryk og barometertryk med standset motor for at udelukke føleren.',
          'Kontrollér aktuatorens slange og trækstang.',
          'Kør turboaktuatoren gennem hele vandringen.',
        ],
      },
      {
        fmis: [2, 10],
        en: [
          'Soot is clogging the boost pressure sensor',
          'With the engine off, it should match barometric pressure, or read zero if relative.',
          'Remove the sensor and clean it and its port.',
          'Blip the throttle: the value should respond at once. If not, test turbo and hoses.',
        ],
        da: [
          'Sod har tilstoppet ladetryksføleren',
          'Med standset motor skal den vise barometertrykket, eller nul ved relativ måling.',
          'Afmontér føleren, og rens den og kanalen.',
          'Giv et gasstød: værdien skal reagere straks. Test ellers turbo og slanger.',
        ],
      },
      {
        fmis: [3, 4],
        en: [
          'A chafed wire or loose plug at the boost sensor on the intake manifold',
          '{inspection}',
          'Measure 5 V and ground. An intake temperature code as well points to their shared ground.',
          'Watch the signal, 0.5 to 4.5 V, while moving the harness.',
        ],
        da: [
          'Gennemslidt ledning eller løst stik ved ladetryksføleren på indsugningsmanifolden',
          '{inspection}',
          'Mål 5 V og stel. Er der også en kode for indsugningstemperatur, peger det på fælles stel.',
          'Følg signalet, 0,5 til 4,5 V, mens ledningsnettet bevæges.',
        ],
      },
    ],
  },
  {
    names: [
      [105, 'Intake manifold temperature', 'Temperatur i indsugningsmanifold'],
      [1131, 'Intake manifold 2 temperature', 'Temperatur i indsugningsmanifold 2'],
      [1132, 'Intake manifold 3 temperature', 'Temperatur i indsugningsmanifold 3'],
      [2630, 'Charge air cooler outlet temperature', 'Temperatur efter ladeluftkøler'],
    ],
    part: { en: 'the charge air temperature sensor', da: 'ladelufttemperaturføleren' },
    type: TEMPERATURE_SENSOR,
    location: 'engine',
    severity: 'low',
    fmisBySeverity: { critical: [0], high: [16], medium: [15] },
    faults: [
      {
        fmis: ABOVE_NORMAL,
        en: [
          'Too little cooling air is passing the charge air cooler',
          'Take the load off and let the engine idle down.',
          'Remove any winter cover and clean between the coolers.',
          'Check that the fan engages and that the EGR valve shuts.',
        ],
        da: [
          'Der går for lidt køleluft gennem ladeluftkøleren',
          'Tag belastningen af, og lad motoren køle ned i tomgang.',
          'Fjern et eventuelt vinterdækken, og rens mellem kølerne.',
          'Kontrollér, at ventilatoren kobler til, og at EGR-ventilen lukker.',
        ],
      },
    ],
  },
  {
    names: [[5285, 'Charge air cooler efficiency', 'Ladeluftkølerens virkningsgrad']],
    part: { en: 'the charge air cooler', da: 'ladeluftkøleren' },
    type: MONITOR,
    location: 'engine',
    severity: 'medium',
    faults: [
      {
        fmis: [7, ...BELOW_NORMAL, CONDITION_PRESENT],
        en: [
          'The charge air cooler is clogged outside or oily inside',
          'With the engine off, clean the fins and check fan and shroud.',
          'Compare temperatures before and after the cooler under load, and look for oil in it.',
        ],
        da: [
          'Ladeluftkøleren er stoppet udvendigt eller fyldt med olie',
          'Rens lamellerne med standset motor, og kontrollér ventilator og skærm.',
          'Sammenlign temperaturen før og efter køleren under belastning, og se efter olie i den.',
        ],
      },
    ],
  },
  {
    names: [
      [172, 'Intake air temperature', 'Indsugningstemperatur'],
      [1172, 'Turbo inlet temperature', 'Temperatur før turbo'],
      [2629, 'Turbo outlet air temperature', 'Lufttemperatur efter turbo'],
    ],
    part: { en: 'the intake air temperature sensor', da: 'indsugningstemperaturføleren' },
    type: TEMPERATURE_SENSOR,
    location: 'engine',
    severity: 'low',
    fmisBySeverity: { medium: ABOVE_NORMAL },
    faults: [
      {
        fmis: ABOVE_NORMAL,
        en: [
          'The engine is drawing hot air or breathing through a restriction',
          'Check the air filter, and that the intake duct is connected to outside air.',
          'Look for exhaust leaks near the intake and for charge air leaks.',
        ],
        da: [
          'Motoren suger varm luft eller har en indsnævret indsugning',
          'Kontrollér luftfilteret, og at indsugningskanalen henter luft udefra.',
          'Se efter udstødningslækager nær indsugningen og efter ladeluftlækager.',
        ],
      },
    ],
  },
  {
    names: [[107, 'Air filter restriction', 'Undertryk ved luftfilter']],
    part: { en: 'the air filter pressure sensor', da: 'luftfilterets trykføler' },
    type: PRESSURE_SENSOR,
    location: 'engine',
    severity: 'low',
    fmisBySeverity: { medium: ABOVE_NORMAL },
    faults: [BLOCKED_AIR_FILTER],
  },
  {
    names: [[1176, 'Turbo inlet pressure', 'Tryk før turbo']],
    part: { en: 'the turbo inlet pressure sensor', da: 'trykføleren før turboen' },
    type: PRESSURE_SENSOR,
    location: 'engine',
    severity: 'low',
    fmisBySeverity: { medium: BELOW_NORMAL },
    faults: [{ ...BLOCKED_AIR_FILTER, fmis: BELOW_NORMAL }],
  },
  {
    names: [[132, 'Intake air mass flow', 'Indsuget luftmasse']],
    part: { en: 'the air mass sensor', da: 'luftmassemåleren' },
    type: ANALOG_SENSOR,
    location: 'engine',
    severity: 'medium',
    faults: [
      {
        en: [
          'A dirty air mass sensor or an air leak after it',
          'Check the air filter and all hoses after the sensor.',
          'Inspect the element for oil and dust without touching it.',
          'Compare requested and actual air mass with the EGR valve shut.',
        ],
        da: [
          'Snavset luftmassemåler eller falsk luft efter den',
          'Kontrollér luftfilteret og alle slanger efter måleren.',
          'Efterse elementet for olie og støv uden at røre det.',
          'Sammenlign ønsket og faktisk luftmasse med lukket EGR-ventil.',
        ],
      },
    ],
  },
  {
    names: [[108, 'Barometric pressure', 'Barometertryk']],
    part: { en: 'the barometric sensor', da: 'barometerføleren' },
    type: PRESSURE_SENSOR,
    location: 'engine',
    severity: 'low',
    faults: [
      {
        fmis: [2, 10, ...OUT_OF_RANGE, ...DRIFTED],
        en: [
          'The barometric sensor’s vent is blocked, or it has drifted',
          'With the engine off, compare with absolute boost pressure: about 100 kPa at sea level.',
          'Clean the vent. The sensor may be inside the control unit.',
        ],
        da: [
          'Barometerfølerens åbning er stoppet, eller den måler skævt',
          'Sammenlign med absolut ladetryk ved standset motor: ca. 100 kPa ved havoverfladen.',
          'Rens åbningen. Føleren kan sidde inde i styreenheden.',
        ],
      },
      {
        fmis: [4],
        en: [
          'The barometric sensor is shorted or has lost its 5 V',
          'Look for other 5 V sensor codes, which point to a shared supply.',
          'If the sensor is external, unplug it and measure 5 V and the signal wire to ground.',
          'If it is inside the control unit, look there for water.',
        ],
        da: [
          'Barometerføleren er kortsluttet eller mangler 5 V',
          'Se efter koder på andre 5 V-følere: det peger på en fælles forsyning.',
          'Er føleren ekstern, så træk stikket, og mål 5 V og signalledningen til stel.',
          'Sidder den i styreenheden, så se efter vand dér.',
        ],
      },
    ],
  },
  {
    names: [[171, 'Outside air temperature', 'Udetemperatur']],
    part: { en: 'the outside temperature sensor', da: 'udetemperaturføleren' },
    type: TEMPERATURE_SENSOR,
    location: 'chassis',
    severity: 'low',
    faults: [
      {
        fmis: [2],
        en: [
          'The outside temperature sensor is warmed by the engine or has drifted',
          'After a night’s standstill, compare it with intake and coolant temperature.',
          'Check that it sits in free air, clear of sun and engine heat.',
          'Clean its plug.',
        ],
        da: [
          'Udetemperaturføleren påvirkes af motorvarme eller måler skævt',
          'Sammenlign med indsugnings- og kølervæsketemperatur efter en nats stilstand.',
          'Kontrollér, at den sidder i fri luft, væk fra sol og motorvarme.',
          'Rens stikket.',
        ],
      },
      {
        fmis: [3, 5],
        en: [
          'A broken wire to the outside temperature sensor',
          'Find the sensor in the mirror or behind the bumper and look for damage.',
          'Measure its resistance: infinite means that it is broken.',
          'Check the wires where they flex, as in the door hinge.',
        ],
        da: [
          'Knækket ledning til udetemperaturføleren',
          'Find føleren i spejlet eller bag kofangeren, og se efter skader.',
          'Mål modstanden: uendelig betyder, at den er afbrudt.',
          'Kontrollér ledningerne, hvor de bøjer, f.eks. ved dørhængslet.',
        ],
      },
    ],
  },
  {
    names: [[4490, 'Intake air humidity', 'Luftfugtighed i indsugning']],
    part: { en: 'the humidity sensor', da: 'luftfugtighedsføleren' },
    type: ANALOG_SENSOR,
    location: 'engine',
    severity: 'low',
    faults: [
      {
        en: [
          'The humidity sensor is wet or dirty',
          'Look for water in the air filter housing.',
          'Dry the sensor and compare its reading with the day’s humidity.',
        ],
        da: [
          'Luftfugtighedsføleren er våd eller snavset',
          'Se efter vand i luftfilterhuset.',
          'Tør føleren, og sammenlign målingen med dagens luftfugtighed.',
        ],
      },
    ],
  },
  {
    names: [[641, 'Variable turbo (VGT) actuator', 'Aktuator til variabel turbo (VGT)']],
    part: { en: 'the turbo actuator', da: 'turboaktuatoren' },
    type: BUS_DEVICE,
    location: 'engine',
    severity: 'medium',
    faults: [
      JAMMED_VANES,
      FAILED_TURBO_ACTUATOR,
      {
        fmis: ABOVE_NORMAL,
        en: [
          'The turbo actuator is overheating',
          'Once cool, check the coolant level and the actuator’s coolant lines.',
          'Look for exhaust leaks and missing heat shields beside it.',
        ],
        da: [
          'Turboaktuatoren bliver for varm',
          'Kontrollér kølervæskestanden og aktuatorens kølerør, når motoren er kold.',
          'Se efter udstødningslækager og manglende varmeskjolde ved den.',
        ],
      },
    ],
  },
  {
    names: [
      [2795, 'Turbo actuator position', 'Turboaktuatorens position'],
      [2633, 'Turbo vane position', 'Position for turboens ledeskovle'],
    ],
    part: { en: 'the turbo actuator', da: 'turboaktuatoren' },
    type: BUS_DEVICE,
    location: 'engine',
    severity: 'medium',
    faults: [{ ...JAMMED_VANES, fmis: [2, 7, 10, ...OUT_OF_RANGE] }, FAILED_TURBO_ACTUATOR],
  },
  {
    names: [
      [5421, 'Turbo wastegate', 'Wastegate på turbo'],
      [5401, 'Turbine bypass actuator', 'Aktuator til turbinebypass'],
    ],
    part: { en: 'the wastegate actuator', da: 'wastegate-aktuatoren' },
    type: ACTUATOR,
    location: 'engine',
    severity: 'medium',
    faults: [
      {
        en: [
          'The wastegate is seized or its control hose leaks',
          'Check the hose and linkage.',
          'Command the actuator and watch the rod make its full travel.',
        ],
        da: [
          'Wastegaten sidder fast, eller styreslangen er utæt',
          'Kontrollér slange og trækstang.',
          'Aktivér aktuatoren, og se, at stangen går hele vandringen.',
        ],
      },
    ],
  },
  {
    names: [[103, 'Turbo speed', 'Turboomdrejninger']],
    part: { en: 'the turbo speed sensor', da: 'turboens omdrejningsføler' },
    type: SPEED_SENSOR,
    location: 'engine',
    severity: 'medium',
    fmisBySeverity: { high: [0] },
    faults: [
      {
        fmis: ABOVE_NORMAL,
        en: [
          'A boost leak or blocked air filter is making the turbo overspeed',
          'Check the air filter and pressure-test the charge air system.',
          'Test the turbo actuator and inspect the compressor wheel.',
        ],
        da: [
          'En ladeluftlækage eller et stoppet luftfilter får turboen til at løbe for hurtigt',
          'Kontrollér luftfilteret, og trykprøv ladeluftsystemet.',
          'Test turboaktuatoren, og efterse kompressorhjulet.',
        ],
      },
      {
        fmis: BELOW_NORMAL,
        en: [
          'The turbo is dragging or gets too little exhaust',
          'With the engine off, check that the wheel spins freely without touching the housing.',
          'Look for leaks before the turbo, test its actuator, then measure the speed sensor.',
        ],
        da: [
          'Turboen går tungt eller får for lidt udstødning',
          'Kontrollér med standset motor, at hjulet drejer frit uden at røre huset.',
          'Se efter lækager før turboen, test aktuatoren, og mål derefter omdrejningsføleren.',
        ],
      },
      {
        fmis: ERRATIC,
        en: [
          'Heat or oil has damaged the turbo speed sensor or its cable',
          'With the turbo cold, check the cable for melting and the sensor for oil and rub marks.',
          'Check the turbo shaft for play, then watch the speed rise smoothly under load.',
        ],
        da: [
          'Varme eller olie har skadet turboens omdrejningsføler eller dens kabel',
          'Se med kold turbo efter smeltet kabel og efter olie og slidmærker på føleren.',
          'Kontrollér turboakslen for slør, og se, om omdrejningerne stiger jævnt under belastning.',
        ],
      },
    ],
  },
  {
    names: [
      [3464, 'Intake throttle control', 'Styring af indsugningsspjæld'],
      [5419, 'Intake throttle actuator', 'Aktuator til indsugningsspjæld'],
    ],
    part: { en: 'the intake throttle', da: 'indsugningsspjældet' },
    type: ACTUATOR,
    location: 'engine',
    severity: 'medium',
    faults: [
      {
        en: [
          'Soot or ice is jamming the intake throttle',
          'With the ignition off, remove the hose and inspect the flap.',
          'Clean flap and bore, and check that it springs back.',
          'Run its travel test and position learning.',
        ],
        da: [
          'Sod eller is blokerer indsugningsspjældet',
          'Tag slangen af med tændingen slået fra, og efterse spjældet.',
          'Rens spjæld og hus, og kontrollér, at det fjedrer tilbage.',
          'Kør vandringstest og positionsindlæring.',
        ],
      },
      {
        fmis: [3],
        en: [
          'A wire to the intake throttle motor is open or shorted to supply',
          '{inspection}',
          'Measure the motor’s resistance at the throttle, then from the control unit’s plug.',
          'With both ends unplugged, check the motor wires for stray voltage.',
        ],
        da: [
          'En ledning til spjældmotoren er afbrudt eller kortsluttet til plus',
          '{inspection}',
          'Mål motorens modstand ved spjældet og derefter fra styreenhedens stik.',
          'Kontrollér motorledningerne for fremmed spænding med begge ender frakoblet.',
        ],
      },
    ],
  },
  {
    names: [
      [51, 'Intake throttle position', 'Indsugningsspjældets position'],
      [3673, 'Intake throttle 2 position', 'Position for indsugningsspjæld 2'],
    ],
    part: { en: 'the throttle position sensor', da: 'spjældets positionsføler' },
    type: POSITION_SENSOR,
    location: 'engine',
    severity: 'medium',
    faults: [
      {
        fmis: [7],
        en: [
          'Soot keeps the intake throttle from reaching its position',
          'With the ignition off, clean flap and bore.',
          'Run its travel test and position learning.',
        ],
        da: [
          'Sod forhindrer indsugningsspjældet i at nå sin position',
          'Rens spjæld og hus med tændingen slået fra.',
          'Kør vandringstest og positionsindlæring.',
        ],
      },
    ],
  },
  {
    names: [
      [1209, 'Exhaust manifold pressure', 'Udstødningsmodtryk'],
      [131, 'Exhaust back pressure', 'Udstødningsmodtryk'],
    ],
    part: { en: 'the exhaust pressure sensor', da: 'udstødningstryksføleren' },
    type: PRESSURE_SENSOR,
    location: 'engine',
    severity: 'medium',
    faults: [
      {
        fmis: [2, 10, ...BELOW_NORMAL],
        en: [
          'Carbon is blocking the pipe to the exhaust pressure sensor',
          'With the engine off, compare with barometric and boost pressure.',
          'Remove the pipe, clear it and its port, and check it for cracks.',
          'If the offset remains, replace the sensor.',
        ],
        da: [
          'Koks har tilstoppet røret til udstødningstryksføleren',
          'Sammenlign med barometertryk og ladetryk ved standset motor.',
          'Afmontér røret, rens det og studsen, og se efter revner.',
          'Er afvigelsen der stadig, så skift føleren.',
        ],
      },
      {
        fmis: [4],
        en: [
          'Heat has shorted the exhaust pressure sensor or its wires',
          'Look for melted insulation near manifold and EGR cooler.',
          'Measure 5 V with the sensor unplugged and connected.',
          'Measure the signal wire to ground.',
        ],
        da: [
          'Varme har kortsluttet udstødningstryksføleren eller dens ledninger',
          'Se efter smeltet isolering ved manifold og EGR-køler.',
          'Mål 5 V med føleren frakoblet og tilsluttet.',
          'Mål signalledningen til stel.',
        ],
      },
      {
        fmis: ABOVE_NORMAL,
        en: [
          'A shut exhaust flap, stuck turbo vanes or a blocked filter',
          'Check that the exhaust brake flap opens fully.',
          'Read DPF differential pressure and run the turbo actuator test.',
        ],
        da: [
          'Lukket udstødningsspjæld, hængende ledeskovle eller stoppet filter',
          'Kontrollér, at udstødningsbremsens spjæld åbner helt.',
          'Aflæs partikelfilterets differenstryk, og kør testen af turboaktuatoren.',
        ],
      },
    ],
  },
  {
    names: [
      [649, 'Exhaust flap control', 'Styring af udstødningsspjæld'],
      [5626, 'Exhaust flap', 'Udstødningsspjæld'],
      [5543, 'Exhaust brake', 'Udstødningsbremse'],
    ],
    part: { en: 'the exhaust flap actuator', da: 'udstødningsspjældets aktuator' },
    type: ACTUATOR,
    location: 'exhaust',
    severity: 'medium',
    faults: [
      {
        en: [
          'Rust or soot has seized the exhaust flap',
          'With the exhaust cold, check that flap and linkage move freely.',
          'Check the actuator’s air or power supply and run its travel test.',
        ],
        da: [
          'Rust eller sod har sat udstødningsspjældet fast',
          'Kontrollér med kold udstødning, at spjæld og trækstang går let.',
          'Kontrollér aktuatorens luft- eller strømforsyning, og kør vandringstesten.',
        ],
      },
    ],
  },
  {
    names: [[173, 'Exhaust gas temperature', 'Udstødningstemperatur']],
    part: { en: 'the exhaust temperature sensor', da: 'udstødningstemperaturføleren' },
    type: TEMPERATURE_SENSOR,
    location: 'exhaust',
    severity: 'medium',
    fmisBySeverity: { high: [0, 16] },
    faults: [HOT_EXHAUST],
  },
  {
    names: [[2789, 'Calculated turbine inlet temperature', 'Beregnet temperatur før turbine']],
    part: { en: 'the turbine inlet temperature', da: 'temperaturen før turbinen' },
    type: MONITOR,
    location: 'exhaust',
    severity: 'medium',
    fmisBySeverity: { high: [0, 16] },
    faults: [HOT_EXHAUST],
  },
  {
    names: [
      [729, 'Intake air heater', 'Indsugningsforvarmer'],
      [676, 'Glow plug relay', 'Gløderelæ'],
    ],
    part: { en: 'the cold start relay', da: 'koldstartsrelæet' },
    type: RELAY,
    location: 'engine',
    severity: 'low',
    faults: [FAILED_COLD_START_AID],
  },
  {
    names: [[626, 'Cold start aid', 'Koldstartshjælp']],
    part: { en: 'the cold start aid’s valve or relay', da: 'koldstartshjælpens ventil eller relæ' },
    type: SOLENOID,
    location: 'engine',
    severity: 'low',
    faults: [FAILED_COLD_START_AID],
  },
  {
    names: [[3667, 'Air shutoff valve', 'Nødstopspjæld i indsugning']],
    part: { en: 'the air shutoff valve', da: 'nødstopspjældet' },
    type: ACTUATOR,
    location: 'engine',
    severity: 'high',
    faults: [
      {
        fmis: [2, 7, CONDITION_PRESENT],
        en: [
          'The emergency air shutoff has tripped or is stuck',
          'Find out why it closed: overspeed, gas in the air or the emergency switch.',
          'Inspect the charge air hoses, reset the flap and test its position switch.',
        ],
        da: [
          'Nødstopspjældet er udløst eller hænger',
          'Find ud af, hvorfor det lukkede: overomdrejninger, gas i luften eller nødstop.',
          'Efterse ladeluftslangerne, nulstil spjældet, og test dets positionskontakt.',
        ],
      },
    ],
  },
  {
    names: [[5625, 'Exhaust flap position', 'Udstødningsspjældets position']],
    part: { en: 'the exhaust flap’s position sensor', da: 'udstødningsspjældets positionsføler' },
    type: POSITION_SENSOR,
    location: 'exhaust',
    severity: 'medium',
    faults: [
      {
        fmis: [7],
        en: [
          'The exhaust flap binds before it reaches its position',
          'With the exhaust cold, free the flap’s shaft and linkage.',
          'Run its travel test and position learning.',
        ],
        da: [
          'Udstødningsspjældet går trægt og når ikke sin position',
          'Gør spjældets aksel og trækstang gangbare med kold udstødning.',
          'Kør vandringstest og positionsindlæring.',
        ],
      },
    ],
  },
];
