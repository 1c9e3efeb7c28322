import {useFormContext, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Heading} from '@/components/Heading';
import {Text} from '@/components/Text';
import {OptionTiles} from '@/components/form/OptionTiles';
import {
  MOBILITY_AIDS,
  type MobilityAid,
  NEEDS_BY_MOBILITY_AID,
  type NeedsProfile,
} from '@/features/suitability/needsProfile';

export function MobilityAidSection() {
  const {t} = useTranslation('needs');
  const {control, setValue} = useFormContext<NeedsProfile>();
  const selectedAid = useWatch({control, name: 'mobilityAid'});

  const selectAid = (mobilityAid: MobilityAid) => {
    const {stepTolerance, minDoorWidthCm} = NEEDS_BY_MOBILITY_AID[mobilityAid];
    setValue('mobilityAid', mobilityAid, {shouldDirty: true});
    setValue('stepTolerance', stepTolerance, {shouldDirty: true});
    setValue('minDoorWidthCm', minDoorWidthCm, {shouldDirty: true});
  };

  return (
    <View className="gap-4">
      <View className="gap-1">
        <Heading size="title">{t('heading')}</Heading>
        <Text color="text-secondary">{t('introduction')}</Text>
      </View>
      <OptionTiles
        label={t('mobilityAid.label')}
        columnCount={2}
        options={MOBILITY_AIDS.map(value => ({
          value,
          title: t(`mobilityAid.${value}`),
        }))}
        value={selectedAid ?? undefined}
        onChange={selectAid}
      />
    </View>
  );
}
