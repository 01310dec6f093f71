import { BUS_DEVICE, DERATE, MONITOR } from '../componentTypes/electronics';
import { TEMPERATURE_SENSOR } from '../componentTypes/sensors';
import {
  ABOVE_NORMAL,
  BELOW_NORMAL,
  CONDITION_PRESENT,
  ERRATIC,
  OUT_OF_RANGE,
  UNSPECIFIC,
} from '../failureModes';
import { type Component, type Fault } from '../types';

const OXYGEN_SIGNAL_FAULT: Fault = {
  fmis: [2, 10, ...OUT_OF_RANGE, 20, 21],
  en: [
    'An exhaust leak or ageing distorts the oxygen signal of {part}',
    'Check that the sensor is tight, and look for leaks near it.',
    'Read oxygen during engine braking with a hot exhaust: it should be close to 21 %.',
    'If it is not, and the supply is sound, replace the sensor.',
  ],
  da: [
    'En utæthed eller ælde giver forkert iltsignal fra {part}',
    'Kontrollér, at føleren sidder fast, og se efter utætheder i nærheden.',
    'Aflæs iltindholdet under motorbremsning med varm udstødning: det skal ligge tæt på 21 %.',
    'Gør det ikke det, og er forsyningen i orden, så skift føleren.',
  ],
};

const SLOW_SENSOR_HEATER: Fault = {
  fmis: [2, 7, 10, ...BELOW_NORMAL],
  en: [
    'The sensor’s built-in heater warms up too slowly',
    'Measure the sensor’s supply while it heats: it should stay near battery voltage.',
    'Look for water in the pipe and a damaged probe cable.',
    'If the supply holds, replace the sensor: its heater is not a separate part.',
  ],
  da: [
    'Følerens indbyggede varmelegeme er for længe om at blive varmt',
    'Mål følerens forsyning under opvarmning: den skal ligge tæt på batterispændingen.',
    'Se efter vand i røret og skader på sondens kabel.',
    'Holder forsyningen, så skift føleren: varmelegemet fås ikke særskilt.',
  ],
};

const WEAK_SENSOR_SUPPLY: Fault = {
  fmis: [2, 4, ...BELOW_NORMAL],
  en: [
    'The sensor’s supply voltage dips or drops out',
    'Check batteries and charging voltage.',
    'Look for corrosion in the aftertreatment fuse holder and relay.',
    'Load supply and ground at the sensor’s plug with a bulb while moving the harness.',
  ],
  da: [
    'Følerens forsyningsspænding dykker eller falder ud',
    'Kontrollér batterier og ladespænding.',
    'Se efter ir i efterbehandlingens sikringsholder og relæ.',
    'Belast forsyning og stel i følerens stik med en pære, mens ledningsnettet bevæges.',
  ],
};

const POOR_CONVERSION: Fault = {
  fmis: [7, ...BELOW_NORMAL, CONDITION_PRESENT],
  en: [
    'Too little or too weak DEF is reaching the catalyst',
    'Test the DEF with a refractometer: 32.5 % urea.',
    'Look for exhaust leaks, and for crystals on the doser and in the mixer.',
    'Run the dosing quantity test.',
    'Compare both NOx sensors with dosing off before suspecting the catalyst.',
  ],
  da: [
    'Der kommer for lidt eller for tynd AdBlue frem til katalysatoren',
    'Mål AdBlue med refraktometer: 32,5 % urea.',
    'Se efter utætheder i udstødningen og krystaller på dysen og i blanderøret.',
    'Kør doseringsmængdetesten.',
    'Sammenlign begge NOx-følere uden dosering, før katalysatoren mistænkes.',
  ],
};

export const SCR: readonly Component[] = [
  {
    names: [
      [3226, 'Outlet NOx sensor', 'NOx-føler efter katalysator'],
      [3265, 'Outlet NOx sensor, bank 2', 'NOx-føler efter katalysator, side 2'],
    ],
    part: { en: 'the outlet NOx sensor', da: 'NOx-føleren efter katalysatoren' },
    type: BUS_DEVICE,
    location: 'exhaust',
    severity: 'medium',
    faults: [
      {
        fmis: [2],
        en: [
          'Water in the outlet NOx sensor’s plug, or a failing sensor',
          'Open the plug behind the silencer. Look for water and green pins.',
          'Measure supply and ground at the plug with the ignition on.',
          'Compare inlet and outlet NOx with the engine warm and dosing off: they should be close.',
        ],
        da: [
          'Vand i stikket til NOx-føleren efter katalysatoren eller en svigtende føler',
          'Åbn stikket bag lydpotten. Se efter vand og irrede ben.',
          'Mål forsyning og stel i stikket med tænding på.',
          'Sammenlign NOx før og efter katalysatoren med varm motor og uden dosering: de skal ligge tæt.',
        ],
      },
      {
        fmis: [4],
        en: [
          'An internal short in the outlet NOx sensor, often after water has reached it',
          'Check the probe’s cable for melting, and the tailpipe for rainwater entry.',
          'Measure supply and ground at the plug under load.',
          'If both are sound and the code returns with a hot exhaust, replace the sensor.',
        ],
        da: [
          'Intern kortslutning i NOx-føleren efter katalysatoren, ofte efter vandindtrængning',
          'Kontrollér sondens kabel for smelteskader, og om der løber regnvand ned i afgangsrøret.',
          'Mål forsyning og stel i stikket under belastning.',
          'Er begge i orden, og kommer koden igen med varm udstødning, så skift føleren.',
        ],
      },
      {
        fmis: [9],
        en: [
          'The outlet NOx sensor has lost power or CAN at the rear of the silencer',
          'Check the fuse. If the inlet sensor is silent too, look at their shared supply.',
          'Open the plug and look for road salt and green pins.',
          'Measure supply, ground and about 60 Ω across CAN with power off. If all are sound, replace the sensor.',
        ],
        da: [
          'NOx-føleren efter katalysatoren har mistet strøm eller CAN bag lydpotten',
          'Kontrollér sikringen. Svarer den forreste føler heller ikke, så se på den fælles forsyning.',
          'Åbn stikket, og se efter vejsalt og irrede ben.',
          'Mål forsyning, stel og ca. 60 Ω over CAN med strømmen afbrudt. Er alt i orden, så skift føleren.',
        ],
      },
      {
        fmis: [10],
        en: [
          'Deposits make the outlet NOx sensor respond too slowly',
          'Look for exhaust leaks near the sensor.',
          'Remove it and look for soot or DEF crystals on the tip.',
          'Run a regeneration and the NOx sensor test. Replace it if it still lags.',
        ],
        da: [
          'Belægninger får NOx-føleren efter katalysatoren til at reagere for langsomt',
          'Se efter utætheder i udstødningen nær føleren.',
          'Afmontér den, og se efter sod eller AdBlue-krystaller på spidsen.',
          'Kør en regenerering og NOx-følertesten. Skift den, hvis den stadig er træg.',
        ],
      },
      {
        fmis: [20, ...ABOVE_NORMAL],
        en: [
          'The outlet NOx sensor reads high from ageing or ammonia slip',
          'Read NOx during engine braking with a hot exhaust: it should fall close to zero.',
          'Look for a dripping DEF doser and crystals in the mixer.',
          'Run a regeneration and repeat the reading before replacing the sensor.',
        ],
        da: [
          'NOx-føleren efter katalysatoren viser for højt på grund af ælde eller ammoniakslip',
          'Aflæs NOx under motorbremsning med varm udstødning: værdien skal falde til nær nul.',
          'Se efter en dryppende AdBlue-dyse og krystaller i blanderøret.',
          'Kør en regenerering, og gentag målingen, før føleren skiftes.',
        ],
      },
      {
        fmis: [7, 21, ...BELOW_NORMAL],
        en: [
          'An exhaust leak or ageing makes the outlet NOx sensor read low',
          'Check that the sensor is tight in the pipe and that no air is drawn in nearby.',
          'Compare inlet and outlet NOx with the engine warm and dosing off: they should be close.',
        ],
        da: [
          'En utæthed eller ælde får NOx-føleren efter katalysatoren til at vise for lavt',
          'Kontrollér, at føleren sidder fast i røret, og at der ikke trækkes falsk luft i nærheden.',
          'Sammenlign NOx før og efter katalysatoren med varm motor og uden dosering: de skal ligge tæt.',
        ],
      },
    ],
  },
  {
    names: [[3227, 'Outlet NOx sensor, oxygen signal', 'NOx-føler efter katalysator, iltsignal']],
    part: { en: 'the outlet NOx sensor', da: 'NOx-føleren efter katalysatoren' },
    type: BUS_DEVICE,
    location: 'exhaust',
    severity: 'medium',
    faults: [OXYGEN_SIGNAL_FAULT],
  },
  {
    names: [
      [3216, 'Inlet NOx sensor', 'NOx-føler før katalysator'],
      [3255, 'Inlet NOx sensor, bank 2', 'NOx-føler før katalysator, side 2'],
    ],
    part: { en: 'the inlet NOx sensor', da: 'NOx-føleren før katalysatoren' },
    type: BUS_DEVICE,
    location: 'exhaust',
    severity: 'medium',
    faults: [
      {
        fmis: [2, 7, 10, 21, ...BELOW_NORMAL],
        en: [
          'Soot or an exhaust leak makes the inlet NOx reading slow or wrong',
          'Look for soot marks at the joints between turbo and sensor.',
          'Remove the sensor and look for soot or oil on the tip.',
          'Run a regeneration and the NOx sensor test. Replace it if it fails again.',
        ],
        da: [
          'Sod eller en utæthed gør NOx-målingen før katalysatoren træg eller forkert',
          'Se efter sodspor ved samlingerne mellem turbo og føler.',
          'Afmontér føleren, og se efter sod eller olie på spidsen.',
          'Kør en regenerering og NOx-følertesten. Skift føleren, hvis den fejler igen.',
        ],
      },
      {
        fmis: [4],
        en: [
          'Heat has caused an internal short in the inlet NOx sensor',
          'Check the probe’s cable and the heat shield near the turbo.',
          'Measure supply and ground at the plug under load.',
          'If both are sound and the code returns with a hot exhaust, replace the sensor.',
        ],
        da: [
          'Varme har givet en intern kortslutning i NOx-føleren før katalysatoren',
          'Kontrollér sondens kabel og varmeskjoldet ved turboen.',
          'Mål forsyning og stel i stikket under belastning.',
          'Er begge i orden, og kommer koden igen med varm udstødning, så skift føleren.',
        ],
      },
      {
        fmis: [9],
        en: [
          'The inlet NOx sensor has lost power or CAN',
          'Check the fuse. If the outlet sensor is silent too, look at their shared supply.',
          'Look for melted wires between turbo and sensor module.',
          'Measure supply, ground and about 60 Ω across CAN with power off.',
        ],
        da: [
          'NOx-føleren før katalysatoren har mistet strøm eller CAN',
          'Kontrollér sikringen. Svarer den bageste føler heller ikke, så se på den fælles forsyning.',
          'Se efter smeltede ledninger mellem turbo og følermodul.',
          'Mål forsyning, stel og ca. 60 Ω over CAN med strømmen afbrudt.',
        ],
      },
      {
        fmis: [20, ...ABOVE_NORMAL],
        en: [
          'The inlet NOx sensor has drifted high, or too little EGR is flowing',
          'Repair EGR and boost codes first.',
          'Read NOx during engine braking with a hot exhaust: it should fall close to zero.',
          'If it does, test the EGR valve and flow. If not, replace the sensor.',
        ],
        da: [
          'NOx-føleren før katalysatoren viser for højt, eller der er for lidt EGR',
          'Udbedr først koder for EGR og ladetryk.',
          'Aflæs NOx under motorbremsning med varm udstødning: værdien skal falde til nær nul.',
          'Gør den det, så test EGR-ventil og -flow. Ellers skal føleren skiftes.',
        ],
      },
    ],
  },
  {
    names: [[3217, 'Inlet NOx sensor, oxygen signal', 'NOx-føler før katalysator, iltsignal']],
    part: { en: 'the inlet NOx sensor', da: 'NOx-føleren før katalysatoren' },
    type: BUS_DEVICE,
    location: 'exhaust',
    severity: 'medium',
    faults: [OXYGEN_SIGNAL_FAULT],
  },
  {
    names: [
      [5024, 'Inlet NOx sensor heater', 'Varme i NOx-føler før katalysator'],
      [3222, 'Inlet NOx sensor heater', 'Varme i NOx-føler før katalysator'],
      [5031, 'Outlet NOx sensor heater', 'Varme i NOx-føler efter katalysator'],
    ],
    part: { en: 'the NOx sensor', da: 'NOx-føleren' },
    type: BUS_DEVICE,
    location: 'exhaust',
    severity: 'medium',
    faults: [SLOW_SENSOR_HEATER],
  },
  {
    names: [
      [5853, 'Ammonia sensor heater', 'Varme i ammoniakføler'],
      [4382, 'Outlet ammonia sensor heater', 'Varme i ammoniakføler efter katalysator'],
    ],
    part: { en: 'the ammonia sensor', da: 'ammoniakføleren' },
    type: BUS_DEVICE,
    location: 'exhaust',
    severity: 'medium',
    faults: [SLOW_SENSOR_HEATER],
  },
  {
    names: [
      [3218, 'Inlet NOx sensor supply', 'Forsyning til NOx-føler før katalysator'],
      [3228, 'Outlet NOx sensor supply', 'Forsyning til NOx-føler efter katalysator'],
    ],
    part: { en: 'the NOx sensor', da: 'NOx-føleren' },
    type: BUS_DEVICE,
    location: 'exhaust',
    severity: 'medium',
    faults: [WEAK_SENSOR_SUPPLY],
  },
  {
    names: [
      [5851, 'Ammonia sensor supply', 'Forsyning til ammoniakføler'],
      [4380, 'Outlet ammonia sensor supply', 'Forsyning til ammoniakføler efter katalysator'],
    ],
    part: { en: 'the ammonia sensor', da: 'ammoniakføleren' },
    type: BUS_DEVICE,
    location: 'exhaust',
    severity: 'medium',
    faults: [WEAK_SENSOR_SUPPLY],
  },
  {
    names: [[5848, 'SCR ammonia sensor', 'Ammoniakføler i SCR']],
    part: { en: 'the ammonia sensor', da: 'ammoniakføleren' },
    type: BUS_DEVICE,
    location: 'exhaust',
    severity: 'medium',
    faults: [
      {
        fmis: [...ERRATIC, ...OUT_OF_RANGE, 20, 21],
        en: [
          'DEF deposits or ageing distort the ammonia reading',
          'Check DEF concentration and look for a dripping doser.',
          'Run a regeneration, then inspect the sensor’s tip.',
        ],
        da: [
          'AdBlue-aflejringer eller ælde forvrænger ammoniakmålingen',
          'Kontrollér AdBlue-koncentrationen, og se efter en dryppende dyse.',
          'Kør en regenerering, og efterse derefter følerens spids.',
        ],
      },
      {
        fmis: [4, 9],
        en: [
          'Water in the ammonia sensor’s module or plug on the SCR housing',
          'Check the aftertreatment fuse and whether the NOx sensors answer.',
          'Open the module’s plug and look for green pins.',
          'Measure supply, ground and CAN. If all are sound, replace the sensor.',
        ],
        da: [
          'Vand i ammoniakfølerens modul eller stik på SCR-huset',
          'Kontrollér efterbehandlingens sikring, og om NOx-følerne svarer.',
          'Åbn modulets stik, og se efter irrede ben.',
          'Mål forsyning, stel og CAN. Er alt i orden, så skift føleren.',
        ],
      },
    ],
  },
  {
    names: [[4364, 'SCR conversion efficiency', 'SCR-virkningsgrad']],
    part: { en: 'the SCR system', da: 'SCR-anlægget' },
    type: MONITOR,
    location: 'exhaust',
    severity: 'medium',
    fmisBySeverity: { high: [1] },
    faults: [POOR_CONVERSION],
  },
  {
    names: [
      [4792, 'SCR system', 'SCR-anlæg'],
      [4090, 'NOx limit exceeded', 'NOx-grænse overskredet'],
    ],
    part: { en: 'the SCR system', da: 'SCR-anlægget' },
    type: MONITOR,
    location: 'exhaust',
    severity: 'medium',
    fmisBySeverity: { high: [0, 1] },
    faults: [{ ...POOR_CONVERSION, fmis: [7, ...OUT_OF_RANGE, ...UNSPECIFIC] }],
  },
  {
    names: [
      [4339, 'SCR dosing control', 'Regulering af SCR-dosering'],
      [4331, 'DEF dosing quantity', 'Doseret AdBlue-mængde'],
      [3826, 'DEF consumption', 'AdBlue-forbrug'],
      [5839, 'DEF consumption fault', 'Fejl i AdBlue-forbrug'],
      [4349, 'SCR requested state', 'Ønsket SCR-tilstand'],
    ],
    part: { en: 'the DEF dosing', da: 'AdBlue-doseringen' },
    type: MONITOR,
    location: 'exhaust',
    severity: 'medium',
    faults: [
      {
        en: [
          'Dosing cannot be corrected enough to meet the NOx target',
          'Repair NOx sensor and DEF pressure codes first.',
          'Test the DEF with a refractometer: 32.5 % urea.',
          'Check the doser for crystals and the lines for leaks, then run the dosing quantity test.',
        ],
        da: [
          'Doseringen kan ikke korrigeres nok til at nå NOx-målet',
          'Udbedr først koder for NOx-følere og AdBlue-tryk.',
          'Mål AdBlue med refraktometer: 32,5 % urea.',
          'Kontrollér dysen for krystaller og slangerne for lækage, og kør doseringsmængdetesten.',
        ],
      },
    ],
  },
  {
    names: [[4794, 'SCR catalyst not detected', 'SCR-katalysator ikke registreret']],
    part: { en: 'the SCR catalyst', da: 'SCR-katalysatoren' },
    type: MONITOR,
    location: 'exhaust',
    severity: 'medium',
    faults: [
      {
        en: [
          'The SCR catalyst shows no effect, or its sensors are swapped',
          'After exhaust work, check that temperature and NOx sensors sit in the right ports.',
          'Check DEF concentration and dosing.',
          'Inspect the catalyst for a cracked or missing core.',
        ],
        da: [
          'SCR-katalysatoren har ingen virkning, eller følerne er byttet om',
          'Kontrollér efter arbejde på udstødningen, at temperatur- og NOx-følere sidder de rigtige steder.',
          'Kontrollér AdBlue-koncentration og dosering.',
          'Efterse katalysatoren for revnet eller manglende indsats.',
        ],
      },
    ],
  },
  {
    names: [
      [4360, 'SCR inlet temperature', 'Temperatur før SCR'],
      [4363, 'SCR outlet temperature', 'Temperatur efter SCR'],
      [5862, 'SCR middle temperature', 'Temperatur midt i SCR'],
    ],
    part: { en: 'the SCR temperature sensor', da: 'SCR-temperaturføleren' },
    type: TEMPERATURE_SENSOR,
    location: 'exhaust',
    severity: 'medium',
    fmisBySeverity: { high: [0, 16] },
    faults: [
      {
        fmis: ABOVE_NORMAL,
        en: [
          'Unburnt fuel or oil is burning in the SCR catalyst',
          'Stop regeneration and park clear of anything flammable.',
          'Compare all exhaust temperatures: a lone high value points to the sensor.',
          'Check for a leaking fuel doser or injector, and for oil from the turbo.',
        ],
        da: [
          'Uforbrændt diesel eller olie brænder i SCR-katalysatoren',
          'Stop regenereringen, og parkér væk fra alt brændbart.',
          'Sammenlign alle udstødningstemperaturer: én enkelt høj værdi peger på føleren.',
          'Se efter en utæt dieseldoseringsdyse eller injektor og efter olie fra turboen.',
        ],
      },
    ],
  },
  {
    names: [
      [5743, 'SCR temperature sensor module', 'Temperaturmodul til SCR'],
      [5742, 'DPF temperature sensor module', 'Temperaturmodul til partikelfilter'],
      [5797, 'Pre-catalyst temperature sensor module', 'Temperaturmodul til forkatalysator'],
    ],
    part: { en: 'the exhaust temperature module', da: 'udstødningens temperaturmodul' },
    type: BUS_DEVICE,
    location: 'exhaust',
    severity: 'medium',
    faults: [
      {
        fmis: [2, 11, ...ABOVE_NORMAL],
        en: [
          'Heat or water has damaged the exhaust temperature module',
          'Look for an exhaust leak blowing on the module, and for missing heat shields.',
          'With the engine cold, check that all its probes read alike.',
        ],
        da: [
          'Varme eller vand har skadet udstødningens temperaturmodul',
          'Se efter en utæthed, der blæser på modulet, og efter manglende varmeskjolde.',
          'Kontrollér med kold motor, at alle modulets følere viser det samme.',
        ],
      },
      {
        fmis: [9],
        en: [
          'The temperature module on the silencer has lost power or CAN',
          'Check the aftertreatment fuse and whether the NOx sensors answer.',
          'Open the module’s plug and the main plug on the frame. Look for water.',
          'Measure supply, ground and about 60 Ω across CAN with power off.',
        ],
        da: [
          'Temperaturmodulet på lydpotten har mistet strøm eller CAN',
          'Kontrollér efterbehandlingens sikring, og om NOx-følerne svarer.',
          'Åbn modulets stik og samlestikket på rammen. Se efter vand.',
          'Mål forsyning, stel og ca. 60 Ω over CAN med strømmen afbrudt.',
        ],
      },
    ],
  },
  {
    names: [[5246, 'SCR inducement derate', 'Momentbegrænsning ved SCR-fejl']],
    part: { en: 'the emission derate', da: 'emissionsbegrænsningen' },
    type: DERATE,
    location: 'exhaust',
    severity: 'high',
    fmisBySeverity: { critical: [0], medium: [15] },
    faults: [
      {
        en: [
          'An unrepaired SCR or DEF fault is counting down to a derate',
          'Check DEF level and quality.',
          'Read all codes and repair the oldest SCR or DEF fault first.',
          'Run the SCR test so that the control unit sees the repair.',
        ],
        da: [
          'En SCR- eller AdBlue-fejl tæller ned til momentbegrænsning',
          'Kontrollér AdBlue-stand og -kvalitet.',
          'Udlæs alle koder, og udbedr den ældste SCR- eller AdBlue-fejl først.',
          'Kør SCR-testen, så styreenheden registrerer reparationen.',
        ],
      },
      {
        fmis: [0],
        en: [
          'An unrepaired SCR or DEF fault has triggered the final derate',
          'Get to a safe place before stopping: a restart may leave only creep speed.',
          'Check DEF level and quality.',
          'Read all codes and repair the SCR or DEF fault. Clearing codes does not lift the derate.',
          'Run the maker’s SCR test or reset.',
        ],
        da: [
          'En SCR- eller AdBlue-fejl har udløst sidste trin af begrænsningen',
          'Kør til et sikkert sted, før motoren standses: efter genstart er der måske kun krybefart.',
          'Kontrollér AdBlue-stand og -kvalitet.',
          'Udlæs alle koder, og udbedr SCR- eller AdBlue-fejlen. Sletning ophæver ikke begrænsningen.',
          'Kør producentens SCR-test eller nulstilling.',
        ],
      },
    ],
  },
  {
    names: [
      [4094, 'NOx limit exceeded, poor DEF quality', 'NOx-grænse overskredet, dårlig AdBlue'],
      [5841, 'DEF quality fault', 'Fejl i AdBlue-kvalitet'],
    ],
    part: { en: 'the DEF quality', da: 'AdBlue-kvaliteten' },
    type: MONITOR,
    location: 'def',
    severity: 'high',
    faults: [
      {
        en: [
          'Diluted or contaminated DEF has pushed NOx over the limit',
          'Test the DEF with a refractometer, 32.5 % urea, and smell it for diesel.',
          'If it is off, drain and rinse the tank and change the filter.',
          'If it is right, check the doser for crystals and run the SCR test.',
        ],
        da: [
          'Fortyndet eller forurenet AdBlue giver for højt NOx-udslip',
          'Mål AdBlue med refraktometer, 32,5 % urea, og lugt efter diesel.',
          'Er den forkert, så tøm og skyl tanken, og skift filteret.',
          'Er den rigtig, så kontrollér dysen for krystaller, og kør SCR-testen.',
        ],
      },
    ],
  },
  {
    names: [[4096, 'NOx limit exceeded, DEF tank empty', 'NOx-grænse overskredet, tom AdBlue-tank']],
    part: { en: 'the DEF level', da: 'AdBlue-standen' },
    type: MONITOR,
    location: 'def',
    severity: 'high',
    faults: [
      {
        en: [
          'The DEF tank has run empty',
          'Fill the tank and leave the ignition on for a minute.',
          'If the gauge stays at empty, check for ice and a stuck float.',
          'Confirm that the pump builds pressure again.',
        ],
        da: [
          'AdBlue-tanken er kørt tom',
          'Fyld tanken, og lad tændingen stå på i et minut.',
          'Viser måleren stadig tom, så se efter is og en svømmer, der hænger.',
          'Kontrollér, at pumpen bygger tryk op igen.',
        ],
      },
    ],
  },
  {
    names: [
      [4095, 'NOx limit exceeded, dosing interrupted', 'NOx-grænse overskredet, dosering afbrudt'],
      [5840, 'DEF dosing fault', 'Fejl i AdBlue-dosering'],
      [4225, 'NOx control system fault', 'Fejl i NOx-reguleringen'],
      [5842, 'SCR monitoring fault', 'Fejl i SCR-overvågning'],
    ],
    part: { en: 'the emission derate', da: 'emissionsbegrænsningen' },
    type: DERATE,
    location: 'def',
    severity: 'high',
    faults: [
      {
        en: [
          'A failed or unplugged SCR part has stopped dosing or its monitoring',
          'Read all codes: the one for the pump, doser or a sensor is the real fault.',
          'Check aftertreatment fuses and that every plug is connected.',
          'Run the DEF pressure and dosing tests after the repair.',
        ],
        da: [
          'En defekt eller frakoblet SCR-del har stoppet dosering eller overvågning',
          'Udlæs alle koder: koden for pumpe, dyse eller føler er den egentlige fejl.',
          'Kontrollér efterbehandlingens sikringer, og at alle stik er sat i.',
          'Kør AdBlue-tryktest og doseringstest efter reparationen.',
        ],
      },
    ],
  },
  {
    names: [[5302, 'Ammonia slip catalyst efficiency', 'Virkningsgrad for ammoniakkatalysator']],
    part: { en: 'the ammonia slip catalyst', da: 'ammoniakkatalysatoren' },
    type: MONITOR,
    location: 'exhaust',
    severity: 'medium',
    faults: [
      {
        fmis: [7, ...BELOW_NORMAL, CONDITION_PRESENT],
        en: [
          'Too much DEF, or DEF deposits, are sending ammonia past the catalyst',
          'Test the DEF with a refractometer: 32.5 % urea.',
          'Check for a dripping doser and deposits in the mixer.',
          'Run a regeneration and the NOx sensor test before suspecting the catalyst.',
        ],
        da: [
          'For meget AdBlue eller aflejringer sender ammoniak forbi katalysatoren',
          'Mål AdBlue med refraktometer: 32,5 % urea.',
          'Se efter en dryppende dyse og aflejringer i blanderøret.',
          'Kør en regenerering og NOx-følertesten, før katalysatoren mistænkes.',
        ],
      },
    ],
  },
];
