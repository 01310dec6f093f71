import { printAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import { type Sharing } from './DeviceDependencies';
import { type DeviceFiles } from './deviceFiles';
import { hasNativeErrorCode } from './nativeErrors';

export function createExpoSharing(files: DeviceFiles): Sharing {
  return {
    shareFile: async (file) =>
      shareAsync(await files.exportFile(file), { mimeType: file.mime, dialogTitle: file.name }),

    async printFile(file) {
      try {
        await printAsync({ uri: await files.exportFile(file) });
      } catch (error) {
        // iOS rejects when the user closes the print dialog.
        if (!hasNativeErrorCode(error, 'ERR_PRINT_INCOMPLETE')) throw error;
      }
    },
  };
}
