import { setTimeout as sleep } from 'node:timers/promises';

import cors from 'cors';
import express, { type Express } from 'express';

import { createApp } from '../src/app.js';
import type { AppContext } from '../src/core/context.js';
import { runCleanup } from '../src/services/cleanup.js';
import type { RecordingMailer } from './fakes/recordingMailer.js';

const CLEANUP_RETRY_DELAY_MS = 50;

/** The production app, plus CORS for the browser preview and the routes that flow tests use. */
export function createDevApp(context: AppContext, mailer: RecordingMailer): Express {
  const app = express();
  app.disable('x-powered-by');
  app.use(cors({ exposedHeaders: ['Date', 'Retry-After'], maxAge: 600 }));

  app.get('/dev/mailbox', (request, response) => {
    const { email } = request.query;
    const code = typeof email === 'string' ? mailer.getLatestCode(email) : undefined;
    if (code) response.json({ code });
    else
      response
        .status(404)
        .json({ code: 'not_found', message: 'query.email: no code was mailed to this address' });
  });

  app.post('/dev/cleanup', async (_request, response) => {
    // A run that is already in progress may have started before the caller's changes.
    while (!(await runCleanup(context))) await sleep(CLEANUP_RETRY_DELAY_MS);
    response.status(204).end();
  });

  return app.use(createApp(context));
}
