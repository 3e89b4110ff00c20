import { expect, test } from 'vitest';

import { buildChoices, listRankableBeaches, topBeachesSchema } from './topBeaches';

const SECOND_RANK = {
  date: '2027-07-15',
  rank: 2,
  beachId: 'xi',
  name: 'Xi',
  area: 'Paliki',
  reason: 'Warm',
};

test('buildChoices leaves the missing ranks blank', () => {
  const beachIds = buildChoices([SECOND_RANK]).map((choice) => choice.beachId);

  expect(beachIds).toEqual(['', 'xi', '', '', '', '', '', '', '', '']);
});

test('topBeachesSchema reports a repeated beach at the repeat', () => {
  const entries = [...'abcdefgbij'].map((beachId) => ({ beachId, reason: '' }));

  const { error } = topBeachesSchema.safeParse({ version: 0, entries });

  expect(error?.issues.map((issue) => issue.path)).toEqual([['entries', 7, 'beachId']]);
});

test('listRankableBeaches includes a ranked beach that the catalogue lacks', () => {
  const beaches = listRankableBeaches([{ id: 'foki', name: 'Foki', area: '' }], [SECOND_RANK]);

  expect(beaches.map((beach) => beach.id)).toEqual(['foki', 'xi']);
});

test('listRankableBeaches prefers the details in the catalogue', () => {
  const catalogue = [{ id: 'xi', name: 'Xi Beach', area: '' }];

  expect(listRankableBeaches(catalogue, [SECOND_RANK])).toEqual(catalogue);
});
