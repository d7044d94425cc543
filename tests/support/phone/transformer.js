const { createTransformer } = require('babel-jest');
const { version: presetVersion } = require('babel-preset-expo/package.json');
const { hash } = require('node:crypto');

const babelConfig = require('../../../babel.config');

/**
 * Babel as jest-expo sets it up, except that a compiled library is reused by every checkout and
 * survives a change to Jest's config. Compiling React Native takes a minute for each platform.
 */
exports.createTransformer = ({ platform }) => {
  const caller = { name: 'metro', bundler: 'jest', platform };
  const babel = createTransformer({ caller });
  return {
    ...babel,
    getCacheKey(source, path, options) {
      const libraryFile = path.match(/node_modules.*/)?.[0];
      if (!libraryFile) return babel.getCacheKey(source, path, options);
      return hash(
        'sha1',
        JSON.stringify([presetVersion, babelConfig, caller, libraryFile, source]),
      );
    },
  };
};
