import { type SymptomGuideDefinition } from '../types';

export const AFTERTREATMENT_GUIDES: readonly SymptomGuideDefinition[] = [
  {
    id: 'dpf-blocked',
    severity: 'medium',
    rules: ['dpf|regen', 'dpf blocked|high|warning|fault|not', 'regen not|fault|stuck', 'dpf regen not'],
    context: 'limp power',
    en: {
      title: 'DPF is full or will not regenerate',
      cause: 'The exhaust does not get hot enough, or another fault blocks regeneration.',
      checkFirst: [
        'Check that the inhibit switch is off, and repair other active engine faults first.',
        'Read the soot load, and check the differential pressure hoses for cracks and blockage.',
        'If the soot load allows it, run a parked regeneration outdoors, clear of anything that can burn.',
        'Watch that the exhaust temperatures rise during it.',
      ],
      alternatives: [
        {
          cause: 'The fuel doser is coked, or the filter is full of ash.',
          checkFirst: [
            'Clean and test the doser.',
            'If the differential pressure stays high after regeneration, have the filter cleaned.',
          ],
        },
      ],
    },
    da: {
      title: 'Partikelfilteret er stoppet eller vil ikke regenerere',
      cause: 'Udstødningen bliver ikke varm nok, eller en anden fejl spærrer for regenereringen.',
      checkFirst: [
        'Tjek, at spærrekontakten er slået fra, og ret først andre aktive motorfejl.',
        'Aflæs sodmængden, og tjek differenstrykslangerne for revner og tilstopning.',
        'Tillader sodmængden det, så kør en stationær regenerering udendørs, væk fra alt brændbart.',
        'Følg, at udstødningstemperaturerne stiger undervejs.',
      ],
      alternatives: [
        {
          cause: 'Dieseldoseringsdysen er sodet til, eller filteret er fuldt af aske.',
          checkFirst: [
            'Rens og test doseringsdysen.',
            'Er differenstrykket stadig højt efter regenerering, så få filteret renset.',
          ],
        },
      ],
    },
  },
  {
    id: 'dpf-frequent-regeneration',
    severity: 'low',
    rules: ['regen frequent', 'regen frequent dpf'],
    context: 'consume',
    en: {
      title: 'DPF regenerates too often',
      cause: "The engine makes too much soot, or ash has used up the filter's capacity.",
      checkFirst: [
        'Check the share of idling and short trips.',
        'Check the air filter and pressure-test the charge-air system.',
        'Read the ash load, and the differential pressure just after a regeneration.',
      ],
      alternatives: [
        {
          cause: 'A sticking EGR valve or a worn injector.',
          checkFirst: ['Run the EGR actuator test and read the cylinder balance values.'],
        },
      ],
    },
    da: {
      title: 'Partikelfilteret regenererer for tit',
      cause: 'Motoren soder for meget, eller aske har brugt filterets kapacitet.',
      checkFirst: [
        'Tjek andelen af tomgang og korte ture.',
        'Tjek luftfilteret, og trykprøv ladeluftsystemet.',
        'Aflæs askemængden og differenstrykket lige efter en regenerering.',
      ],
      alternatives: [
        {
          cause: 'En hængende EGR-ventil eller en slidt dyse.',
          checkFirst: ['Kør aktuatortest på EGR, og aflæs cylinderbalancen.'],
        },
      ],
    },
  },
  {
    id: 'adblue-warning',
    severity: 'high',
    rules: [
      'adblue warning|fault|not|countdown|limp|low|frost|consume|empty',
      'adblue consume not',
      'adblue power low',
    ],
    context: 'countdown limp',
    en: {
      title: 'AdBlue warning or countdown',
      cause: 'The SCR system doses too little, or the AdBlue is poor, and a derate will follow.',
      checkFirst: [
        'Check the level, and measure the AdBlue with a refractometer: it should be 32.5%.',
        'Read the fault codes and enter them here.',
        'Replace the pump filter, and check the dosing valve for crystals.',
        'Run a dosing quantity test.',
      ],
      alternatives: [
        {
          cause: 'A NOx sensor reads wrongly, or a line heater has failed.',
          checkFirst: [
            'Compare both NOx sensors with the engine hot and no dosing.',
            'In frost, measure the current of the tank and line heaters.',
          ],
        },
      ],
    },
    da: {
      title: 'AdBlue-advarsel eller nedtælling',
      cause: 'SCR-systemet doserer for lidt, eller AdBlue er dårlig, og der følger en momentbegrænsning.',
      checkFirst: [
        'Tjek standen, og mål AdBlue med refraktometer: den skal være 32,5 %.',
        'Udlæs fejlkoderne, og skriv dem her.',
        'Skift pumpefilteret, og tjek doseringsventilen for krystaller.',
        'Kør en test af doseringsmængden.',
      ],
      alternatives: [
        {
          cause: 'En NOx-sensor måler forkert, eller en slangevarmer er defekt.',
          checkFirst: [
            'Sammenlign de to NOx-sensorer med varm motor uden dosering.',
            'Mål strømmen til tank- og slangevarmere i frostvejr.',
          ],
        },
      ],
    },
  },
  {
    id: 'adblue-crystals',
    severity: 'medium',
    rules: ['adblue crystal|leak|blocked', 'crystal white|exhaust'],
    context: 'exhaust white',
    en: {
      title: 'AdBlue leak or white crystals',
      cause: "AdBlue escapes at a coupling or the dosing valve's gasket and dries.",
      checkFirst: [
        'Wash the deposits off with warm water, keeping it out of the plugs.',
        "Run the pump's pressure test and see where it gets wet.",
        'Replace the leaking seal or line.',
      ],
      alternatives: [
        {
          cause: 'The dosing valve dribbles, so deposits grow in the mixer pipe.',
          checkFirst: ['Remove the valve, check its spray pattern and look into the pipe.'],
        },
      ],
    },
    da: {
      title: 'AdBlue-lækage eller hvide krystaller',
      cause: 'Der siver AdBlue ud ved en kobling eller doseringsventilens pakning, og det tørrer ind.',
      checkFirst: [
        'Vask aflejringerne af med varmt vand, uden at det kommer i stikkene.',
        'Kør pumpens tryktest, og se, hvor det bliver vådt.',
        'Skift den utætte pakning eller slange.',
      ],
      alternatives: [
        {
          cause: 'Doseringsventilen drypper, så der vokser aflejringer i blanderøret.',
          checkFirst: ['Tag ventilen ud, tjek sprøjtebilledet, og kig ind i røret.'],
        },
      ],
    },
  },
  {
    id: 'exhaust-leak',
    severity: 'high',
    rules: ['exhaust leak|smell|hiss|noise|damage|knock', 'exhaust smell cab'],
    context: 'cab',
    en: {
      title: 'Exhaust leak or fumes in the cab',
      cause: 'A cracked flex pipe, loose clamp or blown manifold gasket.',
      checkFirst: [
        'Do not drive or sleep in a cab that has fumes in it.',
        'Look for soot marks from the manifold to the silencer with the engine cold.',
        'Check that escaping gas has not damaged wiring or air lines.',
      ],
      alternatives: [
        {
          cause: 'Fumes come from the auxiliary heater or through a damaged cab seal.',
          checkFirst: ["Check the heater's exhaust pipe and the seals in the cab floor."],
        },
      ],
    },
    da: {
      title: 'Utæt udstødning eller os i kabinen',
      cause: 'Revnet flexrør, løst spændebånd eller utæt manifoldpakning.',
      checkFirst: [
        'Kør ikke, og sov ikke i en kabine med udstødningsos.',
        'Se efter sodspor fra manifold til lydpotte med kold motor.',
        'Tjek, at gassen ikke har skadet ledninger eller luftrør.',
      ],
      alternatives: [
        {
          cause: 'Osen kommer fra oliefyret eller gennem en defekt tætning i kabinen.',
          checkFirst: ['Tjek fyrets udstødningsrør og tætningerne i kabinegulvet.'],
        },
      ],
    },
  },
  {
    id: 'egr-sticking',
    severity: 'medium',
    rules: ['egr stuck|blocked|fault|not|warning|open|dpf'],
    context: 'smoke power',
    en: {
      title: 'EGR valve sticks',
      cause: 'Soot keeps the EGR valve from reaching its position.',
      checkFirst: [
        'Compare demanded and actual position in an actuator test.',
        'Check the plug, and clean the ports of the EGR pressure sensor.',
        'Clean or replace the valve, then run its adaptation.',
      ],
      alternatives: [
        {
          cause: 'The EGR cooler is blocked or leaking.',
          checkFirst: ['Look for wet, sticky soot, and pressure-test the cooler.'],
        },
      ],
    },
    da: {
      title: 'EGR-ventilen hænger',
      cause: 'Sod forhindrer EGR-ventilen i at nå sin position.',
      checkFirst: [
        'Sammenlign ønsket og faktisk position i en aktuatortest.',
        'Tjek stikket, og rens kanalerne til EGR-tryksensoren.',
        'Rens eller skift ventilen, og kør en indlæring.',
      ],
      alternatives: [
        {
          cause: 'EGR-køleren er stoppet eller utæt.',
          checkFirst: ['Se efter våd, klæbrig sod, og trykprøv køleren.'],
        },
      ],
    },
  },
];
