import { MONITOR } from '../componentTypes/electronics';
import { ACTUATOR } from '../componentTypes/outputs';
import { LEVEL_SENSOR, PRESSURE_SENSOR, SPEED_SENSOR, TEMPERATURE_SENSOR } from '../componentTypes/sensors';
import { ABOVE_NORMAL, BELOW_NORMAL, CONDITION_PRESENT, OUT_OF_RANGE } from '../failureModes';
import { PRECAUTIONS } from '../precautions';
import { type Component, type Fault } from '../types';

const LEAKING_THERMOSTAT: Fault = {
  fmis: [7, ...BELOW_NORMAL, CONDITION_PRESENT],
  en: [
    'The engine warms up too slowly because the thermostat leaks past',
    'From cold, follow the top hose with an infrared thermometer: it should stay cool until the engine nears 80 °C.',
    'Check that the fan disengages.',
    'Test the thermostat in hot water and inspect its seal.',
  ],
  da: [
    'Motoren er for længe om at blive varm, fordi termostaten er utæt',
    'Følg den øverste slange med infrarødt termometer fra koldstart: den skal være kølig, til motoren er ca. 80 °C.',
    'Kontrollér, at ventilatoren kobler fra.',
    'Test termostaten i varmt vand, og efterse pakningen.',
  ],
};

const STICKING_THERMOSTAT: Fault = {
  fmis: ABOVE_NORMAL,
  en: [
    'The thermostat opens too late or not fully',
    'Let the engine cool, then check coolant level and radiator.',
    'Test the thermostat in hot water against its stamped temperature.',
  ],
  da: [
    'Termostaten åbner for sent eller ikke helt',
    'Lad motoren køle af, og kontrollér kølervæskestand og køler.',
    'Test termostaten i varmt vand: den skal åbne ved den påstemplede temperatur.',
  ],
};

export const COOLING: readonly Component[] = [
  {
    names: [[110, 'Coolant temperature', 'Kølervæsketemperatur']],
    part: { en: 'the coolant temperature sensor', da: 'kølervæsketemperaturføleren' },
    type: TEMPERATURE_SENSOR,
    location: 'engine',
    severity: 'medium',
    fmisBySeverity: { critical: [0], high: [15, 16], low: BELOW_NORMAL },
    precaution: PRECAUTIONS.coolant,
    faults: [
      {
        fmis: ABOVE_NORMAL,
        en: [
          'Overheating from low coolant or a clogged radiator',
          'Take the load off and stop. Never open the cap while hot.',
          'Once cool, check the coolant level and look for leaks.',
          'Clean between radiator and charge air cooler, and check belt and fan.',
          'Test the thermostat: the top hose must turn hot when it opens.',
        ],
        da: [
          'Overophedning på grund af for lidt kølervæske eller stoppet køler',
          'Tag belastningen af, og stands. Åbn aldrig dækslet på en varm motor.',
          'Kontrollér kølervæskestanden, og se efter lækager, når motoren er kold.',
          'Rens mellem køler og ladeluftkøler, og kontrollér rem og ventilator.',
          'Test termostaten: den øverste slange skal blive varm, når den åbner.',
        ],
      },
      {
        fmis: ABOVE_NORMAL,
        en: [
          'A worn water pump or combustion gas in the coolant',
          'Open the cap with the engine cold, then start it, look for steady bubbles and do a CO₂ test.',
          'Check the water pump for play, leaks and a loose impeller.',
        ],
        da: [
          'Slidt vandpumpe eller forbrændingsgas i kølervæsken',
          'Tag dækslet af med kold motor, start, se efter vedvarende bobler, og lav en CO₂-test.',
          'Kontrollér vandpumpen for slør, lækage og løst pumpehjul.',
        ],
      },
      {
        fmis: BELOW_NORMAL,
        en: [
          'The thermostat is stuck open',
          'From cold, follow the top hose with an infrared thermometer: it should stay cool until the engine nears 80 °C.',
          'Check that the fan does not run all the time.',
          'Compare the live value with a thermometer on the thermostat housing.',
        ],
        da: [
          'Termostaten hænger åben',
          'Følg den øverste slange med infrarødt termometer fra koldstart: den skal være kølig, til motoren er ca. 80 °C.',
          'Kontrollér, at ventilatoren ikke trækker hele tiden.',
          'Sammenlign livedata med et termometer på termostathuset.',
        ],
      },
    ],
  },
  {
    names: [[111, 'Coolant level', 'Kølervæskestand']],
    part: { en: 'the coolant level sensor', da: 'kølervæskestandsføleren' },
    type: LEVEL_SENSOR,
    location: 'engine',
    severity: 'low',
    fmisBySeverity: { critical: [1], high: [17, 18] },
    precaution: PRECAUTIONS.coolant,
    faults: [
      {
        fmis: BELOW_NORMAL,
        en: [
          'Coolant is being lost through a leak',
          'Stop and let the engine cool. Check the expansion tank and top up.',
          'Pressure-test system and cap. Look at hoses, radiator and water pump.',
          'With no outside leak, look for coolant in the EGR cooler and the oil.',
          'If the level is right, clean the level sensor.',
        ],
        da: [
          'Kølervæske forsvinder gennem en lækage',
          'Stands, og lad motoren køle af. Kontrollér ekspansionsbeholderen, og fyld op.',
          'Trykprøv system og dæksel. Se på slanger, køler og vandpumpe.',
          'Er der ingen ydre lækage, så se efter kølervæske i EGR-køleren og olien.',
          'Er standen rigtig, så rens niveauføleren.',
        ],
      },
      {
        fmis: [3, 5],
        en: [
          'A loose or corroded plug at the expansion tank’s level sensor',
          'Check the coolant level with the engine cold: the low-level warning is out of action.',
          'Open the plug on the tank and look for coolant and green pins.',
          'Measure voltage and ground in the plug. If both are there, replace the sensor.',
        ],
        da: [
          'Løst eller irret stik ved ekspansionsbeholderens niveauføler',
          'Kontrollér kølervæskestanden med kold motor: advarslen for lav stand virker ikke.',
          'Åbn stikket på beholderen, og se efter kølervæske og irrede ben.',
          'Mål spænding og stel i stikket. Er begge der, så skift føleren.',
        ],
      },
    ],
  },
  {
    names: [[109, 'Coolant pressure', 'Kølervæsketryk']],
    part: { en: 'the coolant pressure sensor', da: 'kølervæsketryksføleren' },
    type: PRESSURE_SENSOR,
    location: 'engine',
    severity: 'medium',
    fmisBySeverity: { critical: [1], high: [17, 18, 0] },
    precaution: PRECAUTIONS.coolant,
    faults: [
      {
        fmis: BELOW_NORMAL,
        en: [
          'Low coolant or a water pump that is not pumping',
          'Stop and let the engine cool, then check the level.',
          'Check the belt and the water pump.',
          'Pressure-test system and cap.',
        ],
        da: [
          'For lidt kølervæske eller en vandpumpe, der ikke pumper',
          'Stands, lad motoren køle af, og kontrollér standen.',
          'Kontrollér rem og vandpumpe.',
          'Trykprøv system og dæksel.',
        ],
      },
      {
        fmis: ABOVE_NORMAL,
        en: [
          'Combustion gas or compressor air is pressurising the coolant',
          'With the engine cold, test the cap’s opening pressure.',
          'Do a CO₂ test, and isolate the air compressor and EGR cooler in turn.',
        ],
        da: [
          'Forbrændingsgas eller kompressorluft sætter kølesystemet under tryk',
          'Test dækslets åbningstryk med kold motor.',
          'Lav en CO₂-test, og afblænd kompressor og EGR-køler på skift.',
        ],
      },
    ],
  },
  {
    names: [[3060, 'Cooling system monitor', 'Overvågning af kølesystem']],
    part: { en: 'the cooling system', da: 'kølesystemet' },
    type: MONITOR,
    location: 'engine',
    severity: 'low',
    fmisBySeverity: { high: [0, 16] },
    faults: [LEAKING_THERMOSTAT, STICKING_THERMOSTAT],
  },
  {
    names: [[1659, 'Coolant thermostat', 'Kølervæsketermostat']],
    part: { en: 'the electrically controlled thermostat', da: 'den elstyrede termostat' },
    type: ACTUATOR,
    location: 'engine',
    severity: 'low',
    fmisBySeverity: { high: [0, 16] },
    precaution: PRECAUTIONS.coolant,
    faults: [LEAKING_THERMOSTAT, STICKING_THERMOSTAT],
  },
  {
    names: [
      [647, 'Fan clutch', 'Ventilatorkobling'],
      [5484, 'Fan clutch 2', 'Ventilatorkobling 2'],
      [1071, 'Fan drive', 'Ventilatordrev'],
      [986, 'Requested fan speed', 'Ønsket ventilatorhastighed'],
    ],
    part: { en: 'the fan clutch', da: 'ventilatorkoblingen' },
    type: ACTUATOR,
    location: 'engine',
    severity: 'medium',
    precaution: PRECAUTIONS.fan,
    faults: [
      {
        en: [
          'The fan drive does not follow its command',
          'With the engine off, check belt, blades and hub, and look for fluid or air leaks.',
          'Command full fan and compare requested with actual speed.',
        ],
        da: [
          'Ventilatordrevet følger ikke styringen',
          'Kontrollér rem, vinger og nav med standset motor, og se efter væske- eller luftlækage.',
          'Sæt ventilatoren på fuld hastighed med testeren, og sammenlign ønsket og faktisk hastighed.',
        ],
      },
      {
        fmis: [3, 5],
        en: [
          'The fan clutch cable is broken or its coil is open',
          'With the engine off, see whether the blades have caught the cable.',
          'Measure the coil: infinite resistance means that it is burnt out.',
          'Measure the control wire for a break and stray voltage. Most fans run at full speed meanwhile.',
        ],
        da: [
          'Ventilatorkoblingens kabel er knækket, eller spolen er afbrudt',
          'Se med standset motor, om vingerne har ramt kablet.',
          'Mål spolen: uendelig modstand betyder, at den er brændt over.',
          'Mål styreledningen for brud og fremmed spænding. De fleste ventilatorer kører imens for fuld kraft.',
        ],
      },
    ],
  },
  {
    names: [[1639, 'Fan speed', 'Ventilatorhastighed']],
    part: { en: 'the fan speed sensor', da: 'ventilatorens omdrejningsføler' },
    type: SPEED_SENSOR,
    location: 'engine',
    severity: 'medium',
    precaution: PRECAUTIONS.fan,
    faults: [
      {
        fmis: [2, 7, ...OUT_OF_RANGE],
        en: [
          'The fan clutch is slipping or locked',
          'With the engine off, turn the fan by hand and look for leaked silicone oil.',
          'Command the fan off and fully on, and compare requested with actual speed.',
        ],
        da: [
          'Ventilatorkoblingen glider eller sidder fast',
          'Drej ventilatoren med hånden ved standset motor, og se efter udsivet silikoneolie.',
          'Slå ventilatoren fra og helt til med testeren, og sammenlign ønsket og faktisk hastighed.',
        ],
      },
    ],
  },
  {
    names: [
      [3605, 'Coolant pump control', 'Styring af vandpumpe'],
      [4814, 'Coolant pump command', 'Styresignal til vandpumpe'],
    ],
    part: { en: 'the coolant pump drive', da: 'vandpumpens drev' },
    type: ACTUATOR,
    location: 'engine',
    severity: 'medium',
    fmisBySeverity: { high: [7] },
    precaution: PRECAUTIONS.coolant,
    faults: [
      {
        fmis: [2, 7, ...BELOW_NORMAL, CONDITION_PRESENT],
        en: [
          'The variable coolant pump does not reach its commanded speed',
          'With the engine stopped and cool, check coolant level, belt and tensioner.',
          'Command full pump speed and compare with the actual speed.',
          'Check the pump for play and leaks.',
        ],
        da: [
          'Den regulerede vandpumpe når ikke den ønskede hastighed',
          'Kontrollér kølervæskestand, rem og strammer med standset, kold motor.',
          'Aktivér fuld pumpehastighed, og sammenlign med den faktiske.',
          'Kontrollér pumpen for slør og lækage.',
        ],
      },
    ],
  },
];
