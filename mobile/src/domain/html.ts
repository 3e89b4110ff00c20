const INLINE_TAG = /<\/?(a|b|em|i|mark|span|strong|u)\b[^>]*>/g;
const ANY_TAG = /<[^>]*>/g;
const WORDS_PER_MINUTE = 200;

/** The server's sanitiser writes every other character as itself. */
const CHARACTERS_BY_ENTITY: Record<string, string> = {
  '&amp;': '&',
  '&gt;': '>',
  '&lt;': '<',
  '&nbsp;': ' ',
  '&quot;': '"',
};

export function escapeHtml(text: string): string {
  return text.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

/** Returns the plain text of an article body that the server has sanitised. */
export function extractText(bodyHtml: string): string {
  return bodyHtml
    .replace(INLINE_TAG, '')
    .replace(ANY_TAG, ' ')
    .replace(/&\w+;/g, (entity) => CHARACTERS_BY_ENTITY[entity] ?? entity)
    .replace(/\s+/g, ' ')
    .trim();
}

export function estimateReadingMinutes(bodyHtml: string): number {
  return Math.ceil(extractText(bodyHtml).split(' ').length / WORDS_PER_MINUTE);
}
