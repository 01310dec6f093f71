import { isDeepStrictEqual } from 'node:util';
import { array, object, string, type InferType } from 'yup';

const DOCUMENT_ID_FIELD = '__name__';

const indexFieldSchema = object({
  fieldPath: string().required(),
  order: string().oneOf(['ASCENDING', 'DESCENDING']),
  arrayConfig: string().oneOf(['CONTAINS']),
})
  .noUnknown()
  .test(
    'has-one-mode',
    '${path} must have either order or arrayConfig',
    ({ order, arrayConfig }) => Boolean(order) !== Boolean(arrayConfig),
  );

const compositeIndexSchema = object({
  collectionGroup: string().required(),
  queryScope: string().oneOf(['COLLECTION', 'COLLECTION_GROUP']).required(),
  fields: array(indexFieldSchema).min(2).required(),
});

const indexFileSchema = object({ indexes: array(compositeIndexSchema).required() });

export type CompositeIndex = InferType<typeof compositeIndexSchema>;

/** Returns the composite indexes of a `firestore.indexes.json`. Throws if one is malformed. */
export function parseDeclaredIndexes(fileContent: string): CompositeIndex[] {
  return indexFileSchema.validateSync(JSON.parse(fileContent), { strict: true }).indexes;
}

/** Drops a trailing `__name__` that Firestore would append by itself. */
function normalizeIndex({ collectionGroup, queryScope, fields }: CompositeIndex): CompositeIndex {
  const implicitField = { fieldPath: DOCUMENT_ID_FIELD, order: fields.at(-2)?.order ?? 'ASCENDING' };
  const hasImplicitField = isDeepStrictEqual(fields.at(-1), implicitField);
  return { collectionGroup, queryScope, fields: hasImplicitField ? fields.slice(0, -1) : fields };
}

/**
 * A query that ends in an array filter has no sort order, so Firestore merges single-field indexes for it.
 * The same holds for equality filters alone, but the emulator reports those exactly like an ascending sort.
 */
function needsCompositeIndex({ fields }: CompositeIndex): boolean {
  const dataFields = fields.filter(({ fieldPath }) => fieldPath !== DOCUMENT_ID_FIELD);
  return dataFields.length > 1 && !dataFields.at(-1)?.arrayConfig;
}

/** Returns each index of `usedIndexes` that production would need and `declaredIndexes` lacks. */
export function findMissingIndexes(
  usedIndexes: CompositeIndex[],
  declaredIndexes: CompositeIndex[],
): CompositeIndex[] {
  const availableIndexes = declaredIndexes.map(normalizeIndex);
  return usedIndexes
    .map(normalizeIndex)
    .filter(needsCompositeIndex)
    .filter((usedIndex) => !availableIndexes.some((index) => isDeepStrictEqual(index, usedIndex)));
}
