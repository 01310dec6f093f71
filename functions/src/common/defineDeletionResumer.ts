import { type Collection } from '@rigwright/domain';
import { error as logError } from 'firebase-functions/logger';
import { onSchedule, type ScheduleFunction } from 'firebase-functions/scheduler';

import { type FunctionDependencies } from '../dependencies';
import { BASE_FUNCTION_OPTIONS } from './defineCallable';
import { getCollection } from './documents';

const MAX_DELETION_COUNT = 100;

/**
 * Returns a factory for an hourly function that calls `resumeDeletion` for each marker in `collection` that is
 * `minAgeMs` old, and then deletes the marker. After a failure the marker stays for the next run.
 */
export function defineDeletionResumer<Marker extends { requestedAt: number }>(
  collection: Collection<Marker>,
  minAgeMs: number,
  resumeDeletion: (dependencies: FunctionDependencies, marker: Marker) => Promise<void>,
): (dependencies: FunctionDependencies) => ScheduleFunction {
  return (dependencies) =>
    onSchedule({ ...BASE_FUNCTION_OPTIONS, schedule: 'every 1 hours', timeoutSeconds: 540 }, async () => {
      const markers = await getCollection(dependencies.firestore, collection)
        .where('requestedAt', '<=', dependencies.getTime() - minAgeMs)
        .limit(MAX_DELETION_COUNT)
        .get();

      for (const marker of markers.docs) {
        try {
          await resumeDeletion(dependencies, marker.data());
          await marker.ref.delete();
        } catch (error) {
          logError(`the deletion that ${marker.ref.path} records failed`, error);
        }
      }
    });
}
