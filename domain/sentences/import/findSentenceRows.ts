import { LIMITS } from '../../limits';
import { GAP } from '../gap';
import { isHeader, isWholeNumber, readHeader, type Layout } from './header';
import { COLUMNS, type ImportRefusal, type Place, type Row, type Sheet } from './types';

export type SentenceRow = Row & Place & { layout: Layout };

type Found = { ok: true; rows: SentenceRow[]; ignoredColumns: string[] };

const MOST_CELLS_IN_TITLE = 2;
const FEWEST_CELLS_IN_SENTENCE = 7;

/** Titles and headers cannot explain more rows than this, so such a file is refused unread. */
const MOST_ROWS_READ = 2 * LIMITS.sentencesInClass;

function tidyCell(cell: string): string {
  return cell
    .replace(/[\u00AD\u200B\u200E\u200F\u2060]/g, '')
    .replace(/\s+/g, ' ')
    .trim()
    .normalize('NFC');
}

function tidyRow(row: Row): Row {
  const cells = row.cells.map(tidyCell);
  while (cells[cells.length - 1] === '') cells.pop();
  return { ...row, cells };
}

function hasGap({ cells }: Row): boolean {
  return cells.some((cell) => cell.includes(GAP));
}

function filledCells({ cells }: Row): string[] {
  return cells.filter((cell) => cell !== '');
}

function isTitle(row: Row): boolean {
  const filled = filledCells(row);
  return filled.length <= MOST_CELLS_IN_TITLE && !hasGap(row) && !isWholeNumber(filled[0] ?? '');
}

/** False for an empty row, and for one that only rules off others, such as `-----`. */
function hasWords({ cells }: Row): boolean {
  return cells.some((cell) => /[\p{L}\p{N}]/u.test(cell));
}

function belongsToTable(row: Row): boolean {
  const filled = filledCells(row);
  const isFullRow = filled.length >= FEWEST_CELLS_IN_SENTENCE && isWholeNumber(filled[0] ?? '');
  return isFullRow || hasGap(row) || isHeader(row.cells);
}

/** From the header on or, without one, from the first row that is more than a title. */
function withoutTitles(rows: Row[]): Row[] {
  const first = rows.find(belongsToTable);
  const start = first && isHeader(first.cells) ? first : rows.find((row) => !isTitle(row));
  return start ? rows.slice(rows.indexOf(start)) : [];
}

/** The standard order, after any columns that are empty from top to bottom. */
function layoutWithoutHeader(rows: Row[]): Layout {
  const margin: Layout = [];
  while (rows.length > 0 && rows.every(({ cells }) => cells[margin.length] === '')) {
    margin.push(null);
  }
  return [...margin, ...COLUMNS];
}

/** The rows meant as sentences, good or bad, each with the layout of the header above it. */
export function findSentenceRows(sheets: Sheet[]): Found | ImportRefusal {
  if (sheets.flatMap(({ rows }) => rows.filter(hasWords)).length > MOST_ROWS_READ) {
    return { ok: false, problem: 'tooManyRows' };
  }

  const found: SentenceRow[] = [];
  const ignoredColumns = new Set<string>();
  for (const sheet of sheets) {
    const rows = withoutTitles(sheet.rows.filter(hasWords).map(tidyRow));
    const isSheetOfNotes = sheets.length > 1 && !rows.some(belongsToTable);
    if (isSheetOfNotes) continue;

    let layout = layoutWithoutHeader(rows);
    for (const row of rows) {
      if (!isHeader(row.cells)) {
        found.push({ ...row, sheet: sheet.name, layout });
        continue;
      }
      const header = readHeader(row.cells);
      if (!header.ok) return header;
      layout = header.layout;
      header.ignored.forEach((heading) => ignoredColumns.add(heading));
    }
  }
  return { ok: true, rows: found, ignoredColumns: [...ignoredColumns] };
}
