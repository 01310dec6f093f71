import { createExpoDependencies } from '../../src/adapters/device/createExpoDependencies';
import { type DeviceDependencies } from '../../src/adapters/device/DeviceDependencies';
import { type FirebaseClient } from '../../src/adapters/firebaseClient';
import { BrowserDatePicker } from './BrowserDatePicker';
import { BrowserPdfViewer } from './BrowserPdfViewer';
import { createMemoryFileSystem } from './memoryFileSystem';

async function fetchBytes(uri: string): Promise<Uint8Array<ArrayBuffer>> {
  return new Uint8Array(await (await fetch(uri)).arrayBuffer());
}

/** The pickers and the photo compression have web builds. Files last until the page is reloaded. */
export function createBrowserDependencies(firebase: FirebaseClient): DeviceDependencies {
  const fileSystem = createMemoryFileSystem({
    createUri: (path, bytes) =>
      URL.createObjectURL(new Blob([bytes], { type: path.endsWith('.pdf') ? 'application/pdf' : '' })),
    readUri: fetchBytes,
  });
  const dependencies = createExpoDependencies(firebase, fileSystem);
  const { files } = dependencies;

  return {
    ...dependencies,
    sharing: {
      async shareFile(file) {
        const href = await files.exportFile(file);
        Object.assign(document.createElement('a'), { href, download: file.name }).click();
      },
      printFile: async (file) => void window.open(await files.exportFile(file)),
    },
    openSettings: async () => window.alert("Allow the camera in the browser's site settings."),
    PdfViewer: BrowserPdfViewer,
    DatePicker: BrowserDatePicker,
  };
}
