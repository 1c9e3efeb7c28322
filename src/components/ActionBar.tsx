import type {PropsWithChildren} from 'react';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {SHADOWS} from '@/theme/tokens';

/** The bar at the bottom edge that holds a screen's main buttons. */
export function ActionBar({children}: PropsWithChildren) {
  const insets = useSafeAreaInsets();
  return (
    <View
      className="bg-surface"
      style={[SHADOWS.bar, {paddingBottom: insets.bottom}]}>
      <View className="gap-2 px-gutter py-3">{children}</View>
    </View>
  );
}
