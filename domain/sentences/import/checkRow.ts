import type { ZodIssue } from 'zod/v3';

import { sentenceFormSchema, type SentenceForm } from '../sentenceForm';
import type { SentenceRow } from './findSentenceRows';
import { isWholeNumber } from './header';
import { COLUMNS, type Column, type RowFault } from './types';

const HTTPS_LINK = /^https:\/\/[^\s/]\S*$/;

function cellOf({ cells, layout }: SentenceRow, column: Column): string {
  return cells[layout.indexOf(column)] ?? '';
}

function faultInShape({ cells, layout, convertedCells = [] }: SentenceRow): RowFault | null {
  const surplus = cells.slice(layout.length).find((cell) => cell !== '');
  if (surplus) return { problem: 'tooManyCells', column: null, value: surplus };
  if (cells.length === 1) return { problem: 'tooFewCells', column: null, value: cells.join('') };

  for (const position of convertedCells) {
    const column = layout[position];
    if (column && column !== 'page')
      return { problem: 'convertedCell', column, value: cells[position] ?? '' };
  }
  return null;
}

function faultFromIssue(row: SentenceRow, issue: ZodIssue): RowFault {
  const [name, index] = issue.path;
  const wanted = typeof index === 'number' ? `distractor${index + 1}` : name;
  const column = COLUMNS.find((each) => each === wanted) ?? 'text';
  const cell = { column, value: cellOf(row, column) };

  if (cell.value === '') return { problem: 'emptyCell', ...cell };
  if (issue.code === 'custom') return { problem: issue.params?.problem, ...cell };
  if (issue.code === 'too_big' && issue.type === 'string') {
    return { problem: 'tooLong', ...cell, limit: Number(issue.maximum) };
  }
  return { problem: 'badPage', ...cell };
}

/** The row as a sentence, or the first thing that is wrong with it. */
export function checkRow(row: SentenceRow): SentenceForm | RowFault {
  const fault = faultInShape(row);
  if (fault) return fault;

  const page = cellOf(row, 'page');
  const link = cellOf(row, 'imageUrl').replace(/^https:/i, 'https:');
  const checked = sentenceFormSchema.safeParse({
    page: isWholeNumber(page) ? parseInt(page, 10) : null,
    text: cellOf(row, 'text'),
    answer: cellOf(row, 'answer'),
    distractors: [
      cellOf(row, 'distractor1'),
      cellOf(row, 'distractor2'),
      cellOf(row, 'distractor3'),
    ],
    meaningTr: cellOf(row, 'meaningTr'),
    imageUrl: link || null,
  });
  if (!checked.success) {
    const [issue] = checked.error.issues;
    if (!issue) throw checked.error;
    return faultFromIssue(row, issue);
  }
  if (link !== '' && !HTTPS_LINK.test(link)) {
    return { problem: 'pictureNotHttps', column: 'imageUrl', value: link };
  }
  // With a cell left out, the link slides into the meaning's place and the row still looks whole.
  const { meaningTr } = checked.data;
  if (HTTPS_LINK.test(meaningTr)) {
    return { problem: 'linkAsMeaning', column: 'meaningTr', value: meaningTr };
  }
  return checked.data;
}
