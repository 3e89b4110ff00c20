import { createSearchEntry, extractSnippet, parseSearchTerms, searchEntries } from './search';

function searchTitles(titles: string[], query: string) {
  const entries = titles.map((title) => createSearchEntry(title, title, []));
  return searchEntries(entries, parseSearchTerms(query));
}

test.each([
  ['case', 'Turtle nests', 'TURTLE'],
  ['Greek accents', 'Πρώιμος τρύγος', 'πρωιμος'],
  ['a diaeresis', 'Πρωτομαγιά, 1η Μαΐου', 'ΜΑΙΟΥ'],
  ['a final sigma in the text', 'Σεισμός', 'σεισμοσ'],
  ['a final sigma in the query', 'Σεισμός', 'ΣΕΙΣ'],
  ['Latin accents', 'Café opens', 'cafe'],
  ['word order', 'Airport adds flights', 'flights airport'],
  ['quotation marks', 'Ferry strike', '"ferry strike"'],
])('search ignores %s', (_difference, title, query) => {
  expect(searchTitles([title, 'Unrelated'], query)).toEqual([title]);
});

test('search requires every term', () => {
  expect(searchTitles(['Ferry strike', 'Ferry fares'], 'ferry fares')).toEqual(['Ferry fares']);
});

test('search treats pattern characters as text', () => {
  expect(searchTitles(['Ferry strike'], 'f.*y')).toEqual([]);
});

test('a match in the title precedes a match in the body', () => {
  const entries = [
    createSearchEntry('bodyMatch', 'Harbour works', ['The ferry is diverted.']),
    createSearchEntry('titleMatch', 'Ferry fares', []),
  ];

  expect(searchEntries(entries, ['ferry'])).toEqual(['titleMatch', 'bodyMatch']);
});

test('extractSnippet starts three words before the match', () => {
  const words = extractSnippet('one two three four five ferry six', ['ferry']);

  expect(words.map(({ text }) => text).join(' ')).toBe('… three four five ferry six');
});

test('extractSnippet marks the match in its original spelling', () => {
  const words = extractSnippet('Ο Τρύγος άρχισε', parseSearchTerms('τρυγος'));

  expect(words.filter(({ isMatch }) => isMatch)).toEqual([{ text: 'Τρύγος', isMatch: true }]);
});
