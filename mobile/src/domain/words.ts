import type { DailyInfo } from '../api/generated/models';
import { removeDuplicates } from './collections';
import { createSearchEntry, type SearchEntry } from './search';

/** Lists each meaning of a word once: with no word scheduled, a day repeats an earlier one. */
export function indexWords(days: DailyInfo[]): SearchEntry<DailyInfo>[] {
  return removeDuplicates(days, ({ word, meaning }) => `${word} ${meaning}`)
    .filter(({ word }) => word !== '')
    .map((day) => createSearchEntry(day, day.word, [day.meaning, day.example]));
}
