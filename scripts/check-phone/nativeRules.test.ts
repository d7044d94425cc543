import { differences } from './nativeRules';

test('a permission that crept in is named', () => {
  expect(differences('Android', ['INTERNET', 'CAMERA'], ['INTERNET'])).toEqual([
    'Android: CAMERA is not expected.',
  ]);
});

test('a scheme that went missing is named', () => {
  expect(differences('iOS', [], ['sayfa'])).toEqual(['iOS: sayfa is missing.']);
});
