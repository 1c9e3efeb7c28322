import {FlashList, type FlashListProps} from '@shopify/flash-list';
import type {UseInfiniteQueryResult} from '@tanstack/react-query';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {GUTTER} from '@/theme/tokens';

import {ErrorNotice} from './ErrorNotice';
import {ErrorState} from './ErrorState';
import {ListFooter} from './ListFooter';
import {RowDivider} from './Separators';
import {SkeletonRows} from './Skeleton';

interface PagedListProps<Item> extends Pick<
  FlashListProps<Item>,
  'ItemSeparatorComponent' | 'renderItem'
> {
  query: UseInfiniteQueryResult<unknown>;
  items: Item[];
  /** Names what failed to load. */
  errorTitle: string;
  emptyState: ReactElement;
}

/** The body of a `Screen` that lists the pages of `query`, in each of its states. */
export function PagedList<Item extends {id: string}>({
  query,
  items,
  errorTitle,
  emptyState,
  ItemSeparatorComponent = RowDivider,
  renderItem,
}: PagedListProps<Item>) {
  const {t} = useTranslation();
  const insets = useSafeAreaInsets();

  function renderEmptyContent(): ReactElement {
    if (query.isPending) {
      return <SkeletonRows />;
    }
    if (query.isLoadingError) {
      return <ErrorState title={errorTitle} onRetry={() => query.refetch()} />;
    }
    return emptyState;
  }

  return (
    <FlashList
      data={items}
      keyExtractor={item => item.id}
      renderItem={renderItem}
      ItemSeparatorComponent={ItemSeparatorComponent}
      ListHeaderComponent={
        query.isRefetchError ? (
          <ErrorNotice
            message={t('errors.refresh')}
            onRetry={() => query.refetch()}
            className="mx-gutter mb-2"
          />
        ) : null
      }
      ListEmptyComponent={renderEmptyContent()}
      ListFooterComponent={<ListFooter query={query} />}
      // The default would keep a row that arrives at the top out of view.
      maintainVisibleContentPosition={{disabled: true}}
      contentContainerStyle={{paddingBottom: insets.bottom + GUTTER}}
    />
  );
}
