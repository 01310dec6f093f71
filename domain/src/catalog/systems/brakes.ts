import { DATA_VALUE, MONITOR, POWER_SUPPLY } from '../componentTypes/electronics';
import { ACTUATOR, RELAY, SOLENOID } from '../componentTypes/outputs';
import {
  ANALOG_SENSOR,
  LEVEL_SENSOR,
  POSITION_SENSOR,
  PRESSURE_SENSOR,
  SPEED_SENSOR,
  SWITCH,
} from '../componentTypes/sensors';
import {
  ABOVE_NORMAL,
  BELOW_NORMAL,
  CIRCUIT,
  CONDITION_PRESENT,
  ERRATIC,
  NETWORK,
  OUT_OF_RANGE,
} from '../failureModes';
import { nameWheels } from '../positionNames';
import { PRECAUTIONS } from '../precautions';
import { type Component, type Fault } from '../types';

const WORN_PADS: Fault = {
  fmis: OUT_OF_RANGE,
  en: [
    'The brake pads are near or at their wear limit',
    'Measure inner and outer pad and the disc on both sides of the axle.',
    'If the wear is uneven, check caliper guides and adjuster.',
    'If the pads are good, check the sensor and its cable.',
  ],
  da: [
    'Bremseklodserne er tæt på eller ved slidgrænsen',
    'Mål inder- og yderklods samt skive i begge sider af akslen.',
    'Er sliddet ujævnt, så kontrollér kaliberens føringer og justering.',
    'Er klodserne gode, så kontrollér føleren og dens kabel.',
  ],
};

export const BRAKES: readonly Component[] = [
  {
    names: [...nameWheels(789, 'ABS wheel sensor', 'ABS-hjulføler')],
    part: { en: 'the wheel speed sensor', da: 'hjulføleren' },
    type: SPEED_SENSOR,
    location: 'axle',
    severity: 'medium',
    faults: [
      {
        fmis: BELOW_NORMAL,
        en: [
          'The wheel speed sensor has been pushed away from its tone ring',
          'Push the sensor fully in, and replace its clamping sleeve if it is loose.',
          'Check the wheel bearing for play, which pushes it back out.',
          'Raise and spin the wheel at half a turn a second: expect at least about 0.2 V AC.',
          'After the repair, test-drive until the lamp goes out. Until then, ABS is off on this wheel.',
        ],
        da: [
          'Hjulføleren er skubbet væk fra tandkransen',
          'Skub føleren helt i bund, og skift klembøsningen, hvis den sidder løst.',
          'Kontrollér hjullejet for slør, som skubber den ud igen.',
          'Løft hjulet, og drej det en halv omgang i sekundet: forvent mindst ca. 0,2 V AC.',
          'Prøvekør efter reparationen, til lampen slukker. Indtil da er ABS ude af drift på hjulet.',
        ],
      },
      {
        fmis: [...ERRATIC, 7, 9, 14],
        en: [
          'A dirty or damaged tone ring, or a cable that breaks contact',
          'Compare all wheel speeds on a slow drive and look for drop-outs.',
          'Measure the sensor while bending its cable: a passive one is typically 1 to 2 kΩ.',
          'Inspect the ring for rust and missing teeth, and the bearing for play.',
        ],
        da: [
          'Snavset eller beskadiget tandkrans eller et kabel med løs forbindelse',
          'Sammenlign alle hjulhastigheder ved langsom kørsel, og se efter udfald.',
          'Mål føleren, mens kablet bøjes: en passiv føler er typisk 1 til 2 kΩ.',
          'Efterse tandkransen for rust og manglende tænder og lejet for slør.',
        ],
      },
      {
        fmis: [13],
        en: [
          'The tyre size or tone ring differs from the other wheels',
          'Compare tyre sizes and pressures on all sensed wheels.',
          'Check the ring’s tooth count and the programmed tyre size.',
        ],
        da: [
          'Dækstørrelse eller tandkrans afviger fra de andre hjul',
          'Sammenlign dækstørrelse og dæktryk på alle hjul med føler.',
          'Kontrollér tandkransens tandantal og den programmerede dækstørrelse.',
        ],
      },
    ],
  },
  {
    names: [
      ...nameWheels(795, 'ABS modulator valve', 'ABS-ventil'),
      ...nameWheels(932, 'ABS hold solenoid', 'ABS-holdeventil'),
      ...nameWheels(938, 'ABS release solenoid', 'ABS-udluftningsventil'),
    ],
    part: { en: 'the ABS modulator valve', da: 'ABS-ventilen' },
    type: SOLENOID,
    location: 'chassis',
    severity: 'medium',
    fmisBySeverity: { high: [7] },
    precaution: PRECAUTIONS.airBrake,
    faults: [
      {
        fmis: [2, 7, CONDITION_PRESENT],
        en: [
          'The ABS valve is sticking from dirt, oil or ice',
          'Chock the wheels and run the valve test: it should exhaust sharply at the wheel concerned.',
          'Check its exhaust port, and the air tanks for water and oil.',
          'Confirm brake force and release on a roller tester.',
        ],
        da: [
          'ABS-ventilen hænger på grund af snavs, olie eller is',
          'Sæt stopklodser ved hjulene, og kør ventiltesten: den skal blæse skarpt af ved det rigtige hjul.',
          'Kontrollér udluftningen, og se efter vand og olie i lufttankene.',
          'Kontrollér på rullefeltet, at bremsen tager og slipper.',
        ],
      },
      {
        fmis: [4, 6],
        en: [
          'Water or chafing is shorting the ABS valve’s cable to ground',
          'Open the valve’s plug and follow the cable along the frame.',
          'Measure both coils to the common pin: they should be alike, and open to ground.',
          'Measure the cable to ground, then run the valve test. ABS is off on this wheel meanwhile.',
        ],
        da: [
          'Vand eller slid kortslutter ABS-ventilens kabel til stel',
          'Åbn ventilens stik, og følg kablet langs rammen.',
          'Mål begge spoler til fællesbenet: de skal være ens og uden forbindelse til stel.',
          'Mål kablet til stel, og kør ventiltesten. ABS er imens ude af drift på hjulet.',
        ],
      },
    ],
  },
  {
    names: [
      [802, 'ABS valve supply, diagonal 1', 'Forsyning til ABS-ventiler, diagonal 1'],
      [803, 'ABS valve supply, diagonal 2', 'Forsyning til ABS-ventiler, diagonal 2'],
    ],
    part: { en: 'the ABS valve supply', da: 'forsyningen til ABS-ventilerne' },
    type: POWER_SUPPLY,
    location: 'chassis',
    severity: 'medium',
    faults: [
      {
        fmis: [2, 4, 5, 6, ...BELOW_NORMAL],
        en: [
          'The supply to one pair of ABS valves is low or missing',
          'Check the ABS fuses and battery voltage.',
          'Load supply and ground at the ABS unit with a bulb.',
          'Measure the valves’ common wire to ground. The relay itself is often inside the unit.',
        ],
        da: [
          'Forsyningen til det ene par ABS-ventiler er lav eller mangler',
          'Kontrollér ABS-sikringerne og batterispændingen.',
          'Belast forsyning og stel ved ABS-enheden med en pære.',
          'Mål ventilernes fællesledning til stel. Selve relæet sidder ofte inde i enheden.',
        ],
      },
      {
        fmis: [3, 7],
        en: [
          'The ABS valve supply stays live when the unit switches it off',
          'With the ABS unit unplugged and the ignition on, measure the valves’ common wire: it must carry no voltage.',
          'If it does, look for water or chafing in the valve cables. If not, the unit’s internal relay is stuck.',
        ],
        da: [
          'Der er stadig spænding på ABS-ventilerne, når enheden slår forsyningen fra',
          'Mål ventilernes fællesledning med ABS-enheden frakoblet og tænding på: der må ikke være spænding.',
          'Er der spænding, så se efter vand og slid i ventilkablerne. Ellers hænger relæet inde i enheden.',
        ],
      },
    ],
  },
  {
    names: [
      [806, 'Traction control valve 1', 'ASR-ventil 1'],
      [807, 'Traction control valve 2', 'ASR-ventil 2'],
    ],
    part: { en: 'the traction control valve', da: 'ASR-ventilen' },
    type: SOLENOID,
    location: 'chassis',
    severity: 'medium',
    precaution: PRECAUTIONS.airBrake,
    faults: [
      {
        fmis: [2, 7, CONDITION_PRESENT],
        en: [
          'The traction control valve is sticking or leaking',
          'Listen for leaks, and check that the drive wheels’ brakes release.',
          'Check its air supply and run the valve test with the wheels chocked.',
        ],
        da: [
          'ASR-ventilen hænger eller er utæt',
          'Lyt efter lækager, og kontrollér, at drivhjulenes bremser slipper.',
          'Kontrollér lufttilførslen, og kør ventiltesten med stopklodser ved hjulene.',
        ],
      },
    ],
  },
  {
    names: [[801, 'Retarder cut-out relay', 'Relæ til retarderfrakobling']],
    part: { en: 'the retarder cut-out relay', da: 'relæet til retarderfrakobling' },
    type: RELAY,
    location: 'cab',
    severity: 'medium',
    faults: [
      {
        en: [
          'The ABS unit cannot switch off the retarder',
          'Avoid the retarder on slippery roads until this is repaired.',
          'Swap the relay and test it with the diagnostic tool.',
        ],
        da: [
          'ABS-enheden kan ikke koble retarderen fra',
          'Undgå retarderen i glat føre, indtil fejlen er udbedret.',
          'Byt relæet, og test det med testeren.',
        ],
      },
    ],
  },
  {
    names: [
      [563, 'ABS status', 'ABS-status'],
      [1815, 'Stability control brake light request', 'Bremselyssignal fra stabilitetskontrol'],
      [1818, 'Rollover protection', 'Væltesikring'],
      [2917, 'External brake request status', 'Status for ekstern bremseanmodning'],
      [2912, 'Hill holder mode', 'Bakkestarthjælpens tilstand'],
      [1236, 'Hold signal', 'Holdesignal'],
    ],
    part: { en: 'the brake control', da: 'bremsestyringen' },
    type: DATA_VALUE,
    location: 'chassis',
    severity: 'medium',
    faults: [
      {
        en: [
          'The brake controller reports that this function is unavailable',
          'Read the brake controller’s own codes and repair wheel sensor and pressure faults first.',
          'Check air pressure, and the function’s switch in live data.',
        ],
        da: [
          'Bremsestyringen melder, at funktionen ikke er tilgængelig',
          'Udlæs bremsestyringens egne koder, og udbedr først fejl på hjulfølere og tryk.',
          'Kontrollér lufttrykket og funktionens kontakt i livedata.',
        ],
      },
      {
        fmis: [9],
        en: [
          'The ABS unit has stopped sending on the CAN bus',
          'See whether the ABS lamp does its self-test and the unit answers the diagnostic tool.',
          'Check its fuses, ground and plug.',
          'With power off, measure CAN-H to CAN-L at its plug: about 60 Ω.',
        ],
        da: [
          'ABS-enheden er holdt op med at sende på CAN-bussen',
          'Se, om ABS-lampen laver selvtest, og om enheden svarer testeren.',
          'Kontrollér dens sikringer, stel og stik.',
          'Mål mellem CAN-H og CAN-L i stikket med strømmen afbrudt: ca. 60 Ω.',
        ],
      },
    ],
  },
  {
    names: [[2622, 'Hill holder', 'Bakkestarthjælp']],
    part: { en: 'the hill holder valve', da: 'bakkestarthjælpens ventil' },
    type: SOLENOID,
    location: 'chassis',
    severity: 'medium',
    precaution: PRECAUTIONS.airBrake,
    faults: [
      {
        fmis: [2, 7, CONDITION_PRESENT],
        en: [
          'The hill holder valve sticks or leaks',
          'Chock the wheels, command the valve, and check that the brakes hold and then release.',
          'Check its air supply and listen for leaks.',
        ],
        da: [
          'Bakkestarthjælpens ventil hænger eller er utæt',
          'Sæt stopklodser ved hjulene, aktivér ventilen, og kontrollér, at bremserne holder og derefter slipper.',
          'Kontrollér lufttilførslen, og lyt efter lækager.',
        ],
      },
    ],
  },
  {
    names: [
      [117, 'Brake air pressure, circuit 1', 'Bremsetryk, kreds 1'],
      [118, 'Brake air pressure, circuit 2', 'Bremsetryk, kreds 2'],
      [1087, 'Service brake air, circuit 1', 'Forrådstryk, bremsekreds 1'],
      [1088, 'Service brake air, circuit 2', 'Forrådstryk, bremsekreds 2'],
      [46, 'Air supply pressure', 'Forsyningstryk i trykluftanlæg'],
      [1086, 'Parking and trailer brake air', 'Lufttryk til parkerings- og trailerbremse'],
    ],
    part: { en: 'the air pressure sensor', da: 'lufttryksføleren' },
    type: PRESSURE_SENSOR,
    location: 'chassis',
    severity: 'medium',
    fmisBySeverity: { critical: [1], high: [17, 18, 0] },
    precaution: PRECAUTIONS.airBrake,
    faults: [
      {
        fmis: BELOW_NORMAL,
        en: [
          'An air leak, or the compressor is not keeping up',
          'Do not drive: the spring brakes can apply by themselves. Chock the wheels and listen for leaks with the brakes released and applied.',
          'Disconnect the trailer to see which vehicle leaks.',
          'Time the pressure build-up, and check air dryer, protection valve and compressor.',
        ],
        da: [
          'En luftlækage, eller kompressoren kan ikke følge med',
          'Kør ikke: fjederbremserne kan slå til af sig selv. Sæt stopklodser ved hjulene, og lyt efter lækager med løsnet og aktiveret bremse.',
          'Kobl traileren fra for at se, hvilket køretøj der er utæt.',
          'Tag tid på trykopbygningen, og kontrollér lufttørrer, firekredsventil og kompressor.',
        ],
      },
      {
        fmis: ABOVE_NORMAL,
        en: [
          'The compressor does not unload',
          'Compare with a gauge and listen for the air dryer’s purge.',
          'Check the governor and its signal line for ice and blockage.',
        ],
        da: [
          'Kompressoren aflaster ikke',
          'Sammenlign med et manometer, og lyt efter lufttørrerens afblæsning.',
          'Kontrollér trykregulatoren og dens styreledning for is og tilstopning.',
        ],
      },
    ],
  },
  {
    names: [
      [116, 'Brake application pressure', 'Udstyret bremsetryk'],
      [1049, 'Brake pressure sensor, axle 1', 'Bremsetryksføler, aksel 1'],
      [1052, 'Brake pressure sensor, axle 2', 'Bremsetryksføler, aksel 2'],
      [1055, 'Brake pressure sensor, axle 3', 'Bremsetryksføler, aksel 3'],
      [1058, 'Trailer control pressure sensor', 'Trykføler i trailerstyring'],
    ],
    part: { en: 'the brake pressure sensor', da: 'bremsetryksføleren' },
    type: PRESSURE_SENSOR,
    location: 'chassis',
    severity: 'medium',
    fmisBySeverity: { high: [...OUT_OF_RANGE, 7] },
    precaution: PRECAUTIONS.airBrake,
    faults: [
      {
        fmis: [...OUT_OF_RANGE, 7],
        en: [
          'The delivered brake pressure does not match the pedal',
          'With full tanks and the pedal released, the value should be zero.',
          'Apply the brakes, compare with a gauge at the test port and listen for leaks.',
          'Check brake force on a roller tester.',
        ],
        da: [
          'Det udstyrede bremsetryk passer ikke til pedalen',
          'Med fulde tanke og sluppet pedal skal værdien være nul.',
          'Træd på bremsen, sammenlign med et manometer på prøveudtaget, og lyt efter lækager.',
          'Kontrollér bremsekraften på rullefeltet.',
        ],
      },
    ],
  },
  {
    names: [
      [1047, 'EBS pressure control, axle 1', 'EBS-trykregulering, aksel 1'],
      [1050, 'EBS pressure control, axle 2', 'EBS-trykregulering, aksel 2'],
      [1053, 'EBS pressure control, axle 3', 'EBS-trykregulering, aksel 3'],
      [1048, 'EBS backup circuit, axle 1', 'EBS-reservekreds, aksel 1'],
      [1051, 'EBS backup circuit, axle 2', 'EBS-reservekreds, aksel 2'],
      [1054, 'EBS backup circuit, axle 3', 'EBS-reservekreds, aksel 3'],
    ],
    part: { en: 'the EBS axle modulator', da: 'EBS-akselmodulatoren' },
    type: ACTUATOR,
    location: 'chassis',
    severity: 'high',
    precaution: PRECAUTIONS.airBrake,
    faults: [
      {
        en: [
          'The axle modulator cannot deliver the requested brake pressure',
          'Check supply pressure, and the lines for kinks and leaks.',
          '{inspection}',
          'Compare requested and measured pressure, then check brake force on a roller tester.',
        ],
        da: [
          'Akselmodulatoren kan ikke levere det ønskede bremsetryk',
          'Kontrollér forrådstrykket, og se efter knæk og lækager på rørene.',
          '{inspection}',
          'Sammenlign ønsket og målt tryk, og kontrollér bremsekraften på rullefeltet.',
        ],
      },
    ],
  },
  {
    names: [
      [1056, 'Trailer brake control', 'Styring af trailerbremse'],
      [1057, 'Trailer brake backup circuit', 'Reservekreds til trailerbremse'],
    ],
    part: { en: 'the trailer control valve', da: 'trailerstyreventilen' },
    type: ACTUATOR,
    location: 'chassis',
    severity: 'high',
    precaution: PRECAUTIONS.airBrake,
    faults: [
      {
        en: [
          'The trailer control valve does not deliver the expected pressure',
          'Check coupling heads, seals and hoses for leaks.',
          'Put a gauge on the control line: pressure must follow the pedal and fall to zero.',
          'Check the valve’s plug and coil, and test the trailer’s brakes before driving.',
        ],
        da: [
          'Trailerstyreventilen leverer ikke det forventede tryk',
          'Kontrollér koblingshoveder, pakninger og slanger for lækager.',
          'Sæt manometer på styreledningen: trykket skal følge pedalen og falde til nul.',
          'Kontrollér ventilens stik og spole, og test trailerens bremser før kørsel.',
        ],
      },
    ],
  },
  {
    names: [
      [1042, 'Trailer data link (ISO 11992)', 'Dataforbindelse til trailer (ISO 11992)'],
      [1836, 'Trailer ABS status', 'Trailerens ABS-status'],
      [1792, 'Trailer ABS warning', 'Advarsel fra trailerens ABS'],
    ],
    part: { en: 'the trailer’s brake connection', da: 'trailerens bremseforbindelse' },
    type: MONITOR,
    location: 'chassis',
    severity: 'medium',
    faults: [
      {
        fmis: [2, 12, ...NETWORK, ...CIRCUIT, CONDITION_PRESENT],
        en: [
          'A damaged ABS/EBS cable, or a fault in the trailer’s brake unit',
          'Check both ISO 7638 sockets for burnt or green pins, and try another cable.',
          'Check the tractor’s trailer ABS fuses, and measure the socket under load.',
          'Read the trailer’s own codes. Without power it may have no ABS or load sensing.',
        ],
        da: [
          'Beskadiget ABS/EBS-kabel eller fejl i trailerens bremseenhed',
          'Kontrollér begge ISO 7638-dåser for brændte eller irrede ben, og prøv et andet kabel.',
          'Kontrollér trækkerens sikringer til trailer-ABS, og mål dåsen under belastning.',
          'Udlæs trailerens egne koder. Uden strøm kan den være uden ABS og lastafhængig bremsning.',
        ],
      },
    ],
  },
  {
    names: [
      [819, 'Trailer brake slack, front left', 'Trailerbremsens vandring, venstre for'],
      [820, 'Trailer brake slack, front right', 'Trailerbremsens vandring, højre for'],
      [821, 'Trailer brake slack, rear left', 'Trailerbremsens vandring, venstre bag'],
      [822, 'Trailer brake slack, rear right', 'Trailerbremsens vandring, højre bag'],
      ...nameWheels(3795, 'Trailer brake stroke', 'Trailerbremsens slaglængde'),
    ],
    part: { en: 'the brake stroke sensor', da: 'slaglængdeføleren' },
    type: ANALOG_SENSOR,
    location: 'axle',
    severity: 'medium',
    fmisBySeverity: { high: [...OUT_OF_RANGE, 7] },
    precaution: PRECAUTIONS.airBrake,
    faults: [
      {
        fmis: [...OUT_OF_RANGE, 7],
        en: [
          'The brake has too much stroke or is dragging',
          'Chock the wheels and measure the push rod’s stroke against the other side.',
          'Check linings, cam bushes and return springs. Never open a spring brake chamber.',
          'Test the automatic slack adjuster: adjusting it by hand only hides the fault.',
        ],
        da: [
          'Bremsen har for lang slaglængde eller slæber',
          'Sæt stopklodser ved hjulene, og sammenlign trykstangens vandring med den anden sides.',
          'Kontrollér belægninger, nøglebøsninger og returfjedre. Åbn aldrig en fjederbremsecylinder.',
          'Test den selvjusterende bremsearm: manuel justering skjuler kun fejlen.',
        ],
      },
    ],
  },
  {
    names: [...nameWheels(1060, 'Brake wear sensor', 'Slidføler på bremse')],
    part: { en: 'the brake wear sensor', da: 'slidføleren' },
    type: ANALOG_SENSOR,
    location: 'axle',
    severity: 'medium',
    fmisBySeverity: { high: [0, 1, 16, 18] },
    faults: [WORN_PADS],
  },
  {
    names: [...nameWheels(1099, 'Brake lining remaining', 'Resterende bremsebelægning')],
    part: { en: 'the brake wear sensor', da: 'slidføleren' },
    type: ANALOG_SENSOR,
    location: 'axle',
    severity: 'medium',
    fmisBySeverity: { high: [1, 18] },
    faults: [{ ...WORN_PADS, fmis: BELOW_NORMAL }],
  },
  {
    names: [
      [1067, 'Brake signal sensor 1', 'Bremsesignalføler 1'],
      [1068, 'Brake signal sensor 2', 'Bremsesignalføler 2'],
      [1066, 'Foot brake valve transmitter', 'Fodbremseventilens signalgiver'],
      [521, 'Brake pedal position', 'Bremsepedalens position'],
    ],
    part: { en: 'the brake signal sensor', da: 'bremsesignalføleren' },
    type: POSITION_SENSOR,
    location: 'cab',
    severity: 'medium',
    fmisBySeverity: { high: [7, 12] },
    faults: [
      {
        fmis: [2, 7],
        en: [
          'The brake demand signals disagree or do not return to zero',
          'Check that the pedal returns fully.',
          'Watch both signals while braking slowly: they should rise together from zero.',
          'Check the plugs at the foot valve for corrosion, and the 5 V supply.',
        ],
        da: [
          'Bremsesignalerne stemmer ikke overens eller går ikke tilbage til nul',
          'Kontrollér, at pedalen går helt tilbage.',
          'Følg begge signaler ved langsom nedtrædning: de skal stige sammen fra nul.',
          'Kontrollér stikkene ved fodbremseventilen for ir, og mål 5 V-forsyningen.',
        ],
      },
    ],
  },
  {
    names: [
      [597, 'Brake switch', 'Bremsekontakt'],
      [603, 'Brake pedal switch 2', 'Bremsepedalkontakt 2'],
      [1045, 'Brake light switch 1', 'Bremselyskontakt 1'],
      [1046, 'Brake light switch 2', 'Bremselyskontakt 2'],
    ],
    part: { en: 'the brake switch', da: 'bremsekontakten' },
    type: SWITCH,
    location: 'cab',
    severity: 'medium',
    faults: [
      {
        en: [
          'The brake switch is misadjusted or sticking',
          'Check that the brake lights come on and go off with the pedal.',
          'Watch the input in live data at light pedal pressure.',
          'Adjust the switch, or check its air line if it is pressure-operated.',
        ],
        da: [
          'Bremsekontakten er fejljusteret eller hænger',
          'Kontrollér, at bremselyset tænder og slukker med pedalen.',
          'Følg indgangen i livedata ved let pedaltryk.',
          'Justér kontakten, eller kontrollér luftslangen, hvis den er trykstyret.',
        ],
      },
    ],
  },
  {
    names: [[70, 'Parking brake switch', 'Kontakt til parkeringsbremse']],
    part: { en: 'the parking brake switch', da: 'parkeringsbremsens kontakt' },
    type: SWITCH,
    location: 'cab',
    severity: 'medium',
    precaution: PRECAUTIONS.airBrake,
    faults: [
      {
        en: [
          'The parking brake switch does not follow the brake',
          'Chock the wheels, build full air pressure and watch the input as you apply and release.',
          'Check the switch’s plug and air line.',
        ],
        da: [
          'Parkeringsbremsens kontakt følger ikke bremsen',
          'Sæt stopklodser ved hjulene, byg fuldt lufttryk op, og følg indgangen, mens bremsen trækkes og løsnes.',
          'Kontrollér kontaktens stik og luftslange.',
        ],
      },
    ],
  },
  {
    names: [
      [2580, 'Hydraulic brake pressure, circuit 1', 'Hydraulisk bremsetryk, kreds 1'],
      [2581, 'Hydraulic brake pressure, circuit 2', 'Hydraulisk bremsetryk, kreds 2'],
    ],
    part: { en: 'the hydraulic brake pressure sensor', da: 'trykføleren i den hydrauliske bremse' },
    type: PRESSURE_SENSOR,
    location: 'chassis',
    severity: 'high',
    fmisBySeverity: { critical: [1, 18] },
    precaution: PRECAUTIONS.hydraulicBrake,
    faults: [
      {
        fmis: BELOW_NORMAL,
        en: [
          'A leak, a flat accumulator or a weak pump in the brake circuit',
          'Do not drive. Check the fluid level and look for leaks at every wheel.',
          'With the engine off, count the brake applications before the warning comes on.',
          'Measure charge pressure. Discharge the accumulators before opening anything.',
        ],
        da: [
          'Lækage, akkumulator uden fortryk eller svag pumpe i bremsekredsen',
          'Kør ikke. Kontrollér væskestanden, og se efter lækager ved alle hjul.',
          'Tæl med standset motor, hvor mange bremsninger der går, før advarslen kommer.',
          'Mål akkumulatorernes tryk. Tag trykket af dem, før noget åbnes.',
        ],
      },
    ],
  },
  {
    names: [[2931, 'Brake fluid level', 'Bremsevæskestand']],
    part: { en: 'the brake fluid level switch', da: 'bremsevæskens niveaukontakt' },
    type: LEVEL_SENSOR,
    location: 'chassis',
    severity: 'high',
    fmisBySeverity: { critical: [1] },
    faults: [
      {
        fmis: BELOW_NORMAL,
        en: [
          'Brake fluid is low from a leak or worn pads',
          'Do not drive until the pedal is firm. Check the reservoir.',
          'Look for leaks at pipes, hoses and calipers, and measure the pads.',
        ],
        da: [
          'Bremsevæskestanden er lav på grund af lækage eller slidte klodser',
          'Kør ikke, før pedalen er fast. Kontrollér beholderen.',
          'Se efter lækager ved rør, slanger og kalibre, og mål klodserne.',
        ],
      },
    ],
  },
  {
    names: [[1044, 'Brake hydraulic pump motor', 'Motor til hydraulisk bremsepumpe']],
    part: { en: 'the brake pump motor', da: 'bremsepumpens motor' },
    type: ACTUATOR,
    location: 'chassis',
    severity: 'high',
    precaution: PRECAUTIONS.hydraulicBrake,
    faults: [
      {
        fmis: [2, 7, ...BELOW_NORMAL, CONDITION_PRESENT],
        en: [
          'The brake pump does not run or cannot build pressure',
          'Check the fluid level and the pump’s fuse, relay and ground.',
          'Command it and measure voltage, current and pressure rise.',
        ],
        da: [
          'Bremsepumpen kører ikke eller kan ikke bygge tryk op',
          'Kontrollér væskestanden og pumpens sikring, relæ og stel.',
          'Aktivér den, og mål spænding, strøm og trykstigning.',
        ],
      },
    ],
  },
  {
    names: [
      [904, 'Front axle speed', 'Forakslens hastighed'],
      [905, 'Wheel speed, front left', 'Hjulhastighed, venstre for'],
      [906, 'Wheel speed, front right', 'Hjulhastighed, højre for'],
      [907, 'Wheel speed, rear left', 'Hjulhastighed, venstre bag'],
    ],
    part: { en: 'the wheel speed sensor', da: 'hjulføleren' },
    type: SPEED_SENSOR,
    location: 'axle',
    severity: 'medium',
    faults: [
      {
        fmis: [...ERRATIC, ...OUT_OF_RANGE],
        en: [
          'The wheel speed from the brake controller drops out or differs from the others',
          'Read the brake controller’s own codes: they name the sensor.',
          'Compare all wheel speeds on a slow drive, and check the tyre sizes.',
          'On the wheel that differs, push the sensor fully in and inspect its cable and tone ring.',
        ],
        da: [
          'Hjulhastigheden fra bremsestyringen falder ud eller afviger fra de andre',
          'Udlæs bremsestyringens egne koder: de udpeger føleren.',
          'Sammenlign alle hjulhastigheder ved langsom kørsel, og kontrollér dækstørrelserne.',
          'Skub føleren helt i bund på det hjul, der afviger, og efterse kabel og tandkrans.',
        ],
      },
    ],
  },
];
