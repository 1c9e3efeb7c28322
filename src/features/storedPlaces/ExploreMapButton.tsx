import MapIcon from 'lucide-react-native/icons/map';
import {useTranslation} from 'react-i18next';

import {Button} from '@/components/Button';
import {useAppNavigation} from '@/navigation/useAppNavigation';

export function ExploreMapButton() {
  const {t} = useTranslation('saved');
  const navigation = useAppNavigation();
  return (
    <Button
      icon={MapIcon}
      title={t('exploreMap')}
      onPress={() => navigation.popToTop()}
    />
  );
}
