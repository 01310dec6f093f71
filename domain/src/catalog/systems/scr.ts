import { BUS_DEVICE } from '../componentTypes/electronics';
import { ABOVE_NORMAL, BELOW_NORMAL } from '../failureModes';
import type { Component } from '../types';

export const SCR: readonly Component[] = [
  {
    names: [
      [3226, 'Outlet NOx sensor', 'NOx-føler efter katalysator'],
      [3227, 'Outlet NOx sensor, oxygen signal', 'NOx-føler efter katalysator, iltsignal'],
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
          'Kontrollér sikringen. Er den forreste føler også tavs, så se på den fælles forsyning.',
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
        fmis: [21, ...BELOW_NORMAL],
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
];
