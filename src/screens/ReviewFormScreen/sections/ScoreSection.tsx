import clsx from 'clsx';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Heading} from '@/components/Heading';
import {Star} from '@/components/Star';
import {SCORES} from '@/components/StarRating';
import {Text} from '@/components/Text';
import {TouchTarget} from '@/components/TouchTarget';
import {FieldError} from '@/components/form/FieldError';
import type {ReviewValues} from '@/features/reviewQueue/reviewValues';

export function ScoreSection({isEdit}: {isEdit: boolean}) {
  const {t} = useTranslation(['review', 'common']);
  const {field, fieldState} = useController<ReviewValues, 'score'>({
    name: 'score',
  });
  const selectedScore = SCORES.find(score => score === field.value);
  const unselectedClass = fieldState.invalid
    ? 'border-negative'
    : 'border-divider';
  return (
    <View className="gap-3 px-gutter pb-5 pt-1">
      <View>
        {isEdit && (
          <Text size="label" weight="semibold" color="primary">
            {t('editing')}
          </Text>
        )}
        <Heading size="heading">{t('score.title')}</Heading>
        <Text size="label" color="text-secondary">
          {t('score.hint')}
        </Text>
      </View>
      <View
        role="radiogroup"
        aria-label={t('score.title')}
        className="flex-row gap-2">
        {SCORES.map(score => (
          <TouchTarget
            key={score}
            role="radio"
            label={`${t('common:scoreOutOfFive', {score})}, ${t(`score.meaning.${score}`)}`}
            aria-checked={score === selectedScore}
            onPress={() => field.onChange(score)}
            className={clsx(
              'h-[60px] flex-1 items-center justify-center rounded-tile border-[1.5px]',
              score === selectedScore
                ? 'border-primary bg-primary-soft'
                : unselectedClass,
            )}>
            <Star size={30} fill={score <= field.value ? 'full' : 'empty'} />
          </TouchTarget>
        ))}
      </View>
      {fieldState.invalid ? (
        <FieldError message={t('score.required')} />
      ) : (
        <Text
          weight="medium"
          color={selectedScore ? 'text' : 'text-secondary'}
          className="text-center">
          {selectedScore
            ? `${selectedScore} · ${t(`score.meaning.${selectedScore}`)}`
            : t('score.prompt')}
        </Text>
      )}
    </View>
  );
}
