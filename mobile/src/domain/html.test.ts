import { estimateReadingMinutes, extractText } from './html';

test('extractText separates blocks', () => {
  expect(extractText('<p>One</p><ul><li>two</li><li>three</li></ul>')).toBe('One two three');
});

test('extractText keeps a word that an inline tag divides', () => {
  expect(extractText('<p><strong>A</strong>rgostoli</p>')).toBe('Argostoli');
});

test('extractText decodes each entity once', () => {
  expect(extractText('<p>Fish&nbsp;&amp; chips &amp;lt;</p>')).toBe('Fish & chips &lt;');
});

test.each([
  [0, 1],
  [200, 1],
  [201, 2],
])('estimateReadingMinutes gives %d words %d min', (wordCount, expectedMinutes) => {
  expect(estimateReadingMinutes(`<p>${'word '.repeat(wordCount)}</p>`)).toBe(expectedMinutes);
});
