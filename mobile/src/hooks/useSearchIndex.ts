import { matchQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { convertToStory } from '../domain/savedArticle';
import { useContentClient, type ContentClient } from '../services/content/ContentClient';
import { buildSearchIndex, type SearchIndex } from '../services/content/searchIndex';
import { useSavedArticlesStore } from '../store/savedArticlesStore';

/** The lists that the index is built from, as query key prefixes. */
const INDEXED_LISTS = [['articles', 'page'], ['events', 'list'], ['daily-info']];

function buildIndex(client: ContentClient): SearchIndex {
  return buildSearchIndex(client, useSavedArticlesStore.getState().articles.map(convertToStory));
}

/** Indexes the cached and saved content, and again when one of its lists finishes loading. */
export function useSearchIndex(): SearchIndex {
  const client = useContentClient();
  const [index, setIndex] = useState(() => buildIndex(client));

  useEffect(
    () =>
      client.queryClient.getQueryCache().subscribe((event) => {
        const hasLoaded = event.type === 'updated' && event.action.type === 'success';
        if (hasLoaded && INDEXED_LISTS.some((queryKey) => matchQuery({ queryKey }, event.query))) {
          setIndex(buildIndex(client));
        }
      }),
    [client],
  );

  return index;
}
