import {useColorScheme} from 'react-native';

import {COLORS, type ColorSchemeName, type ThemeColors} from './tokens';

export function useColorSchemeName(): ColorSchemeName {
  return useColorScheme() === 'dark' ? 'dark' : 'light';
}

/** For props that take a colour value. Views use Tailwind classes. */
export function useThemeColors(): ThemeColors {
  return COLORS[useColorSchemeName()];
}
