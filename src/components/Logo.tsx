import {View} from 'react-native';
import Svg, {Path, Rect} from 'react-native-svg';

import {COLORS} from '@/theme/tokens';

/** An archway with a level path through it. The colours are the same in both schemes. */
export function Logo({size}: {size: number}) {
  const {primary, badge, 'on-primary': onPrimary} = COLORS.light;
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 96 96">
        <Rect width={96} height={96} rx={22} fill={primary} />
        <Path
          d="M24 74V44a24 24 0 0 1 48 0v30H62V44a14 14 0 0 0-28 0v30z"
          fill={onPrimary}
        />
        <Path d="M45.5 50h5L58 74H38z" fill={badge} />
      </Svg>
    </View>
  );
}
