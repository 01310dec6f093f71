import { randomUUID } from 'node:crypto';

import {
  addServiceRecordContract,
  chatCollection,
  deleteVehicleContract,
  linkChatVehicleContract,
  outcomeCollection,
  saveRecallContract,
} from '@rigwright/domain';

import { createManualPdf } from '../../../dev/media/samplePdfs';
import { buildPrompt } from '../../../functions/src/adapters/chatCompletions/buildPrompt';
import {
  backend,
  createTestCompany,
  getErrorCode,
  readCompanyDocuments,
  readDocument,
  setPlanState,
} from '../../support/backend';
import {
  askQuestion,
  captureModelRequest,
  reportOutcome,
  startMessage,
  storeFile,
} from '../../support/chat/operations';
import { addVehicle } from '../../support/fleet/operations';

const CODE = 'SPN 3226 FMI 2';

let owner;
let vehicleId;

async function addExcavator(member) {
  const fields = { category: 'construction', make: 'CAT', model: '320', year: 2019 };
  return (await addVehicle(member, { ...fields, readingUnit: 'hours', lastReading: 6_412 })).id;
}

function linkVehicle(chatId, linkedVehicleId) {
  return backend.call(owner, linkChatVehicleContract, { chatId, vehicleId: linkedVehicleId });
}

beforeEach(async () => {
  ({ owner } = await createTestCompany('pro'));
  vehicleId = await addExcavator(owner);
});

describe('linking', () => {
  it('links the vehicle of the first message, whose make outranks a named one', async () => {
    const { chatId } = await askQuestion(owner, `${CODE}, just like on the Volvo`, { vehicleId });

    expect(await readDocument(chatCollection, chatId)).toMatchObject({ vehicleId, make: 'Caterpillar' });
  });

  it('moves the chat’s outcomes to the vehicle', async () => {
    const answer = await askQuestion(owner, CODE);
    await reportOutcome(owner, answer, true);

    await linkVehicle(answer.chatId, vehicleId);

    expect(await readCompanyDocuments(outcomeCollection, owner.companyId)).toMatchObject([
      { vehicleId, make: 'Caterpillar' },
    ]);
  });

  it.each(['free', 'expired'])('refuses to link or unlink on the plan state %s', async (planState) => {
    const { chatId } = await askQuestion(owner, CODE, { vehicleId });
    await setPlanState(owner.companyId, planState);

    expect(await getErrorCode(linkVehicle(chatId, null))).toBe('pro-required');
    expect(await getErrorCode(linkVehicle(chatId, vehicleId))).toBe('pro-required');
    expect(await getErrorCode(startMessage(owner, { vehicleId }).completion)).toBe('pro-required');
    expect(await readDocument(chatCollection, chatId)).toMatchObject({ vehicleId });
  });

  it('refuses another company’s vehicle', async () => {
    const foreignVehicleId = await addExcavator((await createTestCompany('pro')).owner);
    const { chatId } = await askQuestion(owner, CODE);

    expect(await getErrorCode(linkVehicle(chatId, foreignVehicleId))).toBe('not-found');
    expect(await getErrorCode(startMessage(owner, { vehicleId: foreignVehicleId }).completion)).toBe(
      'not-found',
    );
  });

  it.each([
    ['Pro has expired', () => setPlanState(owner.companyId, 'expired')],
    ['the vehicle is deleted', () => backend.call(owner, deleteVehicleContract, { vehicleId })],
  ])('still answers in a linked chat after %s', async (_name, changeState) => {
    const { chatId } = await askQuestion(owner, CODE, { vehicleId });
    await changeState();

    expect(await askQuestion(owner, 'SPN 100 FMI 1', { chatId, vehicleId })).toMatchObject({
      state: 'complete',
      severity: 'critical',
    });
  });
});

describe('the answer', () => {
  it('has the vehicle, its services and its open recalls in the prompt', async () => {
    await backend.call(owner, saveRecallContract, {
      recallId: randomUUID(),
      vehicleId,
      title: 'Boom hose recall',
    });
    await backend.call(owner, addServiceRecordContract, {
      recordId: randomUUID(),
      vehicleId,
      planId: null,
      date: '2025-03-01',
      reading: 5_900,
      summary: 'New water pump',
      isJumpConfirmed: false,
    });

    const prompt = buildPrompt(await captureModelRequest(owner, CODE, { vehicleId }));

    expect(prompt[0].content).toContain('Do not ask which machine');
    for (const fact of ['"320"', '2019', 'construction', '6412', 'New water pump', 'Boom hose recall']) {
      expect(prompt.at(-1).content).toContain(fact);
    }
  });

  it('cites the one page of a 500-page manual that has the code', async () => {
    const bytes = await createManualPdf(500, { 214: `Outlet NOx sensor\n${CODE}: dry the connector.` });
    const manualId = await storeFile(owner, { kind: 'manual', name: 'Manual.pdf', bytes, vehicleId });

    const { citations } = await askQuestion(owner, 'spn3226/fmi2', { vehicleId });

    expect(citations).toMatchObject([{ attachment: { id: manualId }, pageNumber: 214 }]);
  });

  it('says how often a code has come back on the vehicle, and what was done last', async () => {
    await reportOutcome(owner, await askQuestion(owner, CODE, { vehicleId }), true, 'New sensor');
    await reportOutcome(owner, await askQuestion(owner, CODE, { vehicleId }), true, 'New harness');
    await askQuestion(owner, CODE, { vehicleId: await addExcavator(owner) });

    const { recurrence } = await askQuestion(owner, CODE, { vehicleId });

    expect(recurrence).toMatchObject({
      faultCode: { spn: 3226 },
      earlierChatCount: 2,
      lastFixSummary: 'New harness',
    });
  });

  it('reports no recurrence for a code that is repeated within one chat', async () => {
    const { chatId } = await askQuestion(owner, CODE, { vehicleId });

    expect((await askQuestion(owner, CODE, { chatId })).recurrence).toBeNull();
  });

  it('knows the fixes that failed on the vehicle in other chats', async () => {
    await reportOutcome(owner, await askQuestion(owner, CODE, { vehicleId }), false, 'No change');

    expect((await captureModelRequest(owner, CODE, { vehicleId })).failedFixes).toMatchObject([
      { note: 'No change' },
    ]);
  });
});
