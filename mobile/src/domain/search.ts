import { normalizeText } from './text';

const SNIPPET_WORDS_BEFORE_MATCH = 3;
const SNIPPET_WORD_COUNT = 20;
const SURROUNDING_PUNCTUATION = /^["'«“‘(]+|["'»”’),.;:!?]+$/g;

/** An item with its searchable text, normalised once so that each keystroke only compares. */
export interface SearchEntry<Item> {
  item: Item;
  title: string;
  fullText: string;
}

export interface SnippetWord {
  text: string;
  isMatch: boolean;
}

export function createSearchEntry<Item>(
  item: Item,
  title: string,
  otherTexts: string[],
): SearchEntry<Item> {
  return {
    item,
    title: normalizeText(title),
    fullText: normalizeText([title, ...otherTexts].join(' ')),
  };
}

export function parseSearchTerms(query: string): string[] {
  return normalizeText(query)
    .split(/\s+/)
    .map((term) => term.replace(SURROUNDING_PUNCTUATION, ''))
    .filter(Boolean);
}

/** Returns the items that contain every term, those with more terms in their title first. */
export function searchEntries<Item>(entries: SearchEntry<Item>[], terms: string[]): Item[] {
  function countTitleMatches({ title }: SearchEntry<Item>): number {
    return terms.filter((term) => title.includes(term)).length;
  }

  return entries
    .filter(({ fullText }) => terms.every((term) => fullText.includes(term)))
    .sort((first, second) => countTitleMatches(second) - countTitleMatches(first))
    .map(({ item }) => item);
}

/** Returns the words around the first match in `text`, or none if no term occurs in it. */
export function extractSnippet(text: string, terms: string[]): SnippetWord[] {
  const matchFlags = normalizeText(text)
    .split(/\s/)
    .map((word) => terms.some((term) => word.includes(term)));
  const matchIndex = matchFlags.indexOf(true);
  if (matchIndex === -1) {
    return [];
  }

  const startIndex = Math.max(0, matchIndex - SNIPPET_WORDS_BEFORE_MATCH);
  const words = text
    .split(/\s/)
    .map((word, index) => ({ text: word, isMatch: matchFlags[index] === true }))
    .slice(startIndex, startIndex + SNIPPET_WORD_COUNT);
  return startIndex === 0 ? words : [{ text: '…', isMatch: false }, ...words];
}
