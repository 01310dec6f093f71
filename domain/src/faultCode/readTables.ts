import { createJ1587Match, createJ1939Finding, isHint, mergeSpans } from './findings';
import { type Finding, type TextSpan } from './matchTypes';

interface Cell extends TextSpan {
  text: string;
}

interface TableHeader {
  /** `null` if whitespace separates the cells. */
  delimiter: string | null;
  columns: string[];
  identifierType: (typeof IDENTIFIER_TYPES)[number];
}

const IDENTIFIER_TYPES = ['spn', 'pid', 'sid'] as const;
const DELIMITERS = ['|', '\t', ';', ','];
const PAIR_COLUMN = 'spn/fmi';
const MAX_HEADER_LENGTH = 200;
/** Descriptions wrap, so a table continues past this many lines that are not rows. */
const MAX_SKIPPED_LINE_COUNT = 3;
/** Columns whose cells are one word, so that counting words finds the columns beyond them. */
const ONE_WORD_COLUMN_PATTERN =
  /^(?:spn|fmi|spn\/fmi|[mps]id|pid\/sid|sa|src|source|address|oc|count|antal|code|kode|fejlkode|dtc|fc|no|nr|#|status|state|active|aktiv|ec[um]|lamp|date|dato|time|tid)$/;

function splitCells(line: Cell, delimiter: string | null): Cell[] {
  if (delimiter === null) {
    return Array.from(line.text.matchAll(/\S+/g), ({ 0: text, index }) => ({
      text,
      start: line.start + index,
      end: line.start + index + text.length,
    }));
  }
  let cellStart = line.start;
  return line.text.split(delimiter).map((rawText) => {
    const text = rawText.replace(/["*]/g, ' ').trim();
    const start = cellStart + rawText.indexOf(text);
    cellStart += rawText.length + 1;
    return { text, start, end: start + text.length };
  });
}

function parseHeader(line: string): TableHeader | null {
  if (line.length > MAX_HEADER_LENGTH || !/fmi/i.test(line)) return null;
  const text = line
    .toLowerCase()
    .replace(/j1939 |j1587 /g, '')
    .replace(/spn ?[-/.:] ?fmi/, PAIR_COLUMN)
    .replace(/\b(?:fault|error|flash|blink|source|occurrence) (code|address|count)\b/g, '$1');
  if (/\d|\?/.test(text)) return null;
  const delimiter = DELIMITERS.find((candidate) => text.includes(candidate)) ?? null;
  const columns = splitCells({ text, start: 0, end: text.length }, delimiter).map((cell) =>
    cell.text.replace(/[.:]$/, ''),
  );
  if (columns.includes(PAIR_COLUMN)) return { delimiter, columns, identifierType: 'spn' };
  const identifierType = IDENTIFIER_TYPES.find((type) => columns.includes(type));
  return identifierType && columns.includes('fmi') ? { delimiter, columns, identifierType } : null;
}

/** Returns the cell of `column`, counted from the side on which no column holds free text. */
function findCell({ delimiter, columns }: TableHeader, cells: Cell[], column: string): Cell | undefined {
  const index = columns.indexOf(column);
  if (index < 0) return undefined;
  const isOneWord = (name: string): boolean => ONE_WORD_COLUMN_PATTERN.test(name);
  if (delimiter !== null || columns.slice(0, index).every(isOneWord)) return cells[index];
  return columns.slice(index).every(isOneWord) ? cells[cells.length - columns.length + index] : undefined;
}

function readPairCell(cell: Cell | undefined): Finding | null {
  const match = cell && /^(\d{1,6}) ?[-/.:] ?(\d{1,2})$/.exec(cell.text);
  return match ? createJ1939Finding(Number(match[1]), Number(match[2]), cell) : null;
}

function readRow(text: string, header: TableHeader, line: Cell): Finding | null {
  const cells = splitCells(line, header.delimiter);
  if (header.columns.includes(PAIR_COLUMN)) return readPairCell(findCell(header, cells, PAIR_COLUMN));
  const [identifierCell, fmiCell, midCell] = [header.identifierType, 'fmi', 'mid']
    .map((column) => findCell(header, cells, column))
    .map((cell) => (cell && /^\d{1,6}$/.test(cell.text) ? cell : undefined));
  if (!identifierCell || !fmiCell || identifierCell === fmiCell) return null;

  const pairSpan = mergeSpans([identifierCell, fmiCell]);
  const hasCellBetween = cells.some(({ start, end }) => start > pairSpan.start && end < pairSpan.end);
  const span = hasCellBetween ? identifierCell : pairSpan;
  const identifier = Number(identifierCell.text);
  const fmi = Number(fmiCell.text);
  const { identifierType } = header;
  if (identifierType === 'spn') return createJ1939Finding(identifier, fmi, span);
  const mid = midCell ? Number(midCell.text) : null;
  return createJ1587Match(text, { kind: 'j1587', mid, identifierType, identifier, fmi }, span);
}

/** Reads the rows under a header line that has an FMI column and an SPN, PID or SID column. */
export function readTables(text: string): Finding[] {
  const findings: Finding[] = [];
  let header: TableHeader | null = null;
  let skippedLineCount = 0;
  for (const { 0: lineText, index } of text.matchAll(/[^\r\n]+/g)) {
    const nextHeader = parseHeader(lineText);
    const line = { text: lineText, start: index, end: index + lineText.length };
    const finding: Finding | null = header && !nextHeader ? readRow(text, header, line) : null;
    const isRow = finding !== null && !isHint(finding);
    if (isRow) findings.push(finding);
    skippedLineCount = isRow || nextHeader ? 0 : skippedLineCount + 1;
    header = skippedLineCount > MAX_SKIPPED_LINE_COUNT ? null : (nextHeader ?? header);
  }
  return findings;
}
