import path from 'node:path';

export interface LocalAddresses {
  databaseUrl: string;
  dataDirectory: string;
  apiPort: number;
  smtpPort: number;
  processorPort: number;
}

export const LOOPBACK_HOST = '127.0.0.1';

/** Server settings that point the real adapters at the stand-ins. */
export const createLocalEnvironment = (addresses: LocalAddresses): Record<string, string> => ({
  DATABASE_URL: addresses.databaseUrl,
  PORT: String(addresses.apiPort),
  PUBLIC_URL: `http://localhost:${addresses.apiPort}`,
  SECRET_KEY: 'local-secret-key-for-development-only',
  LAUNCH_STATES: 'TX,FL,GA,CA,NC',
  MEDIA_DIRECTORY: path.join(addresses.dataDirectory, 'media'),
  SMTP_URL: `smtp://${LOOPBACK_HOST}:${addresses.smtpPort}`,
  MAIL_FROM: 'Repside <hello@repside.example>',
  SUPPORT_EMAIL: 'support@repside.example',
  CARD_PROCESSOR_URL: `http://${LOOPBACK_HOST}:${addresses.processorPort}`,
  CARD_PROCESSOR_KEY: 'local_processor_key',
  CARD_PROCESSOR_WEBHOOK_SECRET: 'local_webhook_secret',
  CARD_PROCESSOR_ACCOUNT_WEBHOOK_SECRET: 'local_account_webhook_secret',
  MAX_WRITES_PER_MINUTE: '100000',
  LOG_LEVEL: process.env.LOG_LEVEL ?? 'error',
});
