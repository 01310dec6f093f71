import { type SymptomGuideDefinition } from '../types';

export const BUS_GUIDES: readonly SymptomGuideDefinition[] = [
  {
    id: 'bus-door-fault',
    severity: 'high',
    rules: ['door open not|slow|frequent', 'door stuck|fault|not|slow|open'],
    context: 'bus',
    en: {
      title: 'Passenger door will not open or close',
      cause: 'An operated emergency valve, low air pressure or a tripped safety edge.',
      checkFirst: [
        'Reset the emergency valves inside and out, and check the air pressure.',
        'Clear the tracks and check the linkage.',
        'Check the safety edges and end switches in live data; never bridge them.',
        'Test the anti-trap function before carrying passengers.',
      ],
      alternatives: [
        {
          cause: 'A leaking cylinder or valve, or lost end positions.',
          checkFirst: ['Listen for leaks while the door moves, and run its teach-in.'],
        },
      ],
    },
    da: {
      title: 'Døren vil ikke åbne eller lukke',
      cause: 'En udløst nødventil, lavt lufttryk eller en aktiveret klemsikring.',
      checkFirst: [
        'Nulstil nødventilerne inde og ude, og tjek lufttrykket.',
        'Rens skinnerne, og tjek stangtrækket.',
        'Tjek klemlister og endestop i livedata; lus dem aldrig.',
        'Test klemsikringen, før der køres med passagerer.',
      ],
      alternatives: [
        {
          cause: 'Utæt cylinder eller ventil eller tabte endepositioner.',
          checkFirst: ['Lyt efter lækager, mens døren bevæger sig, og kør en indlæring.'],
        },
      ],
    },
  },
  {
    id: 'bus-kneeling-fault',
    severity: 'medium',
    rules: ['kneeling not|stuck|fault|slow', 'kneeling lift not', 'kneeling'],
    context: 'bus suspension',
    en: {
      title: 'Bus will not kneel or rise again',
      cause: 'A condition for kneeling is not met, or the air pressure is too low to lift.',
      checkFirst: [
        'Check the air pressure, and the door, halt brake and speed signals in live data.',
        'Inspect the height sensor links on the door side, with the body supported.',
        'Test the kneeling valve with a diagnostic tool; do not drive while knelt.',
      ],
      alternatives: [
        {
          cause: 'A leaking air bag or a sensor out of calibration.',
          checkFirst: ['Spray the bags with soapy water, then recalibrate the ride height.'],
        },
      ],
    },
    da: {
      title: 'Bussen vil ikke knæle eller rejse sig igen',
      cause: 'En betingelse for knæling er ikke opfyldt, eller lufttrykket er for lavt til at løfte.',
      checkFirst: [
        'Tjek lufttrykket og signalerne for dør, holdebremse og fart i livedata.',
        'Efterse højdesensorernes stænger i dørsiden med karrosseriet understøttet.',
        'Test knæleventilen med testeren; kør ikke med bussen i knæ.',
      ],
      alternatives: [
        {
          cause: 'En utæt luftbælg eller en sensor ude af kalibrering.',
          checkFirst: ['Sprøjt sæbevand på bælgene, og kalibrér derefter kørehøjden.'],
        },
      ],
    },
  },
  {
    id: 'bus-ramp-fault',
    severity: 'medium',
    rules: ['ramp not|stuck|fault|slow|dead', 'ramp move not'],
    context: 'bus',
    en: {
      title: 'Wheelchair ramp is stuck',
      cause: 'Grit in the guides, or a condition for operating it is not met.',
      checkFirst: [
        'Check that the parking brake is on and the door is fully open.',
        'Clean the guides and hinges.',
        'Check the fuse and end switches, and stow the ramp by its manual procedure before driving.',
      ],
      alternatives: [
        {
          cause: 'A broken drive belt or a faulty motor or safety edge.',
          checkFirst: ["Measure the motor's supply when operated, and check the safety edge's signal."],
        },
      ],
    },
    da: {
      title: 'Kørestolsrampen sidder fast',
      cause: 'Grus i føringerne, eller en betingelse for betjening er ikke opfyldt.',
      checkFirst: [
        'Tjek, at parkeringsbremsen er trukket, og at døren er helt åben.',
        'Rens føringer og hængsler.',
        'Tjek sikring og endestop, og kør rampen ind med nødbetjeningen før kørsel.',
      ],
      alternatives: [
        {
          cause: 'Knækket drivrem eller defekt motor eller klemliste.',
          checkFirst: ['Mål motorens forsyning ved betjening, og tjek klemlistens signal.'],
        },
      ],
    },
  },
  {
    id: 'bus-halt-brake-stuck',
    severity: 'high',
    rules: [
      'haltBrake',
      'haltBrake stuck|not|fault',
      'haltBrake release not',
      'bus brake release not',
      'bus move not',
    ],
    context: 'door bus',
    en: {
      title: 'Halt brake will not release',
      cause: 'A door, ramp or hatch does not report closed.',
      checkFirst: [
        'Cycle every door, stow the ramp and raise the bus to ride height.',
        'Find the switch that still reads open in live data.',
        'Adjust or replace that switch; never bridge the interlock.',
      ],
      alternatives: [
        {
          cause: 'The accelerator signal is missing or the halt brake valve sticks.',
          checkFirst: ['Check the pedal signal, and measure the brake pressure after the release command.'],
        },
      ],
    },
    da: {
      title: 'Holdebremsen vil ikke slippe',
      cause: 'En dør, rampe eller lem melder ikke lukket.',
      checkFirst: [
        'Åbn og luk alle døre, kør rampen ind, og hæv bussen til kørehøjde.',
        'Find den kontakt, der stadig melder åben, i livedata.',
        'Justér eller skift kontakten; lus aldrig spærringen.',
      ],
      alternatives: [
        {
          cause: 'Speedersignalet mangler, eller holdebremseventilen hænger.',
          checkFirst: ['Tjek pedalsignalet, og mål bremsetrykket efter løsnekommandoen.'],
        },
      ],
    },
  },
  {
    id: 'high-voltage-fault',
    severity: 'critical',
    rules: [
      'highVoltage fault|warning|low|damage|smoke|overheat',
      'highVoltage battery|wiring fault|warning|hot|smoke',
    ],
    context: 'bus',
    en: {
      title: 'High-voltage or insulation warning',
      cause: 'Moisture or damage has lowered the insulation of a high-voltage part.',
      checkFirst: [
        'Park outdoors away from buildings, get everyone out and switch off.',
        'Do not touch orange cables or charge; call the emergency number if the battery smokes or hisses.',
        'Have a qualified high-voltage technician read the codes, isolate the system and measure the insulation.',
      ],
      alternatives: [
        {
          cause: 'Coolant has entered a heater, compressor or battery pack.',
          checkFirst: ['Check the coolant levels from outside, and tell the technician of any loss.'],
        },
      ],
    },
    da: {
      title: 'Højvolts- eller isolationsfejl',
      cause: 'Fugt eller en skade har sænket isolationen i en højvoltsdel.',
      checkFirst: [
        'Parkér udendørs væk fra bygninger, få alle ud, og sluk.',
        'Rør ikke orange kabler, og lad ikke op; ring 112, hvis batteriet ryger eller hvæser.',
        'Lad en uddannet højvoltstekniker udlæse koder, gøre anlægget spændingsløst og måle isolationen.',
      ],
      alternatives: [
        {
          cause: 'Der er kommet kølevæske i en varmer, kompressor eller batteripakke.',
          checkFirst: ['Tjek kølevæskestandene udefra, og fortæl teknikeren om eventuelt tab.'],
        },
      ],
    },
  },
  {
    id: 'electric-vehicle-no-charge',
    severity: 'medium',
    rules: ['highVoltage alternator not|slow|fault'],
    context: 'bus',
    en: {
      title: 'Electric vehicle will not charge',
      cause: 'The plug does not lock, or the charger and vehicle do not communicate.',
      checkFirst: [
        "Check the charger's display and emergency stop, and the vehicle's charging schedule.",
        'Inspect plug and inlet for dirt, water and heat marks; do not use damaged ones.',
        'Try another charger, and check the 24 V batteries.',
      ],
      alternatives: [
        {
          cause: 'The traction battery is too cold or hot, or has a stored fault.',
          checkFirst: ['Read its temperature and codes; leave high-voltage work to a qualified technician.'],
        },
      ],
    },
    da: {
      title: 'Elbussen eller ellastbilen vil ikke lade',
      cause: 'Stikket låser ikke, eller lader og køretøj kommunikerer ikke.',
      checkFirst: [
        'Tjek laderens display og nødstop samt køretøjets ladeplan.',
        'Efterse stik og ladeindtag for snavs, vand og varmemærker; brug dem ikke, hvis de er skadet.',
        'Prøv en anden lader, og tjek 24 V-batterierne.',
      ],
      alternatives: [
        {
          cause: 'Drivbatteriet er for koldt eller varmt eller har en gemt fejl.',
          checkFirst: ['Aflæs temperatur og koder; overlad højvoltsarbejde til en uddannet tekniker.'],
        },
      ],
    },
  },
  {
    id: 'gas-leak',
    severity: 'critical',
    rules: ['gas leak|smell|hiss|warning', 'gas'],
    context: 'bus',
    en: {
      title: 'Gas smell from a CNG or LNG vehicle',
      cause: 'A leaking fitting, regulator or filler valve.',
      checkFirst: [
        'Switch off, get everyone out and keep ignition sources away; do not move it indoors.',
        'Close the tank valves if they are safe to reach, and call the emergency number if gas keeps escaping.',
        'Have a gas-qualified technician trace the leak with a detector.',
      ],
      alternatives: [
        {
          cause: 'An LNG tank vents because its pressure has risen while parked.',
          checkFirst: [
            "Read the tank pressure from a safe distance, and have the tank's insulation checked.",
          ],
        },
      ],
    },
    da: {
      title: 'Gaslugt fra et CNG- eller LNG-køretøj',
      cause: 'En utæt fitting, regulator eller påfyldningsventil.',
      checkFirst: [
        'Sluk, få alle ud, og hold åben ild og gnister væk; kør det ikke indendørs.',
        'Luk tankventilerne, hvis de kan nås sikkert, og ring 112, hvis gassen bliver ved at strømme ud.',
        'Lad en gasuddannet tekniker finde lækagen med en detektor.',
      ],
      alternatives: [
        {
          cause: 'En LNG-tank blæser af, fordi trykket er steget under parkering.',
          checkFirst: ['Aflæs tanktrykket på sikker afstand, og få tankens isolering tjekket.'],
        },
      ],
    },
  },
];
