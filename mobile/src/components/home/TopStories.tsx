import { useLinkTo } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useTopArticles } from '../../hooks/useArticles';
import { LeadStoryCard } from '../news/LeadStoryCard';
import { StoryCard } from '../news/StoryCard';
import { StoryListSkeleton } from '../news/StoryListSkeleton';
import { QueryState } from '../query/QueryState';
import { SectionHeader } from '../ui/SectionHeader';

const STORY_COUNT = 3;

export function TopStories(): ReactElement {
  const { t } = useTranslation('home');
  const linkTo = useLinkTo();
  const resource = useTopArticles();

  return (
    <>
      <SectionHeader
        title={t('stories.title')}
        action={{ label: t('stories.action'), onPress: () => linkTo('/news') }}
      />
      <QueryState
        variant="block"
        resource={resource}
        skeleton={<StoryListSkeleton rowCount={STORY_COUNT - 1} />}
        errorTitle={t('stories.loadFailed')}
        empty={{ icon: 'newspaper-outline', title: t('stories.empty') }}
      >
        {(articles) =>
          articles.slice(0, STORY_COUNT).map((article, index) => {
            const Story = index === 0 ? LeadStoryCard : StoryCard;
            return <Story key={article.id} article={article} />;
          })
        }
      </QueryState>
    </>
  );
}
