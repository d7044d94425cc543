const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');

/** Expo replaces these with versions that need its native half; `setUp.ts` puts them back. */
module.exports = class PhoneEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    this.global.nodeGlobals = { fetch, URL, URLSearchParams };
  }
};
