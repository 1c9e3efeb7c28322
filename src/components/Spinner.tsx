import {ActivityIndicator} from 'react-native';

import type {ColorName} from '@/theme/tokens';
import {useThemeColors} from '@/theme/useTheme';

interface SpinnerProps {
  /** Omit inside a control that already reports `aria-busy`. */
  label?: string;
  color?: ColorName;
}

export function Spinner({label, color = 'primary'}: SpinnerProps) {
  const colors = useThemeColors();
  return (
    <ActivityIndicator
      color={colors[color]}
      aria-label={label}
      aria-hidden={label === undefined}
    />
  );
}
