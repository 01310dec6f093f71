import { readFile } from 'node:fs/promises';
import { DEMO_PROJECT_ID } from '../ports';
import { LOOPBACK_HOST } from './backend';
import { findMissingIndexes, parseDeclaredIndexes, type CompositeIndex } from './firestoreIndexes';
import { resolveFromRoot } from './paths';

interface IndexUsage {
  /** `name` is `projects/<id>/databases/(default)/collectionGroups/<collectionGroup>/indexes/_`. */
  reports?: { index: Omit<CompositeIndex, 'collectionGroup'> & { name: string } }[];
}

async function fetchUsedIndexes(firestorePort: number): Promise<CompositeIndex[]> {
  const project = `projects/${DEMO_PROJECT_ID}`;
  const url = `http://${LOOPBACK_HOST}:${firestorePort}/emulator/v1/${project}:indexUsage?database=${project}/databases/(default)`;
  const response = await fetch(url);
  if (!response.ok) throw new Error(`GET ${url} returned status ${response.status}.`);
  const { reports = [] }: IndexUsage = await response.json();
  return reports.map(({ index: { name, queryScope, fields } }) => ({
    collectionGroup: name.replace(/^.*\/collectionGroups\/|\/indexes\/.*$/g, ''),
    queryScope,
    fields,
  }));
}

/** Throws if a query used a composite index that is not declared. The emulator itself enforces none. */
export async function checkIndexes(firestorePort: number): Promise<void> {
  const declaredIndexes = parseDeclaredIndexes(
    await readFile(resolveFromRoot('firestore.indexes.json'), 'utf8'),
  );
  const missingIndexes = findMissingIndexes(await fetchUsedIndexes(firestorePort), declaredIndexes);
  if (missingIndexes.length > 0) {
    const entries = missingIndexes.map((index) => JSON.stringify(index)).join(',\n');
    throw new Error(`Queries used composite indexes that firestore.indexes.json lacks:\n${entries}`);
  }
  console.log('firestore.indexes.json declares every composite index that the queries used.');
}
