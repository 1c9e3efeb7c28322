import BellOff from 'lucide-react-native/icons/bell-off';
import BellRing from 'lucide-react-native/icons/bell-ring';
import {useTranslation} from 'react-i18next';

import {useAdapters} from '@/atoms/adapters';
import {Button} from '@/components/Button';
import {Notice} from '@/components/Notice';
import {usePushPermission} from '@/features/notifications/usePushPermission';

/** The permission prompt, or the hint after a refusal. Nothing once permission is granted. */
export function PushPermissionNotice() {
  const {t} = useTranslation('notifications');
  const {linking} = useAdapters();
  const {permission, requestPermission} = usePushPermission();
  if (permission === undefined || permission === 'granted') {
    return null;
  }
  const isDenied = permission === 'denied';
  return (
    <Notice
      isAnnounced={isDenied}
      tone={isDenied ? 'warning' : 'primary'}
      icon={isDenied ? BellOff : BellRing}
      title={t(`permission.${permission}.title`)}
      message={t(`permission.${permission}.message`)}>
      <Button
        isCompact
        variant={isDenied ? 'text' : 'primary'}
        className={isDenied ? undefined : 'mb-3 mr-2 mt-2 grow'}
        title={t(`permission.${permission}.action`)}
        onPress={isDenied ? linking.openSettings : requestPermission}
      />
    </Notice>
  );
}
