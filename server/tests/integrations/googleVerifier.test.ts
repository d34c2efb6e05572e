import { generateKeyPair, UnsecuredJWT, decodeJwt } from 'jose';
import { expect, test } from 'vitest';

import { createLocalGoogleVerifier, signIdToken } from '../support/googleKeyServer.js';

test.each(['https://accounts.google.com', 'accounts.google.com'])(
  'returns the identity in a token issued by %s',
  async (iss) => {
    const verifier = await createLocalGoogleVerifier();

    const identity = await verifier.verifyIdToken(await signIdToken({ iss }));

    expect(identity).toEqual({
      subject: '1001',
      email: 'ann@gmail.com',
      name: 'Ann Lee',
      isEmailAuthoritative: true,
    });
  },
);

test.each([
  ['another audience', { aud: 'other-client' }],
  ['another issuer', { iss: 'https://accounts.example.com' }],
  ['a past expiry', { exp: 946_684_800 }],
  ['no expiry', { exp: undefined }],
  ['an unverified email', { email_verified: false }],
  ['no email', { email: undefined }],
])('refuses a token with %s', async (_description, claims) => {
  const verifier = await createLocalGoogleVerifier();

  const identity = await verifier.verifyIdToken(await signIdToken(claims));

  expect(identity).toBeNull();
});

test('refuses a token signed with another key', async () => {
  const verifier = await createLocalGoogleVerifier();
  const { privateKey } = await generateKeyPair('RS256');

  const identity = await verifier.verifyIdToken(await signIdToken({}, privateKey));

  expect(identity).toBeNull();
});

test('refuses an unsigned token', async () => {
  const verifier = await createLocalGoogleVerifier();
  const idToken = new UnsecuredJWT(decodeJwt(await signIdToken())).encode();

  const identity = await verifier.verifyIdToken(idToken);

  expect(identity).toBeNull();
});

test('refuses text that is not a token', async () => {
  const verifier = await createLocalGoogleVerifier();

  const identity = await verifier.verifyIdToken('dev-google:ann@gmail.com');

  expect(identity).toBeNull();
});

test('refuses every token when no client id is configured', async () => {
  const verifier = await createLocalGoogleVerifier({ clientIds: [] });

  const identity = await verifier.verifyIdToken(await signIdToken());

  expect(identity).toBeNull();
});

test.each([
  [{ email: 'Ann@Gmail.com' }, true],
  [{ email: 'ann@example.com', hd: 'example.com' }, true],
  [{ email: 'ann@example.com' }, false],
  [{ email: 'ann@notgmail.com' }, false],
])('reports whether Google hosts the mailbox of %o', async (claims, expected) => {
  const verifier = await createLocalGoogleVerifier();

  const identity = await verifier.verifyIdToken(await signIdToken(claims));

  expect(identity.isEmailAuthoritative).toBe(expected);
});

test('rejects when the key server fails', async () => {
  const verifier = await createLocalGoogleVerifier({ status: 500 });

  const verification = verifier.verifyIdToken(await signIdToken());

  await expect(verification).rejects.toThrow('Expected 200 OK');
});
