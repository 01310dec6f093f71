import { type SymptomGuideDefinition } from '../types';

export const CAB_GUIDES: readonly SymptomGuideDefinition[] = [
  {
    id: 'air-conditioning-warm',
    severity: 'low',
    rules: ['aircon not|hot|low|fault|dead|leak', 'aircon cold not', 'aircon hiss hot', 'aircon air hot'],
    context: 'cab cold',
    en: {
      title: 'Air conditioning does not cool',
      cause: 'Too little refrigerant, or a blocked condenser.',
      checkFirst: [
        'Clean the condenser and check the cab filter.',
        'Check that the compressor engages and the condenser fan runs.',
        'Have a certified technician measure the pressures and find the leak before refilling.',
      ],
      alternatives: [
        {
          cause: 'A heater valve or blend flap is stuck on warm.',
          checkFirst: ['Feel the heater hoses at the coldest setting, and run the flap calibration.'],
        },
      ],
    },
    da: {
      title: 'Klimaanlægget køler ikke',
      cause: 'For lidt kølemiddel eller en stoppet kondensator.',
      checkFirst: [
        'Rens kondensatoren, og tjek kabinefilteret.',
        'Tjek, at kompressoren kobler ind, og at kondensatorblæseren kører.',
        'Lad en certificeret montør måle trykkene og finde lækagen før påfyldning.',
      ],
      alternatives: [
        {
          cause: 'En varmeventil eller et blandespjæld hænger på varm.',
          checkFirst: ['Mærk på varmeslangerne ved koldeste indstilling, og kalibrér spjældene.'],
        },
      ],
    },
  },
  {
    id: 'cab-heater-cold',
    severity: 'low',
    rules: [
      'heater not|cold|low|fault|dead',
      'cab hot not|low',
      'cab cold',
      'heater air cold',
      'cab fan not',
    ],
    context: 'cab',
    en: {
      title: 'No heat in the cab',
      cause: 'Too little coolant flows through the heater.',
      checkFirst: [
        'Check the coolant level, and that the engine reaches temperature.',
        'Check the cab filter and the blower.',
        'Feel both heater hoses: one hot and one cold means a closed valve, an air lock or a blocked core.',
      ],
      alternatives: [
        {
          cause: 'A blend flap or its motor is stuck.',
          checkFirst: ['Run the flap calibration and watch the linkage.'],
        },
      ],
    },
    da: {
      title: 'Ingen varme i kabinen',
      cause: 'Der løber for lidt kølevæske gennem varmeapparatet.',
      checkFirst: [
        'Tjek kølevæskestanden, og at motoren bliver varm.',
        'Tjek kabinefilter og blæser.',
        'Mærk på begge varmeslanger: én varm og én kold betyder lukket ventil, luftlomme eller stoppet varmelegeme.',
      ],
      alternatives: [
        {
          cause: 'Et blandespjæld eller dets motor sidder fast.',
          checkFirst: ['Kalibrér spjældene, og se på stangtrækket.'],
        },
      ],
    },
  },
  {
    id: 'auxiliary-heater-fault',
    severity: 'medium',
    rules: [
      'auxHeater not|fault|dead|stall|smoke|warning',
      'auxHeater start not',
      'auxHeater smoke white|black',
      'auxHeater hot not',
    ],
    context: 'start',
    en: {
      title: 'Auxiliary heater will not start',
      cause: 'Low voltage, no fuel, or a sooted glow pin and burner.',
      checkFirst: [
        "Check the battery voltage, and the fuel level: the heater's pickup sits above the engine's.",
        "Read the heater's fault code.",
        'Check that the intake and exhaust are clear and that the dosing pump ticks.',
        'Clean the burner and test the glow pin; never run the heater indoors.',
      ],
      alternatives: [
        {
          cause: 'It has locked out after overheating.',
          checkFirst: ['Clear the blocked duct or restore the coolant flow, then reset it.'],
        },
      ],
    },
    da: {
      title: 'Oliefyret vil ikke starte',
      cause: 'Lav spænding, ingen diesel eller tilsodet glødestift og brænder.',
      checkFirst: [
        'Tjek batterispænding og brændstofstand: fyrets sugerør sidder højere end motorens.',
        'Udlæs fyrets fejlkode.',
        'Tjek, at indsugning og udstødning er fri, og at doseringspumpen tikker.',
        'Rens brænderen, og test glødestiften; kør aldrig fyret indendørs.',
      ],
      alternatives: [
        {
          cause: 'Det er spærret efter overophedning.',
          checkFirst: ['Rens den stoppede kanal, eller genopret kølevæskeflowet, og nulstil så fyret.'],
        },
      ],
    },
  },
  {
    id: 'cab-tilt-fault',
    severity: 'high',
    rules: ['cab tipper not|fault|slow|stuck', 'cab lift|sink not'],
    context: 'pump',
    en: {
      title: 'Cab will not tilt',
      cause: 'Too little oil in the tilt pump, or the cab locks do not open.',
      checkFirst: [
        'Open the front panel, and check that the direction valve is fully over.',
        'Check the oil level with the cab down, and look for leaks.',
        'Check that both locks release; never stand under a partly tilted cab.',
      ],
      alternatives: [
        {
          cause: "The pump's valves or the cylinder leak internally.",
          checkFirst: ['Measure the pump pressure with the cab down.'],
        },
      ],
    },
    da: {
      title: 'Førerhuset vil ikke tippe',
      cause: 'For lidt olie i tippumpen, eller førerhuslåsene åbner ikke.',
      checkFirst: [
        'Åbn frontklappen, og tjek, at retningsventilen står helt over.',
        'Tjek oliestanden med førerhuset nede, og se efter lækager.',
        'Tjek, at begge låse slipper; stå aldrig under et halvt tippet førerhus.',
      ],
      alternatives: [
        {
          cause: 'Pumpens ventiler eller cylinderen er utætte indvendigt.',
          checkFirst: ['Mål pumpetrykket med førerhuset nede.'],
        },
      ],
    },
  },
];
