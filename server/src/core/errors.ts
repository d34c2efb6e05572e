export const STATUS_BY_ERROR_CODE = {
  invalid_request: 400,
  invalid_phrase: 400,
  invalid_expiry: 400,
  invalid_code: 400,
  code_expired: 400,
  unauthorized: 401,
  invalid_credentials: 401,
  invalid_google_token: 401,
  forbidden: 403,
  email_not_verified: 403,
  account_suspended: 403,
  incorrect_password: 403,
  comments_disabled: 403,
  not_found: 404,
  upload_timeout: 408,
  email_taken: 409,
  phrase_taken: 409,
  post_immutable: 409,
  version_conflict: 409,
  expiry_conflict: 409,
  extension_limit_reached: 409,
  board_not_listable: 409,
  listing_exists: 409,
  already_reviewed: 409,
  media_unavailable: 409,
  payload_too_large: 413,
  file_too_large: 413,
  quota_exceeded: 413,
  unsupported_media_type: 415,
  corrupt_file: 422,
  image_too_large: 422,
  video_too_long: 422,
  unsupported_codec: 422,
  rate_limited: 429,
  internal_error: 500,
  service_unavailable: 503,
  mail_unavailable: 503,
  storage_full: 507,
} as const;

export type ErrorCode = keyof typeof STATUS_BY_ERROR_CODE;

interface AppErrorOptions extends ErrorOptions {
  retryAfterSec?: number;
  mediaIds?: string[];
}

/** A failure reported to the client. `message` must never contain a phrase, password or token. */
export class AppError extends Error {
  override readonly name = 'AppError';
  readonly code: ErrorCode;
  readonly retryAfterSec: number | undefined;
  readonly mediaIds: string[] | undefined;

  constructor(code: ErrorCode, message: string, options: AppErrorOptions = {}) {
    super(message, options);
    this.code = code;
    this.retryAfterSec = options.retryAfterSec;
    this.mediaIds = options.mediaIds;
  }

  get status(): number {
    return STATUS_BY_ERROR_CODE[this.code];
  }
}
