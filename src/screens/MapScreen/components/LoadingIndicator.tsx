import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Spinner} from '@/components/Spinner';
import {useDebouncedValue} from '@/hooks/useDebouncedValue';
import {SHADOWS} from '@/theme/tokens';

/** A faster response shows no spinner, which would flash after every pan. */
const SPINNER_DELAY_MS = 300;

export function LoadingIndicator({isLoading}: {isLoading: boolean}) {
  const {t} = useTranslation('map');
  const isSlow = useDebouncedValue(isLoading, SPINNER_DELAY_MS);
  if (!isLoading || !isSlow) {
    return null;
  }
  return (
    <View
      className="h-10 w-10 items-center justify-center self-center rounded-full bg-surface"
      style={SHADOWS.floating}>
      <Spinner label={t('loadingPlaces')} />
    </View>
  );
}
