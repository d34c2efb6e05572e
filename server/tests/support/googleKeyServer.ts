import { once } from 'node:events';
import { createServer } from 'node:http';

import { exportJWK, generateKeyPair, SignJWT } from 'jose';
import { onTestFinished } from 'vitest';

import { createGoogleVerifier } from '../../src/integrations/googleVerifier.js';

const keyPair = await generateKeyPair('RS256');

const VALID_CLAIMS = {
  iss: 'https://accounts.google.com',
  aud: 'ios-client',
  sub: '1001',
  email: 'ann@gmail.com',
  email_verified: true,
  name: 'Ann Lee',
  exp: 4_102_444_800,
};

export function signIdToken(claims = {}, privateKey = keyPair.privateKey) {
  return new SignJWT({ ...VALID_CLAIMS, ...claims })
    .setProtectedHeader({ alg: 'RS256', kid: 'test-key' })
    .sign(privateKey);
}

/** Returns the real verifier, pointed at a loopback server that publishes the test key. */
export async function createLocalGoogleVerifier({
  clientIds = ['android-client', 'ios-client'],
  status = 200,
} = {}) {
  const keys = [{ ...(await exportJWK(keyPair.publicKey)), kid: 'test-key', alg: 'RS256' }];
  const keyServer = createServer((_request, response) => {
    response.writeHead(status, { 'Content-Type': 'application/json' });
    response.end(JSON.stringify({ keys }));
  });
  await once(keyServer.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => void keyServer.close());
  return createGoogleVerifier({
    clientIds,
    keysUrl: `http://127.0.0.1:${keyServer.address().port}`,
  });
}
