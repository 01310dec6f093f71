import { type SymptomGuideDefinition } from '../types';

export const WHEELS_GUIDES: readonly SymptomGuideDefinition[] = [
  {
    id: 'wheel-bearing',
    severity: 'critical',
    rules: [
      'hub hot|overheat|noise|whine|play|grind|smoke|fault|wear',
      'wheel hot|overheat|whine|noise|grind|play',
    ],
    context: 'wheel speed',
    en: {
      title: 'Hot or noisy wheel hub',
      cause: 'A failing wheel bearing, which can seize, catch fire or shed the wheel.',
      checkFirst: [
        'Stop, and compare the hub temperatures with an infrared thermometer.',
        "Check the hub's oil or grease for level and metal.",
        'Lift the wheel, spin it and measure the play.',
        'Do not drive on a rough or loose bearing.',
      ],
      alternatives: [
        {
          cause: 'A dragging brake heats the hub.',
          checkFirst: ["If the disc or drum is hotter than the hub, check the brake's clearance."],
        },
      ],
    },
    da: {
      title: 'Varmt eller støjende hjulnav',
      cause: 'Et hjulleje er ved at gå og kan sætte sig, bryde i brand eller tabe hjulet.',
      checkFirst: [
        'Stands, og sammenlign navenes temperatur med et IR-termometer.',
        'Tjek navets olie eller fedt for mængde og metal.',
        'Løft hjulet, drej det rundt, og mål sløret.',
        'Kør ikke på et ru eller løst leje.',
      ],
      alternatives: [
        {
          cause: 'En slæbende bremse varmer navet op.',
          checkFirst: ['Er skiven eller tromlen varmere end navet, så tjek bremsens spillerum.'],
        },
      ],
    },
  },
  {
    id: 'wheel-nuts-loose',
    severity: 'critical',
    rules: ['wheelNut play|damage|low|jumpOut', 'wheelNut play|damage wheel', 'wheel knock|damage|jumpOut'],
    context: 'wheel',
    en: {
      title: 'Loose wheel nuts or broken studs',
      cause: 'The clamping force is lost, from dirty mating faces or wrong tightening.',
      checkFirst: [
        'Do not drive.',
        'Take the wheel off, and inspect the studs, holes and hub face.',
        'Replace damaged studs and their neighbours, and any rim with oval holes or cracks.',
        "Clean the faces, tighten crosswise to the maker's torque, and recheck after about 50 km.",
      ],
      alternatives: [
        {
          cause: 'The nuts or studs do not suit the rim.',
          checkFirst: ['Check nut type, stud length and centre bore against the rim.'],
        },
      ],
    },
    da: {
      title: 'Løse hjulmøtrikker eller knækkede hjulbolte',
      cause: 'Spændkraften er tabt på grund af snavsede anlægsflader eller forkert tilspænding.',
      checkFirst: [
        'Kør ikke.',
        'Tag hjulet af, og efterse bolte, huller og navets anlægsflade.',
        'Skift skadede bolte og deres naboer samt fælge med ovale huller eller revner.',
        'Rens fladerne, krydsspænd med fabrikantens moment, og efterspænd efter ca. 50 km.',
      ],
      alternatives: [
        {
          cause: 'Møtrikker eller bolte passer ikke til fælgen.',
          checkFirst: ['Tjek møtriktype, boltlængde og centerhul i forhold til fælgen.'],
        },
      ],
    },
  },
  {
    id: 'hub-oil-leak',
    severity: 'high',
    rules: ['hub leak', 'hub|wheel oil leak', 'wheel oil'],
    context: 'brake axle',
    en: {
      title: 'Oil leak at a wheel hub',
      cause: 'A failed hub seal, which starves the bearing and oils the brake.',
      checkFirst: [
        'Check the oil level in the hub or axle.',
        'Check that the axle breather is clear.',
        'Replace the seal, and any linings that have oil on them.',
      ],
      alternatives: [
        {
          cause: 'Bearing play or a grooved seal track destroys the seal.',
          checkFirst: ["Measure the bearing play and inspect the seal's running surface."],
        },
      ],
    },
    da: {
      title: 'Olielækage ved et hjulnav',
      cause: 'En defekt pakdåse, som tømmer lejet for olie og smører bremsen ind.',
      checkFirst: [
        'Tjek oliestanden i nav eller aksel.',
        'Tjek, at akslens udluftning er fri.',
        'Skift pakdåsen og belægninger, der har fået olie.',
      ],
      alternatives: [
        {
          cause: 'Lejeslør eller en rille i tætningsfladen ødelægger pakdåsen.',
          checkFirst: ['Mål lejesløret, og efterse pakdåsens løbeflade.'],
        },
      ],
    },
  },
  {
    id: 'tyre-wear',
    severity: 'high',
    rules: ['tyre wear|rough|consume', 'tyre wear rough|side', 'tyre belowLimit'],
    context: 'side steering',
    en: {
      title: 'Uneven tyre wear',
      cause: 'Wrong pressure or wheel alignment.',
      checkFirst: [
        'Check the pressures cold, and the tread depth against the legal limit.',
        'Read the pattern: feathered edges mean toe, both shoulders mean low pressure, and cups mean dampers or balance.',
        'Measure the alignment of all axles.',
      ],
      alternatives: [
        {
          cause: 'Play in bearings, kingpins or suspension bushes.',
          checkFirst: ['Lift the axle and check for play before any adjustment.'],
        },
      ],
    },
    da: {
      title: 'Ujævnt dækslid',
      cause: 'Forkert dæktryk eller sporing.',
      checkFirst: [
        'Tjek trykket koldt og mønsterdybden i forhold til lovkravet.',
        'Læs slidbilledet: savtakker er sporing, begge skuldre er lavt tryk, og pletter er støddæmpere eller balance.',
        'Mål sporingen på alle aksler.',
      ],
      alternatives: [
        {
          cause: 'Slør i lejer, spindelbolte eller bøsninger.',
          checkFirst: ['Løft akslen, og tjek for slør før enhver justering.'],
        },
      ],
    },
  },
  {
    id: 'tyre-damage',
    severity: 'high',
    rules: ['puncture', 'tyre low|leak|damage|dead|hot|hiss', 'tyre air|pressure low|leak|warning'],
    context: 'wheel',
    en: {
      title: 'Tyre loses pressure or is damaged',
      cause: 'A puncture, or a leaking valve or valve extension.',
      checkFirst: [
        'Do not drive on a bulge or visible cords, and stand clear of the sidewall.',
        'Measure the pressure, also on the inner twin.',
        'Spray the tread, valve and bead with soapy water.',
        'Have a tyre that has run flat inspected inside, and inflate it in a cage.',
      ],
      alternatives: [
        {
          cause: 'A cracked rim or corroded bead seat.',
          checkFirst: ['Remove the tyre and inspect the rim; never weld it.'],
        },
      ],
    },
    da: {
      title: 'Dækket taber luft eller er skadet',
      cause: 'En punktering eller en utæt ventil eller ventilforlænger.',
      checkFirst: [
        'Kør ikke med buler eller synlige tråde, og stå ikke ud for dæksiden.',
        'Mål trykket, også på det inderste tvillingehjul.',
        'Sprøjt sæbevand på slidbane, ventil og vulst.',
        'Få et dæk, der har kørt fladt, efterset indvendigt, og pump det i bur.',
      ],
      alternatives: [
        {
          cause: 'Revnet fælg eller tæret vulstsæde.',
          checkFirst: ['Tag dækket af, og efterse fælgen; svejs aldrig i den.'],
        },
      ],
    },
  },
  {
    id: 'air-suspension-low',
    severity: 'high',
    rules: [
      'suspension low|sink|side|leak|fault|not|warning|stuck|hiss|damage|dead',
      'suspension lift not',
      'suspension air leak|low',
      'suspension sink|low|stuck side|overnight',
    ],
    context: 'overnight side trailer bus',
    en: {
      title: 'Air suspension is low or leans',
      cause: 'A leaking air bag, or a broken link to the height sensor or levelling valve.',
      checkFirst: [
        'Support the chassis before reaching under it.',
        'Check that the system has full pressure and is set to ride height.',
        'Inspect the links and arms.',
        "Spray the bags' folds and fittings with soapy water.",
      ],
      alternatives: [
        {
          cause: 'A faulty height sensor or valve block.',
          checkFirst: ['Compare the height values in live data, test the valves and recalibrate.'],
        },
      ],
    },
    da: {
      title: 'Luftaffjedringen er lav eller hænger skævt',
      cause: 'En utæt luftbælg eller en knækket stang til højdesensor eller niveauventil.',
      checkFirst: [
        'Understøt chassiset, før du rækker ind under det.',
        'Tjek, at anlægget har fuldt tryk og står i kørehøjde.',
        'Efterse stænger og arme.',
        'Sprøjt sæbevand på bælgenes folder og fittings.',
      ],
      alternatives: [
        {
          cause: 'Defekt højdesensor eller ventilblok.',
          checkFirst: ['Sammenlign højdeværdierne i livedata, test ventilerne, og kalibrér.'],
        },
      ],
    },
  },
  {
    id: 'suspension-knock',
    severity: 'high',
    rules: ['spring knock|damage|leak|fault|wear|noise|play', 'suspension knock|noise', 'knock|noise bump'],
    context: 'bump axle',
    en: {
      title: 'Knocking from the suspension',
      cause: 'A worn bush, loose U-bolt or broken spring leaf.',
      checkFirst: [
        'Look for rust streaks and shiny metal at the mountings.',
        'Inspect the leaves and dampers; do not drive with a broken main leaf.',
        'Lever each bush, including those of the anti-roll bar and reaction rods.',
      ],
      alternatives: [
        {
          cause: 'Worn kingpins or cab mountings.',
          checkFirst: ["Lift the axle and check the kingpins, then check the cab's bushes."],
        },
      ],
    },
    da: {
      title: 'Bankelyd fra affjedringen',
      cause: 'En slidt bøsning, løs fjederbøjle eller knækket bladfjeder.',
      checkFirst: [
        'Se efter rustspor og blankt metal ved ophængene.',
        'Efterse fjederblade og støddæmpere; kør ikke med knækket hovedblad.',
        'Bræk i hver bøsning, også ved krængningsstabilisator og reaktionsstænger.',
      ],
      alternatives: [
        {
          cause: 'Slidte spindelbolte eller førerhusophæng.',
          checkFirst: ['Løft akslen, og tjek spindelboltene og derefter førerhusets bøsninger.'],
        },
      ],
    },
  },
];
