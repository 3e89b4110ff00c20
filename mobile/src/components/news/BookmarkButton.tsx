import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { createSavedArticle, type Story } from '../../domain/savedArticle';
import { useBookmarkActions } from '../../hooks/useBookmarkActions';
import { getCorrectedTime } from '../../services/clock';
import { triggerHaptic } from '../../services/haptics';
import { useSavedArticle } from '../../store/savedArticlesStore';
import { IconButton } from '../ui/IconButton';

const APPEARANCES = {
  header: { tone: 'control', iconSize: 22, idleColor: 'foreground', savedColor: 'primaryText' },
  card: { tone: 'plain', iconSize: 20, idleColor: 'secondary', savedColor: 'primaryText' },
  photo: { tone: 'plain', iconSize: 20, idleColor: 'white', savedColor: 'white' },
} as const;

interface BookmarkButtonProps {
  article: Story;
  surface: keyof typeof APPEARANCES;
  className?: string;
}

export function BookmarkButton({ article, surface, className }: BookmarkButtonProps): ReactElement {
  const { t } = useTranslation('news');
  const savedArticle = useSavedArticle(article.id);
  const { addBookmark, removeBookmark } = useBookmarkActions();
  const { tone, iconSize, idleColor, savedColor } = APPEARANCES[surface];

  function toggleBookmark(): void {
    triggerHaptic();
    if (savedArticle) {
      void removeBookmark(savedArticle);
    } else {
      void addBookmark(createSavedArticle(article, getCorrectedTime()));
    }
  }

  return (
    <IconButton
      icon={savedArticle ? 'bookmark' : 'bookmark-outline'}
      aria-label={t(savedArticle ? 'saved.remove' : 'saved.add', { title: article.title })}
      tone={tone}
      color={savedArticle ? savedColor : idleColor}
      iconSize={iconSize}
      className={className}
      onPress={toggleBookmark}
    />
  );
}
