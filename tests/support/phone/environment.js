const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');
const { JSDOM } = require('jsdom');

module.exports = class PhoneEnvironment extends ReactNativeEnvironment {
  timers = [];
  // Firestore's phone build talks through XMLHttpRequest, which Node lacks.
  window = new JSDOM('', { url: 'http://localhost' }).window;

  async setup() {
    await super.setup();
    // Expo replaces these with its own, made for a phone; `setUp.ts` puts them back.
    this.global.nodeGlobals = { fetch, URL, URLSearchParams };
    this.global.XMLHttpRequest = this.window.XMLHttpRequest;
    this.global.setTimeout = (...args) => this.remember(setTimeout(...args));
    this.global.setInterval = (...args) => this.remember(setInterval(...args));
  }

  remember(timer) {
    this.timers.push(timer);
    return timer;
  }

  /** Timers end with the app. React Query's would otherwise keep Jest waiting for minutes. */
  async teardown() {
    this.timers.forEach(clearTimeout);
    this.window.close();
    await super.teardown();
  }
};
