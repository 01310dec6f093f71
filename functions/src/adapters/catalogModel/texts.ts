import { type Localized, type Severity, type SymptomGuide } from '@rigwright/domain';

export interface CatalogTexts {
  confirmedFixCause(note: string): string;
  confirmedFixCheck: string;
  confirmedBefore: string;
  coveredCause(cause: string): string;
  nextCause: string;
  noOtherCause: string;
  separateCode(code: string, cause: string): string;
  dangerousSymptom(guide: SymptomGuide): string;
  unknownCodes(codes: string): string;
  ambiguousCode(code: string): string;
  outOfRange: Record<'spn-out-of-range' | 'fmi-out-of-range', (value: number) => string>;
  citedPages: string;
  unreadableDocument: Record<'scanned' | 'encrypted' | 'damaged', (name: string) => string>;
  documentWithoutCodes: string;
  photo: string;
  photoBesideText: string;
  foreignLanguage: string;
  noMatch: string;
  unknownFollowUp: string;
  sameForAllMakes: string;
  tampering: string;
  fixed: string;
  thanks: string;
  severityAdvice: Record<Severity, string>;
}

const UNREADABLE_NEXT_STEP: Localized<string> = {
  en: 'Type the fault codes, or export the PDF again from the tool.',
  da: 'Skriv fejlkoderne, eller gem PDF’en igen fra testeren.',
};

function endSentence(text: string): string {
  return text.endsWith('.') ? text : `${text}.`;
}

export const CATALOG_TEXTS: Localized<CatalogTexts> = {
  en: {
    confirmedFixCause: (note) => `Probably the same fault as last time. The fix then: “${note}”`,
    confirmedFixCheck: 'Inspect the part that was repaired last time before you replace anything.',
    confirmedBefore: 'Your workshop has confirmed this cause before.',
    coveredCause: (cause) => `The checks also cover this cause: ${endSentence(cause)}`,
    nextCause: 'This is the next most likely cause.',
    noOtherCause:
      'The built-in catalog has no other cause for this fault. Read the codes again and send any new ones, describe what you measured, or follow the maker’s test procedure.',
    separateCode: (code, cause) => `Deal with the symptom first. Then ${code}: ${endSentence(cause)}`,
    dangerousSymptom: ({ title, cause }) =>
      `The symptom “${title}” is serious in itself. Also rule out: ${endSentence(cause)}`,
    unknownCodes: (codes) =>
      `The built-in catalog does not know ${codes}. Send the SPN and FMI from the tool’s J1939 view, or describe the symptom.`,
    ambiguousCode: (code) => `Did you mean ${code}? Send it written that way, and it will be explained.`,
    outOfRange: {
      'spn-out-of-range': (value) => `There is no SPN ${value}. Check the number and send it again.`,
      'fmi-out-of-range': (value) => `There is no FMI ${value}: it runs from 0 to 31. Check the number.`,
    },
    citedPages: 'See the cited pages. The maker’s instructions come before the catalog’s.',
    unreadableDocument: {
      scanned: (name) => `“${name}” is a scan, so its text could not be read. ${UNREADABLE_NEXT_STEP.en}`,
      encrypted: (name) =>
        `“${name}” is password-protected, so its text could not be read. ${UNREADABLE_NEXT_STEP.en}`,
      damaged: (name) => `“${name}” is damaged, so its text could not be read. ${UNREADABLE_NEXT_STEP.en}`,
    },
    documentWithoutCodes:
      'The PDF is saved in this chat, but it does not read as a fault report. Send a code or a symptom, and the matching pages are looked up.',
    photo:
      'The built-in catalog cannot look at photos. The photo is saved for your team. Type the code that it shows, or describe what you see.',
    photoBesideText: 'The built-in catalog cannot look at photos, so this answer does not use yours.',
    foreignLanguage:
      'The built-in catalog reads English and Danish only. Send the fault code, or describe the symptom in one of those languages.',
    noMatch:
      'The built-in catalog has nothing that matches this. Send a fault code, such as SPN 3226 FMI 2, or name the part and what it does, such as “brakes pull to the left”.',
    unknownFollowUp:
      'The built-in catalog cannot answer that question. It can give the next most likely cause, say whether the machine can keep working, or explain another code or symptom.',
    sameForAllMakes:
      'The catalog’s checks apply to all makes. Take pin numbers and limits from the maker’s manual.',
    tampering:
      'Rigwright does not help to bypass brakes, emission controls or safety interlocks. Send the fault code or the symptom to find the proper repair.',
    fixed: 'Good. Tap “Fix worked” on the answer and note what you repaired, so the team finds it next time.',
    thanks: 'You’re welcome. When the repair is done, mark on the answer whether the fix worked.',
    severityAdvice: {
      critical: 'Do not drive or work the machine. Stop it safely and repair the fault first.',
      high: 'Repair this before the machine goes back to work. Move it only as far as safety requires.',
      medium:
        'It can usually finish the job, but repair it within days. Stop if a red lamp comes on or power drops.',
      low: 'It can usually keep working. Repair it at the next service, and watch for new codes.',
      info: 'This does not keep the machine from working.',
    },
  },
  da: {
    confirmedFixCause: (note) => `Sandsynligvis samme fejl som sidst. Løsningen dengang: “${note}”`,
    confirmedFixCheck: 'Undersøg den del, der blev repareret sidst, før du skifter noget.',
    confirmedBefore: 'Værkstedet har bekræftet denne årsag før.',
    coveredCause: (cause) => `Tjekkene dækker også denne årsag: ${endSentence(cause)}`,
    nextCause: 'Dette er den næste sandsynlige årsag.',
    noOtherCause:
      'Det indbyggede katalog har ikke flere årsager til denne fejl. Udlæs koderne igen og send eventuelle nye, beskriv hvad du har målt, eller følg producentens fejlsøgning.',
    separateCode: (code, cause) => `Tag symptomet først. Derefter ${code}: ${endSentence(cause)}`,
    dangerousSymptom: ({ title, cause }) =>
      `Symptomet “${title}” er alvorligt i sig selv. Udeluk også: ${endSentence(cause)}`,
    unknownCodes: (codes) =>
      `Det indbyggede katalog kender ikke ${codes}. Send SPN og FMI fra testerens J1939-visning, eller beskriv symptomet.`,
    ambiguousCode: (code) => `Mente du ${code}? Send koden skrevet sådan, så bliver den forklaret.`,
    outOfRange: {
      'spn-out-of-range': (value) => `SPN ${value} findes ikke. Tjek nummeret, og send det igen.`,
      'fmi-out-of-range': (value) => `FMI ${value} findes ikke: FMI går fra 0 til 31. Tjek nummeret.`,
    },
    citedPages: 'Se de sider, der henvises til. Producentens anvisninger går forud for katalogets.',
    unreadableDocument: {
      scanned: (name) => `“${name}” er indscannet, så teksten kunne ikke læses. ${UNREADABLE_NEXT_STEP.da}`,
      encrypted: (name) =>
        `“${name}” er låst med adgangskode, så teksten kunne ikke læses. ${UNREADABLE_NEXT_STEP.da}`,
      damaged: (name) => `“${name}” er beskadiget, så teksten kunne ikke læses. ${UNREADABLE_NEXT_STEP.da}`,
    },
    documentWithoutCodes:
      'PDF’en er gemt i chatten, men den ligner ikke en fejlrapport. Send en kode eller et symptom, så bliver de rette sider slået op.',
    photo:
      'Det indbyggede katalog kan ikke se på billeder. Billedet er gemt til teamet. Skriv den kode, det viser, eller beskriv, hvad du ser.',
    photoBesideText: 'Det indbyggede katalog kan ikke se på billeder, så dit indgår ikke i svaret.',
    foreignLanguage:
      'Det indbyggede katalog læser kun dansk og engelsk. Send fejlkoden, eller beskriv symptomet på et af de to sprog.',
    noMatch:
      'Det indbyggede katalog har ikke noget, der passer på det. Send en fejlkode, fx SPN 3226 FMI 2, eller nævn delen og hvad den gør, fx “bremserne trækker til venstre”.',
    unknownFollowUp:
      'Det spørgsmål kan det indbyggede katalog ikke svare på. Det kan give den næste sandsynlige årsag, sige om maskinen kan køre videre, eller forklare en anden kode eller et andet symptom.',
    sameForAllMakes:
      'Katalogets tjek gælder alle mærker. Find bennumre og grænseværdier i producentens manual.',
    tampering:
      'Rigwright hjælper ikke med at omgå bremser, emissionsudstyr eller sikkerhedsafbrydere. Send fejlkoden eller symptomet, så finder vi den rigtige reparation.',
    fixed:
      'Godt. Markér på svaret, at løsningen virkede, og skriv hvad du reparerede, så teamet finder det næste gang.',
    thanks: 'Velbekomme. Markér på svaret, om løsningen virkede, når reparationen er færdig.',
    severityAdvice: {
      critical: 'Kør ikke videre. Stands maskinen sikkert, og udbedr fejlen først.',
      high: 'Udbedr fejlen, før maskinen sættes i drift igen. Flyt den kun så langt, som sikkerheden kræver.',
      medium:
        'Den kan som regel gøre opgaven færdig, men skal repareres inden for få dage. Stop, hvis en rød lampe tænder, eller den mister kraft.',
      low: 'Den kan som regel køre videre. Udbedr fejlen ved næste service, og hold øje med nye koder.',
      info: 'Det forhindrer ikke maskinen i at køre.',
    },
  },
};
