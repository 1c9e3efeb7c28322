import type {ColorName} from './tokens';

/** Pairs of a background class and a foreground colour with a contrast of at least 4.5. */
export const TONES = {
  neutral: {background: 'bg-surface-muted', foreground: 'text-secondary'},
  primary: {background: 'bg-primary-soft', foreground: 'primary'},
  positive: {background: 'bg-positive-soft', foreground: 'positive'},
  warning: {background: 'bg-warning-soft', foreground: 'warning'},
  negative: {background: 'bg-negative-soft', foreground: 'negative'},
  badge: {background: 'bg-badge', foreground: 'on-badge'},
} satisfies Record<string, {background: string; foreground: ColorName}>;

export type Tone = keyof typeof TONES;
