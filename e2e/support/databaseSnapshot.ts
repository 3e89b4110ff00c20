import { expect } from '@playwright/test';

import { queryDatabase } from '../../dev/stack/database';

interface Table {
  name: string;
  /** The quoted names of the columns that can be written, separated by commas. */
  columns: string;
}

function listTables(databaseUrl: string): Promise<Table[]> {
  return queryDatabase(
    databaseUrl,
    `SELECT quote_ident(table_name) AS name, string_agg(quote_ident(column_name), ',') AS columns
     FROM information_schema.columns
     WHERE table_schema = 'public' AND is_generated = 'NEVER'
     GROUP BY table_name`,
  );
}

export async function saveSnapshot(databaseUrl: string): Promise<void> {
  const tables = await listTables(databaseUrl);
  const copies = tables.map(({ name }) => `CREATE TABLE snapshot.${name} AS TABLE ${name}`);
  await queryDatabase(databaseUrl, `CREATE SCHEMA snapshot; ${copies.join('; ')}`);
}

export async function restoreSnapshot(databaseUrl: string): Promise<void> {
  const tables = await listTables(databaseUrl);
  // Foreign keys are checked at the end of a statement, so one statement needs no table order.
  const combineStatements = (buildStatement: (table: Table) => string): string =>
    `WITH ${tables.map((table, index) => `step${index} AS (${buildStatement(table)})`).join()} SELECT`;
  const transaction = [
    `LOCK TABLE ${tables.map(({ name }) => name).join()} IN EXCLUSIVE MODE NOWAIT`,
    combineStatements(({ name }) => `DELETE FROM ${name}`),
    combineStatements(
      ({ name, columns }) => `INSERT INTO ${name} (${columns}) OVERRIDING SYSTEM VALUE
       SELECT ${columns} FROM snapshot.${name}`,
    ),
  ].join('; ');
  // NOWAIT fails instead of deadlocking with a periodic task, so the transaction is retried.
  await expect(() => queryDatabase(databaseUrl, transaction)).toPass({
    intervals: [100],
    timeout: 15_000,
  });
}
