import {
  createSearchTokens,
  diagnoseFaultCodes,
  formatFaultCode,
  getFaultCodeKey,
  normalizeFaultCodes,
  parseFaultCodes,
  removeFaultCodes,
  removeMakeNames,
  truncateText,
  type Chat,
  type FaultCode,
  type Language,
  type Localized,
  type Question,
} from '@rigwright/domain';

const MAX_GENERATED_TITLE_LENGTH = 60;
const MAX_LISTED_CODE_COUNT = 5;
const MAX_CODE_KEY_COUNT = 200;
/** Words that only introduce or join codes. */
const CODE_LIST_WORD_PATTERN = /\b(?:and|og|fault|codes?|dtcs?|(?:fejl)?koder?)\b/gi;
const PHOTO_TITLES: Localized<string> = { en: 'Photo', da: 'Billede' };

export function createTitleFields(title: string): Pick<Chat, 'title' | 'searchTokens'> {
  return { title, searchTokens: createSearchTokens([title]) };
}

function hasWords(text: string): boolean {
  return /\p{L}{2}/u.test(removeFaultCodes(text).replace(CODE_LIST_WORD_PATTERN, ''));
}

/** Names the most severe of `codes` and counts the others. */
function describeCodes(codes: FaultCode[], language: Language): string | undefined {
  const [mostSevere] = diagnoseFaultCodes(codes, language).describedCodes;
  const code = mostSevere?.code ?? codes[0];
  if (code === undefined) return undefined;
  const codeText = formatFaultCode(code) + (codes.length > 1 ? ` +${codes.length - 1}` : '');
  return mostSevere ? `${mostSevere.description.component} · ${codeText}` : codeText;
}

/** A photo's file name is only its timestamp, so it is not used. */
function describeAttachments(attachments: Question['attachments'], language: Language): string | undefined {
  if (attachments.length === 0) return undefined;
  return attachments.find(({ kind }) => kind === 'pdf')?.name ?? PHOTO_TITLES[language];
}

/** Returns the first sentence without the clauses that hold only codes, which the list shows beside it. */
function getFirstSentence(text: string): string {
  const clauses = normalizeFaultCodes(text)
    .split(/(?<=[.,;:!?])\s+|\n/)
    .filter(hasWords);
  const prose = clauses.join(' ').replace(/\s+/g, ' ').trim();
  // A shorter first sentence is usually a greeting or the machine's name, so the next one is added.
  const sentence = /^.{20,}?[.!?](?= \p{Lu})/u.exec(prose)?.[0] ?? prose;
  return sentence.replace(/[.,;:!]$/, '').replace(/^\p{Ll}(?=\p{Ll})/u, (letter) => letter.toUpperCase());
}

/** Returns the first sentence of `question`, or else its most severe code with the component, or else its file. */
export function createChatTitle({ text, attachments, language }: Question): string {
  const codes = [...parseFaultCodes(text), ...attachments.flatMap(({ faultCodes }) => faultCodes)];
  const codeTitle = hasWords(removeMakeNames(text)) ? undefined : describeCodes(codes, language);
  const title = codeTitle ?? (getFirstSentence(text) || describeAttachments(attachments, language) || text);
  return truncateText(title.replace(/\s+/g, ' '), MAX_GENERATED_TITLE_LENGTH);
}

/** Returns the code fields of `chat` with `faultCodes` added. */
export function addFaultCodes(
  chat: Pick<Chat, 'faultCodes' | 'faultCodeKeys'>,
  faultCodes: readonly FaultCode[],
): Pick<Chat, 'faultCodes' | 'faultCodeKeys'> {
  const newCodes = faultCodes.filter((code) => !chat.faultCodeKeys.includes(getFaultCodeKey(code)));
  return {
    faultCodes: [...chat.faultCodes, ...newCodes].slice(0, MAX_LISTED_CODE_COUNT),
    faultCodeKeys: [...chat.faultCodeKeys, ...newCodes.map(getFaultCodeKey)].slice(-MAX_CODE_KEY_COUNT),
  };
}
