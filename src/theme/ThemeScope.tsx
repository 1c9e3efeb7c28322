import {vars} from 'nativewind';
import type {PropsWithChildren} from 'react';
import {View} from 'react-native';

import {COLORS} from './tokens';
import {useColorSchemeName} from './useTheme';

const COLOR_VARIABLES = {light: vars(COLORS.light), dark: vars(COLORS.dark)};

/** Defines the colour variables that Tailwind classes read. Each `Modal` needs its own. */
export function ThemeScope({children}: PropsWithChildren) {
  const colorScheme = useColorSchemeName();
  return (
    <View className="flex-1" style={COLOR_VARIABLES[colorScheme]}>
      {children}
    </View>
  );
}
