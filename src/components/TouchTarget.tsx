import clsx from 'clsx';
import type {ComponentPropsWithRef, ReactNode} from 'react';
import {
  Pressable,
  type Role,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

export interface TouchTargetProps extends Omit<
  ComponentPropsWithRef<typeof Pressable>,
  'aria-label' | 'accessibilityLabel' | 'children' | 'onLongPress' | 'style'
> {
  /** The accessible name. It starts with the visible text, for voice control. */
  label: string;
  role?: Role;
  children?: ReactNode;
  /** Not a function: NativeWind drops a function-valued `style` on a phone. */
  style?: StyleProp<ViewStyle>;
}

/** The app's only pressable: it has a role, a name, a 48 dp target and a pressed state. */
export function TouchTarget({
  label,
  role = 'button',
  className,
  ...pressableProps
}: TouchTargetProps) {
  return (
    <Pressable
      role={role}
      aria-label={label}
      className={clsx('min-h-target min-w-target active:opacity-70', className)}
      {...pressableProps}
    />
  );
}
