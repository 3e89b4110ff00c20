import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef, type ListRenderItemInfo } from '@shopify/flash-list';
import { useRef, type ReactElement } from 'react';

import type { Article } from '../../api/generated/models';
import type { PagedResource } from '../../api/resource';
import { useRefreshScreen } from '../../hooks/useRefreshScreen';
import { PagingFooter } from '../query/PagingFooter';
import { ListGap } from '../ui/ListGap';
import { useContentPadding } from '../ui/useContentPadding';
import { useRefreshControl } from '../ui/useRefreshControl';
import { LeadStoryCard } from './LeadStoryCard';
import { StoryCard } from './StoryCard';

function renderStory({ item, index }: ListRenderItemInfo<Article>): ReactElement {
  return index === 0 ? <LeadStoryCard article={item} /> : <StoryCard article={item} />;
}

export function StoryFeed({ resource }: { resource: PagedResource<Article> }): ReactElement {
  const listRef = useRef<FlashListRef<Article>>(null);
  const contentPadding = useContentPadding();
  const refreshControl = useRefreshControl(useRefreshScreen());
  useScrollToTop(listRef);

  return (
    <FlashList
      ref={listRef}
      testID="story-feed"
      data={resource.data}
      renderItem={renderStory}
      keyExtractor={(article) => article.id}
      getItemType={(_article, index) => (index === 0 ? 'lead' : 'row')}
      ItemSeparatorComponent={ListGap}
      ListFooterComponent={<PagingFooter resource={resource} />}
      contentContainerStyle={contentPadding}
      // Anchoring would hide a new lead story above the screen, and follow a demoted one down.
      maintainVisibleContentPosition={{ disabled: true }}
      refreshControl={refreshControl}
      onEndReached={resource.loadMore}
      onEndReachedThreshold={1}
    />
  );
}
