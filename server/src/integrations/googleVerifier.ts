import { createRemoteJWKSet, errors, jwtVerify } from 'jose';
import { z } from 'zod';

import type { GoogleIdentity, GoogleVerifier } from '../core/googleVerifier.js';

const GOOGLE_KEYS_URL = 'https://www.googleapis.com/oauth2/v3/certs';
const GOOGLE_ISSUERS = ['https://accounts.google.com', 'accounts.google.com'];

// Any other error means that the key set could not be fetched, which says nothing of the token.
const INVALID_TOKEN_ERRORS = [
  errors.JOSEAlgNotAllowed,
  errors.JOSENotSupported,
  errors.JWKSMultipleMatchingKeys,
  errors.JWKSNoMatchingKey,
  errors.JWSInvalid,
  errors.JWSSignatureVerificationFailed,
  errors.JWTClaimValidationFailed,
  errors.JWTExpired,
  errors.JWTInvalid,
];

const claimsSchema = z.object({
  sub: z.string().min(1),
  email: z.string().toLowerCase(),
  email_verified: z.literal(true),
  name: z.string().optional(),
  hd: z.string().optional(),
});

interface GoogleVerifierOptions {
  /** The accepted audiences. With none, every token is invalid. */
  clientIds: string[];
  keysUrl?: string;
}

export function createGoogleVerifier({
  clientIds,
  keysUrl = GOOGLE_KEYS_URL,
}: GoogleVerifierOptions): GoogleVerifier {
  const keySet = createRemoteJWKSet(new URL(keysUrl));

  return {
    async verifyIdToken(idToken) {
      if (clientIds.length === 0) return null;
      try {
        const { payload } = await jwtVerify(idToken, keySet, {
          algorithms: ['RS256'],
          audience: clientIds,
          issuer: GOOGLE_ISSUERS,
          requiredClaims: ['exp'],
        });
        return parseIdentity(payload);
      } catch (error) {
        if (INVALID_TOKEN_ERRORS.some((errorClass) => error instanceof errorClass)) return null;
        throw error;
      }
    },
  };
}

function parseIdentity(payload: unknown): GoogleIdentity | null {
  const { data: claims } = claimsSchema.safeParse(payload);
  if (!claims) return null;

  return {
    subject: claims.sub,
    email: claims.email,
    name: claims.name ?? null,
    isEmailAuthoritative: claims.email.endsWith('@gmail.com') || claims.hd !== undefined,
  };
}
