import { FIXTURE_BUILDERS } from './fixtures';
import { createFixtureContext } from './fixtures/context';
import { getRecordKey, type RecordType } from './records';

interface Overrides {
  includesFixtures: boolean;
  /** By record key. `null` marks a removed record. */
  records: Map<string, object | null>;
}

/** What each source serves: its fixtures, overlaid with changes made through the control routes. */
export class RecordStore {
  private readonly startedAt = new Date();
  private readonly overridesByType = new Map<RecordType, Overrides>();

  constructor(private readonly publicUrl: string) {}

  listRecords(type: RecordType): object[] {
    const { includesFixtures, records } = this.getOverrides(type);
    const context = createFixtureContext(this.publicUrl, this.startedAt, new Date());
    const fixtures: object[] = includesFixtures ? FIXTURE_BUILDERS[type](context) : [];
    const fixtureEntries = fixtures.map((record) => [getRecordKey(type, record), record] as const);
    const recordByKey = new Map([...fixtureEntries, ...records]);
    return [...recordByKey.values()].filter((record) => record !== null);
  }

  upsertRecords(type: RecordType, records: object[]): void {
    for (const record of records) {
      this.getOverrides(type).records.set(getRecordKey(type, record), record);
    }
  }

  replaceRecords(type: RecordType, records: object[]): void {
    this.overridesByType.set(type, { includesFixtures: false, records: new Map() });
    this.upsertRecords(type, records);
  }

  /** Returns false if the source has no record with this key. */
  removeRecord(type: RecordType, key: string): boolean {
    const hasRecord = this.listRecords(type).some((record) => getRecordKey(type, record) === key);
    if (hasRecord) {
      this.getOverrides(type).records.set(key, null);
    }
    return hasRecord;
  }

  restoreFixtures(): void {
    this.overridesByType.clear();
  }

  private getOverrides(type: RecordType): Overrides {
    const overrides = this.overridesByType.get(type) ?? {
      includesFixtures: true,
      records: new Map(),
    };
    this.overridesByType.set(type, overrides);
    return overrides;
  }
}
