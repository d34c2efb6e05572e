const { getSentryExpoConfig } = require('@sentry/react-native/metro');
const { withNativeWind } = require('nativewind/metro');

// Expo's default configuration, plus the debug ids that match a crash report to its source map.
const config = getSentryExpoConfig(__dirname, { includeWebReplay: false });

// NativeWind's default of 14 would shrink every rem-based spacing class on the phone.
module.exports = withNativeWind(config, { input: './src/global.css', inlineRem: 16 });
