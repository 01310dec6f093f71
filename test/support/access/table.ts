export const ALLOWED = 'allowed';

/**
 * The result for each caller of a request about one Pro company's documents. `mechanic` is the author of
 * those documents, and `colleague` is a mechanic who is not. `freeOwner` and `expiredOwner` are the owner
 * after the plan has changed.
 */
const MEMBER = {
  signedOut: 'unauthenticated',
  withoutCompany: 'not-a-member',
  removed: 'not-a-member',
  otherCompany: 'not-found',
  colleague: ALLOWED,
  mechanic: ALLOWED,
  owner: ALLOWED,
  freeOwner: ALLOWED,
  expiredOwner: ALLOWED,
};

function assignResult(roles, result) {
  return Object.fromEntries(roles.map((role) => [role, result]));
}

const OWNER = { ...MEMBER, ...assignResult(['colleague', 'mechanic'], 'owner-required') };
const PRO = { ...MEMBER, ...assignResult(['freeOwner', 'expiredOwner'], 'pro-required') };
const PUBLIC = assignResult(Object.keys(MEMBER), ALLOWED);

/** The request names no existing document, so another company's owner acts on their own company. */
const OWN_COMPANY = { otherCompany: ALLOWED };

/** For a function that gives the caller a company. */
function allowNonMembers(memberResult) {
  return {
    ...assignResult(Object.keys(MEMBER), memberResult),
    signedOut: 'unauthenticated',
    withoutCompany: ALLOWED,
    removed: ALLOWED,
  };
}

/** A row's name starts with the function's name. `REQUEST_BUILDERS` has a valid request for each row. */
export const CALLABLE_ACCESS = {
  createCompany: allowNonMembers('already-in-company'),
  updateCompany: { ...OWNER, ...OWN_COMPANY },
  deleteAccount: { ...PUBLIC, signedOut: 'unauthenticated' },

  sendInvite: { ...OWNER, ...OWN_COMPANY },
  createInviteLink: { ...OWNER, ...OWN_COMPANY },
  cancelInvite: OWNER,
  getInvite: PUBLIC,
  acceptInvite: allowNonMembers('invite-wrong-email'),
  removeMember: OWNER,
  transferOwnership: OWNER,

  updateSubscription: { ...OWNER, otherCompany: 'purchase-for-other-company' },

  sendMessage: MEMBER,
  'sendMessage with a vehicle': PRO,
  retryAnswer: MEMBER,
  renameChat: { ...MEMBER, colleague: 'author-required' },
  deleteChat: { ...MEMBER, colleague: 'author-required' },
  linkChatVehicle: PRO,
  'linkChatVehicle to unlink': PRO,
  saveOutcome: MEMBER,
  withdrawOutcome: MEMBER,
  searchChats: { ...MEMBER, ...OWN_COMPANY },

  startUpload: { ...MEMBER, ...OWN_COMPANY },
  'startUpload of a manual': PRO,
  completeUpload: { ...MEMBER, colleague: 'not-found' },
  'completeUpload of a manual': { ...PRO, colleague: 'not-found' },
  renameManual: PRO,
  deleteManual: PRO,

  saveVehicle: { ...PRO, ...OWN_COMPANY },
  'saveVehicle to edit': PRO,
  setVehicleStatus: PRO,
  deleteVehicle: PRO,
  updateReading: PRO,
  correctReading: PRO,
  saveServicePlan: PRO,
  deleteServicePlan: PRO,
  addServiceRecord: PRO,
  deleteServiceRecord: PRO,
  saveRecall: PRO,
  closeRecall: PRO,
  closeDefect: PRO,

  startJob: PRO,
  saveJobItems: PRO,
  discardJob: PRO,
  finishJob: PRO,
  generateReport: PRO,
};

export const ENDPOINT_ACCESS = {
  'media GET': MEMBER,
  'media PUT': { ...MEMBER, colleague: 'not-found' },
  openInvite: PUBLIC,
};

/** These have no trigger that a client can reach. */
export const SCHEDULED_FUNCTIONS = [
  'dailyMediaCleanup',
  'dailyReminders',
  'resumeCompanyDeletions',
  'resumeDeletions',
];

export function getFunctionName(rowName) {
  return rowName.split(' ')[0];
}

/** Returns a role that may send the row's request. */
export function getAllowedRole(rowName) {
  return CALLABLE_ACCESS[rowName].owner === ALLOWED ? 'owner' : 'withoutCompany';
}
