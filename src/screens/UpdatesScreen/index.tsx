import Inbox from 'lucide-react-native/icons/inbox';
import {useTranslation} from 'react-i18next';

import {MemberScreen} from '@/components/MemberScreen';

import {UpdateList} from './sections/UpdateList';

export function UpdatesScreen() {
  const {t} = useTranslation('notifications');
  return (
    <MemberScreen
      title={t('updates.title')}
      signedOutIcon={Inbox}
      signedOutMessage={t('updates.signedOut')}>
      <UpdateList />
    </MemberScreen>
  );
}
