import { type SymptomGuideDefinition } from '../types';

export const COOLING_GUIDES: readonly SymptomGuideDefinition[] = [
  {
    id: 'engine-overheats',
    severity: 'critical',
    rules: [
      'overheat',
      'overheat engine|coolant',
      'temperature high',
      'engine|coolant hot',
      'temperature high|warning engine|coolant',
      'fan not|fault',
    ],
    context: 'hill coolant steam',
    en: {
      title: 'Engine overheats',
      cause: 'Too little coolant, or too little air through the radiator.',
      checkFirst: [
        'Stop and let the engine cool; never open the cap while it is hot.',
        'Check the coolant level and the drive belt.',
        'Clean the radiator pack, also between the coolers.',
        'Check that the fan engages as the temperature rises.',
      ],
      alternatives: [
        {
          cause: 'The thermostat does not open, or the water pump is worn.',
          checkFirst: [
            'Compare the top and bottom hose temperatures with an infrared thermometer.',
            'Test the thermostat in hot water, and inspect the pump impeller.',
          ],
        },
      ],
    },
    da: {
      title: 'Motoren bliver for varm',
      cause: 'For lidt kølevæske eller for lidt luft gennem køleren.',
      checkFirst: [
        'Stands, og lad motoren køle af; åbn aldrig dækslet, mens den er varm.',
        'Tjek kølevæskestand og rem.',
        'Rens kølerpakken, også mellem kølerne.',
        'Tjek, at blæseren kobler ind, når temperaturen stiger.',
      ],
      alternatives: [
        {
          cause: 'Termostaten åbner ikke, eller vandpumpen er slidt.',
          checkFirst: [
            'Sammenlign temperaturen på øverste og nederste slange med et IR-termometer.',
            'Test termostaten i varmt vand, og efterse pumpehjulet.',
          ],
        },
      ],
    },
  },
  {
    id: 'coolant-loss',
    severity: 'high',
    rules: [
      'coolant leak|low|consume|warning|empty',
      'water leak|consume',
      'water low engine',
      'coolant level low',
      'coolant sink',
    ],
    context: 'engine level hose',
    en: {
      title: 'Losing coolant',
      cause: 'A leak at a hose, the radiator, the water pump or the pressure cap.',
      checkFirst: [
        'Top up with the engine cold, and look for dried coolant marks.',
        'Test the pressure cap.',
        "Pressure-test the system cold, and check the pump's weep hole and the heater hoses.",
      ],
      alternatives: [
        {
          cause: 'An internal leak in the EGR cooler, air compressor or head gasket.',
          checkFirst: [
            'Look for coolant in the EGR pipe, air tanks and oil.',
            'Test for combustion gas in the expansion tank.',
          ],
        },
      ],
    },
    da: {
      title: 'Mister kølevæske',
      cause: 'En utæthed ved en slange, køleren, vandpumpen eller trykdækslet.',
      checkFirst: [
        'Fyld op med kold motor, og se efter indtørrede spor af kølevæske.',
        'Test trykdækslet.',
        'Trykprøv systemet koldt, og tjek pumpens drænhul og varmeslangerne.',
      ],
      alternatives: [
        {
          cause: 'En indvendig lækage i EGR-køler, luftkompressor eller toppakning.',
          checkFirst: [
            'Se efter kølevæske i EGR-rør, lufttanke og olie.',
            'Test for forbrændingsgas i ekspansionsbeholderen.',
          ],
        },
      ],
    },
  },
  {
    id: 'oil-coolant-mixing',
    severity: 'high',
    rules: ['coolant milky', 'milky', 'coolantInOil', 'oil coolant mixed', 'oil milky'],
    context: 'engine',
    en: {
      title: 'Oil and coolant are mixing',
      cause: 'A leaking oil cooler.',
      checkFirst: [
        'Check both the dipstick and the expansion tank; do not run the engine on milky oil.',
        'Pressure-test the oil cooler, and the gearbox or retarder cooler if fitted.',
        'After the repair, change the oil and flush the cooling system.',
      ],
      alternatives: [
        {
          cause: 'A failed head gasket or liner seal.',
          checkFirst: ['Pressurise the cooling system with the sump off and see where it drips.'],
        },
      ],
    },
    da: {
      title: 'Olie og kølevæske er blandet',
      cause: 'En utæt oliekøler.',
      checkFirst: [
        'Tjek både oliepind og ekspansionsbeholder; kør ikke med mælket olie.',
        'Trykprøv oliekøleren og en eventuel gear- eller retarderkøler.',
        'Skift olie, og skyl kølesystemet efter reparationen.',
      ],
      alternatives: [
        {
          cause: 'Defekt toppakning eller foringstætning.',
          checkFirst: ['Sæt tryk på kølesystemet med bundkarret af, og se, hvor det drypper.'],
        },
      ],
    },
  },
  {
    id: 'coolant-pressurised',
    severity: 'high',
    rules: ['coolant bubble|pressure', 'headGasket'],
    context: 'hose hard',
    en: {
      title: 'Bubbles or excess pressure in the coolant',
      cause: 'Combustion gas enters the coolant through the head gasket or EGR cooler.',
      checkFirst: [
        'With the engine cold, check the level and test the cap.',
        'Test for combustion gas in the expansion tank.',
        'Pressure-test the EGR cooler on its own.',
      ],
      alternatives: [
        {
          cause: "The air compressor's head gasket leaks.",
          checkFirst: ['See whether the bubbles stop when the compressor unloads.'],
        },
      ],
    },
    da: {
      title: 'Bobler eller overtryk i kølesystemet',
      cause: 'Der kommer forbrændingsgas i kølevæsken gennem toppakningen eller EGR-køleren.',
      checkFirst: [
        'Tjek standen og test dækslet med kold motor.',
        'Test for forbrændingsgas i ekspansionsbeholderen.',
        'Trykprøv EGR-køleren for sig.',
      ],
      alternatives: [
        {
          cause: 'Luftkompressorens toppakning er utæt.',
          checkFirst: ['Se, om boblerne stopper, når kompressoren aflaster.'],
        },
      ],
    },
  },
  {
    id: 'coolant-diluted',
    severity: 'medium',
    rules: ['frostProtection aboveLimit|belowLimit|low|not'],
    context: 'coolant',
    en: {
      title: 'Poor frost protection',
      cause: 'The coolant has been topped up with plain water, often because of a leak.',
      checkFirst: [
        'Measure again with a refractometer, on a cold engine.',
        'Ask how often it is topped up, and pressure-test the system.',
        'Drain some off and add concentrate of the same specification; run it warm and measure again.',
      ],
      alternatives: [
        {
          cause: 'The coolant is too old, or two types have been mixed.',
          checkFirst: ['Look for sludge or a wrong colour; if so, flush and refill the system.'],
        },
      ],
    },
    da: {
      title: 'Dårlig frostsikring',
      cause: 'Der er efterfyldt med rent vand, ofte på grund af en utæthed.',
      checkFirst: [
        'Mål igen med refraktometer på kold motor.',
        'Spørg, hvor tit der efterfyldes, og trykprøv systemet.',
        'Tap noget af, og fyld koncentrat af samme type på; kør motoren varm, og mål igen.',
      ],
      alternatives: [
        {
          cause: 'Kølervæsken er for gammel, eller to typer er blandet.',
          checkFirst: ['Se efter slam eller forkert farve; skyl i så fald systemet, og fyld ny væske på.'],
        },
      ],
    },
  },
  {
    id: 'engine-runs-cold',
    severity: 'low',
    rules: ['engine temperature low|not', 'engine hot not', 'temperature low'],
    context: 'cold',
    en: {
      title: 'Engine does not reach temperature',
      cause: 'The thermostat is stuck open.',
      checkFirst: [
        'Feel the top hose after a cold start: it should stay cold until the thermostat opens.',
        'Compare the gauge with an infrared thermometer.',
        'Replace the thermostat and its seal.',
      ],
      alternatives: [
        {
          cause: 'The fan is engaged all the time.',
          checkFirst: ['Compare fan speed with demand in live data.'],
        },
      ],
    },
    da: {
      title: 'Motoren bliver ikke varm',
      cause: 'Termostaten står åben.',
      checkFirst: [
        'Mærk på den øverste slange efter koldstart: den skal være kold, til termostaten åbner.',
        'Sammenlign måleren med et IR-termometer.',
        'Skift termostaten og dens pakning.',
      ],
      alternatives: [
        {
          cause: 'Blæseren er koblet ind hele tiden.',
          checkFirst: ['Sammenlign blæserens omdrejninger med det ønskede i livedata.'],
        },
      ],
    },
  },
  {
    id: 'fan-always-on',
    severity: 'low',
    rules: ['fan frequent|noise|stuck|whine'],
    context: 'engine coolant',
    en: {
      title: 'Cooling fan runs all the time',
      cause: 'The fan clutch has lost its control signal and defaults to full drive.',
      checkFirst: [
        "Check the fan clutch's plug and cable, or its air supply.",
        'Look for an implausible coolant, intake or air-conditioning pressure value in live data.',
        'Command the fan off with a diagnostic tool.',
      ],
      alternatives: [
        {
          cause: 'The fan clutch has seized.',
          checkFirst: ['With the engine stopped and the key out, check whether a viscous fan turns by hand.'],
        },
      ],
    },
    da: {
      title: 'Blæseren kører hele tiden',
      cause: 'Blæserkoblingen har mistet styresignalet og går derfor på fuld kraft.',
      checkFirst: [
        'Tjek blæserkoblingens stik og ledning eller dens luftforsyning.',
        'Se efter en usandsynlig værdi for kølevæske, indsugning eller klimatryk i livedata.',
        'Kobl blæseren fra med testeren.',
      ],
      alternatives: [
        {
          cause: 'Blæserkoblingen har sat sig fast.',
          checkFirst: ['Tjek med stoppet motor og nøglen ude, om en viskoblæser kan drejes med hånden.'],
        },
      ],
    },
  },
];
