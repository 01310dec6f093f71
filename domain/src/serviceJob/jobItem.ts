import { type Language } from '../common/language';
import { type ChecklistTemplateItem } from '../fleet/checklist';
import { type AttachmentSummary } from '../media/attachment';
import { formatNumber } from '../number/formatNumber';

export const MAX_JOB_NOTE_LENGTH = 1_000;
export const MAX_ITEM_PHOTO_COUNT = 6;
export const MAX_JOB_PHOTO_COUNT = 40;

export interface JobItemValues {
  ticked: boolean;
  value: number | null;
  /** The text of a `note` item, or the description of another item's defect. */
  note: string | null;
  isFlagged: boolean;
}

export type JobItemField = keyof JobItemValues;

/** A field of an item with a value of that field's type. */
export type FieldChange = {
  [Field in JobItemField]: { type: Field; value: JobItemValues[Field] };
}[JobItemField];

/** A value of `memberId` that another member has overwritten. */
export type ReplacedValue = FieldChange & { memberId: string };

export interface JobItem extends ChecklistTemplateItem, JobItemValues {
  /** The same measurement at the vehicle's previous service. */
  previousValue: number | null;
  photos: AttachmentSummary[];
  /** The member who last changed each field. */
  editedBy: Partial<Record<JobItemField, string>>;
  /** At most one for each field. */
  replacedValues: ReplacedValue[];
}

export type DefectReason = 'belowLimit' | 'aboveLimit' | 'flagged';

export interface JobProgress {
  itemCount: number;
  checkedCount: number;
  defectCount: number;
}

export function createJobItem(templateItem: ChecklistTemplateItem, previousValue: number | null): JobItem {
  return {
    ...templateItem,
    ticked: false,
    value: null,
    note: null,
    isFlagged: false,
    previousValue,
    photos: [],
    editedBy: {},
    replacedValues: [],
  };
}

/** Returns why `item` is a defect, or `null` if it is not one. A value on a limit is within it. */
export function getDefectReason(item: JobItem): DefectReason | null {
  return getLimitViolation(item) ?? (item.isFlagged ? 'flagged' : null);
}

export function getLimitViolation({
  value,
  min,
  max,
}: Pick<JobItem, 'value' | 'min' | 'max'>): DefectReason | null {
  if (value === null) return null;
  if (min !== null && value < min) return 'belowLimit';
  return max !== null && value > max ? 'aboveLimit' : null;
}

export function hasDefect(item: JobItem): boolean {
  return getDefectReason(item) !== null;
}

/** A flagged item counts as checked, because someone has inspected it. */
export function isItemChecked(item: JobItem): boolean {
  if (item.isFlagged) return true;
  if (item.type === 'tick') return item.ticked;
  return (item.type === 'measure' ? item.value : item.note) !== null;
}

export function getJobProgress(items: JobItem[]): JobProgress {
  return {
    itemCount: items.length,
    checkedCount: items.filter(isItemChecked).length,
    defectCount: items.filter(hasDefect).length,
  };
}

export function countJobPhotos(items: JobItem[]): number {
  return items.reduce((photoCount, { photos }) => photoCount + photos.length, 0);
}

/** Returns for example "3.2 mm". */
export function formatMeasurement(value: number, unit: string | null, language: Language): string {
  return unit === null ? formatNumber(value, language) : `${formatNumber(value, language)} ${unit}`;
}

const LIMIT_WORDS = { en: { min: 'At least', max: 'At most' }, da: { min: 'Mindst', max: 'Højst' } };

/** Returns for example "At least 4 mm" or "7.5 – 9 bar", or `null` for an item without limits. */
export function formatLimits(
  { min, max, unit }: Pick<ChecklistTemplateItem, 'min' | 'max' | 'unit'>,
  language: Language,
): string | null {
  const words = LIMIT_WORDS[language];
  if (max === null) return min === null ? null : `${words.min} ${formatMeasurement(min, unit, language)}`;
  const maxText = formatMeasurement(max, unit, language);
  return min === null ? `${words.max} ${maxText}` : `${formatNumber(min, language)} – ${maxText}`;
}
