import { type CreateCompanyRequest } from '@rigwright/domain';

import { type KeyValueStorage } from '../../adapters/KeyValueStorage';
import { getUserStorageKey, readStoredJson } from '../common/storage';

/** What a user entered before the company was created or joined. */
export type SignUpDraft = Partial<Pick<CreateCompanyRequest, 'companyName' | 'displayName'>>;

function getDraftKey(uid: string): string {
  return getUserStorageKey('signUpDraft', uid, 'names');
}

/** The draft only prefills a form, so a storage failure reads as an empty draft. */
export async function readSignUpDraft(storage: KeyValueStorage, uid: string): Promise<SignUpDraft> {
  return { ...(await readStoredJson<SignUpDraft>(storage, getDraftKey(uid))) };
}

/** Keeps `draft` on the device from the start of `operation` until it has succeeded. */
export async function runWithSignUpDraft(
  storage: KeyValueStorage,
  uid: string,
  draft: SignUpDraft,
  operation: () => Promise<void>,
): Promise<void> {
  await storage.setItem(getDraftKey(uid), JSON.stringify(draft)).catch(() => undefined);
  await operation();
  await storage.removeItem(getDraftKey(uid)).catch(() => undefined);
}
