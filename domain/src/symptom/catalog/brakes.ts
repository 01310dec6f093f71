import { type SymptomGuideDefinition } from '../types';

export const BRAKES_GUIDES: readonly SymptomGuideDefinition[] = [
  {
    id: 'brakes-weak',
    severity: 'critical',
    rules: ['brake low|not|fault|slow|wear|hard'],
    context: 'pedal side',
    en: {
      title: 'Weak brakes',
      cause: 'Worn or contaminated linings, or too much stroke at the chambers.',
      checkFirst: [
        'Do not drive until the cause is found; chock the wheels.',
        'Check that both circuits reach full pressure, or check the fluid level.',
        'Inspect linings, discs and drums for wear and oil, and measure the pushrod stroke.',
        'Run a roller brake test to find the weak wheel.',
      ],
      alternatives: [
        {
          cause: 'A valve delivers too little pressure.',
          checkFirst: ["Measure the pressure at each axle's test point with the pedal fully down."],
        },
      ],
    },
    da: {
      title: 'Dårlige bremser',
      cause: 'Slidte eller olievåde belægninger eller for lang vandring på bremsecylindrene.',
      checkFirst: [
        'Kør ikke, før årsagen er fundet; læg klodser for hjulene.',
        'Tjek, at begge kredse når fuldt tryk, eller tjek væskestanden.',
        'Efterse belægninger, skiver og tromler for slid og olie, og mål slaglængden.',
        'Kør en bremseprøve på rullefelt for at finde det svage hjul.',
      ],
      alternatives: [
        {
          cause: 'En ventil giver for lavt tryk.',
          checkFirst: ['Mål trykket på hver aksels prøveudtag med pedalen i bund.'],
        },
      ],
    },
  },
  {
    id: 'brake-linings-worn',
    severity: 'high',
    rules: ['lining wear|belowLimit|damage'],
    context: 'brake side',
    en: {
      title: 'Worn pads or discs',
      cause: 'Normal wear if both sides of the axle match; a caliper that does not slide if they differ.',
      checkFirst: [
        'Measure the inner and outer pad on both sides of the axle.',
        'With the pads out, check that the caliper slides by hand and that its boots are whole.',
        'Measure the disc, and look for cracks and heat marks.',
        'Replace the pads on the whole axle, set the clearance and run a roller brake test.',
      ],
      alternatives: [
        {
          cause: 'The brake does not release fully, or this axle brakes more than its share.',
          checkFirst: [
            'Check the adjuster, and that no pressure stays in the chamber with the pedal released.',
            'Compare the axles on a roller brake tester, and the tractor unit with its trailer.',
          ],
        },
      ],
    },
    da: {
      title: 'Slidte klodser eller skiver',
      cause:
        'Almindeligt slid, hvis akslens to sider er ens; en kaliber, der ikke glider, hvis de er forskellige.',
      checkFirst: [
        'Mål inderste og yderste klods i begge sider af akslen.',
        'Tag klodserne ud, og tjek, at kaliberen kan skubbes med hånden, og at manchetterne er hele.',
        'Mål skiven, og se efter revner og varmepletter.',
        'Skift klodser på hele akslen, indstil spillerummet, og kør en bremseprøve på rullefelt.',
      ],
      alternatives: [
        {
          cause: 'Bremsen slipper ikke helt, eller akslen bremser mere end sin del.',
          checkFirst: [
            'Tjek justeringen, og at der ikke står tryk i cylinderen, når pedalen er sluppet.',
            'Sammenlign akslerne på rullefelt, og trækkeren med traileren.',
          ],
        },
      ],
    },
  },
  {
    id: 'brakes-pull',
    severity: 'high',
    rules: ['brake pull side', 'brake side|pull|rough'],
    context: 'steering',
    en: {
      title: 'Pulls to one side when braking',
      cause:
        'One brake on an axle does less work, from a seized caliper, a bad adjuster or oil on the lining.',
      checkFirst: [
        'Check the tyre pressures.',
        'Compare left and right on a roller brake tester.',
        "Inspect the weak side's linings, guide pins and adjuster; repair both sides of the axle.",
      ],
      alternatives: [
        {
          cause: 'Play in the steering or suspension lets the axle shift.',
          checkFirst: ['Check the track rod ends, spring bushes and U-bolts.'],
        },
      ],
    },
    da: {
      title: 'Trækker skævt ved bremsning',
      cause:
        'Den ene bremse på akslen tager mindre på grund af fast kaliber, defekt justering eller olie på belægningen.',
      checkFirst: [
        'Tjek dæktrykket.',
        'Sammenlign venstre og højre på rullefelt.',
        'Efterse belægning, styrebolte og justering i den svage side; reparér begge sider af akslen.',
      ],
      alternatives: [
        {
          cause: 'Slør i styretøj eller affjedring lader akslen flytte sig.',
          checkFirst: ['Tjek styrekugler, fjederbøsninger og fjederbøjler.'],
        },
      ],
    },
  },
  {
    id: 'brakes-drag',
    severity: 'critical',
    rules: [
      'brake stuck|hot|overheat|smoke|smell|burnt',
      'brake release not',
      'wheel smoke|stuck|burnt',
      'brake|wheel smell burnt',
      'brake hot|overheat|stuck wheel',
    ],
    context: 'wheel side',
    en: {
      title: 'Brake drags or runs hot',
      cause:
        'A seized caliper or adjuster, or a spring brake that is not fully released; the heat can set the tyre on fire.',
      checkFirst: [
        'Stop, keep clear of the hot tyre and let it cool.',
        'Check that the system has full pressure, and listen for a leak at the chamber.',
        'Chock the vehicle, release the brakes, lift the wheel and check the running clearance.',
        'Check that the caliper slides, or that the camshaft returns.',
      ],
      alternatives: [
        {
          cause: 'A valve or kinked hose traps pressure, or the wheel bearing is failing.',
          checkFirst: [
            'Measure residual pressure at the chamber with the pedal released.',
            'Check the bearing for play and roughness.',
          ],
        },
      ],
    },
    da: {
      title: 'Bremsen hænger eller bliver varm',
      cause:
        'Fast kaliber eller justering eller en fjederbremse, der ikke slipper helt; varmen kan antænde dækket.',
      checkFirst: [
        'Stands, hold afstand til det varme dæk, og lad det køle af.',
        'Tjek, at anlægget har fuldt tryk, og lyt efter lækage ved bremsecylinderen.',
        'Læg klodser for, løsn bremsen, løft hjulet, og tjek spillerummet.',
        'Tjek, at kaliberen glider, eller at bremsenøglen går retur.',
      ],
      alternatives: [
        {
          cause: 'En ventil eller knækket slange holder på trykket, eller hjullejet er ved at gå.',
          checkFirst: [
            'Mål resttrykket ved cylinderen med pedalen sluppet.',
            'Tjek lejet for slør og ujævn gang.',
          ],
        },
      ],
    },
  },
  {
    id: 'brakes-noise',
    severity: 'high',
    rules: ['brake squeal|grind|noise|whine|knock'],
    context: 'wheel side',
    en: {
      title: 'Brakes squeal or grind',
      cause: 'Linings worn to the backing plate, or glazed.',
      checkFirst: [
        "Check the lining thickness on both sides of each disc, or through the drum's inspection hole.",
        'Look for a trapped stone or a bent dust shield.',
        'Inspect discs and drums for scoring and cracks; do not drive with metal on metal.',
      ],
      alternatives: [
        {
          cause: 'Loose pad retainers, broken return springs or worn guide pins.',
          checkFirst: ["Remove the wheel, and check the hardware and the caliper's play."],
        },
      ],
    },
    da: {
      title: 'Bremserne hviner eller skraber',
      cause: 'Belægningerne er slidt ned til jernet eller er blanke.',
      checkFirst: [
        'Tjek belægningens tykkelse på begge sider af hver skive eller gennem tromlens inspektionshul.',
        'Se efter en fastklemt sten eller en bøjet støvplade.',
        'Efterse skiver og tromler for riller og revner; kør ikke med jern mod jern.',
      ],
      alternatives: [
        {
          cause: 'Løse klodsholdere, knækkede returfjedre eller slidte styrebolte.',
          checkFirst: ['Tag hjulet af, og tjek monteringsdelene og kaliberens slør.'],
        },
      ],
    },
  },
  {
    id: 'brakes-judder',
    severity: 'high',
    rules: ['brake vibration|jerk', 'brake vibration steering|pedal|wheel'],
    context: 'speed',
    en: {
      title: 'Vibration when braking',
      cause: 'A warped or cracked disc, or an oval drum.',
      checkFirst: [
        'Check that the wheel nuts are tight.',
        'Look for fluctuating brake force on a roller tester.',
        'Inspect for cracks and heat spots, and measure the run-out.',
      ],
      alternatives: [
        {
          cause: 'Play in a wheel bearing or the steering joints.',
          checkFirst: ['Lift the axle and check the bearings, kingpins and track rod ends.'],
        },
      ],
    },
    da: {
      title: 'Ryster ved bremsning',
      cause: 'En skæv eller revnet skive eller en oval tromle.',
      checkFirst: [
        'Tjek, at hjulmøtrikkerne er spændt.',
        'Se efter svingende bremsekraft på rullefelt.',
        'Efterse for revner og varmepletter, og mål kastet.',
      ],
      alternatives: [
        {
          cause: 'Slør i et hjulleje eller i styretøjet.',
          checkFirst: ['Løft akslen, og tjek lejer, spindelbolte og styrekugler.'],
        },
      ],
    },
  },
  {
    id: 'brake-pedal-soft',
    severity: 'critical',
    rules: ['brake soft', 'brake pedal soft|sink|low', 'brake leak oil', 'pedal soft'],
    context: 'pedal tractor',
    en: {
      title: 'Soft brake pedal',
      cause: 'Air or a leak in the hydraulic brake circuit.',
      checkFirst: [
        'Do not drive; check the fluid level.',
        'Look for leaks at the pipes, hoses and wheel cylinders.',
        'Repair, then bleed with the specified fluid: mineral oil and brake fluid must never be mixed.',
      ],
      alternatives: [
        {
          cause: 'The master cylinder leaks internally.',
          checkFirst: [
            'Hold steady pressure on the pedal: if it sinks with no external leak, replace the cylinder.',
          ],
        },
      ],
    },
    da: {
      title: 'Blød bremsepedal',
      cause: 'Luft eller en lækage i den hydrauliske bremsekreds.',
      checkFirst: [
        'Kør ikke; tjek væskestanden.',
        'Se efter lækage ved rør, slanger og hjulcylindre.',
        'Reparér, og luft ud med den foreskrevne væske: mineralolie og bremsevæske må aldrig blandes.',
      ],
      alternatives: [
        {
          cause: 'Hovedcylinderen er utæt indvendigt.',
          checkFirst: [
            'Hold et jævnt tryk på pedalen: synker den uden udvendig lækage, så skift cylinderen.',
          ],
        },
      ],
    },
  },
  {
    id: 'air-pressure-low',
    severity: 'critical',
    rules: [
      'air build slow|not|low',
      'air pressure low|slow|not|warning',
      'compressor not|slow|fault|frequent|low',
      'air warning',
      'brake pressure low|not|warning',
      'pressure build slow|not',
      'air build hard',
      'air not',
      'air build',
    ],
    context: 'brake build',
    en: {
      title: 'Air pressure is low or builds slowly',
      cause: 'A large leak, or an air dryer whose purge valve stays open.',
      checkFirst: [
        'Do not drive until both circuits hold full pressure; chock the wheels.',
        "Listen for air at the dryer's exhaust while the compressor pumps.",
        'Uncouple the trailer and time the build-up again.',
        "Check the compressor's intake, and its discharge pipe for carbon.",
      ],
      alternatives: [
        {
          cause: 'The compressor is worn, or the governor or protection valve is faulty.',
          checkFirst: ['Measure the pressure before and after the dryer, and check the cut-out pressure.'],
        },
      ],
    },
    da: {
      title: 'Lufttrykket er lavt eller bygges langsomt op',
      cause: 'En stor lækage eller en lufttørrer, hvis udblæsningsventil står åben.',
      checkFirst: [
        'Kør ikke, før begge kredse holder fuldt tryk; læg klodser for hjulene.',
        'Lyt efter luft ved tørrerens udblæsning, mens kompressoren pumper.',
        'Kobl traileren fra, og tag tid på opbygningen igen.',
        'Tjek kompressorens indsugning, og om trykrøret er kokset til.',
      ],
      alternatives: [
        {
          cause: 'Kompressoren er slidt, eller trykregulator eller firekredsventil er defekt.',
          checkFirst: ['Mål trykket før og efter tørreren, og tjek udkoblingstrykket.'],
        },
      ],
    },
  },
  {
    id: 'air-leak',
    severity: 'high',
    rules: [
      'air leak|hiss|low',
      'air leak|hiss brake|parkBrake|trailer',
      'air low|sink overnight',
      'air pressure low overnight',
      'brake hiss|leak',
      'air hold not',
      'air empty',
      'air empty overnight',
    ],
    context: 'overnight hose',
    en: {
      title: 'Air leak',
      cause: 'A leaking fitting, hose, coupling seal or brake chamber diaphragm.',
      checkFirst: [
        'Chock the wheels, charge the system, stop the engine and see which circuit drops.',
        'Repeat with the parking brake released, and with the pedal held down.',
        'Spray fittings and valve exhausts with soapy water.',
        'Never open a spring brake chamber; replace it whole.',
      ],
      alternatives: [
        {
          cause: "Air from a valve's exhaust comes backwards from a leaking spring brake chamber.",
          checkFirst: [
            'If the leak occurs only with the parking brake released, test the chambers before replacing the valve.',
          ],
        },
      ],
    },
    da: {
      title: 'Luftlækage',
      cause: 'En utæt fitting, slange, koblingspakning eller membran i en bremsecylinder.',
      checkFirst: [
        'Læg klodser for, fyld anlægget, stop motoren, og se, hvilken kreds der falder.',
        'Gentag med parkeringsbremsen løsnet og med pedalen trådt ned.',
        'Sprøjt sæbevand på fittings og ventilernes udblæsninger.',
        'Åbn aldrig en fjederbremsecylinder; skift den komplet.',
      ],
      alternatives: [
        {
          cause: 'Luft fra en ventils udblæsning kommer baglæns fra en utæt fjederbremsecylinder.',
          checkFirst: [
            'Er den kun utæt med løsnet parkeringsbremse, så test cylindrene, før du skifter ventilen.',
          ],
        },
      ],
    },
  },
  {
    id: 'air-dryer-fault',
    severity: 'high',
    rules: ['dryer water|oil|frequent|frost|fault|hiss|not|leak', 'air water|frost', 'brake frost'],
    context: 'compressor',
    en: {
      title: 'Water or oil in the air tanks',
      cause: 'The dryer cartridge is saturated, so valves can corrode or freeze.',
      checkFirst: [
        'Drain every tank and note what comes out.',
        'Replace the cartridge.',
        'Check that the dryer purges at cut-out and that its heater works.',
        'Find any leak that keeps the compressor pumping.',
      ],
      alternatives: [
        {
          cause: 'The compressor passes oil.',
          checkFirst: ['Check its intake for restriction and its discharge pipe for oil and carbon.'],
        },
      ],
    },
    da: {
      title: 'Vand eller olie i lufttankene',
      cause: 'Tørrefilteret er mættet, så ventiler kan tære eller fryse.',
      checkFirst: [
        'Tøm alle tanke, og se, hvad der kommer ud.',
        'Skift tørrefilteret.',
        'Tjek, at tørreren blæser af ved udkobling, og at varmelegemet virker.',
        'Find lækager, der holder kompressoren i gang.',
      ],
      alternatives: [
        {
          cause: 'Kompressoren kaster olie.',
          checkFirst: ['Tjek, om indsugningen er stoppet, og se efter olie og koks i trykrøret.'],
        },
      ],
    },
  },
  {
    id: 'parking-brake-stuck',
    severity: 'high',
    rules: ['parkBrake stuck|frost|fault', 'parkBrake release not'],
    context: 'air',
    en: {
      title: 'Parking brake will not release',
      cause: 'Too little air reaches the spring brakes.',
      checkFirst: [
        'Chock the wheels and let the system reach cut-out pressure.',
        'Listen for leaks at the hand valve, relay valve and chambers while releasing.',
        'Measure the release pressure at a chamber.',
        'Wind off the springs only for recovery, with the vehicle secured: it then has no parking brake.',
      ],
      alternatives: [
        {
          cause: 'The linings have frozen or rusted to the drum.',
          checkFirst: ['If the pushrods move but a wheel stays locked, thaw and inspect that brake.'],
        },
      ],
    },
    da: {
      title: 'Parkeringsbremsen vil ikke slippe',
      cause: 'Der kommer for lidt luft til fjederbremserne.',
      checkFirst: [
        'Læg klodser for, og lad anlægget nå udkoblingstrykket.',
        'Lyt efter lækage ved håndventil, relæventil og cylindre, mens du løsner.',
        'Mål løsnetrykket ved en cylinder.',
        'Skru kun fjedrene fra ved bjærgning og med køretøjet sikret: det har så ingen parkeringsbremse.',
      ],
      alternatives: [
        {
          cause: 'Belægningen er frosset eller rustet fast til tromlen.',
          checkFirst: [
            'Bevæger trykstængerne sig, mens et hjul stadig er låst, så tø op, og efterse den bremse.',
          ],
        },
      ],
    },
  },
  {
    id: 'parking-brake-weak',
    severity: 'critical',
    rules: ['parkBrake hold not|low', 'parkBrake roll|low|slip|not'],
    context: 'hill',
    en: {
      title: 'Parking brake does not hold',
      cause: 'Too much brake clearance, or a broken spring in a chamber.',
      checkFirst: [
        'Park on level ground and chock the wheels.',
        'Check that no release bolt is wound out.',
        'Check the linings and the stroke, or the cable adjustment.',
        "Test each wheel's parking brake force on rollers; never open a spring chamber.",
      ],
      alternatives: [
        {
          cause: 'The hand valve or relay valve does not vent fully.',
          checkFirst: ['Check that the pressure at the spring chambers falls to zero when parked.'],
        },
      ],
    },
    da: {
      title: 'Parkeringsbremsen holder ikke',
      cause: 'For stort spillerum i bremsen eller en knækket fjeder i en cylinder.',
      checkFirst: [
        'Parkér på plant underlag, og læg klodser for hjulene.',
        'Tjek, at ingen løsnebolt er skruet ud.',
        'Tjek belægninger og slaglængde eller kablets justering.',
        'Mål hvert hjuls parkeringsbremsekraft på rullefelt; åbn aldrig en fjedercylinder.',
      ],
      alternatives: [
        {
          cause: 'Håndventilen eller relæventilen udlufter ikke helt.',
          checkFirst: ['Tjek, at trykket ved fjedercylindrene falder til nul ved parkering.'],
        },
      ],
    },
  },
  {
    id: 'abs-warning',
    severity: 'high',
    rules: ['abs', 'abs warning|fault|not', 'brake warning'],
    context: 'wheel',
    en: {
      title: 'ABS or EBS warning',
      cause: 'A wheel speed sensor has too large a gap or a damaged cable.',
      checkFirst: [
        'Stop if the lamp is red; with amber, expect that the wheels can lock.',
        'Read the code to find the wheel.',
        'Push the sensor home, and inspect its cable and plug.',
        'Compare wheel speeds at walking pace, and check the pole ring and bearing play.',
      ],
      alternatives: [
        {
          cause: 'Low supply voltage or a faulty modulator.',
          checkFirst: [
            'Measure supply and earth at the control unit under load, then run the modulator test.',
          ],
        },
      ],
    },
    da: {
      title: 'ABS- eller EBS-lampen lyser',
      cause: 'En hjulsensor har for stor afstand eller en skadet ledning.',
      checkFirst: [
        'Stands, hvis lampen er rød; ved gul må du regne med, at hjulene kan blokere.',
        'Udlæs koden for at finde hjulet.',
        'Tryk sensoren i bund, og efterse ledning og stik.',
        'Sammenlign hjulhastighederne i gåtempo, og tjek tandkrans og lejeslør.',
      ],
      alternatives: [
        {
          cause: 'Lav forsyningsspænding eller en defekt modulator.',
          checkFirst: ['Mål forsyning og stel ved styreboksen under belastning, og kør så modulatortesten.'],
        },
      ],
    },
  },
  {
    id: 'auxiliary-brake-weak',
    severity: 'high',
    rules: ['retarder|engineBrake not|low|fault|warning|slow'],
    context: 'hill',
    en: {
      title: 'Retarder or engine brake is weak',
      cause:
        'The control unit limits it, because of high temperature or a pedal switch that reads as pressed.',
      checkFirst: [
        'Descend in a low gear until it is repaired.',
        "Check the coolant level and temperature, and the retarder's oil level.",
        'Check the clutch, accelerator and ABS states in live data.',
        'Run the actuator test and check the air supply to the valve.',
      ],
      alternatives: [
        {
          cause: 'A seized exhaust flap, or a faulty solenoid or proportional valve.',
          checkFirst: ['Check that the flap moves fully, and measure the control pressure.'],
        },
      ],
    },
    da: {
      title: 'Retarder eller motorbremse er svag',
      cause:
        'Styreboksen begrænser den på grund af høj temperatur eller en pedalkontakt, der melder nedtrådt.',
      checkFirst: [
        'Kør ned ad bakke i lavt gear, til den er repareret.',
        'Tjek kølevæskens stand og temperatur og retarderens oliestand.',
        'Tjek status for kobling, speeder og ABS i livedata.',
        'Kør aktuatortesten, og tjek luftforsyningen til ventilen.',
      ],
      alternatives: [
        {
          cause: 'Fastgroet udstødningsspjæld eller defekt magnet- eller proportionalventil.',
          checkFirst: ['Tjek, at spjældet går helt igennem, og mål styretrykket.'],
        },
      ],
    },
  },
];
