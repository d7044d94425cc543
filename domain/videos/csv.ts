import { unparse } from 'papaparse';

/** Without it, Excel reads the file in the computer's own code page and breaks ş, ğ and İ. */
const UTF8_MARK = '\uFEFF';
/** Papa Parse's own pattern lets through a formula that has a line break in it. */
const FORMULA_START = /^[=+\-@\t\r]/;

/** The keys of the rows become the header. `decimalMark` is that of the reader's region. */
export function csvForExcel(
  rows: Record<string, string | number>[],
  decimalMark: string | null,
): string {
  // Where the comma is the decimal mark, as in Turkey, Excel splits columns at semicolons.
  const delimiter = decimalMark === ',' ? ';' : ',';
  return UTF8_MARK + unparse(rows, { delimiter, escapeFormulae: FORMULA_START });
}
