import { expect, test } from 'vitest';

import { el } from './el';
import { en } from './en';

function extractPlaceholders(translation: object) {
  return JSON.parse(JSON.stringify(translation), (_key, value) =>
    typeof value === 'string' ? (value.match(/{{.+?}}/g) ?? []).sort() : value,
  );
}

test('every Greek text has the placeholders of its English text', () => {
  expect(extractPlaceholders(el)).toEqual(extractPlaceholders(en));
});
