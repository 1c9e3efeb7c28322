import type {UseQueryResult} from '@tanstack/react-query';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import {useTranslation} from 'react-i18next';

import type {Place} from '@/api/generated/model';
import {mayHaveClosed} from '@/api/places';
import {ErrorNotice} from '@/components/ErrorNotice';
import {Notice} from '@/components/Notice';
import {useIsOnline} from '@/hooks/useIsOnline';

/** Says when the card may no longer describe the place. */
export function FreshnessNotice({query}: {query: UseQueryResult<Place>}) {
  const {t} = useTranslation(['card', 'place']);
  const isOnline = useIsOnline();
  const isGone = mayHaveClosed(query);
  return (
    <>
      {isGone && (
        <Notice
          tone="warning"
          icon={MapPinOff}
          title={t('place:mayHaveClosed')}
          message={t('mayHaveClosed')}
        />
      )}
      {!isOnline && (
        <Notice
          isAnnounced
          tone="warning"
          icon={CloudOff}
          message={t('offline')}
        />
      )}
      {isOnline && query.isError && !query.isFetching && !isGone && (
        <ErrorNotice
          message={t(query.data ? 'refreshFailed' : 'loadFailed')}
          onRetry={() => query.refetch()}
        />
      )}
    </>
  );
}
