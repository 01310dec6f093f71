import { type AppError, type Collection, type CompanyDocument } from '@rigwright/domain';
import {
  collection as getCollectionReference,
  doc,
  onSnapshot,
  query,
  where,
  type QueryConstraint,
} from 'firebase/firestore';

import { type FirebaseClient } from '../../adapters/firebaseClient';
import { convertToAppError } from './appError';

export interface CompanyScope {
  firebase: FirebaseClient;
  companyId: string;
}

interface CacheOptions {
  /** Identifies the data in memory and in the device cache. It omits a page limit. */
  key: string;
  /** Pinned data is never evicted from the device cache. Only a fixed set of keys may be pinned. */
  isPinned?: boolean;
}

/** A Firestore listener that reports only what the server has confirmed. */
export interface LiveQuery<Data> extends CacheOptions {
  subscribe(onData: (data: Data) => void, onError: (error: AppError) => void): () => void;
}

// Offline, the SDK raises empty or partial `fromCache` snapshots, which must not replace cached data.
// Metadata changes are needed to see the snapshot that the server then confirms unchanged.
const LISTEN_OPTIONS = { includeMetadataChanges: true };

export function createListQuery<Document extends CompanyDocument>(
  { firebase, companyId }: CompanyScope,
  collection: Collection<Document>,
  { constraints = [], ...cacheOptions }: CacheOptions & { constraints?: QueryConstraint[] },
): LiveQuery<Document[]> {
  return {
    ...cacheOptions,
    subscribe: (onData, onError) =>
      onSnapshot(
        query(
          getCollectionReference(firebase.firestore, collection.name),
          where('companyId', '==', companyId),
          ...constraints,
        ),
        LISTEN_OPTIONS,
        (snapshot) => {
          if (!snapshot.metadata.fromCache)
            onData(snapshot.docs.map((document) => document.data() as Document));
        },
        (error) => onError(convertToAppError(error)),
      ),
  };
}

/**
 * Returns a query for the document `id`, or `null` while it does not exist. It filters on the `id` field
 * because the rules deny a direct listener on a missing document, and a denied listener never recovers.
 */
export function createItemQuery<Document extends CompanyDocument>(
  scope: CompanyScope,
  collection: Collection<Document>,
  id: string,
): LiveQuery<Document | null> {
  const key = `${collection.name}/${id}`;
  const listQuery = createListQuery(scope, collection, { key, constraints: [where('id', '==', id)] });
  return {
    key,
    subscribe: (onData, onError) => listQuery.subscribe((documents) => onData(documents[0] ?? null), onError),
  };
}

/** Returns a pinned query for a document that the rules grant by its id: the user's member or company. */
export function createAccountQuery<Document>(
  { firestore }: FirebaseClient,
  collection: Collection<Document>,
  id: string,
): LiveQuery<Document | null> {
  return {
    key: `${collection.name}/${id}`,
    isPinned: true,
    subscribe: (onData, onError) =>
      onSnapshot(
        doc(firestore, collection.name, id),
        LISTEN_OPTIONS,
        (snapshot) => {
          if (!snapshot.metadata.fromCache) onData((snapshot.data() as Document | undefined) ?? null);
        },
        (error) => onError(convertToAppError(error)),
      ),
  };
}
