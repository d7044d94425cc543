import { strToU8, zipSync } from 'fflate';

import { MEGABYTE } from '@/domain/limits';
import { planImport } from '@/domain/sentences/import/planImport';

import { readSpreadsheet } from './spreadsheet';

// The build that a phone gets. Like Hermes, Node has no web workers for it to start.
jest.mock('fflate', () => jest.requireActual('fflate/browser'));

const LIGHT = [12, 'Turn on the ___.', 'light', 'night', 'right', 'sight', 'ışık'];

const planFor = async (bytes) =>
  planImport(await readSpreadsheet(new Uint8Array(bytes).buffer), []);

function cellXml(value, address) {
  if (value instanceof Date) return `<c r="${address}" t="d"><v>${value.toISOString()}</v></c>`;
  if (typeof value === 'number') return `<c r="${address}"><v>${value}</v></c>`;
  return `<c r="${address}" t="inlineStr"><is><t>${value}</t></is></c>`;
}

function rowXml(values, index) {
  const cells = values.map((value, column) => cellXml(value, `${'ABCDEFGH'[column]}${index + 1}`));
  return `<row r="${index + 1}">${cells.join('')}</row>`;
}

function aWorkbook(rowsBySheet, styles = '') {
  const names = Object.keys(rowsBySheet);
  const type = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships/worksheet';
  const sheets = names.map((name) => `<sheet name="${name}" r:id="${name}"/>`);
  const links = names.map(
    (name) => `<Relationship Id="${name}" Type="${type}" Target="${name}.xml"/>`,
  );
  const parts = {
    'xl/styles.xml': strToU8(`<styleSheet>${styles}</styleSheet>`),
    'xl/workbook.xml': strToU8(`<workbook><sheets>${sheets.join('')}</sheets></workbook>`),
    'xl/_rels/workbook.xml.rels': strToU8(`<Relationships>${links.join('')}</Relationships>`),
  };
  for (const name of names) {
    const rows = rowsBySheet[name].map(rowXml).join('');
    parts[`xl/${name}.xml`] = strToU8(`<worksheet><sheetData>${rows}</sheetData></worksheet>`);
  }
  return zipSync(parts);
}

test('a UTF-8 file keeps its Turkish letters', async () => {
  const { added } = await planFor(strToU8(`\uFEFF${LIGHT.join(';')}`));

  expect(added).toMatchObject([{ meaningTr: 'ışık' }]);
});

test('a file in the Turkish Windows encoding is refused, not garbled', async () => {
  const isikInWindows1254 = [0xfd, 0xfe, 0xfd, 0x6b];

  expect((await planFor(isikInWindows1254)).problem).toBe('notUtf8');
});

test('a workbook gives the same plan as the same rows in a CSV file', async () => {
  const fromText = await planFor(strToU8(LIGHT.join(';')));

  expect(await planFor(aWorkbook({ Book: [LIGHT] }))).toEqual(fromText);
});

test('a workbook of 5,000 rows is read without a web worker', async () => {
  const rows = Array.from({ length: 5000 }, (_, index) => LIGHT.with(0, index + 1));

  expect((await planFor(aWorkbook({ Book: rows }))).added).toHaveLength(5000);
});

test('a bad row on a later sheet is named by its sheet and row', async () => {
  const { badRows } = await planFor(aWorkbook({ One: [LIGHT], Two: [[], LIGHT.with(0, 'x')] }));

  expect(badRows).toMatchObject([{ sheet: 'Two', line: 2, problem: 'badPage' }]);
});

test('a sheet of notes is passed over', async () => {
  const plan = await planFor(aWorkbook({ Notes: [['Ask', 'about', 'this']], Book: [LIGHT] }));

  expect(plan).toMatchObject({ added: [{ page: 12 }], badRows: [] });
});

test('a sheet whose gaps are dots is not mistaken for notes', async () => {
  const { badRows } = await planFor(aWorkbook({ One: [LIGHT], Two: [LIGHT.with(1, 'A .....')] }));

  expect(badRows).toMatchObject([{ sheet: 'Two', problem: 'noGap' }]);
});

test.each([
  ['May 1', new Date('2026-05-01')],
  ['50%', 0.5],
])('an answer "%s" that the spreadsheet converted is refused', async (_typed, stored) => {
  const { badRows } = await planFor(aWorkbook({ Book: [LIGHT.with(2, stored)] }));

  expect(badRows).toMatchObject([{ problem: 'convertedCell', column: 'answer' }]);
});

test('an answer "100%", which is stored as 1, is refused', async () => {
  const workbook = aWorkbook({ Book: [LIGHT.with(2, 1)] }, '<cellXfs><xf numFmtId="9"/></cellXfs>');

  expect((await planFor(workbook)).badRows).toMatchObject([
    { problem: 'convertedCell', column: 'answer' },
  ]);
});

test('an answer "1" is read when the Percent style is listed but not used', async () => {
  const styles =
    '<cellStyleXfs><xf numFmtId="9"/></cellStyleXfs><cellXfs><xf numFmtId="0"/></cellXfs>';

  const { added } = await planFor(aWorkbook({ Book: [LIGHT.with(2, 1)] }, styles));

  expect(added).toMatchObject([{ answer: '1' }]);
});

test('a workbook that is cut short is called damaged', async () => {
  const cutShort = aWorkbook({ Book: [LIGHT] }).slice(0, 200);

  expect((await planFor(cutShort)).problem).toBe('damagedWorkbook');
});

test('an .xls file is told apart from badly encoded text', async () => {
  expect((await planFor([0xd0, 0xcf, 0x11, 0xe0, 0xa1])).problem).toBe('oldOrLockedWorkbook');
});

test('a file of over 2 MB is refused', async () => {
  expect((await planFor(new Uint8Array(2 * MEGABYTE + 1))).problem).toBe('fileTooLarge');
});

test('a small workbook that unpacks to more than a phone can hold is refused', async () => {
  const workbook = zipSync({ 'xl/Book.xml': new Uint8Array(21 * MEGABYTE) });

  expect((await planFor(workbook)).problem).toBe('fileTooLarge');
});
