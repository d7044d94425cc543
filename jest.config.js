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

module.exports = {
  testTimeout: 90_000,
  projects: [
    nodeProject('unit', ['<rootDir>/**/*.test.ts', '!**/tests/{rules,functions,screens}/**']),
    nodeProject('rules', ['<rootDir>/tests/rules/**/*.test.ts']),
    nodeProject('functions', ['<rootDir>/tests/functions/**/*.test.ts']),
  ],
};
