import request from 'supertest';

/** Returns a client whose requests carry the bearer token of `user`, if any. */
export function createClient(server, user?) {
  const client = request.agent(server.app);
  return user ? client.auth(user.token, { type: 'bearer' }) : client;
}

/** Sends `count` requests at once; `sendRequest` receives the index. */
export function sendInParallel(count, sendRequest) {
  return Promise.all(Array.from({ length: count }, (_, index) => sendRequest(index)));
}

/** Counts responses by error code, or by status for a success. */
export function countOutcomes(responses) {
  const counts = {};
  for (const { status, body } of responses) {
    const outcome = body.code ?? status;
    counts[outcome] = (counts[outcome] ?? 0) + 1;
  }
  return counts;
}
