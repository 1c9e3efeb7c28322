import type {LucideIcon} from 'lucide-react-native';
import {View} from 'react-native';

import type {ColorName} from '@/theme/tokens';
import {useThemeColors} from '@/theme/useTheme';

export type IconGlyph = LucideIcon;

interface IconProps {
  glyph: IconGlyph;
  size?: number;
  color?: ColorName;
  strokeWidth?: number;
  isFilled?: boolean;
}

/** Decorative: the text or control around it carries the meaning. */
export function Icon({
  glyph: Glyph,
  size = 22,
  color = 'text',
  strokeWidth = 2,
  isFilled = false,
}: IconProps) {
  const colors = useThemeColors();
  return (
    <View aria-hidden>
      <Glyph
        size={size}
        color={colors[color]}
        fill={isFilled ? colors[color] : 'none'}
        strokeWidth={strokeWidth}
      />
    </View>
  );
}
