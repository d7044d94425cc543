import { unparse } from 'papaparse';

/** Without it, Excel reads the file in the computer's own code page and breaks ş, ğ and İ. */
const UTF8_MARK = '\uFEFF';
/** The comma is the decimal mark in Turkey, so Excel there splits columns at semicolons. */
const DELIMITER = ';';
/** Papa Parse's own pattern lets through a formula that has a line break in it. */
const FORMULA_START = /^[=+\-@\t\r]/;

/** The keys of the rows become the header. */
export function csvForExcel(rows: Record<string, string | number>[]): string {
  return UTF8_MARK + unparse(rows, { delimiter: DELIMITER, escapeFormulae: FORMULA_START });
}
