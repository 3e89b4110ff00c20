import { userInfo } from 'node:os';

import { Client, defaults, escapeIdentifier } from 'pg';

const CONNECTION_TIMEOUT_MS = 10_000;

// libpq's defaults, so that a URL without user or host means the same here and in the server.
defaults.user = userInfo().username;
defaults.host = process.platform === 'darwin' ? '/tmp' : '/var/run/postgresql';

export const DEV_DATABASE_URL = process.env.DATABASE_URL ?? 'postgresql:///fanari_dev';

/** The URL of another database on the server of `DEV_DATABASE_URL`. */
export function buildDatabaseUrl(databaseName: string): string {
  const url = new URL(DEV_DATABASE_URL);
  url.pathname = databaseName;
  return url.href;
}

export const MAINTENANCE_DATABASE_URL = buildDatabaseUrl('postgres');

function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

export async function queryDatabase<Row extends object>(
  databaseUrl: string,
  statement: string,
  parameters?: unknown[],
): Promise<Row[]> {
  const client = new Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  await client.connect();
  try {
    return (await client.query<Row>(statement, parameters)).rows;
  } finally {
    await client.end();
  }
}

export async function createMissingDatabase(databaseUrl: string): Promise<void> {
  const databaseName = getDatabaseName(databaseUrl);
  const matchingRows = await queryDatabase(
    MAINTENANCE_DATABASE_URL,
    'SELECT FROM pg_database WHERE datname = $1',
    [databaseName],
  );
  if (matchingRows.length === 0) {
    // The cluster's default encoding may be SQL_ASCII.
    await queryDatabase(
      MAINTENANCE_DATABASE_URL,
      `CREATE DATABASE ${escapeIdentifier(databaseName)} ENCODING 'UTF8' TEMPLATE template0`,
    );
  }
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  const identifier = escapeIdentifier(getDatabaseName(databaseUrl));
  await queryDatabase(
    MAINTENANCE_DATABASE_URL,
    `DROP DATABASE IF EXISTS ${identifier} WITH (FORCE)`,
  );
}
