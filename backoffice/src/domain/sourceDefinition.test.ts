import { expect, test } from 'vitest';

import { BLANK_OPTIONS, sourceFormSchema } from './sourceDefinition';

test('sourceFormSchema omits blank options', () => {
  const { options } = sourceFormSchema.parse({
    recordType: 'articles',
    format: 'rss',
    url: 'https://example.com/feed',
    options: { ...BLANK_OPTIONS, breaking_tag: 'Έκτακτο' },
  });

  expect(options).toEqual({ breaking_tag: 'Έκτακτο' });
});
