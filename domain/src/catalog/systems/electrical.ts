import {
  CAN_NETWORK,
  CONTROLLER,
  DATA_VALUE,
  FMI_INDEPENDENT,
  POWER_SUPPLY,
} from '../componentTypes/electronics';
import { RELAY, SWITCHED_OUTPUT } from '../componentTypes/outputs';
import { PRESSURE_SENSOR, TEMPERATURE_SENSOR } from '../componentTypes/sensors';
import {
  ABOVE_NORMAL,
  BELOW_NORMAL,
  CIRCUIT,
  CONDITION_PRESENT,
  ERRATIC,
  NETWORK,
  OUT_OF_RANGE,
} from '../failureModes';
import { type Component } from '../types';

export const ELECTRICAL: readonly Component[] = [
  {
    names: [
      [168, 'Battery voltage', 'Batterispænding'],
      [444, 'Battery voltage, input 2', 'Batterispænding, indgang 2'],
      [158, 'Ignition supply voltage', 'Tændingsspænding'],
      [167, 'Charging voltage', 'Ladespænding'],
      [627, 'Control unit power supply', 'Styreenhedens strømforsyning'],
      [3597, 'Control unit output supply', 'Styreenhedens udgangsforsyning'],
    ],
    part: { en: 'the supply voltage', da: 'forsyningsspændingen' },
    type: POWER_SUPPLY,
    location: 'chassis',
    severity: 'medium',
    fmisBySeverity: { high: [0, 1] },
    faults: [
      {
        fmis: [...BELOW_NORMAL, 4, 6, 21],
        en: [
          'Weak batteries, poor charging or a corroded connection',
          'Clean and tighten battery terminals, main switch and ground straps.',
          'Load-test each battery and measure charging voltage: about 14 V or 28 V.',
          'Compare the control unit’s live voltage with the battery: over 0.5 V less means a drop in its feed.',
        ],
        da: [
          'Svage batterier, dårlig ladning eller en irret forbindelse',
          'Rens og spænd batteripoler, hovedafbryder og stelforbindelser.',
          'Belastningstest hvert batteri, og mål ladespændingen: ca. 14 V eller 28 V.',
          'Sammenlign styreenhedens spænding i livedata med batteriets: over 0,5 V lavere betyder spændingsfald.',
        ],
      },
      {
        fmis: [...ABOVE_NORMAL, 3, 20],
        en: [
          'The alternator is overcharging, or a booster was used',
          'Ask whether it was jump-started or on a charger.',
          'Measure at raised idle: above about 15 V or 30 V is too much.',
          'Check battery terminals and the alternator’s sense wire before replacing the regulator.',
        ],
        da: [
          'Generatoren overlader, eller der er brugt startbooster',
          'Spørg, om der er givet starthjælp eller brugt lader.',
          'Mål ved forhøjet tomgang: over ca. 15 V eller 30 V er for meget.',
          'Kontrollér batteripoler og generatorens føleledning, før regulatoren skiftes.',
        ],
      },
      {
        fmis: [...ERRATIC, 5, 12],
        en: [
          'The control unit’s supply is being interrupted',
          'Ask whether the main switch is opened before the after-run has finished.',
          'Check terminals, fuse holder and ignition switch while watching the voltage.',
        ],
        da: [
          'Styreenhedens forsyning bliver afbrudt',
          'Spørg, om hovedafbryderen slås fra, før efterløbet er færdigt.',
          'Kontrollér poler, sikringsholder og tændingslås, mens spændingen følges.',
        ],
      },
    ],
  },
  {
    names: [
      [3509, 'Sensor supply 1', 'Følerforsyning 1'],
      [3510, 'Sensor supply 2', 'Følerforsyning 2'],
      [3511, 'Sensor supply 3', 'Følerforsyning 3'],
      [3512, 'Sensor supply 4', 'Følerforsyning 4'],
      [3513, 'Sensor supply 5', 'Følerforsyning 5'],
      [3514, 'Sensor supply 6', 'Følerforsyning 6'],
      [5125, 'Sensor supply 7', 'Følerforsyning 7'],
      [1043, 'Internal sensor supply', 'Intern følerforsyning'],
      [620, '5 V supply', '5 V-forsyning'],
    ],
    part: { en: 'the sensor supply', da: 'følerforsyningen' },
    type: POWER_SUPPLY,
    location: 'engine',
    severity: 'medium',
    faults: [
      {
        fmis: [2, 4, 6, 21, ...BELOW_NORMAL],
        en: [
          'A shorted sensor or wire is pulling the shared supply down',
          'Note which sensors have codes: they share this supply.',
          'Watch the voltage, normally 5 V, and unplug them one by one until it returns.',
          'If it does not return, measure the supply wire to ground.',
        ],
        da: [
          'En kortsluttet føler eller ledning trækker den fælles forsyning ned',
          'Notér, hvilke følere der har koder: de deler denne forsyning.',
          'Følg spændingen, normalt 5 V, og træk stikkene ét ad gangen, til den kommer igen.',
          'Kommer den ikke igen, så mål forsyningsledningen til stel.',
        ],
      },
      {
        fmis: [3, 20, ...ABOVE_NORMAL],
        en: [
          'Battery voltage is leaking into the sensor supply',
          'Measure the supply at a sensor: normally 5 V.',
          'Look for wet plugs and chafed harness, and unplug sections until the voltage drops.',
        ],
        da: [
          'Der kommer batterispænding ind på følerforsyningen',
          'Mål forsyningen ved en føler: normalt 5 V.',
          'Se efter våde stik og gennemslidt ledningsnet, og frakobl sektioner, til spændingen falder.',
        ],
      },
    ],
  },
  {
    names: [
      [3353, 'Alternator status', 'Generatorens status'],
      [115, 'Alternator current', 'Generatorstrøm'],
      [2579, 'Battery current', 'Batteristrøm'],
      [114, 'Battery current', 'Batteristrøm'],
    ],
    part: { en: 'the charging system', da: 'ladesystemet' },
    type: POWER_SUPPLY,
    location: 'engine',
    severity: 'medium',
    faults: [
      {
        en: [
          'Charging does not match what the batteries need',
          'Check belt, tensioner and the cables on the alternator.',
          'Measure charging voltage with consumers on: about 14 V or 28 V.',
          'Compare the live current with a clamp meter, and test each battery.',
        ],
        da: [
          'Ladningen passer ikke til batteriernes behov',
          'Kontrollér rem, strammer og kabler på generatoren.',
          'Mål ladespændingen med forbrugere tændt: ca. 14 V eller 28 V.',
          'Sammenlign strømmen i livedata med et tangamperemeter, og test hvert batteri.',
        ],
      },
    ],
  },
  {
    names: [[1800, 'Battery temperature', 'Batteritemperatur']],
    part: { en: 'the battery temperature sensor', da: 'batteriets temperaturføler' },
    type: TEMPERATURE_SENSOR,
    location: 'chassis',
    severity: 'low',
    fmisBySeverity: { high: [0, 16] },
    faults: [
      {
        fmis: ABOVE_NORMAL,
        en: [
          'Overcharging or a shorted cell is heating the battery',
          'Switch off and ventilate. Keep sparks away from a swollen or smelling battery.',
          'Once cool, test each battery and measure the charging voltage.',
        ],
        da: [
          'Overladning eller en kortsluttet celle opvarmer batteriet',
          'Sluk, og luft ud. Hold gnister væk fra et batteri, der buler eller lugter.',
          'Test hvert batteri, og mål ladespændingen, når det er kølet af.',
        ],
      },
    ],
  },
  {
    names: [
      [1485, 'Control unit main relay', 'Styreenhedens hovedrelæ'],
      [2634, 'Power relay', 'Forsyningsrelæ'],
    ],
    part: { en: 'the power relay', da: 'forsyningsrelæet' },
    type: RELAY,
    location: 'cab',
    severity: 'medium',
    faults: [
      {
        en: [
          'The power relay sticks or opens too early',
          'Check that the main switch is not opened during the after-run.',
          'Swap the relay, check its socket for heat marks and measure the drop across its contacts.',
        ],
        da: [
          'Forsyningsrelæet hænger eller slår fra for tidligt',
          'Kontrollér, at hovedafbryderen ikke slås fra under efterløbet.',
          'Byt relæet, se efter varmemærker i soklen, og mål spændingsfaldet over kontakterne.',
        ],
      },
    ],
  },
  {
    names: [
      [639, 'Main CAN bus (J1939)', 'Hoved-CAN-bus (J1939)'],
      [1231, 'CAN bus 2', 'CAN-bus 2'],
      [1235, 'CAN bus 3', 'CAN-bus 3'],
      [1668, 'CAN bus 4', 'CAN-bus 4'],
      [625, 'Maker’s own data bus', 'Producentens egen databus'],
    ],
    part: { en: 'the CAN bus', da: 'CAN-bussen' },
    type: CAN_NETWORK,
    location: 'chassis',
    severity: 'medium',
    faults: [
      {
        fmis: [...ERRATIC, 5, 7, 12, 14, 16, ...NETWORK, CONDITION_PRESENT],
        en: [
          'A bad connection or missing terminator is corrupting CAN messages',
          'Scan all control units and note which do not answer.',
          'With power off, measure CAN-H to CAN-L on this bus: 60 Ω is right, 120 Ω is a break, near 0 Ω a short.',
          'Disconnect retrofitted equipment, and look for water in the plugs on the frame.',
        ],
        da: [
          'En dårlig forbindelse eller manglende endemodstand ødelægger CAN-beskederne',
          'Scan alle styreenheder, og notér, hvilke der ikke svarer.',
          'Mål mellem CAN-H og CAN-L på bussen med strømmen afbrudt: 60 Ω er rigtigt, 120 Ω er brud, nær 0 Ω er kortslutning.',
          'Frakobl eftermonteret udstyr, og se efter vand i stikkene på rammen.',
        ],
      },
      {
        fmis: [13],
        en: [
          'A control unit expects CAN messages that no unit is set up to send',
          'Ask which unit was last replaced, removed or programmed.',
          'Compare its network parameters with the equipment fitted.',
        ],
        da: [
          'En styreenhed venter på CAN-beskeder, som ingen enhed er sat op til at sende',
          'Spørg, hvilken enhed der sidst er skiftet, fjernet eller programmeret.',
          'Sammenhold dens netværksparametre med det monterede udstyr.',
        ],
      },
    ],
  },
  {
    names: [
      [2000, 'Data from the engine', 'Data fra motoren'],
      [2003, 'Data from the transmission', 'Data fra gearkassen'],
      [2006, 'Data from the second gear selector', 'Data fra den ekstra gearvælger'],
      [2011, 'Data from the brake controller', 'Data fra bremsestyringen'],
      [2017, 'Data from the cruise control', 'Data fra fartpiloten'],
      [2023, 'Data from the instrument cluster', 'Data fra kombiinstrumentet'],
      [2029, 'Data from the security system', 'Data fra tyverisikringen'],
      [2033, 'Data from the body controller', 'Data fra opbygningsmodulet'],
      [2034, 'Data from the auxiliary valve controller', 'Data fra ventilstyringen'],
      [2035, 'Data from the hitch controller', 'Data fra liftstyringen'],
      [1482, 'Device controlling the transmission', 'Enhed, der styrer gearkassen'],
      [1481, 'Device controlling the brakes', 'Enhed, der styrer bremserne'],
    ],
    part: { en: 'the sending control unit', da: 'den afsendende styreenhed' },
    type: DATA_VALUE,
    location: 'chassis',
    severity: 'medium',
    faults: [
      {
        fmis: [9, CONDITION_PRESENT],
        en: [
          'The sending control unit has dropped off the CAN bus',
          'See whether it answers the diagnostic tool, and read its own codes.',
          'If it is silent, check its fuse, ground and plug.',
          'With power off, measure CAN-H to CAN-L at its plug: about 60 Ω.',
        ],
        da: [
          'Den afsendende styreenhed er forsvundet fra CAN-bussen',
          'Se, om den svarer testeren, og udlæs dens egne koder.',
          'Svarer den ikke, så kontrollér dens sikring, stel og stik.',
          'Mål mellem CAN-H og CAN-L i dens stik med strømmen afbrudt: ca. 60 Ω.',
        ],
      },
      {
        fmis: [2, 10, 12, 13, 14, 19],
        en: [
          'The sending control unit is on the bus but marks its data as faulty',
          'Read that unit’s own codes: a sensor fault there is the usual reason.',
          'If it was replaced or updated, check its parameters against the machine’s build data.',
        ],
        da: [
          'Den afsendende styreenhed er på bussen, men melder sine data ugyldige',
          'Udlæs enhedens egne koder: årsagen er oftest en følerfejl dér.',
          'Er den skiftet eller opdateret, så kontrollér parametrene mod maskinens fabriksdata.',
        ],
      },
    ],
  },
  {
    names: [[608, 'J1708/J1587 data link', 'J1708/J1587-databus']],
    part: { en: 'the J1708 data link', da: 'J1708-databussen' },
    type: DATA_VALUE,
    location: 'chassis',
    severity: 'medium',
    faults: [
      {
        fmis: [...NETWORK, ...ERRATIC, ...CIRCUIT, 12],
        en: [
          'A wire of the J1708 data link is broken or shorted',
          'Scan all control units and note which MIDs do not answer.',
          'With the ignition on, measure wires A and B to ground: A should be clearly higher, and neither at 0 V or battery voltage.',
          'Disconnect retrofitted equipment, then one unit at a time. This link has no terminators to measure.',
        ],
        da: [
          'En ledning i J1708-databussen er knækket eller kortsluttet',
          'Scan alle styreenheder, og notér, hvilke MID’er der ikke svarer.',
          'Mål ledning A og B til stel med tænding på: A skal ligge tydeligt højest, og ingen må ligge på 0 V eller batterispænding.',
          'Frakobl eftermonteret udstyr og derefter én enhed ad gangen. Bussen har ingen endemodstande at måle.',
        ],
      },
    ],
  },
  {
    names: [
      [629, 'Control unit', 'Styreenhed'],
      [609, 'Control unit 2', 'Styreenhed 2'],
      [5109, 'Control unit 3', 'Styreenhed 3'],
      [5110, 'Control unit 4', 'Styreenhed 4'],
      [5111, 'Control unit 5', 'Styreenhed 5'],
      [5112, 'Control unit 6', 'Styreenhed 6'],
      [5113, 'Control unit 7', 'Styreenhed 7'],
      [5114, 'Control unit 8', 'Styreenhed 8'],
      [5115, 'Control unit 9', 'Styreenhed 9'],
      [5116, 'Control unit 10', 'Styreenhed 10'],
      [5117, 'Control unit 11', 'Styreenhed 11'],
    ],
    part: { en: 'the control unit', da: 'styreenheden' },
    type: CONTROLLER,
    location: 'chassis',
    severity: 'high',
    faults: [
      {
        en: [
          'The control unit failed its self-test, often after a supply interruption',
          'Note which unit reports the code, and save its codes and parameters.',
          'Check its supply and ground under load, and its plugs for water and oil.',
          'Switch off the main power for five minutes, after the after-run.',
          'If the code returns, reprogram before replacing the unit.',
        ],
        da: [
          'Styreenhedens selvtest har fundet en fejl, ofte efter en strømafbrydelse',
          'Notér, hvilken enhed der melder koden, og gem dens koder og parametre.',
          'Kontrollér forsyning og stel under belastning og stikkene for vand og olie.',
          'Afbryd hovedstrømmen i fem minutter, når efterløbet er færdigt.',
          'Kommer koden igen, så omprogrammér, før enheden skiftes.',
        ],
      },
    ],
  },
  {
    names: [
      [630, 'Calibration memory', 'Kalibreringshukommelse'],
      [628, 'Program memory', 'Programhukommelse'],
      [631, 'Calibration module', 'Kalibreringsmodul'],
    ],
    part: { en: 'the control unit', da: 'styreenheden' },
    type: CONTROLLER,
    location: 'chassis',
    severity: 'high',
    faults: [
      {
        en: [
          'Power loss or interrupted programming has corrupted the unit’s memory',
          'Ask about recent programming, jump-starts or use of the main switch.',
          'Check the unit’s permanent supply and ground.',
          'Save the parameters and reprogram with a charger connected. Replace it only if that fails.',
        ],
        da: [
          'Strømsvigt eller afbrudt programmering har ødelagt data i styreenheden',
          'Spørg til nylig programmering, starthjælp eller brug af hovedafbryderen.',
          'Kontrollér enhedens faste plus og stel.',
          'Gem parametrene, og omprogrammér med lader tilsluttet. Skift kun enheden, hvis det mislykkes.',
        ],
      },
    ],
  },
  {
    names: [[1136, 'Engine control unit temperature', 'Motorstyreenhedens temperatur']],
    part: { en: 'the engine control unit', da: 'motorstyreenheden' },
    type: CONTROLLER,
    location: 'engine',
    severity: 'low',
    fmisBySeverity: { medium: ABOVE_NORMAL },
    faults: [
      {
        fmis: ABOVE_NORMAL,
        en: [
          'The engine control unit is not being cooled',
          'Clean around it and look for exhaust leaks and missing heat shields.',
          'If it has a cooling plate, check the fuel flow through it.',
        ],
        da: [
          'Motorstyreenheden bliver ikke kølet',
          'Rens omkring den, og se efter udstødningslækager og manglende varmeskjolde.',
          'Har den en køleplade, så kontrollér brændstofflowet gennem den.',
        ],
      },
    ],
  },
  {
    names: [[612, 'Maker-defined system code 2', 'Producentdefineret systemkode 2']],
    part: { en: 'the maker-defined code', da: 'den producentdefinerede kode' },
    type: FMI_INDEPENDENT,
    location: 'chassis',
    severity: 'medium',
    fmisBySeverity: { high: [2] },
    faults: [
      {
        en: [
          'The meaning of this code depends on the make',
          'Note which control unit reports it, and read its text with the maker’s tool.',
          'Repair the other active codes in that unit first.',
        ],
        da: [
          'Kodens betydning afhænger af fabrikatet',
          'Notér, hvilken styreenhed der melder den, og udlæs teksten med producentens tester.',
          'Udbedr først de andre aktive koder i den enhed.',
        ],
      },
      {
        fmis: [2],
        en: [
          'On Cummins engines, both engine speed signals have been lost',
          'Confirm the meaning with the maker’s tool: other makes use this number differently.',
          'Check plugs and wires of the crankshaft and camshaft sensors, and their supply.',
          'Watch engine speed while cranking.',
        ],
        da: [
          'På Cummins-motorer mangler begge omdrejningssignaler',
          'Bekræft betydningen med producentens tester: andre mærker bruger nummeret anderledes.',
          'Kontrollér stik, ledninger og forsyning til krumtap- og knastakselføler.',
          'Følg motoromdrejningerne under start.',
        ],
      },
    ],
  },
  {
    names: [
      [611, 'Maker-defined system code 1', 'Producentdefineret systemkode 1'],
      [613, 'Maker-defined system code 3', 'Producentdefineret systemkode 3'],
      [614, 'Maker-defined system code 4', 'Producentdefineret systemkode 4'],
      [615, 'Maker-defined system code 5', 'Producentdefineret systemkode 5'],
    ],
    part: { en: 'the maker-defined code', da: 'den producentdefinerede kode' },
    type: FMI_INDEPENDENT,
    location: 'chassis',
    severity: 'medium',
    faults: [
      {
        en: [
          'The meaning of this code depends on the make',
          'Note which control unit reports it, and read its text with the maker’s tool.',
          'Repair the other active codes in that unit first.',
        ],
        da: [
          'Kodens betydning afhænger af fabrikatet',
          'Notér, hvilken styreenhed der melder den, og udlæs teksten med producentens tester.',
          'Udbedr først de andre aktive koder i den enhed.',
        ],
      },
    ],
  },
  {
    names: [[1484, 'Fault in another control unit', 'Fejl i en anden styreenhed']],
    part: { en: 'the fault message', da: 'fejlmeldingen' },
    type: FMI_INDEPENDENT,
    location: 'chassis',
    severity: 'high',
    faults: [
      {
        en: [
          'Another control unit has a fault that affects operation',
          'If the red lamp is on, stop and check oil, coolant and air pressure.',
          'Scan all control units, including the machine maker’s own.',
          'Repair the fault there: this code then clears.',
        ],
        da: [
          'En anden styreenhed har en fejl, der påvirker driften',
          'Lyser den røde lampe, så stands, og kontrollér olie, kølervæske og lufttryk.',
          'Scan alle styreenheder, også maskinproducentens egne.',
          'Udbedr fejlen dér: så forsvinder denne kode.',
        ],
      },
    ],
  },
  {
    names: [
      [234, 'Software identification', 'Softwareidentifikation'],
      [237, 'Vehicle identification number', 'Stelnummer'],
      [1563, 'Incompatible control unit', 'Inkompatibel styreenhed'],
      [6713, 'Turbo actuator software', 'Software i turboaktuator'],
      [2858, 'Machine configuration 1', 'Maskinkonfiguration 1'],
      [2859, 'Machine configuration 2', 'Maskinkonfiguration 2'],
      [2860, 'Machine configuration 3', 'Maskinkonfiguration 3'],
      [2861, 'Machine configuration 4', 'Maskinkonfiguration 4'],
      [2862, 'Machine configuration 5', 'Maskinkonfiguration 5'],
    ],
    part: { en: 'the configuration', da: 'konfigurationen' },
    type: DATA_VALUE,
    location: 'chassis',
    severity: 'medium',
    faults: [
      {
        en: [
          'A replaced or reprogrammed unit does not match the machine',
          'Find out which unit was last replaced or programmed.',
          'Compare its part number, software and stored VIN with the machine’s build data.',
          'Program it with the maker’s tool.',
        ],
        da: [
          'En udskiftet eller omprogrammeret enhed passer ikke til maskinen',
          'Find ud af, hvilken enhed der sidst er skiftet eller programmeret.',
          'Sammenlign varenummer, software og gemt stelnummer med maskinens fabriksdata.',
          'Programmér den med producentens tester.',
        ],
      },
    ],
  },
  {
    names: [
      [74, 'Road speed limit', 'Hastighedsbegrænsning'],
      [188, 'Idle speed setting', 'Indstillet tomgang'],
      [532, 'High idle setting', 'Indstillet maksimal tomgang'],
      [228, 'Speed sensor calibration', 'Kalibrering af hastighedsføler'],
    ],
    part: { en: 'the speed setting', da: 'hastighedsindstillingen' },
    type: DATA_VALUE,
    location: 'cab',
    severity: 'low',
    faults: [
      {
        fmis: [2, 13, ...OUT_OF_RANGE, CONDITION_PRESENT],
        en: [
          'The programmed speed value is invalid or is not being kept',
          'Compare the parameter with the actual speed in live data.',
          'Check for recent changes to parameters, tyre size or axle ratio.',
        ],
        da: [
          'Den programmerede hastighed er ugyldig eller overholdes ikke',
          'Sammenlign parameteren med den faktiske hastighed i livedata.',
          'Se efter nylige ændringer af parametre, dækstørrelse eller udveksling.',
        ],
      },
    ],
  },
  {
    names: [
      [245, 'Odometer', 'Kilometertæller'],
      [917, 'Odometer, high resolution', 'Kilometertæller, høj opløsning'],
      [247, 'Engine hours', 'Motortimer'],
      [248, 'PTO hours', 'Timer med kraftudtag'],
      [235, 'Idle hours', 'Tomgangstimer'],
      [236, 'Idle fuel used', 'Brændstofforbrug i tomgang'],
      [1028, 'PTO fuel used', 'Brændstofforbrug med kraftudtag'],
      [1023, 'Sudden deceleration count', 'Antal hårde opbremsninger'],
      [1024, 'Time at the speed limit', 'Tid på hastighedsbegrænser'],
      [184, 'Fuel economy', 'Brændstoføkonomi'],
    ],
    part: { en: 'the distance, hour or fuel counter', da: 'kilometer-, time- eller forbrugstælleren' },
    type: DATA_VALUE,
    location: 'cab',
    severity: 'low',
    faults: [
      {
        en: [
          'The stored value has jumped or differs between control units',
          'Compare the value in the display, the engine unit and the other units.',
          'Ask about a replaced unit or a power cut, and check the permanent supply.',
          'Have the maker’s tool synchronise it. Driving is not affected.',
        ],
        da: [
          'Den gemte værdi er sprunget eller er forskellig i styreenhederne',
          'Sammenlign værdien i displayet, motorstyreenheden og de andre enheder.',
          'Spørg til en udskiftet enhed eller strømafbrydelse, og kontrollér fast plus.',
          'Synkronisér værdien med producentens tester. Kørslen påvirkes ikke.',
        ],
      },
    ],
  },
  {
    names: [
      [251, 'Clock', 'Ur'],
      [252, 'Date', 'Dato'],
    ],
    part: { en: 'the clock', da: 'uret' },
    type: DATA_VALUE,
    location: 'cab',
    severity: 'low',
    faults: [
      {
        en: [
          'The clock lost its setting when the power was cut',
          'Set date and time with the display or diagnostic tool.',
          'If it resets again, check the permanent supply and any backup battery.',
        ],
        da: [
          'Uret mistede sin indstilling, da strømmen blev afbrudt',
          'Indstil dato og klokkeslæt via displayet eller testeren.',
          'Nulstilles det igen, så kontrollér fast plus og et eventuelt backupbatteri.',
        ],
      },
    ],
  },
  {
    names: [
      [1194, 'Immobiliser handshake', 'Startspærrens kodeudveksling'],
      [1195, 'Immobiliser password', 'Startspærrens kode'],
    ],
    part: { en: 'the immobiliser', da: 'startspærren' },
    type: DATA_VALUE,
    location: 'cab',
    severity: 'medium',
    faults: [
      {
        en: [
          'The immobiliser does not recognise the key or a control unit',
          'Try the spare key, away from other keys and tags.',
          'Check battery voltage and the antenna’s plug at the ignition lock.',
          'After a unit has been replaced, have it paired with the maker’s tool.',
        ],
        da: [
          'Startspærren genkender ikke nøglen eller en styreenhed',
          'Prøv reservenøglen, væk fra andre nøgler og brikker.',
          'Kontrollér batterispændingen og antennens stik ved tændingslåsen.',
          'Er en enhed skiftet, skal den parres med producentens tester.',
        ],
      },
    ],
  },
  {
    names: [
      [701, 'Auxiliary input/output 1', 'Ekstra ind-/udgang 1'],
      [702, 'Auxiliary input/output 2', 'Ekstra ind-/udgang 2'],
      [703, 'Auxiliary input/output 3', 'Ekstra ind-/udgang 3'],
      [704, 'Auxiliary input/output 4', 'Ekstra ind-/udgang 4'],
      [705, 'Auxiliary input/output 5', 'Ekstra ind-/udgang 5'],
      [706, 'Auxiliary input/output 6', 'Ekstra ind-/udgang 6'],
      [707, 'Auxiliary input/output 7', 'Ekstra ind-/udgang 7'],
      [708, 'Auxiliary input/output 8', 'Ekstra ind-/udgang 8'],
      [709, 'Auxiliary input/output 9', 'Ekstra ind-/udgang 9'],
      [3844, 'Auxiliary input/output 21', 'Ekstra ind-/udgang 21'],
      [697, 'Auxiliary PWM output 1', 'Ekstra PWM-udgang 1'],
      [862, 'Heater circuit 9', 'Varmekreds 9'],
      [645, 'Tachometer output', 'Udgang til omdrejningstæller'],
    ],
    part: { en: 'the auxiliary circuit', da: 'ekstrakredsløbet' },
    type: SWITCHED_OUTPUT,
    location: 'chassis',
    severity: 'low',
    faults: [
      {
        fmis: [3, 5],
        en: [
          'The load on this circuit is disconnected or has failed',
          'Find in the machine’s wiring diagram what is connected.',
          'Check its fuse, plug and resistance, and the wire for stray voltage.',
          'If nothing is fitted, disable the circuit in the parameters.',
        ],
        da: [
          'Forbrugeren på dette kredsløb er frakoblet eller defekt',
          'Find i maskinens ledningsdiagram, hvad der er tilsluttet.',
          'Kontrollér sikring, stik og modstand, og mål ledningen for fremmed spænding.',
          'Er der intet monteret, så slå kredsløbet fra i parametrene.',
        ],
      },
    ],
  },
  {
    names: [
      [441, 'Auxiliary temperature 1', 'Ekstra temperatur 1'],
      [442, 'Auxiliary temperature 2', 'Ekstra temperatur 2'],
    ],
    part: { en: 'the auxiliary temperature sensor', da: 'den ekstra temperaturføler' },
    type: TEMPERATURE_SENSOR,
    location: 'chassis',
    severity: 'low',
    fmisBySeverity: { medium: ABOVE_NORMAL },
    faults: [
      {
        fmis: ABOVE_NORMAL,
        en: [
          'Equipment monitored by the machine’s builder is running hot',
          'Find in the machine’s manual what the sensor measures, often hydraulic or gearbox oil.',
          'Check that system’s level and cooler, and compare with a thermometer.',
        ],
        da: [
          'Udstyr, som maskinbyggeren overvåger, bliver for varmt',
          'Find i maskinens manual, hvad føleren måler, ofte hydraulik- eller gearolie.',
          'Kontrollér systemets stand og køler, og sammenlign med et termometer.',
        ],
      },
    ],
  },
  {
    names: [
      [1387, 'Auxiliary pressure 1', 'Ekstra tryk 1'],
      [1388, 'Auxiliary pressure 2', 'Ekstra tryk 2'],
    ],
    part: { en: 'the auxiliary pressure sensor', da: 'den ekstra trykføler' },
    type: PRESSURE_SENSOR,
    location: 'chassis',
    severity: 'medium',
    faults: [
      {
        fmis: OUT_OF_RANGE,
        en: [
          'A pressure monitored by the machine’s builder is outside its limit',
          'Find in the machine’s manual what the sensor measures.',
          'Check that system’s level and filter, and compare with a gauge.',
        ],
        da: [
          'Et tryk, som maskinbyggeren overvåger, er uden for grænsen',
          'Find i maskinens manual, hvad føleren måler.',
          'Kontrollér systemets stand og filter, og sammenlign med et manometer.',
        ],
      },
    ],
  },
  {
    names: [
      [17096, 'High-voltage battery, voltage to chassis', 'Højvoltsbatteri, spænding til stel'],
      [17590, 'High-voltage battery 11, module current', 'Højvoltsbatteri 11, modulstrøm'],
      [13600, 'High-voltage battery 8, module current', 'Højvoltsbatteri 8, modulstrøm'],
      [9295, 'Inverter 4 coolant temperature', 'Kølervæsketemperatur i inverter 4'],
    ],
    part: { en: 'the high-voltage system', da: 'højvoltsanlægget' },
    type: FMI_INDEPENDENT,
    location: 'chassis',
    severity: 'high',
    faults: [
      {
        en: [
          'A high-voltage fault, or a misread code if the vehicle has no such system',
          'On a diesel-only machine, read the code again with the maker’s tool.',
          'On an electric or hybrid vehicle, do not touch orange cables or open covers.',
          'Park in the open and call a technician trained for high voltage.',
        ],
        da: [
          'En højvoltsfejl eller en fejllæst kode, hvis køretøjet ikke har højvolt',
          'Udlæs koden igen med producentens tester, hvis maskinen kun har dieseldrift.',
          'Rør ikke orange kabler, og åbn ikke dæksler på el- og hybridkøretøjer.',
          'Parkér i det fri, og tilkald en tekniker med højvoltsuddannelse.',
        ],
      },
    ],
  },
  {
    names: [
      [1279, 'Ignition coil 12', 'Tændspole 12'],
      [1464, 'Desired combustion time', 'Ønsket forbrændingstid'],
      [4276, 'Exhaust valve actuator, cylinder 10', 'Aktuator til udstødningsventil, cylinder 10'],
    ],
    part: { en: 'the cylinder’s coil or actuator', da: 'cylinderens spole eller aktuator' },
    type: FMI_INDEPENDENT,
    location: 'engine',
    severity: 'medium',
    faults: [
      {
        en: [
          'A cylinder control fault on a large engine, or a misread code on others',
          'If the engine has no such part, read the code again with the maker’s tool.',
          'Otherwise compare cylinder exhaust temperatures, and check the coil or actuator and its plug on the one that differs.',
        ],
        da: [
          'Fejl i cylinderstyringen på en stor motor eller en fejllæst kode på andre',
          'Har motoren ikke en sådan del, så udlæs koden igen med producentens tester.',
          'Sammenlign ellers cylindrenes udstødningstemperaturer, og kontrollér spole eller aktuator og stik på den, der afviger.',
        ],
      },
    ],
  },
  {
    names: [[3583, 'AC auxiliaries breaker', 'Afbryder til 230/400 V-hjælpeudstyr']],
    part: { en: 'the AC breaker', da: 'vekselstrømsafbryderen' },
    type: FMI_INDEPENDENT,
    location: 'chassis',
    severity: 'medium',
    faults: [
      {
        en: [
          'The breaker for the generator’s AC auxiliaries has tripped',
          'Isolate the supply, and have an electrician test heaters and charger for faults.',
          'Reset it only when the cause is found, then check its signal contact.',
        ],
        da: [
          'Afbryderen til generatorens hjælpeudstyr er slået fra',
          'Afbryd forsyningen, og lad en elektriker teste varmere og lader for fejl.',
          'Slå den først til igen, når årsagen er fundet, og kontrollér så signalkontakten.',
        ],
      },
    ],
  },
  {
    names: [[1267, 'Idle shutdown accessory relay', 'Tilbehørsrelæ ved tomgangsstop']],
    part: { en: 'the accessory relay', da: 'tilbehørsrelæet' },
    type: RELAY,
    location: 'cab',
    severity: 'low',
    faults: [
      {
        en: [
          'The relay that cuts accessories after an idle shutdown does not switch',
          'Check that cab accessories go off when the idle timer stops the engine.',
          'Swap the relay. If none is fitted, disable the function in the parameters.',
        ],
        da: [
          'Relæet, der afbryder tilbehør efter tomgangsstop, skifter ikke',
          'Kontrollér, at tilbehøret i førerhuset slukker, når tomgangstimeren stopper motoren.',
          'Byt relæet. Er der intet monteret, så slå funktionen fra i parametrene.',
        ],
      },
    ],
  },
];
