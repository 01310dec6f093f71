import { parseFaultCodes } from '@rigwright/domain';

import { createManualPdf, createScanReportPdf } from '../../../dev/media/samplePdfs';
import { findMatchingPages } from '../../../functions/src/media/findMatchingPages';
import { backend, createTestCompany } from '../../support/backend';
import { insertVehicleStub, loadContext, storeTestFile } from '../../support/media/uploads';

const PAGE_TEXTS = {
  40: 'Brakes\nMeasure the brake pads and discs. Replace pads that are thinner than 2 mm.',
  77: 'Kølesystem\nUdluft kølesystemet, når termostaten er skiftet.',
  213: 'SPN 3226 FMI 4\nThe outlet NOx sensor has a short circuit.',
  214: 'SPN 3226 FMI 2\nDry the plug of the outlet NOx sensor.',
  320: 'Continued\n5246 Operator inducement',
  300: 'E361\nHigh engine coolant temperature.',
  ...Object.fromEntries(
    [401, 402, 403, 404, 405, 406, 407].map((pageNumber) => [pageNumber, 'SPN 100 FMI 1']),
  ),
};

let owner;
let context;
let manual;

beforeAll(async () => {
  ({ owner } = await createTestCompany('pro'));
  context = await loadContext(owner);
  const vehicleId = await insertVehicleStub(owner.companyId);
  manual = await storeTestFile(owner, 'manual', await createManualPdf(500, PAGE_TEXTS), { vehicleId });
});

afterEach(() => jest.restoreAllMocks());

function findPages(question, attachments = [manual], scope = context) {
  return findMatchingPages(scope, attachments, question, parseFaultCodes(question));
}

it('returns the page of a code with its text', async () => {
  expect(await findPages('spn 3226/fmi 2')).toEqual([
    { attachment: manual, pageNumber: 214, text: expect.stringContaining('Dry the plug'), isMatch: true },
  ]);
});

it.each([
  ['How thin can a brake pad be?', [40]],
  ['Hvordan udlufter jeg kølesystemet?', [77]],
  ['fault code e361', [300]],
  ['SPN 3226 FMI 20', [213, 214]],
  ['SPN 5246 FMI 0', [320]],
  ['SPN 100 FMI 1', [401, 402, 403, 404, 405]],
  ['SPN 94 FMI 18', []],
  ['The gearbox jumps out of third and the seat is cold', []],
  ['What does the workshop manual say?', []],
])('returns the pages for "%s"', async (question, expectedPageNumbers) => {
  const pages = await findPages(question);

  expect(pages.map(({ pageNumber }) => pageNumber)).toEqual(expectedPageNumbers);
});

it('reads at most one index document for each term, and then only the returned pages', async () => {
  const getAll = jest.spyOn(backend.firestore, 'getAll');

  await findPages('SPN 3226 FMI 2 loses power');

  const [shardReferences, pageReferences] = getAll.mock.calls;
  expect(getAll).toHaveBeenCalledTimes(2);
  expect(shardReferences.length).toBeLessThanOrEqual(5);
  expect(pageReferences).toHaveLength(1);
});

it('returns a short attached PDF that shares no term with the question', async () => {
  const report = await storeTestFile(owner, 'pdf', await createScanReportPdf());

  expect(await findPages('Hvad står der her?', [report, manual])).toMatchObject([
    { attachment: report, pageNumber: 1, isMatch: false },
  ]);
});

it('returns nothing to another company', async () => {
  const otherContext = await loadContext((await createTestCompany()).owner);

  expect(await findPages('SPN 3226 FMI 2', [manual], otherContext)).toEqual([]);
});
