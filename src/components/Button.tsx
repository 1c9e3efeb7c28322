import clsx from 'clsx';

import type {ColorName} from '@/theme/tokens';

import {Icon, type IconGlyph} from './Icon';
import {Spinner} from './Spinner';
import {Text} from './Text';
import {TouchTarget} from './TouchTarget';

const VARIANTS = {
  primary: {background: 'bg-primary', foreground: 'on-primary'},
  secondary: {background: 'bg-primary-soft', foreground: 'primary'},
  neutral: {background: 'bg-surface-muted', foreground: 'text'},
  destructive: {background: 'bg-negative', foreground: 'surface'},
  destructiveSecondary: {
    background: 'bg-negative-soft',
    foreground: 'negative',
  },
  text: {background: 'bg-transparent', foreground: 'primary'},
  destructiveText: {background: 'bg-transparent', foreground: 'negative'},
} satisfies Record<string, {background: string; foreground: ColorName}>;

export type ButtonVariant = keyof typeof VARIANTS;

interface ButtonProps {
  title: string;
  /** Distinguishes repeated buttons. It must start with `title`. */
  label?: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: IconGlyph;
  isCompact?: boolean;
  isDisabled?: boolean;
  isLoading?: boolean;
  className?: string;
}

export function Button({
  title,
  label = title,
  onPress,
  variant = 'primary',
  icon,
  isCompact = false,
  isDisabled = false,
  isLoading = false,
  className,
}: ButtonProps) {
  const {background, foreground} = VARIANTS[variant];
  return (
    <TouchTarget
      label={label}
      onPress={onPress}
      disabled={isDisabled || isLoading}
      aria-busy={isLoading}
      className={clsx(
        'flex-row items-center justify-center gap-2 rounded-button px-3',
        isCompact ? 'py-2' : 'py-3.5',
        background,
        isDisabled ? 'opacity-40' : 'opacity-100',
        className,
      )}>
      {isLoading && <Spinner color={foreground} />}
      {icon && !isLoading && <Icon glyph={icon} size={20} color={foreground} />}
      <Text
        size={isCompact ? 'label' : 'body'}
        weight="semibold"
        color={foreground}
        className="shrink text-center">
        {title}
      </Text>
    </TouchTarget>
  );
}
