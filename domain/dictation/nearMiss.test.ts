import { nearMiss } from './nearMiss';

const bracketed = (runs) => runs.map((run) => (run.differs ? `[${run.text}]` : run.text)).join('');

test.each([
  ['a letter left out', 'knife', 'nife', '[k]nife', 'nife'],
  ['a letter put in', 'sport', 'siport', 'sport', 's[i]port'],
  ['another letter', 'very', 'wery', '[v]ery', '[w]ery'],
  ['letters, and not case or punctuation', '“Isn’t,', 'ıznt', '“I[s]n’t,', 'ı[z]nt'],
])('a near miss marks %s', (_what, expected, typed, markedExpected, markedTyped) => {
  const miss = nearMiss(expected, typed);

  expect([bracketed(miss.expected), bracketed(miss.typed)]).toEqual([markedExpected, markedTyped]);
});

test('another word altogether is no near miss', () => {
  expect(nearMiss('green', 'coffee')).toBeNull();
});
