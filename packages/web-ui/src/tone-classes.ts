import type { Tone } from '@foyer/design-tokens';

export const TONE_CLASSES: Record<Tone, string> = {
  neutral: 'bg-surface-muted text-text-muted',
  accent: 'bg-accent-subtle text-accent',
  success: 'bg-success-subtle text-success',
  warning: 'bg-warning-subtle text-warning',
  danger: 'bg-danger-subtle text-danger',
  info: 'bg-info-subtle text-info',
};
