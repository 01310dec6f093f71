import { type SymptomGuideDefinition } from '../types';

export const TRAILER_GUIDES: readonly SymptomGuideDefinition[] = [
  {
    id: 'trailer-brakes-locked',
    severity: 'high',
    rules: [
      'trailer brake|parkBrake stuck|frost',
      'trailer brake|parkBrake release not',
      'trailer wheel stuck',
    ],
    context: 'air',
    en: {
      title: 'Trailer brakes will not release',
      cause: 'Too little air reaches the trailer, so its spring brakes stay on.',
      checkFirst: [
        'Chock the wheels, and check the park and shunt valve buttons.',
        'Check the red supply line, its coupling seal and its filter.',
        "Let the trailer's tanks fill, and listen for leaks.",
        'Check that the yellow control line has no pressure with the pedal released.',
      ],
      alternatives: [
        {
          cause: 'Ice in a valve, or linings frozen to the drums.',
          checkFirst: ["Thaw without a flame, drain the tanks and service the tractor's air dryer."],
        },
      ],
    },
    da: {
      title: 'Trailerens bremser vil ikke slippe',
      cause: 'Der kommer for lidt luft til traileren, så fjederbremserne bliver på.',
      checkFirst: [
        'Læg klodser for, og tjek knapperne på parkerings- og rangerventilen.',
        'Tjek den røde fødeledning, koblingens pakning og filteret.',
        'Lad trailerens tanke blive fyldt, og lyt efter lækager.',
        'Tjek, at den gule styreledning er trykløs med pedalen sluppet.',
      ],
      alternatives: [
        {
          cause: 'Is i en ventil eller belægninger, der er frosset fast.',
          checkFirst: ['Tø op uden åben ild, tøm tankene, og servicér trækkerens lufttørrer.'],
        },
      ],
    },
  },
  {
    id: 'trailer-brakes-weak',
    severity: 'critical',
    rules: ['trailer brake low|not|fault|slow'],
    context: 'hill',
    en: {
      title: 'Trailer brakes are weak',
      cause: 'The control signal does not reach the trailer, or its brakes are out of adjustment.',
      checkFirst: [
        'Do not drive; check the yellow line and the EBS cable, or the hydraulic brake coupling.',
        'Measure the pressure at the coupling and at the chambers while braking.',
        'Check the linings and stroke, and run a roller test.',
      ],
      alternatives: [
        {
          cause: 'Load sensing treats the trailer as empty.',
          checkFirst: ["Compare the air bag pressure and brake pressure with the trailer's data plate."],
        },
      ],
    },
    da: {
      title: 'Traileren bremser dårligt',
      cause: 'Styresignalet når ikke frem til traileren, eller bremserne er ude af justering.',
      checkFirst: [
        'Kør ikke; tjek den gule ledning og EBS-kablet eller den hydrauliske bremsekobling.',
        'Mål trykket ved koblingen og ved cylindrene under bremsning.',
        'Tjek belægninger og slaglængde, og kør en prøve på rullefelt.',
      ],
      alternatives: [
        {
          cause: 'Lastreguleringen tror, at traileren er tom.',
          checkFirst: ['Sammenlign bælgtryk og bremsetryk med trailerens dataskilt.'],
        },
      ],
    },
  },
  {
    id: 'trailer-ebs-warning',
    severity: 'high',
    rules: ['trailer abs', 'trailer abs warning|fault|not'],
    context: 'wiring',
    en: {
      title: 'Trailer ABS or EBS warning',
      cause: 'A bad supply through the ISO 7638 cable, or a wheel sensor fault.',
      checkFirst: [
        'Inspect the cable and both sockets for corrosion and pushed-back pins.',
        "Check the tractor's trailer EBS fuses, and try another cable.",
        "Read the trailer's codes, and check the named sensor's gap and cable.",
      ],
      alternatives: [
        {
          cause: "Water in the modulator's plugs or a break in the trailer loom.",
          checkFirst: ['Measure the supply at the modulator under load.'],
        },
      ],
    },
    da: {
      title: 'ABS- eller EBS-fejl på traileren',
      cause: 'Dårlig forsyning gennem ISO 7638-kablet eller fejl på en hjulsensor.',
      checkFirst: [
        'Efterse kablet og begge stikdåser for ir og tilbagetrykkede ben.',
        'Tjek trækkerens sikringer til trailer-EBS, og prøv et andet kabel.',
        'Udlæs trailerens koder, og tjek den nævnte sensors afstand og ledning.',
      ],
      alternatives: [
        {
          cause: 'Vand i modulatorens stik eller brud i trailerens ledningsnet.',
          checkFirst: ['Mål forsyningen ved modulatoren under belastning.'],
        },
      ],
    },
  },
  {
    id: 'trailer-lights',
    severity: 'medium',
    rules: [
      'trailer lights not|dead|fault|flicker|low|warning',
      'trailer lights',
      'trailer battery|power not',
    ],
    context: 'wiring',
    en: {
      title: 'Trailer lights do not work',
      cause: 'A corroded plug, a broken coiled cable or a poor earth.',
      checkFirst: [
        'Clean the plugs and try another cable.',
        "Test the tractor's socket with a lamp as load.",
        'If several lamps glow together, repair the earth.',
        'Open the rear junction box and look for water.',
      ],
      alternatives: [
        {
          cause: 'The tractor has shut the output off after a short.',
          checkFirst: ["Read the lighting module's codes and look for chafed wires along the trailer."],
        },
      ],
    },
    da: {
      title: 'Lyset på traileren virker ikke',
      cause: 'Irret stik, brud i spiralkablet eller dårlig stel.',
      checkFirst: [
        'Rens stikkene, og prøv et andet kabel.',
        'Test trækkerens stikdåse med en pære som belastning.',
        'Gløder flere lygter samtidig, så reparér stelforbindelsen.',
        'Åbn den bageste samledåse, og se efter vand.',
      ],
      alternatives: [
        {
          cause: 'Trækkeren har slukket udgangen efter en kortslutning.',
          checkFirst: ['Udlæs lysmodulets koder, og se efter gennemslidte ledninger langs traileren.'],
        },
      ],
    },
  },
  {
    id: 'fifth-wheel-fault',
    severity: 'critical',
    rules: [
      'fifthWheel play|knock|wear|not|stuck|fault|damage|warning|noise',
      'fifthWheel engage|stuck|release not',
      'fifthWheel belowLimit',
    ],
    context: 'trailer',
    en: {
      title: 'Fifth wheel or drawbar has play or will not lock',
      cause: 'A worn or dirty lock, or a worn kingpin or towing eye.',
      checkFirst: [
        'Do not drive until you have seen the lock closed and the safety catch in.',
        'Clean and grease the mechanism.',
        "Gauge the kingpin or eye, and the lock's wear.",
        "Adjust the lock by its maker's instructions, and do a tug test.",
      ],
      alternatives: [
        {
          cause: 'Loose mounting bolts or worn pivot bushes.',
          checkFirst: ['Check the bolts and bushes, and look for cracks in the mounting plate.'],
        },
      ],
    },
    da: {
      title: 'Skamlen eller trækket har slør eller vil ikke låse',
      cause: 'Slidt eller snavset lås eller slidt kongetap eller trækøje.',
      checkFirst: [
        'Kør ikke, før du har set, at låsen er lukket og sikringen i.',
        'Rens og smør mekanismen.',
        'Mål kongetap eller trækøje og låsens slid med lære.',
        'Justér låsen efter fabrikantens anvisning, og lav en trækprøve.',
      ],
      alternatives: [
        {
          cause: 'Løse monteringsbolte eller slidte lejebøsninger.',
          checkFirst: ['Tjek bolte og bøsninger, og se efter revner i monteringspladen.'],
        },
      ],
    },
  },
  {
    id: 'trailer-sways',
    severity: 'high',
    rules: ['trailer sway|vibration|side', 'trailer pull side'],
    context: 'speed',
    en: {
      title: 'Trailer sways or runs off line',
      cause: 'A badly placed load, low tyre pressure or an axle out of line.',
      checkFirst: [
        "Slow down and check the load's position and securing.",
        'Check the tyre pressures and ride height.',
        'Check the suspension pivot bushes and bolts, then measure the alignment.',
      ],
      alternatives: [
        {
          cause: 'A self-steering axle does not centre or lock.',
          checkFirst: ['Check its damper, stabilising air bag and lock.'],
        },
      ],
    },
    da: {
      title: 'Traileren slingrer eller kører skævt',
      cause: 'Forkert placeret last, lavt dæktryk eller en aksel ude af sporing.',
      checkFirst: [
        'Sæt farten ned, og tjek lastens placering og surring.',
        'Tjek dæktryk og kørehøjde.',
        'Tjek bærearmenes bøsninger og bolte, og mål derefter sporingen.',
      ],
      alternatives: [
        {
          cause: 'En medløbende aksel centrerer eller låser ikke.',
          checkFirst: ['Tjek dens dæmper, stabiliseringsbælg og lås.'],
        },
      ],
    },
  },
  {
    id: 'lift-axle-fault',
    severity: 'medium',
    rules: ['liftAxle not|stuck|fault|sink|slow', 'liftAxle lift|sink not', 'axle lift not'],
    context: 'trailer',
    en: {
      title: 'Lift axle will not raise or lower',
      cause: 'The axle load is above the limit for lifting, or the valve has no air or power.',
      checkFirst: [
        'Keep clear of the axle, which can move by itself.',
        'Check the load, the air pressure and, on a trailer, the EBS supply.',
        'Check the lift bag for leaks, and test the valve with a diagnostic tool.',
      ],
      alternatives: [
        {
          cause: 'A wrong signal from the load sensor.',
          checkFirst: ['Compare the air bag pressure in live data with a gauge.'],
        },
      ],
    },
    da: {
      title: 'Løfteakslen vil ikke gå op eller ned',
      cause: 'Akseltrykket er over grænsen for løft, eller ventilen mangler luft eller strøm.',
      checkFirst: [
        'Hold afstand til akslen, som kan bevæge sig af sig selv.',
        'Tjek last, lufttryk og på en trailer EBS-forsyningen.',
        'Tjek løftebælgen for lækage, og test ventilen med testeren.',
      ],
      alternatives: [
        {
          cause: 'Forkert signal fra lastsensoren.',
          checkFirst: ['Sammenlign bælgtrykket i livedata med et manometer.'],
        },
      ],
    },
  },
  {
    id: 'tail-lift-fault',
    severity: 'medium',
    rules: ['tailLift not|dead|fault|slow|stuck|sink|click', 'tailLift lift|sink|open not'],
    context: 'trailer battery',
    en: {
      title: 'Tail lift does not work',
      cause: 'Too little voltage reaches the pump motor.',
      checkFirst: [
        'Check the cab switch, isolator and main fuse.',
        'Measure the voltage at the motor while lifting, and clean the earth.',
        "Check the oil level and the control's cable; support the platform before working under it.",
      ],
      alternatives: [
        {
          cause: 'A faulty motor contactor or valve coil.',
          checkFirst: ['Check that the contactor switches and each coil becomes magnetic when operated.'],
        },
      ],
    },
    da: {
      title: 'Bagsmækliften virker ikke',
      cause: 'Der kommer for lidt spænding frem til pumpemotoren.',
      checkFirst: [
        'Tjek kontakten i kabinen, hovedafbryderen og hovedsikringen.',
        'Mål spændingen ved motoren under løft, og rens stelforbindelsen.',
        'Tjek oliestanden og betjeningens kabel; understøt pladen, før du arbejder under den.',
      ],
      alternatives: [
        {
          cause: 'Defekt motorrelæ eller ventilspole.',
          checkFirst: ['Tjek, at relæet trækker, og at hver spole bliver magnetisk ved betjening.'],
        },
      ],
    },
  },
  {
    id: 'reefer-not-cooling',
    severity: 'high',
    rules: [
      'reefer not|hot|fault|warning|stall|frost|low|dead',
      'reefer cold|start|hold not',
      'reefer temperature high|not',
    ],
    context: 'trailer temperature',
    en: {
      title: 'Refrigeration unit does not cool',
      cause: 'Blocked airflow, from an iced evaporator, a dirty condenser or the load.',
      checkFirst: [
        "Record the load's temperature, and read the unit's alarm codes.",
        'Check the setpoint, the fuel level and the door seals.',
        'Run a manual defrost, and clear the air return.',
        'With the unit locked against auto-start, check the belts and clean the condenser.',
      ],
      alternatives: [
        {
          cause: 'Too little refrigerant or a weak compressor.',
          checkFirst: ["Run the unit's pre-trip test, and have a certified technician check the charge."],
        },
      ],
    },
    da: {
      title: 'Kølemaskinen køler ikke',
      cause: 'Luftstrømmen er spærret af en tiliset fordamper, en snavset kondensator eller lasten.',
      checkFirst: [
        'Notér lastens temperatur, og aflæs maskinens alarmkoder.',
        'Tjek sætpunkt, brændstofstand og dørpakninger.',
        'Kør en manuel afrimning, og gør returluften fri.',
        'Tjek remmene, og rens kondensatoren med maskinen sikret mod autostart.',
      ],
      alternatives: [
        {
          cause: 'For lidt kølemiddel eller en svag kompressor.',
          checkFirst: ['Kør maskinens selvtest, og lad en certificeret kølemontør tjekke fyldningen.'],
        },
      ],
    },
  },
  {
    id: 'tipper-fault',
    severity: 'high',
    rules: ['tipper not|slow|stuck|fault|sink|jerk', 'tipper lift|sink not|slow'],
    context: 'trailer hydraulics',
    en: {
      title: 'Tipper will not raise or lower',
      cause: 'The pump is not driven, or the tipping valve gets no control air.',
      checkFirst: [
        'Stand on level ground, and never go under a body that is not propped.',
        'Check that the PTO engages and the air pressure is full.',
        "Check the oil level, the tank's shut-off valve and that the hose coupling is fully home.",
        'Check the end-of-stroke valve.',
      ],
      alternatives: [
        {
          cause: 'An overload, a relief valve that opens early or a worn pump.',
          checkFirst: ["Check the load's weight, and measure the pressure while tipping."],
        },
      ],
    },
    da: {
      title: 'Tippen vil ikke gå op eller ned',
      cause: 'Pumpen bliver ikke trukket, eller tipventilen får ikke styreluft.',
      checkFirst: [
        'Hold på plant underlag, og gå aldrig ind under et lad, der ikke er understøttet.',
        "Tjek, at PTO'en kobler ind, og at der er fuldt lufttryk.",
        'Tjek oliestanden, tankens afspærringshane, og at slangekoblingen er helt i bund.',
        'Tjek endestopventilen.',
      ],
      alternatives: [
        {
          cause: 'Overlæs, en overtryksventil, der åbner for tidligt, eller en slidt pumpe.',
          checkFirst: ['Tjek læssets vægt, og mål trykket under tipning.'],
        },
      ],
    },
  },
  {
    id: 'landing-legs-stuck',
    severity: 'medium',
    rules: ['landingLeg not|stuck|hard|fault|damage|side', 'landingLeg lift|sink not'],
    context: 'trailer',
    en: {
      title: 'Landing legs are stiff or stuck',
      cause: 'Dry or rusted spindles, or a bent leg.',
      checkFirst: [
        'Keep the trailer coupled or on stands, and take the weight off the legs.',
        'Select low gear and grease both legs.',
        "Check that the legs are straight and that the cross shaft's bolts are whole.",
      ],
      alternatives: [
        {
          cause: 'Broken gears or a stripped spindle nut.',
          checkFirst: ['Disconnect the cross shaft and turn each leg on its own.'],
        },
      ],
    },
    da: {
      title: 'Støttebenene går tungt eller sidder fast',
      cause: 'Tørre eller rustne spindler eller et bøjet ben.',
      checkFirst: [
        'Hold traileren tilkoblet eller på bukke, og tag vægten af benene.',
        'Vælg lavt gear, og smør begge ben.',
        'Tjek, at benene er lige, og at tværakslens bolte er hele.',
      ],
      alternatives: [
        {
          cause: 'Knækkede tandhjul eller ødelagt spindelmøtrik.',
          checkFirst: ['Tag tværakslen af, og drej hvert ben for sig.'],
        },
      ],
    },
  },
];
