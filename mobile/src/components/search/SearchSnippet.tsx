import type { ReactElement } from 'react';

import { extractText } from '../../domain/html';
import { extractSnippet } from '../../domain/search';
import { AppText } from '../ui/AppText';

interface SearchSnippetProps {
  bodyHtml: string;
  terms: string[];
}

/** The passage of a story that matched, with the matching words emphasised. */
export function SearchSnippet({ bodyHtml, terms }: SearchSnippetProps): ReactElement | null {
  const words = extractSnippet(extractText(bodyHtml), terms);
  if (words.length === 0) {
    return null;
  }
  return (
    <AppText variant="caption" color="secondary" numberOfLines={2}>
      {words.map(({ text, isMatch }, wordIndex) =>
        isMatch ? (
          <AppText key={wordIndex} variant="caption" weight="semibold">{`${text} `}</AppText>
        ) : (
          `${text} `
        ),
      )}
    </AppText>
  );
}
