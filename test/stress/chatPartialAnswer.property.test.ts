import { SEVERITIES } from '@rigwright/domain';
import fc from 'fast-check';

import {
  extractPlainText,
  parseCompleteAnswer,
  parsePartialAnswer,
} from '../../functions/src/chat/generation/parseModelOutput';

const SETTINGS = { seed: 20_270_111, numRuns: 150 };

const textArbitrary = fc
  .string({ unit: fc.constantFrom(...'ab æ"\\/{}[]:,`\n\t🔧'), maxLength: 20 })
  .map((text) => `x${text}x`);

const answerArbitrary = fc.record({
  severity: fc.constantFrom(...SEVERITIES),
  cause: textArbitrary,
  checkFirst: fc.array(textArbitrary, { minLength: 1, maxLength: 5 }),
  remark: fc.oneof(fc.constant(''), textArbitrary),
  sources: fc.array(fc.integer({ min: 1, max: 5 })),
});

function escapeNonAscii(json) {
  return json.replace(/[\u0080-\uffff]/g, (unit) => `\\u${unit.charCodeAt(0).toString(16).padStart(4, '0')}`);
}

const formatArbitrary = fc.constantFrom(
  (answer) => JSON.stringify(answer),
  (answer) => escapeNonAscii(JSON.stringify(answer)),
  (answer) => `\`\`\`json\n${JSON.stringify(answer, null, 2)}\n\`\`\``,
);

function listFieldTexts({ cause, checkFirst, remark }) {
  return [cause ?? '', ...Array.from({ length: 5 }, (_, index) => checkFirst[index] ?? ''), remark];
}

it('parses every whole answer', () => {
  fc.assert(
    fc.property(answerArbitrary, formatArbitrary, (answer, format) => {
      expect(parseCompleteAnswer(format(answer))).toEqual(answer);
    }),
    SETTINGS,
  );
});

it('only extends each field from one prefix of the output to the next, up to its final text', () => {
  fc.assert(
    fc.property(answerArbitrary, formatArbitrary, (answer, format) => {
      const output = format(answer);
      let previousTexts = listFieldTexts(parsePartialAnswer(''));
      for (let length = 1; length <= output.length; length++) {
        const partialAnswer = parsePartialAnswer(output.slice(0, length));
        const texts = listFieldTexts(partialAnswer);

        expect([null, answer.severity]).toContain(partialAnswer.severity);
        expect(texts.map((text, index) => text.slice(0, previousTexts[index].length))).toEqual(previousTexts);
        expect(texts.join(' ').isWellFormed()).toBe(true);
        previousTexts = texts;
      }
      expect(previousTexts).toEqual(listFieldTexts(answer));
    }),
    SETTINGS,
  );
});

it('never throws on arbitrary output', () => {
  const outputArbitrary = fc.oneof(
    fc.json(),
    fc.string(),
    fc.string().map((text) => `{"cause":${text}`),
  );

  fc.assert(
    fc.property(outputArbitrary, (output) => {
      expect(() => [
        parsePartialAnswer(output),
        parseCompleteAnswer(output),
        extractPlainText(output),
      ]).not.toThrow();
    }),
    SETTINGS,
  );
});
