import { type SymptomGuideDefinition } from '../types';

export const ENGINE_GUIDES: readonly SymptomGuideDefinition[] = [
  {
    id: 'engine-no-crank',
    severity: 'medium',
    rules: [
      'crank not|dead|fault|slow',
      'start click',
      'crank click',
      'start not crank not',
      'start dead',
      'start not click|dead',
      'key not|dead|click',
    ],
    context: 'click battery dead',
    en: {
      title: 'Engine does not crank',
      cause: 'Flat batteries or a bad connection, so the voltage collapses when the starter engages.',
      checkFirst: [
        'Check the isolator switch, and that the gear lever and PTO are in neutral.',
        'Clean and tighten the battery terminals and the earth strap.',
        'Measure each battery while cranking: below about 9.6 V on a 12 V battery means charge and load-test it.',
        'Measure the voltage drop over the starter cables while cranking: more than 0.5 V is too much.',
      ],
      alternatives: [
        {
          cause: 'The starter relay, solenoid or starter motor has failed.',
          checkFirst: [
            "Check for voltage on the solenoid's control terminal with the key at start.",
            'If it is there and the batteries hold, bench-test the starter.',
          ],
        },
      ],
    },
    da: {
      title: 'Motoren tørner ikke',
      cause:
        'Flade batterier eller en dårlig forbindelse, så spændingen falder, når starteren går i indgreb.',
      checkFirst: [
        'Tjek hovedafbryderen, og at gear og PTO står i neutral.',
        'Rens og spænd polsko og stelkabel.',
        'Mål hvert batteri under start: under ca. 9,6 V på et 12 V-batteri skal det lades og belastningstestes.',
        'Mål spændingsfaldet over startkablerne under start: over 0,5 V er for meget.',
      ],
      alternatives: [
        {
          cause: 'Startrelæ, startspole eller startmotor er defekt.',
          checkFirst: [
            'Mål, om der er spænding på startspolens styreledning med nøglen på start.',
            'Er der det, og holder batterierne, så test starteren på bænk.',
          ],
        },
      ],
    },
  },
  {
    id: 'engine-no-start',
    severity: 'medium',
    rules: ['start not', 'noStart', 'start fault', 'crank start not', 'start not fuel'],
    context: 'engine fuel',
    en: {
      title: 'Engine cranks but will not start',
      cause: 'Fuel is not reaching the injectors: an empty tank, a blocked filter or air in the system.',
      checkFirst: [
        'Check the fuel level in the tank itself, and look for an immobiliser symbol.',
        'Drain the water separator and work the hand primer until it is firm.',
        'Replace the fuel filters if their age is unknown, then bleed.',
        'Compare actual and demanded rail pressure while cranking; never loosen a high-pressure pipe to check.',
      ],
      alternatives: [
        {
          cause: 'The control unit has no engine speed signal or no supply.',
          checkFirst: [
            'See whether live data shows engine speed while cranking.',
            "Check the control unit's fuses and the crank and cam sensor plugs.",
          ],
        },
        {
          cause: 'An injector leaks back so much that rail pressure cannot build.',
          checkFirst: ['Measure the return flow of each injector while cranking.'],
        },
      ],
    },
    da: {
      title: 'Motoren tørner, men vil ikke starte',
      cause: 'Der kommer ikke brændstof frem til dyserne: tom tank, stoppet filter eller luft i systemet.',
      checkFirst: [
        'Tjek brændstofstanden i selve tanken, og se efter et startspærresymbol.',
        'Tøm vandudskilleren, og pump med håndpumpen, til den er hård.',
        'Skift brændstoffiltrene, hvis alderen er ukendt, og luft ud.',
        'Sammenlign faktisk og ønsket railtryk under start; løsn aldrig et højtryksrør for at tjekke.',
      ],
      alternatives: [
        {
          cause: 'Styreboksen mangler omdrejningssignal eller forsyning.',
          checkFirst: [
            'Se, om livedata viser omdrejninger under start.',
            'Tjek styreboksens sikringer og stikkene til krumtap- og knastsensor.',
          ],
        },
        {
          cause: 'En dyse har så stort returløb, at railtrykket ikke kan bygges op.',
          checkFirst: ['Mål returmængden fra hver dyse under start.'],
        },
      ],
    },
  },
  {
    id: 'engine-hard-start',
    severity: 'low',
    rules: ['start hard|slow|low', 'start cold', 'start cold hard|slow|low|not', 'noStart cold'],
    context: 'overnight crank frost',
    en: {
      title: 'Hard to start when cold',
      cause: 'The preheating does not work, or the engine cranks too slowly.',
      checkFirst: [
        'Load-test the batteries and note the cranking speed.',
        'Check the fuse and relay of the glow plugs or intake heater, and measure their current.',
        'Check that the coolant and intake temperatures in live data match the weather.',
        'Do not use starting fluid on an engine with preheating.',
      ],
      alternatives: [
        {
          cause: 'Fuel drains back while the machine stands.',
          checkFirst: [
            'Prime by hand before the first start: if it then starts at once, look for an air leak or a bad check valve.',
          ],
        },
      ],
    },
    da: {
      title: 'Svær at starte, når den er kold',
      cause: 'Forvarmningen virker ikke, eller motoren tørner for langsomt.',
      checkFirst: [
        'Belastningstest batterierne, og notér startomdrejningerne.',
        'Tjek sikring og relæ til gløderør eller indsugningsvarmer, og mål strømmen.',
        'Tjek, at kølevæske- og indsugningstemperatur i livedata passer med vejret.',
        'Brug ikke startgas på en motor med forvarmning.',
      ],
      alternatives: [
        {
          cause: 'Brændstoffet løber tilbage, mens maskinen står.',
          checkFirst: [
            'Pump op med håndpumpen før første start: starter den så straks, så led efter falsk luft eller en utæt kontraventil.',
          ],
        },
      ],
    },
  },
  {
    id: 'engine-hard-hot-start',
    severity: 'medium',
    rules: ['start hot hard|slow|not|low', 'noStart hot'],
    context: 'engine crank',
    en: {
      title: 'Hard to start when hot',
      cause: 'Worn injectors leak back more with hot, thin fuel, so rail pressure builds too slowly.',
      checkFirst: [
        'Compare cranking speed hot and cold.',
        'Log rail pressure during a hot start.',
        'Measure the return flow of each injector with the engine hot.',
      ],
      alternatives: [
        {
          cause: 'The crank or cam sensor fails when hot.',
          checkFirst: ['Watch engine speed and sync status in live data during the failed start.'],
        },
      ],
    },
    da: {
      title: 'Svær at starte, når den er varm',
      cause: 'Slidte dyser har større returløb med varm, tynd diesel, så railtrykket bygges for langsomt op.',
      checkFirst: [
        'Sammenlign startomdrejningerne varm og kold.',
        'Log railtrykket under en varmstart.',
        'Mål returmængden fra hver dyse med varm motor.',
      ],
      alternatives: [
        {
          cause: 'Krumtap- eller knastsensoren svigter, når den er varm.',
          checkFirst: ['Følg omdrejninger og synkronisering i livedata, mens den ikke vil starte.'],
        },
      ],
    },
  },
  {
    id: 'engine-stalls',
    severity: 'high',
    rules: ['stall', 'stall engine|idle|move|start'],
    context: 'fuel hill',
    en: {
      title: 'Engine stalls or cuts out',
      cause: 'Fuel starvation from a blocked filter, tank pickup or tank vent, or from air drawn in.',
      checkFirst: [
        'Check oil and coolant levels, since engine protection also stops the engine.',
        'Open the filler cap and listen for vacuum.',
        'Drain the water separator and replace the fuel filters.',
        'Fit a clear hose on the suction side and look for bubbles.',
      ],
      alternatives: [
        {
          cause: 'The supply or speed signal to the control unit drops out.',
          checkFirst: [
            'Read stored codes for low voltage or a lost crank signal.',
            'Move the loom, battery cables and main relay by hand with the engine idling.',
          ],
        },
      ],
    },
    da: {
      title: 'Motoren går ud',
      cause: 'Brændstofmangel på grund af stoppet filter, sugerør eller tankudluftning, eller falsk luft.',
      checkFirst: [
        'Tjek olie- og kølevæskestand, for motorbeskyttelsen stopper også motoren.',
        'Åbn tankdækslet, og lyt efter undertryk.',
        'Tøm vandudskilleren, og skift brændstoffiltrene.',
        'Sæt en klar slange på sugesiden, og se efter bobler.',
      ],
      alternatives: [
        {
          cause: 'Forsyningen eller omdrejningssignalet til styreboksen falder ud.',
          checkFirst: [
            'Udlæs gemte koder for lav spænding eller manglende krumtapsignal.',
            'Vrik med ledningsnet, batterikabler og hovedrelæ, mens motoren går i tomgang.',
          ],
        },
      ],
    },
  },
  {
    id: 'engine-power-loss',
    severity: 'medium',
    rules: [
      'power low|not',
      'limp',
      'pull not|low',
      'turbo low|not|leak|fault',
      'turbo pressure low|not',
      'engine slow',
      'slow hill',
      'engine low hill',
    ],
    context: 'engine hill turbo',
    en: {
      title: 'Loss of power',
      cause: 'The engine is short of air or fuel, most often from a boost leak or a blocked filter.',
      checkFirst: [
        'Read the fault codes: an active derate names its own cause.',
        'Check the air filter, and look for oily splits in the charge-air hoses and intercooler.',
        'Replace the fuel filters if they are due.',
        'Compare actual and demanded boost and rail pressure under load.',
      ],
      alternatives: [
        {
          cause: 'The exhaust is restricted, or the turbo actuator or EGR valve sticks.',
          checkFirst: [
            'Read the DPF differential pressure under load.',
            'Run the actuator tests for turbo and EGR, and check that the exhaust brake flap opens fully.',
          ],
        },
      ],
    },
    da: {
      title: 'Mangler trækkraft',
      cause:
        'Motoren mangler luft eller brændstof, oftest på grund af utæt ladeluft eller et stoppet filter.',
      checkFirst: [
        'Udlæs fejlkoder: en aktiv momentbegrænsning viser selv årsagen.',
        'Tjek luftfilteret, og se efter olievåde revner i ladeluftslanger og intercooler.',
        'Skift brændstoffiltrene, hvis det er tid.',
        'Sammenlign faktisk og ønsket ladetryk og railtryk under belastning.',
      ],
      alternatives: [
        {
          cause: 'Udstødningen er stoppet, eller turboaktuator eller EGR-ventil hænger.',
          checkFirst: [
            'Aflæs differenstrykket over partikelfilteret under belastning.',
            'Kør aktuatortest på turbo og EGR, og tjek, at motorbremsespjældet åbner helt.',
          ],
        },
      ],
    },
  },
  {
    id: 'engine-rough-running',
    severity: 'medium',
    rules: [
      'misfire',
      'rough idle|engine|move',
      'engine vibration|jerk',
      'idle vibration|jerk',
      'misfire boom|engine',
    ],
    context: 'engine idle fuel',
    en: {
      title: 'Engine runs rough or misfires',
      cause: 'One injector delivers the wrong amount, or there is air in the fuel.',
      checkFirst: [
        'Drain a fuel sample and look for water, dirt and bubbles.',
        'Read the cylinder balance values and run a cylinder cut-out test.',
        "Check the plug and wiring of the weak cylinder's injector with the ignition off.",
      ],
      alternatives: [
        {
          cause: 'Low compression or wrong valve clearance on one cylinder.',
          checkFirst: [
            'Run a relative compression test.',
            'Check the valve clearances and look at the cam lobes.',
          ],
        },
      ],
    },
    da: {
      title: 'Motoren går ujævnt',
      cause: 'En dyse giver forkert mængde, eller der er luft i brændstoffet.',
      checkFirst: [
        'Tap en brændstofprøve, og se efter vand, snavs og bobler.',
        'Aflæs cylinderbalancen, og kør en cylinderudkoblingstest.',
        'Tjek stik og ledning til den svage cylinders dyse med tændingen slået fra.',
      ],
      alternatives: [
        {
          cause: 'Lav kompression eller forkert ventilspillerum på én cylinder.',
          checkFirst: ['Kør en relativ kompressionstest.', 'Tjek ventilspillerum, og se på knasterne.'],
        },
      ],
    },
  },
  {
    id: 'engine-knock',
    severity: 'critical',
    rules: ['engine knock', 'knock idle', 'engine noise'],
    context: 'oil',
    en: {
      title: 'Knocking from the engine',
      cause: 'A failing bearing or a leaking injector; either can destroy the engine within minutes.',
      checkFirst: [
        'Stop the engine and check the oil level.',
        'Cut the oil filter open and look for metal.',
        'Only if the oil is clean: check oil pressure at idle, and cut out one cylinder at a time to see whether the knock goes.',
      ],
      alternatives: [
        {
          cause: 'Excess valve clearance, or a loose damper or flywheel.',
          checkFirst: [
            'Check the valve clearances and rockers.',
            'Inspect the vibration damper and the flywheel bolts.',
          ],
        },
      ],
    },
    da: {
      title: 'Bankelyd fra motoren',
      cause: 'Et leje er ved at gå, eller en dyse er utæt; begge dele kan ødelægge motoren på få minutter.',
      checkFirst: [
        'Stop motoren, og tjek oliestanden.',
        'Skær oliefilteret op, og se efter metal.',
        'Kun hvis olien er ren: mål olietrykket i tomgang, og kobl én cylinder ud ad gangen for at høre, om lyden forsvinder.',
      ],
      alternatives: [
        {
          cause: 'For stort ventilspillerum eller løs svingningsdæmper eller svinghjul.',
          checkFirst: [
            'Tjek ventilspillerum og vippearme.',
            'Efterse svingningsdæmperen og svinghjulets bolte.',
          ],
        },
      ],
    },
  },
  {
    id: 'black-smoke',
    severity: 'medium',
    rules: ['smoke black', 'smoke black power|hill', 'smoke exhaust|engine', 'smoke'],
    context: 'turbo',
    en: {
      title: 'Black smoke',
      cause: 'Too little air for the fuel, from a blocked air filter or a boost leak.',
      checkFirst: [
        'Check the air filter and intake hose.',
        'Pressure-test the charge-air hoses and intercooler.',
        'Check that the EGR valve closes, and that boost reaches its demand under load.',
        'With a DPF fitted, soot in the tailpipe means that the filter is cracked.',
      ],
      alternatives: [
        {
          cause: 'An injector is worn or dribbles.',
          checkFirst: ['Read the cylinder balance values and measure injector return flow.'],
        },
      ],
    },
    da: {
      title: 'Sort røg',
      cause: 'For lidt luft til brændstoffet på grund af stoppet luftfilter eller utæt ladeluft.',
      checkFirst: [
        'Tjek luftfilter og indsugningsslange.',
        'Trykprøv ladeluftslanger og intercooler.',
        'Tjek, at EGR-ventilen lukker, og at ladetrykket når det ønskede under belastning.',
        'Har den partikelfilter, betyder sod i afgangsrøret, at filteret er revnet.',
      ],
      alternatives: [
        {
          cause: 'En dyse er slidt eller drypper.',
          checkFirst: ['Aflæs cylinderbalancen, og mål dysernes returmængde.'],
        },
      ],
    },
  },
  {
    id: 'white-smoke',
    severity: 'high',
    rules: ['smoke white', 'steam exhaust', 'smoke white coolant|start'],
    context: 'exhaust cold',
    en: {
      title: 'White smoke',
      cause: 'Coolant enters the intake or a cylinder, most often through the EGR cooler.',
      checkFirst: [
        'Smell the exhaust: sweet is coolant, sharp is unburnt diesel, and odourless vapour when cold is normal.',
        'Check the coolant level with the engine cold.',
        'Pressure-test the cooling system and look for moisture in the EGR pipe.',
        'Do not crank an engine that may have coolant in a cylinder.',
      ],
      alternatives: [
        {
          cause: 'Unburnt fuel from a bad injector, failed preheating or low compression.',
          checkFirst: ['Run a cylinder cut-out test.', 'Test the preheating, then the compression.'],
        },
      ],
    },
    da: {
      title: 'Hvid røg',
      cause: 'Der kommer kølevæske ind i indsugningen eller en cylinder, oftest gennem EGR-køleren.',
      checkFirst: [
        'Lugt til udstødningen: sød er kølevæske, skarp er uforbrændt diesel, og lugtfri damp ved koldstart er normalt.',
        'Tjek kølevæskestanden med kold motor.',
        'Trykprøv kølesystemet, og se efter fugt i EGR-røret.',
        'Tørn ikke en motor, der kan have kølevæske i en cylinder.',
      ],
      alternatives: [
        {
          cause: 'Uforbrændt diesel fra en dårlig dyse, defekt forvarmning eller lav kompression.',
          checkFirst: ['Kør en cylinderudkoblingstest.', 'Test forvarmningen og derefter kompressionen.'],
        },
      ],
    },
  },
  {
    id: 'blue-smoke',
    severity: 'medium',
    rules: ['smoke blue', 'oil consume', 'oil consume high', 'oil level low', 'oil burnt'],
    context: 'engine turbo exhaust',
    en: {
      title: 'Blue smoke or high oil consumption',
      cause: 'Oil reaches the intake or exhaust through the turbo seals or the crankcase ventilation.',
      checkFirst: [
        'Check that the oil is not overfilled, and rule out external leaks.',
        'Check the crankcase ventilation filter.',
        'Look for oil in the charge-air pipes and feel for play in the turbo shaft; do not run the engine with oil pooled in the intercooler.',
      ],
      alternatives: [
        {
          cause: 'Worn piston rings, liners or valve stem seals.',
          checkFirst: ['Measure blow-by, then compression.'],
        },
      ],
    },
    da: {
      title: 'Blå røg eller stort olieforbrug',
      cause:
        'Der kommer olie i indsugning eller udstødning gennem turboens tætninger eller krumtaphusudluftningen.',
      checkFirst: [
        'Tjek, at der ikke er for meget olie på, og udeluk udvendige lækager.',
        'Tjek filteret i krumtaphusudluftningen.',
        'Se efter olie i ladeluftrørene, og mærk efter slør i turboakslen; kør ikke med olie stående i intercooleren.',
      ],
      alternatives: [
        {
          cause: 'Slidte stempelringe, foringer eller ventilpakninger.',
          checkFirst: ['Mål gennemblæsning og derefter kompression.'],
        },
      ],
    },
  },
  {
    id: 'low-oil-pressure',
    severity: 'critical',
    rules: ['oil pressure low|not|warning|fault', 'oil warning'],
    context: 'engine idle',
    en: {
      title: 'Low oil pressure',
      cause: 'Too little oil, or oil thinned by fuel, so the bearings may be running dry.',
      checkFirst: [
        'Stop the engine at once.',
        'Check the oil level, smell the oil for diesel, and look for leaks.',
        'Check that the filter is the right one, and cut it open to look for metal.',
        'Measure the pressure with a mechanical gauge before blaming the sensor.',
      ],
      alternatives: [
        {
          cause: 'A stuck relief valve, blocked pickup, or worn pump or bearings.',
          checkFirst: [
            'Inspect the relief valve.',
            'Drop the sump and inspect the pickup, its seal and a bearing shell.',
          ],
        },
      ],
    },
    da: {
      title: 'Lavt olietryk',
      cause: 'For lidt olie eller olie fortyndet med diesel, så lejerne kan køre tørre.',
      checkFirst: [
        'Stop motoren med det samme.',
        'Tjek oliestanden, lugt efter diesel i olien, og se efter lækager.',
        'Tjek, at filteret er det rigtige, og skær det op for at se efter metal.',
        'Mål trykket med et mekanisk manometer, før du giver sensoren skylden.',
      ],
      alternatives: [
        {
          cause: 'Hængende overtryksventil, stoppet sugesi eller slidt pumpe eller lejer.',
          checkFirst: [
            'Efterse overtryksventilen.',
            'Tag bundkarret af, og efterse sugesien, dens pakning og en lejepande.',
          ],
        },
      ],
    },
  },
  {
    id: 'engine-oil-leak',
    severity: 'medium',
    rules: ['oil leak', 'oil leak engine|turbo'],
    context: 'engine',
    en: {
      title: 'Engine oil leak',
      cause: 'A leaking gasket, filter seal or oil line.',
      checkFirst: [
        'Check the oil level; stop the engine if oil reaches the exhaust or turbo.',
        'Check the filter, drain plug and filler cap.',
        'Clean the engine, run it and find the highest wet point.',
      ],
      alternatives: [
        {
          cause: 'High crankcase pressure forces oil past the seals.',
          checkFirst: ['Check the crankcase ventilation and measure crankcase pressure.'],
        },
      ],
    },
    da: {
      title: 'Olielækage fra motoren',
      cause: 'En utæt pakning, filterpakning eller olieledning.',
      checkFirst: [
        'Tjek oliestanden; stop motoren, hvis der kommer olie på udstødning eller turbo.',
        'Tjek filter, bundprop og påfyldningsdæksel.',
        'Vask motoren, lad den køre, og find det højeste våde punkt.',
      ],
      alternatives: [
        {
          cause: 'Højt tryk i krumtaphuset presser olie forbi pakningerne.',
          checkFirst: ['Tjek krumtaphusudluftningen, og mål trykket i krumtaphuset.'],
        },
      ],
    },
  },
  {
    id: 'oil-level-rising',
    severity: 'high',
    rules: ['oil level high', 'oil fuel smell', 'oil fuel level high', 'fuelInOil'],
    context: 'engine',
    en: {
      title: 'Oil level rising or diesel in the oil',
      cause:
        'Fuel leaks into the sump from an injector seal, the fuel pump seal or interrupted regenerations.',
      checkFirst: [
        'Smell the dipstick, and do not run the engine if the level is well above maximum.',
        'Read the history of aborted regenerations.',
        'Pressurise the fuel gallery and look for leaks at the injector seals.',
        'Change oil and filter after the repair.',
      ],
      alternatives: [
        {
          cause: 'Coolant is entering the oil.',
          checkFirst: [
            'Loosen the drain plug after standing: coolant comes out first.',
            'Pressure-test the cooling system.',
          ],
        },
      ],
    },
    da: {
      title: 'Oliestanden stiger, eller der er diesel i olien',
      cause:
        'Der løber diesel i bundkarret fra en dysepakning, brændstofpumpens pakdåse eller afbrudte regenereringer.',
      checkFirst: [
        'Lugt til oliepinden, og start ikke motoren, hvis standen er langt over maks.',
        'Udlæs historikken over afbrudte regenereringer.',
        'Sæt tryk på brændstofkanalen, og se efter lækage ved dysepakningerne.',
        'Skift olie og filter efter reparationen.',
      ],
      alternatives: [
        {
          cause: 'Der kommer kølevæske i olien.',
          checkFirst: [
            'Løsn bundproppen efter stilstand: kølevæsken kommer først ud.',
            'Trykprøv kølesystemet.',
          ],
        },
      ],
    },
  },
  {
    id: 'engine-blow-by',
    severity: 'medium',
    rules: ['blowby', 'blowby smoke|pressure|oil|high'],
    context: 'engine',
    en: {
      title: 'Heavy blow-by from the breather',
      cause: 'A blocked crankcase ventilation filter, or combustion gas passing the piston rings.',
      checkFirst: [
        'Replace the ventilation filter and check its hoses for ice or sludge.',
        'Measure crankcase pressure under load.',
        'Run a relative compression test.',
      ],
      alternatives: [
        {
          cause: 'The turbo or air compressor leaks air into the crankcase.',
          checkFirst: [
            'Compare crankcase pressure with the compressor pumping and unloaded.',
            'Check the turbo shaft for play.',
          ],
        },
      ],
    },
    da: {
      title: 'Højt tryk i krumtaphuset',
      cause: 'Stoppet filter i krumtaphusudluftningen eller forbrændingsgas forbi stempelringene.',
      checkFirst: [
        'Skift udluftningsfilteret, og tjek slangerne for is og slam.',
        'Mål trykket i krumtaphuset under belastning.',
        'Kør en relativ kompressionstest.',
      ],
      alternatives: [
        {
          cause: 'Turboen eller luftkompressoren blæser luft ind i krumtaphuset.',
          checkFirst: [
            'Sammenlign trykket, når kompressoren pumper, og når den er aflastet.',
            'Tjek turboakslen for slør.',
          ],
        },
      ],
    },
  },
  {
    id: 'turbo-noise',
    severity: 'high',
    rules: ['turbo whine|noise|squeal|hiss|grind|play', 'engine whine', 'whine power low'],
    context: 'hill',
    en: {
      title: 'Turbo whistles or howls',
      cause: 'A leak in the charge-air or exhaust side, or a turbo wheel touching its housing.',
      checkFirst: [
        'Check the hose clamps, and look for soot marks at the manifold.',
        'With the engine stopped, remove the intake hose and check the wheel for damage and play.',
        'Do not run the engine if the wheel touches the housing.',
      ],
      alternatives: [
        {
          cause: 'The intercooler is cracked.',
          checkFirst: ['Pressure-test the charge-air system and spray it with soapy water.'],
        },
      ],
    },
    da: {
      title: 'Turboen hyler eller fløjter',
      cause: 'En utæthed på ladeluft- eller udstødningssiden eller et turbohjul, der går på huset.',
      checkFirst: [
        'Tjek spændebåndene, og se efter sodspor ved manifolden.',
        'Tag indsugningsslangen af med stoppet motor, og tjek hjulet for skader og slør.',
        'Start ikke motoren, hvis hjulet går på huset.',
      ],
      alternatives: [
        {
          cause: 'Intercooleren er revnet.',
          checkFirst: ['Trykprøv ladeluftsystemet, og sprøjt med sæbevand.'],
        },
      ],
    },
  },
  {
    id: 'engine-runaway',
    severity: 'critical',
    rules: ['runaway', 'runaway engine|idle'],
    context: 'smoke oil',
    en: {
      title: 'Engine runaway',
      cause: 'The engine is burning its own oil, usually from a failed turbo seal.',
      checkFirst: [
        'Switch off, use the emergency air shut-off if fitted, and keep everyone away; never cover the intake by hand.',
        'Do not restart; check the oil level once it has stopped.',
        'Check the turbo, and drain and clean the intercooler.',
      ],
      alternatives: [
        {
          cause: 'A stuck governor or control rack on a mechanical pump.',
          checkFirst: ['With the engine stopped, check that the linkage and stop lever move freely.'],
        },
      ],
    },
    da: {
      title: 'Motoren løber løbsk',
      cause: 'Motoren kører på sin egen olie, som regel fra en defekt tætning i turboen.',
      checkFirst: [
        'Slå tændingen fra, brug nødluftspjældet, hvis der er et, og hold alle væk; dæk aldrig indsugningen med hånden.',
        'Start ikke igen; tjek oliestanden, når den er stoppet.',
        'Tjek turboen, og tøm og rens intercooleren.',
      ],
      alternatives: [
        {
          cause: 'Regulatoren eller reguleringsstangen hænger på en mekanisk pumpe.',
          checkFirst: ['Tjek med stoppet motor, at stangtræk og stoparm går let.'],
        },
      ],
    },
  },
  {
    id: 'throttle-no-response',
    severity: 'high',
    rules: ['throttle not|dead|fault|stuck|slow'],
    context: 'idle engine pedal',
    en: {
      title: 'Accelerator does not respond',
      cause: 'The two pedal signals disagree, so the control unit holds the engine at idle.',
      checkFirst: [
        'Check that nothing obstructs the pedal and that it springs back.',
        'Watch both pedal signals in live data while pressing slowly.',
        'Check the pedal plug for moisture, and measure its 5 V supply.',
      ],
      alternatives: [
        {
          cause: 'An active interlock overrides the pedal.',
          checkFirst: ['Check the states of the brake, PTO and door switches in live data.'],
        },
      ],
    },
    da: {
      title: 'Speederen reagerer ikke',
      cause: 'Pedalens to signaler er uenige, så styreboksen holder motoren i tomgang.',
      checkFirst: [
        'Tjek, at intet spærrer for pedalen, og at den går selv tilbage.',
        'Følg begge pedalsignaler i livedata, mens du træder langsomt ned.',
        'Tjek pedalstikket for fugt, og mål 5 V-forsyningen.',
      ],
      alternatives: [
        {
          cause: 'En aktiv spærrefunktion tilsidesætter pedalen.',
          checkFirst: ['Tjek status for bremse-, PTO- og dørkontakter i livedata.'],
        },
      ],
    },
  },
  {
    id: 'belt-squeal',
    severity: 'medium',
    rules: ['belt squeal|noise|slip|damage|jumpOut|wear|whine|fault|play', 'engine squeal', 'squeal start'],
    context: 'cold',
    en: {
      title: 'Drive belt squeals or comes off',
      cause: 'A worn belt or a weak tensioner.',
      checkFirst: [
        'With the engine stopped, check the belt for glazing, cracks, oil and coolant.',
        'Check that the tensioner moves smoothly and is within its marks.',
        'Take the belt off and spin each pulley by hand.',
      ],
      alternatives: [
        {
          cause: 'A pulley is out of line, or the alternator or water pump is seizing.',
          checkFirst: ['Check the pulleys with a straight edge, and each shaft for play.'],
        },
      ],
    },
    da: {
      title: 'Remmen hviner eller hopper af',
      cause: 'Slidt rem eller slap remstrammer.',
      checkFirst: [
        'Tjek med stoppet motor remmen for blanke flader, revner, olie og kølevæske.',
        'Tjek, at strammeren går jævnt og står inden for mærkerne.',
        'Tag remmen af, og drej hver remskive med hånden.',
      ],
      alternatives: [
        {
          cause: 'En remskive flugter ikke, eller generator eller vandpumpe er ved at sætte sig.',
          checkFirst: ['Tjek remskiverne med en retskede og hver aksel for slør.'],
        },
      ],
    },
  },
  {
    id: 'check-engine-lamp',
    severity: 'medium',
    rules: ['checkEngine'],
    context: 'warning',
    en: {
      title: 'Engine warning lamp is on',
      cause: 'The engine control unit has stored a fault, and its code says which.',
      checkFirst: [
        'If the lamp is red, stop as soon as it is safe and switch off.',
        'Check the oil, coolant and AdBlue levels.',
        'Read the codes from the dash menu or a diagnostic tool, and enter them here before clearing them.',
      ],
      alternatives: [
        {
          cause: 'Low system voltage has set several unrelated codes.',
          checkFirst: ['Test the batteries and the charging voltage.'],
        },
      ],
    },
    da: {
      title: 'Motorlampen lyser',
      cause: 'Motorstyringen har gemt en fejl, og koden viser hvilken.',
      checkFirst: [
        'Er lampen rød, så stands, så snart det er sikkert, og sluk motoren.',
        'Tjek olie-, kølevæske- og AdBlue-stand.',
        'Udlæs koderne i displayet eller med en tester, og skriv dem her, før du sletter dem.',
      ],
      alternatives: [
        {
          cause: 'Lav spænding har sat flere koder uden sammenhæng.',
          checkFirst: ['Test batterierne og ladespændingen.'],
        },
      ],
    },
  },
];
