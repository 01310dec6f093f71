import { areAdjacent, groupCodeRecords, type CodeRecord } from './codeRecords';
import {
  createAmbiguousHints,
  createJ1587Match,
  createJ1939Finding,
  createManufacturerMatch,
  mergeSpans,
} from './findings';
import { findLabelledFields, type FieldValue } from './labelledFields';
import { type Finding, type TextSpan } from './matchTypes';

interface CodeValues {
  identifier: FieldValue;
  fmi: FieldValue | null;
  span: TextSpan;
}

/** Returns `span` extended over each of `neighbours` that is adjacent to it, directly or in a chain. */
function extendSpan(text: string, span: TextSpan, neighbours: TextSpan[]): TextSpan {
  const extend = (current: TextSpan, neighbour: TextSpan): TextSpan => {
    const isAdjacent =
      neighbour.start >= current.end
        ? areAdjacent(text, current, neighbour)
        : neighbour.end <= current.start && areAdjacent(text, neighbour, current);
    return isAdjacent ? mergeSpans([current, neighbour]) : current;
  };
  return neighbours.reduce(extend, neighbours.reduce(extend, span));
}

/** Returns one entry for each code in `record`. Their spans do not overlap. */
function listCodeValues(text: string, record: CodeRecord): CodeValues[] {
  const fmis = record.fmis.flatMap(({ values }) => values);
  const [identifier, ...otherIdentifiers] = record.identifier.values;
  const [firstFmi = null, ...otherFmis] = fmis;
  if (otherIdentifiers.length > 0) {
    // Several identifiers with several FMIs do not say which belongs to which.
    const fmi = otherFmis.length === 0 ? firstFmi : null;
    return record.identifier.values.map((value) => ({
      identifier: value,
      fmi,
      span: fmi ? extendSpan(text, value, [fmi]) : value,
    }));
  }
  const mid = record.identifier.label === 'spn' ? null : record.mid;
  const neighbours = [firstFmi, mid].filter((neighbour) => neighbour !== null);
  return [
    { identifier, fmi: firstFmi, span: extendSpan(text, identifier, neighbours) },
    ...otherFmis.map((fmi) => ({ identifier, fmi, span: fmi })),
  ];
}

function createSpnFindings({ identifier, fmi, span }: CodeValues): Finding[] {
  const fmiValue = identifier.pairedFmi ?? fmi?.value ?? null;
  if (!identifier.isAmbiguous && !fmi?.isAmbiguous)
    return [createJ1939Finding(identifier.value, fmiValue, span)];
  return createAmbiguousHints(identifier.value, fmiValue, span);
}

function createFindings(text: string, record: CodeRecord): Finding[] {
  const { label } = record.identifier;
  const codeValues = listCodeValues(text, record);
  if (label === 'spn') return codeValues.flatMap(createSpnFindings);
  if (label !== 'pid' && label !== 'sid') {
    return [createManufacturerMatch(text, mergeSpans(codeValues.slice(0, 1).map(({ span }) => span)))];
  }
  const mid = record.mid?.values[0].value ?? null;
  // A SID has no meaning on its own, and "sid" is a word in Danish and Swedish.
  if (label === 'sid' && mid === null && record.fmis.length === 0) return [];
  return codeValues.map(({ identifier, fmi, span }) =>
    createJ1587Match(
      text,
      { kind: 'j1587', mid, identifierType: label, identifier: identifier.value, fmi: fmi?.value ?? null },
      span,
    ),
  );
}

/** Reads codes whose numbers have labels: "SPN 3226 FMI 2", "MID 128 PID 100", "CID 0110 FMI 03". */
export function readLabelledCodes(text: string): Finding[] {
  return groupCodeRecords(text, findLabelledFields(text)).flatMap((record) => createFindings(text, record));
}
