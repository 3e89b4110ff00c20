import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { memo, useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { parseSearchTerms, searchEntries } from '../../domain/search';
import { useSearchIndex } from '../../hooks/useSearchIndex';
import { AppText } from '../ui/AppText';
import { EmptyState } from '../ui/EmptyState';
import { ListGap } from '../ui/ListGap';
import { useContentPadding } from '../ui/useContentPadding';
import { SearchResultRow, type SearchResult } from './SearchResultRow';

function buildSection(title: string, results: SearchResult[]): SearchResult[] {
  return results.length === 0 ? [] : [{ key: title, type: 'heading', title }, ...results];
}

export const SearchResults = memo(function SearchResults({
  query,
}: {
  query: string;
}): ReactElement {
  const { t } = useTranslation('search');
  const contentPadding = useContentPadding();
  const listRef = useRef<FlashListRef<SearchResult>>(null);
  useEffect(() => {
    listRef.current?.scrollToTop({ animated: false });
  }, [query]);

  const index = useSearchIndex();
  const coverage = t('coverage', {
    stories: t('storyCount', { count: index.stories.length }),
    events: t('eventCount', { count: index.events.length }),
    words: t('wordCount', { count: index.words.length }),
  });

  const terms = parseSearchTerms(query);
  if (terms.length === 0) {
    return (
      <EmptyState
        icon="search-outline"
        title={t('introTitle')}
        message={`${coverage} ${t('privacy')}`}
      />
    );
  }

  const stories = searchEntries(index.stories, terms);
  const events = searchEntries(index.events, terms);
  const words = searchEntries(index.words, terms);
  const results = [
    ...buildSection(
      t('storyCount', { count: stories.length }),
      stories.map((story) => ({ key: `story:${story.id}`, type: 'story', story })),
    ),
    ...buildSection(
      t('eventCount', { count: events.length }),
      events.map((event) => ({ key: `event:${event.id}`, type: 'event', event })),
    ),
    ...buildSection(
      t('wordCount', { count: words.length }),
      words.map((dailyInfo) => ({ key: `word:${dailyInfo.date}`, type: 'word', dailyInfo })),
    ),
  ];
  if (results.length === 0) {
    return <EmptyState icon="search-outline" title={t('noResults')} message={coverage} />;
  }

  return (
    <FlashList
      ref={listRef}
      maintainVisibleContentPosition={{ disabled: true }}
      data={results}
      renderItem={({ item }) => <SearchResultRow result={item} terms={terms} />}
      keyExtractor={(result) => result.key}
      getItemType={(result) => result.type}
      ItemSeparatorComponent={ListGap}
      ListFooterComponent={
        <AppText variant="caption" color="secondary" className="px-3 pt-5 text-center">
          {coverage}
        </AppText>
      }
      contentContainerStyle={contentPadding}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
    />
  );
});
