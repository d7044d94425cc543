import { bundleProblems } from './bundleRules';

const clean = { platform: 'ios', bytecode: Buffer.from('Sayfa'), modules: ['/index.ts'] };

test("a library's own dev folder is no problem", () => {
  const modules = ['/index.ts', '/node_modules/expo/dev/tools.js'];
  expect(bundleProblems({ ...clean, modules }, ['ece@sayfa.test'])).toEqual([]);
});

test('a module from dev/ is named', () => {
  const modules = ['/index.ts', '/dev/accounts.ts'];
  expect(bundleProblems({ ...clean, modules }, [])).toEqual([
    'The ios bundle holds /dev/accounts.ts.',
  ]);
});

test.each(['ascii', 'utf16le'])('a test login stored as %s is named', (encoding) => {
  const bytecode = Buffer.from('sign in as ece@sayfa.test', encoding);
  expect(bundleProblems({ ...clean, bytecode }, ['ece@sayfa.test'])).toEqual([
    'The ios bundle holds ece@sayfa.test.',
  ]);
});

test('a bundle one byte over 7.0 MB is refused', () => {
  const bytecode = Buffer.alloc(7_000_001);
  expect(bundleProblems({ ...clean, bytecode }, [])).toEqual(['The ios bundle is over 7.00 MB.']);
});

test('a bundle without the production entry is refused', () => {
  expect(bundleProblems({ ...clean, modules: [] }, [])).toEqual([
    expect.stringContaining('/index.ts'),
  ]);
});
