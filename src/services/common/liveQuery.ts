import { type AppError, type Collection, type CompanyDocument } from '@rigwright/domain';
import {
  collection as getCollectionReference,
  doc,
  onSnapshot,
  query,
  where,
  type DocumentSnapshot,
  type QueryConstraint,
  type QuerySnapshot,
  type SnapshotListenOptions,
  type SnapshotMetadata,
} from 'firebase/firestore';

import { type FirebaseClient } from '../../adapters/firebaseClient';
import { convertToAppError } from './appError';
import { startStallTimer } from './startStallTimer';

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

/** Starts a listener through `listen` and passes on the snapshots that the server has confirmed. */
function subscribeToServer<Snapshot extends { metadata: SnapshotMetadata }>(
  firebase: FirebaseClient,
  listen: (
    options: SnapshotListenOptions,
    observer: { next: (snapshot: Snapshot) => void; error: (error: Error) => void },
  ) => () => void,
  onConfirmed: (snapshot: Snapshot) => void,
  onError: (error: AppError) => void,
): () => void {
  const cancelStallTimer = startStallTimer(firebase);
  // Metadata changes are needed to see a cached snapshot that the server then confirms unchanged.
  const unsubscribe = listen(
    { includeMetadataChanges: true },
    {
      next(snapshot) {
        // Offline, the SDK raises empty or partial `fromCache` snapshots, which must not replace cached data.
        if (snapshot.metadata.fromCache) return;
        cancelStallTimer();
        onConfirmed(snapshot);
      },
      error(error) {
        cancelStallTimer();
        onError(convertToAppError(error));
      },
    },
  );
  return () => {
    cancelStallTimer();
    unsubscribe();
  };
}

export function createListQuery<Document extends CompanyDocument>(
  { firebase, companyId }: CompanyScope,
  collection: Collection<Document>,
  { constraints = [], ...cacheOptions }: CacheOptions & { constraints?: QueryConstraint[] },
): LiveQuery<Document[]> {
  const listQuery = query(
    getCollectionReference(firebase.firestore, collection.name),
    where('companyId', '==', companyId),
    ...constraints,
  );
  return {
    ...cacheOptions,
    subscribe: (onData, onError) =>
      subscribeToServer<QuerySnapshot>(
        firebase,
        (options, observer) => onSnapshot(listQuery, options, observer),
        (snapshot) => onData(snapshot.docs.map((document) => document.data() as Document)),
        onError,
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
  firebase: FirebaseClient,
  collection: Collection<Document>,
  id: string,
): LiveQuery<Document | null> {
  return {
    key: `${collection.name}/${id}`,
    isPinned: true,
    subscribe: (onData, onError) =>
      subscribeToServer<DocumentSnapshot>(
        firebase,
        (options, observer) => onSnapshot(doc(firebase.firestore, collection.name, id), options, observer),
        (snapshot) => onData((snapshot.data() as Document | undefined) ?? null),
        onError,
      ),
  };
}
