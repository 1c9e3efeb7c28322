import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {FieldLabel} from '@/components/form/FieldLabel';
import {OptionTiles} from '@/components/form/OptionTiles';
import {
  DOOR_WIDTHS_CM,
  type NeedsProfile,
  STEP_TOLERANCES,
} from '@/features/suitability/needsProfile';

export function EntranceSection() {
  const {t} = useTranslation('needs');
  const {field: stepField} = useController<NeedsProfile, 'stepTolerance'>({
    name: 'stepTolerance',
  });
  const {field: doorField} = useController<NeedsProfile, 'minDoorWidthCm'>({
    name: 'minDoorWidthCm',
  });
  const doorOptions = DOOR_WIDTHS_CM.map(width => ({
    value: width,
    title: t('doorWidth.centimetres', {width}),
  }));
  return (
    <>
      <View className="gap-2">
        <FieldLabel
          label={t('stepTolerance.label')}
          hint={t('stepTolerance.hint')}
        />
        <OptionTiles
          label={t('stepTolerance.label')}
          options={STEP_TOLERANCES.map(value => ({
            value,
            title: t(`stepTolerance.${value}`),
          }))}
          value={stepField.value}
          onChange={stepField.onChange}
        />
      </View>
      <View className="gap-2">
        <FieldLabel label={t('doorWidth.label')} />
        <OptionTiles
          label={t('doorWidth.label')}
          columnCount={4}
          options={[{value: null, title: t('doorWidth.any')}, ...doorOptions]}
          value={doorField.value}
          onChange={doorField.onChange}
        />
      </View>
    </>
  );
}
