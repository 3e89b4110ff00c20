import { buildPodcastEpisodesEndpoint, podcastsEndpoint } from '../api/endpoints';
import type { Podcast, PodcastEpisode } from '../api/generated/models';
import type { Resource } from '../api/resource';
import { useResource } from './useResource';

export function usePodcasts(): Resource<Podcast[]> {
  return useResource(podcastsEndpoint);
}

export function usePodcastEpisodes(podcastId: string): Resource<PodcastEpisode[]> {
  return useResource(buildPodcastEpisodesEndpoint(podcastId));
}
