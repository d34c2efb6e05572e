import type { Database } from '../db/database.js';
import type { ItemChangeListener } from '../db/itemChangeListener.js';
import type { Clock } from './clock.js';
import type { GoogleVerifier } from './googleVerifier.js';
import type { Logger } from './logger.js';
import type { Mailer } from './mailer.js';
import type { MediaProcessor } from './mediaProcessor.js';
import type { MediaStorage } from './mediaStorage.js';
import type { YoutubeClient } from './youtubeClient.js';

export interface AppConfig {
  jwtKey: string;
  phraseKey: string;
  /** Express's `trust proxy`: a hop count, or the addresses and subnets of the proxies. */
  trustProxy: number | string[];
  longPollTimeoutMs: number;
  publishLimitPerHour: number;
  /** Scales the per-network limits of sign-ups, sign-ins, mail and reports; never the phrase limit. */
  networkLimitMultiplier: number;
}

/** Everything that a service may use. Entry points and tests choose the implementations. */
export interface AppContext {
  config: AppConfig;
  clock: Clock;
  logger: Logger;
  db: Database;
  itemChangeListener: ItemChangeListener;
  mailer: Mailer;
  googleVerifier: GoogleVerifier;
  mediaStorage: MediaStorage;
  mediaProcessor: MediaProcessor;
  youtubeClient: YoutubeClient;
}
