import { findReportedCodes } from './findReportedCodes';

function listCodes(codeCount) {
  return Array.from({ length: codeCount }, (_, index) => `SPN ${100 + index} FMI 2`).join('\n');
}

it.each([
  ['an untitled page', [listCodes(2)], 2],
  ['a report with many faults', [`Vehicle scan report\n${listCodes(25)}`], 25],
  ['a Danish report', [`Fejlkoderapport\n${listCodes(20)}`], 20],
  ['a report on a manual gearbox', [`Diagnostic report\nGearbox: manual\n${listCodes(1)}`], 1],
  ['a long report', ['Scan report', ...Array(30).fill('Live data'), listCodes(3)], 3],
  ['an untitled code table', [listCodes(40)], 0],
  ['an extract of a manual', [`Service manual\nReport every fault.\n${listCodes(3)}`], 0],
  ['a Danish manual', [`Værkstedshåndbog\n${listCodes(3)}`], 0],
  ['a long untitled document', [...Array(30).fill('Torque values'), listCodes(3)], 0],
])('finds the faults in %s', (_title, pageTexts, expectedCount) => {
  expect(findReportedCodes(pageTexts)).toHaveLength(expectedCount);
});
