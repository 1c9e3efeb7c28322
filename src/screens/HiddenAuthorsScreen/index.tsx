import {useAtomValue} from 'jotai';
import Eye from 'lucide-react-native/icons/eye';
import {useTranslation} from 'react-i18next';

import {EmptyState} from '@/components/EmptyState';
import {IntroducedList} from '@/components/IntroducedList';
import {Screen} from '@/components/Screen';
import {hiddenAuthorsAtom} from '@/features/hiddenAuthors/hiddenAuthors';
import {ExploreMapButton} from '@/features/storedPlaces/ExploreMapButton';

import {HiddenAuthorRow} from './components/HiddenAuthorRow';

export function HiddenAuthorsScreen() {
  const {t} = useTranslation('card', {keyPrefix: 'hiddenAuthors'});
  const authors = useAtomValue(hiddenAuthorsAtom);
  return (
    <Screen title={t('title')}>
      <IntroducedList
        introduction={t('introduction')}
        data={authors}
        keyExtractor={author => author.userId}
        renderItem={({item}) => <HiddenAuthorRow author={item} />}
        ListEmptyComponent={
          <EmptyState
            icon={Eye}
            title={t('empty.title')}
            message={t('empty.message')}>
            <ExploreMapButton />
          </EmptyState>
        }
      />
    </Screen>
  );
}
