import { compareNames, searchFor } from './names';

test('names sort by the Turkish alphabet', () => {
  expect(['Deniz', 'İrem', 'Çağla', 'Işıl', 'Can'].sort(compareNames)).toEqual([
    'Can',
    'Çağla',
    'Deniz',
    'Işıl',
    'İrem',
  ]);
});

test('a search typed without Turkish letters finds a name that has them', () => {
  expect(searchFor('sahin ISIL')('Işıl Şahin')).toBe(true);
});

test('a search needs every one of its words', () => {
  expect(searchFor('elif kaya')('Elif Yılmaz')).toBe(false);
});
