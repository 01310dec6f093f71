import { type Language, type Localized } from '../common/language';

/** A number must be an integer, which is written the same way in every locale. */
export type CsvCell = string | number | null;

/** Excel splits a CSV file at the list separator of the system's locale. */
const SEPARATORS: Localized<string> = { en: ',', da: ';' };

/** Without it, Excel reads the file in a legacy encoding and garbles æ, ø and å. */
const BYTE_ORDER_MARK = '\uFEFF';
const FORMULA_PATTERN = /^(?:[\t\r\n]|\s*[=+\-@＝＋－＠])/;

function formatCell(cell: CsvCell): string {
  if (typeof cell !== 'string') return String(cell ?? '');
  const text = FORMULA_PATTERN.test(cell) ? `'${cell}` : cell;
  return `"${text.replace(/"/g, '""')}"`;
}

/** Returns a CSV file for Excel in `language`. Text that could be a formula gets a leading apostrophe. */
export function formatCsv(rows: CsvCell[][], language: Language): string {
  return (
    BYTE_ORDER_MARK + rows.map((cells) => `${cells.map(formatCell).join(SEPARATORS[language])}\r\n`).join('')
  );
}
