import clsx from 'clsx';
import Check from 'lucide-react-native/icons/check';
import {View} from 'react-native';

import {Icon} from '../Icon';
import {Text} from '../Text';
import {TouchTarget} from '../TouchTarget';

export interface Option<Value> {
  value: Value;
  title: string;
}

interface OptionTilesProps<Value> {
  /** Names the group, and ends each tile's name: "Yes, Ramp". */
  label: string;
  options: Option<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
  /** Tiles that do not fit their share of a row wrap to the next one. */
  columnCount?: 2 | 3 | 4;
  hasError?: boolean;
}

const MIN_WIDTH_CLASSES = {
  2: 'min-w-[48%]',
  3: 'min-w-[30%]',
  4: 'min-w-[22%]',
};

export function OptionTiles<Value extends string | number | boolean | null>({
  label,
  options,
  value,
  onChange,
  columnCount = 3,
  hasError = false,
}: OptionTilesProps<Value>) {
  const unselectedClass = hasError ? 'border-negative' : 'border-divider';
  return (
    <View
      role="radiogroup"
      aria-label={label}
      className="flex-row flex-wrap gap-2">
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <View
            key={String(option.value)}
            className={clsx('max-w-full grow', MIN_WIDTH_CLASSES[columnCount])}>
            <TouchTarget
              role="radio"
              label={`${option.title}, ${label}`}
              aria-checked={isSelected}
              onPress={() => onChange(option.value)}
              className={clsx(
                'grow flex-row items-center justify-center gap-1 rounded-tile border-[1.5px] py-3',
                // The padding replaces the tick's width, so that selecting moves no tile.
                isSelected ? 'px-0.5' : 'px-3',
                isSelected ? 'border-primary bg-primary-soft' : unselectedClass,
              )}>
              {isSelected && <Icon glyph={Check} size={16} color="primary" />}
              <Text
                weight={isSelected ? 'semibold' : 'medium'}
                color={isSelected ? 'primary' : 'text'}
                className="shrink text-center">
                {option.title}
              </Text>
            </TouchTarget>
          </View>
        );
      })}
    </View>
  );
}
