import {
  createSearchTokens,
  describeFaultCode,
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
  type Question,
} from '@rigwright/domain';

const MAX_GENERATED_TITLE_LENGTH = 60;
const MAX_LISTED_CODE_COUNT = 5;
const MAX_CODE_KEY_COUNT = 200;

export function createTitleFields(title: string): Pick<Chat, 'title' | 'searchTokens'> {
  return { title, searchTokens: createSearchTokens([title]) };
}

function hasWords(text: string): boolean {
  return /\p{L}{2}/u.test(removeFaultCodes(text));
}

function describeCodes([code, ...otherCodes]: readonly FaultCode[], language: Language): string | undefined {
  if (code === undefined) return undefined;
  const codeText = formatFaultCode(code) + (otherCodes.length > 0 ? ` +${otherCodes.length}` : '');
  const component = describeFaultCode(code, language)?.component;
  return component === undefined ? codeText : `${component} · ${codeText}`;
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

/** Returns the first sentence of `question`, its code with the component's name, or its attachment's name. */
export function createChatTitle({ text, attachments, language }: Question): string {
  const codeTitle = hasWords(removeMakeNames(text))
    ? undefined
    : describeCodes(parseFaultCodes(text), language);
  const title = codeTitle ?? (getFirstSentence(text) || attachments[0]?.name || text);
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
