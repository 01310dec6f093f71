import { AppError, applyJobEdits } from '@rigwright/domain';

import { createMemoryStorage } from '../../../test/support/memoryStorage';
import { buildEdit, buildJob, getItem } from '../../../test/support/serviceJob/builders';
import { createDeviceCache, MAX_ENTRY_LENGTH } from '../common/deviceCache';
import { UPLOAD_DEBOUNCE_MS } from './editUploader';
import { createJobCache } from './jobCache';
import { createJobStore } from './jobStore';
import { createEditStorage } from './storedEdits';

const SUBJECT = { jobTitle: 'Service', itemLabel: 'Item', unit: null };
const PHOTO_FILE = { path: 'document/photo', name: 'Photo.jpg', mime: 'image/jpeg', sizeBytes: 9 };

const advanceTime = (durationMs = 0) => jest.advanceTimersByTimeAsync(durationMs);

/** Starts a store on `storage`. With `jobs`, it is online and the listener has reported them. */
async function launchStore(storage, { jobs, uid = 'mads' } = {}) {
  const transport = {
    saveEdits: jest.fn(async () => ({ revision: 2, refusals: [] })),
    uploadPhoto: jest.fn(async () => {}),
  };
  const [deleteFile, reportError, subscribe] = [jest.fn(), jest.fn(), jest.fn()];
  const deviceCache = createDeviceCache(storage, uid);
  const store = createJobStore({
    memberId: uid,
    editStorage: createEditStorage(storage, uid, reportError),
    jobCache: createJobCache(deviceCache),
    openJobsQuery: { subscribe },
    transport,
    deleteFile,
    reportError,
  });
  store.start();
  await advanceTime();

  async function publishJobs(openJobs) {
    subscribe.mock.calls[0][0](openJobs);
    await advanceTime();
  }
  async function edit(itemId, type, value, fields = {}) {
    store.addEdit({
      jobId: 'job',
      edit: buildEdit(itemId, type, value),
      photoFile: null,
      subject: SUBJECT,
      ...fields,
    });
    await advanceTime();
  }
  const getSentValues = () =>
    transport.saveEdits.mock.calls.map(([{ edits }]) => edits.map(({ value }) => value));

  if (jobs) {
    store.setUploadEnabled(true);
    await publishJobs(jobs);
  }
  return { store, transport, deviceCache, deleteFile, reportError, publishJobs, edit, getSentValues };
}

let storage;
let app;

beforeEach(async () => {
  jest.useFakeTimers();
  storage = createMemoryStorage();
  app = await launchStore(storage, { jobs: [buildJob()] });
});

afterEach(() => jest.useRealTimers());

const getEditKeys = () => [...storage.entries.keys()].filter((key) => key.startsWith('jobEdit:'));
const getStatuses = () => app.store.getEdits().map(({ outcome }) => outcome.status);

describe('uploading', () => {
  it('stores an edit at once and sends it after the debounce', async () => {
    await app.edit('oil', 'ticked', true);
    await advanceTime(UPLOAD_DEBOUNCE_MS - 1);
    expect(getEditKeys()).toHaveLength(1);
    expect(app.getSentValues()).toEqual([]);

    await advanceTime(1);

    expect(app.getSentValues()).toEqual([[true]]);
  });

  it('sends one edit for the keystrokes in a field', async () => {
    for (const note of ['W', 'Wo', 'Worn']) await app.edit('remarks', 'note', note);
    await advanceTime(UPLOAD_DEBOUNCE_MS);

    expect(app.getSentValues()).toEqual([['Worn']]);
  });

  it.each(['no-connection', 'timeout', 'unauthenticated', 'server-error'])(
    'repeats an edit unchanged after %s, before a newer one of the same field',
    async (errorCode) => {
      app.transport.saveEdits.mockRejectedValueOnce(new AppError(errorCode, 'test'));
      await app.edit('pad', 'value', 3);
      await advanceTime(UPLOAD_DEBOUNCE_MS);
      await app.edit('pad', 'value', 3.5);
      await advanceTime(UPLOAD_DEBOUNCE_MS);

      const [[first], [second]] = app.transport.saveEdits.mock.calls;
      expect(second.edits).toEqual([first.edits[0], expect.objectContaining({ value: 3.5 })]);
    },
  );

  it('retries without another edit', async () => {
    app.transport.saveEdits.mockRejectedValueOnce(new AppError('timeout', 'test'));
    await app.edit('oil', 'ticked', true);
    await advanceTime(5_000);

    expect(getStatuses()).toEqual(['synced']);
  });

  it('sends nothing while disabled, and everything once enabled', async () => {
    app.store.setUploadEnabled(false);
    await app.edit('oil', 'ticked', true);
    await advanceTime(60_000);
    expect(app.getSentValues()).toEqual([]);

    app.store.setUploadEnabled(true);
    await advanceTime();

    expect(app.getSentValues()).toEqual([[true]]);
  });

  it('sends a tick while a photo is still uploading', async () => {
    app.transport.uploadPhoto.mockReturnValue(new Promise(() => {}));
    await app.edit('pad', 'addPhoto', 'photo', { photoFile: PHOTO_FILE });
    await advanceTime(UPLOAD_DEBOUNCE_MS);
    await app.edit('oil', 'ticked', true);
    await advanceTime(UPLOAD_DEBOUNCE_MS);

    expect(app.getSentValues()).toEqual([[true]]);
  });

  it('does not postpone a tick when a photo fails during its debounce', async () => {
    app.transport.uploadPhoto.mockImplementation(
      () => new Promise((_, reject) => setTimeout(reject, 100, new AppError('timeout', 'test'))),
    );
    await app.edit('pad', 'addPhoto', 'photo', { photoFile: PHOTO_FILE });
    await advanceTime(UPLOAD_DEBOUNCE_MS);
    await app.edit('oil', 'ticked', true);
    await advanceTime(UPLOAD_DEBOUNCE_MS);

    expect(app.getSentValues()).toEqual([[true]]);
  });

  it('deletes the entry and its photo file once the cached job contains the edit', async () => {
    await app.edit('pad', 'addPhoto', 'photo', { photoFile: PHOTO_FILE });
    await advanceTime(UPLOAD_DEBOUNCE_MS);
    expect(app.deleteFile).not.toHaveBeenCalled();

    await app.publishJobs([buildJob({ revision: 2 })]);

    expect(getEditKeys()).toEqual([]);
    expect(app.deleteFile).toHaveBeenCalledWith(PHOTO_FILE);
  });

  it('rejects a flush that leaves an edit pending', async () => {
    app.transport.saveEdits.mockRejectedValue(new AppError('timeout', 'test'));
    await app.edit('oil', 'ticked', true);

    await expect(app.store.flush('job')).rejects.toMatchObject({ errorCode: 'timeout' });
  });
});

describe('a refused edit', () => {
  beforeEach(async () => {
    app.transport.saveEdits.mockRejectedValueOnce(new AppError('pro-required', 'test'));
    await app.edit('pad', 'value', 3);
    await advanceTime(UPLOAD_DEBOUNCE_MS);
  });

  it('is not shown as part of the job', () => {
    expect(getItem(app.store.getJob('job'), 'pad').value).toBeNull();
  });

  it('keeps its reason after a restart, and is not sent again', async () => {
    app = await launchStore(storage, { jobs: [] });
    await advanceTime(60_000);

    expect(app.store.getEdits()).toMatchObject([
      { outcome: { status: 'refused', errorCode: 'pro-required' } },
    ]);
    expect(app.getSentValues()).toEqual([]);
  });

  it('blocks no other edit', async () => {
    await app.edit('oil', 'ticked', true);
    await advanceTime(UPLOAD_DEBOUNCE_MS);

    expect(getStatuses()).toEqual(['refused', 'synced']);
  });

  it('syncs when it is retried', async () => {
    app.store.retryEdits(app.store.getEdits().map(({ edit }) => edit.editId));
    await advanceTime();

    expect(getStatuses()).toEqual(['synced']);
  });

  it('is replaced by a newer value of the same field', async () => {
    await app.edit('pad', 'value', 5);

    expect(app.store.getEdits()).toMatchObject([{ edit: { value: 5 } }]);
  });
});

describe('after a restart without a network', () => {
  it('shows a pending edit', async () => {
    await app.edit('oil', 'ticked', true);

    const { store } = await launchStore(storage);

    expect(getItem(store.getJob('job'), 'oil').ticked).toBe(true);
  });

  it('shows a synced edit that the listener had not reported yet', async () => {
    await app.edit('oil', 'ticked', true);
    await advanceTime(UPLOAD_DEBOUNCE_MS);

    const { store } = await launchStore(storage);

    expect(getItem(store.getJob('job'), 'oil').ticked).toBe(true);
  });

  it('has the open jobs although the cache has overflowed', async () => {
    for (const key of 'abcde') await app.deviceCache.write(key, 'x'.repeat(MAX_ENTRY_LENGTH - 2));

    expect((await launchStore(storage)).store.getOpenJobs()).toEqual([buildJob()]);
  });

  it('no longer has a job that was closed', async () => {
    await app.publishJobs([]);

    expect((await launchStore(storage)).store.getOpenJobs()).toEqual([]);
  });

  it("has none of another account's edits", async () => {
    await app.edit('oil', 'ticked', true);

    expect((await launchStore(storage, { uid: 'freja' })).store.getEdits()).toEqual([]);
  });

  it.each(['{"jobId', 'null', '{"jobId":"job"}'])(
    'loses only the entry that is corrupt as %s',
    async (json) => {
      await app.edit('oil', 'ticked', true);
      await app.edit('belts', 'ticked', true);
      storage.entries.set(getEditKeys()[0], json);

      const { store, reportError } = await launchStore(storage);

      expect(store.getEdits()).toMatchObject([{ edit: { itemId: 'belts' } }]);
      expect(reportError).toHaveBeenCalledTimes(1);
    },
  );

  it.each(['{"id', '5', '{}', '[null]'])('keeps its edits when every cache entry is %s', async (json) => {
    await app.edit('oil', 'ticked', true);
    for (const key of storage.entries.keys()) if (key.startsWith('cache:')) storage.entries.set(key, json);

    app = await launchStore(storage, { jobs: [buildJob()] });

    expect(app.getSentValues()).toEqual([[true]]);
  });
});

describe('with full storage', () => {
  let setItem;

  beforeEach(async () => {
    setItem = jest.spyOn(storage, 'setItem').mockRejectedValue(new Error('disk full'));
    await app.edit('oil', 'ticked', true);
  });

  it('reports that the edit is not stored', () => {
    expect(app.store.getEdits()).toMatchObject([{ storageState: 'failed' }]);
  });

  it('still uploads the edit', async () => {
    await advanceTime(UPLOAD_DEBOUNCE_MS);

    expect(app.getSentValues()).toEqual([[true]]);
  });

  it('stores the edit with the next one once there is room', async () => {
    setItem.mockRestore();
    await app.edit('belts', 'ticked', true);

    expect(app.store.getEdits()).toMatchObject([{ storageState: 'stored' }, { storageState: 'stored' }]);
  });
});

it("shows a colleague's edit together with a pending one", async () => {
  await app.edit('oil', 'ticked', true);

  await app.publishJobs([
    { ...applyJobEdits(buildJob(), [buildEdit('belts', 'ticked', true)], 'freja'), revision: 2 },
  ]);

  expect(
    app.store
      .getJob('job')
      .items.filter(({ ticked }) => ticked)
      .map(({ id }) => id),
  ).toEqual(['oil', 'belts']);
});
