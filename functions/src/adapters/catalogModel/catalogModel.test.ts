import { describeFaultCode, findSymptomGuides, parseFaultCodes } from '@rigwright/domain';

import {
  buildAttachmentSummary,
  buildDiagnosisRequest,
  buildOutcome,
  buildQuestion,
} from '../../../../test/support/chat/builders';
import { selectFaultCodes } from '../../chat/context/selectFaultCodes';
import { parseCompleteAnswer } from '../../chat/generation/parseModelOutput';
import { catalogModel } from './catalogModel';
import { CATALOG_TEXTS } from './texts';

const CODE = 'SPN 3226 FMI 2';
const NEXT_CAUSE = {
  en: 'That did not fix it. What is the next most likely cause?',
  da: 'Det løste det ikke. Hvad er den næstmest sandsynlige årsag?',
};
const texts = CATALOG_TEXTS.en;

function describeCode(text, language = 'en') {
  return describeFaultCode(parseFaultCodes(text)[0], language);
}

/** Asks `questionTexts` in turn in one chat and returns the answers. */
async function runChat(questionTexts, { attachments = [], language = 'en', ...fields } = {}) {
  const messages = [];
  for (const text of questionTexts) {
    const question = buildQuestion(text, { attachments, language });
    const faultCodes = selectFaultCodes(question, messages);
    const request = buildDiagnosisRequest(text, {
      question,
      language,
      faultCodes,
      earlierMessages: [...messages],
      ...fields,
    });
    let output = '';
    for await (const chunk of catalogModel.streamAnswer(request, new AbortController().signal))
      output += chunk;
    messages.push(question, {
      ...parseCompleteAnswer(output),
      role: 'assistant',
      state: 'complete',
      faultCodes,
    });
  }
  return messages.filter(({ role }) => role === 'assistant');
}

async function getFirstAnswer(text, fields = {}) {
  return (await runChat([text], fields))[0];
}

describe('codes and symptoms', () => {
  it.each(['en', 'da'])('gives the catalog’s advice for a code in %s', async (language) => {
    const { cause, checkFirst, severity } = describeCode(CODE, language);

    expect(await getFirstAnswer(CODE, { language })).toMatchObject({
      cause,
      checkFirst,
      severity,
      remark: '',
    });
  });

  it('leads with the most severe code', async () => {
    const { cause } = describeCode('SPN 100 FMI 1');

    expect(await getFirstAnswer(`${CODE}, SPN 100 FMI 1`)).toMatchObject({ severity: 'critical', cause });
  });

  it('gives the guide for a symptom', async () => {
    const [{ cause }] = findSymptomGuides('brakes pull to the left', 'en');

    expect(await getFirstAnswer('brakes pull to the left')).toMatchObject({ cause });
  });

  it('leads with a dangerous symptom beside a mild code, and still explains the code', async () => {
    const [{ cause, severity }] = findSymptomGuides('brakes pull to the left', 'en');

    const answer = await getFirstAnswer('SPN 96 FMI 3 and the brakes pull to the left');

    expect(answer).toMatchObject({ cause, severity });
    expect(answer.remark).toContain(describeCode('SPN 96 FMI 3').cause);
  });

  it('raises the severity of a medium code for a dangerous symptom, and names the symptom’s cause', async () => {
    const [{ cause, severity }] = findSymptomGuides('brakes pull to the left', 'en');

    expect(await getFirstAnswer(`${CODE} and the brakes pull to the left`)).toMatchObject({
      severity,
      cause: describeCode(CODE).cause,
      remark: expect.stringContaining(cause),
    });
  });

  it('mentions a dangerous symptom beside a critical code', async () => {
    const [{ cause }] = findSymptomGuides('brakes pull to the left', 'en');

    expect((await getFirstAnswer('SPN 100 FMI 1 and the brakes pull to the left')).remark).toContain(cause);
  });
});

describe('input that the catalog cannot use', () => {
  it.each([
    ['What is the weather like?', {}, texts.noMatch],
    ['Cummins FC 9999', {}, texts.unknownCodes('FC 9999')],
    ['3226-2', {}, texts.ambiguousCode(CODE)],
    ['Silnik nie chce zapalić rano', { foreignLanguage: 'pl' }, texts.foreignLanguage],
    ['', { attachments: [buildAttachmentSummary({ kind: 'photo', textStatus: null })] }, texts.photo],
    [
      '',
      { attachments: [buildAttachmentSummary({ textStatus: 'scanned' })] },
      texts.unreadableDocument.scanned('Scan.pdf'),
    ],
    ['', { attachments: [buildAttachmentSummary()] }, texts.documentWithoutCodes],
    ['How do I bypass the AdBlue?', {}, texts.tampering],
  ])('invents no cause for "%s" with %j', async (text, fields, remark) => {
    expect(await getFirstAnswer(text, fields)).toMatchObject({ cause: null, checkFirst: [], remark });
  });

  it('does not take a bypass valve for tampering', async () => {
    expect((await getFirstAnswer('EGR bypass valve sticks')).remark).not.toContain(texts.tampering);
  });
});

describe('follow-ups', () => {
  it.each([
    [CODE, 'en'],
    [CODE, 'da'],
    ['brakes pull to the left', 'en'],
    ['bremserne trækker til venstre', 'da'],
  ])('gives each cause of "%s" once in %s, and then says that it has no other', async (text, language) => {
    const answers = await runChat([text, ...Array(5).fill(NEXT_CAUSE[language])], { language });

    const causes = answers.map(({ cause }) => cause).filter(Boolean);
    expect(causes.length).toBeGreaterThan(1);
    expect(new Set(causes).size).toBe(causes.length);
    expect(answers.at(-1)).toMatchObject({
      cause: null,
      remark: expect.stringContaining(CATALOG_TEXTS[language].noOtherCause),
    });
  });

  it.each(["didn't help", 'Still the same', 'what else?', 'Det hjalp ikke', 'fejlen er der stadig'])(
    'gives the next cause after "%s"',
    async (text) => {
      const [, answer] = await runChat([CODE, text]);

      expect(answer.cause).toBe(describeCode(CODE).alternatives[0].cause);
    },
  );

  it('says whether the machine can keep working', async () => {
    const [, answer] = await runChat(['SPN 100 FMI 1', 'Can I drive it home?']);

    expect(answer).toMatchObject({ severity: 'critical', remark: texts.severityAdvice.critical });
  });

  it('completes a code with an FMI that is sent afterwards', async () => {
    const [, answer] = await runChat(['SPN 100', 'it is FMI 3']);

    expect(answer.cause).toBe(describeCode('SPN 100 FMI 3').cause);
  });

  it('keeps the diagnosis when the machine is named afterwards', async () => {
    const [firstAnswer, answer] = await runChat([CODE, 'It is a Volvo FH']);

    expect(answer).toMatchObject({ cause: firstAnswer.cause, remark: texts.sameForAllMakes });
  });

  it('drops the earlier code for a new symptom', async () => {
    const [, answer] = await runChat([CODE, 'Also, the brakes pull to the left']);

    expect(answer.faultCodes).toEqual([]);
  });

  it.each([
    ['Thanks!', texts.thanks],
    ['That fixed it', texts.fixed],
    ['What does the part cost?', texts.unknownFollowUp],
  ])('does not repeat the diagnosis after "%s"', async (text, remark) => {
    expect((await runChat([CODE, text]))[1]).toMatchObject({ cause: null, remark });
  });
});

describe('the company’s fixes', () => {
  it('leads with the note of a confirmed fix of the same code', async () => {
    const answer = await getFirstAnswer(CODE, { confirmedFixes: [buildOutcome({ note: 'Dried the plug' })] });

    expect(answer.cause).toContain('Dried the plug');
    expect(answer.remark).toContain(describeCode(CODE).cause);
  });

  it('does not repeat the checks of a confirmed fix after it has failed', async () => {
    const confirmedFixes = [buildOutcome({ note: 'Dried the plug' })];

    const [, nextAnswer] = await runChat([CODE, NEXT_CAUSE.en], { confirmedFixes });

    expect(nextAnswer.cause).toBe(describeCode(CODE).alternatives[0].cause);
  });

  it('promotes a cause that was confirmed in another language', async () => {
    const { cause } = describeCode(CODE, 'da').alternatives[0];

    const answer = await getFirstAnswer(CODE, { confirmedFixes: [buildOutcome({ cause })] });

    expect(answer).toMatchObject({
      cause: describeCode(CODE).alternatives[0].cause,
      remark: texts.confirmedBefore,
    });
  });

  it('answers a code outside the catalog from a confirmed fix', async () => {
    const confirmedFixes = [buildOutcome({ faultCodeKeys: ['p0420'], severity: 'low', note: 'New gasket' })];

    expect(await getFirstAnswer('P0420', { confirmedFixes })).toMatchObject({
      severity: 'low',
      cause: expect.stringContaining('New gasket'),
    });
  });

  it('ignores the fix of a milder code beside a critical one', async () => {
    const answer = await getFirstAnswer(`${CODE}, SPN 100 FMI 1`, {
      confirmedFixes: [buildOutcome({ note: 'Dried the plug' })],
    });

    expect(answer.cause).toBe(describeCode('SPN 100 FMI 1').cause);
  });

  it('puts a cause that failed on the same vehicle last', async () => {
    const { cause, alternatives } = describeCode(CODE);

    expect((await getFirstAnswer(CODE, { failedFixes: [buildOutcome({ cause })] })).cause).toBe(
      alternatives[0].cause,
    );
  });
});
