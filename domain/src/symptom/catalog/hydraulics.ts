import { type SymptomGuideDefinition } from '../types';

export const HYDRAULICS_GUIDES: readonly SymptomGuideDefinition[] = [
  {
    id: 'hydraulics-weak',
    severity: 'medium',
    rules: [
      'hydraulics|boom slow|low',
      'hydraulics|boom power|pressure low|not',
      'boom|hydraulics lift not|slow|low',
      'hydraulics slow|low hot',
      'hydraulics|boom slow|low oil hot',
      'excavator slow',
      'excavator slow|low oil hot',
      'hydraulics belowLimit',
    ],
    context: 'hill pump',
    en: {
      title: 'Hydraulics are slow or weak',
      cause: 'The pump gets too little oil, or a relief valve opens early.',
      checkFirst: [
        'Check the oil level, the filter indicator and that the engine reaches full speed.',
        'Time each function, to see whether one or all are slow.',
        'Measure the pilot, standby and maximum pressures.',
      ],
      alternatives: [
        {
          cause: 'A worn pump, especially if it gets worse as the oil warms.',
          checkFirst: ['Measure pump flow and case drain flow with the oil hot.'],
        },
      ],
    },
    da: {
      title: 'Hydraulikken er langsom eller svag',
      cause: 'Pumpen får for lidt olie, eller en overtryksventil åbner for tidligt.',
      checkFirst: [
        'Tjek oliestand og filterindikator, og at motoren når fulde omdrejninger.',
        'Tag tid på hver funktion for at se, om én eller alle er langsomme.',
        'Mål servo-, standby- og maksimaltryk.',
      ],
      alternatives: [
        {
          cause: 'En slidt pumpe, især hvis det bliver værre med varm olie.',
          checkFirst: ['Mål pumpens flow og lækolie med varm olie.'],
        },
      ],
    },
  },
  {
    id: 'hydraulics-dead',
    severity: 'medium',
    rules: ['hydraulics not|dead|fault', 'boom not|dead|stuck', 'boom|hydraulics move not'],
    context: 'excavator',
    en: {
      title: 'No hydraulic functions',
      cause: 'The pilot circuit is locked out by the safety lever, seat switch or its solenoid.',
      checkFirst: [
        'Check the oil level and the hydraulic lock switch.',
        'Check the fuse, and the lever and seat switch signals; never bridge them.',
        'Measure the pilot pressure with the lever in the working position.',
      ],
      alternatives: [
        {
          cause: "The pump's drive coupling has failed.",
          checkFirst: [
            'With the engine stopped, inspect the coupling and look for fragments in the housing.',
          ],
        },
      ],
    },
    da: {
      title: 'Hydraulikken virker ikke',
      cause: 'Servokredsen er spærret af sikkerhedsarmen, sædekontakten eller dens magnetventil.',
      checkFirst: [
        'Tjek oliestanden og hydraulikkens spærrekontakt.',
        'Tjek sikringen og signalerne fra arm og sæde; lus dem aldrig.',
        'Mål servotrykket med armen i arbejdsstilling.',
      ],
      alternatives: [
        {
          cause: 'Pumpens drivkobling er gået.',
          checkFirst: ['Efterse koblingen med stoppet motor, og se efter stumper i huset.'],
        },
      ],
    },
  },
  {
    id: 'hydraulics-overheat',
    severity: 'high',
    rules: ['hydraulics hot|overheat', 'hydraulics oil hot|overheat', 'hydraulics temperature high|warning'],
    context: 'oil',
    en: {
      title: 'Hydraulic oil overheats',
      cause: 'A blocked oil cooler, or oil that flows constantly over a relief valve.',
      checkFirst: [
        'Stop working, and check the oil level.',
        'Clean the cooler and check its fan.',
        'Check that no lever or auxiliary circuit is stuck on.',
        'Look for a valve that is hotter than the rest with an infrared thermometer.',
      ],
      alternatives: [
        {
          cause: 'Internal leakage in a pump or motor, or a cooler bypass stuck open.',
          checkFirst: ['Measure case drain flow, and the temperature drop over the cooler.'],
        },
      ],
    },
    da: {
      title: 'Hydraulikolien bliver for varm',
      cause: 'Stoppet oliekøler eller olie, der hele tiden løber over en overtryksventil.',
      checkFirst: [
        'Stands arbejdet, og tjek oliestanden.',
        'Rens køleren, og tjek blæseren.',
        'Tjek, at intet håndtag eller udtag står fast indkoblet.',
        'Led efter en ventil, der er varmere end de andre, med et IR-termometer.',
      ],
      alternatives: [
        {
          cause: 'Indvendig lækage i en pumpe eller motor, eller kølerens omløbsventil står åben.',
          checkFirst: ['Mål lækolien og temperaturfaldet over køleren.'],
        },
      ],
    },
  },
  {
    id: 'cylinder-drifts',
    severity: 'high',
    rules: ['boom|hydraulics sink', 'boom hold not', 'boom sink slow|overnight|hill'],
    context: 'hill',
    en: {
      title: 'Boom or cylinder sinks',
      cause: 'Oil leaks past the load-holding valve, control valve or piston seal.',
      checkFirst: [
        'Keep people from under the load, and lower it before loosening anything.',
        'Look for external leaks, and measure the drift over five minutes with warm oil.',
        'With the load supported and the pressure released, inspect the holding and port relief valves for dirt.',
      ],
      alternatives: [
        {
          cause: 'A worn piston seal or scored cylinder.',
          checkFirst: ["Do a bypass test at the end of the stroke by the maker's procedure."],
        },
      ],
    },
    da: {
      title: 'Bommen eller cylinderen synker',
      cause: 'Der siver olie forbi lastholdeventil, styreventil eller stempelpakning.',
      checkFirst: [
        'Hold folk væk under lasten, og sænk den, før du løsner noget.',
        'Se efter udvendige lækager, og mål, hvor meget den synker på fem minutter med varm olie.',
        'Efterse lastholde- og chokventiler for snavs med lasten understøttet og trykket taget af.',
      ],
      alternatives: [
        {
          cause: 'Slidt stempelpakning eller ridset cylinder.',
          checkFirst: ['Lav en lækagetest i endestilling efter fabrikantens anvisning.'],
        },
      ],
    },
  },
  {
    id: 'hydraulic-leak',
    severity: 'high',
    rules: [
      'hydraulics|boom leak',
      'hydraulics|boom oil leak',
      'hydraulics hose leak|damage|blown',
      'hydraulics oil low|consume',
    ],
    context: 'hose',
    en: {
      title: 'Hydraulic leak',
      cause: 'A chafed hose, a loose fitting or a worn rod seal.',
      checkFirst: [
        'Lower the equipment, stop the engine and release the pressure.',
        'Search with cardboard, never by hand: oil injected under the skin needs hospital treatment at once.',
        'Replace the hose or seal, and remove the cause of chafing.',
        'Check the rod for scores and top up the oil.',
      ],
      alternatives: [
        {
          cause: 'Pressure peaks from a faulty relief valve burst hoses repeatedly.',
          checkFirst: ["Measure the circuit's maximum pressure against its specification."],
        },
      ],
    },
    da: {
      title: 'Hydrauliklækage',
      cause: 'En gennemslidt slange, en løs fitting eller en slidt stangtætning.',
      checkFirst: [
        'Sænk redskabet, stop motoren, og tag trykket af.',
        'Søg med et stykke pap, aldrig med hånden: olie under huden kræver hospital med det samme.',
        'Skift slangen eller tætningen, og fjern årsagen til sliddet.',
        'Tjek stempelstangen for ridser, og fyld olie på.',
      ],
      alternatives: [
        {
          cause: 'Trykspidser fra en defekt overtryksventil sprænger slanger igen og igen.',
          checkFirst: ['Mål kredsens maksimaltryk, og sammenlign med specifikationen.'],
        },
      ],
    },
  },
  {
    id: 'hydraulic-pump-noise',
    severity: 'high',
    rules: [
      'hydraulics whine|noise|squeal|bubble|milky|knock',
      'hydraulics oil bubble|milky|water',
      'hydraulics pump whine|noise|squeal',
      'pump whine|noise',
    ],
    context: 'pump',
    en: {
      title: 'Hydraulic pump whines or the oil foams',
      cause: 'The pump cavitates or draws air, which soon destroys it.',
      checkFirst: [
        'Stop, and check the oil level and that the suction valve is open.',
        'Look at the oil: foam is air, and a milky colour is water.',
        'Check the suction hose and clamps, the strainer and the tank breather.',
      ],
      alternatives: [
        {
          cause: 'The pump is already damaged.',
          checkFirst: ['Cut the return filter open and look for brass or steel.'],
        },
      ],
    },
    da: {
      title: 'Hydraulikpumpen hyler, eller olien skummer',
      cause: 'Pumpen kaviterer eller suger luft, og det ødelægger den hurtigt.',
      checkFirst: [
        'Stands, og tjek oliestanden, og at sugehanen er åben.',
        'Se på olien: skum er luft, og mælket farve er vand.',
        'Tjek sugeslange og spændebånd, sugesi og tankens udluftning.',
      ],
      alternatives: [
        {
          cause: 'Pumpen er allerede skadet.',
          checkFirst: ['Skær returfilteret op, og se efter messing eller stål.'],
        },
      ],
    },
  },
  {
    id: 'hydraulics-jerk',
    severity: 'medium',
    rules: ['hydraulics|boom jerk|vibration|rough'],
    context: 'lift',
    en: {
      title: 'Hydraulic movements are jerky',
      cause: 'Air in the oil or unsteady pilot pressure.',
      checkFirst: [
        'Check the oil level and look for foam.',
        'Grease the pins and slide pads.',
        'Warm the oil and run the cylinder slowly through its stroke without load.',
        'Measure the pilot pressure while operating.',
      ],
      alternatives: [
        {
          cause: 'A sticking spool or load-holding valve, or a worn joystick.',
          checkFirst: ['Check that the joystick signal is smooth, then inspect the valve.'],
        },
      ],
    },
    da: {
      title: 'Hydraulikken går i ryk',
      cause: 'Luft i olien eller ustabilt servotryk.',
      checkFirst: [
        'Tjek oliestanden, og se efter skum.',
        'Smør bolte og glideklodser.',
        'Varm olien op, og kør cylinderen langsomt helt ud og ind uden last.',
        'Mål servotrykket under betjening.',
      ],
      alternatives: [
        {
          cause: 'En glider eller lastholdeventil hænger, eller joysticket er slidt.',
          checkFirst: ['Tjek, at joystickets signal er jævnt, og efterse derefter ventilen.'],
        },
      ],
    },
  },
];
