import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {TextField} from '@/components/form/TextField';
import type {ReviewValues} from '@/features/reviewQueue/reviewValues';
import {countCodePoints} from '@/utils/text';

import {VisitDateField} from '../components/VisitDateField';
import {MAX_TEXT_LENGTH, isTextTooLong} from '../validation';

export function VisitSection() {
  const {t} = useTranslation('review');
  const {field, fieldState} = useController<ReviewValues, 'text'>({
    name: 'text',
  });
  const errorMessage = isTextTooLong(field.value)
    ? t('text.tooLong', {max: MAX_TEXT_LENGTH})
    : t('text.invalid');
  return (
    <View className="gap-4 px-gutter py-5">
      <TextField
        multiline
        label={t('text.label')}
        placeholder={t('text.placeholder')}
        value={field.value}
        onChangeText={field.onChange}
        counter={t('text.counter', {
          length: countCodePoints(field.value),
          max: MAX_TEXT_LENGTH,
        })}
        error={fieldState.error && errorMessage}
      />
      <VisitDateField />
    </View>
  );
}
