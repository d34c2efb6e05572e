import { connect, createServer } from 'node:net';

import { listenOnLoopback } from '../../support/loopbackServer.js';

/** A TCP proxy in front of `targetUrl`. `url` is the same URL through the proxy. */
export async function startFaultProxy(targetUrl: string) {
  const url = new URL(targetUrl);
  const target = { host: url.hostname, port: Number(url.port || 5432) };
  let isAvailable = true;
  let lostReplyTrigger: string | undefined;

  const { host, closeConnections } = await listenOnLoopback(
    createServer((client) => {
      if (!isAvailable) return client.destroy();
      const upstream = connect(target).on('error', () => undefined);
      let isReplyLost = false;
      client.on('data', (data) => {
        if (lostReplyTrigger && data.includes(lostReplyTrigger)) {
          lostReplyTrigger = undefined;
          isReplyLost = true;
        }
        upstream.write(data);
      });
      upstream.on('data', (data) => (isReplyLost ? client.destroy() : client.write(data)));
      client.on('close', () => upstream.destroy());
      upstream.on('close', () => client.end());
    }),
  );
  url.host = host;

  return {
    url: url.href.replace(/\/$/, ''),
    cutConnections() {
      isAvailable = false;
      closeConnections();
    },
    restoreConnections() {
      isAvailable = true;
    },
    /** Delivers the next message that contains `text`, then closes instead of relaying its reply. */
    dropReplyTo(text: string) {
      lostReplyTrigger = text;
    },
  };
}
