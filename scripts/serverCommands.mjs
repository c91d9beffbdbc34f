// Settings and Python arguments of the server's processes, for dev, Playwright and the benchmarks.
import path from 'node:path';

export const DEV_DATABASE_URL =
  process.env.DATABASE_URL ?? 'postgresql://127.0.0.1:5432/veranda_dev';
const REDIS_URL = process.env.REDIS_URL ?? 'redis://127.0.0.1:6379/0';

export function buildServerEnvironment({ databaseUrl, dataDirectory, publicUrl, smtpPort }) {
  return {
    DATABASE_URL: databaseUrl,
    MAIL_FROM: 'Veranda <hello@example.com>',
    MEDIA_DIRECTORY: path.join(dataDirectory, 'media'),
    MESSAGE_WEBHOOK_SECRET: 'local-only-5f0c2b7e91a84d36b8e7c1a2d9f43e60',
    PUBLIC_URL: publicUrl,
    PYTHONUNBUFFERED: '1',
    REDIS_KEY_PREFIX: new URL(databaseUrl).pathname.slice(1),
    REDIS_URL,
    SECRET_KEY: 'local-only-c41e8a7d03b96f52e7d1a0b84c6f9325',
    SMTP_URL: `smtp://127.0.0.1:${smtpPort}`,
  };
}

export function buildApiArguments(host, port) {
  return `-m uvicorn dev.main:app --host ${host} --port ${port} --log-level warning --ws-per-message-deflate false --ws-ping-interval 0 --timeout-graceful-shutdown 2`.split(
    ' ',
  );
}

export const CELERY_ARGUMENTS =
  '-m celery --quiet -A dev.worker worker --concurrency 2 --loglevel warning --beat'.split(' ');

export function buildSmtpSinkArguments(port, dataDirectory) {
  return ['-m', 'dev.smtp_sink', String(port), getMailboxPath(dataDirectory)];
}

/** Returns the JSON Lines file to which the SMTP sink appends each message. */
export function getMailboxPath(dataDirectory) {
  return path.join(dataDirectory, 'mailbox.jsonl');
}
