import type pg from 'pg';
import type {Logger} from 'pino';
import type {Mailer} from './mail/mailer';
import type {StoreClients} from './plans/stores/types';
import type {DocumentReader} from './reader/types';

/** A self-hosted, OpenAI-compatible chat endpoint. */
export interface ChatEndpoint {
  baseUrl: string;
  model: string;
  apiKey?: string;
  timeoutMs: number;
}

/** Every dependency of the backend. Its entry point supplies them. */
export interface BackendContext {
  pool: pg.Pool;
  mailer: Mailer;
  reader: DocumentReader;
  stores: StoreClients;
  /** The only users to whom a sandbox or test purchase, which is free, grants a tier. */
  storeTesterEmails: readonly string[];
  logger: Logger;
  getNow: () => Date;
  /** 32 bytes; the root key for secrets stored in the database. */
  secretKey: Buffer;
  trustedProxyCount: number;
  chatEndpoint?: ChatEndpoint;
}
