import { detectMime, validateFileSize } from '@rigwright/domain';

import { type DeviceDependencies } from '../../adapters/device/DeviceDependencies';
import { type LocalFile } from '../../adapters/device/deviceFiles';

/** Returns `null` if the user cancels. Rejects with `file-empty`, `pdf-too-large` or `file-not-pdf`. */
export async function pickPdf({
  pdfPicker,
  files,
}: Pick<DeviceDependencies, 'pdfPicker' | 'files'>): Promise<LocalFile | null> {
  const file = await pdfPicker.choosePdf();
  if (file === null) return null;
  try {
    validateFileSize({ ...file, kind: 'pdf' });
    detectMime({ ...file, kind: 'pdf' }, files.readLeadingBytes(file));
    return file;
  } catch (error) {
    files.deleteFile(file);
    throw error;
  }
}
