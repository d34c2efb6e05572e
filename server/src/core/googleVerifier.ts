export interface GoogleIdentity {
  /** The `sub` claim. Unlike the email, it never changes or passes to another person. */
  subject: string;
  email: string;
  name: string | null;
  /** True when Google hosts the mailbox, so the token proves who owns `email` today. */
  isEmailAuthoritative: boolean;
}

export interface GoogleVerifier {
  /** Resolves to null for an invalid `idToken`. Rejects when the signing keys are unavailable. */
  verifyIdToken(idToken: string): Promise<GoogleIdentity | null>;
}
