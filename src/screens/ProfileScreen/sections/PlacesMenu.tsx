import {useAtomValue} from 'jotai';
import Accessibility from 'lucide-react-native/icons/accessibility';
import Bookmark from 'lucide-react-native/icons/bookmark';
import Inbox from 'lucide-react-native/icons/inbox';
import Pencil from 'lucide-react-native/icons/pencil';
import Shield from 'lucide-react-native/icons/shield';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {useNotificationsQuery} from '@/api/notifications';
import type {Member} from '@/atoms/session';
import {MenuRow} from '@/components/MenuRow';
import {needsProfileAtom} from '@/features/suitability/needsProfile';
import {useAppNavigation} from '@/navigation/useAppNavigation';

export function PlacesMenu({member}: {member: Member | null}) {
  const {t} = useTranslation(['saved', 'moderation']);
  const navigation = useAppNavigation();
  return (
    <View className="py-1">
      <NeedsRow />
      <MenuRow
        icon={Bookmark}
        title={t('title')}
        onPress={() => navigation.navigate('SavedPlaces')}
      />
      {member && (
        <>
          <MenuRow
            icon={Pencil}
            title={t('toReview.title')}
            onPress={() => navigation.navigate('PlacesToReview')}
          />
          <UpdatesRow />
        </>
      )}
      {member?.role === 'moderator' && (
        <MenuRow
          icon={Shield}
          title={t('moderation:title')}
          onPress={() => navigation.navigate('Moderation')}
        />
      )}
    </View>
  );
}

function NeedsRow() {
  const {t} = useTranslation('needs');
  const navigation = useAppNavigation();
  const needs = useAtomValue(needsProfileAtom);
  const valueWithoutAid = t(needs ? 'custom' : 'notSet');
  return (
    <MenuRow
      icon={Accessibility}
      title={t('title')}
      value={
        needs?.mobilityAid
          ? t(`mobilityAid.${needs.mobilityAid}`)
          : valueWithoutAid
      }
      onPress={() => navigation.navigate('MyNeeds')}
    />
  );
}

function UpdatesRow() {
  const {t} = useTranslation('notifications');
  const navigation = useAppNavigation();
  const count = useNotificationsQuery().data?.pages[0]?.unreadCount ?? 0;
  return (
    <MenuRow
      icon={Inbox}
      title={t('updates.title')}
      highlight={count > 0 ? t('updates.unreadCount', {count}) : undefined}
      onPress={() => navigation.navigate('Updates')}
    />
  );
}
