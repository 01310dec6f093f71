import { crc32 } from 'node:zlib';

import { getPageTerms } from './pageTerms';

// An inverted index, split into shards by the hash of the term, so that a question reads one small
// document for each of its terms. A shard has one line for each term: "\n<term> <page>,<page>".

const PAGES_PER_SHARD = 16;

function getShardCount(pageCount: number): number {
  return Math.ceil(pageCount / PAGES_PER_SHARD);
}

export function getShardIndex(term: string, pageCount: number): number {
  return crc32(term) % getShardCount(pageCount);
}

/** Returns the postings of each shard, by shard index. */
export function buildIndexShards(pageTexts: readonly string[]): string[] {
  const pageNumbersByTerm = new Map<string, number[]>();
  pageTexts.forEach((text, pageIndex) => {
    for (const term of getPageTerms(text)) {
      const pageNumbers = pageNumbersByTerm.get(term) ?? [];
      pageNumbers.push(pageIndex + 1);
      pageNumbersByTerm.set(term, pageNumbers);
    }
  });

  const shards = Array.from({ length: getShardCount(pageTexts.length) }, () => '');
  for (const [term, pageNumbers] of pageNumbersByTerm) {
    shards[getShardIndex(term, pageTexts.length)] += `\n${term} ${pageNumbers.join(',')}`;
  }
  return shards;
}

export function findPageNumbers(postings: string, term: string): number[] {
  const linePrefix = `\n${term} `;
  const lineStart = postings.indexOf(linePrefix);
  if (lineStart === -1) return [];
  const lineEnd = postings.indexOf('\n', lineStart + 1);
  return postings
    .slice(lineStart + linePrefix.length, lineEnd === -1 ? undefined : lineEnd)
    .split(',')
    .map(Number);
}
