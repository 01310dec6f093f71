import { completeUpload } from './completeUpload';
import { dailyMediaCleanup } from './dailyMediaCleanup';
import { deleteManual } from './deleteManual';
import { media } from './media';
import { renameManual } from './renameManual';
import { startUpload } from './startUpload';

export const mediaFunctions = {
  completeUpload,
  dailyMediaCleanup,
  deleteManual,
  media,
  renameManual,
  startUpload,
};
