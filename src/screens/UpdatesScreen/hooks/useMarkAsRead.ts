import {useEffect, useState} from 'react';

import type {Notification} from '@/api/generated/model';
import {useMarkNotificationsRead} from '@/api/notifications';

/** Marks `notifications` as read. Returns the ids that were unread, which stay "New" for this visit. */
export function useMarkAsRead(notifications: Notification[]): string[] {
  const {mutate: markRead} = useMarkNotificationsRead();
  const [newIds, setNewIds] = useState<string[]>([]);
  useEffect(() => {
    const unreadIds = notifications
      .filter(({id, readAt}) => readAt === null && !newIds.includes(id))
      .map(({id}) => id);
    if (unreadIds.length > 0) {
      setNewIds([...newIds, ...unreadIds]);
      markRead(unreadIds);
    }
  }, [notifications, newIds, markRead]);
  return newIds;
}
