import clsx from 'clsx';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {TextInput, View} from 'react-native';

import {Text} from '@/components/Text';
import {FieldError} from '@/components/form/FieldError';
import {CODE_LENGTH, normalizeCode} from '@/features/signIn/validation';

interface CodeFieldProps {
  value: string;
  onChange: (code: string) => void;
  onSubmit: () => void;
  error: string | undefined;
}

/** One invisible input over six boxes, so that paste, autofill and a screen reader see one field. */
export function CodeField({value, onChange, onSubmit, error}: CodeFieldProps) {
  const {t} = useTranslation('signIn');
  const [isFocused, setIsFocused] = useState(false);
  const activeIndex = Math.min(value.length, CODE_LENGTH - 1);

  const getBorderClass = (index: number) => {
    if (error) {
      return 'border-negative';
    }
    return isFocused && index === activeIndex
      ? 'border-primary bg-primary-soft'
      : 'border-control-border';
  };

  return (
    <View className="gap-3">
      <View>
        <View aria-hidden className="flex-row gap-2">
          {Array.from({length: CODE_LENGTH}, (_, index) => (
            <View
              key={index}
              className={clsx(
                'min-h-[60px] flex-1 items-center justify-center rounded-field border-[1.5px]',
                getBorderClass(index),
              )}>
              <Text size="title" weight="semibold">
                {value[index] ?? ' '}
              </Text>
            </View>
          ))}
        </View>
        <TextInput
          autoFocus
          caretHidden
          aria-label={t('code.label')}
          accessibilityHint={error}
          value={value}
          // The caret is invisible, so it stays after the last digit.
          selection={{start: value.length, end: value.length}}
          onChangeText={text => onChange(normalizeCode(text, value))}
          onSubmitEditing={onSubmit}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          autoComplete="one-time-code"
          inputMode="numeric"
          // iOS sends no touches to a view with an opacity of 0.01 or less.
          className="absolute inset-0 text-transparent opacity-[0.02]"
        />
      </View>
      <FieldError message={error} />
    </View>
  );
}
