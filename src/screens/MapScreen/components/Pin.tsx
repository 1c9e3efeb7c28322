import {memo} from 'react';
import {View} from 'react-native';

import {Icon, type IconGlyph} from '@/components/Icon';
import type {SuitabilityMark} from '@/features/suitability/evaluateSuitability';
import {SHADOWS} from '@/theme/tokens';

import {PinMark} from './PinMark';

/** In dp. `frame` contains the corner marks, because Android clips a marker's overflow. */
const DIMENSIONS = {
  regular: {frame: 48, disc: 36, glyph: 18, mark: 20},
  selected: {frame: 68, disc: 52, glyph: 26, mark: 28},
};

export function getPinDimensions(
  isSelected: boolean,
): typeof DIMENSIONS.regular {
  return isSelected ? DIMENSIONS.selected : DIMENSIONS.regular;
}

interface PinProps {
  glyph: IconGlyph;
  hasBadge: boolean;
  mark: SuitabilityMark | null;
  isSelected: boolean;
}

/** Every prop compares by identity across responses, so an unchanged pin never re-renders. */
export const Pin = memo(function PinContent({
  glyph,
  hasBadge,
  mark,
  isSelected,
}: PinProps) {
  const dimensions = getPinDimensions(isSelected);
  const {frame, disc} = dimensions;
  return (
    <View
      className="items-center justify-center"
      style={{width: frame, height: frame}}>
      {isSelected && (
        <View className="absolute inset-0.5 rounded-full bg-pin opacity-25" />
      )}
      <View
        className="items-center justify-center rounded-full border-2 border-on-pin bg-pin"
        style={[SHADOWS.pin, {width: disc, height: disc}]}>
        <Icon glyph={glyph} size={dimensions.glyph} color="on-pin" />
      </View>
      {hasBadge && (
        <PinMark
          type="badge"
          size={dimensions.mark}
          className="absolute left-0 top-0"
        />
      )}
      {mark && (
        <PinMark
          type={mark}
          size={dimensions.mark}
          className="absolute right-0 top-0"
        />
      )}
    </View>
  );
});
