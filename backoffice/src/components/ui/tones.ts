export const TONE_CLASSES = {
  neutral: 'bg-muted text-secondary',
  primary: 'bg-primary-fill text-primary',
  success: 'bg-success-fill text-success',
  warning: 'bg-warning-fill text-warning',
  danger: 'bg-danger-fill text-danger',
  accent: 'bg-accent-fill text-accent',
};

export type Tone = keyof typeof TONE_CLASSES;
