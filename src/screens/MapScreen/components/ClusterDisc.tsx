import {memo} from 'react';
import Svg, {Circle, Text as SvgText} from 'react-native-svg';

import {FONT_FAMILIES} from '@/theme/tokens';
import {useThemeColors} from '@/theme/useTheme';

export const CLUSTER_SIZE = 52;

const CENTER = CLUSTER_SIZE / 2;
const RING_RADIUS = 19;

/** Returns at most four characters: "12", "950", "14k", "2M". */
export function abbreviateCount(count: number): string {
  if (count < 1000) {
    return String(count);
  }
  return count < 1_000_000
    ? `${Math.floor(count / 1000)}k`
    : `${Math.floor(count / 1_000_000)}M`;
}

/** Drawn in SVG, because a marker has a fixed size that scaled text would overflow. */
export const ClusterDisc = memo(function ClusterContent({
  text,
}: {
  text: string;
}) {
  const {pin, 'on-pin': onPin} = useThemeColors();
  const fontSize = text.length > 3 ? 12 : 15;
  return (
    <Svg aria-hidden width={CLUSTER_SIZE} height={CLUSTER_SIZE}>
      <Circle
        cx={CENTER}
        cy={CENTER}
        r={CENTER - 2}
        fill={pin}
        opacity={0.18}
      />
      <Circle
        cx={CENTER}
        cy={CENTER}
        r={RING_RADIUS}
        fill={onPin}
        stroke={pin}
        strokeWidth={3}
      />
      <SvgText
        x={CENTER}
        y={CENTER + fontSize * 0.35}
        textAnchor="middle"
        fill={pin}
        fontFamily={FONT_FAMILIES.bold}
        fontSize={fontSize}>
        {text}
      </SvgText>
    </Svg>
  );
});
