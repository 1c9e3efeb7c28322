import {
  type PropsWithChildren,
  type ReactNode,
  type Ref,
  useState,
} from 'react';
import {View} from 'react-native';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {GUTTER} from '@/theme/tokens';

import {ActionBar} from './ActionBar';

/** Keeps a field's counter and error visible above the keyboard. */
const FOCUSED_FIELD_MARGIN = 64;

interface ScreenScrollViewProps extends PropsWithChildren {
  ref?: Ref<KeyboardAwareScrollViewRef>;
  /** Buttons in a sticky bar, which rises with the keyboard. */
  actions?: ReactNode;
}

/** The scrolling body of a `Screen`, clear of the keyboard and the bottom safe area. */
export function ScreenScrollView({
  ref,
  actions,
  children,
}: ScreenScrollViewProps) {
  const insets = useSafeAreaInsets();
  const [actionBarHeight, setActionBarHeight] = useState(0);
  return (
    <>
      <KeyboardAwareScrollView
        ref={ref}
        bottomOffset={actionBarHeight + FOCUSED_FIELD_MARGIN}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{
          paddingBottom: GUTTER + (actions ? 0 : insets.bottom),
        }}>
        {children}
      </KeyboardAwareScrollView>
      {actions && (
        <KeyboardStickyView offset={{opened: insets.bottom}}>
          <View
            onLayout={event =>
              setActionBarHeight(event.nativeEvent.layout.height)
            }>
            <ActionBar>{actions}</ActionBar>
          </View>
        </KeyboardStickyView>
      )}
    </>
  );
}
