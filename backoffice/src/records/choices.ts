import { t } from 'i18next';

import { formatWeekday } from '../i18n/format';
import type { ChoiceKind } from './recordDefinition';

export interface Choice {
  value: string | number;
  label: string;
}

const WEEKDAYS_FROM_MONDAY = [1, 2, 3, 4, 5, 6, 0];

export function listChoices(kind: ChoiceKind | 'language' | 'role'): Choice[] {
  if (kind === 'weekday') {
    return WEEKDAYS_FROM_MONDAY.map((day) => ({ value: day, label: formatWeekday(day) }));
  }
  const labels: Record<string, string> = t(`choices.${kind}`, { returnObjects: true });
  return Object.entries(labels).map(([value, label]) => ({ value, label }));
}
