import { randomUUID } from 'node:crypto';

import {
  defectCollection,
  finishJobContract,
  hasDefect,
  isJobFinished,
  memberCollection,
  serviceJobCollection,
  type FinishedJob,
  type FinishJobRequest,
  type JobCompletion,
  type ServiceJob,
} from '@rigwright/domain';
import { type Transaction } from 'firebase-admin/firestore';

import { defineCallable } from '../common/defineCallable';
import { findDocument, getCollection, getCompanyDocument } from '../common/documents';
import { type MemberContext } from '../common/memberContext';
import { recordService, type RecordedService } from '../fleet/recordService';
import { readVehicleState } from '../fleet/vehicleState';
import { REPORT_RUNTIME_OPTIONS, tryToStoreReport } from './storeReport';

/** Omits a member who has deleted their account. */
async function readMemberNames(
  { firestore, companyId }: MemberContext,
  memberIds: string[],
): Promise<string[]> {
  const members = await Promise.all(memberIds.map((id) => findDocument(firestore, memberCollection, id)));
  return members.flatMap((member) => (member?.companyId === companyId ? [member.displayName] : []));
}

function describeService({
  record,
  vehicle,
  plan,
}: RecordedService): Pick<JobCompletion, 'date' | 'vehicle' | 'intervals'> {
  const { customerName, make, model, year, vin, plate, readingUnit } = vehicle;
  return {
    date: record.date,
    vehicle: { customerName, make, model, year, vin, plate, readingUnit },
    intervals: plan && { intervalDays: plan.intervalDays, intervalReading: plan.intervalReading },
  };
}

function writeDefects(context: MemberContext, transaction: Transaction, job: ServiceJob): void {
  for (const { label, note, value, unit, min, max, photos, editedBy } of job.items.filter(hasDefect)) {
    const id = randomUUID();
    transaction.create(getCollection(context.firestore, defectCollection).doc(id), {
      id,
      companyId: job.companyId,
      vehicleId: job.vehicleId,
      jobId: job.id,
      label,
      note: note?.trim() ?? null,
      value,
      unit,
      min,
      max,
      photos,
      state: 'open',
      createdBy: editedBy.isFlagged ?? editedBy.value ?? context.member.id,
      createdAt: context.getTime(),
      closedBy: null,
      closedAt: null,
    });
  }
}

async function writeFinishedJob(
  context: MemberContext,
  transaction: Transaction,
  job: ServiceJob,
  { reading, isJumpConfirmed, reportLanguage, signature }: FinishJobRequest,
): Promise<FinishedJob> {
  const { member } = context;
  const mechanicIds = [...new Set([...job.mechanicIds, member.id])];
  const [vehicleState, company, mechanicNames] = await Promise.all([
    readVehicleState(context, transaction, job.vehicleId),
    context.getCompany(),
    readMemberNames(context, mechanicIds),
  ]);

  const service = recordService(context, transaction, vehicleState, {
    id: randomUUID(),
    jobId: job.id,
    planId: job.planId,
    date: vehicleState.today,
    reading,
    summary: job.title,
    isLatestReading: true,
    isJumpConfirmed,
  });
  const finishedJob: FinishedJob = {
    ...job,
    state: 'finished',
    revision: job.revision + 1,
    mechanicIds,
    updatedAt: service.record.createdAt,
    finishedAt: service.record.createdAt,
    reading: service.record.reading,
    reportLanguage,
    completion: {
      ...describeService(service),
      finishedBy: member.id,
      workshopName: company.name,
      mechanicNames,
      signature: signature === null ? null : { path: signature, signerName: member.displayName },
    },
  };
  transaction.set(getCollection(context.firestore, serviceJobCollection).doc(job.id), finishedJob);
  writeDefects(context, transaction, job);
  return finishedJob;
}

/** Only the request that finishes the job generates the report; `generateReport` repeats that step. */
export const finishJob = defineCallable(
  finishJobContract,
  { access: 'pro', ...REPORT_RUNTIME_OPTIONS },
  async (request, context) => {
    const { job, wasOpen } = await context.firestore.runTransaction(async (transaction) => {
      const storedJob = await getCompanyDocument(context, serviceJobCollection, request.jobId, transaction);
      if (isJobFinished(storedJob)) return { job: storedJob, wasOpen: false };
      return { job: await writeFinishedJob(context, transaction, storedJob, request), wasOpen: true };
    });

    if (wasOpen) await tryToStoreReport(context, job);
    const isSameFinish = job.completion.finishedBy === context.member.id && job.reading === request.reading;
    return { isSuperseded: !wasOpen && !isSameFinish };
  },
);
