import { type SymptomGuideDefinition } from '../types';

export const ELECTRICAL_GUIDES: readonly SymptomGuideDefinition[] = [
  {
    id: 'battery-drains',
    severity: 'low',
    rules: [
      'battery dead|low|empty|consume|fault',
      'battery dead|low|empty overnight',
      'battery hold not',
      'battery hold alternator not',
      'battery belowLimit',
    ],
    context: 'overnight',
    en: {
      title: 'Batteries go flat',
      cause: 'A consumer stays on while parked, or one battery is worn out.',
      checkFirst: [
        'Charge the batteries and load-test each on its own.',
        'Measure the standby current after the control units have gone to sleep.',
        'Pull fuses one at a time, starting with retrofitted equipment.',
      ],
      alternatives: [
        {
          cause: 'The batteries never get a full charge.',
          checkFirst: [
            'Measure the charging voltage at the batteries, and check the alternator for reverse current.',
          ],
        },
      ],
    },
    da: {
      title: 'Batterierne bliver flade',
      cause: 'En forbruger står tændt under parkering, eller det ene batteri er slidt op.',
      checkFirst: [
        'Lad batterierne op, og belastningstest dem hver for sig.',
        'Mål hvilestrømmen, når styreboksene er gået i dvale.',
        'Træk sikringerne én ad gangen, og begynd med eftermonteret udstyr.',
      ],
      alternatives: [
        {
          cause: 'Batterierne bliver aldrig ladet helt op.',
          checkFirst: ['Mål ladespændingen ved batterierne, og tjek generatoren for returstrøm.'],
        },
      ],
    },
  },
  {
    id: 'no-charging',
    severity: 'high',
    rules: [
      'alternator not|low|fault|warning|dead',
      'battery warning',
      'voltage low',
      'alternator battery not',
    ],
    context: 'belt battery',
    en: {
      title: 'Alternator does not charge',
      cause: 'A slipping belt, a bad connection or a worn regulator.',
      checkFirst: [
        'Check the belt; stop if it is gone, since it may also drive the water pump.',
        'Measure at the batteries with the engine running: expect about 28 V, or 14 V on a 12 V system.',
        'Measure the voltage drop from alternator to battery on both plus and earth.',
        'Check the excitation wire and its fuse.',
      ],
      alternatives: [
        {
          cause: 'Failed diodes or windings.',
          checkFirst: ['Measure the ripple and output current under load.'],
        },
      ],
    },
    da: {
      title: 'Generatoren lader ikke',
      cause: 'En rem, der glider, en dårlig forbindelse eller en slidt regulator.',
      checkFirst: [
        'Tjek remmen; stands, hvis den er væk, for den kan også trække vandpumpen.',
        'Mål ved batterierne med motoren i gang: forvent ca. 28 V eller 14 V på et 12 V-anlæg.',
        'Mål spændingsfaldet fra generator til batteri på både plus og stel.',
        'Tjek magnetiseringsledningen og dens sikring.',
      ],
      alternatives: [
        {
          cause: 'Defekte dioder eller viklinger.',
          checkFirst: ['Mål rippel og ladestrøm under belastning.'],
        },
      ],
    },
  },
  {
    id: 'overcharging',
    severity: 'high',
    rules: [
      'voltage|alternator high',
      'battery overheat|hot|smell|bubble|leak',
      'alternator voltage high',
      'voltage aboveLimit',
    ],
    context: 'battery',
    en: {
      title: 'Charging voltage is too high or a battery boils',
      cause: 'A faulty regulator, or a shorted cell that overcharges the other battery.',
      checkFirst: [
        'Stop the engine, ventilate, and keep sparks away from the batteries.',
        'When they have cooled, measure and test each battery.',
        "Check the regulator's sense wire, then measure the charging voltage.",
      ],
      alternatives: [
        {
          cause: 'A 12 V consumer on one battery has unbalanced the pair.',
          checkFirst: ['Look for wires on the link between the batteries, and fit a converter instead.'],
        },
      ],
    },
    da: {
      title: 'Ladespændingen er for høj, eller batteriet koger',
      cause: 'Defekt regulator eller en kortsluttet celle, som overlader det andet batteri.',
      checkFirst: [
        'Stop motoren, luft ud, og hold gnister væk fra batterierne.',
        'Mål og test hvert batteri, når de er kølet af.',
        'Tjek regulatorens følerledning, og mål derefter ladespændingen.',
      ],
      alternatives: [
        {
          cause: 'En 12 V-forbruger på det ene batteri har skabt ubalance.',
          checkFirst: [
            'Se efter ledninger på forbindelsen mellem batterierne, og montér en omformer i stedet.',
          ],
        },
      ],
    },
  },
  {
    id: 'lights-fault',
    severity: 'medium',
    rules: ['lights not|dead|fault|flicker|low|blown'],
    context: 'side',
    en: {
      title: 'Lights are out or flicker',
      cause: 'A blown bulb, a corroded plug or a poor earth.',
      checkFirst: [
        'Check the bulb and the fuse.',
        'Measure the voltage at the lamp with it connected and switched on.',
        'Measure the voltage drop on the earth side, and clean the earth point.',
      ],
      alternatives: [
        {
          cause: 'The lighting module has shut the output off after a short or a wrong lamp type.',
          checkFirst: ['Read its codes, repair the wiring, and check that LED lamps match its settings.'],
        },
      ],
    },
    da: {
      title: 'Lyset virker ikke eller flimrer',
      cause: 'Sprunget pære, irret stik eller dårlig stelforbindelse.',
      checkFirst: [
        'Tjek pære og sikring.',
        'Mål spændingen ved lygten, mens den er tilsluttet og tændt.',
        'Mål spændingsfaldet på stelsiden, og rens stelpunktet.',
      ],
      alternatives: [
        {
          cause: 'Lysmodulet har slukket udgangen efter en kortslutning eller forkert lygtetype.',
          checkFirst: ['Udlæs koderne, reparér ledningen, og tjek, at LED-lygter passer til opsætningen.'],
        },
      ],
    },
  },
  {
    id: 'dashboard-dead',
    severity: 'high',
    rules: ['dash dead|flicker|black|not|jerk'],
    context: 'warning',
    en: {
      title: 'Dashboard is dead or flickers',
      cause: 'The supply, earth or CAN bus drops out, so warnings cannot be trusted.',
      checkFirst: [
        'Check the battery terminals, main switch, fuses and cab earth.',
        'See which control units answer a diagnostic tool.',
        'With the batteries disconnected, measure between CAN high and low: expect about 60 ohms.',
        'Inspect the loom where it bends between cab and chassis.',
      ],
      alternatives: [
        {
          cause: 'One control unit or retrofitted device pulls the bus down.',
          checkFirst: ['Unplug units one at a time, starting with telematics and body equipment.'],
        },
      ],
    },
    da: {
      title: 'Instrumentbrættet er dødt eller flimrer',
      cause: 'Forsyning, stel eller CAN-bus falder ud, så advarslerne ikke er til at stole på.',
      checkFirst: [
        'Tjek polsko, hovedafbryder, sikringer og førerhusets stel.',
        'Se, hvilke styrebokse der svarer testeren.',
        'Mål mellem CAN high og low med batterierne afbrudt: forvent ca. 60 ohm.',
        'Efterse ledningsnettet, hvor det bøjer mellem førerhus og chassis.',
      ],
      alternatives: [
        {
          cause: 'En styreboks eller eftermonteret enhed trækker bussen ned.',
          checkFirst: ['Tag enhederne fra én ad gangen, og begynd med telematik og opbygning.'],
        },
      ],
    },
  },
  {
    id: 'fuse-blows',
    severity: 'high',
    rules: [
      'fuse blown|frequent|jumpOut|burnt|fault|fire',
      'fuse not hold',
      'fuse move frequent',
      'fuse blown frequent',
      'fuse blown lights|wiper',
    ],
    context: 'wiring',
    en: {
      title: 'Fuse keeps blowing',
      cause: 'A chafed wire or a wet plug shorts to earth, and can start a fire.',
      checkFirst: [
        'Never fit a larger fuse.',
        "Unplug the circuit's consumers, and connect a test lamp in place of the fuse.",
        'Move the loom at clamps, hinges and edges until the lamp changes.',
      ],
      alternatives: [
        {
          cause: 'A motor or coil draws too much current.',
          checkFirst: ['Reconnect the consumers one at a time and measure each with a clamp meter.'],
        },
      ],
    },
    da: {
      title: 'Sikringen springer hele tiden',
      cause: 'En gennemslidt ledning eller et vådt stik kortslutter til stel og kan give brand.',
      checkFirst: [
        'Sæt aldrig en større sikring i.',
        'Tag kredsens forbrugere fra, og sæt en prøvelampe i stedet for sikringen.',
        'Vrik med ledningsnettet ved holdere, hængsler og kanter, til lampen ændrer sig.',
      ],
      alternatives: [
        {
          cause: 'En motor eller spole trækker for meget strøm.',
          checkFirst: ['Tilslut forbrugerne én ad gangen, og mål hver med et tangamperemeter.'],
        },
      ],
    },
  },
  {
    id: 'fire-or-burning-smell',
    severity: 'critical',
    rules: [
      'fire',
      'fire engine|cab|wheel|brake|bus|trailer|baler|combine|battery|tyre',
      'smell burnt',
      'wiring burnt|smoke|hot|smell',
      'wiring smell burnt',
      'smoke cab|dash|battery',
    ],
    context: 'smoke',
    en: {
      title: 'Fire or a burning smell',
      cause: 'Overheated wiring, or oil, fuel or debris on a hot part.',
      checkFirst: [
        'Stop, switch off and get everyone out; call the emergency number if there are flames or growing smoke.',
        'Switch off the battery isolator if it is safe to reach, and do not open a cover over a fire.',
        'When all is cold, inspect the battery and starter cables, the fuse box and the area around the turbo.',
        'Do not restart until the source is repaired.',
      ],
      alternatives: [
        {
          cause: 'A dragging brake, slipping clutch or seized bearing.',
          checkFirst: [
            'Compare the temperatures of hubs, bell housing and pulleys with an infrared thermometer.',
          ],
        },
      ],
    },
    da: {
      title: 'Brand eller brændt lugt',
      cause: 'Overophedede ledninger eller olie, diesel eller skidt på en varm del.',
      checkFirst: [
        'Stands, sluk, og få alle ud; ring 112 ved flammer eller tiltagende røg.',
        'Slå hovedafbryderen fra, hvis den kan nås sikkert, og åbn ikke en klap over en brand.',
        'Når alt er koldt, så efterse batteri- og startkabler, sikringsboks og området ved turboen.',
        'Start ikke igen, før kilden er repareret.',
      ],
      alternatives: [
        {
          cause: 'En slæbende bremse, en kobling, der glider, eller et fastbrændt leje.',
          checkFirst: ['Sammenlign temperaturen på nav, koblingshus og remskiver med et IR-termometer.'],
        },
      ],
    },
  },
  {
    id: 'wipers-fault',
    severity: 'medium',
    rules: ['wiper not|dead|fault|slow|stuck'],
    context: 'frost',
    en: {
      title: 'Wipers or washers do not work',
      cause: 'A blown fuse after frozen blades, or a loose or seized linkage.',
      checkFirst: [
        'Check the fuse, and the washer fluid and nozzles.',
        'If the motor runs, check the arm nuts and linkage joints.',
        'If it does not, measure its supply and earth with the switch on.',
      ],
      alternatives: [
        {
          cause: 'A faulty stalk switch or relay.',
          checkFirst: ['Check the switch state in live data, and try another relay.'],
        },
      ],
    },
    da: {
      title: 'Viskere eller sprinkler virker ikke',
      cause: 'Sprunget sikring efter fastfrosne blade eller et løst eller fastgroet viskertræk.',
      checkFirst: [
        'Tjek sikringen samt sprinklervæske og dyser.',
        'Kører motoren, så tjek viskerarmenes møtrikker og trækkets led.',
        'Kører den ikke, så mål forsyning og stel med kontakten slået til.',
      ],
      alternatives: [
        {
          cause: 'Defekt kontaktarm eller relæ.',
          checkFirst: ['Tjek kontaktens status i livedata, og prøv et andet relæ.'],
        },
      ],
    },
  },
  {
    id: 'tachograph-fault',
    severity: 'medium',
    rules: ['tachograph not|dead|fault|warning|rough|flicker|jerk'],
    context: 'speed',
    en: {
      title: 'Speedometer or tachograph fault',
      cause: 'The signal from the gearbox speed sensor is missing.',
      checkFirst: [
        'Print the events and faults, and keep manual records meanwhile.',
        'Check the fuses, and inspect the sensor cable without breaking any seal.',
        'Have an approved tachograph workshop test or replace the sensor.',
      ],
      alternatives: [
        {
          cause: 'A supply interruption or a CAN fault.',
          checkFirst: [
            'Check the permanent supply and earth, and compare tachograph speed with wheel speed in live data.',
          ],
        },
      ],
    },
    da: {
      title: 'Fejl på speedometer eller takograf',
      cause: 'Signalet fra hastighedsgiveren på gearkassen mangler.',
      checkFirst: [
        'Udskriv hændelser og fejl, og før manuelle optegnelser imens.',
        'Tjek sikringerne, og efterse giverens ledning uden at bryde plomber.',
        'Lad et autoriseret takografværksted teste eller skifte giveren.',
      ],
      alternatives: [
        {
          cause: 'Afbrudt forsyning eller CAN-fejl.',
          checkFirst: [
            'Tjek fast plus og stel, og sammenlign takografens hastighed med hjulhastigheden i livedata.',
          ],
        },
      ],
    },
  },
];
