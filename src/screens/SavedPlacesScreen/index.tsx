import {useAtomValue} from 'jotai';
import Bookmark from 'lucide-react-native/icons/bookmark';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {EmptyState} from '@/components/EmptyState';
import {IntroducedList} from '@/components/IntroducedList';
import {Notice} from '@/components/Notice';
import {Screen} from '@/components/Screen';
import {ExploreMapButton} from '@/features/storedPlaces/ExploreMapButton';
import {savedPlacesAtom} from '@/features/storedPlaces/savedPlaces';
import {useIsOnline} from '@/hooks/useIsOnline';

import {SavedPlaceRow} from './components/SavedPlaceRow';

export function SavedPlacesScreen() {
  const {t} = useTranslation(['saved', 'card']);
  const isOnline = useIsOnline();
  // A removed place keeps its row until the screen closes, so that a slip can be undone.
  const [places] = useState(useAtomValue(savedPlacesAtom));
  return (
    <Screen title={t('title')}>
      {!isOnline && places.length > 0 && (
        <Notice
          isAnnounced
          tone="warning"
          icon={CloudOff}
          message={t('card:offline')}
          className="mx-gutter mb-3"
        />
      )}
      <IntroducedList
        introduction={t('introduction')}
        data={places}
        keyExtractor={place => place.id}
        renderItem={({item}) => <SavedPlaceRow savedPlace={item} />}
        ListEmptyComponent={
          <EmptyState
            icon={Bookmark}
            title={t('empty.title')}
            message={t('empty.message')}>
            <ExploreMapButton />
          </EmptyState>
        }
      />
    </Screen>
  );
}
