import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {SwitchRow} from '@/components/form/SwitchRow';
import type {NeedsProfile} from '@/features/suitability/needsProfile';

export function FacilitiesSection() {
  return (
    <View className="-my-2">
      <FacilitySwitch name="needsToilet" />
      <View className="h-px bg-divider" />
      <FacilitySwitch name="needsParking" />
    </View>
  );
}

type FacilityNeed = 'needsToilet' | 'needsParking';

function FacilitySwitch({name}: {name: FacilityNeed}) {
  const {t} = useTranslation('needs');
  const {field} = useController<NeedsProfile, FacilityNeed>({name});
  return (
    <SwitchRow title={t(name)} isOn={field.value} onChange={field.onChange} />
  );
}
