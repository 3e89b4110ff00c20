import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import type { DailyInfo, Event } from '../../api/generated/models';
import { joinDetails } from '../../domain/details';
import type { Story } from '../../domain/savedArticle';
import { useIslandDate } from '../../hooks/useClock';
import { useFormatter } from '../../hooks/useFormatter';
import { StoryCard } from '../news/StoryCard';
import { Card } from '../ui/Card';
import { Row } from '../ui/Row';
import { SectionLabel } from '../ui/SectionLabel';
import { SearchSnippet } from './SearchSnippet';

export type SearchResult = { key: string } & (
  | { type: 'heading'; title: string }
  | { type: 'story'; story: Story }
  | { type: 'event'; event: Event }
  | { type: 'word'; dailyInfo: DailyInfo }
);

function EventResult({ event }: { event: Event }): ReactElement {
  const navigation = useNavigation();
  const { formatDayAndTime, formatRelativeDay } = useFormatter();
  const today = useIslandDate();
  const formatStart = event.isAllDay ? formatRelativeDay : formatDayAndTime;

  return (
    <Card radius="list">
      <Row
        icon="calendar"
        tone="accent"
        title={event.title}
        subtitle={joinDetails(formatStart(event.startsAt, today, 'weekdayDayMonth'), event.venue)}
        onPress={() => navigation.navigate('Event', { id: event.id })}
      />
    </Card>
  );
}

function WordResult({
  dailyInfo: { date, word, meaning },
}: {
  dailyInfo: DailyInfo;
}): ReactElement {
  const navigation = useNavigation();
  const today = useIslandDate();

  function openWord(): void {
    if (date === today) {
      navigation.navigate('Today');
    } else {
      navigation.navigate('WordArchive', { query: word });
    }
  }

  return (
    <Card radius="list">
      <Row icon="book" tone="success" title={word} subtitle={meaning} onPress={openWord} />
    </Card>
  );
}

interface SearchResultRowProps {
  result: SearchResult;
  terms: string[];
}

export function SearchResultRow({ result, terms }: SearchResultRowProps): ReactElement {
  switch (result.type) {
    case 'heading':
      return <SectionLabel>{result.title}</SectionLabel>;
    case 'story':
      return (
        <StoryCard article={result.story}>
          <SearchSnippet bodyHtml={result.story.bodyHtml} terms={terms} />
        </StoryCard>
      );
    case 'event':
      return <EventResult event={result.event} />;
    case 'word':
      return <WordResult dailyInfo={result.dailyInfo} />;
  }
}
