import { foldLetters } from '../../typed-text/foldLetters';
import { GAP } from '../gap';
import { COLUMNS, type Column, type ImportRefusal } from './types';

/** The column at each position of a row; null where the position holds something else. */
export type Layout = (Column | null)[];

/** Matched against a heading without its case, accents, digits, spaces and marks. */
const HEADINGS: { pattern: RegExp; columns: Column[] }[] = [
  { pattern: /^((book)?page(no|number)?|(kitap)?sayfa(si|no|numarasi)?)$/, columns: ['page'] },
  {
    pattern:
      /^((english|gap)?sentence|text|question|english|(ingilizce|bosluklu)?cumle|soru|ingilizce)$/,
    columns: ['text'],
  },
  {
    pattern: /^((correct|right)?answer|correct(option)?|(dogru)?(cevap|yanit)|dogru(secenek)?)$/,
    columns: ['answer'],
  },
  {
    pattern:
      /^(distractors?|(wrong|incorrect)(answer|option)?|option|celdirici|yanlis(cevap|yanit|secenek)?|secenek)[a-d]?$/,
    columns: ['distractor1', 'distractor2', 'distractor3'],
  },
  {
    pattern:
      /^((turkish)?(meaning|translation)(tr)?|turkish|(turkce)?(anlami?|ceviri(si)?)|turkce(si)?)$/,
    columns: ['meaningTr'],
  },
  {
    pattern: /^(picture|image|photo|resim|gorsel|fotograf)(linki?|url|baglantisi|adresi)?$/,
    columns: ['imageUrl'],
  },
];

function columnsNamed(heading: string): Column[] {
  const withoutRemark = heading.split('(')[0] ?? '';
  const name = foldLetters(withoutRemark).replace(/[^a-z]/g, '');
  return HEADINGS.find(({ pattern }) => pattern.test(name))?.columns ?? [];
}

/** A spreadsheet may write 12 as `12.0` or `12,00`. Three zeros could be a thousand. */
export function isWholeNumber(cell: string): boolean {
  return /^\d+([.,]00?)?$/.test(cell.trim());
}

/** A sentence's options can be words like `answer` and `question`, but it has a page or a gap. */
export function isHeader(cells: string[]): boolean {
  if (cells.some((cell) => isWholeNumber(cell) || cell.includes(GAP))) return false;
  return cells.filter((cell) => columnsNamed(cell).length > 0).length >= 2;
}

export function readHeader(
  headings: string[],
): { ok: true; layout: Layout; ignored: string[] } | ImportRefusal {
  const layout: Layout = [];
  const ignored: string[] = [];
  for (const heading of headings) {
    const columns = columnsNamed(heading);
    const free = columns.filter((each) => !layout.includes(each));
    const column =
      free.find((each) => each === `distractor${heading.replace(/\D/g, '')}`) ?? free[0];
    if (!column && columns.length > 0) {
      return { ok: false, problem: 'repeatedColumn', value: heading };
    }
    if (!column && heading !== '') ignored.push(heading);
    layout.push(column ?? null);
  }

  const missing = COLUMNS.find((column) => column !== 'imageUrl' && !layout.includes(column));
  if (missing) return { ok: false, problem: 'missingColumn', value: missing };
  return { ok: true, layout, ignored };
}
