import { truncateText } from '../common/text';
import { formatFaultCode } from '../faultCode';
import { type Message } from './message';
import { getTextTokens, parseSearchTerms, type SearchTerm } from './searchTokens';

const MAX_LINE_LENGTH = 140;
const LEADING_WORD_COUNT = 3;

export interface TextMatcher {
  /** Returns whether each term of the query occurs in one of `texts`; `false` for a query without terms. */
  matchesAll(texts: readonly string[]): boolean;
  /** Returns the first of the lines with the most terms, shortened to begin near its first match. */
  findMatchingLine(texts: readonly string[]): string | null;
}

/** Returns the texts by which `message` is found. */
export function getSearchableTexts(message: Message): string[] {
  const texts =
    message.role === 'user'
      ? [message.text, ...message.attachments.map(({ name }) => name)]
      : [
          message.cause ?? '',
          ...message.checkFirst,
          message.text,
          ...message.faultCodes.map(formatFaultCode),
        ];
  return texts.filter((text) => text !== '');
}

function countMatchingTerms(terms: readonly SearchTerm[], texts: readonly string[]): number {
  const textTokens = texts.flatMap(getTextTokens);
  return terms.filter(({ token, isPrefix }) =>
    textTokens.some((textToken) => (isPrefix ? textToken.startsWith(token) : textToken === token)),
  ).length;
}

function shortenLine(terms: readonly SearchTerm[], line: string): string {
  const words = line.split(/\s+/);
  // A code spans up to six words, so the match is located by the last window start that still has it.
  const hasMatchAt = (index: number): boolean =>
    countMatchingTerms(terms, [words.slice(index, index + 6).join(' ')]) > 0;
  let matchIndex = words.findIndex((_word, index) => hasMatchAt(index));
  const maxMatchIndex = matchIndex + 5;
  while (matchIndex < maxMatchIndex && hasMatchAt(matchIndex + 1)) matchIndex += 1;

  const startIndex = Math.max(0, matchIndex - LEADING_WORD_COUNT);
  return truncateText(`${startIndex > 0 ? '…' : ''}${words.slice(startIndex).join(' ')}`, MAX_LINE_LENGTH);
}

/** Returns a matcher that ignores letter case, diacritics and the spelling of codes. */
export function createTextMatcher(query: string): TextMatcher {
  const terms = parseSearchTerms(query);

  return {
    matchesAll: (texts) => terms.length > 0 && countMatchingTerms(terms, texts) === terms.length,
    findMatchingLine(texts) {
      let bestLine: string | null = null;
      let bestCount = 0;
      for (const line of texts.flatMap((text) => text.split('\n'))) {
        const matchCount = countMatchingTerms(terms, [line]);
        if (matchCount > bestCount) [bestLine, bestCount] = [line.trim(), matchCount];
      }
      return bestLine === null || bestLine.length <= MAX_LINE_LENGTH / 2
        ? bestLine
        : shortenLine(terms, bestLine);
    },
  };
}
