import { discardJob } from './discardJob';
import { finishJob } from './finishJob';
import { generateReport } from './generateReport';
import { saveJobItems } from './saveJobItems';
import { startJob } from './startJob';

export const serviceJobFunctions = { startJob, saveJobItems, discardJob, finishJob, generateReport };
