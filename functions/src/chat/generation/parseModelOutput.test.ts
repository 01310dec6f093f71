import { formatModelAnswer, MODEL_ANSWER } from '../../../../test/support/chat/scriptedModel';
import { extractPlainText, parseCompleteAnswer, parsePartialAnswer } from './parseModelOutput';

it.each([
  `\`\`\`json\n${formatModelAnswer()}\n\`\`\``,
  `Here is the diagnosis: ${formatModelAnswer()} Good luck.`,
  formatModelAnswer({ severity: ' Medium' }),
])('parses %j', (output) => {
  expect(parseCompleteAnswer(output)).toEqual(MODEL_ANSWER);
});

it.each([
  'Check the sensor.',
  '',
  formatModelAnswer().slice(0, -20),
  formatModelAnswer({ severity: 'urgent' }),
  formatModelAnswer({ checkFirst: [] }),
  formatModelAnswer({ cause: ' ' }),
])('does not parse %j', (output) => {
  expect(parseCompleteAnswer(output)).toBeNull();
});

it('keeps the first five checks', () => {
  const answer = parseCompleteAnswer(formatModelAnswer({ checkFirst: [...'abcdefg'] }));

  expect(answer.checkFirst).toEqual([...'abcde']);
});

it('reads a remark without a cause as not assessed', () => {
  const output = formatModelAnswer({ cause: null, checkFirst: [], remark: 'You are welcome.' });

  expect(parseCompleteAnswer(output)).toMatchObject({ severity: 'info', cause: null });
});

it('gives no severity for an unfinished one', () => {
  expect(parsePartialAnswer('{"severity":"hi').severity).toBeNull();
});

it.each([
  ['{"severity":"high","cause":"A leak.","checkFirst":["Look', 'A leak.\nLook'],
  ['```json\n{"diagnosis":{"text":"A leak."}}\n```', 'A leak.'],
  ['Check the {left} sensor.', 'Check the {left} sensor.'],
])('extracts the prose of %j', (output, expectedText) => {
  expect(extractPlainText(output)).toBe(expectedText);
});
