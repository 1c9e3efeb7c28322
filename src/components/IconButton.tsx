import clsx from 'clsx';

import {type ColorName, SHADOWS} from '@/theme/tokens';

import {Icon, type IconGlyph} from './Icon';
import {TouchTarget, type TouchTargetProps} from './TouchTarget';

const VARIANT_CLASSES = {
  plain: 'rounded-full',
  muted: 'h-[52px] w-[52px] rounded-button bg-surface-muted',
  floating: 'h-[52px] w-[52px] rounded-full bg-surface',
};

interface IconButtonProps extends Omit<TouchTargetProps, 'children' | 'style'> {
  icon: IconGlyph;
  color?: ColorName;
  isFilled?: boolean;
  /** `floating` is for buttons over the map. */
  variant?: keyof typeof VARIANT_CLASSES;
}

export function IconButton({
  icon,
  color,
  isFilled,
  variant = 'plain',
  className,
  ...targetProps
}: IconButtonProps) {
  return (
    <TouchTarget
      className={clsx(
        'items-center justify-center',
        VARIANT_CLASSES[variant],
        targetProps.disabled ? 'opacity-40' : 'opacity-100',
        className,
      )}
      style={variant === 'floating' ? SHADOWS.floating : undefined}
      {...targetProps}>
      <Icon glyph={icon} color={color} isFilled={isFilled} />
    </TouchTarget>
  );
}
