import {
  createSearchTokens,
  describeFaultCode,
  formatFaultCode,
  getFaultCodeKey,
  normalizeFaultCodes,
  parseFaultCodes,
  removeFaultCodes,
  truncateText,
  type Chat,
  type FaultCode,
  type Question,
} from '@rigwright/domain';

const MAX_GENERATED_TITLE_LENGTH = 60;
const MAX_LISTED_CODE_COUNT = 5;
const MAX_CODE_KEY_COUNT = 200;

export function createTitleFields(title: string): Pick<Chat, 'title' | 'searchTokens'> {
  return { title, searchTokens: createSearchTokens([title]) };
}

function describeCodes(code: FaultCode, codeCount: number, language: Question['language']): string {
  const codeText = formatFaultCode(code) + (codeCount > 1 ? ` +${codeCount - 1}` : '');
  const component = describeFaultCode(code, language)?.component;
  if (component === undefined) return codeText;
  return `${codeText} · ${component}`;
}

/** Returns the first sentence of `question`, its code with the component's name, or its attachment's name. */
export function createChatTitle({ text, attachments, language }: Question): string {
  const codes = parseFaultCodes(text);
  const hasWords = /\p{L}{2}/u.test(removeFaultCodes(text));
  const sentences = normalizeFaultCodes(text).replace(/\s+/g, ' ').trim();
  // A first sentence under 20 characters is usually a greeting or the machine's name, so it is extended.
  const firstSentence = /^.{20,}?(?=[.!] \p{Lu})/u.exec(sentences)?.[0] ?? sentences.replace(/\.$/, '');
  const title =
    codes[0] !== undefined && !hasWords
      ? describeCodes(codes[0], codes.length, language)
      : firstSentence.replace(/^\p{Ll}(?=\p{Ll})/u, (letter) => letter.toUpperCase());
  return truncateText(title || (attachments[0]?.name ?? text), MAX_GENERATED_TITLE_LENGTH);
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
