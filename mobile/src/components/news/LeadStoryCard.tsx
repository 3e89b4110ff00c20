import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Story } from '../../domain/savedArticle';
import { AppText } from '../ui/AppText';
import { Badge } from '../ui/Badge';
import { PhotoCard } from '../ui/PhotoCard';
import { BookmarkButton } from './BookmarkButton';
import { RelativeTime } from './RelativeTime';

export const LeadStoryCard = memo(function LeadStoryCard({
  article,
}: {
  article: Story;
}): ReactElement {
  const { t } = useTranslation('news');
  const navigation = useNavigation();

  return (
    <PhotoCard
      imageUrl={article.imageUrl}
      fallbackIcon="newspaper"
      onPress={() => navigation.navigate('Article', { id: article.id })}
      overlay={
        <BookmarkButton
          article={article}
          surface="photo"
          className="absolute bottom-1.5 right-1.5"
        />
      }
    >
      {article.isBreaking && <Badge label={t('breaking')} tone="dangerSolid" />}
      <AppText variant="photoTitle" color="white" numberOfLines={4}>
        {article.title}
      </AppText>
      <AppText variant="caption" color="white" className="pr-8">
        {article.category ? `${article.category} · ` : ''}
        <RelativeTime instant={article.publishedAt} />
      </AppText>
    </PhotoCard>
  );
});
