import { BUS_DEVICE, MONITOR } from '../componentTypes/electronics';
import { ACTUATOR, HEATER, SOLENOID } from '../componentTypes/outputs';
import { PRESSURE_SENSOR, SWITCH, TEMPERATURE_SENSOR } from '../componentTypes/sensors';
import { ABOVE_NORMAL, BELOW_NORMAL, CONDITION_PRESENT, ERRATIC, OUT_OF_RANGE } from '../failureModes';
import { type Component } from '../types';

export const PARTICULATE_FILTER: readonly Component[] = [
  {
    names: [
      [3251, 'DPF differential pressure', 'Differenstryk over partikelfilter'],
      [3253, 'DPF differential pressure sensor', 'Differenstryksføler på partikelfilter'],
      [81, 'DPF inlet pressure', 'Tryk før partikelfilter'],
      [3609, 'DPF inlet pressure', 'Tryk før partikelfilter'],
    ],
    part: { en: 'the DPF pressure sensor', da: 'partikelfilterets trykføler' },
    type: PRESSURE_SENSOR,
    location: 'exhaust',
    severity: 'medium',
    fmisBySeverity: { high: [0] },
    faults: [
      {
        fmis: [15, 16],
        en: [
          'The particulate filter is filling with soot',
          'Read the soot load and look for codes that block regeneration.',
          'Check that the pressure hoses are clear.',
          'Run a parked regeneration outdoors. If the pressure stays high, have the ash cleaned out.',
        ],
        da: [
          'Partikelfilteret er ved at være fyldt med sod',
          'Aflæs sodmængden, og se efter koder, der spærrer for regenerering.',
          'Kontrollér, at trykslangerne er åbne.',
          'Kør en stationær regenerering udendørs. Er trykket stadig højt, skal filteret renses for aske.',
        ],
      },
      {
        fmis: [0],
        en: [
          'The particulate filter is blocked',
          'Do not force a regeneration above the maker’s soot limit: the filter can melt.',
          'Check the pressure hoses, and that the sensor reads zero with the engine off.',
          'Remove the filter for cleaning, and find the soot source: boost leak, EGR or injectors.',
        ],
        da: [
          'Partikelfilteret er stoppet',
          'Tving ikke en regenerering igennem over producentens sodgrænse: filteret kan smelte.',
          'Kontrollér trykslangerne, og at føleren viser nul med standset motor.',
          'Afmontér filteret til rensning, og find sodkilden: ladeluftlækage, EGR eller injektorer.',
        ],
      },
      {
        fmis: [2, 10, ...BELOW_NORMAL],
        en: [
          'A blocked, split or swapped hose at the DPF pressure sensor',
          'With the engine off, the differential pressure should read zero.',
          'Take both hoses off the sensor, blow them clear towards the filter and check for cracks.',
          'Raise the engine speed: the value should rise smoothly. If not, test the sensor and look for a cracked filter.',
        ],
        da: [
          'Stoppet, revnet eller ombyttet slange ved partikelfilterets trykføler',
          'Med standset motor skal differenstrykket vise nul.',
          'Tag begge slanger af føleren, blæs dem igennem mod filteret, og se efter revner.',
          'Hæv omdrejningerne: værdien skal stige jævnt. Test ellers føleren, og se efter revnet filter.',
        ],
      },
      {
        fmis: [3],
        en: [
          'Water or heat damage in the DPF pressure sensor’s plug',
          '{inspection}',
          'Measure 5 V and ground in the plug. A lost ground often sets an outlet pressure code too.',
          'Check the signal wire for a short to supply along the silencer.',
        ],
        da: [
          'Vand eller varmeskade i stikket til partikelfilterets trykføler',
          '{inspection}',
          'Mål 5 V og stel i stikket. Manglende stel giver ofte også en kode for afgangstrykket.',
          'Kontrollér signalledningen for kortslutning til plus langs lydpotten.',
        ],
      },
    ],
  },
  {
    names: [[3610, 'DPF outlet pressure', 'Tryk efter partikelfilter']],
    part: { en: 'the DPF outlet pressure sensor', da: 'trykføleren efter partikelfilteret' },
    type: PRESSURE_SENSOR,
    location: 'exhaust',
    severity: 'medium',
    faults: [
      {
        fmis: [2],
        en: [
          'Soot or condensate in the DPF outlet pressure hose',
          'With the engine off, the reading should be zero or ambient pressure.',
          'Take the hose off the sensor, blow it clear and route it falling towards the pipe.',
          'If the offset remains with the hose off, replace the sensor.',
        ],
        da: [
          'Sod eller kondens i trykslangen efter partikelfilteret',
          'Med standset motor skal værdien vise nul eller atmosfæretryk.',
          'Tag slangen af føleren, blæs den igennem, og læg den med fald mod røret.',
          'Er afvigelsen der stadig uden slange, så skift føleren.',
        ],
      },
      {
        fmis: [4],
        en: [
          'The DPF outlet pressure signal is shorted or has lost its 5 V',
          'See whether differential pressure has a code too: they often share a sensor.',
          '{inspection}',
          'Measure the 5 V supply, then the signal wire to ground.',
        ],
        da: [
          'Tryksignalet efter partikelfilteret er kortsluttet eller mangler 5 V',
          'Se, om der også er en kode for differenstryk: de deler ofte føler.',
          '{inspection}',
          'Mål 5 V-forsyningen og derefter signalledningen til stel.',
        ],
      },
      {
        fmis: ABOVE_NORMAL,
        en: [
          'The exhaust is restricted after the particulate filter',
          'Look for a crushed or blocked tailpipe.',
          'Open the mixer pipe and look for DEF deposits.',
        ],
        da: [
          'Udstødningen er indsnævret efter partikelfilteret',
          'Se efter et klemt eller stoppet afgangsrør.',
          'Åbn blanderøret, og se efter AdBlue-aflejringer.',
        ],
      },
    ],
  },
  {
    names: [
      [3242, 'DPF inlet temperature', 'Temperatur før partikelfilter'],
      [3246, 'DPF outlet temperature', 'Temperatur efter partikelfilter'],
      [4765, 'Oxidation catalyst inlet temperature', 'Temperatur før oxidationskatalysator'],
      [4766, 'Oxidation catalyst outlet temperature', 'Temperatur efter oxidationskatalysator'],
      [3241, 'Exhaust temperature 1', 'Udstødningstemperatur 1'],
      [3249, 'Exhaust temperature 2', 'Udstødningstemperatur 2'],
      [3245, 'Exhaust temperature 3', 'Udstødningstemperatur 3'],
      [3275, 'Exhaust temperature 1, bank 2', 'Udstødningstemperatur 1, side 2'],
      [3279, 'Exhaust temperature 3, bank 2', 'Udstødningstemperatur 3, side 2'],
      [4809, 'Pre-catalyst inlet temperature', 'Temperatur før forkatalysator'],
      [4810, 'Pre-catalyst outlet temperature', 'Temperatur efter forkatalysator'],
    ],
    part: { en: 'the exhaust temperature sensor', da: 'udstødningstemperaturføleren' },
    type: TEMPERATURE_SENSOR,
    location: 'exhaust',
    severity: 'medium',
    fmisBySeverity: { high: [0, 16] },
    faults: [
      {
        fmis: ABOVE_NORMAL,
        en: [
          'Excess fuel, oil or soot is burning in the exhaust',
          'Stop regeneration and park clear of anything flammable.',
          'Compare all exhaust temperatures: a lone high value points to the sensor.',
          'Check for a leaking fuel doser or injector, and for oil from the turbo.',
          'Look for soot in the tailpipe, which means a cracked filter.',
        ],
        da: [
          'For meget diesel, olie eller sod brænder i udstødningen',
          'Stop regenereringen, og parkér væk fra alt brændbart.',
          'Sammenlign alle udstødningstemperaturer: én enkelt høj værdi peger på føleren.',
          'Se efter en utæt dieseldoseringsdyse eller injektor og efter olie fra turboen.',
          'Se efter sod i afgangsrøret: det betyder et revnet filter.',
        ],
      },
      {
        fmis: BELOW_NORMAL,
        en: [
          'The exhaust does not get hot enough to regenerate',
          'Look for exhaust leaks and missing insulation.',
          'Log all exhaust temperatures during a parked regeneration outdoors.',
          'If there is no rise over the catalyst, check the fuel doser and the catalyst’s face.',
        ],
        da: [
          'Udstødningen bliver ikke varm nok til at regenerere',
          'Se efter utætheder og manglende isolering på udstødningen.',
          'Log alle udstødningstemperaturer under en stationær regenerering udendørs.',
          'Stiger de ikke over katalysatoren, så kontrollér dieseldoseringen og katalysatorens forside.',
        ],
      },
    ],
  },
  {
    names: [
      [3936, 'DPF system', 'Partikelfilteranlæg'],
      [3064, 'DPF monitor', 'Overvågning af partikelfilter'],
      [3701, 'DPF soot status', 'Sodstatus for partikelfilter'],
      [3719, 'DPF soot load', 'Sodbelastning i partikelfilter'],
      [4782, 'DPF soot density', 'Sodmængde i partikelfilter'],
    ],
    part: { en: 'the particulate filter', da: 'partikelfilteret' },
    type: MONITOR,
    location: 'exhaust',
    severity: 'medium',
    fmisBySeverity: { high: [0] },
    faults: [
      {
        fmis: [...ABOVE_NORMAL, CONDITION_PRESENT],
        en: [
          'The particulate filter holds more soot than regeneration removes',
          'Read soot load and differential pressure, and repair codes that block regeneration.',
          'Run a parked regeneration outdoors if the soot load allows it.',
          'If it fills again quickly, look for boost leaks and EGR faults.',
        ],
        da: [
          'Partikelfilteret samler mere sod, end regenereringen fjerner',
          'Aflæs sodmængde og differenstryk, og udbedr koder, der spærrer for regenerering.',
          'Kør en stationær regenerering udendørs, hvis sodmængden tillader det.',
          'Fyldes det hurtigt igen, så se efter ladeluftlækager og EGR-fejl.',
        ],
      },
      {
        fmis: [7, ...BELOW_NORMAL],
        en: [
          'The particulate filter is cracked or leaking past',
          'Wipe the tailpipe: black soot means that the filter leaks.',
          'Check the pressure hoses and the filter’s gaskets.',
          'Remove the filter and look for black cells on the outlet side.',
        ],
        da: [
          'Partikelfilteret er revnet eller utæt',
          'Tør afgangsrøret af: sort sod betyder, at filteret er utæt.',
          'Kontrollér trykslangerne og filterets pakninger.',
          'Afmontér filteret, og se efter sorte celler på afgangssiden.',
        ],
      },
    ],
  },
  {
    names: [[3720, 'DPF ash load', 'Askemængde i partikelfilter']],
    part: { en: 'the particulate filter', da: 'partikelfilteret' },
    type: MONITOR,
    location: 'exhaust',
    severity: 'medium',
    faults: [
      {
        fmis: [...ABOVE_NORMAL, CONDITION_PRESENT],
        en: [
          'The particulate filter is full of ash, which regeneration cannot remove',
          'Check when the filter was last cleaned and whether the counter was reset.',
          'Clean or exchange it, then reset the counter.',
          'If it filled early, check oil consumption and that the oil is low-ash.',
        ],
        da: [
          'Partikelfilteret er fyldt med aske, som regenerering ikke kan fjerne',
          'Kontrollér, hvornår filteret sidst er renset, og om tælleren blev nulstillet.',
          'Rens eller ombyt filteret, og nulstil tælleren.',
          'Er det fyldt for tidligt, så kontrollér olieforbruget, og at olien er askefattig.',
        ],
      },
    ],
  },
  {
    names: [[5397, 'DPF regenerates too often', 'Partikelfilter regenererer for ofte']],
    part: { en: 'the particulate filter', da: 'partikelfilteret' },
    type: MONITOR,
    location: 'exhaust',
    severity: 'medium',
    faults: [
      {
        en: [
          'The engine makes too much soot, or ash has shrunk the filter',
          'Check the air filter and pressure-test the charge air system.',
          'Read differential pressure just after a regeneration: if it is still high, the filter needs cleaning.',
          'Test the EGR valve and the injectors.',
        ],
        da: [
          'Motoren soder for meget, eller aske har mindsket filterets kapacitet',
          'Kontrollér luftfilteret, og trykprøv ladeluftsystemet.',
          'Aflæs differenstrykket lige efter en regenerering: er det stadig højt, skal filteret renses.',
          'Test EGR-ventil og injektorer.',
        ],
      },
    ],
  },
  {
    names: [
      [5319, 'DPF regeneration incomplete', 'Regenerering ikke gennemført'],
      [3713, 'DPF regeneration timed out', 'Regenerering afbrudt ved tidsgrænse'],
      [3711, 'Exhaust too cold to regenerate', 'Udstødning for kold til regenerering'],
      [3750, 'DPF regeneration conditions not met', 'Betingelser for regenerering ikke opfyldt'],
    ],
    part: { en: 'the regeneration', da: 'regenereringen' },
    type: MONITOR,
    location: 'exhaust',
    severity: 'medium',
    faults: [
      {
        en: [
          'Regeneration is cut short or never gets hot enough',
          'Ask about short trips, idling and switching off during regeneration.',
          'Repair other engine codes, then run a parked regeneration outdoors.',
          'If the filter inlet stays under about 500 °C, check the fuel doser and oxidation catalyst.',
        ],
        da: [
          'Regenereringen afbrydes eller bliver aldrig varm nok',
          'Spørg til korte ture, tomgang og motorstop under regenerering.',
          'Udbedr andre motorkoder, og kør en stationær regenerering udendørs.',
          'Bliver temperaturen før filteret under ca. 500 °C, så kontrollér dieseldosering og oxidationskatalysator.',
        ],
      },
    ],
  },
  {
    names: [
      [3703, 'Regeneration blocked by switch', 'Regenerering spærret med kontakt'],
      [3695, 'Regeneration inhibit switch', 'Spærrekontakt til regenerering'],
    ],
    part: { en: 'the regeneration switch', da: 'regenereringskontakten' },
    type: SWITCH,
    location: 'cab',
    severity: 'low',
    faults: [
      {
        en: [
          'The regeneration inhibit switch has been left on',
          'Switch the inhibit off and confirm it in live data.',
          'If it still reads on, unplug the switch and check for a shorted wire.',
          'Read the soot load and regenerate if needed.',
        ],
        da: [
          'Spærrekontakten til regenerering står slået til',
          'Slå spærringen fra, og bekræft det i livedata.',
          'Står den stadig som aktiv, så træk kontaktens stik, og se efter en kortsluttet ledning.',
          'Aflæs sodmængden, og regenerér om nødvendigt.',
        ],
      },
    ],
  },
  {
    names: [
      [5298, 'Oxidation catalyst efficiency', 'Oxidationskatalysatorens virkningsgrad'],
      [5018, 'Oxidation catalyst', 'Oxidationskatalysator'],
      [4796, 'Oxidation catalyst not detected', 'Oxidationskatalysator ikke registreret'],
      [4793, 'Pre-catalyst not detected', 'Forkatalysator ikke registreret'],
    ],
    part: { en: 'the oxidation catalyst', da: 'oxidationskatalysatoren' },
    type: MONITOR,
    location: 'exhaust',
    severity: 'medium',
    faults: [
      {
        fmis: [2, 7, ...BELOW_NORMAL, CONDITION_PRESENT],
        en: [
          'The oxidation catalyst makes too little heat, usually from a sooted face',
          'Look for exhaust leaks and swapped temperature sensors.',
          'Watch the temperature rise over the catalyst during regeneration, and check the fuel dosing.',
          'Remove it and inspect for soot, oil, coolant and a missing core.',
        ],
        da: [
          'Oxidationskatalysatoren giver for lidt varme, oftest fordi forsiden er sodet til',
          'Se efter utætheder i udstødningen og ombyttede temperaturfølere.',
          'Følg temperaturstigningen over katalysatoren under regenerering, og kontrollér dieseldoseringen.',
          'Afmontér den, og se efter sod, olie, kølervæske og manglende indsats.',
        ],
      },
    ],
  },
  {
    names: [[4795, 'DPF not detected', 'Partikelfilter ikke registreret']],
    part: { en: 'the particulate filter', da: 'partikelfilteret' },
    type: MONITOR,
    location: 'exhaust',
    severity: 'medium',
    faults: [
      {
        en: [
          'No pressure drop is measured over the particulate filter',
          'Check that both pressure hoses are whole and on the right ports.',
          'Wipe the tailpipe for soot, then inspect the filter for a cracked or missing core.',
        ],
        da: [
          'Der måles intet trykfald over partikelfilteret',
          'Kontrollér, at begge trykslanger er hele og sidder på de rigtige studse.',
          'Se efter sod i afgangsrøret, og efterse filteret for revnet eller manglende indsats.',
        ],
      },
    ],
  },
  {
    names: [
      [3556, 'Exhaust fuel doser', 'Dieseldoseringsdyse i udstødning'],
      [5443, 'Exhaust fuel dosing system', 'Dieseldosering i udstødning'],
      [3481, 'Exhaust fuel dosing rate', 'Doseret dieselmængde i udstødning'],
    ],
    part: { en: 'the exhaust fuel doser', da: 'dieseldoseringsdysen' },
    type: ACTUATOR,
    location: 'exhaust',
    severity: 'medium',
    faults: [
      {
        fmis: [2, 7, ...BELOW_NORMAL, CONDITION_PRESENT],
        en: [
          'Carbon is blocking the exhaust fuel doser',
          'Look for fuel leaks on its line before running a regeneration.',
          'Remove the doser and clean its tip and port.',
          'Run the dosing test: check amount, spray and dripping.',
        ],
        da: [
          'Koks har tilstoppet dieseldoseringsdysen i udstødningen',
          'Se efter diesellækager på røret, før der regenereres.',
          'Afmontér dysen, og rens spids og åbning.',
          'Kør doseringstesten: kontrollér mængde, forstøvning og dryp.',
        ],
      },
    ],
  },
  {
    names: [[4301, 'Exhaust fuel doser heater', 'Varme til dieseldoseringsdyse']],
    part: { en: 'the fuel doser’s heater', da: 'dieseldoseringsdysens varmelegeme' },
    type: HEATER,
    location: 'exhaust',
    severity: 'medium',
    faults: [
      {
        en: [
          'The fuel doser’s heater does not warm up',
          'Check its fuse and plug.',
          'Command it and measure its current with a clamp meter.',
        ],
        da: [
          'Dieseldoseringsdysens varmelegeme bliver ikke varmt',
          'Kontrollér sikring og stik.',
          'Aktivér det, og mål strømmen med tangamperemeter.',
        ],
      },
    ],
  },
  {
    names: [
      [3482, 'Exhaust fuel shutoff valve', 'Afspærringsventil til dieseldosering'],
      [3471, 'Exhaust fuel pressure valve', 'Trykventil til dieseldosering'],
      [4097, 'Exhaust fuel drain valve', 'Drænventil til dieseldosering'],
    ],
    part: { en: 'the valve in the fuel dosing block', da: 'ventilen i dieseldoseringsblokken' },
    type: SOLENOID,
    location: 'engine',
    severity: 'medium',
    faults: [
      {
        en: [
          'The valve in the fuel dosing block sticks or leaks',
          'Check the engine’s fuel filter and supply pressure.',
          'Command the valve open and shut: dosing pressure must follow.',
          'Remove the valve and check its strainer and seals.',
        ],
        da: [
          'Ventilen i dieseldoseringsblokken hænger eller er utæt',
          'Kontrollér motorens brændstoffilter og fødetryk.',
          'Åbn og luk ventilen med testeren: doseringstrykket skal følge med.',
          'Afmontér ventilen, og kontrollér si og pakninger.',
        ],
      },
    ],
  },
  {
    names: [[3480, 'Exhaust fuel dosing pressure', 'Tryk i dieseldosering']],
    part: { en: 'the fuel dosing pressure sensor', da: 'dieseldoseringens trykføler' },
    type: PRESSURE_SENSOR,
    location: 'engine',
    severity: 'medium',
    faults: [
      {
        fmis: OUT_OF_RANGE,
        en: [
          'A restricted supply or a leaking valve upsets the dosing pressure',
          'Look for leaks on the line to the doser.',
          'Check the engine’s fuel filter and supply pressure.',
          'Run the leak test of shutoff valve and doser.',
        ],
        da: [
          'Begrænset tilførsel eller en utæt ventil forstyrrer doseringstrykket',
          'Se efter lækager på røret til dysen.',
          'Kontrollér motorens brændstoffilter og fødetryk.',
          'Kør tæthedstesten af afspærringsventil og dyse.',
        ],
      },
    ],
  },
  {
    names: [
      [3490, 'Doser purge air valve', 'Skylleluftventil til dosering'],
      [3472, 'Doser air pressure valve', 'Lufttrykventil til dosering'],
    ],
    part: { en: 'the doser’s air valve', da: 'doseringens luftventil' },
    type: SOLENOID,
    location: 'chassis',
    severity: 'medium',
    faults: [
      {
        fmis: [2, 7, ...BELOW_NORMAL, CONDITION_PRESENT],
        en: [
          'Oil or water from the air system is clogging the doser’s air valve',
          'Check air pressure and the line to the valve.',
          'Command the valve and listen for flow. Clean its strainer and check valve.',
        ],
        da: [
          'Olie eller vand fra trykluftanlægget tilstopper doseringens luftventil',
          'Kontrollér lufttrykket og slangen til ventilen.',
          'Aktivér ventilen, og lyt efter flow. Rens si og kontraventil.',
        ],
      },
    ],
  },
  {
    names: [[3485, 'Dosing air supply pressure', 'Lufttryk til dosering']],
    part: { en: 'the dosing air pressure sensor', da: 'doseringens lufttryksføler' },
    type: PRESSURE_SENSOR,
    location: 'chassis',
    severity: 'medium',
    faults: [
      {
        fmis: BELOW_NORMAL,
        en: [
          'Too little air is reaching the dosing unit',
          'Build full system pressure and check the line for leaks and kinks.',
          'Check the filter and pressure regulator ahead of the unit.',
        ],
        da: [
          'Der kommer for lidt luft frem til doseringsenheden',
          'Byg fuldt anlægstryk op, og kontrollér slangen for lækager og knæk.',
          'Kontrollér filter og trykregulator før enheden.',
        ],
      },
    ],
  },
  {
    names: [
      [5835, 'Soot sensor', 'Sodføler'],
      [5741, 'Soot after the DPF', 'Sod efter partikelfilter'],
      [7854, 'Soot sensor module', 'Sodfølermodul'],
    ],
    part: { en: 'the soot sensor', da: 'sodføleren' },
    type: BUS_DEVICE,
    location: 'exhaust',
    severity: 'medium',
    faults: [
      {
        fmis: [...ERRATIC, 7, ...ABOVE_NORMAL, 20, CONDITION_PRESENT],
        en: [
          'The soot sensor is fouled, or soot is passing the filter',
          'Wipe the tailpipe: black soot means a cracked filter.',
          'If it is clean, inspect the sensor’s tip and run its self-cleaning test.',
        ],
        da: [
          'Sodføleren er tilsmudset, eller der slipper sod gennem filteret',
          'Tør afgangsrøret af: sort sod betyder et revnet filter.',
          'Er det rent, så efterse følerens spids, og kør dens selvrensningstest.',
        ],
      },
      {
        fmis: [9],
        en: [
          'The soot sensor at the tailpipe has lost power or CAN',
          'Check the aftertreatment fuse and whether the outlet NOx sensor answers.',
          '{inspection}',
          'Measure supply, ground and CAN. If all are sound, replace the sensor.',
        ],
        da: [
          'Sodføleren ved afgangsrøret har mistet strøm eller CAN',
          'Kontrollér efterbehandlingens sikring, og om den bageste NOx-føler svarer.',
          '{inspection}',
          'Mål forsyning, stel og CAN. Er alt i orden, så skift føleren.',
        ],
      },
    ],
  },
  {
    names: [
      [6773, 'Soot sensor self-cleaning', 'Sodfølerens selvrensning'],
      [6780, 'Soot sensor temperature', 'Sodfølerens temperatur'],
      [5747, 'Soot sensor heater', 'Varme i sodføler'],
      [7321, 'Soot sensor heater, supply side', 'Varme i sodføler, plusside'],
      [7323, 'Soot sensor heater, ground side', 'Varme i sodføler, stelside'],
      [5569, 'Soot sensor module temperature', 'Temperatur i sodfølermodul'],
    ],
    part: { en: 'the soot sensor', da: 'sodføleren' },
    type: BUS_DEVICE,
    location: 'exhaust',
    severity: 'medium',
    faults: [
      {
        fmis: [...ERRATIC, 7, ...OUT_OF_RANGE, CONDITION_PRESENT],
        en: [
          'The soot sensor cannot control its own temperature',
          'Look for exhaust leaks blowing on its module, and for water in the pipe.',
          'Measure its supply under load.',
          'Run its self-cleaning test and replace it if it fails.',
        ],
        da: [
          'Sodføleren kan ikke styre sin egen temperatur',
          'Se efter utætheder, der blæser på modulet, og efter vand i røret.',
          'Mål forsyningen under belastning.',
          'Kør selvrensningstesten, og skift føleren, hvis den fejler.',
        ],
      },
    ],
  },
];
