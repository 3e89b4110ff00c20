import type { AlertKind } from '../../domain/topics';
import type { Tone } from '../../theme/tones';
import type { IconName } from '../ui/Icon';

export const ALERT_STYLES: Record<AlertKind, { icon: IconName; tone: Tone }> = {
  breaking: { icon: 'flash', tone: 'danger' },
  quakes: { icon: 'pulse', tone: 'warning' },
  cruise: { icon: 'boat', tone: 'primary' },
  topBeach: { icon: 'umbrella', tone: 'success' },
  eventsAll: { icon: 'calendar', tone: 'accent' },
  unknown: { icon: 'notifications', tone: 'neutral' },
};
