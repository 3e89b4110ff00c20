import { useDeferredValue, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView } from 'react-native';

import { SearchResults } from '../components/search/SearchResults';
import { Screen } from '../components/ui/Screen';
import { SearchField } from '../components/ui/SearchField';
import { StackHeader } from '../components/ui/StackHeader';

export function SearchScreen(): ReactElement {
  const { t } = useTranslation('search');
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query);

  return (
    <Screen>
      <StackHeader title={t('title')} />
      <SearchField
        autoFocus
        className="mx-5 mb-2"
        placeholder={t('placeholder')}
        value={query}
        onChangeText={setQuery}
      />
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
        <SearchResults query={deferredQuery} />
      </KeyboardAvoidingView>
    </Screen>
  );
}
