import clsx from 'clsx';
import Check from 'lucide-react-native/icons/check';
import type {Ref} from 'react';
import {View, type ViewInstance} from 'react-native';

import {SHADOWS} from '@/theme/tokens';

import {Icon, type IconGlyph} from './Icon';
import {Text} from './Text';
import {TouchTarget} from './TouchTarget';

const VARIANT_CLASSES = {
  /** Over the map. */
  floating: 'bg-surface',
  /** On a muted panel. */
  plain: 'bg-surface',
  /** On a screen or sheet. */
  muted: 'bg-surface-muted',
};

interface ChipProps {
  ref?: Ref<ViewInstance>;
  title: string;
  /** Distinguishes repeated chips. It must start with `title`. */
  label?: string;
  onPress: () => void;
  role?: 'button' | 'checkbox' | 'radio';
  isSelected?: boolean;
  icon?: IconGlyph;
  variant?: keyof typeof VARIANT_CLASSES;
}

/** A pill drawn 40 dp high inside a 48 dp target. */
export function Chip({
  ref,
  title,
  label = title,
  onPress,
  role = 'button',
  isSelected = false,
  icon,
  variant = 'muted',
}: ChipProps) {
  const isCheckable = role !== 'button';
  const glyph = isCheckable && isSelected ? Check : icon;
  const foreground = isSelected ? 'surface' : 'text';
  return (
    <TouchTarget
      ref={ref}
      label={label}
      role={role}
      aria-checked={isCheckable ? isSelected : undefined}
      onPress={onPress}
      className="max-w-full justify-center py-1">
      <View
        className={clsx(
          'min-h-10 flex-row items-center justify-center gap-1.5 rounded-full px-3.5 py-1.5',
          isSelected ? 'bg-text' : VARIANT_CLASSES[variant],
        )}
        style={variant === 'floating' ? SHADOWS.floating : undefined}>
        {glyph && <Icon glyph={glyph} size={18} color={foreground} />}
        <Text
          size="label"
          weight="medium"
          color={foreground}
          className="shrink">
          {title}
        </Text>
      </View>
    </TouchTarget>
  );
}
