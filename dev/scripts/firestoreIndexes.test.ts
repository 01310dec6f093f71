import { findMissingIndexes, parseDeclaredIndexes } from './firestoreIndexes';

const COMPANY_ID = { fieldPath: 'companyId', order: 'ASCENDING' };
const NEWEST_FIRST = { fieldPath: 'updatedAt', order: 'DESCENDING' };
const OLDEST_FIRST = { fieldPath: 'updatedAt', order: 'ASCENDING' };
const SEARCH_TOKENS = { fieldPath: 'searchTokens', arrayConfig: 'CONTAINS' };
const ID_ASCENDING = { fieldPath: '__name__', order: 'ASCENDING' };
const ID_DESCENDING = { fieldPath: '__name__', order: 'DESCENDING' };

function buildIndex(fields, collectionGroup = 'chat') {
  return { collectionGroup, queryScope: 'COLLECTION', fields };
}

describe('findMissingIndexes', () => {
  const usedIndex = buildIndex([COMPANY_ID, NEWEST_FIRST, ID_DESCENDING]);

  it('returns an undeclared index without its implicit __name__', () => {
    expect(findMissingIndexes([usedIndex], [])).toEqual([buildIndex([COMPANY_ID, NEWEST_FIRST])]);
  });

  it('accepts a declared index', () => {
    expect(findMissingIndexes([usedIndex], [buildIndex([COMPANY_ID, NEWEST_FIRST])])).toEqual([]);
  });

  it.each([
    ['direction', buildIndex([COMPANY_ID, OLDEST_FIRST])],
    ['field order', buildIndex([NEWEST_FIRST, COMPANY_ID])],
    ['collection', buildIndex([COMPANY_ID, NEWEST_FIRST], 'message')],
  ])('rejects a declared index with another %s', (_difference, declaredIndex) => {
    expect(findMissingIndexes([usedIndex], [declaredIndex])).toHaveLength(1);
  });

  it('needs no index for an unsorted array filter', () => {
    expect(findMissingIndexes([buildIndex([COMPANY_ID, SEARCH_TOKENS, ID_ASCENDING])], [])).toEqual([]);
  });
});

describe('parseDeclaredIndexes', () => {
  it('rejects a field without order or arrayConfig', () => {
    const fileContent = JSON.stringify({ indexes: [buildIndex([COMPANY_ID, { fieldPath: 'updatedAt' }])] });

    expect(() => parseDeclaredIndexes(fileContent)).toThrow('indexes[0].fields[1] must have either order');
  });
});
