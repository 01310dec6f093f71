import { PDF_MIME } from '@rigwright/domain';
import { getDocumentAsync } from 'expo-document-picker';

import { type PdfPicker } from './DeviceDependencies';
import { type DeviceFiles } from './deviceFiles';

/** Mail apps and diagnostic tools often save a PDF with the generic type. */
const PICKABLE_MIMES = [PDF_MIME, 'application/octet-stream'];

export function createExpoPdfPicker(files: DeviceFiles): PdfPicker {
  return {
    async choosePdf() {
      const { assets } = await getDocumentAsync({
        type: PICKABLE_MIMES,
        copyToCacheDirectory: true,
        base64: false,
      });
      const asset = assets?.[0];
      // iOS returns "å" as "a" and a combining ring.
      return asset
        ? files.importFile(asset.uri, { name: asset.name.normalize('NFC'), mime: PDF_MIME })
        : null;
    },
  };
}
