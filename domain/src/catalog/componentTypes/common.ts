import { NETWORK } from '../failureModes';
import { type AdviceTemplate, type Fault } from '../types';

const MISSING_NETWORK_DATA: Fault = {
  fmis: NETWORK,
  en: [
    'Data for {part} is missing on the CAN bus or marked invalid',
    'Scan all control units and start with the one that sends this value: read its own codes.',
    'If it does not answer, check its fuse, ground and plug.',
    'With power off, measure CAN-H to CAN-L: about 60 Ω.',
  ],
  da: [
    'Data for {part} mangler på CAN-bussen eller er meldt ugyldige',
    'Scan alle styreenheder, og begynd med den, der sender værdien: udlæs dens egne koder.',
    'Svarer den ikke, så kontrollér dens sikring, stel og stik.',
    'Mål mellem CAN-H og CAN-L med strømmen afbrudt: ca. 60 Ω.',
  ],
};

const DISTURBED_BUS: Fault = {
  fmis: NETWORK,
  en: [
    'Retrofitted equipment or a wet plug is disturbing the CAN bus',
    'Disconnect telematics and body equipment, clear the codes and test again.',
    'Open the bus plugs on the frame and look for water and green pins.',
  ],
  da: [
    'Eftermonteret udstyr eller et vådt stik forstyrrer CAN-bussen',
    'Frakobl flådestyring og opbygningsudstyr, slet koderne, og prøv igen.',
    'Åbn bussens stik på rammen, og se efter vand og irrede ben.',
  ],
};

export const HIDDEN_WIRE_BREAK: AdviceTemplate = {
  en: [
    'A hidden break or loose terminal between {part} and the control unit',
    'Watch the live value while bending the harness section by section.',
    'Check the grip of each terminal with a matching test pin.',
    'Disconnect both ends and load each wire with a bulb: an ohmmeter misses a nearly broken wire.',
  ],
  da: [
    'Skjult brud eller løst ben mellem {part} og styreenheden',
    'Følg værdien i livedata, mens ledningsnettet bøjes stykke for stykke.',
    'Kontrollér med en passende testpind, at hver terminal klemmer.',
    'Frakobl begge ender, og belast hver ledning med en pære: et ohmmeter overser en næsten knækket ledning.',
  ],
};

export const MISREAD_CODE: AdviceTemplate = {
  en: [
    'A stored old code, or one that a generic tool has misread',
    'See whether the code is active, and note its count and when it last set.',
    'Read it again with the maker’s tool before replacing anything.',
  ],
  da: [
    'En gammel, gemt kode eller en kode, som en universaltester har læst forkert',
    'Se, om koden er aktiv, og notér, hvor ofte og hvornår den sidst er sat.',
    'Udlæs den igen med producentens tester, før noget skiftes.',
  ],
};

export const OUTDATED_SOFTWARE: Fault = {
  fmis: NETWORK,
  en: [
    'Outdated software or a wrong parameter for {part}',
    'Compare the software version with the maker’s service bulletins.',
    'Check that the parameters match the equipment fitted, above all after a parts change.',
  ],
  da: [
    'Forældet software eller forkert parameter for {part}',
    'Sammenhold softwareversionen med producentens servicemeddelelser.',
    'Kontrollér, at parametrene passer til det monterede udstyr, især efter udskiftning af dele.',
  ],
};

/** For a part without its own bus connection, whose value another control unit transmits. */
export const NETWORK_FAULTS: readonly Fault[] = [MISSING_NETWORK_DATA, DISTURBED_BUS, OUTDATED_SOFTWARE];
