// Limits that Firestore enforces in production and the emulator does not.
import { CHUNK_BYTES, deleteChatContract, MEBIBYTE } from '@rigwright/domain';
import { Query, WriteBatch } from 'firebase-admin/firestore';

import { createPdfOfSize } from '../../dev/media/samplePdfs';
import { chunkCollection } from '../../functions/src/media/collections';
import { createAnswer, createVehicle } from '../support/access/documents';
import { backend, createTestCompany } from '../support/backend';
import { askQuestion } from '../support/chat/operations';
import { listMediaDocuments, storeTestFile } from '../support/media/uploads';

/** A deleted document counts toward it with its whole size. */
const MAX_COMMIT_BYTES = 10 * MEBIBYTE;
/** Filters and sort orders, counted in the query's disjunctive normal form. */
const MAX_QUERY_COMPONENT_COUNT = 100;

afterEach(() => jest.restoreAllMocks());

it('deletes a file that is larger than one commit', async () => {
  const { company, owner } = await createTestCompany();
  const { chatId } = await createAnswer(owner);
  await storeTestFile(owner, 'report', await createPdfOfSize(MAX_COMMIT_BYTES + CHUNK_BYTES), { chatId });
  const deletions = jest.spyOn(WriteBatch.prototype, 'delete').mock;
  const commits = jest.spyOn(WriteBatch.prototype, 'commit').mock;

  await backend.call(owner, deleteChatContract, { chatId });

  const chunkCounts = commits.contexts.map(
    (batch) =>
      deletions.calls.filter(
        ([reference], index) =>
          deletions.contexts[index] === batch && reference.parent.id === chunkCollection.name,
      ).length,
  );
  expect(Math.max(0, ...chunkCounts) * CHUNK_BYTES).toBeLessThan(MAX_COMMIT_BYTES);
  expect(await listMediaDocuments(company.id)).toEqual([]);
});

function countQueryComponents(query) {
  const { where, orderBy = [] } = query.toProto().structuredQuery;
  const filters = where.compositeFilter?.filters ?? [where];
  const valueCounts = filters.map(({ fieldFilter }) => fieldFilter?.value.arrayValue?.values.length ?? 1);
  return filters.length * Math.max(...valueCounts) + orderBy.length;
}

it('keeps the queries for a question with 40 codes within the filter limit', async () => {
  const { owner } = await createTestCompany('pro');
  const vehicleId = await createVehicle(owner);
  const text = Array.from({ length: 40 }, (_, index) => `SPN ${100 + index} FMI 2`).join('\n');
  const queries = jest.spyOn(Query.prototype, 'get').mock;

  const answer = await askQuestion(owner, text, { vehicleId });

  expect(answer.state).toBe('complete');
  expect(Math.max(...queries.contexts.map(countQueryComponents))).toBeLessThanOrEqual(
    MAX_QUERY_COMPONENT_COUNT,
  );
});
