import type { Sentence } from '../../documents/wordGame';
import { LIMITS } from '../../limits';
import { groupBy } from '../../tally';
import { editSentence } from '../editSentence';
import { withoutCase, type SentenceForm } from '../sentenceForm';
import { checkRow } from './checkRow';
import { findSentenceRows, type SentenceRow } from './findSentenceRows';
import type { BadRow, ImportRefusal, Place, Reading } from './types';

type Changes = {
  added: SentenceForm[];
  /** As they are to be saved. */
  updated: Sentence[];
  unchanged: Sentence[];
};

export type ImportPlan = Changes & {
  ok: true;
  badRows: BadRow[];
  /** Headings that name none of a sentence's parts. */
  ignoredColumns: string[];
};

/** The same page and sentence, whatever its case, spacing and kind of apostrophe. */
function identityOf({ page, text }: SentenceForm): string {
  return `${page} ${withoutCase(text).replace(/\s+/g, ' ').replace(/’/g, "'")}`;
}

function checkRows(rows: SentenceRow[]): { forms: SentenceForm[]; badRows: BadRow[] } {
  const forms: SentenceForm[] = [];
  const badRows: BadRow[] = [];
  const places = new Map<string, Place>();
  for (const row of rows) {
    const place = { sheet: row.sheet, line: row.line };
    const checked = checkRow(row);
    if ('problem' in checked) {
      badRows.push({ ...place, ...checked });
      continue;
    }
    const identity = identityOf(checked);
    const repeats = places.get(identity);
    if (repeats) {
      badRows.push({
        ...place,
        problem: 'repeatedRow',
        column: 'text',
        value: checked.text,
        repeats,
      });
      continue;
    }
    places.set(identity, place);
    forms.push(checked);
  }
  return { forms, badRows };
}

function isUnchanged(before: Sentence, after: Sentence): boolean {
  return (
    before.text === after.text &&
    before.answer === after.answer &&
    before.distractors.every((option, index) => option === after.distractors[index]) &&
    before.meaningTr === after.meaningTr &&
    before.imageUrl === after.imageUrl
  );
}

function compare(forms: SentenceForm[], existing: Sentence[]): Changes {
  const changes: Changes = { added: [], updated: [], unchanged: [] };
  const byIdentity = groupBy(existing, identityOf);
  for (const form of forms) {
    // The editor allows `This is a ___.` twice on a page; the answer then tells the two apart.
    const matches = byIdentity.get(identityOf(form)) ?? [];
    const before = matches.find(({ answer }) => answer === form.answer) ?? matches[0];
    if (!before) {
      changes.added.push(form);
      continue;
    }
    const after = editSentence(before, { ...form, imageUrl: form.imageUrl ?? before.imageUrl });
    if (isUnchanged(before, after)) changes.unchanged.push(before);
    else changes.updated.push(after);
  }
  return changes;
}

/** What importing would do to a class with these sentences. A refused reading is passed on. */
export function planImport(reading: Reading, sentences: Sentence[]): ImportPlan | ImportRefusal {
  if (!reading.ok) return reading;
  const found = findSentenceRows(reading.sheets);
  if (!found.ok) return found;

  const { rows, ignoredColumns } = found;
  if (rows.length === 0) return { ok: false, problem: 'noRows' };
  if (rows.length > LIMITS.sentencesInClass) return { ok: false, problem: 'tooManyRows' };

  const { forms, badRows } = checkRows(rows);
  const existing = sentences.filter(({ deleted }) => !deleted);
  const changes = compare(forms, existing);
  const total = existing.length + changes.added.length;
  if (changes.added.length > 0 && total > LIMITS.sentencesInClass) {
    return { ok: false, problem: 'tooManySentences', value: String(total) };
  }
  return { ok: true, ...changes, badRows, ignoredColumns };
}
