export type Bundle = { platform: string; bytecode: Buffer; modules: string[] };

const MOST_BYTES = 7_000_000;
const DEV_MODULE = /^\/(dev|tests)\//;

export function megabytes(bytes: number): string {
  return `${(bytes / 1_000_000).toFixed(2)} MB`;
}

/** Hermes keeps a string as UTF-16 when any of its letters is not ASCII. */
function holdsText(bytecode: Buffer, text: string): boolean {
  return bytecode.includes(text) || bytecode.includes(text, 'utf16le');
}

export function bundleProblems(
  { platform, bytecode, modules }: Bundle,
  testLogins: string[],
): string[] {
  const intruders = [
    ...modules.filter((module) => DEV_MODULE.test(module)),
    ...testLogins.filter((login) => holdsText(bytecode, login)),
  ];
  const problems = intruders.map((intruder) => `The ${platform} bundle holds ${intruder}.`);

  // Were modules ever named another way, the search for dev/ would pass without seeing anything.
  if (!modules.includes('/index.ts')) {
    problems.push(`The ${platform} bundle does not list /index.ts among its modules.`);
  }
  if (bytecode.length > MOST_BYTES) {
    problems.push(`The ${platform} bundle is over ${megabytes(MOST_BYTES)}.`);
  }
  return problems;
}
