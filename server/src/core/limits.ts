const KIB = 1024;
const MIB = 1024 * KIB;

/** Published as `x-limits` in openapi.json. Text lengths count code points. */
export const CLIENT_LIMITS = {
  titleMaxLength: 80,
  displayNameMaxLength: 40,
  emailMaxLength: 254,
  passwordMinLength: 8,
  passwordMaxLength: 128,
  codeLength: 6,
  resendCooldownSec: 60,
  phraseMinWords: 3,
  phraseMaxWords: 8,
  phraseMinLength: 12,
  phraseMaxLength: 64,
  phraseAbsoluteMaxLength: 256,
  segmentMaxCount: 30,
  textMaxLength: 5000,
  tableMaxRows: 50,
  tableCellMaxLength: 200,
  photoMaxBytes: 15 * MIB,
  videoMaxBytes: 200 * MIB,
  videoMaxDurationSec: 300,
  pdfMaxBytes: 25 * MIB,
  lifetimePresetHours: [4, 24, 72, 168],
  lifetimeMinHours: 1,
  lifetimeMaxHours: 168,
  extensionHours: [24, 72, 168],
  boardMaxLifetimeHours: 720,
  commentMaxLength: 500,
  reportTextMaxLength: 500,
  reviewNoteMaxLength: 500,
} as const;

export const LIMITS = {
  ...CLIENT_LIMITS,

  bodyMaxBytes: 16 * KIB,
  // 30 full tables of Chinese text are 3.6 MB when every character is a \u escape.
  segmentsBodyMaxBytes: 4 * MIB,
  bodyTimeoutSec: 120,
  pageSize: 20,
  longPollTimeoutSec: 25,
  cleanupIntervalSec: 300,

  lookupDeviceMaxFailures: 10,
  lookupDeviceWindowSec: 60,
  lookupNetworkMaxFailures: 60,
  lookupNetworkWindowSec: 360,
  lookupCooldownSec: 60,

  codeLifetimeMinutes: 10,
  codeMaxAttempts: 5,
  codeMaxDailyFailures: 20,
  sessionLifetimeHours: 90 * 24,

  photoMaxPixels: 100_000_000,
  uploadIdleTimeoutSec: 30,
  userMaxBytes: 5 * 1024 * MIB,
  userMaxFileCount: 1000,
  unattachedUploadLifetimeHours: 24,
} as const;
