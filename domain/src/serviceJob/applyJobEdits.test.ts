import { buildEdit, buildItem, buildJob, getItem } from '../../../test/support/serviceJob/builders';
import { applyJobEdits, formatLimits, getDefectReason, getJobProgress, jobEditSchema } from '..';

describe('applyJobEdits', () => {
  const measuredJob = applyJobEdits(buildJob(), [buildEdit('pad', 'value', 3.2)], 'mads');

  it('moves a draft to in_progress and remembers the item and the member', () => {
    expect(measuredJob).toMatchObject({ state: 'in_progress', lastItemId: 'pad', mechanicIds: ['mads'] });
  });

  it('keeps the identity of the other items', () => {
    const job = applyJobEdits(measuredJob, [buildEdit('oil', 'ticked', true)], 'mads');

    expect(getItem(job, 'pad')).toBe(getItem(measuredJob, 'pad'));
  });

  it("keeps another member's value with its author while the new author goes on typing", () => {
    const edits = [null, 1, 11].map((value) => buildEdit('pad', 'value', value));

    expect(getItem(applyJobEdits(measuredJob, edits, 'freja'), 'pad')).toMatchObject({
      value: 11,
      replacedValues: [{ type: 'value', value: 3.2, memberId: 'mads' }],
    });
  });

  it.each([
    ['the author changes it', 'mads', [buildEdit('pad', 'value', 5)]],
    ['another member enters the same value', 'freja', [buildEdit('pad', 'value', 3.2)]],
    ['another member changes another field', 'freja', [buildEdit('pad', 'note', 'Worn')]],
    ['another member restores it', 'freja', [buildEdit('pad', 'value', 5), buildEdit('pad', 'value', 3.2)]],
  ])('has no replaced value when %s', (_, memberId, edits) => {
    expect(getItem(applyJobEdits(measuredJob, edits, memberId), 'pad').replacedValues).toEqual([]);
  });

  it('stores a blank note as null', () => {
    const job = applyJobEdits(buildJob(), [buildEdit('remarks', 'note', ' \n')], 'mads');

    expect(getItem(job, 'remarks').note).toBeNull();
  });
});

describe('a job item', () => {
  it.each([
    [3.9, 'belowLimit'],
    [0, 'belowLimit'],
    [4, null],
    [9, null],
    [9.1, 'aboveLimit'],
    [null, null],
  ])('with the value %p and the limits 4 to 9 has the defect reason %p', (value, expectedReason) => {
    expect(getDefectReason(buildItem('pad', { type: 'measure', min: 4, max: 9, value }))).toBe(
      expectedReason,
    );
  });

  it('counts as checked with a measurement of 0 or a flag', () => {
    const items = [
      buildItem('a', { type: 'measure', value: 0 }),
      buildItem('b', { isFlagged: true }),
      buildItem('c'),
    ];

    expect(getJobProgress(items)).toEqual({ itemCount: 3, checkedCount: 2, defectCount: 1 });
  });

  it.each([
    [4, null, 'en', 'At least 4 bar'],
    [null, 0.5, 'da', 'Højst 0,5 bar'],
    [7.5, 9, 'da', '7,5 – 9 bar'],
    [null, null, 'en', null],
  ])('formats the limits %p and %p in %s', (min, max, language, expectedText) => {
    expect(formatLimits({ min, max, unit: 'bar' }, language)).toBe(expectedText);
  });
});

it.each([
  ['ticked', 'yes'],
  ['value', '3,5'],
  ['value', NaN],
  ['value', undefined],
  ['addPhoto', '../photo'],
  ['label', 'Other'],
])('jobEditSchema rejects the type %s with the value %p', (type, value) => {
  expect(jobEditSchema.isValidSync(buildEdit('pad', type, value))).toBe(false);
});
