import { useDeferredValue, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView } from 'react-native';

import { QueryState } from '../components/query/QueryState';
import { WordList } from '../components/today/WordList';
import { WordListSkeleton } from '../components/today/WordListSkeleton';
import type { EmptyStateProps } from '../components/ui/EmptyState';
import { Screen } from '../components/ui/Screen';
import { SearchField } from '../components/ui/SearchField';
import { StackHeader } from '../components/ui/StackHeader';
import { useWordSearch } from '../hooks/useWordSearch';
import type { StackScreenProps } from '../navigation/routes';

export function WordArchiveScreen({ route }: StackScreenProps<'WordArchive'>): ReactElement {
  const { t } = useTranslation('today');
  const [query, setQuery] = useState(route.params?.query ?? '');
  const deferredQuery = useDeferredValue(query.trim());
  const resource = useWordSearch(deferredQuery);

  const emptyState: EmptyStateProps = deferredQuery
    ? { icon: 'search', title: t('archive.noMatch.title'), message: t('archive.noMatch.message') }
    : {
        icon: 'book-outline',
        title: t('archive.empty.title'),
        message: t('archive.empty.message'),
      };

  return (
    <Screen>
      <StackHeader title={t('archive.title')} />
      <SearchField
        value={query}
        placeholder={t('archive.search')}
        className="mx-5 mb-3"
        onChangeText={setQuery}
      />
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
        <QueryState
          resource={resource}
          errorTitle={t('archive.loadFailed')}
          // A page that is not loaded yet may still hold a match.
          empty={resource.hasMore ? undefined : emptyState}
          skeleton={<WordListSkeleton />}
        >
          {() => <WordList key={deferredQuery} resource={resource} />}
        </QueryState>
      </KeyboardAvoidingView>
    </Screen>
  );
}
