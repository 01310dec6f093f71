import { randomUUID } from 'node:crypto';

import { CHUNK_BYTES, MAX_PDF_BYTES } from '@rigwright/domain';

import { createFakeMediaStore } from '../../../dev/media/fakeMediaStore';
import { createPdfOfSize } from '../../../dev/media/samplePdfs';
import { readBrakePadPhoto } from '../../../dev/media/samplePhotos';
import { createEndpointMediaStore } from '../../../src/adapters/device/endpointMediaStore';
import { createTestCompany, getErrorCode } from '../../support/backend';
import { createClient } from '../../support/client';
import { createTestFileSystem, readLocalFile, writeLocalFile } from '../../support/media/localFiles';
import { emulatorPorts } from '../../support/ports';
import { startTcpProxy } from '../../support/tcpProxy';

const photo = readBrakePadPhoto();

async function createStore(implementation, ports = emulatorPorts) {
  const { owner } = await createTestCompany();
  const fileSystem = createTestFileSystem();
  const store =
    implementation === 'fake'
      ? createFakeMediaStore(fileSystem)
      : createEndpointMediaStore((await createClient(owner, { ports })).firebase, fileSystem);
  return {
    store,
    clearCache: () => store.clearCache(owner.id),
    writeFile: (bytes) => writeLocalFile(fileSystem, bytes),
    getBytes: async (url, options) => readLocalFile(fileSystem, await store.get(url, options)),
  };
}

function createMeta(kind) {
  return { attachmentId: randomUUID(), kind };
}

describe.each(['endpoint', 'fake'])('the %s MediaStore', (implementation) => {
  let store, clearCache, writeFile, getBytes;

  beforeEach(async () => {
    ({ store, clearCache, writeFile, getBytes } = await createStore(implementation));
  });

  it.each([CHUNK_BYTES, CHUNK_BYTES + 1])('returns the %d bytes that were put', async (sizeBytes) => {
    const bytes = Buffer.concat([photo], sizeBytes);
    const { url } = await store.put(writeFile(bytes), createMeta('photo'));
    clearCache();

    expect((await getBytes(url)).equals(bytes)).toBe(true);
  });

  it('returns the same attachment for a repeated put', async () => {
    const meta = createMeta('photo');
    const attachment = await store.put(writeFile(photo), meta);

    expect(attachment).toMatchObject({ id: meta.attachmentId, mime: 'image/jpeg', sizeBytes: photo.length });
    expect(await store.put(writeFile(photo), meta)).toEqual(attachment);
  });

  it('reports progress up to 1 in both directions', async () => {
    const [onUploadProgress, onDownloadProgress] = [jest.fn(), jest.fn()];
    const { url } = await store.put(writeFile(photo), createMeta('photo'), { onProgress: onUploadProgress });
    clearCache();
    await store.get(url, { onProgress: onDownloadProgress });

    expect(onUploadProgress).toHaveBeenLastCalledWith(1);
    expect(onDownloadProgress).toHaveBeenLastCalledWith(1);
  });

  it('serves an uploaded file from the cache until the cache is cleared', async () => {
    const { url } = await store.put(writeFile(photo), createMeta('photo'));

    expect((await getBytes(url, { isCacheOnly: true })).equals(photo)).toBe(true);
    clearCache();
    expect(await getErrorCode(store.get(url, { isCacheOnly: true }))).toBe('no-connection');
  });

  it('gives concurrent downloads of one file the same bytes', async () => {
    const { url } = await store.put(writeFile(photo), createMeta('photo'));
    clearCache();

    const results = await Promise.all([getBytes(url), getBytes(url)]);

    expect(results.map((bytes) => bytes.equals(photo))).toEqual([true, true]);
  });

  it.each([
    ['file-empty', Buffer.alloc(0)],
    ['file-not-pdf', photo],
    ['pdf-too-large', Buffer.alloc(MAX_PDF_BYTES + 1)],
  ])('rejects a put with %s', async (expectedErrorCode, bytes) => {
    expect(await getErrorCode(store.put(writeFile(bytes), createMeta('pdf')))).toBe(expectedErrorCode);
  });

  it('rejects a put of a deleted file with file-missing', async () => {
    const file = { ...writeFile(photo), path: 'cache/deleted' };

    expect(await getErrorCode(store.put(file, createMeta('photo')))).toBe('file-missing');
  });

  it('rejects a cancelled put with transfer-cancelled', async () => {
    const upload = store.put(writeFile(photo), createMeta('photo'), { signal: AbortSignal.abort() });

    expect(await getErrorCode(upload)).toBe('transfer-cancelled');
  });

  it('rejects a get of an unknown URL with not-found', async () => {
    expect(await getErrorCode(store.get('media/unknown'))).toBe('not-found');
  });
});

describe('the endpoint MediaStore on a connection that drops', () => {
  let proxy, store, clearCache, writeFile, getBytes;

  beforeEach(async () => {
    proxy = await startTcpProxy(emulatorPorts.functions);
    const ports = { ...emulatorPorts, functions: proxy.port };
    ({ store, clearCache, writeFile, getBytes } = await createStore('endpoint', ports));
  });

  afterEach(() => proxy.close());

  /** Returns transfer options that call `interrupt` once, when half of the file is transferred. */
  function interruptMidway(interrupt) {
    let isInterrupted = false;
    return {
      onProgress(progress) {
        if (isInterrupted || progress < 0.5) return;
        isInterrupted = true;
        interrupt();
      },
    };
  }

  it('resumes 25 MB in both directions after the connection is cut midway', async () => {
    const bytes = await createPdfOfSize(MAX_PDF_BYTES);
    const [file, meta] = [writeFile(bytes), createMeta('pdf')];
    const [onUploadProgress, onDownloadProgress] = [jest.fn(), jest.fn()];

    expect(await getErrorCode(store.put(file, meta, interruptMidway(proxy.disconnect)))).toBe(
      'no-connection',
    );
    proxy.reconnect();
    const { url, textStatus } = await store.put(file, meta, { onProgress: onUploadProgress });
    clearCache();
    expect(await getErrorCode(store.get(url, interruptMidway(proxy.disconnect)))).toBe('no-connection');
    proxy.reconnect();
    const downloadedBytes = await getBytes(url, { onProgress: onDownloadProgress });

    expect(downloadedBytes.equals(bytes)).toBe(true);
    expect(textStatus).toBe('extracted');
    expect(onUploadProgress.mock.calls[0][0]).toBeGreaterThanOrEqual(0.5);
    expect(onDownloadProgress.mock.calls[0][0]).toBeGreaterThanOrEqual(0.5);
  });

  it('retries the failed chunks by itself after a short drop', async () => {
    const bytes = Buffer.concat([photo], 8 * CHUNK_BYTES);
    const dropConnection = () => {
      proxy.disconnect();
      proxy.reconnect();
    };

    const { url } = await store.put(writeFile(bytes), createMeta('photo'), interruptMidway(dropConnection));
    clearCache();

    expect((await getBytes(url, interruptMidway(dropConnection))).equals(bytes)).toBe(true);
  });

  it('creates no attachment from an upload that is cancelled midway', async () => {
    const controller = new AbortController();
    const meta = createMeta('photo');
    const options = { ...interruptMidway(() => controller.abort()), signal: controller.signal };

    const upload = store.put(writeFile(Buffer.concat([photo], 8 * CHUNK_BYTES)), meta, options);

    expect(await getErrorCode(upload)).toBe('transfer-cancelled');
    expect(await getErrorCode(store.get(`media/${meta.attachmentId}`))).toBe('not-found');
  });
});
