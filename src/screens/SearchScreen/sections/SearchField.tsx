import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import CircleX from 'lucide-react-native/icons/circle-x';
import type {Ref} from 'react';
import {useTranslation} from 'react-i18next';
import {
  StyleSheet,
  TextInput,
  type TextInputInstance,
  View,
} from 'react-native';

import {IconButton} from '@/components/IconButton';
import {useAppNavigation} from '@/navigation/useAppNavigation';
import {useThemeColors} from '@/theme/useTheme';

/** The server refuses a longer query. */
const MAX_QUERY_LENGTH = 200;

interface SearchFieldProps {
  ref: Ref<TextInputInstance>;
  text: string;
  onChangeText: (text: string) => void;
  onClear: () => void;
}

export function SearchField({
  ref,
  text,
  onChangeText,
  onClear,
}: SearchFieldProps) {
  const {t} = useTranslation(['search', 'common']);
  const navigation = useAppNavigation();
  const colors = useThemeColors();
  return (
    <View className="mx-4 my-2 flex-row items-center rounded-field bg-surface-muted">
      <IconButton
        icon={ArrowLeft}
        label={t('common:back')}
        onPress={() => navigation.goBack()}
      />
      <TextInput
        ref={ref}
        autoFocus
        role="searchbox"
        aria-label={t('placeholder')}
        placeholder={t('placeholder')}
        placeholderTextColor={colors['text-secondary']}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxLength={MAX_QUERY_LENGTH}
        value={text}
        onChangeText={onChangeText}
        className="min-h-[52px] min-w-0 flex-1 py-2 pr-2 font-regular text-body text-text"
        style={styles.input}
      />
      {text !== '' && (
        <IconButton
          icon={CircleX}
          color="text-secondary"
          label={t('clearText')}
          onPress={onClear}
        />
      )}
    </View>
  );
}

// The caret shows the focus.
const styles = StyleSheet.create({
  input: {outlineStyle: 'solid', outlineWidth: 0},
});
