import { type SymptomGuideDefinition } from '../types';

export const STEERING_GUIDES: readonly SymptomGuideDefinition[] = [
  {
    id: 'steering-heavy',
    severity: 'critical',
    rules: ['steering hard|not|stuck|fault|low|slow|jerk'],
    context: 'pump',
    en: {
      title: 'Heavy steering',
      cause: 'Too little assistance, from low fluid, a slipping belt or a worn pump.',
      checkFirst: [
        'Do not drive until the steering is normal.',
        'Check the fluid level, the belt and the front tyre pressures.',
        'Replace the reservoir filter and bleed the system.',
        'Measure pump pressure and flow, and check the priority valve on a machine.',
      ],
      alternatives: [
        {
          cause: 'Seized kingpins or a stiff column joint.',
          checkFirst: ['Lift the axle, disconnect the drag link and swing the wheels by hand.'],
        },
      ],
    },
    da: {
      title: 'Tung styring',
      cause: 'For lidt servohjælp på grund af lav oliestand, en rem, der glider, eller en slidt pumpe.',
      checkFirst: [
        'Kør ikke, før styringen er normal.',
        'Tjek oliestand, rem og dæktryk foran.',
        'Skift filteret i beholderen, og luft systemet ud.',
        'Mål pumpens tryk og flow, og tjek prioritetsventilen på en maskine.',
      ],
      alternatives: [
        {
          cause: 'Fastgroede spindelbolte eller et stramt ratstammekryds.',
          checkFirst: ['Løft akslen, tag styrestangen af, og drej hjulene med hånden.'],
        },
      ],
    },
  },
  {
    id: 'steering-play',
    severity: 'critical',
    rules: ['steering play|knock|wear|sway', 'wander'],
    context: 'wheel',
    en: {
      title: 'Play in the steering',
      cause: 'A worn ball joint on the drag link or track rod, which can separate.',
      checkFirst: [
        'Have someone rock the steering wheel while you watch each joint.',
        'Check the steering box bolts, the drop arm and the column joints.',
        'Lift the axle and check the kingpins and wheel bearings.',
        'Do not drive with a loose joint.',
      ],
      alternatives: [
        {
          cause: 'Wear inside the steering box.',
          checkFirst: ['Compare input and output movement with the box centred.'],
        },
      ],
    },
    da: {
      title: 'Slør i styretøjet',
      cause: 'En slidt styrekugle på styrestang eller sporstang, som kan gå fra hinanden.',
      checkFirst: [
        'Lad en anden vrikke med rattet, mens du ser på hvert led.',
        'Tjek styrehusets bolte, pitmanarmen og ratstammens kryds.',
        'Løft akslen, og tjek spindelbolte og hjullejer.',
        'Kør ikke med et løst led.',
      ],
      alternatives: [
        {
          cause: 'Slid inde i styrehuset.',
          checkFirst: ['Sammenlign bevægelsen ind og ud med styrehuset i midterstilling.'],
        },
      ],
    },
  },
  {
    id: 'steering-pulls',
    severity: 'high',
    rules: ['pull side', 'steering side|pull', 'sink side steering'],
    context: 'steering move',
    en: {
      title: 'Pulls to one side while driving',
      cause: 'Unequal tyre pressures or wrong axle alignment.',
      checkFirst: [
        'Check the pressure and wear of the front tyres.',
        'Compare hub temperatures for a dragging brake.',
        'Swap the front wheels side to side, then measure the alignment of all axles.',
      ],
      alternatives: [
        {
          cause: 'A worn bush or broken spring centre bolt has let an axle shift.',
          checkFirst: ['Measure the wheelbase on both sides and inspect the axle mountings.'],
        },
      ],
    },
    da: {
      title: 'Trækker til den ene side under kørsel',
      cause: 'Forskelligt dæktryk eller forkert sporing.',
      checkFirst: [
        'Tjek fordækkenes tryk og slid.',
        'Sammenlign navtemperaturerne for at finde en slæbende bremse.',
        'Byt forhjulene om, og mål derefter sporingen på alle aksler.',
      ],
      alternatives: [
        {
          cause: 'En slidt bøsning eller knækket centerbolt har ladet en aksel flytte sig.',
          checkFirst: ['Mål akselafstanden i begge sider, og efterse akslens ophæng.'],
        },
      ],
    },
  },
  {
    id: 'steering-fluid-leak',
    severity: 'high',
    rules: ['steering leak|whine|noise|squeal|bubble', 'steering oil leak|low'],
    context: 'pump oil hose',
    en: {
      title: 'Power steering leaks or whines',
      cause: 'Fluid is escaping and the pump draws air, so assistance can fail without warning.',
      checkFirst: [
        'Check the level, and look for foam in the reservoir.',
        'Inspect the hoses, pump and steering box seals while someone steers.',
        'Repair, fill with the specified fluid and bleed.',
      ],
      alternatives: [
        {
          cause: 'A blocked reservoir filter or a worn pump.',
          checkFirst: ['Replace the filter, look for metal in it and measure pump flow.'],
        },
      ],
    },
    da: {
      title: 'Servostyringen lækker eller hyler',
      cause: 'Der løber olie ud, og pumpen suger luft, så servohjælpen kan svigte uden varsel.',
      checkFirst: [
        'Tjek standen, og se efter skum i beholderen.',
        'Efterse slanger, pumpe og styrehusets pakdåser, mens en anden drejer på rattet.',
        'Reparér, fyld den foreskrevne olie på, og luft ud.',
      ],
      alternatives: [
        {
          cause: 'Stoppet filter i beholderen eller slidt pumpe.',
          checkFirst: ['Skift filteret, se efter metal i det, og mål pumpens flow.'],
        },
      ],
    },
  },
  {
    id: 'steering-vibration',
    severity: 'high',
    rules: ['steering|wheel|tyre vibration', 'vibration speed'],
    context: 'speed steering',
    en: {
      title: 'Steering wheel shakes',
      cause: 'An unbalanced or damaged front wheel.',
      checkFirst: [
        'Check the wheel nuts first.',
        'Inspect the tyres for bulges and flat spots, and the rims for packed mud.',
        'Measure the run-out and balance the wheels.',
      ],
      alternatives: [
        {
          cause: 'Worn steering joints, kingpins or dampers.',
          checkFirst: ['Lift the axle, check each joint for play, and look for leaking dampers.'],
        },
      ],
    },
    da: {
      title: 'Rattet ryster',
      cause: 'Et forhjul er ude af balance eller skadet.',
      checkFirst: [
        'Tjek hjulmøtrikkerne først.',
        'Efterse dækkene for buler og flade pletter og fælgene for mudder.',
        'Mål kastet, og afbalancér hjulene.',
      ],
      alternatives: [
        {
          cause: 'Slidte styrekugler, spindelbolte eller støddæmpere.',
          checkFirst: ['Løft akslen, tjek hvert led for slør, og se efter utætte støddæmpere.'],
        },
      ],
    },
  },
];
