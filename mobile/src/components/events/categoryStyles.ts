import type { EventCategory } from '../../api/generated/models';
import type { Tone } from '../../theme/tones';
import type { IconName } from '../ui/Icon';

export const CATEGORY_STYLES: Record<EventCategory, { icon: IconName; tone: Tone }> = {
  concert: { icon: 'musical-notes', tone: 'accent' },
  theatre: { icon: 'ticket', tone: 'danger' },
  festival: { icon: 'sparkles', tone: 'warning' },
  sport: { icon: 'trophy', tone: 'success' },
  other: { icon: 'calendar', tone: 'primary' },
};
