import { removeFaultCodes, type FaultCode } from '@rigwright/domain';

import { getCodeTerm, getComponentTerm, getWordTerms } from './pageTerms';

export interface PageQuery {
  codeTerms: string[];
  /** Matches a code of the question under another failure mode. */
  componentTerms: string[];
  wordTerms: string[];
}

const MAX_CODE_COUNT = 5;
const MAX_WORD_COUNT = 10;
const CODE_SCORE = 100;
const COMPONENT_SCORE = 30;
/** In a document of at least this many pages, a word on most of them is a running header. */
const MIN_PAGE_COUNT_WITH_HEADERS = 10;

export function createPageQuery(question: string, faultCodes: readonly FaultCode[]): PageQuery {
  const codes = faultCodes.slice(0, MAX_CODE_COUNT);
  const codeTerms = [...new Set(codes.map(getCodeTerm))];
  return {
    codeTerms,
    componentTerms: [...new Set(codes.map(getComponentTerm))].filter((term) => !codeTerms.includes(term)),
    wordTerms: getWordTerms(removeFaultCodes(question)).slice(0, MAX_WORD_COUNT),
  };
}

/** One shared word is a coincidence unless the question has no other. A long question needs three. */
function getMinWordCount({ wordTerms, codeTerms }: PageQuery): number {
  if (wordTerms.length === 1 && codeTerms.length === 0) return 1;
  return wordTerms.length <= 6 ? 2 : 3;
}

/** Returns the score of each relevant page of one document, by page number. */
export function scorePages(
  query: PageQuery,
  pageCount: number,
  getPageNumbers: (term: string) => number[],
): Map<number, number> {
  const matches = new Map<number, { score: number; wordCount: number; hasCode: boolean }>();

  function addMatches(pageNumbers: number[], score: number, isCode: boolean): void {
    for (const pageNumber of pageNumbers) {
      const match = matches.get(pageNumber) ?? { score: 0, wordCount: 0, hasCode: false };
      matches.set(pageNumber, {
        score: match.score + score,
        wordCount: match.wordCount + (isCode ? 0 : 1),
        hasCode: match.hasCode || isCode,
      });
    }
  }

  query.codeTerms.forEach((term) => addMatches(getPageNumbers(term), CODE_SCORE, true));
  query.componentTerms.forEach((term) => addMatches(getPageNumbers(term), COMPONENT_SCORE, true));
  for (const pageNumbers of query.wordTerms.map(getPageNumbers)) {
    const isHeader = pageCount >= MIN_PAGE_COUNT_WITH_HEADERS && pageNumbers.length > pageCount / 2;
    if (!isHeader) addMatches(pageNumbers, Math.log(1 + pageCount / pageNumbers.length), false);
  }

  const minWordCount = getMinWordCount(query);
  return new Map(
    [...matches]
      .filter(([, { hasCode, wordCount }]) => hasCode || wordCount >= minWordCount)
      .map(([pageNumber, { score }]) => [pageNumber, score]),
  );
}
