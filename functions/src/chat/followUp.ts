import { findSymptomGuides, type FaultCode, type Language, type Message } from '@rigwright/domain';

/** What a message asks about the fault that the chat has already named. */
export type FollowUpIntent = 'nextCause' | 'severity' | 'fixed' | 'thanks';

const INTENT_PATTERNS: readonly (readonly [FollowUpIntent, RegExp])[] = [
  [
    'nextCause',
    /\b(?:(?:did|does) ?n[o'’]?t (?:fix|help|solve)|(?:that|it|this|fix) did ?n[o'’]?t work|^did ?n[o'’]?t work|(?:next|other|another)(?: most)?(?: likely| possible)? (?:cause|reason|idea)|what (?:else|next)|still (?:there|active|the same|on)\b|(?:came|is) back\b|same (?:fault|problem|code)|no (?:change|luck|difference))/,
  ],
  [
    'nextCause',
    /(?:løste|hjalp|virkede)(?: det| den| problemet| fejlen)?(?: heller)? ikke|næstmest|(?:næste|anden|andre)(?: mulige?| sandsynlige?)? (?:årsag|forslag|ide)|hvad (?:ellers|nu|så)(?![a-zæøå])|kan det ellers|(?:der|her) stadig\W*$|stadig (?:der|aktiv|det samme)\b|kom(?:met)? (?:igen|tilbage)|samme (?:fejl|problem|kode)|ingen (?:ændring|forskel)/,
  ],
  [
    'severity',
    /\b(?:(?:can|may|should) (?:i|we|he|she|they|it)(?: still| keep| be)? (?:driv|run|work|us|continu)|safe to|how (?:serious|bad|urgent)|is (?:it|that|this) (?:serious|safe|dangerous|urgent))|(?:kan|må) (?:jeg|vi|han|hun|den|man)(?: godt| stadig)? (?:køre|fortsætte|bruge)|hvor (?:alvorlig|slemt)|er det (?:alvorligt|farligt|sikkert|forsvarligt)|haster det/,
  ],
  [
    'fixed',
    /\b(?:that|it|this) (?:fixed it|worked|solved it|was it)\b|\bdet (?:virkede|hjalp|løste det|var det)\W*(?:tak\W*)?$/,
  ],
  [
    'thanks',
    /^\W*(?:(?:ok(?:ay)?|great|super|fint|mange)\W+)?(?:thanks|thank you|cheers|tak|ok(?:ay)?)(?: for hjælpen| a lot)?\W*$/,
  ],
];

export function detectFollowUpIntent(text: string): FollowUpIntent | null {
  const lowerCaseText = text.toLowerCase();
  return INTENT_PATTERNS.find(([, pattern]) => pattern.test(lowerCaseText))?.[0] ?? null;
}

/** Returns whether `text` describes a symptom of its own instead of continuing with the previous fault. */
function startsNewTopic(text: string, language: Language): boolean {
  return detectFollowUpIntent(text) === null && findSymptomGuides(text, language).length > 0;
}

/** Returns the FMI in a text that has no whole code, such as "it is FMI 2". */
export function findLoneFmi(text: string): number | null {
  const digits = /\bfmi\D{0,6}0*([12]?\d|3[01])\b/i.exec(text)?.[1];
  return digits === undefined ? null : Number(digits);
}

/** Returns the previous answer's codes for a follow-up. An FMI on its own completes a single code. */
export function getInheritedFaultCodes(
  text: string,
  language: Language,
  earlierMessages: readonly Message[],
): FaultCode[] {
  const previousAnswer = earlierMessages.findLast((message) => message.role === 'assistant');
  if (previousAnswer === undefined || startsNewTopic(text, language)) return [];

  const [code, ...otherCodes] = previousAnswer.faultCodes;
  const fmi = findLoneFmi(text);
  const canComplete = code !== undefined && code.kind !== 'manufacturer' && otherCodes.length === 0;
  return fmi !== null && canComplete ? [{ ...code, fmi }] : previousAnswer.faultCodes;
}
