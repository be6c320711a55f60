import type { Locale } from '@property-visit-notes/domain';
import { round } from 'es-toolkit';
import Papa from 'papaparse';

export type Cell = string | number | Date | null;

/** What spreadsheet programs expect in each language. */
const DIALECTS: Record<Locale, { delimiter: string; decimalMark: string }> = {
  en: { delimiter: ',', decimalMark: '.' },
  fr: { delimiter: ';', decimalMark: ',' },
};
const DECIMAL_COUNT = 2;
const MINUTE_MS = 60_000;

/** Papa Parse's default pattern misses text of more than one line. */
const FORMULA_START = /^[=+\-@\t\r＝＋－＠]/;
/** Where a formula would start in a program that splits the file on another delimiter. */
const INNER_FORMULA_START = /([,;\t\r\n][ "]*)(?=[=+\-@])/g;
/** A phone number or a list item, before which a formula's apostrophe would be displayed. */
const SIGNED_TEXT_START = /^[+-][\d\s]/;
const AT_MOST_ONE_WORD = /^\P{L}*(?:\p{L}+\P{L}*)?$/u;
/** Invisible, and enough to make a cell text. */
const ZERO_WIDTH_SPACE = '\u200B';

/** True for text such as "0639981234", "50%" or "8 mai 1945", which is read as a number or a date. */
function needsTextMarker(text: string): boolean {
  if (FORMULA_START.test(text)) return SIGNED_TEXT_START.test(text);
  return AT_MOST_ONE_WORD.test(text) && /\d/.test(text);
}

function formatText(text: string): string {
  const prefix = needsTextMarker(text) ? ZERO_WIDTH_SPACE : '';
  return prefix + text.replace(INNER_FORMULA_START, `$1${ZERO_WIDTH_SPACE}`);
}

/** Returns "2027-01-07 10:00" in local time, which is read as a date in every language. */
function formatDateTime(date: Date): string {
  const localDate = new Date(date.getTime() - date.getTimezoneOffset() * MINUTE_MS);
  return localDate.toISOString().slice(0, 'YYYY-MM-DD hh:mm'.length).replace('T', ' ');
}

function formatCell(cell: Cell, decimalMark: string): string | number | null {
  // Papa Parse escapes strings only, so a negative floor stays a number.
  if (typeof cell === 'number') {
    return Number.isInteger(cell)
      ? cell
      : String(round(cell, DECIMAL_COUNT)).replace('.', decimalMark);
  }
  if (typeof cell === 'string') return formatText(cell);
  return cell && formatDateTime(cell);
}

/** Starts with a byte order mark, without which Excel does not read the file as UTF-8. */
export function serializeCsv(rows: Cell[][], locale: Locale): string {
  const { delimiter, decimalMark } = DIALECTS[locale];
  const formattedRows = rows.map((row) => row.map((cell) => formatCell(cell, decimalMark)));
  return (
    Papa.BYTE_ORDER_MARK + Papa.unparse(formattedRows, { delimiter, escapeFormulae: FORMULA_START })
  );
}
