import { csvForExcel } from './csv';

test('the file is marked as UTF-8 and split at semicolons, as a Turkish Excel expects', () => {
  expect(csvForExcel([{ Öğrenci: 'Işıl', Yüzde: 90 }])).toBe('\uFEFFÖğrenci;Yüzde\r\nIşıl;90');
});

test.each(['=1+1', '+90', '-2', '@Elif', '=1+1\nElif'])('the name %j stays text', (name) => {
  expect(csvForExcel([{ name }])).toBe(`\uFEFFname\r\n"'${name}"`);
});

test('a semicolon in a title stays in its column', () => {
  expect(csvForExcel([{ title: 'am; is' }])).toContain('"am; is"');
});
