import { describeFaultCode } from '@rigwright/domain';

import { buildAttachmentSummary, buildQuestion } from '../../../test/support/chat/builders';
import { createChatTitle } from './chatFields';

it.each([
  ['spn 3226/fmi 2, loses power on hills', 'Loses power on hills'],
  ['Oil pressure drops when hot. SPN 100 FMI 1, SPN 110 FMI 16', 'Oil pressure drops when hot'],
  ['Volvo FH. No start when cold. It was fine yesterday.', 'Volvo FH. No start when cold'],
  ['what does spn3226fmi2 mean?', 'What does SPN 3226 FMI 2 mean?'],
  ['P0420', 'P0420'],
  ['word '.repeat(40), `Word${' word'.repeat(11)}…`],
])('titles "%s" as "%s"', (text, expectedTitle) => {
  expect(createChatTitle(buildQuestion(text))).toBe(expectedTitle);
});

it.each(['spn100 fmi1', 'Scania, spn 100/fmi 1', 'fejlkode 100-1'])(
  'titles "%s" with its component',
  (text) => {
    const { component } = describeFaultCode({ kind: 'j1939', spn: 100, fmi: 1 }, 'da');

    expect(createChatTitle(buildQuestion(text, { language: 'da' }))).toBe(`${component} · SPN 100 FMI 1`);
  },
);

it('titles an attachment alone with its name', () => {
  expect(createChatTitle(buildQuestion('', { attachments: [buildAttachmentSummary()] }))).toBe('Scan.pdf');
});

it('titles a scan report alone with its code', () => {
  const report = buildAttachmentSummary({ faultCodes: [{ kind: 'j1939', spn: 100, fmi: 1 }] });

  expect(createChatTitle(buildQuestion('', { attachments: [report] }))).toMatch(/SPN 100 FMI 1$/);
});

it('titles a photo alone without its file name', () => {
  const photo = buildAttachmentSummary({ kind: 'photo', name: '2027-01-11 03.11.28.jpg' });

  expect(createChatTitle(buildQuestion('', { attachments: [photo] }))).toBe('Photo');
});

it('titles several codes with the most severe', () => {
  expect(createChatTitle(buildQuestion('SPN 3226 FMI 2 and SPN 100 FMI 1'))).toBe(
    'Engine oil pressure · SPN 100 FMI 1 +1',
  );
});
