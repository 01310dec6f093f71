import {
  chatCollection,
  deleteChatContract,
  outcomeCollection,
  withdrawOutcomeContract,
} from '@rigwright/domain';

import {
  backend,
  createTestCompany,
  createTestMember,
  getErrorCode,
  readCompanyDocuments,
  readDocument,
} from '../../support/backend';
import { askQuestion, captureModelRequest, reportOutcome } from '../../support/chat/operations';

const CODE = 'SPN 3226 FMI 2';
const NOTE = 'Dried and sealed the sensor plug';

let owner;

beforeEach(async () => {
  ({ owner } = await createTestCompany());
});

async function confirmFix(text = CODE, note = NOTE) {
  const answer = await askQuestion(owner, text);
  await reportOutcome(owner, answer, true, note);
  return answer;
}

async function isChatFixed({ chatId }) {
  return (await readDocument(chatCollection, chatId)).isFixed;
}

function readOutcomes() {
  return readCompanyDocuments(outcomeCollection, owner.companyId);
}

describe('recording', () => {
  it('keeps one outcome for each member and answer, and lets it change', async () => {
    const answer = await confirmFix();
    expect(await isChatFixed(answer)).toBe(true);

    await reportOutcome(owner, answer, false);

    expect(await readOutcomes()).toMatchObject([{ worked: false, note: null, memberId: owner.id }]);
    expect(await isChatFixed(answer)).toBe(false);
  });

  it('withdraws only the caller’s own outcome', async () => {
    const answer = await confirmFix();
    const mechanic = await createTestMember(owner.companyId);
    await reportOutcome(mechanic, answer, true);

    await backend.call(mechanic, withdrawOutcomeContract, { answerId: answer.id });

    expect(await readOutcomes()).toMatchObject([{ memberId: owner.id }]);
    expect(await isChatFixed(answer)).toBe(true);
  });

  it('refuses an answer without a cause', async () => {
    const answer = await askQuestion(owner, 'What is the weather like?');

    expect(await getErrorCode(reportOutcome(owner, answer, true))).toBe('invalid-request');
  });

  it('refuses another company’s answer', async () => {
    const { owner: outsider } = await createTestCompany();

    expect(await getErrorCode(reportOutcome(outsider, await confirmFix(), true))).toBe('not-found');
  });

  it('keeps only the confirmed outcomes of a deleted chat', async () => {
    const answer = await confirmFix();
    await reportOutcome(await createTestMember(owner.companyId), answer, false);

    await backend.call(owner, deleteChatContract, { chatId: answer.chatId });

    expect(await readOutcomes()).toMatchObject([{ worked: true }]);
    expect((await askQuestion(owner, CODE)).cause).toContain(NOTE);
  });
});

describe('later answers', () => {
  it('lead with a confirmed fix of the same code, however it is spelled', async () => {
    const { chatId } = await confirmFix();

    const answer = await askQuestion(owner, 'ECU 003226.02');

    expect(answer.cause).toContain(NOTE);
    expect(answer.earlierFixes).toMatchObject([{ chatId, summary: NOTE, memberId: owner.id }]);
  });

  it('do not change in another company', async () => {
    const { cause } = await confirmFix();
    const { owner: outsider } = await createTestCompany();

    expect(await askQuestion(outsider, CODE)).toMatchObject({ cause, earlierFixes: [] });
  });

  it('do not use a withdrawn fix', async () => {
    const answer = await confirmFix();

    await backend.call(owner, withdrawOutcomeContract, { answerId: answer.id });

    expect(await isChatFixed(answer)).toBe(false);
    expect(await askQuestion(owner, CODE)).toMatchObject({ cause: answer.cause, earlierFixes: [] });
  });

  it('list no earlier fix that shares only the make', async () => {
    await confirmFix(`Volvo ${CODE}`);

    expect((await askQuestion(owner, 'Volvo SPN 100 FMI 1')).earlierFixes).toEqual([]);
  });

  it('do not repeat a cause that did not work in the chat', async () => {
    const answer = await askQuestion(owner, CODE);
    await reportOutcome(owner, answer, false);

    const nextAnswer = await askQuestion(owner, CODE, { chatId: answer.chatId });

    expect(nextAnswer.cause).toEqual(expect.any(String));
    expect(nextAnswer.cause).not.toBe(answer.cause);
  });
});

describe('the model’s input', () => {
  it('ranks the same code and make, then the same code, then the same make, and takes five', async () => {
    await confirmFix(`Volvo ${CODE}`, 'code and make');
    await confirmFix(`Scania ${CODE}`, 'code');
    for (const index of [1, 2, 3, 4]) await confirmFix('Volvo SPN 100 FMI 1', `make ${index}`);
    await confirmFix('DAF SPN 110 FMI 0', 'neither');

    const { confirmedFixes } = await captureModelRequest(owner, `${CODE} on a Volvo FH`);

    expect(confirmedFixes.map(({ note }) => note)).toEqual([
      'code and make',
      'code',
      'make 4',
      'make 3',
      'make 2',
    ]);
  });

  it('counts an answer that two members confirmed once, with its note', async () => {
    await reportOutcome(await createTestMember(owner.companyId), await confirmFix(), true);

    expect((await captureModelRequest(owner, CODE)).confirmedFixes).toMatchObject([{ note: NOTE }]);
  });

  it('holds the fixes that did not work in the chat', async () => {
    const answer = await askQuestion(owner, CODE);
    await reportOutcome(owner, answer, false, 'New sensor, no change');

    const { failedFixes } = await captureModelRequest(owner, 'What now?', { chatId: answer.chatId });

    expect(failedFixes).toMatchObject([{ cause: answer.cause, note: 'New sensor, no change' }]);
  });
});
