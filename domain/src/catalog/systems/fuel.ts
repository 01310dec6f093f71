import { BUS_DEVICE, MONITOR } from '../componentTypes/electronics';
import { ACTUATOR, INJECTOR, SOLENOID } from '../componentTypes/outputs';
import {
  ANALOG_SENSOR,
  LEVEL_SENSOR,
  POSITION_SENSOR,
  PRESSURE_SENSOR,
  SPECIAL_SENSOR,
  SWITCH,
  TEMPERATURE_SENSOR,
} from '../componentTypes/sensors';
import {
  ABOVE_NORMAL,
  BELOW_NORMAL,
  CIRCUIT,
  CONDITION_PRESENT,
  DRIFTED,
  ERRATIC,
  NETWORK,
  OUT_OF_RANGE,
} from '../failureModes';
import { nameCylinders } from '../positionNames';
import { PRECAUTIONS } from '../precautions';
import { type Component, type Fault } from '../types';

const UNSTABLE_RAIL_PRESSURE: Fault = {
  en: [
    'Unstable rail pressure, often with the relief valve opening',
    'Check fuel filters and air in the supply. Never loosen a pipe under pressure.',
    'Compare requested and actual rail pressure, and check the metering valve’s plug.',
    'Check for return flow from the relief valve: at idle there should be next to none.',
  ],
  da: [
    'Ustabilt railtryk, ofte så overtryksventilen åbner',
    'Kontrollér brændstoffiltre og luft i tilførslen. Løsn aldrig et rør under tryk.',
    'Sammenlign ønsket og faktisk railtryk, og kontrollér mængdeventilens stik.',
    'Kontrollér returen fra overtryksventilen: i tomgang skal der stort set intet komme.',
  ],
};

export const FUEL: readonly Component[] = [
  {
    names: [
      [94, 'Fuel supply pressure', 'Brændstoffødetryk'],
      [5579, 'Fuel pressure after filter', 'Brændstoftryk efter filter'],
    ],
    part: { en: 'the fuel supply pressure sensor', da: 'fødetryksføleren' },
    type: PRESSURE_SENSOR,
    location: 'engine',
    severity: 'medium',
    fmisBySeverity: { high: [...OUT_OF_RANGE, 13] },
    faults: [
      {
        fmis: BELOW_NORMAL,
        en: [
          'A blocked fuel filter or air in the supply',
          'Check fuel level, drain the water separator and look for wax in frost.',
          'Change the filters and bleed the system.',
          'Check the suction side for air with a clear hose, then measure the supply pump’s pressure.',
        ],
        da: [
          'Stoppet brændstoffilter eller luft i tilførslen',
          'Kontrollér brændstofstanden, dræn vandudskilleren, og se efter paraffin i frostvejr.',
          'Skift filtrene, og udluft anlægget.',
          'Kontrollér sugesiden for luft med en klar slange, og mål fødepumpens tryk.',
        ],
      },
      {
        fmis: ABOVE_NORMAL,
        en: [
          'A blocked return line or a stuck fuel pressure regulator',
          'Stop the engine and look for leaks at the filter housing.',
          'Check the return line for kinks, and the filter after the sensor for blockage.',
          'Confirm with a gauge, then inspect the overflow valve.',
        ],
        da: [
          'Stoppet returledning eller hængende brændstoftrykregulator',
          'Stop motoren, og se efter lækager ved filterhuset.',
          'Kontrollér returledningen for knæk og filteret efter føleren for tilstopning.',
          'Kontrolmål med manometer, og efterse derefter overstrømsventilen.',
        ],
      },
      {
        fmis: [13],
        en: [
          'The fuel pressure is outside the range that the control unit expects',
          'Change the fuel filters if due, and bleed the system.',
          'Compare the live value with a gauge at idle and under load.',
          'If they differ, check the sensor’s part number and 5 V supply.',
        ],
        da: [
          'Brændstoftrykket ligger uden for det, styreenheden forventer',
          'Skift brændstoffiltrene, hvis det er tid, og udluft anlægget.',
          'Sammenlign livedata med et manometer i tomgang og under belastning.',
          'Afviger de, så kontrollér følerens varenummer og 5 V-forsyning.',
        ],
      },
    ],
  },
  {
    names: [
      [95, 'Fuel filter restriction', 'Trykfald over brændstoffilter'],
      [16, 'Fuel pre-filter restriction', 'Trykfald over brændstofforfilter'],
    ],
    part: { en: 'the fuel filter pressure sensor', da: 'brændstoffilterets trykføler' },
    type: PRESSURE_SENSOR,
    location: 'engine',
    severity: 'low',
    fmisBySeverity: { high: [0], medium: [15, 16] },
    faults: [
      {
        fmis: ABOVE_NORMAL,
        en: [
          'A blocked fuel filter',
          'Drain the water separator and change the filters.',
          'Cut the old one open: black slime means diesel bug, wax means summer fuel.',
        ],
        da: [
          'Tilstoppet brændstoffilter',
          'Dræn vandudskilleren, og skift filtrene.',
          'Skær det gamle op: sort slim betyder dieselpest, paraffin betyder sommerdiesel.',
        ],
      },
    ],
  },
  {
    names: [
      [157, 'Fuel rail pressure', 'Railtryk'],
      [1349, 'Fuel rail 2 pressure', 'Railtryk 2'],
      [156, 'Timing rail pressure', 'Tryk i timing-rail'],
    ],
    part: { en: 'the rail pressure sensor', da: 'railtryksføleren' },
    type: ANALOG_SENSOR,
    location: 'engine',
    severity: 'medium',
    fmisBySeverity: { critical: [0], high: [1, 7, 15, 16, 17, 18] },
    precaution: PRECAUTIONS.fuelRail,
    faults: [
      {
        fmis: [7, ...BELOW_NORMAL],
        en: [
          'The high-pressure pump is starved, or fuel is leaking back',
          'Look for leaks. Never feel for them or loosen a pipe under pressure.',
          'Change the fuel filters, and check supply pressure and air in the fuel.',
          'Measure the return flow from the relief valve and each injector.',
          'Test the metering valve before suspecting the pump.',
        ],
        da: [
          'Højtrykspumpen mangler brændstof, eller der løber for meget retur',
          'Se efter lækager. Mærk aldrig efter dem, og løsn aldrig et rør under tryk.',
          'Skift brændstoffiltrene, og kontrollér fødetryk og luft i brændstoffet.',
          'Mål returmængden fra overtryksventilen og hver injektor.',
          'Test mængdeventilen, før pumpen mistænkes.',
        ],
      },
      {
        fmis: ABOVE_NORMAL,
        en: [
          'The pump’s metering valve is sticking open',
          'Stop the engine. Never loosen a pipe under pressure.',
          'Check the metering valve’s plug: most pumps deliver fully without current.',
          'Check the return line for kinks and the supply for air.',
          'Compare requested and actual pressure, then replace the valve if it overshoots.',
        ],
        da: [
          'Pumpens mængdeventil hænger åben',
          'Stop motoren. Løsn aldrig et rør under tryk.',
          'Kontrollér mængdeventilens stik: de fleste pumper giver fuld mængde uden strøm.',
          'Kontrollér returledningen for knæk og tilførslen for luft.',
          'Sammenlign ønsket og faktisk tryk, og skift ventilen, hvis trykket skyder over.',
        ],
      },
      {
        fmis: [...ERRATIC, ...DRIFTED],
        en: [
          'Air in the fuel or a drifting rail pressure sensor',
          'Some minutes after shutdown, the reading should be near zero.',
          '{inspection}',
          'Check the supply for air with a clear hose. Never loosen a pipe under pressure.',
        ],
        da: [
          'Luft i brændstoffet eller en railtryksføler, der måler skævt',
          'Nogle minutter efter motorstop skal værdien være tæt på nul.',
          '{inspection}',
          'Kontrollér tilførslen for luft med en klar slange. Løsn aldrig et rør under tryk.',
        ],
      },
    ],
  },
  {
    names: [
      [5585, 'Rail pressure while cranking', 'Railtryk under start'],
      [6653, 'Rail pressure at cold start', 'Railtryk ved koldstart'],
    ],
    part: { en: 'the rail pressure', da: 'railtrykket' },
    type: MONITOR,
    location: 'engine',
    severity: 'high',
    faults: [
      {
        fmis: [7, ...BELOW_NORMAL, CONDITION_PRESENT],
        en: [
          'Air in the fuel or return leakage keeps the rail pressure too low to start',
          'Check fuel level, batteries and cranking speed.',
          'Prime with the hand pump: if it then starts, look for an air leak on the suction side.',
          'Measure return flow from injectors and relief valve. Never loosen a pipe under pressure.',
        ],
        da: [
          'Luft i brændstoffet eller returlækage giver for lavt railtryk til start',
          'Kontrollér brændstofstand, batterier og startomdrejninger.',
          'Pump op med håndpumpen: starter den så, skal du lede efter falsk luft på sugesiden.',
          'Mål returmængden fra injektorer og overtryksventil. Løsn aldrig et rør under tryk.',
        ],
      },
    ],
  },
  {
    names: [[5442, 'Injection pressure, several cylinders', 'Indsprøjtningstryk, flere cylindre']],
    part: { en: 'the rail pressure', da: 'railtrykket' },
    type: MONITOR,
    location: 'engine',
    severity: 'high',
    faults: [UNSTABLE_RAIL_PRESSURE],
  },
  {
    names: [[5571, 'Rail pressure relief valve', 'Overtryksventil på rail']],
    part: { en: 'the rail’s pressure relief valve', da: 'overtryksventilen på railen' },
    type: SOLENOID,
    location: 'engine',
    severity: 'high',
    precaution: PRECAUTIONS.fuelRail,
    faults: [UNSTABLE_RAIL_PRESSURE],
  },
  {
    names: [[1239, 'Fuel leak', 'Brændstoflækage']],
    part: { en: 'the fuel leak sensor', da: 'lækageføleren' },
    type: SWITCH,
    location: 'engine',
    severity: 'high',
    precaution: PRECAUTIONS.fuelRail,
    faults: [
      {
        fmis: [2, 7, ...OUT_OF_RANGE, CONDITION_PRESENT],
        en: [
          'Fuel is leaking from the high-pressure system',
          'Stop the engine and look for wet pipes and unions. Never feel for a leak by hand.',
          'Check the engine oil for diesel.',
          'With nothing visible, measure return flow from injectors and relief valve.',
        ],
        da: [
          'Der lækker brændstof fra højtrykssystemet',
          'Stop motoren, og se efter våde rør og forskruninger. Mærk aldrig efter med hånden.',
          'Kontrollér motorolien for diesel.',
          'Er der intet at se, så mål returmængden fra injektorer og overtryksventil.',
        ],
      },
    ],
  },
  {
    names: [
      [97, 'Water in fuel', 'Vand i brændstof'],
      [6301, 'Water in fuel, sensor 2', 'Vand i brændstof, føler 2'],
    ],
    part: { en: 'the water-in-fuel sensor', da: 'vandføleren i brændstoffilteret' },
    type: SPECIAL_SENSOR,
    location: 'chassis',
    severity: 'low',
    fmisBySeverity: { high: [...ABOVE_NORMAL, 31] },
    faults: [
      {
        fmis: [...ABOVE_NORMAL, 31],
        en: [
          'Water has collected in the fuel filter',
          'Stop and drain the water separator into a glass until clean diesel runs.',
          'If water returns, drain the tank’s bottom and check filler cap and storage tank.',
          'If there was no water, clean the sensor’s pins and plug.',
        ],
        da: [
          'Der har samlet sig vand i brændstoffilteret',
          'Stands, og dræn vandudskilleren i et glas, til der kommer ren diesel.',
          'Kommer der vand igen, så dræn tankens bund, og kontrollér tankdæksel og lagertank.',
          'Var der intet vand, så rens følerens ben og stik.',
        ],
      },
      {
        fmis: [2, 3, 5],
        en: [
          'The plug under the water separator is off or corroded',
          'Drain the separator, since the warning is out of action.',
          'Check that the plug was refitted after the last filter change.',
          'Look for a wire broken at the plug, then try another sensor.',
        ],
        da: [
          'Stikket under vandudskilleren er faldet af eller irret',
          'Dræn vandudskilleren, da advarslen ikke virker.',
          'Kontrollér, at stikket blev sat på efter sidste filterskift.',
          'Se efter en knækket ledning ved stikket, og prøv derefter en anden føler.',
        ],
      },
      {
        fmis: [4, 6],
        en: [
          'Water in the plug or a chafed wire is shorting the water-in-fuel sensor',
          'Drain the separator, since the warning is out of action.',
          'Unplug the sensor under the filter and dry the plug. If the FMI changes to 3, the sensor is shorted.',
          'If not, measure the signal wire to ground.',
        ],
        da: [
          'Vand i stikket eller en gennemslidt ledning kortslutter vandføleren',
          'Dræn vandudskilleren, da advarslen ikke virker.',
          'Træk stikket under filteret, og tør det. Skifter FMI til 3, er føleren kortsluttet.',
          'Mål ellers signalledningen til stel.',
        ],
      },
    ],
  },
  {
    names: [
      [96, 'Fuel level', 'Brændstofstand'],
      [38, 'Fuel level, tank 2', 'Brændstofstand, tank 2'],
      [829, 'Fuel level sensor, left', 'Tankføler, venstre'],
      [830, 'Fuel level sensor, right', 'Tankføler, højre'],
    ],
    part: { en: 'the fuel tank sender', da: 'tankføleren' },
    type: LEVEL_SENSOR,
    location: 'chassis',
    severity: 'low',
    faults: [
      {
        fmis: [3, 5],
        en: [
          'A broken wire or worn track at the fuel tank sender',
          'Dip the tank, since the gauge cannot be trusted.',
          'Check the plug and ground wire on top of the tank.',
          'Measure the sender’s resistance through the float’s travel: it must have no gaps.',
        ],
        da: [
          'Knækket ledning eller slidt modstandsbane ved tankføleren',
          'Pejl tanken, da måleren ikke er til at stole på.',
          'Kontrollér stik og stelledning oven på tanken.',
          'Mål tankfølerens modstand gennem hele svømmerens vandring: der må ikke være udfald.',
        ],
      },
      {
        fmis: BELOW_NORMAL,
        en: [
          'The fuel tank is nearly empty',
          'Dip the tank and refuel before the system draws air.',
          'With twin tanks, check that the balance line and vents are open.',
        ],
        da: [
          'Brændstoftanken er næsten tom',
          'Pejl tanken, og tank op, før anlægget suger luft.',
          'Kontrollér ved to tanke, at forbindelsesrør og udluftninger er åbne.',
        ],
      },
      {
        fmis: NETWORK,
        en: [
          'The unit that reads the fuel sender is not sending the level',
          'See whether the gauge and other instruments work.',
          'Read the codes of the instrument cluster or body controller, and check its fuse.',
        ],
        da: [
          'Den enhed, der aflæser tankføleren, sender ikke brændstofstanden',
          'Se, om brændstofmåleren og de andre instrumenter virker.',
          'Udlæs koder i kombiinstrument eller chassismodul, og kontrollér sikringen.',
        ],
      },
    ],
  },
  {
    names: [[174, 'Fuel temperature', 'Brændstoftemperatur']],
    part: { en: 'the fuel temperature sensor', da: 'brændstoftemperaturføleren' },
    type: TEMPERATURE_SENSOR,
    location: 'engine',
    severity: 'low',
    fmisBySeverity: { high: [0], medium: [15, 16] },
    faults: [
      {
        fmis: ABOVE_NORMAL,
        en: [
          'Hot return fuel is heating a low tank',
          'Fill the tank and clean the fuel cooler.',
          'Check that the fuel heater switches off, then measure injector return flow.',
        ],
        da: [
          'Varmt returbrændstof opvarmer en næsten tom tank',
          'Fyld tanken, og rens brændstofkøleren.',
          'Kontrollér, at brændstofvarmeren slår fra, og mål injektorernes returmængde.',
        ],
      },
    ],
  },
  {
    names: [
      ...nameCylinders(651, 16, 'Injector', 'Injektor'),
      [3663, 'Injector, cylinder 5, second actuator', 'Injektor, cylinder 5, anden aktuator'],
    ],
    part: { en: 'the injector', da: 'injektoren' },
    type: INJECTOR,
    location: 'engine',
    severity: 'medium',
    faults: [
      {
        en: [
          'The injector is sticking or delivering the wrong amount',
          'Run a cylinder cut-out test and read the correction values.',
          'Measure its return flow against the others. Never loosen a pipe under pressure.',
          'Check valve clearance and compression before replacing it, and enter the new trim code.',
        ],
        da: [
          'Injektoren hænger eller leverer forkert mængde',
          'Kør en cylinderfrakoblingstest, og aflæs korrektionsværdierne.',
          'Sammenlign returmængden med de andre injektorers. Løsn aldrig et rør under tryk.',
          'Kontrollér ventilspillerum og kompression før udskiftning, og indtast den nye kalibreringskode.',
        ],
      },
    ],
  },
  {
    names: [
      [2797, 'Injector group 1', 'Injektorgruppe 1'],
      [2798, 'Injector group 2', 'Injektorgruppe 2'],
    ],
    part: { en: 'the injector group', da: 'injektorgruppen' },
    type: INJECTOR,
    location: 'engine',
    severity: 'high',
    faults: [
      {
        fmis: CIRCUIT,
        en: [
          'One shorted injector or wire is shutting down its whole group',
          'Switch off the ignition first: injectors run on dangerous voltage.',
          'Look for chafed wires under the valve cover.',
          'Measure each injector in the group to ground and compare their resistances.',
        ],
        da: [
          'Én kortsluttet injektor eller ledning lukker hele gruppen ned',
          'Slå først tændingen fra: injektorer arbejder med farlig spænding.',
          'Se efter gennemslidte ledninger under ventildækslet.',
          'Mål hver injektor i gruppen til stel, og sammenlign modstandene.',
        ],
      },
    ],
  },
  {
    names: [...nameCylinders(1323, 6, 'Misfire', 'Udsætter')],
    part: { en: 'the combustion', da: 'forbrændingen' },
    type: MONITOR,
    location: 'engine',
    severity: 'medium',
    faults: [
      {
        en: [
          'A weak injector or low compression',
          'Confirm with a cylinder cut-out test.',
          'Run a relative compression test and check valve clearance.',
          'With the rail pressure at zero, swap the injector, or coil and plug on a gas engine, and see whether the misfire follows.',
        ],
        da: [
          'Svag injektor eller lav kompression',
          'Kør en cylinderfrakoblingstest for at bekræfte fejlen.',
          'Kør en relativ kompressionstest, og kontrollér ventilspillerum.',
          'Flyt injektoren med trykløst rail, eller spole og tændrør på en gasmotor, og se, om udsætteren følger med.',
        ],
      },
    ],
  },
  {
    names: [
      [1322, 'Misfire, several cylinders', 'Udsætter på flere cylindre'],
      [5357, 'Injection quantity, several cylinders', 'Indsprøjtningsmængde, flere cylindre'],
      [5395, 'Idle fuel quantity', 'Brændstofmængde i tomgang'],
    ],
    part: { en: 'the combustion', da: 'forbrændingen' },
    type: MONITOR,
    location: 'engine',
    severity: 'medium',
    faults: [
      {
        en: [
          'Air, poor fuel or worn injectors upset the fuelling',
          'Take a fuel sample and check the filters and for air in the supply.',
          'Check the injectors’ trim codes and correction values with the engine warm and unloaded.',
          'Run the cut-out and return flow tests. Never loosen a pipe under pressure.',
        ],
        da: [
          'Luft, dårligt brændstof eller slidte injektorer forstyrrer indsprøjtningen',
          'Tag en brændstofprøve, og kontrollér filtre og luft i tilførslen.',
          'Kontrollér injektorernes kalibreringskoder og korrektionsværdier med varm, ubelastet motor.',
          'Kør frakoblingstest og returmængdetest. Løsn aldrig et rør under tryk.',
        ],
      },
    ],
  },
  {
    names: [
      [1347, 'High-pressure pump valve 1', 'Ventil 1 på højtrykspumpe'],
      [1348, 'High-pressure pump valve 2', 'Ventil 2 på højtrykspumpe'],
      [633, 'Fuel metering actuator', 'Mængdeventil til brændstof'],
    ],
    part: { en: 'the fuel metering valve', da: 'mængdeventilen' },
    type: SOLENOID,
    location: 'engine',
    severity: 'high',
    precaution: PRECAUTIONS.fuelRail,
    faults: [
      {
        en: [
          'Dirt or wear is making the fuel metering valve stick',
          'Check the fuel filters and supply pressure.',
          'Compare requested and actual rail pressure at idle: it should not hunt.',
          'With the pressure released, remove the valve. Metal particles mean that the pump is failing.',
        ],
        da: [
          'Snavs eller slid får mængdeventilen til at hænge',
          'Kontrollér brændstoffiltre og fødetryk.',
          'Sammenlign ønsket og faktisk railtryk i tomgang: det må ikke pendle.',
          'Afmontér ventilen med trykket taget af. Metalspåner betyder, at pumpen er ved at svigte.',
        ],
      },
      {
        fmis: [3, 5],
        en: [
          'The circuit to the valve on the high-pressure pump is open',
          'Avoid running the engine: the pump may go to full pressure.',
          'Check the plug on the pump for loose pins and wires broken by vibration.',
          'Measure the coil and both wires to the control unit.',
        ],
        da: [
          'Kredsløbet til ventilen på højtrykspumpen er afbrudt',
          'Undgå at lade motoren gå: pumpen kan gå på fuldt tryk.',
          'Kontrollér stikket på pumpen for løse ben og ledninger, der er rystet over.',
          'Mål spolen og begge ledninger til styreenheden.',
        ],
      },
    ],
  },
  {
    names: [[632, 'Fuel shutoff valve', 'Brændstofstopventil']],
    part: { en: 'the fuel shutoff valve', da: 'brændstofstopventilen' },
    type: SOLENOID,
    location: 'engine',
    severity: 'high',
    faults: [
      {
        fmis: [2, 7, CONDITION_PRESENT],
        en: [
          'The fuel shutoff valve is stuck',
          'Make sure that the engine can be stopped another way before starting it.',
          'Listen for a click at ignition on and off, and measure its voltage while cranking.',
          'Inspect plunger and seat for dirt.',
        ],
        da: [
          'Brændstofstopventilen hænger',
          'Sørg for, at motoren kan stoppes på anden måde, før den startes.',
          'Lyt efter et klik ved tænding til og fra, og mål spændingen under start.',
          'Efterse stempel og sæde for snavs.',
        ],
      },
      {
        fmis: [4],
        en: [
          'The shutoff valve’s feed is shorted, so the engine may stall or not start',
          'Check that the terminal on the valve is tight and clear of metal.',
          'Remove any extra equipment wired to that terminal.',
          'Measure the coil, and the feed wire to ground.',
        ],
        da: [
          'Stopventilens forsyning er kortsluttet, så motoren kan gå i stå eller ikke starte',
          'Kontrollér, at klemmen på ventilen er fast og fri af metal.',
          'Fjern ekstraudstyr, der er koblet på den klemme.',
          'Mål spolen, og mål forsyningsledningen til stel.',
        ],
      },
    ],
  },
  {
    names: [[638, 'Fuel rack actuator', 'Aktuator til reguleringsstang']],
    part: { en: 'the fuel rack actuator', da: 'reguleringsstangens aktuator' },
    type: ACTUATOR,
    location: 'engine',
    severity: 'high',
    fmisBySeverity: { critical: [7] },
    faults: [
      {
        en: [
          'The injection pump’s rack is sticking, so the engine can run away',
          'Do not start without a way to shut off air or fuel.',
          'Compare requested and actual rack position with the engine stopped.',
          'Check that the rack slides freely. If not, send the pump to a diesel shop.',
        ],
        da: [
          'Indsprøjtningspumpens reguleringsstang hænger, så motoren kan løbe løbsk',
          'Start ikke uden mulighed for at lukke for luft eller brændstof.',
          'Sammenlign ønsket og faktisk stangposition med standset motor.',
          'Kontrollér, at stangen glider frit. Ellers skal pumpen på dieselværksted.',
        ],
      },
    ],
  },
  {
    names: [
      [733, 'Fuel rack position sensor', 'Positionsføler på reguleringsstang'],
      [1210, 'Fuel rack position', 'Reguleringsstangens position'],
    ],
    part: { en: 'the rack position sensor', da: 'reguleringsstangens positionsføler' },
    type: POSITION_SENSOR,
    location: 'engine',
    severity: 'high',
    faults: [
      {
        fmis: [7],
        en: [
          'The fuel rack does not reach its commanded position',
          'Do not start without a way to shut off air or fuel.',
          'Check the pump’s plug, and that the rack slides freely from stop to full.',
        ],
        da: [
          'Reguleringsstangen når ikke den ønskede position',
          'Start ikke uden mulighed for at lukke for luft eller brændstof.',
          'Kontrollér pumpens stik, og at stangen glider frit fra stop til fuld.',
        ],
      },
    ],
  },
  {
    names: [[635, 'Injection timing actuator', 'Indsprøjtningsforstiller']],
    part: { en: 'the injection timing actuator', da: 'indsprøjtningsforstilleren' },
    type: ACTUATOR,
    location: 'engine',
    severity: 'medium',
    faults: [
      {
        en: [
          'Low pump pressure or a sticking piston keeps the timing off target',
          'Check the fuel filter and supply pressure.',
          'Compare requested and actual timing, then check the pump’s static timing.',
        ],
        da: [
          'Lavt pumpetryk eller et hængende stempel giver forkert indsprøjtningstidspunkt',
          'Kontrollér brændstoffilter og fødetryk.',
          'Sammenlign ønsket og faktisk tidspunkt, og kontrollér pumpens grundindstilling.',
        ],
      },
    ],
  },
  {
    names: [[1075, 'Electric lift pump', 'Elektrisk fødepumpe']],
    part: { en: 'the electric lift pump', da: 'den elektriske fødepumpe' },
    type: ACTUATOR,
    location: 'chassis',
    severity: 'medium',
    faults: [
      {
        fmis: [2, 7, ...BELOW_NORMAL, CONDITION_PRESENT],
        en: [
          'The lift pump is worn or its inlet is blocked',
          'Listen for the pump at ignition on.',
          'Check the pre-filter, then measure the pump’s pressure and voltage under load.',
        ],
        da: [
          'Fødepumpen er slidt, eller indløbet er stoppet',
          'Lyt efter pumpen, når tændingen slås til.',
          'Kontrollér forfilteret, og mål pumpens tryk og spænding under belastning.',
        ],
      },
      {
        fmis: [3, 5],
        en: [
          'The lift pump’s circuit is open, so the engine primes slowly',
          'Listen for the pump at ignition on, and check its fuse and plug.',
          'Measure voltage at the pump while it is commanded on.',
          'With voltage and ground present but no sound, replace the pump.',
        ],
        da: [
          'Fødepumpens kredsløb er afbrudt, så motoren er længe om at få brændstof',
          'Lyt efter pumpen ved tænding, og kontrollér sikring og stik.',
          'Mål spændingen ved pumpen, mens den er aktiveret.',
          'Er der spænding og stel, men ingen lyd, så skift pumpen.',
        ],
      },
    ],
  },
  {
    names: [[1657, 'Injector needle lift sensor', 'Nåleløftføler']],
    part: { en: 'the needle lift sensor', da: 'nåleløftføleren' },
    type: SPECIAL_SENSOR,
    location: 'engine',
    severity: 'medium',
    faults: [
      {
        fmis: [...ERRATIC, ...CIRCUIT],
        en: [
          'The sensing injector gives no clean start-of-injection signal',
          'Check the fuel filter and bleed the system.',
          'Measure the sensor’s coil, then have the injector’s opening pressure tested.',
        ],
        da: [
          'Følerdysen giver ikke et rent signal for indsprøjtningsstart',
          'Kontrollér brændstoffilteret, og udluft anlægget.',
          'Mål følerens spole, og få dysens åbningstryk testet.',
        ],
      },
    ],
  },
  {
    names: [[679, 'Injection control pressure regulator', 'Regulator for indsprøjtningstryk']],
    part: { en: 'the injection pressure regulator', da: 'indsprøjtningstrykregulatoren' },
    type: SOLENOID,
    location: 'engine',
    severity: 'medium',
    precaution: PRECAUTIONS.fuelRail,
    faults: [
      {
        en: [
          'Dirt or air is making the injection pressure regulator stick or hunt',
          'Check the fuel filters or, on oil-driven injectors, the engine oil’s level and age.',
          'Compare requested and actual pressure. With it released, inspect the regulator’s screen and O-rings.',
        ],
        da: [
          'Snavs eller luft får indsprøjtningstrykkets regulator til at hænge eller pendle',
          'Kontrollér brændstoffiltrene eller, ved oliestyrede injektorer, motoroliens stand og alder.',
          'Sammenlign ønsket og faktisk tryk. Tag trykket af, og efterse regulatorens si og O-ringe.',
        ],
      },
    ],
  },
  {
    names: [
      [1442, 'Fuel valve 1 position', 'Position for brændstofventil 1'],
      [1443, 'Fuel valve 2 position', 'Position for brændstofventil 2'],
      [5380, 'Fuel valve 1', 'Brændstofventil 1'],
    ],
    part: { en: 'the gas control valve', da: 'gasreguleringsventilen' },
    type: BUS_DEVICE,
    location: 'engine',
    severity: 'medium',
    fmisBySeverity: { high: [7] },
    precaution: PRECAUTIONS.gas,
    faults: [
      {
        fmis: [2, 7, 10, ...OUT_OF_RANGE, CONDITION_PRESENT],
        en: [
          'The gas control valve is sticking or has the wrong supply pressure',
          'Ventilate and check for gas leaks before other work.',
          'Check the gas filter and regulator pressure.',
          'Compare the valve’s requested and actual position.',
        ],
        da: [
          'Gasreguleringsventilen hænger eller får forkert forsyningstryk',
          'Luft ud, og søg efter gaslækager før andet arbejde.',
          'Kontrollér gasfilter og regulatortryk.',
          'Sammenlign ventilens ønskede og faktiske position.',
        ],
      },
    ],
  },
  {
    names: [[164, 'Injection control pressure', 'Indsprøjtningstryk (rail eller styreolie)']],
    part: { en: 'the injection control pressure sensor', da: 'indsprøjtningstryksføleren' },
    type: ANALOG_SENSOR,
    location: 'engine',
    severity: 'medium',
    fmisBySeverity: { high: OUT_OF_RANGE },
    precaution: PRECAUTIONS.fuelRail,
    faults: [
      {
        fmis: [7, ...OUT_OF_RANGE],
        en: [
          'A sticking regulator or a leak in the high-pressure system that feeds the injectors',
          'Find out whether the value is rail fuel or, on oil-driven injectors, engine oil. Never loosen a pipe under pressure.',
          'Check the fuel filters and air in the fuel, or the oil’s level and foam.',
          'Compare requested and actual pressure, then test the regulator and the injectors’ leakage.',
        ],
        da: [
          'Hængende regulator eller lækage i højtrykssystemet til injektorerne',
          'Afklar, om værdien er railtryk eller olietryk til oliestyrede injektorer. Løsn aldrig et rør under tryk.',
          'Kontrollér brændstoffiltre og luft i brændstoffet eller oliestand og skum i olien.',
          'Sammenlign ønsket og faktisk tryk, og test derefter regulatoren og injektorernes lækage.',
        ],
      },
    ],
  },
];
