import { type SymptomGuideDefinition } from '../types';

export const FUEL_GUIDES: readonly SymptomGuideDefinition[] = [
  {
    id: 'fuel-leak',
    severity: 'critical',
    rules: ['fuel leak|smell', 'fuel leak hose|engine|pump'],
    context: 'cab',
    en: {
      title: 'Fuel leak',
      cause: 'A cracked pipe, chafed hose or leaking filter seal, which is a fire risk near the exhaust.',
      checkFirst: [
        'Stop the engine, keep ignition sources away and catch the spill.',
        'Check the filter seals, water drain, return lines and tank.',
        'Never feel for a high-pressure leak by hand; wait for the pressure to fall, then look for wet unions.',
        'Replace a leaking high-pressure pipe and its clamps instead of tightening it further.',
      ],
      alternatives: [
        {
          cause: 'A leaking injector seal or pump shaft seal.',
          checkFirst: ['Clean and dry the area, add tracer dye and inspect with a UV lamp.'],
        },
      ],
    },
    da: {
      title: 'Brændstoflækage',
      cause:
        'Et revnet rør, en gennemslidt slange eller en utæt filterpakning, som er brandfarlig nær udstødningen.',
      checkFirst: [
        'Stop motoren, hold åben ild og gnister væk, og opsaml spildet.',
        'Tjek filterpakninger, vandaftapning, returledninger og tank.',
        'Mærk aldrig efter en højtrykslækage med hånden; vent, til trykket er faldet, og se efter våde samlinger.',
        'Skift et utæt højtryksrør og dets holdere i stedet for at efterspænde.',
      ],
      alternatives: [
        {
          cause: 'Utæt dysepakning eller pakdåse på pumpen.',
          checkFirst: ['Rens og tør området, tilsæt sporstof, og efterse med UV-lampe.'],
        },
      ],
    },
  },
  {
    id: 'water-in-fuel',
    severity: 'high',
    rules: ['fuel water', 'fuel milky', 'fuel blocked', 'fuel water warning'],
    context: 'engine',
    en: {
      title: 'Water or dirt in the fuel',
      cause: 'Condensation or a bad delivery has put water or diesel bug in the tank.',
      checkFirst: [
        'Drain the water separator into a clear jar.',
        'Draw a sample from the bottom of the tank, and clean the tank if it holds water or slime.',
        'Replace the fuel filters, and check the filler cap seal and the yard tank.',
      ],
      alternatives: [
        {
          cause: 'The water sensor or its plug is corroded.',
          checkFirst: ['If the sample is clean, check the sensor and its plug.'],
        },
      ],
    },
    da: {
      title: 'Vand eller snavs i brændstoffet',
      cause: 'Kondens eller en dårlig leverance har givet vand eller dieselpest i tanken.',
      checkFirst: [
        'Tøm vandudskilleren i et klart glas.',
        'Tag en prøve fra bunden af tanken, og rens tanken, hvis der er vand eller slim.',
        'Skift brændstoffiltrene, og tjek tankdækslets pakning og gårdtanken.',
      ],
      alternatives: [
        {
          cause: 'Vandsensoren eller dens stik er irret.',
          checkFirst: ['Er prøven ren, så tjek sensoren og stikket.'],
        },
      ],
    },
  },
  {
    id: 'fuel-waxing',
    severity: 'medium',
    rules: ['fuel frost', 'frost stall', 'frost start not', 'frost power low'],
    context: 'cold',
    en: {
      title: 'Diesel waxing in frost',
      cause: 'Wax from summer diesel blocks the filter.',
      checkFirst: [
        'Look for cloudy fuel or wax in the filter.',
        'Thaw the machine indoors, never with a flame, and fit new filters.',
        'Fill with winter diesel and test the filter heater.',
      ],
      alternatives: [
        {
          cause: 'Water has frozen in the separator or a fuel line.',
          checkFirst: ['After thawing, drain the separator and the bottom of the tank.'],
        },
      ],
    },
    da: {
      title: 'Paraffin i dieselen i frostvejr',
      cause: 'Paraffin fra sommerdiesel stopper filteret.',
      checkFirst: [
        'Se efter uklar diesel eller paraffin i filteret.',
        'Tø maskinen op indendørs, aldrig med åben ild, og sæt nye filtre i.',
        'Fyld vinterdiesel på, og test filtervarmeren.',
      ],
      alternatives: [
        {
          cause: 'Der er frosset vand i vandudskilleren eller en ledning.',
          checkFirst: ['Tøm vandudskilleren og bunden af tanken efter optøning.'],
        },
      ],
    },
  },
  {
    id: 'air-in-fuel',
    severity: 'medium',
    rules: ['fuel air|empty|bubble', 'fuel empty|air start not'],
    context: 'start stall',
    en: {
      title: 'Air in the fuel system',
      cause: 'Air got in when the tank ran dry or the filter was changed.',
      checkFirst: [
        'Fill the tank, and check that the filter has one seal and that it is seated.',
        'Bleed at the filter with the primer until no bubbles come.',
        'Crank for at most 15 seconds at a time; never loosen common-rail pipes to bleed.',
      ],
      alternatives: [
        {
          cause: 'The suction side draws air.',
          checkFirst: [
            'Fit a clear hose before the feed pump, and check the pickup pipe, couplings and hand primer.',
          ],
        },
      ],
    },
    da: {
      title: 'Luft i brændstofsystemet',
      cause: 'Der kom luft ind, da tanken løb tør, eller filteret blev skiftet.',
      checkFirst: [
        'Fyld tanken, og tjek, at filteret har én pakning, og at den sidder rigtigt.',
        'Luft ud ved filteret med håndpumpen, til der ikke kommer bobler.',
        'Tørn højst 15 sekunder ad gangen; løsn aldrig common rail-rør for at lufte ud.',
      ],
      alternatives: [
        {
          cause: 'Sugesiden tager falsk luft.',
          checkFirst: ['Sæt en klar slange før fødepumpen, og tjek sugerør, koblinger og håndpumpe.'],
        },
      ],
    },
  },
  {
    id: 'wrong-fuel',
    severity: 'high',
    rules: ['petrol', 'petrol fuel'],
    context: 'engine',
    en: {
      title: 'Petrol or AdBlue in the diesel',
      cause: 'The wrong fluid in a tank destroys the pump and injectors once it circulates.',
      checkFirst: [
        'Do not start the engine or switch on the ignition.',
        'Drain and clean the tank that was filled wrongly.',
        'Replace the filters and flush the low-pressure lines.',
      ],
      alternatives: [
        {
          cause: 'The engine has run on it, and the high-pressure pump is damaged.',
          checkFirst: ['Look for metal or white crystals in the filter housing and metering valve.'],
        },
      ],
    },
    da: {
      title: 'Benzin eller AdBlue i dieselen',
      cause: 'Forkert væske i tanken ødelægger pumpe og dyser, så snart den cirkulerer.',
      checkFirst: [
        'Start ikke motoren, og slå ikke tændingen til.',
        'Tøm og rens den tank, der er fyldt forkert.',
        'Skift filtrene, og skyl lavtryksledningerne.',
      ],
      alternatives: [
        {
          cause: 'Motoren har kørt på det, og højtrykspumpen er skadet.',
          checkFirst: ['Se efter metal eller hvide krystaller i filterhus og doseringsventil.'],
        },
      ],
    },
  },
  {
    id: 'high-fuel-consumption',
    severity: 'low',
    rules: ['fuel consume', 'fuel consume high|low'],
    context: 'engine',
    en: {
      title: 'High fuel consumption',
      cause: 'Extra rolling resistance or an engine that is short of air.',
      checkFirst: [
        'Compare litres filled with the trip data, and rule out leaks and more idling.',
        'Check tyre pressures, and compare hub temperatures for a dragging brake.',
        'Check the air filter and pressure-test the charge-air system.',
      ],
      alternatives: [
        {
          cause: 'Frequent regeneration or worn injectors.',
          checkFirst: ['Read the regeneration interval and the cylinder balance values.'],
        },
      ],
    },
    da: {
      title: 'Højt brændstofforbrug',
      cause: 'Ekstra rullemodstand eller en motor, der mangler luft.',
      checkFirst: [
        'Sammenlign tankede liter med kørselsdata, og udeluk lækager og mere tomgang.',
        'Tjek dæktryk, og sammenlign navtemperaturer for at finde en slæbende bremse.',
        'Tjek luftfilteret, og trykprøv ladeluftsystemet.',
      ],
      alternatives: [
        {
          cause: 'Hyppig regenerering eller slidte dyser.',
          checkFirst: ['Aflæs regenereringsintervallet og cylinderbalancen.'],
        },
      ],
    },
  },
];
