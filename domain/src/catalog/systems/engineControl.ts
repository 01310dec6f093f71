import { DATA_VALUE, DERATE, FMI_INDEPENDENT, MONITOR } from '../componentTypes/electronics';
import { RELAY, SOLENOID } from '../componentTypes/outputs';
import { ANALOG_SENSOR, POSITION_SENSOR, SPEED_SENSOR, SWITCH } from '../componentTypes/sensors';
import {
  ABOVE_NORMAL,
  BELOW_NORMAL,
  CIRCUIT,
  CONDITION_PRESENT,
  DRIFTED,
  OUT_OF_RANGE,
  UNSPECIFIC,
} from '../failureModes';
import { PRECAUTIONS } from '../precautions';
import { type Component } from '../types';

export const ENGINE_CONTROL: readonly Component[] = [
  {
    names: [
      [190, 'Engine speed', 'Motoromdrejninger'],
      [4201, 'Engine speed 1', 'Motoromdrejninger 1'],
      [4202, 'Engine speed 3', 'Motoromdrejninger 3'],
    ],
    part: { en: 'the crankshaft sensor', da: 'krumtapføleren' },
    type: SPEED_SENSOR,
    location: 'engine',
    severity: 'medium',
    fmisBySeverity: { critical: [0], high: [15, 16] },
    faults: [
      {
        fmis: ABOVE_NORMAL,
        en: [
          'The engine was over-revved, usually downhill or by a wrong downshift',
          'Read peak speed and duration, and ask the driver what happened.',
          'If it raced by itself, do not restart: look for oil in the charge air pipes.',
          'Check valve clearance and push rods, and listen for knocking before use.',
        ],
        da: [
          'Motoren har fået for mange omdrejninger, oftest ned ad bakke eller ved forkert nedgearing',
          'Aflæs højeste omdrejningstal og varighed, og spørg føreren, hvad der skete.',
          'Løb den løbsk af sig selv, så start ikke igen: se efter olie i ladeluftrørene.',
          'Kontrollér ventilspillerum og stødstænger, og lyt efter bankelyde før brug.',
        ],
      },
      {
        fmis: BELOW_NORMAL,
        en: [
          'The engine is being dragged down by load or starved of fuel',
          'See in the freeze-frame data whether it happened at start or under load.',
          'Check batteries and cranking speed, the fuel filters, and for a dragging PTO or pump.',
        ],
        da: [
          'Motoren trækkes ned af belastning eller mangler brændstof',
          'Se i freeze frame-data, om det skete under start eller under belastning.',
          'Kontrollér batterier, startomdrejninger og brændstoffiltre, og om kraftudtag eller pumpe går tungt.',
        ],
      },
    ],
  },
  {
    names: [
      [723, 'Engine speed 2 (usually camshaft)', 'Motoromdrejninger 2 (oftest knastaksel)'],
      [636, 'Engine position sensor', 'Motorens positionsføler'],
      [637, 'Engine timing sensor', 'Motorens timingføler'],
      [1078, 'Injection pump speed sensor', 'Indsprøjtningspumpens omdrejningsføler'],
    ],
    part: { en: 'the engine position sensor', da: 'motorens positionsføler' },
    type: SPEED_SENSOR,
    location: 'engine',
    severity: 'medium',
    faults: [
      {
        fmis: [7],
        en: [
          'Camshaft and crankshaft signals are out of step',
          'Check that both sensors are clean and fully seated.',
          'Check that the trigger wheels are tight and undamaged.',
          'Check the engine’s mechanical timing, above all after recent repairs.',
        ],
        da: [
          'Signalerne fra knastaksel og krumtap er ikke i takt',
          'Kontrollér, at begge følere er rene og sidder helt i bund.',
          'Kontrollér, at impulshjulene sidder fast og er ubeskadigede.',
          'Kontrollér motorens mekaniske timing, især efter nylige reparationer.',
        ],
      },
    ],
  },
  {
    names: [
      [91, 'Accelerator pedal position', 'Speederpedalens position'],
      [2623, 'Accelerator pedal, channel 2', 'Speederpedal, kanal 2'],
      [29, 'Accelerator 2 or hand throttle', 'Speeder 2 eller håndgas'],
      [28, 'Accelerator 3', 'Speeder 3'],
      [974, 'Remote accelerator', 'Fjernbetjent gas'],
    ],
    part: { en: 'the accelerator sensor', da: 'speederføleren' },
    type: POSITION_SENSOR,
    location: 'cab',
    severity: 'high',
    precaution: PRECAUTIONS.accelerator,
    faults: [
      {
        fmis: [2],
        en: [
          'The accelerator’s two signals disagree',
          'Check that it returns freely, with no mat or dirt in the way.',
          'Watch both signals slowly through the full travel: neither may jump.',
          '{inspection}',
          'Replace the assembly if either signal drops out.',
        ],
        da: [
          'Speederens to signaler stemmer ikke overens',
          'Kontrollér, at den går frit tilbage, uden måtte eller snavs i vejen.',
          'Følg begge signaler langsomt gennem hele vandringen: ingen af dem må springe.',
          '{inspection}',
          'Skift enheden, hvis et af signalerne falder ud.',
        ],
      },
      {
        fmis: [3],
        en: [
          'The accelerator signal is stuck high from a lost ground or a short',
          'Park safely: the engine may stay at idle or respond unevenly.',
          'Check the plug at the pedal or lever and the bulkhead plug for moisture.',
          'Measure supply and ground there, then the signal through the full travel.',
        ],
        da: [
          'Speedersignalet ligger højt på grund af manglende stel eller kortslutning',
          'Parkér sikkert: motoren kan blive i tomgang eller reagere ujævnt.',
          'Kontrollér stikket ved pedal eller håndtag og gennemføringsstikket for fugt.',
          'Mål forsyning og stel dér og derefter signalet gennem hele vandringen.',
        ],
      },
      {
        fmis: [8],
        en: [
          'The accelerator’s pulse signal is disturbed',
          'Park safely and watch the live value through the full travel.',
          'Check plug, supply and ground at the pedal.',
          'Measure the duty cycle at the pedal: it must change smoothly. If not, replace the pedal.',
        ],
        da: [
          'Speederens pulssignal er forstyrret',
          'Parkér sikkert, og følg livedata gennem hele vandringen.',
          'Kontrollér stik, forsyning og stel ved pedalen.',
          'Mål pulsbredden ved pedalen: den skal ændre sig jævnt. Ellers skal pedalen skiftes.',
        ],
      },
    ],
  },
  {
    names: [[558, 'Accelerator idle switch', 'Speederens tomgangskontakt']],
    part: { en: 'the idle switch', da: 'tomgangskontakten' },
    type: SWITCH,
    location: 'cab',
    severity: 'high',
    faults: [
      {
        en: [
          'The idle switch does not agree with the pedal position',
          'Check that the pedal returns fully.',
          'Watch switch and pedal position together: it must change in the first part of the travel.',
          'Check the plug, then calibrate or replace the pedal.',
        ],
        da: [
          'Tomgangskontakten stemmer ikke med pedalens position',
          'Kontrollér, at pedalen går helt tilbage.',
          'Følg kontakt og pedalposition samtidig: den skal skifte i starten af vandringen.',
          'Kontrollér stikket, og kalibrér eller skift pedalen.',
        ],
      },
    ],
  },
  {
    names: [[1569, 'Engine protection derate', 'Momentbegrænsning, motorbeskyttelse']],
    part: { en: 'the torque derate', da: 'momentbegrænsningen' },
    type: DERATE,
    location: 'engine',
    severity: 'high',
    faults: [
      {
        en: [
          'Another active fault has made the engine cut its torque',
          'Check oil, coolant and DEF levels.',
          'Read all codes: this one is only the consequence. Start with the oldest active one.',
          'After the repair, run the engine warm and confirm that the derate lifts.',
        ],
        da: [
          'En anden aktiv fejl har fået motoren til at begrænse momentet',
          'Kontrollér olie-, kølervæske- og AdBlue-stand.',
          'Udlæs alle koder: denne er kun en følgefejl. Begynd med den ældste aktive.',
          'Kør motoren varm efter reparationen, og kontrollér, at begrænsningen ophæves.',
        ],
      },
    ],
  },
  {
    names: [
      [1109, 'Engine protection about to shut down', 'Motorbeskyttelse stopper snart motoren'],
      [1110, 'Engine protection shutdown', 'Motorbeskyttelse har stoppet motoren'],
      [3607, 'Emergency engine shutdown', 'Nødstop af motor'],
    ],
    part: { en: 'the protective shutdown', da: 'beskyttelsesstoppet' },
    type: DERATE,
    location: 'engine',
    severity: 'critical',
    faults: [
      {
        en: [
          'Engine protection has tripped, usually on oil pressure or coolant',
          'Stop safely and do not restart yet.',
          'Check oil and coolant levels without opening a hot cap, and look for leaks and a pressed emergency stop.',
          'Read the other codes and their freeze-frame data to see which limit was passed.',
        ],
        da: [
          'Motorbeskyttelsen er udløst, oftest af olietryk eller kølervæske',
          'Stands sikkert, og start ikke igen endnu.',
          'Kontrollér olie- og kølervæskestand uden at åbne et varmt dæksel, og se efter lækager og et indtrykket nødstop.',
          'Udlæs de andre koder og deres freeze frame-data for at se, hvilken grænse der blev overskredet.',
        ],
      },
    ],
  },
  {
    names: [
      [640, 'External engine protection input', 'Ekstern motorbeskyttelse'],
      [1384, 'Shutdown requested over the data link', 'Motorstop udløst via databussen'],
    ],
    part: { en: 'the external protection input', da: 'den eksterne beskyttelsesindgang' },
    type: MONITOR,
    location: 'cab',
    severity: 'high',
    faults: [
      {
        fmis: [2, ...CIRCUIT, ...UNSPECIFIC],
        en: [
          'Equipment outside the engine has asked it to stop or derate',
          'Check emergency stops and alarms on the body or driven equipment.',
          'Find in the wiring diagram what feeds this request, and read that unit’s codes.',
        ],
        da: [
          'Udstyr uden for motoren har bedt om stop eller begrænsning',
          'Kontrollér nødstop og alarmer på opbygningen eller det drevne udstyr.',
          'Find i ledningsdiagrammet, hvad der afgiver signalet, og udlæs den enheds koder.',
        ],
      },
    ],
  },
  {
    names: [[3584, 'Engine fire detected', 'Brand i motorrum registreret']],
    part: { en: 'the fire detection', da: 'branddetekteringen' },
    type: FMI_INDEPENDENT,
    location: 'engine',
    severity: 'critical',
    faults: [
      {
        en: [
          'The fire detector in the engine bay has triggered',
          'Stop, switch off and get everyone out. At smoke or flames, call the fire service and keep the hatch shut.',
          'Once safe, look for fuel or oil on hot parts and for scorched cables.',
          'If there was no heat, test the detector loop and the suppression system.',
        ],
        da: [
          'Branddetektoren i motorrummet er udløst',
          'Stands, sluk motoren, og få alle ud. Ved røg eller flammer: ring 112, og hold lemmen lukket.',
          'Se efter diesel eller olie på varme dele og svedne kabler, når det er sikkert.',
          'Har der ikke været varme, så test detektorsløjfen og slukningsanlægget.',
        ],
      },
    ],
  },
  {
    names: [[1383, 'Engine shut down hot', 'Motor standset uden nedkøling']],
    part: { en: 'the shutdown log', da: 'loggen over motorstop' },
    type: DATA_VALUE,
    location: 'engine',
    severity: 'low',
    faults: [
      {
        en: [
          'The engine was switched off straight from high load',
          'Ask whether it stalled or was keyed off, and look for temperature codes.',
          'Let it idle a few minutes after hard work, and listen to the turbo for damage.',
        ],
        da: [
          'Motoren blev standset direkte fra høj belastning',
          'Spørg, om den gik i stå eller blev slukket, og se efter temperaturkoder.',
          'Lad den gå et par minutter i tomgang efter hårdt arbejde, og lyt efter skader på turboen.',
        ],
      },
    ],
  },
  {
    names: [
      [1237, 'Shutdown override switch', 'Kontakt til tilsidesættelse af motorstop'],
      [1108, 'Engine protection override', 'Tilsidesættelse af motorbeskyttelse'],
    ],
    part: { en: 'the shutdown override switch', da: 'kontakten til tilsidesættelse af motorstop' },
    type: SWITCH,
    location: 'cab',
    severity: 'medium',
    faults: [
      {
        en: [
          'Engine protection has been overridden, or the switch is stuck',
          'Read the other codes to see what the engine was protecting itself from.',
          'Check in live data that the switch releases.',
        ],
        da: [
          'Motorbeskyttelsen er tilsidesat, eller kontakten hænger',
          'Udlæs de andre koder for at se, hvad motoren beskyttede sig imod.',
          'Kontrollér i livedata, at kontakten slipper.',
        ],
      },
    ],
  },
  {
    names: [
      [4185, 'Overspeed shutdown relay', 'Stoprelæ for overomdrejninger'],
      [4186, 'Low oil pressure shutdown relay', 'Stoprelæ for lavt olietryk'],
      [4187, 'High temperature shutdown relay', 'Stoprelæ for høj temperatur'],
      [4188, 'Low oil pressure warning relay', 'Advarselsrelæ for lavt olietryk'],
      [4223, 'High temperature warning relay', 'Advarselsrelæ for høj temperatur'],
    ],
    part: { en: 'the engine protection relay', da: 'motorbeskyttelsesrelæet' },
    type: RELAY,
    location: 'engine',
    severity: 'high',
    faults: [
      {
        en: [
          'The protection relay has tripped or does not follow its command',
          'Check oil and coolant, and read the other codes, to rule out a real alarm.',
          'Test the relay from the panel. Do not run the engine unattended until it works.',
        ],
        da: [
          'Beskyttelsesrelæet er udløst eller følger ikke styringen',
          'Kontrollér olie og kølervæske, og udlæs de andre koder for at udelukke en reel alarm.',
          'Test relæet fra panelet. Lad ikke motoren gå uden opsyn, før det virker.',
        ],
      },
    ],
  },
  {
    names: [
      [677, 'Starter relay', 'Startrelæ'],
      [1321, 'Starter lockout relay', 'Relæ til startblokering'],
    ],
    part: { en: 'the starter relay', da: 'startrelæet' },
    type: RELAY,
    location: 'engine',
    severity: 'medium',
    precaution: PRECAUTIONS.starter,
    faults: [
      {
        en: [
          'The starter relay is stuck or gets no command',
          'Check battery voltage and the neutral, clutch and PTO interlocks.',
          'In neutral with the parking brake on, swap the relay and measure at the starter solenoid while the key is turned.',
        ],
        da: [
          'Startrelæet hænger eller får intet styresignal',
          'Kontrollér batterispændingen og startblokeringen for frigear, kobling og kraftudtag.',
          'Sæt i frigear, træk parkeringsbremsen, byt relæet, og mål ved startmagneten, mens nøglen drejes.',
        ],
      },
    ],
  },
  {
    names: [
      [1675, 'Starter mode', 'Starterens tilstand'],
      [1663, 'Automatic start interlock', 'Sikkerhedsspærre for automatisk start'],
    ],
    part: { en: 'the start sequence', da: 'startforløbet' },
    type: MONITOR,
    location: 'engine',
    severity: 'medium',
    faults: [
      {
        fmis: [2, 7, ...CIRCUIT, CONDITION_PRESENT],
        en: [
          'Starting is blocked by an interlock or by overheating protection',
          'After long cranking, let the starter cool for 15 minutes.',
          'Check neutral, clutch, parking brake, bonnet and PTO inputs in live data.',
          'Load-test the batteries and check the immobiliser.',
        ],
        da: [
          'Start er blokeret af en spærre eller af overophedningsbeskyttelsen',
          'Lad starteren køle i 15 minutter efter lange startforsøg.',
          'Kontrollér indgangene for frigear, kobling, parkeringsbremse, motorhjelm og kraftudtag i livedata.',
          'Belastningstest batterierne, og kontrollér startspærren.',
        ],
      },
    ],
  },
  {
    names: [
      [1072, 'Engine brake solenoid 1', 'Magnetventil 1 til motorbremse'],
      [1073, 'Engine brake solenoid 2', 'Magnetventil 2 til motorbremse'],
      [1112, 'Engine brake solenoid 3', 'Magnetventil 3 til motorbremse'],
    ],
    part: { en: 'the engine brake solenoid', da: 'motorbremsens magnetventil' },
    type: SOLENOID,
    location: 'engine',
    severity: 'medium',
    faults: [
      {
        fmis: [2, 7, CONDITION_PRESENT],
        en: [
          'The engine brake gets too little oil or is out of adjustment',
          'Check the oil level and test each brake stage with the engine warm.',
          'Check the solenoid’s seals and the engine brake’s lash.',
        ],
        da: [
          'Motorbremsen får for lidt olie eller er ude af justering',
          'Kontrollér oliestanden, og test hvert bremsetrin med varm motor.',
          'Kontrollér magnetventilens pakninger og motorbremsens spillerum.',
        ],
      },
    ],
  },
  {
    names: [
      [92, 'Engine load', 'Motorbelastning'],
      [93, 'Engine net torque', 'Motorens nettomoment'],
      [512, 'Driver’s torque demand', 'Førerens momentønske'],
      [1247, 'Engine power', 'Motoreffekt'],
      [2978, 'Estimated parasitic losses', 'Beregnet tab til hjælpeudstyr'],
      [5793, 'Desired fuelling state', 'Ønsket indsprøjtningstilstand'],
    ],
    part: { en: 'the engine torque value', da: 'motorens momentværdi' },
    type: DATA_VALUE,
    location: 'engine',
    severity: 'medium',
    faults: [
      {
        fmis: [2, 10, ...DRIFTED, ...OUT_OF_RANGE, CONDITION_PRESENT],
        en: [
          'The engine reports an implausible torque, usually because of another fault',
          'Read the engine’s own codes and repair accelerator, boost and fuel faults first.',
          'Check the load at warm idle: a high value points to a dragging PTO, pump or compressor.',
        ],
        da: [
          'Motoren melder et usandsynligt moment, oftest på grund af en anden fejl',
          'Udlæs motorens egne koder, og udbedr først fejl på speeder, ladetryk og brændstof.',
          'Kontrollér belastningen i varm tomgang: en høj værdi peger på kraftudtag, pumpe eller kompressor, der går tungt.',
        ],
      },
    ],
  },
  {
    names: [
      [1787, 'Torque limit request', 'Anmodning om momentgrænse'],
      [1632, 'Torque limit feature', 'Momentgrænsefunktion'],
      [1483, 'Device controlling the engine', 'Enhed, der styrer motoren'],
      [7827, 'Torque limit after lost transmission data', 'Momentgrænse ved manglende gearkassedata'],
    ],
    part: { en: 'the torque request', da: 'momentanmodningen' },
    type: DATA_VALUE,
    location: 'engine',
    severity: 'medium',
    faults: [
      {
        en: [
          'Another control unit is limiting the engine, or its request is missing',
          'See in live data which unit is in control: usually gearbox, brakes or body.',
          'Read that unit’s codes, and check its supply and CAN connection.',
        ],
        da: [
          'En anden styreenhed begrænser motoren, eller dens anmodning mangler',
          'Se i livedata, hvilken enhed der styrer: oftest gearkasse, bremser eller opbygning.',
          'Udlæs den enheds koder, og kontrollér dens forsyning og CAN-forbindelse.',
        ],
      },
    ],
  },
  {
    names: [
      [644, 'External speed command', 'Eksternt omdrejningssignal'],
      [113, 'Governor droop', 'Regulatorens statik'],
      [3938, 'Generator speed bias', 'Generatorens omdrejningskorrektion'],
      [4182, 'Generator frequency adjustment', 'Generatorens frekvensjustering'],
      [4183, 'Generator droop adjustment', 'Generatorens statikjustering'],
      [4184, 'Generator gain adjustment', 'Generatorens forstærkningsjustering'],
    ],
    part: { en: 'the external speed adjuster', da: 'den eksterne omdrejningsregulering' },
    type: ANALOG_SENSOR,
    location: 'cab',
    severity: 'medium',
    faults: [
      {
        en: [
          'The panel’s adjustment signal is outside its expected range',
          'Turn the adjuster slowly and watch the live value for jumps.',
          'Check the terminals, and that the configured signal type matches the panel.',
        ],
        da: [
          'Panelets justeringssignal ligger uden for det forventede område',
          'Drej langsomt på justeringen, og se efter spring i livedata.',
          'Kontrollér klemmerne, og at den valgte signaltype passer til panelet.',
        ],
      },
    ],
  },
  {
    names: [[607, 'Progressive shift disable input', 'Indgang for frakobling af progressivt gearskift']],
    part: { en: 'the switch input', da: 'kontaktindgangen' },
    type: SWITCH,
    location: 'cab',
    severity: 'low',
    fmisBySeverity: { high: [4] },
    faults: [
      {
        fmis: [4],
        en: [
          'This input is shorted to ground, and some makes use the number for a stop fault',
          'If the red lamp is on, stop and check oil and coolant.',
          'Read the code’s text with the maker’s tool to confirm which circuit it means.',
          'Unplug that circuit’s switch or sensor and measure the wire to ground.',
        ],
        da: [
          'Indgangen er kortsluttet til stel, og nogle mærker bruger nummeret til en stopfejl',
          'Lyser den røde lampe, så stands, og kontrollér olie og kølervæske.',
          'Udlæs kodens tekst med producentens tester for at bekræfte, hvilket kredsløb det gælder.',
          'Frakobl kredsløbets kontakt eller føler, og mål ledningen til stel.',
        ],
      },
    ],
  },
];
