import clsx from 'clsx';
import {type ComponentPropsWithRef, useState} from 'react';
import {TextInput, View} from 'react-native';

import {useThemeColors} from '@/theme/useTheme';

import {Text} from '../Text';
import {FieldError} from './FieldError';
import {FieldLabel} from './FieldLabel';

interface TextFieldProps extends Omit<
  ComponentPropsWithRef<typeof TextInput>,
  'className' | 'maxLength' | 'onBlur' | 'onFocus' | 'style'
> {
  label: string;
  hint?: string;
  error?: string;
  /** Drawn under the field, such as "120 / 1,000". */
  counter?: string;
}

export function TextField({
  label,
  hint,
  error,
  counter,
  ...inputProps
}: TextFieldProps) {
  const colors = useThemeColors();
  const [isFocused, setIsFocused] = useState(false);
  const validBorderClass = isFocused
    ? 'border-primary'
    : 'border-control-border';
  return (
    <View className="gap-2">
      <FieldLabel label={label} hint={hint} />
      <TextInput
        aria-label={label}
        accessibilityHint={error ?? hint}
        placeholderTextColor={colors['text-secondary']}
        textAlignVertical={inputProps.multiline ? 'top' : 'center'}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        className={clsx(
          'rounded-field border-[1.5px] bg-surface px-4 py-3 font-regular text-body text-text',
          inputProps.multiline ? 'min-h-32' : 'min-h-14',
          error ? 'border-negative' : validBorderClass,
        )}
        {...inputProps}
      />
      {counter && (
        <Text size="caption" color="text-secondary" className="text-right">
          {counter}
        </Text>
      )}
      <FieldError message={error} />
    </View>
  );
}
