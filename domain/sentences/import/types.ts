export type Row = {
  /** Counted from 1, as an editor or a spreadsheet shows it. */
  line: number;
  cells: string[];
  /** Positions of cells whose text a spreadsheet lost: `May 1` became a date, or `50%` 0.5. */
  convertedCells?: number[];
};

/** Only the sheets of a workbook that has several are named. */
export type Sheet = { name: string | null; rows: Row[] };

/** Why nothing at all can be imported. */
export type ImportRefusal = {
  ok: false;
  problem:
    | 'fileTooLarge'
    | 'notUtf8'
    | 'oldOrLockedWorkbook'
    | 'damagedWorkbook'
    | 'noRows'
    | 'tooManyRows'
    | 'missingColumn'
    | 'repeatedColumn'
    | 'tooManySentences';
  /** The missing `Column`, the repeated heading, or how many sentences the class would have. */
  value?: string;
};

export type Reading = { ok: true; sheets: Sheet[] } | ImportRefusal;

/** In the order that a file without a header has them. */
export const COLUMNS = [
  'page',
  'text',
  'answer',
  'distractor1',
  'distractor2',
  'distractor3',
  'meaningTr',
  'imageUrl',
] as const;
export type Column = (typeof COLUMNS)[number];

export type RowProblem =
  | 'emptyCell'
  | 'tooLong'
  | 'badPage'
  | 'noGap'
  | 'manyGaps'
  | 'repeatedOption'
  | 'pictureNotHttps'
  | 'linkAsMeaning'
  | 'convertedCell'
  | 'tooFewCells'
  | 'tooManyCells'
  | 'repeatedRow';

export type RowFault = {
  problem: RowProblem;
  /** Null when the row as a whole is at fault. */
  column: Column | null;
  value: string;
  /** For `tooLong`, the characters allowed. */
  limit?: number;
  /** For `repeatedRow`, the row that it repeats. */
  repeats?: Place;
};

export type Place = { sheet: string | null; line: number };

export type BadRow = Place & RowFault;
