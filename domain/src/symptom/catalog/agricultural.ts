import { type SymptomGuideDefinition } from '../types';

export const AGRICULTURAL_GUIDES: readonly SymptomGuideDefinition[] = [
  {
    id: 'pto-no-engage',
    severity: 'medium',
    rules: [
      'pto not|fault|dead|stall|slip|stuck|warning',
      'pto engage|start|move|crank not',
      'pto release|jumpOut',
    ],
    context: 'tractor',
    en: {
      title: 'PTO will not engage',
      cause: 'A condition for engaging is not met, or the solenoid gets no power.',
      checkFirst: [
        'Check that a PTO speed is fully selected, and check the seat, parking brake and external switches in live data.',
        'With the engine stopped and the key out, check that the implement turns freely.',
        "Measure the solenoid's supply, then the clutch's oil or air pressure.",
      ],
      alternatives: [
        {
          cause: 'A faulty PTO speed sensor or a worn clutch pack.',
          checkFirst: ['Compare PTO speed in live data with engine speed under load.'],
        },
      ],
    },
    da: {
      title: "PTO'en vil ikke koble ind",
      cause: 'En betingelse for indkobling er ikke opfyldt, eller magnetventilen får ikke strøm.',
      checkFirst: [
        'Tjek, at et PTO-gear er helt i indgreb, og tjek sæde-, håndbremse- og udvendige kontakter i livedata.',
        'Tjek med stoppet motor og nøglen ude, at redskabet kan drejes frit.',
        'Mål magnetventilens forsyning og derefter koblingens olie- eller lufttryk.',
      ],
      alternatives: [
        {
          cause: "Defekt omdrejningssensor på PTO'en eller slidt lamelkobling.",
          checkFirst: ['Sammenlign PTO-omdrejninger i livedata med motorens under belastning.'],
        },
      ],
    },
  },
  {
    id: 'pto-vibration',
    severity: 'high',
    rules: ['pto vibration|knock|noise|play|whine|damage'],
    context: 'tractor',
    en: {
      title: 'PTO shaft vibrates or knocks',
      cause: 'A worn universal joint, a bent tube or too steep an angle.',
      checkFirst: [
        'Stop the engine and remove the key before going near the shaft.',
        'Check the joints for play, and that the tubes slide and overlap enough.',
        'Check that the yokes are in phase and that the guard and its chains are whole.',
      ],
      alternatives: [
        {
          cause: 'The implement is out of balance.',
          checkFirst: ['Look for missing blades or flails, wrapped material and worn rotor bearings.'],
        },
      ],
    },
    da: {
      title: 'Kraftoverføringsakslen ryster eller banker',
      cause: 'Slidt kardankryds, bøjet rør eller for stor vinkel.',
      checkFirst: [
        'Stop motoren, og tag nøglen ud, før du går hen til akslen.',
        'Tjek krydsene for slør, og at rørene glider og overlapper nok.',
        'Tjek, at gaflerne flugter, og at afskærmningen og dens kæder er hele.',
      ],
      alternatives: [
        {
          cause: 'Redskabet er ude af balance.',
          checkFirst: ['Se efter manglende knive eller slagler, omviklet materiale og slidte rotorlejer.'],
        },
      ],
    },
  },
  {
    id: 'hitch-fault',
    severity: 'medium',
    rules: ['hitch not|fault|dead|stuck|slow|jerk|sink|low', 'hitch lift|sink|move not|slow'],
    context: 'tractor',
    en: {
      title: 'Three-point linkage will not lift or lower',
      cause: 'The hitch control is locked, or its position or draft sensor has a fault.',
      checkFirst: [
        'Stand clear, and unlock the control by moving the lever to match the arms.',
        'Check the transport lock, height limit and lowering speed, and select position control.',
        'Check the oil level, and whether the spool valves work.',
        'Read the codes, and inspect the sensor cables.',
      ],
      alternatives: [
        {
          cause: 'The lift valve or cylinder leaks internally.',
          checkFirst: ['Measure the lift pressure, and how far a loaded hitch sinks with the engine off.'],
        },
      ],
    },
    da: {
      title: 'Trepunktsliften vil ikke løfte eller sænke',
      cause: 'Liftstyringen er låst, eller der er fejl på positions- eller trækkraftsensoren.',
      checkFirst: [
        'Hold afstand, og lås styringen op ved at føre håndtaget til armenes position.',
        'Tjek transportlås, højdebegrænsning og sænkehastighed, og vælg positionskontrol.',
        'Tjek oliestanden, og om olieudtagene virker.',
        'Udlæs koderne, og efterse sensorernes ledninger.',
      ],
      alternatives: [
        {
          cause: 'Liftventilen eller cylinderen er utæt indvendigt.',
          checkFirst: ['Mål løftetrykket, og hvor meget en belastet lift synker med stoppet motor.'],
        },
      ],
    },
  },
  {
    id: 'spool-valve-no-flow',
    severity: 'medium',
    rules: ['spoolValve not|fault|dead|stuck|slow|low|leak', 'spoolValve oil|pressure|hydraulics not|low'],
    context: 'tractor hydraulics',
    en: {
      title: 'No oil from a spool valve',
      cause: 'A coupler is not fully open because of trapped pressure or a mismatched tip.',
      checkFirst: [
        'Lower the implement, set the valve to float and reconnect clean couplers.',
        "Check the valve's lock, flow and timer settings.",
        'Move the hoses to another valve to see whether the fault follows the implement.',
      ],
      alternatives: [
        {
          cause: 'A sticking spool or a lost load-sensing signal.',
          checkFirst: ['Measure pressure and flow at the coupler, and calibrate the valve.'],
        },
      ],
    },
    da: {
      title: 'Ingen olie fra olieudtaget',
      cause: 'En lynkobling åbner ikke helt på grund af resttryk eller en forkert nippel.',
      checkFirst: [
        'Sænk redskabet, sæt ventilen i flydestilling, og tilslut rene koblinger igen.',
        'Tjek ventilens lås, flow- og tidsindstilling.',
        'Flyt slangerne til et andet udtag for at se, om fejlen følger redskabet.',
      ],
      alternatives: [
        {
          cause: 'En glider hænger, eller LS-signalet mangler.',
          checkFirst: ['Mål tryk og flow ved koblingen, og kalibrér ventilen.'],
        },
      ],
    },
  },
  {
    id: 'baler-misses-knots',
    severity: 'low',
    rules: ['baler not|fault|damage|play|low|stuck'],
    context: 'frequent',
    en: {
      title: 'Baler misses knots',
      cause: 'Wrong twine tension, or a dirty or blunt knotter.',
      checkFirst: [
        'Stop the engine, remove the key and apply the flywheel brake and knotter lock.',
        "Check the twine's routing, tension and type.",
        'Clean the knotter, and check the knife, billhook and twine disc.',
        'Reduce the bale density and try again.',
      ],
      alternatives: [
        {
          cause: 'The needles or tucker fingers are out of time.',
          checkFirst: ['Turn the baler by hand through a tying cycle and compare with the manual.'],
        },
      ],
    },
    da: {
      title: 'Presseren binder ikke',
      cause: 'Forkert garnspænding eller en snavset eller sløv knytter.',
      checkFirst: [
        'Stop motoren, tag nøglen ud, og sæt svinghjulsbremse og knytterlås.',
        'Tjek garnets føring, spænding og type.',
        'Rens knytteren, og tjek kniv, knytternæb og garnholder.',
        'Sænk pressetrykket, og prøv igen.',
      ],
      alternatives: [
        {
          cause: 'Nåle eller garnfingre er ude af takt.',
          checkFirst: ['Drej presseren gennem en binding med håndkraft, og sammenlign med manualen.'],
        },
      ],
    },
  },
  {
    id: 'combine-grain-loss',
    severity: 'low',
    rules: ['combine low|leak|blocked|damage'],
    context: 'high',
    en: {
      title: 'Combine loses grain',
      cause: 'Too much crop for the settings, or the wrong fan speed or sieve opening.',
      checkFirst: [
        'Use a drop tray to tell header, separator and sieve losses apart.',
        'Slow down, and change one setting at a time.',
        'With the engine stopped and the key out, clean the concave and sieves.',
      ],
      alternatives: [
        {
          cause: 'Worn rasp bars, a slipping belt or a leaking elevator door.',
          checkFirst: ['Check shaft speeds under load, and look for grain under the standing machine.'],
        },
      ],
    },
    da: {
      title: 'Mejetærskeren spilder korn',
      cause: 'For meget afgrøde til indstillingerne eller forkert blæserhastighed eller soldåbning.',
      checkFirst: [
        'Brug en spildbakke til at skelne mellem spild fra skærebord, udskiller og solde.',
        'Sæt farten ned, og ændr én indstilling ad gangen.',
        'Rens bro og solde med stoppet motor og nøglen ude.',
      ],
      alternatives: [
        {
          cause: 'Slidte slagler, en rem, der glider, eller en utæt elevatorlem.',
          checkFirst: [
            'Tjek akslernes omdrejninger under belastning, og se efter korn under den holdende maskine.',
          ],
        },
      ],
    },
  },
  {
    id: 'sprayer-pressure',
    severity: 'medium',
    rules: ['sprayer pressure low|not|rough|vibration|swing', 'sprayer low|blocked|rough|not|leak|fault'],
    context: 'pump',
    en: {
      title: 'Sprayer pressure is low or unsteady',
      cause: 'A blocked suction filter or an air leak on the suction side.',
      checkFirst: [
        'Rinse the sprayer and wear protective equipment.',
        'Clean the suction, pressure and nozzle filters, and check their O-rings.',
        "Check the pulsation damper's air pressure, and measure nozzle output with clean water.",
      ],
      alternatives: [
        {
          cause: 'Worn pump valves, a split diaphragm or a sticking regulator.',
          checkFirst: ['Look for milky pump oil or liquid at the drain hole, then inspect the valves.'],
        },
      ],
    },
    da: {
      title: 'Marksprøjtens tryk er lavt eller ustabilt',
      cause: 'Stoppet sugefilter eller falsk luft på sugesiden.',
      checkFirst: [
        'Skyl sprøjten, og brug værnemidler.',
        'Rens suge-, tryk- og dysefiltre, og tjek deres O-ringe.',
        'Tjek lufttrykket i trykudligneren, og mål dysernes ydelse med rent vand.',
      ],
      alternatives: [
        {
          cause: 'Slidte pumpeventiler, revnet membran eller en regulator, der hænger.',
          checkFirst: ['Se efter mælket pumpeolie eller væske ved drænhullet, og efterse så ventilerne.'],
        },
      ],
    },
  },
  {
    id: 'autosteer-fault',
    severity: 'high',
    rules: ['guidance not|fault|low|sway|side|play|sink|dead|warning|vibration|rough'],
    context: 'tractor',
    en: {
      title: 'Autosteer wanders or drops out',
      cause: 'A lost correction signal or a wrong calibration.',
      checkFirst: [
        'Steer by hand, and keep autosteer off on the road.',
        'Check the satellite count, correction status and antenna cable.',
        "Check the machine's dimensions, and calibrate the tilt and wheel angle sensors.",
      ],
      alternatives: [
        {
          cause: "Play in the steering or in the wheel angle sensor's link.",
          checkFirst: ['Check the steering joints, and that the angle value changes smoothly.'],
        },
      ],
    },
    da: {
      title: 'Autostyringen slingrer eller falder ud',
      cause: 'Mistet korrektionssignal eller forkert kalibrering.',
      checkFirst: [
        'Styr manuelt, og hold autostyringen slukket på vej.',
        'Tjek antal satellitter, korrektionsstatus og antennekabel.',
        'Tjek maskinens mål, og kalibrér hældnings- og hjulvinkelsensor.',
      ],
      alternatives: [
        {
          cause: 'Slør i styretøjet eller i hjulvinkelsensorens stang.',
          checkFirst: ['Tjek styrekuglerne, og at vinkelværdien ændrer sig jævnt.'],
        },
      ],
    },
  },
];
