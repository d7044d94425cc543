import { parse } from 'papaparse';

import { LIMITS } from '../../limits';
import { isHeader, isWholeNumber } from './header';
import type { Reading, Row } from './types';

/** The least likely to occur inside a sentence first, since that one wins a tie. */
const SEPARATORS = ['\t', ';', ','];
const ROWS_SAMPLED = 100;

/**
 * A typed cell such as `"Hello," she ___.` opens with a quotation mark that is part of its text.
 * A CSV parser would read on through the rows below, so such a cell is quoted properly first.
 */
function quoteSpeech(text: string, separator: string): string {
  const quotedCell = `"[^"]*(?:""[^"]*)*"`;
  const cellOpeningWithQuote = new RegExp(
    `(^|${separator}) *(?:(${quotedCell}) *(?=${separator}|$)|("[^${separator}\\n]*))`,
    'gm',
  );
  return text.replace(
    cellOpeningWithQuote,
    (_cell, before: string, quoted: string | undefined, speech: string) =>
      before + (quoted ?? `"${speech.replace(/"/g, '""')}"`),
  );
}

function splitCells(text: string, separator: string, preview?: number): string[][] {
  const options = { delimiter: separator, newline: '\n' as const, preview };
  return parse<string[]>(quoteSpeech(text, separator), options).data;
}

function isSplitRightly(cells: string[]): boolean {
  const [first = '', ...others] = cells.filter((cell) => cell.trim() !== '');
  return others.length > 0 && (isWholeNumber(first) || isHeader(cells));
}

/** Sentences are full of commas, so the separator is the one that sets pages and headings apart. */
function findSeparator(text: string): string {
  const candidates = SEPARATORS.filter((separator) => text.includes(separator)).map(
    (separator) => ({
      separator,
      rows: splitCells(text, separator, ROWS_SAMPLED).filter(isSplitRightly).length,
    }),
  );
  const most = Math.max(...candidates.map(({ rows }) => rows));
  return candidates.find(({ rows }) => rows === most)?.separator ?? ',';
}

function numberLines(table: string[][]): Row[] {
  const rows: Row[] = [];
  let line = 1;
  for (const cells of table) {
    const content = cells.join('');
    if (content !== '') rows.push({ line, cells });
    line += content.split('\n').length;
  }
  return rows;
}

/** Reads pasted rows, or the text of a CSV file. */
export function readText(written: string): Reading {
  if (new TextEncoder().encode(written).length > LIMITS.importBytes) {
    return { ok: false, problem: 'fileTooLarge' };
  }
  const text = written.replace(/\uFEFF/g, '').replace(/\r\n?/g, '\n');
  const rows = numberLines(splitCells(text, findSeparator(text.trimStart())));
  return { ok: true, sheets: [{ name: null, rows }] };
}
