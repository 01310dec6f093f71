import { CHUNK_BYTES, startUploadContract } from '@rigwright/domain';

import { readBrakePadPhoto } from '../../../dev/media/samplePhotos';
import { readChunk } from '../../../functions/src/media/chunks';
import { backend, createTestCompany, createTestMember } from '../../support/backend';
import { createClient } from '../../support/client';
import { buildUploadRequest, loadContext, storeTestFile } from '../../support/media/uploads';

const photo = readBrakePadPhoto();

/** Returns a function that requests a chunk as `member`. */
async function createRequester(member) {
  const { firebase } = await createClient(member);
  const idToken = await firebase.auth.currentUser.getIdToken();
  return (path, { body, authorization = `Bearer ${idToken}` } = {}) =>
    fetch(`${firebase.functionsUrl}/${path}`, {
      method: body ? 'PUT' : 'GET',
      headers: { 'Content-Type': 'application/octet-stream', ...(authorization && { authorization }) },
      body,
    });
}

async function readRefusal(response) {
  return [response.status, (await response.json()).errorCode];
}

async function startUpload(member, sizeBytes) {
  const request = buildUploadRequest({ sizeBytes });
  await backend.call(member, startUploadContract, request);
  return request.attachmentId;
}

let company;
let owner;
let attachment;

beforeAll(async () => {
  ({ company, owner } = await createTestCompany());
  attachment = await storeTestFile(owner, 'photo', photo, { chatId: 'chat-1' });
});

describe('download', () => {
  it('serves a colleague', async () => {
    const requestChunk = await createRequester(await createTestMember(company.id));

    const response = await requestChunk(`${attachment.url}/0`);

    expect(Buffer.from(await response.arrayBuffer()).equals(photo)).toBe(true);
  });

  it.each([
    ['no token', null],
    ['an invalid token', 'Bearer invalid'],
  ])('refuses a request with %s', async (_title, authorization) => {
    const requestChunk = await createRequester(owner);

    const response = await requestChunk(`${attachment.url}/0`, { authorization });

    expect(await readRefusal(response)).toEqual([401, 'unauthenticated']);
  });

  it('refuses another company', async () => {
    const requestChunk = await createRequester((await createTestCompany()).owner);

    expect(await readRefusal(await requestChunk(`${attachment.url}/0`))).toEqual([404, 'not-found']);
  });

  it('refuses a removed member whose token is still valid', async () => {
    const mechanic = await createTestMember(company.id);
    const requestChunk = await createRequester(mechanic);
    await backend.firestore.doc(`member/${mechanic.id}`).update({ status: 'removed' });

    expect(await readRefusal(await requestChunk(`${attachment.url}/0`))).toEqual([403, 'not-a-member']);
  });

  it('refuses a chunk of an upload that is not complete', async () => {
    const requestChunk = await createRequester(owner);
    const path = `media/${await startUpload(owner, 3)}/0`;
    await requestChunk(path, { body: Buffer.from('abc') });

    expect(await readRefusal(await requestChunk(path))).toEqual([404, 'not-found']);
  });
});

describe('upload', () => {
  it.each([
    ['a chunk of the wrong length', 0, CHUNK_BYTES - 1],
    ['a chunk past the end', 2, 10],
    ['a chunkIndex that is no number', 'first', 10],
  ])('refuses %s', async (_title, chunkIndex, length) => {
    const requestChunk = await createRequester(owner);
    const attachmentId = await startUpload(owner, CHUNK_BYTES + 10);

    const response = await requestChunk(`media/${attachmentId}/${chunkIndex}`, {
      body: Buffer.alloc(length),
    });

    expect(await readRefusal(response)).toEqual([400, 'invalid-request']);
  });

  it("refuses a chunk for another company's upload", async () => {
    const requestChunk = await createRequester((await createTestCompany()).owner);

    const response = await requestChunk(`media/${await startUpload(owner, 3)}/0`, {
      body: Buffer.from('abc'),
    });

    expect(await readRefusal(response)).toEqual([404, 'not-found']);
  });

  it('accepts a repeated chunk and keeps its first bytes', async () => {
    const requestChunk = await createRequester(owner);
    const attachmentId = await startUpload(owner, 3);
    await requestChunk(`media/${attachmentId}/0`, { body: Buffer.from('abc') });

    const response = await requestChunk(`media/${attachmentId}/0`, { body: Buffer.from('xyz') });

    expect(response.status).toBe(204);
    expect(String(await readChunk(await loadContext(owner), attachmentId, 0))).toBe('abc');
  });
});
