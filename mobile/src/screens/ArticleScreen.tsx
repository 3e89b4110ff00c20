import { useLinkTo } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ArticleReader } from '../components/article/ArticleReader';
import { ArticleSkeleton } from '../components/article/ArticleSkeleton';
import { TextSizeControl } from '../components/article/TextSizeControl';
import { BookmarkButton } from '../components/news/BookmarkButton';
import { QueryState } from '../components/query/QueryState';
import { IconButton } from '../components/ui/IconButton';
import { Screen } from '../components/ui/Screen';
import { StackHeader } from '../components/ui/StackHeader';
import { useShare } from '../hooks/useShare';
import { useStory } from '../hooks/useStory';
import type { StackScreenProps } from '../navigation/routes';

export function ArticleScreen({ route, navigation }: StackScreenProps<'Article'>): ReactElement {
  const { t } = useTranslation(['news', 'common']);
  const linkTo = useLinkTo();
  const share = useShare();
  const resource = useStory(route.params.id);
  const [isTextSizeVisible, setIsTextSizeVisible] = useState(false);
  const story = resource.data;

  return (
    <Screen>
      <StackHeader>
        {story && (
          <>
            <IconButton
              icon="text-outline"
              tone={isTextSizeVisible ? 'primarySolid' : 'control'}
              aria-label={t('article.textSize')}
              aria-expanded={isTextSizeVisible}
              onPress={() => setIsTextSizeVisible(!isTextSizeVisible)}
            />
            <BookmarkButton article={story} surface="header" />
            <IconButton
              icon="share-outline"
              aria-label={t('common:share')}
              onPress={() => share({ message: story.title, url: story.url })}
            />
          </>
        )}
      </StackHeader>
      {story && isTextSizeVisible && <TextSizeControl />}
      <QueryState
        resource={resource}
        skeleton={<ArticleSkeleton />}
        errorTitle={t('article.loadFailed')}
        withdrawn={{
          title: t('article.withdrawn'),
          message: t('article.withdrawnMessage'),
          action: { label: t('browse'), onPress: () => linkTo('/news') },
        }}
      >
        {(article) => (
          <ArticleReader
            key={article.id}
            article={article}
            onOpenArticle={(id) => navigation.push('Article', { id })}
          />
        )}
      </QueryState>
    </Screen>
  );
}
