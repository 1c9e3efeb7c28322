import {useAtom} from 'jotai';
import Check from 'lucide-react-native/icons/check';
import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {useAdapters} from '@/atoms/adapters';
import {ErrorNotice} from '@/components/ErrorNotice';
import {Icon} from '@/components/Icon';
import {ModalSheet} from '@/components/ModalSheet';
import {SkeletonRows} from '@/components/Skeleton';
import {Text} from '@/components/Text';
import {TouchTarget} from '@/components/TouchTarget';

import {NAVIGATION_APP_ICONS} from './icons';
import {type NavigationAppId, listInstalledAppIds} from './navigationApps';
import {preferredAppIdAtom} from './preferredApp';

interface NavigationAppSheetProps {
  onClose: () => void;
  /** Called after the choice is stored. Defaults to `onClose`. */
  onSelect?: (appId: NavigationAppId) => void;
  error?: string;
}

/** Lists the installed navigation apps and remembers the chosen one. */
export function NavigationAppSheet({
  onClose,
  onSelect = onClose,
  error,
}: NavigationAppSheetProps) {
  const {t} = useTranslation('directions');
  const {linking, config} = useAdapters();
  const [preferredAppId, setPreferredAppId] = useAtom(preferredAppIdAtom);
  const [appIds, setAppIds] = useState<NavigationAppId[] | null>(null);

  useEffect(() => {
    void listInstalledAppIds(linking, config.platform).then(setAppIds);
  }, [linking, config.platform]);

  return (
    <ModalSheet title={t('chooser.title')} onClose={onClose}>
      <View className="gap-3 px-gutter pb-2">
        <Text color="text-secondary">{t('chooser.message')}</Text>
        {error && <ErrorNotice message={error} />}
      </View>
      {appIds === null && <SkeletonRows rowCount={2} />}
      {appIds?.map(appId => (
        <AppRow
          key={appId}
          appId={appId}
          isPreferred={appId === preferredAppId}
          onPress={() => {
            setPreferredAppId(appId);
            onSelect(appId);
          }}
        />
      ))}
    </ModalSheet>
  );
}

interface AppRowProps {
  appId: NavigationAppId;
  isPreferred: boolean;
  onPress: () => void;
}

function AppRow({appId, isPreferred, onPress}: AppRowProps) {
  const {t} = useTranslation('directions');
  const name = t(`app.${appId}`);
  return (
    <TouchTarget
      label={isPreferred ? t('chooser.currentApp', {name}) : name}
      onPress={onPress}
      className="flex-row items-center gap-3 px-gutter py-2 active:bg-surface-muted">
      <View className="h-11 w-11 items-center justify-center rounded-button bg-primary-soft">
        <Icon glyph={NAVIGATION_APP_ICONS[appId]} color="primary" />
      </View>
      <Text weight={isPreferred ? 'semibold' : 'medium'} className="flex-1">
        {name}
      </Text>
      {isPreferred && <Icon glyph={Check} color="primary" />}
    </TouchTarget>
  );
}
