import { HOUR_MS } from '@rigwright/domain';

import { defineDeletionResumer } from '../common/defineDeletionResumer';
import { companyDeletionCollection, deleteCompanyData } from './companyDeletion';

/** Longer than any function's timeout, so no request that began before the deletion can still write. */
const MIN_DELETION_AGE_MS = HOUR_MS;

/** Repeats each company deletion once, which completes an interrupted one and removes late writes. */
export const resumeCompanyDeletions = defineDeletionResumer(
  companyDeletionCollection,
  MIN_DELETION_AGE_MS,
  deleteCompanyData,
);
