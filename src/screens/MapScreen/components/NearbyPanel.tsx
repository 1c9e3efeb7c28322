import type {FlashListRef} from '@shopify/flash-list';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import X from 'lucide-react-native/icons/x';
import {type ReactElement, type ReactNode, type Ref, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {View, type ViewInstance} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import type {PlaceSummary} from '@/api/generated/model';
import {BottomPanel} from '@/components/BottomPanel';
import {BottomPanelList} from '@/components/BottomPanelList';
import {ErrorNotice} from '@/components/ErrorNotice';
import {ErrorState} from '@/components/ErrorState';
import {Heading} from '@/components/Heading';
import {IconButton} from '@/components/IconButton';
import {ListFooter} from '@/components/ListFooter';
import {Notice} from '@/components/Notice';
import {RowDivider} from '@/components/Separators';
import {SkeletonRows} from '@/components/Skeleton';
import {Text} from '@/components/Text';
import {useAnnouncement} from '@/hooks/useAnnouncement';
import {useIsOnline} from '@/hooks/useIsOnline';
import {moveFocus} from '@/utils/focus';

import type {NearbyRows} from '../hooks/useNearbyRows';
import type {ListPanel} from '../hooks/usePanel';

export interface ListSectionProps {
  list: ListPanel;
  topInset: number;
  onPlacePress: (place: PlaceSummary, list: ListPanel) => void;
  onClose: () => void;
}

interface NearbyPanelProps extends Omit<ListSectionProps, 'onPlacePress'> {
  title: string;
  rows: NearbyRows;
  renderRow: (place: PlaceSummary, ref: Ref<ViewInstance>) => ReactElement;
  /** Controls above the first row. */
  options?: ReactNode;
  emptyState: ReactElement;
}

/** The sheet that the place list and the toilet list share. */
export function NearbyPanel({
  list,
  title,
  rows,
  renderRow,
  options,
  emptyState,
  topInset,
  onClose,
}: NearbyPanelProps) {
  const {t} = useTranslation(['map', 'common']);
  const insets = useSafeAreaInsets();
  const {query, places, isLoading} = rows;
  const listRef = useRef<FlashListRef<PlaceSummary>>(null);
  const lastOpenedRowRef = useRef<ViewInstance>(null);
  useAnnouncement(places.length > 0 ? title : undefined);

  async function focusLastOpenedRow() {
    const index = places.findIndex(({id}) => id === list.lastOpenedPlaceId);
    if (index > 0) {
      await listRef.current?.scrollToIndex({index, viewPosition: 0.5});
    }
    moveFocus(lastOpenedRowRef.current);
  }

  function renderEmptyList() {
    if (isLoading) {
      return <SkeletonRows rowCount={6} />;
    }
    return query.isLoadingError ? (
      <ErrorState
        title={t('banner.loadFailed')}
        onRetry={() => query.refetch()}
      />
    ) : (
      emptyState
    );
  }

  return (
    <BottomPanel
      label={title}
      topInset={topInset}
      onOpen={focusLastOpenedRow}
      onClose={onClose}
      header={
        <View className="flex-row items-center pb-1 pl-gutter pr-2 pt-2">
          <View className="flex-1">
            <Heading size="heading">{title}</Heading>
            <Text size="label" color="text-secondary">
              {t(list.area.isOriginUser ? 'list.fromUser' : 'list.fromCenter')}
            </Text>
          </View>
          <IconButton icon={X} label={t('common:close')} onPress={onClose} />
        </View>
      }>
      <BottomPanelList
        ref={listRef}
        data={places}
        keyExtractor={place => place.id}
        renderItem={({item}) =>
          renderRow(
            item,
            item.id === list.lastOpenedPlaceId ? lastOpenedRowRef : null,
          )
        }
        maintainVisibleContentPosition={{disabled: true}}
        ItemSeparatorComponent={RowDivider}
        ListHeaderComponent={
          <>
            {options}
            {places.length > 0 && <OutdatedNotice query={query} />}
          </>
        }
        ListEmptyComponent={renderEmptyList()}
        ListFooterComponent={isLoading ? null : <ListFooter query={query} />}
        contentContainerStyle={{paddingBottom: insets.bottom}}
      />
    </BottomPanel>
  );
}

function OutdatedNotice({query}: Pick<NearbyRows, 'query'>) {
  const {t} = useTranslation('map');
  const isOnline = useIsOnline();
  if (!isOnline) {
    return (
      <Notice
        tone="warning"
        icon={CloudOff}
        message={t('list.offline')}
        className="mx-gutter my-2"
      />
    );
  }
  return query.isLoadingError || query.isRefetchError ? (
    <ErrorNotice
      message={t('list.failed')}
      onRetry={() => query.refetch()}
      className="mx-gutter my-2"
    />
  ) : null;
}
