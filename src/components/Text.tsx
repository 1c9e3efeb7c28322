import clsx from 'clsx';
import type {ComponentPropsWithRef} from 'react';
import {Text as NativeText} from 'react-native';

import type {ColorName, FONT_FAMILIES, TEXT_SIZES} from '@/theme/tokens';
import {useThemeColors} from '@/theme/useTheme';

export type TextSize = keyof typeof TEXT_SIZES;
type TextWeight = keyof typeof FONT_FAMILIES;

const SIZE_CLASSES: Record<TextSize, string> = {
  title: 'text-title',
  heading: 'text-heading',
  subheading: 'text-subheading',
  body: 'text-body',
  label: 'text-label',
  caption: 'text-caption',
};

const WEIGHT_CLASSES: Record<TextWeight, string> = {
  regular: 'font-regular',
  medium: 'font-medium',
  semibold: 'font-semibold',
  bold: 'font-bold',
};

export interface TextProps extends Omit<
  ComponentPropsWithRef<typeof NativeText>,
  'style'
> {
  size?: TextSize;
  weight?: TextWeight;
  color?: ColorName;
}

export function Text({
  size = 'body',
  weight = 'regular',
  color = 'text',
  className,
  ...textProps
}: TextProps) {
  const colors = useThemeColors();
  return (
    <NativeText
      className={clsx(SIZE_CLASSES[size], WEIGHT_CLASSES[weight], className)}
      style={{color: colors[color]}}
      {...textProps}
    />
  );
}
