const sharedModules = {
  '^@/(.*)$': '<rootDir>/$1',
  '^@react-native-async-storage/async-storage$':
    '@react-native-async-storage/async-storage/jest/async-storage-mock',
};

const emulatorSetUp = '<rootDir>/tests/support/setUp.ts';

function nodeProject(displayName, testMatch) {
  return {
    displayName,
    testMatch,
    testEnvironment: 'node',
    transform: { '\\.tsx?$': '@swc/jest' },
    moduleNameMapper: sharedModules,
  };
}

// To reach the emulators from Jest, Firebase and what it depends on need their Node builds.
// `@firebase/firestore` keeps its phone build: the emulator garbles the Node build's gRPC stream.
const firebaseForNode = Object.fromEntries(
  [
    'firebase/app',
    'firebase/auth',
    'firebase/firestore',
    'firebase/functions',
    '@firebase/functions',
    '@firebase/util',
    'jose',
    'uuid',
  ].map((name) => [`^${name}$`, require.resolve(name)]),
);

const librariesToCompile = ['@?react-native', '@?expo', '@react-navigation', '@firebase/firestore'];

const FLOW = { syntax: 'flow', jsx: true, all: true, enums: true, components: true };

/** SWC in place of jest-expo's Babel, which needs over a minute for each platform with no cache. */
function compilerFor(platform, parser) {
  const transform = {
    react: { runtime: 'automatic' },
    useDefineForClassFields: false,
    optimizer: { simplify: false, globals: { vars: { 'process.env.EXPO_OS': `'${platform}'` } } },
  };
  return ['@swc/jest', { jsc: { parser, transform }, sourceMaps: true }];
}

function phoneProject(displayName, platform, testMatch) {
  return {
    displayName,
    preset: `jest-expo/${platform}`,
    testMatch,
    testEnvironment: '<rootDir>/tests/support/phone/environment.js',
    transform: {
      '\\.tsx?$': compilerFor(platform, { syntax: 'typescript', tsx: true }),
      '\\.[jt]sx?$': compilerFor(platform, FLOW),
    },
    transformIgnorePatterns: [`/node_modules/(?!${librariesToCompile.join('|')})`],
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/tests/support/phone/setUp.ts', emulatorSetUp],
    moduleNameMapper: { ...sharedModules, ...firebaseForNode },
  };
}

// To stay within its time, `npm test` runs every screen test as Android, and these as iOS too.
const mainScreens =
  '**/tests/screens/{sign-in,word-game,word-game-music,dictation,videos,motivation}.test.tsx';

module.exports = {
  testTimeout: 90_000,
  // Keep it high: on a busy machine, Jest reports a worker restarted after its last file as hung.
  workerIdleMemoryLimit: '2GB',
  projects: [
    nodeProject('unit', ['<rootDir>/**/*.test.ts', '!**/tests/{rules,functions,screens}/**']),
    nodeProject('rules', ['<rootDir>/tests/rules/**/*.test.ts']),
    {
      ...nodeProject('functions', ['<rootDir>/tests/functions/**/*.test.ts']),
      setupFilesAfterEnv: [emulatorSetUp],
    },
    phoneProject('android', 'android', ['**/*.test.tsx']),
    phoneProject('ios', 'ios', [mainScreens]),
    phoneProject('ios-rest', 'ios', ['**/*.test.tsx', `!${mainScreens}`]),
  ],
};
