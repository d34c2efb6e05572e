export const DEFAULT_DATABASE_URL = 'postgres://postgres:postgres@localhost:5432/sayso_dev';

/** Expo then starts without internet: no account lookup, version check or telemetry. */
export const OFFLINE_EXPO_ENVIRONMENT = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
