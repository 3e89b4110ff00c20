import { buildArticle, buildEvent, buildFlight, buildQuake } from './builders';
import { getImageUrl } from './fixtures/context';
import type { RecordByType } from './records';
import type { RecordStore } from './recordStore';

/** Moves every beach up one rank, and the former top beach to the last. */
function rotateBeachRanks(store: RecordStore): void {
  const beachRanks = store.listRecords('beach-ranks') as RecordByType['beach-ranks'][];
  const updatedAt = new Date().toISOString();
  store.upsertRecords(
    'beach-ranks',
    beachRanks.map((beach) => ({
      ...beach,
      rank: beach.rank === 1 ? 10 : beach.rank - 1,
      updatedAt,
    })),
  );
}

/** The typical publications that the control page has a button for. */
export const SCENARIOS: Record<string, (store: RecordStore, publicUrl: string) => void> = {
  'strong-quake': (store) => store.upsertRecords('quakes', [buildQuake({ magnitude: 4.3 })]),
  'breaking-story': (store, publicUrl) =>
    store.upsertRecords('articles', [
      buildArticle({
        isBreaking: true,
        priority: 100,
        imageUrl: getImageUrl(publicUrl, 'storm-01'),
      }),
    ]),
  'theatre-event': (store, publicUrl) =>
    store.upsertRecords('events', [
      buildEvent({ posterUrl: getImageUrl(publicUrl, 'theatre-01') }),
    ]),
  'top-beach': rotateBeachRanks,
  'imminent-flight': (store) => store.upsertRecords('flights', [buildFlight()]),
};
