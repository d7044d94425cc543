import { type Unzipped, unzipSync, zipSync } from 'fflate';
import readXlsxFile, { type Row as WorkbookRow } from 'read-excel-file/universal';

import { LIMITS, MEGABYTE } from '@/domain/limits';
import { readText } from '@/domain/sentences/import/readText';
import type { Reading, Row } from '@/domain/sentences/import/types';

const XLSX_SIGNATURE = [0x50, 0x4b, 0x03, 0x04];
/** Both an .xls file and an .xlsx file with a password begin so. */
const OLD_OR_LOCKED_SIGNATURE = [0xd0, 0xcf, 0x11, 0xe0];

/** Several times what the longest allowed import takes, and little enough for a cheap phone. */
const MOST_UNPACKED_BYTES = 20 * MEGABYTE;

const BUILT_IN_PERCENT_FORMAT = /<cellXfs[\s\S]*<xf [^>]*numFmtId="(9|10)"/;
const CUSTOM_PERCENT_FORMAT = /formatCode="[^"]*%/;

function startsWith(bytes: Uint8Array, signature: number[]): boolean {
  return signature.every((byte, index) => bytes[index] === byte);
}

/** Null when the parts would be too large. */
function unpack(workbook: Uint8Array): Unzipped | null {
  let unpackedBytes = 0;
  const parts = unzipSync(workbook, {
    filter: ({ originalSize }) => {
      unpackedBytes += originalSize;
      return unpackedBytes <= MOST_UNPACKED_BYTES;
    },
  });
  return unpackedBytes <= MOST_UNPACKED_BYTES ? parts : null;
}

/** read-excel-file does not tell a cell's format, so this is asked of the whole workbook. */
function usesPercentages(parts: Unzipped): boolean {
  const styles = new TextDecoder().decode(parts['xl/styles.xml']);
  return BUILT_IN_PERCENT_FORMAT.test(styles) || CUSTOM_PERCENT_FORMAT.test(styles);
}

/** Among percentages even a whole number is in doubt, as `100%` is stored as 1. */
function wasConverted(value: WorkbookRow[number], amongPercentages: boolean): boolean {
  if (typeof value === 'number') return amongPercentages || !Number.isInteger(value);
  return value instanceof Date;
}

function toRow(values: WorkbookRow, index: number, amongPercentages: boolean): Row {
  return {
    line: index + 1,
    cells: values.map((value) => String(value ?? '')),
    convertedCells: values.flatMap((value, position) =>
      wasConverted(value, amongPercentages) ? [position] : [],
    ),
  };
}

async function readWorkbook(bytes: Uint8Array): Promise<Reading> {
  try {
    const parts = unpack(bytes);
    if (!parts) return { ok: false, problem: 'fileTooLarge' };

    // read-excel-file hands a compressed part of over 512 KB to a web worker, and Hermes has none.
    const workbook = await readXlsxFile(zipSync(parts, { level: 0 }));
    const amongPercentages = usesPercentages(parts);
    const sheets = workbook.map(({ sheet, data }) => ({
      name: workbook.length > 1 ? sheet : null,
      rows: data.map((values, index) => toRow(values, index, amongPercentages)),
    }));
    return { ok: true, sheets };
  } catch {
    return { ok: false, problem: 'damagedWorkbook' };
  }
}

function decodeUtf8(bytes: Uint8Array): string | null {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    return null;
  }
}

/** Reads a CSV or .xlsx file by its content, since pickers report names and types unreliably. */
export async function readSpreadsheet(file: ArrayBuffer): Promise<Reading> {
  if (file.byteLength > LIMITS.importBytes) return { ok: false, problem: 'fileTooLarge' };

  const bytes = new Uint8Array(file);
  if (startsWith(bytes, XLSX_SIGNATURE)) return readWorkbook(bytes);
  if (startsWith(bytes, OLD_OR_LOCKED_SIGNATURE)) {
    return { ok: false, problem: 'oldOrLockedWorkbook' };
  }

  const text = decodeUtf8(bytes);
  return text === null ? { ok: false, problem: 'notUtf8' } : readText(text);
}
