/** A soft background with the content color that keeps a 4.5:1 contrast on it. */
export const TONES = {
  neutral: { backgroundClassName: 'bg-inset', color: 'muted' },
  accent: { backgroundClassName: 'bg-accent-soft', color: 'accent-text' },
  success: { backgroundClassName: 'bg-success-soft', color: 'success' },
  danger: { backgroundClassName: 'bg-danger-soft', color: 'danger' },
  warning: { backgroundClassName: 'bg-warning-soft', color: 'warning' },
  personalBest: { backgroundClassName: 'bg-personal-best-soft', color: 'personal-best' },
} as const;

export type Tone = keyof typeof TONES;
