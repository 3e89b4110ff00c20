import { memo, useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getIslandDate } from '../../domain/islandTime';
import { convertToStory, type SavedArticle } from '../../domain/savedArticle';
import { useBookmarkActions } from '../../hooks/useBookmarkActions';
import { useIslandDate } from '../../hooks/useClock';
import { useFormatter } from '../../hooks/useFormatter';
import { useServices } from '../../services/Services';
import { SwipeToDelete } from '../ui/SwipeToDelete';
import { StoryCard } from './StoryCard';

export const SavedStoryRow = memo(function SavedStoryRow({
  savedArticle,
}: {
  savedArticle: SavedArticle;
}): ReactElement {
  const { t } = useTranslation('news');
  const { formatRelativeDay } = useFormatter();
  const { imageStore } = useServices();
  const { removeBookmark } = useBookmarkActions();
  const today = useIslandDate();
  const story = useMemo(() => convertToStory(savedArticle), [savedArticle]);
  const savedDate = getIslandDate(savedArticle.savedAt);

  return (
    <SwipeToDelete onDelete={() => void removeBookmark(savedArticle)}>
      {(accessibilityProps) => (
        <StoryCard
          article={story}
          storedImageUri={imageStore.findUri(story.id)}
          timeLabel={
            savedDate === today ? t('saved.savedToday') : formatRelativeDay(savedDate, today)
          }
          {...accessibilityProps}
        />
      )}
    </SwipeToDelete>
  );
});
