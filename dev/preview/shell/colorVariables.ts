import type {CSSProperties} from 'react';

import type {ThemeColors} from '@/theme/tokens';

/** Gives the preview's own style sheets the app's colours, as `var(--surface)` and so on. */
export function toColorVariables(colors: ThemeColors): CSSProperties {
  return Object.fromEntries(
    Object.entries(colors).map(([name, color]) => [`--${name}`, color]),
  );
}
