import { type SymptomGuideDefinition } from '../types';

export const DRIVETRAIN_GUIDES: readonly SymptomGuideDefinition[] = [
  {
    id: 'clutch-slips',
    severity: 'medium',
    rules: ['clutch slip|smell|burnt|wear|hot|overheat|smoke', 'clutch smell burnt', 'clutch jerk|vibration'],
    context: 'hill',
    en: {
      title: 'Clutch slips or judders',
      cause: 'The lining is worn out or has oil on it.',
      checkFirst: [
        "Read the clutch wear value, or check the wear indicator and the pedal's free play.",
        'Look for oil at the bottom of the bell housing.',
        'Check that the actuator returns fully, and recalibrate an automated clutch.',
      ],
      alternatives: [
        {
          cause: 'A weak pressure plate or a heat-damaged flywheel.',
          checkFirst: ['With the gearbox out, check the flywheel for hot spots, cracks and flatness.'],
        },
      ],
    },
    da: {
      title: 'Koblingen glider eller hugger',
      cause: 'Belægningen er slidt op eller har fået olie.',
      checkFirst: [
        'Aflæs koblingens slidværdi, eller tjek slidindikatoren og pedalens frigang.',
        'Se efter olie i bunden af koblingshuset.',
        'Tjek, at aktuatoren går helt retur, og kalibrér en automatiseret kobling.',
      ],
      alternatives: [
        {
          cause: 'Slap trykplade eller varmeskadet svinghjul.',
          checkFirst: ['Tjek med gearkassen ude svinghjulet for varmepletter, revner og planhed.'],
        },
      ],
    },
  },
  {
    id: 'clutch-drags',
    severity: 'medium',
    rules: [
      'clutch release not',
      'clutch stuck|soft|hard|not|fault|sink|leak',
      'clutch pedal soft|hard|sink|stuck',
      'gearbox hard',
      'gearbox engage hard',
    ],
    context: 'pedal',
    en: {
      title: 'Clutch does not release',
      cause: 'Air or a leak in the clutch hydraulics, or too little air to the servo.',
      checkFirst: [
        'Check the fluid level and the air pressure.',
        'Look for leaks at the master cylinder and servo, and bleed the circuit.',
        'Measure the release travel.',
      ],
      alternatives: [
        {
          cause: 'A worn release bearing or fork, or a plate that sticks on its splines.',
          checkFirst: ['Inspect the fork and bearing through the inspection cover.'],
        },
      ],
    },
    da: {
      title: 'Koblingen slipper ikke',
      cause: 'Luft eller lækage i koblingshydraulikken eller for lidt luft til servoen.',
      checkFirst: [
        'Tjek væskestand og lufttryk.',
        'Se efter lækage ved hovedcylinder og servo, og luft kredsen ud.',
        'Mål udrykkervandringen.',
      ],
      alternatives: [
        {
          cause: 'Slidt udrykkerleje eller gaffel eller en koblingsplade, der hænger på noterne.',
          checkFirst: ['Efterse gaffel og leje gennem inspektionsdækslet.'],
        },
      ],
    },
  },
  {
    id: 'gearbox-no-shift',
    severity: 'high',
    rules: ['gearbox not|stuck|fault|warning|slow|jerk|limp', 'gearbox engage not', 'gearbox move not'],
    context: 'air',
    en: {
      title: 'Gearbox will not shift',
      cause: 'The shift actuator has too little air, oil pressure or voltage.',
      checkFirst: [
        'Secure the vehicle, and check air pressure, oil level and battery voltage.',
        "Read the gearbox's fault codes.",
        'Listen for air at the actuator, and check its plug for oil and water.',
        'Run the clutch and gearbox calibration.',
      ],
      alternatives: [
        {
          cause: 'A faulty position sensor or solenoid, or a worn clutch.',
          checkFirst: ['Watch the position values during an actuator test, and read the clutch wear.'],
        },
      ],
    },
    da: {
      title: 'Gearkassen vil ikke skifte',
      cause: 'Skifteaktuatoren mangler luft, olietryk eller spænding.',
      checkFirst: [
        'Sikr køretøjet, og tjek lufttryk, oliestand og batterispænding.',
        'Udlæs gearkassens fejlkoder.',
        'Lyt efter luft ved aktuatoren, og tjek stikket for olie og vand.',
        'Kør kalibrering af kobling og gearkasse.',
      ],
      alternatives: [
        {
          cause: 'Defekt positionssensor eller magnetventil eller slidt kobling.',
          checkFirst: ['Følg positionsværdierne under en aktuatortest, og aflæs koblingens slid.'],
        },
      ],
    },
  },
  {
    id: 'gearbox-jumps-out',
    severity: 'high',
    rules: ['gearbox jumpOut|grind|slip'],
    context: 'hill',
    en: {
      title: 'Gear grinds or jumps out',
      cause: 'A worn synchroniser or dog teeth, or a linkage that does not engage the gear fully.',
      checkFirst: [
        'Check the oil level, and the drain plug for metal.',
        'Check the linkage or cables, and the engine and gearbox mounts.',
        'Check that the clutch releases fully.',
      ],
      alternatives: [
        {
          cause: 'A worn selector fork or detent, or shaft end float.',
          checkFirst: ['Remove the shift cover, and measure fork wear and end float.'],
        },
      ],
    },
    da: {
      title: 'Gearet skratter eller springer ud',
      cause: 'Slidt synkromesh eller koblingstænder eller et stangtræk, der ikke får gearet helt i.',
      checkFirst: [
        'Tjek oliestanden, og se efter metal på bundproppen.',
        'Tjek stangtræk eller kabler samt motor- og gearkasseophæng.',
        'Tjek, at koblingen slipper helt.',
      ],
      alternatives: [
        {
          cause: 'Slidt skiftegaffel eller lås eller aksialslør i en aksel.',
          checkFirst: ['Tag skiftedækslet af, og mål gaffelslid og aksialslør.'],
        },
      ],
    },
  },
  {
    id: 'transmission-overheats',
    severity: 'high',
    rules: [
      'gearbox|hydrostat hot|overheat',
      'gearbox|hydrostat temperature high|warning',
      'gearbox oil hot|overheat|burnt',
    ],
    context: 'oil',
    en: {
      title: 'Transmission overheats',
      cause: 'The wrong oil level or a blocked oil cooler.',
      checkFirst: [
        'Stop, and idle in neutral until it cools.',
        "Check the level by the maker's method, and smell the oil.",
        'Clean the cooler, and compare its inlet and outlet temperatures.',
        'Replace the filter and look for friction material.',
      ],
      alternatives: [
        {
          cause: 'A slipping clutch pack or converter lock-up.',
          checkFirst: ['Compare input and output speeds in each gear, and measure the clutch pressures.'],
        },
      ],
    },
    da: {
      title: 'Gearkassen bliver for varm',
      cause: 'Forkert oliestand eller stoppet oliekøler.',
      checkFirst: [
        'Stands, og lad den gå i tomgang i frigear, til den er kølet af.',
        'Tjek standen efter fabrikantens metode, og lugt til olien.',
        'Rens køleren, og sammenlign temperaturen ind og ud.',
        'Skift filteret, og se efter lamelmateriale.',
      ],
      alternatives: [
        {
          cause: 'En lamelkobling eller converterens lock-up glider.',
          checkFirst: ['Sammenlign omdrejninger ind og ud i hvert gear, og mål koblingstrykkene.'],
        },
      ],
    },
  },
  {
    id: 'gearbox-noise',
    severity: 'medium',
    rules: ['gearbox noise|whine|knock', 'clutch noise|whine|squeal|knock'],
    context: 'oil',
    en: {
      title: 'Noise from the gearbox',
      cause: 'Low oil or a worn bearing.',
      checkFirst: [
        'Check the oil level, and the magnetic plug for flakes.',
        'Note whether the noise follows engine speed or road speed, and in which gears.',
        'Press the clutch: noise that starts is the release bearing, and noise that stops is the input shaft.',
      ],
      alternatives: [
        {
          cause: 'A worn clutch damper or propshaft centre bearing.',
          checkFirst: [
            'Check the centre bearing, and listen for a rattle at idle that goes with the clutch pressed.',
          ],
        },
      ],
    },
    da: {
      title: 'Støj fra gearkassen',
      cause: 'For lidt olie eller et slidt leje.',
      checkFirst: [
        'Tjek oliestanden, og se efter spåner på magnetproppen.',
        'Notér, om lyden følger motorens omdrejninger eller farten, og i hvilke gear.',
        'Træd koblingen ned: lyd, der kommer, er udrykkerlejet, og lyd, der forsvinder, er indgangsakslen.',
      ],
      alternatives: [
        {
          cause: 'Slidt koblingsdæmper eller mellemleje på kardanen.',
          checkFirst: ['Tjek mellemlejet, og lyt efter raslen i tomgang, der forsvinder med koblingen nede.'],
        },
      ],
    },
  },
  {
    id: 'drivetrain-oil-leak',
    severity: 'medium',
    rules: ['gearbox|axle|finalDrive leak', 'gearbox|axle|finalDrive oil leak|low'],
    context: 'oil',
    en: {
      title: 'Oil leak from the gearbox or axle',
      cause: 'A worn shaft seal, often pushed out by a blocked breather.',
      checkFirst: [
        'Check the oil level before driving.',
        'Clear the breather.',
        'Clean the housing, and find the highest wet point after a short run.',
      ],
      alternatives: [
        {
          cause: 'A loose flange or worn bearing damages the seal.',
          checkFirst: ['Check the flange for play and a worn groove.'],
        },
      ],
    },
    da: {
      title: 'Olielækage fra gearkasse eller aksel',
      cause: 'En slidt pakdåse, ofte presset ud af en stoppet udluftning.',
      checkFirst: [
        'Tjek oliestanden før kørsel.',
        'Rens udluftningen.',
        'Vask huset, og find det højeste våde punkt efter en kort tur.',
      ],
      alternatives: [
        {
          cause: 'En løs flange eller et slidt leje ødelægger pakdåsen.',
          checkFirst: ['Tjek flangen for slør og slidrille.'],
        },
      ],
    },
  },
  {
    id: 'propshaft-vibration',
    severity: 'high',
    rules: ['propshaft vibration|knock|play|noise|wear|damage|squeal', 'vibration hill|power|axle|cab|move'],
    context: 'speed',
    en: {
      title: 'Propshaft vibrates or clunks',
      cause: 'A worn universal joint or centre bearing; a shaft that lets go can cut air and fuel lines.',
      checkFirst: [
        'Chock the wheels, select neutral and check each joint for play and rust dust.',
        "Check the flange bolts and the centre bearing's rubber.",
        'Check for dents, lost balance weights and yokes out of phase.',
      ],
      alternatives: [
        {
          cause: 'Wrong ride height has changed the joint angles.',
          checkFirst: ['Measure the ride height, and check the engine and gearbox mounts.'],
        },
      ],
    },
    da: {
      title: 'Kardanen ryster eller klonker',
      cause:
        'Slidt kardankryds eller mellemleje; en aksel, der slipper, kan rive luft- og brændstofrør over.',
      checkFirst: [
        'Læg klodser for, sæt i frigear, og tjek hvert kryds for slør og ruststøv.',
        'Tjek flangeboltene og mellemlejets gummi.',
        'Se efter buler, tabte balancevægte og gafler, der ikke flugter.',
      ],
      alternatives: [
        {
          cause: 'Forkert kørehøjde har ændret krydsenes vinkler.',
          checkFirst: ['Mål kørehøjden, og tjek motor- og gearkasseophæng.'],
        },
      ],
    },
  },
  {
    id: 'axle-noise',
    severity: 'high',
    rules: ['axle whine|noise|knock|grind|hot|overheat'],
    context: 'speed',
    en: {
      title: 'Drive axle whines',
      cause: 'Low oil, or worn pinion bearings that have changed the gear mesh.',
      checkFirst: [
        'Check the oil level, and the plug for metal.',
        'Note whether the noise changes between drive and overrun.',
        'Check the pinion flange for play.',
      ],
      alternatives: [
        {
          cause: 'A worn wheel bearing or hub reduction.',
          checkFirst: ['Compare hub temperatures, and drain each hub reduction separately.'],
        },
      ],
    },
    da: {
      title: 'Bagtøjet hyler',
      cause: 'For lidt olie eller slidte spidshjulslejer, som har ændret tandindgrebet.',
      checkFirst: [
        'Tjek oliestanden, og se efter metal på proppen.',
        'Notér, om lyden ændrer sig mellem træk og påløb.',
        'Tjek spidshjulsflangen for slør.',
      ],
      alternatives: [
        {
          cause: 'Slidt hjulleje eller navreduktion.',
          checkFirst: ['Sammenlign navtemperaturerne, og tap hver navreduktion for sig.'],
        },
      ],
    },
  },
  {
    id: 'differential-lock-fault',
    severity: 'medium',
    rules: ['diffLock not|stuck|fault|warning|slip', 'diffLock engage|release not'],
    context: 'axle',
    en: {
      title: 'Diff lock or four-wheel drive does not switch',
      cause: 'The actuator gets no air or oil pressure, or the dogs are under load.',
      checkFirst: [
        'Roll slowly forwards and back, without wheelspin, while switching.',
        'Check the fuse, switch and solenoid supply.',
        'Measure the pressure at the actuator; do not drive on the road with the lock engaged.',
      ],
      alternatives: [
        {
          cause: 'A faulty position switch, or a worn fork or clutch pack.',
          checkFirst: ['Lift one wheel to see whether it really locks, and compare with the lamp.'],
        },
      ],
    },
    da: {
      title: 'Spærre eller firehjulstræk kobler ikke',
      cause: 'Aktuatoren får ikke luft eller olietryk, eller kløerne står i spænd.',
      checkFirst: [
        'Rul langsomt frem og tilbage uden hjulspin, mens du kobler.',
        'Tjek sikring, kontakt og magnetventilens forsyning.',
        'Mål trykket ved aktuatoren; kør ikke på vej med spærren inde.',
      ],
      alternatives: [
        {
          cause: 'Defekt positionskontakt eller slidt gaffel eller lamelkobling.',
          checkFirst: ['Løft et hjul for at se, om den faktisk spærrer, og sammenlign med lampen.'],
        },
      ],
    },
  },
  {
    id: 'machine-no-drive',
    severity: 'medium',
    rules: ['move not', 'hydrostat not|fault|slow|low|jerk|slip', 'hydrostat move|pull|power not|low'],
    context: 'tractor excavator',
    en: {
      title: 'Machine will not move forward or back',
      cause: 'A safety condition is not met, or the transmission has too little control pressure.',
      checkFirst: [
        'Check that the parking brake releases, and that the seat and neutral switches read correctly in live data.',
        'Check the transmission oil level and filter indicator.',
        "Read the transmission's fault codes.",
        'Measure the charge or control pressure.',
      ],
      alternatives: [
        {
          cause: 'A faulty direction solenoid or a broken pump drive coupling.',
          checkFirst: [
            "Measure the solenoid's current when a direction is selected, and inspect the coupling.",
          ],
        },
      ],
    },
    da: {
      title: 'Maskinen vil ikke køre frem eller tilbage',
      cause: 'En sikkerhedsbetingelse er ikke opfyldt, eller transmissionen har for lavt styretryk.',
      checkFirst: [
        'Tjek, at parkeringsbremsen slipper, og at sæde- og neutralkontakt viser rigtigt i livedata.',
        'Tjek transmissionens oliestand og filterindikator.',
        'Udlæs transmissionens fejlkoder.',
        'Mål føde- eller styretrykket.',
      ],
      alternatives: [
        {
          cause: 'Defekt retningsmagnetventil eller knækket pumpekobling.',
          checkFirst: ['Mål strømmen til magnetventilen, når der vælges retning, og efterse koblingen.'],
        },
      ],
    },
  },
];
