import {useIsFocused} from '@react-navigation/native';
import X from 'lucide-react-native/icons/x';
import type {PropsWithChildren, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Modal, ScrollView, StyleSheet, View} from 'react-native';
import {KeyboardAvoidingView} from 'react-native-keyboard-controller';
import {useReducedMotion} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {ThemeScope} from '@/theme/ThemeScope';

import {Heading} from './Heading';
import {IconButton} from './IconButton';

interface ModalSheetProps extends PropsWithChildren {
  title: string;
  onClose: () => void;
  /** Buttons that stay visible under the scrolling content. */
  actions?: ReactNode;
}

/**
 * Open while mounted. The system moves focus into the modal and back.
 * iOS presents one modal at a time: change a sheet's content instead of mounting a second sheet.
 */
export function ModalSheet({
  title,
  onClose,
  actions,
  children,
}: ModalSheetProps) {
  const {t} = useTranslation();
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  // A modal would cover the screen that a 401 or a link opens above this one.
  const isScreenFocused = useIsFocused();
  return (
    <Modal
      visible={isScreenFocused}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      animationType={isMotionReduced ? 'none' : 'fade'}
      onRequestClose={onClose}>
      <ThemeScope>
        <View
          aria-hidden
          className="absolute inset-0 bg-scrim"
          onStartShouldSetResponder={() => true}
          onResponderRelease={onClose}
        />
        <KeyboardAvoidingView
          behavior="padding"
          style={[styles.container, {marginTop: insets.top}]}>
          <View
            onAccessibilityEscape={onClose}
            className="mt-6 shrink rounded-t-sheet bg-surface"
            style={{paddingBottom: insets.bottom}}>
            <View className="flex-row items-start pl-gutter pr-2 pt-3">
              <Heading size="heading" className="flex-1 py-2.5">
                {title}
              </Heading>
              <IconButton icon={X} label={t('close')} onPress={onClose} />
            </View>
            <ScrollView
              tabIndex={0}
              keyboardShouldPersistTaps="handled"
              contentContainerClassName="pb-3">
              {children}
            </ScrollView>
            {actions && <View className="gap-2 px-gutter py-3">{actions}</View>}
          </View>
        </KeyboardAvoidingView>
      </ThemeScope>
    </Modal>
  );
}

const styles = StyleSheet.create({
  container: {flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none'},
});
