import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Answer, type Feature} from '@/api/generated/model';
import {FieldError} from '@/components/form/FieldError';
import {FieldLabel} from '@/components/form/FieldLabel';
import {OptionTiles} from '@/components/form/OptionTiles';
import {
  DETAIL_NAMES,
  FEATURE_BY_DETAIL,
  type ReviewValues,
  listDetailOptions,
} from '@/features/reviewQueue/reviewValues';

import {DetailQuestion} from './DetailQuestion';

export function FeatureQuestion({feature}: {feature: Feature}) {
  const {t} = useTranslation(['review', 'place']);
  const {field, fieldState} = useController<ReviewValues, Feature>({
    name: feature,
  });
  const label = t(`place:feature.${feature}`);
  const followUps = DETAIL_NAMES.filter(
    name => FEATURE_BY_DETAIL[name] === feature,
  )
    .map(name => ({name, options: listDetailOptions(name, field.value)}))
    .filter(({options}) => options.length > 0);
  return (
    <View className="gap-2">
      <FieldLabel label={label} hint={t(`threshold.${feature}`)} />
      <OptionTiles
        label={label}
        options={Object.values(Answer).map(value => ({
          value,
          title: t(`answer.${value}`),
        }))}
        value={field.value}
        onChange={field.onChange}
        hasError={fieldState.invalid}
      />
      <FieldError message={fieldState.error && t('answer.invalid')} />
      {followUps.length > 0 && (
        <View className="gap-3 rounded-card bg-surface-muted px-3 pb-2 pt-3">
          {followUps.map(followUp => (
            <DetailQuestion key={followUp.name} {...followUp} />
          ))}
        </View>
      )}
    </View>
  );
}
