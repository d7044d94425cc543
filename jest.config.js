const sharedModules = {
  '^@/(.*)$': '<rootDir>/$1',
  '^@react-native-async-storage/async-storage$':
    '@react-native-async-storage/async-storage/jest/async-storage-mock',
};

function nodeProject(displayName, testMatch) {
  return {
    displayName,
    testMatch,
    testEnvironment: 'node',
    transform: { '\\.tsx?$': '@swc/jest' },
    moduleNameMapper: sharedModules,
    modulePathIgnorePatterns: ['<rootDir>/.cache'],
  };
}

// Firebase's phone builds need a phone's network stack; its Node builds reach the emulators.
const firebaseForNode = Object.fromEntries(
  [
    'firebase/app',
    'firebase/auth',
    'firebase/firestore',
    'firebase/functions',
    '@firebase/firestore',
    '@firebase/functions',
    '@firebase/util',
  ].map((name) => [`^${name}$`, require.resolve(name)]),
);

function phoneProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/**/*.test.tsx'],
    testEnvironment: '<rootDir>/tests/support/phone/environment.js',
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/tests/support/phone/setUp.ts'],
    moduleNameMapper: { ...sharedModules, ...firebaseForNode },
    modulePathIgnorePatterns: ['<rootDir>/.cache'],
  };
}

module.exports = {
  testTimeout: 90_000,
  maxWorkers: 2,
  projects: [
    nodeProject('unit', ['<rootDir>/**/*.test.ts', '!**/tests/{rules,functions,screens}/**']),
    nodeProject('rules', ['<rootDir>/tests/rules/**/*.test.ts']),
    nodeProject('functions', ['<rootDir>/tests/functions/**/*.test.ts']),
    phoneProject('ios'),
    phoneProject('android'),
  ],
};
