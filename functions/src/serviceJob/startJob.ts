import {
  AppError,
  createJobItem,
  DEFAULT_JOB_TITLES,
  getStarterChecklist,
  OPEN_JOB_STATES,
  serviceJobCollection,
  servicePlanCollection,
  startJobContract,
  vehicleCollection,
  WORK_NOTE_LABELS,
  type ChecklistTemplateItem,
  type Language,
  type ServiceJob,
  type ServicePlan,
  type Vehicle,
} from '@rigwright/domain';

import { defineCallable } from '../common/defineCallable';
import {
  findCompanyDocument,
  getCollection,
  getCompanyDocument,
  queryVehicleDocuments,
  readDocuments,
} from '../common/documents';

const PREVIOUS_JOB_COUNT = 6;

/** A plan without a checklist gets one note, so that its report can say what was done. */
function getChecklist(
  vehicle: Vehicle,
  plan: ServicePlan | null,
  language: Language,
): ChecklistTemplateItem[] {
  if (plan === null) return getStarterChecklist(vehicle.category, language);
  if (plan.checklistTemplate.length > 0) return plan.checklistTemplate;
  const label = WORK_NOTE_LABELS[language];
  return [{ id: 'work-done', section: null, label, type: 'note', unit: null, min: null, max: null }];
}

/** An item is the same by its id within one plan, and by its section and label across plans. */
function findPreviousValue(
  templateItem: ChecklistTemplateItem,
  planId: string | null,
  previousJobs: Pick<ServiceJob, 'planId' | 'items'>[],
): number | null {
  for (const job of previousJobs) {
    const previousItem = job.items.find(({ id, section, label }) =>
      job.planId === planId
        ? id === templateItem.id
        : section === templateItem.section && label === templateItem.label,
    );
    if (previousItem?.unit === templateItem.unit && previousItem.value !== null) return previousItem.value;
  }
  return null;
}

export const startJob = defineCallable(
  startJobContract,
  { access: 'pro' },
  async ({ jobId, vehicleId, planId, language }, context) => {
    const { firestore, companyId, member } = context;
    const vehicleJobs = queryVehicleDocuments(context, serviceJobCollection, vehicleId);
    const previousJobs = await readDocuments(
      vehicleJobs.where('finishedAt', '>', 0).orderBy('finishedAt', 'desc').limit(PREVIOUS_JOB_COUNT),
    );

    return firestore.runTransaction(async (transaction) => {
      const [storedJob, vehicle, plan, openJobs] = await Promise.all([
        findCompanyDocument(context, serviceJobCollection, jobId, transaction),
        getCompanyDocument(context, vehicleCollection, vehicleId, transaction),
        planId === null ? null : getCompanyDocument(context, servicePlanCollection, planId, transaction),
        readDocuments(vehicleJobs.where('state', 'in', OPEN_JOB_STATES), transaction),
      ]);
      if (plan !== null && plan.vehicleId !== vehicleId) {
        throw new AppError('not-found', `servicePlan ${planId} is not a plan of vehicle ${vehicleId}`);
      }
      const existingJob = storedJob ?? openJobs.find((job) => job.planId === planId);
      if (existingJob !== undefined) return { jobId: existingJob.id };

      const now = context.getTime();
      transaction.create(getCollection(firestore, serviceJobCollection).doc(jobId), {
        id: jobId,
        companyId,
        vehicleId,
        planId,
        title: plan?.name ?? DEFAULT_JOB_TITLES[language],
        state: 'draft',
        items: getChecklist(vehicle, plan, language).map((item) =>
          createJobItem(item, findPreviousValue(item, planId, previousJobs)),
        ),
        lastItemId: null,
        revision: 1,
        memberId: member.id,
        mechanicIds: [],
        createdAt: now,
        updatedAt: now,
        finishedAt: null,
        completion: null,
        reading: null,
        correctionDate: null,
        reportLanguage: null,
        reportUrl: null,
        reportAttachment: null,
      });
      return { jobId };
    });
  },
);
