import {View} from 'react-native';
import Svg, {Path} from 'react-native-svg';

import {useThemeColors} from '@/theme/useTheme';

const STAR_PATH =
  'M12 2.8l2.85 5.9 6.45.9-4.7 4.55 1.15 6.45L12 17.5l-5.75 3.1 1.15-6.45L2.7 9.6l6.45-.9z';
const LEFT_HALF_PATH = 'M12 2.8v14.7l-5.75 3.1 1.15-6.45L2.7 9.6l6.45-.9z';

export type StarFill = 'full' | 'half' | 'empty';

export function Star({size, fill}: {size: number; fill: StarFill}) {
  const {star} = useThemeColors();
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 24 24">
        {fill === 'half' && <Path d={LEFT_HALF_PATH} fill={star} />}
        <Path
          d={STAR_PATH}
          fill={fill === 'full' ? star : 'none'}
          stroke={star}
          strokeWidth={1.8}
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}
