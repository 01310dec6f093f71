import { getDocumentAsync } from 'expo-document-picker';
import { ImageManipulator } from 'expo-image-manipulator';
import { launchCameraAsync, launchImageLibraryAsync, requestCameraPermissionsAsync } from 'expo-image-picker';
import { printAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import { createDeviceDependencies } from '../../src/adapters/device/createDeviceDependencies';
import { expoFileSystem } from '../../src/adapters/device/expoFileSystem';
import {
  createContainer,
  deleteContainers,
  moveContainer,
  readNativeFile,
  writeNativeFile,
} from '../support/media/nativeFileSystem';

jest.mock('../../node_modules/expo-file-system/src/ExpoFileSystem', () => ({
  __esModule: true,
  default: jest.requireActual('../support/media/nativeFileSystem').nativeFileSystem,
}));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));
jest.mock('expo-image-picker', () => ({
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
}));
jest.mock('expo-print', () => ({ printAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('react-native-pdf', () => 'Pdf');

const { files, photoPicker, pdfPicker, sharing } = createDeviceDependencies({});
const CSV = { name: 'History.csv', mime: 'text/csv' };

beforeEach(() => {
  jest.resetAllMocks();
  createContainer();
});

afterAll(deleteContainers);

describe('files', () => {
  it('finds a file in the document directory after the container has moved', async () => {
    const file = await files.moveToDocuments(await files.writeTextFile(CSV, 'Kølervæske'), 'user-1');

    moveContainer();

    expect(files.getUri(file)).toContain('-moved/Documents/');
    expect(readNativeFile(files.getUri(file))).toBe('Kølervæske');
  });

  it("deletes one account's documents", async () => {
    const keptFiles = await Promise.all(
      ['user-1', 'user-2'].map(async (uid) =>
        files.moveToDocuments(await files.writeTextFile(CSV, 'a'), uid),
      ),
    );

    files.deleteDocuments('user-1');

    expect(keptFiles.map(({ path }) => expoFileSystem.getSize(path))).toEqual([null, 1]);
  });

  it('reports a failed move as device-storage-failed', async () => {
    await expect(files.moveToDocuments({ ...CSV, path: 'cache/missing' }, 'user-1')).rejects.toMatchObject({
      errorCode: 'device-storage-failed',
    });
  });

  it('reads a range of appended bytes', () => {
    expoFileSystem.appendBytes('cache/media/a', Uint8Array.of(1, 2));
    expoFileSystem.appendBytes('cache/media/a', Uint8Array.of(3, 4));

    expect([...expoFileSystem.readBytes('cache/media/a', 1, 2)]).toEqual([2, 3]);
    expect(expoFileSystem.listFiles('cache/media')).toMatchObject([{ path: 'cache/media/a', sizeBytes: 4 }]);
  });
});

describe('pdfPicker', () => {
  it('takes the size from the file and ignores a generic MIME type', async () => {
    const name = 'Måling.PDF';
    const uri = writeNativeFile(name, '%PDF-1.7');
    const assets = [{ uri, name: name.normalize('NFD'), mimeType: 'application/octet-stream' }];
    getDocumentAsync.mockResolvedValue({ canceled: false, assets });

    expect(await pdfPicker.choosePdf()).toMatchObject({ name, mime: 'application/pdf', sizeBytes: 8 });
  });

  it('returns null if the user cancels', async () => {
    getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

    expect(await pdfPicker.choosePdf()).toBeNull();
  });
});

describe('photoPicker', () => {
  /** The saved file holds the operations that produced it. */
  function stubDecodedImage(width, height) {
    const operations = [];
    const context = {
      resize(size) {
        operations.push(size);
        return context;
      },
      renderAsync: async () => ({
        width,
        height,
        release: jest.fn(),
        saveAsync: async ({ format }) => ({
          uri: writeNativeFile('a.jpg', JSON.stringify([...operations, format])),
        }),
      }),
      release: jest.fn(),
    };
    ImageManipulator.manipulate.mockReturnValue(context);
    launchImageLibraryAsync.mockResolvedValue({
      assets: [{ uri: 'file:///IMG_1.HEIC', width: 0, height: 0 }],
    });
  }

  it.each([
    [3024, 4032, [{ height: 2048 }, 'jpeg']],
    [640, 480, ['jpeg']],
  ])('converts a photo of %d by %d with %j', async (width, height, expectedOperations) => {
    stubDecodedImage(width, height);

    const [photo] = await photoPicker.choosePhotos(1);

    expect(photo.mime).toBe('image/jpeg');
    expect(JSON.parse(readNativeFile(files.getUri(photo)))).toEqual(expectedOperations);
  });

  it('rejects with camera-denied without opening the camera', async () => {
    requestCameraPermissionsAsync.mockResolvedValue({ granted: false });

    await expect(photoPicker.takePhoto()).rejects.toMatchObject({ errorCode: 'camera-denied' });
    expect(launchCameraAsync).not.toHaveBeenCalled();
  });

  it('rejects with camera-denied if an old Android denies its storage permission', async () => {
    requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
    launchCameraAsync.mockRejectedValue({ code: 'ERR_USER_REJECTED_PERMISSIONS' });

    await expect(photoPicker.takePhoto()).rejects.toMatchObject({ errorCode: 'camera-denied' });
  });
});

describe('sharing', () => {
  it.each([
    ['Værkstedshåndbog', 'Værkstedshåndbog.pdf'],
    ['Scan.PDF', 'Scan.pdf'],
    ['../Brakes 1/2: 100% [new]', 'Brakes 1 2 100 new.pdf'],
    ['???', 'Rigwright.pdf'],
  ])('shares "%s" as %s', async (name, expectedFileName) => {
    await sharing.shareFile(await files.writeTextFile({ name, mime: 'application/pdf' }, '%PDF-1.7'));

    const [uri, options] = shareAsync.mock.calls[0];
    expect(decodeURIComponent(uri.split('/').at(-1))).toBe(expectedFileName);
    expect([readNativeFile(uri), options.mimeType]).toEqual(['%PDF-1.7', 'application/pdf']);
  });

  it('resolves when the user closes the iOS print dialog', async () => {
    printAsync.mockRejectedValue({ code: 'ERR_PRINT_INCOMPLETE' });

    await expect(sharing.printFile(await files.writeTextFile(CSV, 'a'))).resolves.toBeUndefined();
  });

  it('rejects when printing fails', async () => {
    printAsync.mockRejectedValue({ code: 'ERR_PRINTING_JOB_FAILED' });

    await expect(sharing.printFile(await files.writeTextFile(CSV, 'a'))).rejects.toEqual({
      code: 'ERR_PRINTING_JOB_FAILED',
    });
  });
});
