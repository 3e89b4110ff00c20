import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';

import type { DailyInfo } from '../../api/generated/models';
import type { Resource } from '../../api/resource';
import { useFormatter } from '../../hooks/useFormatter';
import { QueryState } from '../query/QueryState';
import { AppText } from '../ui/AppText';
import { RowGroup } from '../ui/RowGroup';
import { SectionHeader } from '../ui/SectionHeader';
import { Skeleton } from '../ui/Skeleton';
import { SkeletonGroup } from '../ui/SkeletonGroup';
import { useIsTextLarge } from '../ui/useIsNarrow';

const PREVIEW_WORD_COUNT = 4;

export function PastWordsSection({ resource }: { resource: Resource<DailyInfo[]> }): ReactElement {
  const { t } = useTranslation('today');
  const { formatDate } = useFormatter();
  const navigation = useNavigation();
  const layoutClasses = useIsTextLarge() ? 'items-start' : 'flex-row items-center gap-3';

  function renderWord({ date, word, meaning }: DailyInfo): ReactElement {
    return (
      <Pressable
        key={date}
        role="button"
        className={`min-h-11 px-4 py-3 active:bg-muted ${layoutClasses}`}
        onPress={() => navigation.navigate('WordArchive', { query: word })}
      >
        <AppText variant="cardTitle">{word}</AppText>
        <AppText variant="caption" color="secondary" numberOfLines={2} className="shrink grow">
          {meaning}
        </AppText>
        <AppText variant="caption" color="secondary" className="shrink-0">
          {formatDate(date, 'dayMonth')}
        </AppText>
      </Pressable>
    );
  }

  return (
    <>
      <SectionHeader
        title={t('pastWords')}
        action={{ label: t('archive.action'), onPress: () => navigation.navigate('WordArchive') }}
      />
      <QueryState
        variant="block"
        resource={resource}
        errorTitle={t('archive.loadFailed')}
        empty={{ icon: 'book-outline', title: t('archive.empty.title') }}
        skeleton={
          <SkeletonGroup>
            <Skeleton className="h-44 rounded-3xl" />
          </SkeletonGroup>
        }
      >
        {(words) => <RowGroup>{words.slice(0, PREVIEW_WORD_COUNT).map(renderWord)}</RowGroup>}
      </QueryState>
    </>
  );
}
