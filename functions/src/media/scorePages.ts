import { removeFaultCodes, type FaultCode } from '@rigwright/domain';

import { getCodeSearchTerms, getWordTerms } from './pageTerms';

export interface PageQuery {
  /** For each code, its terms from the most to the least exact. */
  termsByCode: string[][];
  wordTerms: string[];
}

interface PageMatch {
  score: number;
  wordCount: number;
  hasCode: boolean;
}

const MAX_CODE_COUNT = 5;
const MAX_WORD_COUNT = 10;
const EXACT_CODE_SCORE = 100;
const RELATED_CODE_SCORE = 30;
/** A page without a code is left out if its score is below this fraction of the document's best. */
const MIN_RELATIVE_SCORE = 0.25;
/** In a document of at least this many pages, a word on most of them is a running header. */
const MIN_PAGE_COUNT_WITH_HEADERS = 10;

export function createPageQuery(question: string, faultCodes: readonly FaultCode[]): PageQuery {
  return {
    termsByCode: faultCodes.slice(0, MAX_CODE_COUNT).map(getCodeSearchTerms),
    wordTerms: getWordTerms(removeFaultCodes(question)).slice(0, MAX_WORD_COUNT),
  };
}

/** One shared word is a coincidence unless the question has no other. A long question needs three. */
function getMinWordCount({ wordTerms, termsByCode }: PageQuery): number {
  if (wordTerms.length === 1 && termsByCode.length === 0) return 1;
  return wordTerms.length <= 6 ? 2 : 3;
}

/** Returns the score of each relevant page of one document, by page number. */
export function scorePages(
  query: PageQuery,
  pageCount: number,
  getPageNumbers: (term: string) => number[],
): Map<number, number> {
  const matches = new Map<number, PageMatch>();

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

  for (const terms of query.termsByCode) {
    const pageNumbersByTerm = terms.map(getPageNumbers);
    const termIndex = pageNumbersByTerm.findIndex((pageNumbers) => pageNumbers.length > 0);
    addMatches(
      pageNumbersByTerm[termIndex] ?? [],
      termIndex === 0 ? EXACT_CODE_SCORE : RELATED_CODE_SCORE,
      true,
    );
  }
  for (const pageNumbers of query.wordTerms.map(getPageNumbers)) {
    const isHeader = pageCount >= MIN_PAGE_COUNT_WITH_HEADERS && pageNumbers.length > pageCount / 2;
    if (!isHeader) addMatches(pageNumbers, Math.log(1 + pageCount / pageNumbers.length), false);
  }

  const minWordCount = getMinWordCount(query);
  const minScore = Math.max(0, ...[...matches.values()].map(({ score }) => score)) * MIN_RELATIVE_SCORE;
  return new Map(
    [...matches]
      .filter(
        ([, { hasCode, wordCount, score }]) => hasCode || (wordCount >= minWordCount && score >= minScore),
      )
      .map(([pageNumber, { score }]) => [pageNumber, score]),
  );
}
