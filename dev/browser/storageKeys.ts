/** The localStorage keys of the browser fakes. Set one to put the preview into that state. */
export const STORAGE_KEYS = {
  token: 'sayso-dev.token',
  /** Any value makes the photo library answer that permission is denied. */
  denyPhotoAccess: 'sayso-dev.denyPhotoAccess',
  /** The account that the fake Google sign-in returns. */
  googleEmail: 'sayso-dev.googleEmail',
} as const;
