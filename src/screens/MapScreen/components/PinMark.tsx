import clsx from 'clsx';
import Award from 'lucide-react-native/icons/award';
import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import {View} from 'react-native';
import Svg, {Path} from 'react-native-svg';

import {Icon} from '@/components/Icon';
import type {SuitabilityMark} from '@/features/suitability/evaluateSuitability';
import {useThemeColors} from '@/theme/useTheme';

export type PinMarkType = SuitabilityMark | 'badge';

const BACKGROUND_CLASSES: Record<PinMarkType, string> = {
  badge: 'bg-badge',
  suitable: 'bg-mark-suitable',
  needsAssistance: 'bg-mark-assistance',
  unsuitable: 'bg-mark-unsuitable',
};

interface PinMarkProps {
  type: PinMarkType;
  size: number;
  className?: string;
}

export function PinMark({type, size, className}: PinMarkProps) {
  return (
    <View
      className={clsx(
        'items-center justify-center rounded-full border-[1.5px] border-on-pin',
        BACKGROUND_CLASSES[type],
        className,
      )}
      style={{width: size, height: size}}>
      <MarkGlyph type={type} size={Math.round(size * 0.6)} />
    </View>
  );
}

function MarkGlyph({type, size}: PinMarkProps) {
  const colors = useThemeColors();
  if (type === 'badge') {
    return (
      <Icon glyph={Award} size={size} color="on-badge" strokeWidth={2.5} />
    );
  }
  if (type === 'needsAssistance') {
    // Lucide has no exclamation mark without an outline around it.
    return (
      <Svg aria-hidden width={size} height={size} viewBox="0 0 24 24">
        <Path
          d="M12 4v9M12 20v.01"
          stroke={colors['on-pin']}
          strokeWidth={4}
          strokeLinecap="round"
        />
      </Svg>
    );
  }
  const glyph = type === 'suitable' ? Check : X;
  return <Icon glyph={glyph} size={size} color="on-pin" strokeWidth={3.5} />;
}
