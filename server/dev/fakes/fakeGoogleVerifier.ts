import type { GoogleVerifier } from '../../src/core/googleVerifier.js';

const ID_TOKEN_PATTERN = /^dev-google:([\w.+-]+@[\w.-]+)$/;

/** Accepts the ID token `dev-google:<email>` as proof of that email. */
export function createFakeGoogleVerifier(): GoogleVerifier {
  return {
    verifyIdToken(idToken) {
      const email = ID_TOKEN_PATTERN.exec(idToken)?.[1]?.toLowerCase();
      if (!email) return Promise.resolve(null);
      return Promise.resolve({ subject: email, email, name: null, isEmailAuthoritative: true });
    },
  };
}
