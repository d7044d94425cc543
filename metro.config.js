const { getSentryExpoConfig } = require('@sentry/react-native/metro');

// Sentry's session replay for browsers would add 0.2 MB that a phone never runs.
const config = getSentryExpoConfig(__dirname, { includeWebReplay: false });

// Babel's import transform, which is React Native's default, writes 0.2 MB less than Expo's.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: false, inlineRequires: false },
});

// Without `module`, the form resolver loads as CommonJS and brings a second react-hook-form.
config.resolver.resolverMainFields = ['react-native', 'browser', 'module', 'main'];

module.exports = config;
