import * as v from 'valibot';

import { PLAYBACK_RATES } from '../../domain/playback';
import { createPersistedStore } from '../../services/storage/persistedStore';

/** Keeps the stored value far below Android's limit of 2 MB for one key. */
export const MAX_PROGRESS_COUNT = 2000;

const progressSchema = v.object({
  episodeId: v.string(),
  positionSeconds: v.number(),
  /** As the player measured it. A feed's own duration can be wrong or absent. */
  durationSeconds: v.nullable(v.number()),
  isPlayed: v.boolean(),
});

export type EpisodeProgress = v.InferOutput<typeof progressSchema>;

export const usePodcastStore = createPersistedStore({
  key: 'podcasts',
  version: 1,
  schema: v.object({
    rate: v.picklist(PLAYBACK_RATES),
    /** The most recently updated comes first. */
    progressEntries: v.array(progressSchema),
  }),
  initialState: { rate: 1, progressEntries: [] },
  isWrittenContinuously: true,
});

export function findEpisodeProgress(
  episodeId: string,
  { progressEntries } = usePodcastStore.getState(),
): EpisodeProgress | undefined {
  return progressEntries.find((entry) => entry.episodeId === episodeId);
}

export function useEpisodeProgress(episodeId: string): EpisodeProgress | undefined {
  return usePodcastStore((state) => findEpisodeProgress(episodeId, state));
}

export function updateEpisodeProgress(
  episodeId: string,
  changes: Partial<Omit<EpisodeProgress, 'episodeId'>>,
): void {
  const previousEntry = findEpisodeProgress(episodeId) ?? {
    episodeId,
    positionSeconds: 0,
    durationSeconds: null,
    isPlayed: false,
  };

  usePodcastStore.setState(({ progressEntries }) => ({
    progressEntries: [
      { ...previousEntry, ...changes },
      ...progressEntries.filter((entry) => entry !== previousEntry),
    ].slice(0, MAX_PROGRESS_COUNT),
  }));
}
