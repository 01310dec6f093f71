import { type LabelledField } from './labelledFields';
import { type TextSpan } from './matchTypes';
import { replaceSpans } from './replaceSpans';

/** The labelled fields that belong to one code, or to one list of codes. */
export interface CodeRecord {
  identifier: LabelledField;
  fmis: LabelledField[];
  mid: LabelledField | null;
}

/** Room for a component name between an SPN and its FMI, as diagnostic tools print it. */
const MAX_LINKING_GAP_LENGTH = 120;
/** A new sentence, or a number that is itself a code, ends a record. */
const RECORD_BREAK_PATTERN =
  /[.!?]\s+\S+\s+\S|(?<![a-z\d]|(?:sa|oc|count|address|pid|sid)[\s:=]{0,3})\d{3}|\b(?:but|men)\b/i;
const ADJACENT_GAP_PATTERN = /^[^a-zà-ÿ\d]{0,12}(?:(?:with|and|or|on|for|med|og|eller|på)\s{1,3})?$/i;
const ITEM_BREAK_PATTERN = /[,;.\n]|\b(?:and|og)\b/i;
const SHARED_FMI_PATTERN = /\b(?:both|all|begge|alle)\b/i;

function getGap(text: string, first: TextSpan, second: TextSpan): string {
  return text.slice(first.end, second.start);
}

function areLinked(text: string, first: TextSpan, second: TextSpan): boolean {
  return (
    second.start - first.end <= MAX_LINKING_GAP_LENGTH &&
    !RECORD_BREAK_PATTERN.test(getGap(text, first, second))
  );
}

/** Returns whether only punctuation or a conjunction stands between `first` and `second`. */
export function areAdjacent(text: string, first: TextSpan, second: TextSpan): boolean {
  return ADJACENT_GAP_PATTERN.test(getGap(text, first, second));
}

function isJ1587Identifier({ label }: LabelledField): boolean {
  return label === 'pid' || label === 'sid';
}

/** Returns `fields` without the PID or SID that tools print beside an SPN as its J1587 equivalent. */
function removeCrossReferences(text: string, fields: LabelledField[]): LabelledField[] {
  return fields.filter((field, index) => {
    const previous = fields[index - 1];
    const next = fields[index + 1];
    const followsSpn = previous?.label === 'spn' && areAdjacent(text, previous, field);
    const precedesSpn = next?.label === 'spn' && areAdjacent(text, field, next);
    return !(isJ1587Identifier(field) && (followsSpn || precedesSpn));
  });
}

/** Returns the FMI fields that can begin a run of the form "FMI 9 SPN 3216, FMI 2 SPN 3226". */
function findLeadingFmis(text: string, fields: LabelledField[]): Set<LabelledField> {
  const leadingFmis = new Set<LabelledField>();
  for (let index = fields.length - 2; index >= 0; index--) {
    const [fmi, identifier, nextField] = fields.slice(index, index + 3);
    if (fmi?.label !== 'fmi' || !identifier || identifier.label === 'fmi') continue;
    const hasOwnFmi =
      nextField?.label === 'fmi' && !leadingFmis.has(nextField) && areLinked(text, identifier, nextField);
    if (!hasOwnFmi && areAdjacent(text, fmi, identifier)) leadingFmis.add(fmi);
  }
  return leadingFmis;
}

function isAwaitingFmi({ identifier, fmis }: CodeRecord): boolean {
  return fmis.length === 0 && identifier.values.some(({ pairedFmi }) => pairedFmi === null);
}

/** Adds `fmi` to the last record, and after "both" or "all" to the adjacent records before it. */
function addFirstFmi(text: string, records: CodeRecord[], fmi: LabelledField): void {
  let nextField = fmi;
  for (let index = records.length - 1; index >= 0; index--) {
    const record = records[index];
    if (!record || !isAwaitingFmi(record)) return;
    const isLastRecord = nextField === fmi;
    if (!isLastRecord && !areAdjacent(text, record.identifier, nextField)) return;
    record.fmis.push(fmi);
    if (isLastRecord && !SHARED_FMI_PATTERN.test(getGap(text, record.identifier, fmi))) return;
    nextField = record.identifier;
  }
}

function groupFmis(text: string, fields: LabelledField[]): CodeRecord[] {
  const leadingFmis = findLeadingFmis(text, fields);
  const records: CodeRecord[] = [];
  let pendingFmis: LabelledField[] = [];
  fields.forEach((field, index) => {
    if (field.label !== 'fmi') {
      records.push({ identifier: field, fmis: pendingFmis, mid: null });
      pendingFmis = [];
      return;
    }
    const record = records[records.length - 1];
    const previous = fields[index - 1];
    const next = fields[index + 1];
    if (
      record &&
      record.identifier === previous &&
      isAwaitingFmi(record) &&
      areLinked(text, previous, field)
    ) {
      addFirstFmi(text, records, field);
      return;
    }
    const continuesList =
      previous && record?.fmis[record.fmis.length - 1] === previous && areAdjacent(text, previous, field);
    const isItemEnd = next && ITEM_BREAK_PATTERN.test(getGap(text, field, next));
    if (leadingFmis.has(field) && !(continuesList && isItemEnd)) pendingFmis = [field];
    else if (continuesList) record.fmis.push(field);
  });
  return records;
}

/** A MID applies to the records after it, or to a record that it directly follows. */
function assignMids(text: string, records: CodeRecord[], fields: LabelledField[]): void {
  const recordsByField = new Map<LabelledField, CodeRecord>();
  for (const record of records) {
    for (const field of [record.identifier, ...record.fmis]) recordsByField.set(field, record);
  }
  let currentMid: LabelledField | null = null;
  fields.forEach((field, index) => {
    const previous = fields[index - 1];
    const next = fields[index + 1];
    if (previous && !areLinked(text, previous, field)) currentMid = null;
    const record = recordsByField.get(field);
    if (record) record.mid ??= currentMid;
    if (field.label !== 'mid') return;
    const previousRecord = previous && areAdjacent(text, previous, field) && recordsByField.get(previous);
    const endsItem =
      !next || !areAdjacent(text, field, next) || ITEM_BREAK_PATTERN.test(getGap(text, field, next));
    const isTrailing =
      previousRecord &&
      !previousRecord.mid &&
      endsItem &&
      !ITEM_BREAK_PATTERN.test(getGap(text, previous, field));
    if (isTrailing) previousRecord.mid = field;
    currentMid = isTrailing ? null : field;
  });
}

/** Groups `labelledFields` into records, one for each SPN, PID, SID or proprietary identifier. */
export function groupCodeRecords(text: string, labelledFields: LabelledField[]): CodeRecord[] {
  const fields = removeCrossReferences(text, labelledFields);
  const mids = fields.filter(({ label }) => label === 'mid');
  const records = groupFmis(
    blankSpans(text, mids),
    fields.filter(({ label }) => label !== 'mid'),
  );
  assignMids(text, records, fields);
  return records;
}

/** Returns `text` with `spans` overwritten by one-for-one spaces. */
function blankSpans(text: string, spans: TextSpan[]): string {
  return replaceSpans(text, spans, ({ start, end }) => ' '.repeat(end - start));
}
