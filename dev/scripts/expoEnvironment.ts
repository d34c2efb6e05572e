/** Lets Expo start without internet. */
export const EXPO_ENVIRONMENT = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  // Headless mode skips the DevTools download and mDNS, but also hides the QR code.
  EXPO_UNSTABLE_HEADLESS: process.stdout.isTTY ? '0' : '1',
};
