import Inbox from 'lucide-react-native/icons/inbox';
import {useTranslation} from 'react-i18next';

import {useNotificationsQuery} from '@/api/notifications';
import {Button} from '@/components/Button';
import {EmptyState} from '@/components/EmptyState';
import {PagedList} from '@/components/PagedList';
import {useAppNavigation} from '@/navigation/useAppNavigation';

import {UpdateRow} from '../components/UpdateRow';
import {useMarkAsRead} from '../hooks/useMarkAsRead';

export function UpdateList() {
  const {t} = useTranslation('notifications');
  const navigation = useAppNavigation();
  const query = useNotificationsQuery();
  const notifications =
    query.data?.pages.flatMap(page => page.notifications) ?? [];
  const newIds = useMarkAsRead(notifications);
  return (
    <PagedList
      query={query}
      items={notifications}
      errorTitle={t('updates.loadError')}
      renderItem={({item}) => (
        <UpdateRow notification={item} isNew={newIds.includes(item.id)} />
      )}
      emptyState={
        <EmptyState
          icon={Inbox}
          title={t('updates.emptyTitle')}
          message={t('updates.emptyMessage')}>
          <Button
            variant="secondary"
            title={t('updates.emptyAction')}
            onPress={() => navigation.popToTop()}
          />
        </EmptyState>
      }
    />
  );
}
