import {
  applyJobEdits,
  limitJobItemsSize,
  partitionJobEdits,
  saveJobItemsContract,
  serviceJobCollection,
  type JobEdit,
  type ServiceJob,
} from '@rigwright/domain';
import { type Transaction } from 'firebase-admin/firestore';

import { defineCallable } from '../common/defineCallable';
import { getCollection, getCompanyDocument } from '../common/documents';
import { type MemberContext } from '../common/memberContext';
import { readVehicleState, writeVehicleState } from '../fleet/vehicleState';
import { claimAttachments } from '../media/claimAttachments';
import { deleteAttachments } from '../media/deleteAttachments';
import { findUnappliedEdits, writeEditReceipts } from './editReceipts';

function getPhotoIds({ items }: ServiceJob): string[] {
  return items.flatMap(({ photos }) => photos.map(({ id }) => id));
}

async function writeEdits(
  context: MemberContext,
  transaction: Transaction,
  job: ServiceJob,
  edits: JobEdit[],
): Promise<ServiceJob> {
  const { firestore, member } = context;
  const { id: jobId, vehicleId } = job;
  const setsOffRoad = edits.some(({ type }) => type === 'offRoad');
  const vehicleState = setsOffRoad ? await readVehicleState(context, transaction, vehicleId) : null;
  const addedPhotoIds = edits.flatMap((edit) => (edit.type === 'addPhoto' ? [edit.value] : []));
  const photos = await claimAttachments(context, transaction, addedPhotoIds, { jobId, vehicleId });

  const editedJob = applyJobEdits(job, edits, member.id, photos);
  const savedJob = {
    ...editedJob,
    items: limitJobItemsSize(editedJob.items),
    revision: job.revision + 1,
    updatedAt: context.getTime(),
  };
  transaction.set(getCollection(firestore, serviceJobCollection).doc(jobId), savedJob);
  writeEditReceipts(firestore, transaction, job, edits);
  if (vehicleState !== null && vehicleState.vehicle.status !== 'retired') {
    writeVehicleState(context, transaction, vehicleState, {
      vehicle: { ...vehicleState.vehicle, status: 'off_road' },
    });
  }
  return savedJob;
}

/** An edit that was applied before is confirmed again, also after the job has been finished. */
export const saveJobItems = defineCallable(
  saveJobItemsContract,
  { access: 'pro' },
  async ({ jobId, edits }, context) => {
    const { firestore } = context;
    const { job, savedJob, refusals } = await firestore.runTransaction(async (transaction) => {
      const storedJob = await getCompanyDocument(context, serviceJobCollection, jobId, transaction);
      const unappliedEdits = await findUnappliedEdits(firestore, transaction, storedJob, edits);
      const partition = partitionJobEdits(storedJob, unappliedEdits);
      const hasChanges = partition.acceptedEdits.length > 0;
      return {
        job: storedJob,
        savedJob: hasChanges
          ? await writeEdits(context, transaction, storedJob, partition.acceptedEdits)
          : storedJob,
        refusals: partition.refusals,
      };
    });

    const keptPhotoIds = getPhotoIds(savedJob);
    await deleteAttachments(context, {
      attachmentIds: getPhotoIds(job).filter((id) => !keptPhotoIds.includes(id)),
    });
    return { revision: savedJob.revision, refusals };
  },
);
