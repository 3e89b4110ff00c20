import { useLinkTo } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SavedStoryRow } from '../components/news/SavedStoryRow';
import { AppText } from '../components/ui/AppText';
import { EmptyState } from '../components/ui/EmptyState';
import { ListGap } from '../components/ui/ListGap';
import { Screen } from '../components/ui/Screen';
import { StackHeader } from '../components/ui/StackHeader';
import { useContentPadding } from '../components/ui/useContentPadding';
import { MAX_SAVED_ARTICLE_COUNT } from '../domain/savedArticle';
import { useSavedArticlesStore } from '../store/savedArticlesStore';

export function SavedArticlesScreen(): ReactElement {
  const { t } = useTranslation('news');
  const linkTo = useLinkTo();
  const contentPadding = useContentPadding();
  const articles = useSavedArticlesStore((state) => state.articles);

  return (
    <Screen>
      <StackHeader title={t('saved.title')} />
      {articles.length === 0 ? (
        <EmptyState
          icon="bookmark-outline"
          title={t('saved.emptyTitle')}
          message={t('saved.emptyMessage')}
          action={{ label: t('browse'), onPress: () => linkTo('/news') }}
        />
      ) : (
        <FlashList
          data={articles}
          // The key keeps a row that was swiped open from being reused for another article.
          renderItem={({ item }) => <SavedStoryRow key={item.articleId} savedArticle={item} />}
          keyExtractor={(article) => article.articleId}
          // With anchoring, Undo would restore the first row above the visible area.
          maintainVisibleContentPosition={{ disabled: true }}
          ItemSeparatorComponent={ListGap}
          ListFooterComponent={
            <AppText variant="caption" color="secondary" className="pt-4 text-center">
              {t('saved.total', { articleCount: articles.length, limit: MAX_SAVED_ARTICLE_COUNT })}
            </AppText>
          }
          contentContainerStyle={contentPadding}
        />
      )}
    </Screen>
  );
}
