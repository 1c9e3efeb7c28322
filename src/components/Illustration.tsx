import {View} from 'react-native';
import Svg, {Circle, Path, Rect} from 'react-native-svg';

import {useThemeColors} from '@/theme/useTheme';

import {Icon, type IconGlyph} from './Icon';

/** A street with an open archway. The glyph inside the arch names the subject. */
export function Illustration({glyph}: {glyph: IconGlyph}) {
  const colors = useThemeColors();
  return (
    <View aria-hidden className="h-[132px] w-[200px]">
      <Svg width={200} height={132} viewBox="0 0 200 132">
        <Circle cx={158} cy={24} r={11} fill={colors.badge} />
        <Path
          d="M14 122V62l24-16 24 16v60zM138 122V58h40a6 6 0 0 1 6 6v58z"
          fill={colors['surface-muted']}
        />
        <Path
          d="M25 72h9v12h-9zM25 94h9v12h-9zM160 70h12v10h-12z"
          fill={colors.divider}
        />
        <Path
          d="M52 122V56a48 48 0 0 1 96 0v66z"
          fill={colors['primary-soft']}
        />
        <Path
          d="M68 122V58a32 32 0 0 1 64 0v64"
          fill={colors.surface}
          stroke={colors.primary}
          strokeWidth={3}
        />
        <Rect x={171} y={104} width={3} height={18} fill={colors.positive} />
        <Circle cx={172.5} cy={99} r={11} fill={colors.positive} />
        <Path
          d="M4 122h192"
          stroke={colors.divider}
          strokeWidth={3}
          strokeLinecap="round"
        />
      </Svg>
      <View className="absolute inset-x-0 top-[58px] items-center">
        <Icon glyph={glyph} size={34} color="primary" strokeWidth={1.8} />
      </View>
    </View>
  );
}
