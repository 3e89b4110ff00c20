import { expect } from '@playwright/test';

import { queryDatabase } from '../../dev/stack/database';

async function listTables(databaseUrl: string): Promise<string[]> {
  const rows = await queryDatabase<{ name: string }>(
    databaseUrl,
    "SELECT quote_ident(tablename) AS name FROM pg_tables WHERE schemaname = 'public'",
  );
  return rows.map((row) => row.name);
}

export async function saveSnapshot(databaseUrl: string): Promise<void> {
  const tables = await listTables(databaseUrl);
  const copies = tables.map((table) => `CREATE TABLE snapshot.${table} AS TABLE ${table}`);
  await queryDatabase(databaseUrl, `CREATE SCHEMA snapshot; ${copies.join('; ')}`);
}

export async function restoreSnapshot(databaseUrl: string): Promise<void> {
  const tables = await listTables(databaseUrl);
  // Foreign keys are checked at the end of a statement, so one statement needs no table order.
  const combineStatements = (buildStatement: (table: string) => string): string =>
    `WITH ${tables.map((table, index) => `step${index} AS (${buildStatement(table)})`)} SELECT`;
  const transaction = [
    `LOCK TABLE ${tables} IN EXCLUSIVE MODE NOWAIT`,
    combineStatements((table) => `DELETE FROM ${table}`),
    combineStatements(
      (table) => `INSERT INTO ${table} OVERRIDING SYSTEM VALUE TABLE snapshot.${table}`,
    ),
  ].join('; ');
  // NOWAIT fails instead of deadlocking with a periodic task, so the transaction is retried.
  await expect(() => queryDatabase(databaseUrl, transaction)).toPass({
    intervals: [100],
    timeout: 30_000,
  });
}
