import { type SymptomGuideDefinition } from '../types';

export const CONSTRUCTION_GUIDES: readonly SymptomGuideDefinition[] = [
  {
    id: 'track-loose',
    severity: 'medium',
    rules: ['track play|jumpOut|wear|jerk|knock|damage|slip|squeal'],
    context: 'excavator',
    en: {
      title: 'Track is loose or comes off',
      cause: 'The track adjuster has lost its grease.',
      checkFirst: [
        'Clean the undercarriage and measure the sag.',
        'Pump in grease and see whether it escapes at the valve or seal.',
        'Never stand in line with the grease valve or unscrew it fully: it is under high pressure.',
      ],
      alternatives: [
        {
          cause: 'A worn sprocket, idler or rollers, or a broken recoil spring.',
          checkFirst: [
            'Measure the wear and chain pitch; leave the recoil spring to someone equipped for it.',
          ],
        },
      ],
    },
    da: {
      title: 'Bæltet er løst eller hopper af',
      cause: 'Bæltestrammeren har tabt sit fedt.',
      checkFirst: [
        'Rens undervognen, og mål nedhænget.',
        'Pump fedt i, og se, om det kommer ud ved ventil eller tætning.',
        'Stå aldrig ud for fedtventilen, og skru den aldrig helt ud: den står under højt tryk.',
      ],
      alternatives: [
        {
          cause: 'Slidt drivhjul, forløberhjul eller ruller eller knækket fjeder.',
          checkFirst: ['Mål slid og kædens deling; overlad fjederen til en med det rette udstyr.'],
        },
      ],
    },
  },
  {
    id: 'track-drive-weak',
    severity: 'medium',
    rules: [
      'track|finalDrive slow|low|not|side|dead|noise',
      'track pull|move side|not|slow',
      'track power low|not',
      'excavator pull|move side',
    ],
    context: 'excavator side',
    en: {
      title: 'One track is slow or the machine runs off line',
      cause: 'Unequal track tension, or less oil flow to one travel motor.',
      checkFirst: [
        'Clean both tracks and set the same tension.',
        'Lift each side and time three turns of the track.',
        "Check the final drive's oil for level and metal.",
        'Compare pilot and main pressures on both sides.',
      ],
      alternatives: [
        {
          cause: 'A leaking swivel joint or a worn travel motor.',
          checkFirst: ["Compare the case drain flow of the two motors, then test the swivel joint's seals."],
        },
      ],
    },
    da: {
      title: 'Det ene bælte er langsomt, eller maskinen kører skævt',
      cause: 'Forskellig bæltespænding eller mindre olie til den ene køremotor.',
      checkFirst: [
        'Rens begge bælter, og stram dem ens.',
        'Løft hver side, og tag tid på tre omgange.',
        'Tjek slutdrevets olie for stand og metal.',
        'Sammenlign servo- og hovedtryk i begge sider.',
      ],
      alternatives: [
        {
          cause: 'Utæt svirvel eller slidt køremotor.',
          checkFirst: ['Sammenlign lækolien fra de to motorer, og test derefter svirvlens tætninger.'],
        },
      ],
    },
  },
  {
    id: 'swing-fault',
    severity: 'high',
    rules: [
      'swing slow|not|low|jerk|noise|knock|play|grind|stuck|sink|fault',
      'swing brake hold|release not',
    ],
    context: 'excavator',
    en: {
      title: 'Swing is slow, noisy or has play',
      cause: 'The swing brake does not release fully, or the slew ring is dry.',
      checkFirst: [
        'Keep people out of the swing area, and check that the swing lock is off.',
        "Check the swing gearbox's oil, and grease the ring and its teeth.",
        'Measure the brake release and swing pressures.',
        "Check the ring's bolts, and stop work if any is loose or broken.",
      ],
      alternatives: [
        {
          cause: 'A worn slew bearing or swing motor.',
          checkFirst: ["Measure the bearing's tilt with a dial gauge, and the motor's case drain flow."],
        },
      ],
    },
    da: {
      title: 'Svinget er langsomt, støjer eller har slør',
      cause: 'Svingbremsen slipper ikke helt, eller svingkransen er tør.',
      checkFirst: [
        'Hold folk ude af svingområdet, og tjek, at svinglåsen er slået fra.',
        'Tjek svinggearets olie, og smør kransen og dens tænder.',
        'Mål bremsens løsnetryk og svingtrykket.',
        'Tjek kransens bolte, og stands arbejdet, hvis nogen er løse eller knækkede.',
      ],
      alternatives: [
        {
          cause: 'Slidt svingleje eller svingmotor.',
          checkFirst: ['Mål lejets kipslør med måleur, og mål motorens lækolie.'],
        },
      ],
    },
  },
  {
    id: 'breaker-weak',
    severity: 'low',
    rules: ['breaker not|low|slow|fault|dead|stuck', 'breaker knock|power not|low'],
    context: 'excavator hydraulics',
    en: {
      title: 'Hydraulic breaker hits weakly',
      cause: 'Wrong oil flow or a low nitrogen charge.',
      checkFirst: [
        'Check that both stop valves are open and that breaker mode is selected.',
        'Check the couplers, and that the tool moves freely and is greased.',
        'Measure flow and return pressure, and check the charge, using nitrogen only.',
      ],
      alternatives: [
        {
          cause: 'Worn bushings, seals or accumulator diaphragm.',
          checkFirst: ["Measure the tool's play; hoses that jump point to the accumulator."],
        },
      ],
    },
    da: {
      title: 'Hydraulikhammeren slår svagt',
      cause: 'Forkert olieflow eller lavt kvælstoftryk.',
      checkFirst: [
        'Tjek, at begge haner er åbne, og at hammerfunktionen er valgt.',
        'Tjek koblingerne, og at mejslen går frit og er smurt.',
        'Mål flow og returtryk, og tjek gastrykket; brug kun kvælstof.',
      ],
      alternatives: [
        {
          cause: 'Slidte bøsninger, tætninger eller akkumulatormembran.',
          checkFirst: ['Mål mejslens slør; slanger, der hopper, peger på akkumulatoren.'],
        },
      ],
    },
  },
  {
    id: 'quick-coupler-fault',
    severity: 'critical',
    rules: ['quickCoupler not|stuck|fault|play|warning|leak|open', 'quickCoupler engage|release|stuck not'],
    context: 'excavator',
    en: {
      title: 'Quick coupler will not lock or release',
      cause: 'Dirt in the lock, or no pressure at its cylinder; an unlocked bucket can fall.',
      checkFirst: [
        'Put the attachment on the ground and keep people away.',
        'Clean the wedge and hooks, and check that the pins suit the coupler.',
        'Check the switch, solenoid and hoses.',
        'Confirm the lock by eye and by pressing the bucket against the ground.',
      ],
      alternatives: [
        {
          cause: 'A leaking check valve or worn jaws.',
          checkFirst: ['Test that the lock cylinder holds pressure, and gauge the wear.'],
        },
      ],
    },
    da: {
      title: 'Hurtigskiftet vil ikke låse eller slippe',
      cause: 'Snavs i låsen eller intet tryk på låsecylinderen; en ulåst skovl kan falde af.',
      checkFirst: [
        'Sæt redskabet på jorden, og hold folk væk.',
        'Rens kile og kroge, og tjek, at boltene passer til skiftet.',
        'Tjek kontakt, magnetventil og slanger.',
        'Kontrollér låsen visuelt og ved at presse skovlen mod jorden.',
      ],
      alternatives: [
        {
          cause: 'Utæt kontraventil eller slidte kæber.',
          checkFirst: ['Test, at låsecylinderen holder trykket, og mål sliddet.'],
        },
      ],
    },
  },
  {
    id: 'pins-worn',
    severity: 'medium',
    rules: ['boom play|squeal|knock|wear', 'pin play|wear|squeal', 'boom pin play|wear'],
    context: 'excavator',
    en: {
      title: 'Play or squeaking in the bucket or boom',
      cause: 'Pins and bushings have worn from lack of grease.',
      checkFirst: [
        'Lower the attachment, and check that every point takes grease.',
        'Check the pin retainers, and look for cracks around the bosses.',
        'Measure the play at each joint, and replace pin and bushing together.',
      ],
      alternatives: [
        {
          cause: 'The bore itself has worn oval.',
          checkFirst: ['Measure the bore with the bushing out; an oval one needs line boring.'],
        },
      ],
    },
    da: {
      title: 'Slør eller knirken i skovl eller bom',
      cause: 'Bolte og bøsninger er slidt på grund af manglende smøring.',
      checkFirst: [
        'Sænk redskabet, og tjek, at alle smøresteder tager imod fedt.',
        'Tjek boltenes låse, og se efter revner omkring øjerne.',
        'Mål sløret i hvert led, og skift bolt og bøsning sammen.',
      ],
      alternatives: [
        {
          cause: 'Selve hullet er slidt ovalt.',
          checkFirst: ['Mål hullet med bøsningen ude; er det ovalt, skal det linjebores.'],
        },
      ],
    },
  },
  {
    id: 'load-limiter-trips',
    severity: 'high',
    rules: ['telehandler warning|stuck|stall|fault|frequent', 'telehandler boom not|stuck'],
    context: 'boom',
    en: {
      title: 'Overload warning stops the boom',
      cause: 'The load is outside the load chart, or the wrong attachment is selected.',
      checkFirst: [
        'Retract the boom and lower the load; never bypass the limiter.',
        'Check the load, reach and attachment setting against the chart.',
        "Run the indicator's test without load on level ground.",
      ],
      alternatives: [
        {
          cause: 'A faulty load sensor or cable.',
          checkFirst: [
            'Inspect the sensor on the rear axle or lift cylinder, and have it recalibrated with a known load.',
          ],
        },
      ],
    },
    da: {
      title: 'Overlastalarmen stopper bommen',
      cause: 'Lasten ligger uden for løftediagrammet, eller der er valgt forkert redskab.',
      checkFirst: [
        'Træk bommen ind, og sænk lasten; omgå aldrig overlastsikringen.',
        'Tjek last, udlæg og redskabsvalg i forhold til diagrammet.',
        'Kør indikatorens test uden last på plant underlag.',
      ],
      alternatives: [
        {
          cause: 'Defekt lastsensor eller ledning.',
          checkFirst: [
            'Efterse sensoren på bagakslen eller løftecylinderen, og få den kalibreret med en kendt last.',
          ],
        },
      ],
    },
  },
  {
    id: 'roller-no-vibration',
    severity: 'low',
    rules: ['roller vibration not|low|fault|slow', 'roller fault|not'],
    context: 'hydraulics',
    en: {
      title: 'Roller does not vibrate',
      cause: 'The vibration valve gets no signal.',
      checkFirst: [
        'Check the mode switch, and that engine and travel speed are within the range for vibration.',
        "Check the fuse and the solenoid's supply.",
        "Check the hydraulic oil level and measure the circuit's pressure.",
      ],
      alternatives: [
        {
          cause: 'A broken drive coupling or a seized exciter bearing.',
          checkFirst: [
            "With the engine stopped, inspect the coupling and check the exciter's oil for metal.",
          ],
        },
      ],
    },
    da: {
      title: 'Tromlen vibrerer ikke',
      cause: 'Vibrationsventilen får ikke signal.',
      checkFirst: [
        'Tjek funktionsvælgeren, og at omdrejninger og kørehastighed ligger i området for vibration.',
        'Tjek sikringen og magnetventilens forsyning.',
        'Tjek hydraulikoliestanden, og mål kredsens tryk.',
      ],
      alternatives: [
        {
          cause: 'Knækket drivkobling eller fastbrændt excenterleje.',
          checkFirst: ['Efterse koblingen med stoppet motor, og tjek excenterens olie for metal.'],
        },
      ],
    },
  },
];
