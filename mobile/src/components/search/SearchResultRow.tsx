import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import type { DailyInfo, Event } from '../../api/generated/models';
import type { Story } from '../../domain/savedArticle';
import { useIslandDate } from '../../hooks/useClock';
import { EventCard } from '../events/EventCard';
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
      return <EventCard event={result.event} />;
    case 'word':
      return <WordResult dailyInfo={result.dailyInfo} />;
  }
}
