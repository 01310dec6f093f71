import { setTimeout as sleep } from 'node:timers/promises';

import { AppError, saveJobItemsContract } from '@rigwright/domain';
import fc from 'fast-check';

import { createDeviceCache } from '../../src/services/common/deviceCache';
import { createJobCache } from '../../src/services/serviceJob/jobCache';
import { createJobStore } from '../../src/services/serviceJob/jobStore';
import { createEditStorage } from '../../src/services/serviceJob/storedEdits';
import { backend, createTestMember } from '../support/backend';
import { createMemoryStorage } from '../support/memoryStorage';
import { buildEdit, buildTemplateItem, getItem } from '../support/serviceJob/builders';
import { createOpenJob, readJob } from '../support/serviceJob/operations';
import { waitUntil } from '../support/waitUntil';

const SEED = 8;
const EDIT_COUNT = 1_000;
const CLIENT_COUNT = 3;
const ITEM_COUNT = 150;
/** Every client edits these. Each other item belongs to one client, so its final value is known. */
const SHARED_ITEM_COUNT = 15;

const STEP = fc.record({
  clientIndex: fc.nat(CLIENT_COUNT - 1),
  itemIndex: fc.noBias(fc.nat(ITEM_COUNT - 1)),
  event: fc.oneof(
    { weight: 84, arbitrary: fc.constant('none') },
    { weight: 5, arbitrary: fc.constant('upload') },
    { weight: 5, arbitrary: fc.constant('connect') },
    { weight: 3, arbitrary: fc.constant('disconnect') },
    { weight: 3, arbitrary: fc.constant('restart') },
  ),
});

/** Requests arrive one at a time, because the emulator resolves each lock conflict with a timeout of seconds. */
let lastRequest = Promise.resolve();

/** The app's store on storage that outlives a restart. A cut connection loses responses, not requests in flight. */
function createJobClient(member, jobId) {
  const storage = createMemoryStorage();
  const client = { isConnected: true, errors: [] };
  let process = null;

  function launch() {
    const current = { isAlive: true, connectionId: 0, publishJob: () => {} };
    const guardWrite =
      (write) =>
      async (...args) =>
        void (current.isAlive && (await write(...args)));
    const processStorage = {
      ...storage,
      setItem: guardWrite(storage.setItem),
      removeItem: guardWrite(storage.removeItem),
    };
    const reportError = (error) => client.errors.push(error);

    async function saveEdits(request) {
      const { connectionId } = current;
      if (!client.isConnected) throw new AppError('no-connection', 'the request was not sent');
      const call = lastRequest.then(() => backend.call(member, saveJobItemsContract, request));
      lastRequest = call.catch(reportError);
      const response = await call;
      if (connectionId !== current.connectionId) throw new AppError('no-connection', 'the response was lost');
      return response;
    }

    function subscribe(onData) {
      let latestJob;
      current.publishJob = () => client.isConnected && latestJob && onData([latestJob]);
      return backend.firestore.doc(`serviceJob/${jobId}`).onSnapshot((snapshot) => {
        latestJob = snapshot.data();
        current.publishJob();
      });
    }

    client.store = createJobStore({
      memberId: member.id,
      editStorage: createEditStorage(processStorage, member.id, reportError),
      jobCache: createJobCache(createDeviceCache(processStorage, member.id)),
      openJobsQuery: { subscribe },
      transport: { saveEdits },
      reportError,
    });
    current.stop = client.store.start();
    client.store.setUploadEnabled(true);
    process = current;
    return waitUntil(() => client.store.getJob(jobId));
  }

  function kill() {
    process.isAlive = false;
    process.connectionId += 1;
    process.stop();
    client.store.setUploadEnabled(false);
  }

  return Object.assign(client, {
    launch,
    kill,
    none() {},
    async upload() {
      await lastRequest;
      client.store.uploadNow();
    },
    disconnect() {
      client.isConnected = false;
      process.connectionId += 1;
    },
    connect() {
      client.isConnected = true;
      process.publishJob();
      client.store.uploadNow();
    },
    restart() {
      kill();
      return launch();
    },
  });
}

it('converges three clients through 1,000 edits, disconnects and restarts without losing a saved edit', async () => {
  const checklistTemplate = Array.from({ length: ITEM_COUNT }, (_, index) =>
    buildTemplateItem(`item-${index}`, { type: 'measure', unit: 'mm' }),
  );
  const { company, jobId } = await createOpenJob({ checklistTemplate });
  const members = await Promise.all(Array.from({ length: CLIENT_COUNT }, () => createTestMember(company.id)));
  const clients = members.map((member) => createJobClient(member, jobId));
  const lastValuesByItemId = new Map(checklistTemplate.map(({ id }) => [id, new Map()]));
  await Promise.all(clients.map((client) => client.launch()));

  try {
    for (const [value, step] of fc.sample(fc.noBias(STEP), { seed: SEED, numRuns: EDIT_COUNT }).entries()) {
      const isShared = step.itemIndex < SHARED_ITEM_COUNT;
      const client = clients[isShared ? step.clientIndex : step.itemIndex % CLIENT_COUNT];
      const itemId = `item-${step.itemIndex}`;
      const subject = { jobTitle: 'Service', itemLabel: itemId, unit: 'mm' };
      client.store.addEdit({ jobId, edit: buildEdit(itemId, 'value', value), photoFile: null, subject });
      await sleep(2);
      await waitUntil(() => client.store.getEdits().every(({ storageState }) => storageState === 'stored'));
      lastValuesByItemId.get(itemId).set(client, value);

      await client[step.event]();
      if (!isShared) expect(getItem(client.store.getJob(jobId), itemId).value).toBe(value);
    }
    clients.forEach((client) => client.connect());
    await waitUntil(() => clients.every(({ store }) => store.getEdits().length === 0), 120_000);
    await lastRequest;

    const job = await readJob(jobId);
    await waitUntil(() => clients.every(({ store }) => store.getJob(jobId).revision === job.revision));
    for (const { store, errors } of clients) {
      expect(store.getJob(jobId).items).toEqual(job.items);
      expect(errors).toEqual([]);
    }
    for (const { id, value } of job.items) {
      const lastValues = [...lastValuesByItemId.get(id).values()];
      expect(lastValues.length === 0 ? [null] : lastValues).toContain(value);
    }
  } finally {
    clients.forEach((client) => client.kill());
  }
}, 240_000);
