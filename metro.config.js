const { getSentryExpoConfig } = require('@sentry/react-native/metro');

// Sentry's session replay for browsers would add 0.2 MB that a phone never runs.
module.exports = getSentryExpoConfig(__dirname, { includeWebReplay: false });
