import { buildDailyInfo } from '../testing/builders';
import { indexWords } from './words';

test.each([
  ['the same meaning', 'in vain', 1],
  ['another meaning', 'upstream', 2],
])(
  'a word repeated with %s (%s) gives an entry count of %d',
  (_description, meaning, expectedCount) => {
    const days = [buildDailyInfo({ meaning: 'in vain' }), buildDailyInfo({ meaning })];

    expect(indexWords(days)).toHaveLength(expectedCount);
  },
);
