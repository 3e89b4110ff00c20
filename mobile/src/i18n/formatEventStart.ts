import type { EventStart } from '../domain/events';
import { createFormatter } from './formatter';
import { i18n } from './i18n';
import type { Language } from './language';

/** "Saturday, 3 July at 21:00", or "Saturday, 3 July, all day" */
export function formatEventStart({ startsAt, isAllDay }: EventStart, language: Language): string {
  const { formatDate, formatTime } = createFormatter(language);
  const t = i18n.getFixedT(language, 'events');
  const date = formatDate(startsAt, 'full');
  return isAllDay
    ? t('dateAllDay', { date })
    : t('dateAtTime', { date, time: formatTime(startsAt) });
}
