import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {AccessDetails} from '@/api/generated/model';
import {Chip} from '@/components/Chip';
import {Text} from '@/components/Text';
import {FieldError} from '@/components/form/FieldError';
import type {
  DetailName,
  ReviewValues,
} from '@/features/reviewQueue/reviewValues';

interface DetailQuestionProps {
  name: DetailName;
  options: NonNullable<AccessDetails[DetailName]>[];
}

/** An optional follow-up. Tapping the selected chip clears it. */
export function DetailQuestion({name, options}: DetailQuestionProps) {
  const {t} = useTranslation('review');
  const {field, fieldState} = useController<ReviewValues, DetailName>({name});
  const question = t(`detail.question.${name}`);
  return (
    <View className="gap-0.5">
      <Text size="label" color="text-secondary">
        {t('detail.optional', {question})}
      </Text>
      <View
        role="radiogroup"
        aria-label={question}
        className="flex-row flex-wrap gap-x-2">
        {options.map(option => {
          const title = t(`detail.option.${option}`);
          const isSelected = option === field.value;
          return (
            <Chip
              key={String(option)}
              role="radio"
              variant="plain"
              title={title}
              label={`${title}, ${question}`}
              isSelected={isSelected}
              onPress={() => field.onChange(isSelected ? null : option)}
            />
          );
        })}
      </View>
      {name === 'entranceSteps' && (
        <Text size="caption" color="text-secondary">
          {t('detail.stepHint')}
        </Text>
      )}
      <FieldError message={fieldState.error && t('answer.invalid')} />
    </View>
  );
}
