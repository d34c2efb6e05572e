import { EventEmitter } from 'node:events';

import pg from 'pg';

import type { Logger } from '../core/logger.js';
import { createConnectionConfig } from './database.js';

/** The triggers in the migrations notify this channel with an item id. */
const CHANNEL = 'item_changes';
const RECONNECT_DELAY_MS = 500;

interface ItemChangeEvents {
  change: [itemId: string];
  /** Notifications sent while the connection was down are lost. */
  reconnect: [];
  close: [];
}

/** Receives the item changes of every instance over LISTEN, and reconnects until it is closed. */
export class ItemChangeListener extends EventEmitter<ItemChangeEvents> {
  isClosed = false;
  private client: pg.Client | undefined;
  private reconnectTimer: NodeJS.Timeout | undefined;

  constructor(
    private readonly databaseUrl: string,
    private readonly logger: Logger,
  ) {
    super();
  }

  /** Never rejects: a failed attempt schedules the next one. */
  async connect(): Promise<void> {
    const client = new pg.Client({
      ...createConnectionConfig(this.databaseUrl),
      application_name: 'sayso-listener',
    });
    this.client = client;
    client.on('error', (error) => this.handleFailure(client, error));
    client.on('notification', ({ payload }) => payload && this.emit('change', payload));
    try {
      await client.connect();
      await client.query(`listen ${CHANNEL}`);
      this.emit('reconnect');
    } catch (error) {
      this.handleFailure(client, error);
    }
  }

  async close(): Promise<void> {
    const { client } = this;
    this.isClosed = true;
    this.client = undefined;
    clearTimeout(this.reconnectTimer);
    this.emit('close');
    await client?.end();
  }

  private handleFailure(client: pg.Client, err: unknown): void {
    // One failure can raise several errors.
    if (client !== this.client) return;
    this.logger.warn({ err }, 'Item change listener lost its database connection');
    this.client = undefined;
    void client.end();
    this.reconnectTimer = setTimeout(() => void this.connect(), RECONNECT_DELAY_MS);
  }
}
