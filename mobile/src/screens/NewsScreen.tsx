import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CategoryChips } from '../components/news/CategoryChips';
import { StoryFeed } from '../components/news/StoryFeed';
import { StoryListSkeleton } from '../components/news/StoryListSkeleton';
import { OfflineBanner } from '../components/query/OfflineBanner';
import { QueryState } from '../components/query/QueryState';
import { IconButton } from '../components/ui/IconButton';
import { Screen } from '../components/ui/Screen';
import { TabHeader } from '../components/ui/TabHeader';
import { useArticleCategories, useArticles } from '../hooks/useArticles';
import type { TabScreenProps } from '../navigation/routes';

export function NewsScreen({ navigation }: TabScreenProps<'News'>): ReactElement {
  const { t } = useTranslation(['news', 'search']);
  const [category, setCategory] = useState<string>();
  const articles = useArticles(category);
  const categories = useArticleCategories();

  async function refreshNews(): Promise<void> {
    await Promise.all([articles.refresh(), categories.refresh()]);
  }

  return (
    <Screen>
      <TabHeader title={t('title')}>
        <IconButton
          icon="search"
          aria-label={t('search:title')}
          onPress={() => navigation.navigate('Search')}
        />
        <IconButton
          icon="bookmarks-outline"
          aria-label={t('saved.title')}
          onPress={() => navigation.navigate('SavedArticles')}
        />
      </TabHeader>
      <OfflineBanner resources={[articles]} />
      <CategoryChips resource={categories} value={category} onChange={setCategory} />
      <QueryState
        resource={{ ...articles, refresh: refreshNews }}
        skeleton={<StoryListSkeleton rowCount={4} className="px-5" />}
        errorTitle={t('loadFailed')}
        empty={{ icon: 'newspaper-outline', title: t('empty.title'), message: t('empty.message') }}
        showsOfflineBanner={false}
      >
        {() => <StoryFeed key={category} resource={articles} />}
      </QueryState>
    </Screen>
  );
}
