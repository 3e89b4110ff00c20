import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Story } from '../../domain/savedArticle';
import { AppText } from '../ui/AppText';
import { Label } from '../ui/Label';
import { PressableCard } from '../ui/PressableCard';
import { RemoteImage } from '../ui/RemoteImage';
import type { DeleteAccessibilityProps } from '../ui/SwipeToDelete';
import { useIsNarrow, useIsTextLarge } from '../ui/useIsNarrow';
import { BookmarkButton } from './BookmarkButton';
import { RelativeTime } from './RelativeTime';

// The bookmark button is positioned just left of the image.
const REGULAR_CLASSES = { image: 'h-[84px] w-[84px] rounded-2xl', bookmark: 'right-[98px]' };
const NARROW_CLASSES = { image: 'h-16 w-16 rounded-xl', bookmark: 'right-[78px]' };

interface StoryCardProps extends DeleteAccessibilityProps {
  article: Story;
  /** Replaces the article's image with a copy on the device. */
  storedImageUri?: string;
  /** Replaces the time of publication. */
  timeLabel?: string;
  /** Content below the title. */
  children?: ReactNode;
}

export const StoryCard = memo(function StoryCard({
  article,
  storedImageUri,
  timeLabel,
  children,
  ...accessibilityProps
}: StoryCardProps): ReactElement {
  const { t } = useTranslation('news');
  const navigation = useNavigation();
  const imageUri = useIsTextLarge() ? null : (storedImageUri ?? article.imageUrl);
  const classes = useIsNarrow() ? NARROW_CLASSES : REGULAR_CLASSES;
  const label = article.isBreaking ? t('breaking') : article.category;

  return (
    <PressableCard
      radius="list"
      className="flex-row gap-3 p-3.5"
      onPress={() => navigation.navigate('Article', { id: article.id })}
      overlay={
        <BookmarkButton
          article={article}
          surface="card"
          className={`absolute bottom-0.5 ${imageUri ? classes.bookmark : 'right-0.5'}`}
        />
      }
      {...accessibilityProps}
    >
      <View className="flex-1 justify-between gap-2">
        <AppText variant="cardTitle" numberOfLines={4}>
          {article.title}
        </AppText>
        {children}
        <View className="flex-row flex-wrap items-center gap-x-1.5 pr-7">
          {label ? (
            <Label color={article.isBreaking ? 'dangerText' : 'primaryText'} numberOfLines={1}>
              {label}
            </Label>
          ) : null}
          <AppText variant="caption" color="secondary">
            {timeLabel ?? <RelativeTime instant={article.publishedAt} />}
          </AppText>
        </View>
      </View>
      {imageUri ? (
        <RemoteImage url={imageUri} fallbackIcon="newspaper-outline" className={classes.image} />
      ) : null}
    </PressableCard>
  );
});
