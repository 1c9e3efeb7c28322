import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Button} from './Button';
import {ErrorNotice} from './ErrorNotice';

interface ListFooterProps {
  query: {
    hasNextPage: boolean;
    isFetchingNextPage: boolean;
    isFetchNextPageError: boolean;
    fetchNextPage: () => unknown;
  };
}

/** Ends a paged list with a button, so that the next page needs no scroll gesture. */
export function ListFooter({query}: ListFooterProps) {
  const {t} = useTranslation();
  if (!query.hasNextPage) {
    return null;
  }
  return (
    <View className="gap-2 px-gutter py-3">
      {query.isFetchNextPageError && (
        <ErrorNotice message={t('errors.nextPage')} />
      )}
      <Button
        variant="neutral"
        title={t('showMore')}
        isLoading={query.isFetchingNextPage}
        onPress={() => query.fetchNextPage()}
      />
    </View>
  );
}
