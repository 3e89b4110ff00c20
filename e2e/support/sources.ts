import { setTimeout } from 'node:timers/promises';

import {
  getRecordKey,
  type RecordByType,
  type RecordType,
} from '@fanari/fixture-server/src/records';
import { expect } from '@playwright/test';

import { queryDatabase } from '../../dev/stack/database';
import type { ControlClient } from './controlClient';

const API_CACHE_LIFETIME_MS = 1000;

interface PollResult {
  /** Null after a successful poll. */
  error: string | null;
  skippedItems: unknown[];
}

/** Changes what the sources serve. Each change resolves once the API serves its result. */
export class Sources {
  constructor(
    private readonly control: ControlClient,
    private readonly databaseUrl: string,
  ) {}

  listRecords<Type extends RecordType>(type: Type): Promise<RecordByType[Type][]> {
    return this.control.getJson(`/sources/${type}`);
  }

  /** Adds records to the source, or updates those with the same key. */
  async publishRecords<Type extends RecordType>(
    type: Type,
    records: RecordByType[Type][],
  ): Promise<void> {
    await this.control.sendRequest('POST', `/control/records/${type}`, records);
    await this.importChanges(type);
  }

  /** Makes `records` the only ones of their type. */
  async replaceRecords<Type extends RecordType>(
    type: Type,
    records: RecordByType[Type][],
  ): Promise<void> {
    await this.control.sendRequest('PUT', `/control/records/${type}`, records);
    // The server keeps history that a source no longer lists.
    await queryDatabase(this.databaseUrl, `DELETE FROM ${type.replaceAll('-', '_')}`);
    await this.importChanges(type);
  }

  /** Removes the record from the source. The server's absence rules decide whether it is hidden. */
  async removeRecord<Type extends RecordType>(
    type: Type,
    record: RecordByType[Type],
  ): Promise<void> {
    const key = encodeURIComponent(getRecordKey(type, record));
    await this.control.sendRequest('DELETE', `/control/records/${type}/${key}`);
    await this.importChanges(type);
  }

  /** Unregisters the source, which makes its records editable in the back office. */
  async removeSource(type: RecordType): Promise<void> {
    await queryDatabase(this.databaseUrl, 'DELETE FROM sources WHERE record_type = $1', [type]);
  }

  /** Makes the sources due, and waits until the real worker has polled them. */
  async pollSources(types: RecordType[]): Promise<PollResult[]> {
    const parameters = [types, new Date()];
    const requestedSources = await queryDatabase(
      this.databaseUrl,
      'UPDATE sources SET next_poll_at = $2 WHERE record_type = ANY($1) RETURNING id',
      parameters,
    );
    const listResults = (): Promise<PollResult[]> =>
      queryDatabase(
        this.databaseUrl,
        `SELECT CASE WHEN failing_since IS NOT NULL THEN last_error END AS error,
                skipped_items AS "skippedItems"
         FROM sources
         WHERE record_type = ANY($1) AND next_poll_at > $2 AND leased_until IS NULL`,
        parameters,
      );
    await expect
      .poll(listResults, {
        message: `completed polls of ${types}`,
        intervals: [150],
        timeout: 45_000,
      })
      .toHaveLength(requestedSources.length);
    await setTimeout(API_CACHE_LIFETIME_MS);
    return listResults();
  }

  private async importChanges(type: RecordType): Promise<void> {
    expect(await this.pollSources([type])).toEqual([{ error: null, skippedItems: [] }]);
  }
}
