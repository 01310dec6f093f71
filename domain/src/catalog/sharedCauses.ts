import { type AdviceTemplate } from './types';

export const SHARED_CAUSES = {
  coolantLoss: {
    en: [
      'Coolant loss is making the engine overheat',
      'Stop the engine and let it cool before opening the cap.',
      'Top up and pressure-test. Look at hoses, radiator and water pump.',
      'With no outside leak, look for coolant in the EGR cooler and the oil.',
    ],
    da: [
      'Tab af kølervæske får motoren til at overophede',
      'Stop motoren, og lad den køle af, før dækslet åbnes.',
      'Fyld op, og trykprøv. Se på slanger, køler og vandpumpe.',
      'Er der ingen ydre lækage, så se efter kølervæske i EGR-køleren og olien.',
    ],
  },
  overheatedOil: {
    en: [
      'Overheated or diluted oil that can no longer hold pressure',
      'Stop the engine. Check the oil level and smell the dipstick for diesel.',
      'Once cool, check coolant level, radiator, fan and belt.',
      'Measure oil pressure with a mechanical gauge before going back to work.',
    ],
    da: [
      'Overophedet eller fortyndet olie, der ikke kan holde trykket',
      'Stop motoren. Kontrollér oliestanden, og lugt efter diesel på pinden.',
      'Kontrollér kølervæskestand, køler, ventilator og rem, når motoren er kold.',
      'Mål olietrykket med manometer, før der køres videre.',
    ],
  },
  lowSupplyVoltage: {
    en: [
      'Low supply voltage is setting the other codes',
      'Clean and tighten battery terminals, main switch and ground straps.',
      'Load-test each battery and measure charging voltage: about 14 V or 28 V.',
      'Clear all codes, drive, and work only on those that return.',
    ],
    da: [
      'Lav forsyningsspænding udløser de andre koder',
      'Rens og spænd batteripoler, hovedafbryder og stelforbindelser.',
      'Belastningstest hvert batteri, og mål ladespændingen: ca. 14 V eller 28 V.',
      'Slet alle koder, kør en tur, og arbejd kun videre med dem, der kommer igen.',
    ],
  },
  sensorSupply: {
    en: [
      'One sensor or wire is upsetting a shared 5 V supply',
      'Measure the 5 V supply at one of the sensors that has a code.',
      'Unplug the sensors on that supply one by one until 5 V returns.',
      'If it does not return, look for a chafed supply wire.',
    ],
    da: [
      'Én føler eller ledning forstyrrer en fælles 5 V-forsyning',
      'Mål 5 V-forsyningen ved en af de følere, der har en kode.',
      'Træk stikkene til følerne på den forsyning ét ad gangen, til de 5 V er tilbage.',
      'Kommer de ikke tilbage, så led efter en gennemslidt forsyningsledning.',
    ],
  },
  injectorHarness: {
    en: [
      'One fault in the injector harness, or one shorted injector, is affecting several cylinders',
      'Switch off the ignition first: injectors run on dangerous voltage.',
      'Check the valve cover pass-through plug for oil, and the wires under the cover for chafing.',
      'Measure each injector to ground: one short can shut down its whole group.',
    ],
    da: [
      'Én fejl i injektorledningsnettet eller én kortsluttet injektor rammer flere cylindre',
      'Slå først tændingen fra: injektorer arbejder med farlig spænding.',
      'Se efter olie i ventildækslets gennemføringsstik og gennemslidte ledninger under dækslet.',
      'Mål hver injektor til stel: én kortslutning kan lukke hele gruppen ned.',
    ],
  },
  defTankUnit: {
    en: [
      'The combined sensor unit in the DEF tank has failed or lost its connection',
      'Check its fuse, and its plug for DEF crystals and green pins.',
      'Measure supply, ground and CAN at the tank.',
      'If all are sound, replace the unit: it measures level, temperature and quality.',
    ],
    da: [
      'Den samlede følerenhed i AdBlue-tanken er defekt eller har mistet forbindelsen',
      'Kontrollér sikringen, og se efter AdBlue-krystaller og irrede ben i stikket.',
      'Mål forsyning, stel og CAN ved tanken.',
      'Er alt i orden, så skift enheden: den måler stand, temperatur og kvalitet.',
    ],
  },
  aftertreatmentNetwork: {
    en: [
      'The aftertreatment sensors have lost their shared supply or CAN bus',
      'Check the aftertreatment fuse and relay.',
      'Open the main aftertreatment plug on the frame and look for water.',
      'With power off, measure CAN-H to CAN-L there: about 60 Ω.',
      'Unplug the sensors one by one: a shorted one silences the rest.',
    ],
    da: [
      'Efterbehandlingens følere har mistet fælles forsyning eller CAN-bus',
      'Kontrollér sikring og relæ til efterbehandlingen.',
      'Åbn efterbehandlingens samlestik på rammen, og se efter vand.',
      'Mål dér mellem CAN-H og CAN-L med strømmen afbrudt: ca. 60 Ω.',
      'Træk følernes stik ét ad gangen: én kortsluttet føler kan lægge resten ned.',
    ],
  },
  network: {
    en: [
      'One CAN bus fault is cutting off several signals',
      'Scan all control units. Check fuse and ground of those that do not answer.',
      'With power off, measure CAN-H to CAN-L: 60 Ω is right, 120 Ω is a break.',
      'Disconnect retrofitted equipment, then one unit at a time, until the bus recovers.',
    ],
    da: [
      'Én fejl på CAN-bussen afbryder flere signaler',
      'Scan alle styreenheder. Kontrollér sikring og stel til dem, der ikke svarer.',
      'Mål mellem CAN-H og CAN-L med strømmen afbrudt: 60 Ω er rigtigt, 120 Ω er et brud.',
      'Frakobl eftermonteret udstyr og derefter én enhed ad gangen, til bussen virker.',
    ],
  },
} satisfies Record<string, AdviceTemplate>;
