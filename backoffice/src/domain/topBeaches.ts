import type { Beach, BeachRank, TopBeachChoice } from '../api/generated/client';
import {
  publishTopBeachesBody,
  publishTopBeachesBodyEntriesMax,
} from '../api/generated/requestSchemas';

/** Adds the one rule that JSON Schema cannot express, so that its error lands at the repeat. */
export const topBeachesSchema = publishTopBeachesBody.superRefine(({ entries }, context) => {
  const beachIds = entries.map((entry) => entry.beachId);
  beachIds.forEach((beachId, index) => {
    if (beachIds.indexOf(beachId) < index) {
      context.addIssue({
        code: 'custom',
        path: ['entries', index, 'beachId'],
        params: { code: 'duplicate_beach' },
      });
    }
  });
});

/** Returns one choice for each rank. A rank that `entries` lacks is blank. */
export function buildChoices(entries: BeachRank[]): TopBeachChoice[] {
  return Array.from({ length: publishTopBeachesBodyEntriesMax }, (_, index) => {
    const entry = entries.find(({ rank }) => rank === index + 1);
    return { beachId: entry?.beachId ?? '', reason: entry?.reason ?? '' };
  });
}

/** A beach that only a source has ranked is not in the catalogue, but may be ranked again. */
export function listRankableBeaches(catalogue: Beach[], entries: BeachRank[]): Beach[] {
  const rankedBeaches = entries.map((entry) => ({ ...entry, id: entry.beachId }));
  const beachesById = new Map([...rankedBeaches, ...catalogue].map((beach) => [beach.id, beach]));
  return [...beachesById.values()].sort((first, second) => first.name.localeCompare(second.name));
}
