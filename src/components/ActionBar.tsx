import clsx from 'clsx';
import type {PropsWithChildren} from 'react';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {SHADOWS} from '@/theme/tokens';

interface ActionBarProps extends PropsWithChildren {
  /** Drops the shadow where no content scrolls under the bar. */
  isFlat?: boolean;
}

/** The bar at the bottom edge that holds a screen's main buttons. */
export function ActionBar({isFlat = false, children}: ActionBarProps) {
  const insets = useSafeAreaInsets();
  return (
    <View
      // The shadow is invisible on a dark surface.
      className={clsx(
        'border-t bg-surface',
        isFlat ? 'border-surface' : 'border-divider',
      )}
      style={[!isFlat && SHADOWS.bar, {paddingBottom: insets.bottom}]}>
      <View className="gap-2 px-gutter py-3">{children}</View>
    </View>
  );
}
