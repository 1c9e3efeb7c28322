import {useCallback} from 'react';
import {AccessibilityInfo} from 'react-native';
import Toast from 'react-native-root-toast';

import {FONT_FAMILIES, RADII} from '@/theme/tokens';
import {useThemeColors} from '@/theme/useTheme';

/** Negative positions count from the bottom edge; this one clears the action bar. */
const TOAST_POSITION = -124;

/** Returns `showToast`. A toast only repeats what the screen also shows. */
export function useToast(): (message: string) => void {
  const colors = useThemeColors();
  return useCallback(
    message => {
      AccessibilityInfo.announceForAccessibility(message);
      Toast.show(message, {
        duration: Toast.durations.LONG,
        position: TOAST_POSITION,
        shadow: false,
        opacity: 1,
        backgroundColor: colors.text,
        textColor: colors.surface,
        textStyle: {fontFamily: FONT_FAMILIES.medium},
        containerStyle: {borderRadius: RADII.sheet, paddingHorizontal: 18},
      });
    },
    [colors],
  );
}
