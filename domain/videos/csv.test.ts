import { csvForExcel } from './csv';

test('the file is marked as UTF-8, so that Turkish letters stay whole', () => {
  expect(csvForExcel([{ Öğrenci: 'Işıl' }], ',')).toBe('\uFEFFÖğrenci\r\nIşıl');
});

test('a region with a decimal comma gets semicolons between columns', () => {
  expect(csvForExcel([{ name: 'Elif', percent: 90 }], ',')).toContain('Elif;90');
});

test('a region with a decimal point gets commas between columns', () => {
  expect(csvForExcel([{ name: 'Elif', percent: 90 }], '.')).toContain('Elif,90');
});

test.each(['=1+1', '+90', '-2', '@Elif', '=1+1\nElif'])('the name %j stays text', (name) => {
  expect(csvForExcel([{ name }], ',')).toBe(`\uFEFFname\r\n"'${name}"`);
});

test('a semicolon in a title stays in its column', () => {
  expect(csvForExcel([{ title: 'am; is' }], ',')).toContain('"am; is"');
});
