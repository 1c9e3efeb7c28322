import {useSetAtom} from 'jotai';
import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {PlaceSummary} from '@/api/generated/model';
import {usePlaceQuery} from '@/api/places';
import {BottomPanel} from '@/components/BottomPanel';
import {usePlaceText} from '@/features/places/usePlaceText';
import {cacheCardAtom} from '@/features/storedPlaces/cardCache';

import {CardActions} from './components/CardActions';
import {CardHeader} from './components/CardHeader';
import {CardPlaceholder} from './components/CardPlaceholder';
import {ExpandedContent} from './components/ExpandedContent';
import {Overview} from './components/Overview';
import {PeekFeatures} from './components/PeekFeatures';

interface PlaceCardProps {
  placeId: string;
  /** The pin's or row's data, shown until the card has loaded. */
  summary?: PlaceSummary;
  topInset: number;
  onClose: () => void;
  /** Reports the peek height, so that the map can keep the pin above it. */
  onHeightChange: (peekHeight: number) => void;
}

/** Give it `key={placeId}`, so that each place opens at peek height. */
export function PlaceCard({
  placeId,
  summary,
  topInset,
  onClose,
  onHeightChange,
}: PlaceCardProps) {
  const {t} = useTranslation('card');
  const {getPlaceName} = usePlaceText();
  const [isExpanded, setIsExpanded] = useState(false);
  const [isNameTooLong, setIsNameTooLong] = useState(false);
  const cacheCard = useSetAtom(cacheCardAtom);
  const query = usePlaceQuery(placeId, summary);
  const place = query.data;
  const knownPlace = place ?? summary;

  useEffect(() => {
    if (place) {
      cacheCard(place);
    }
  }, [place, cacheCard]);

  const overview = knownPlace ? (
    <Overview summary={knownPlace} query={query} hasName={isNameTooLong} />
  ) : (
    <CardPlaceholder query={query} />
  );

  return (
    <BottomPanel
      label={t('label')}
      title={knownPlace && getPlaceName(knownPlace)}
      topInset={topInset}
      onClose={onClose}
      header={
        <CardHeader
          summary={knownPlace}
          place={place}
          hasName={!isNameTooLong}
          onNameOverflow={() => setIsNameTooLong(true)}
          isExpanded={isExpanded}
          onExpandedChange={setIsExpanded}
          onClose={onClose}
        />
      }
      footer={knownPlace && <CardActions summary={knownPlace} place={place} />}
      peek={{
        isExpanded,
        onExpandedChange: setIsExpanded,
        onHeightChange,
        content: (
          <View className="gap-3">
            {overview}
            {knownPlace && <PeekFeatures query={query} />}
          </View>
        ),
      }}>
      <ExpandedContent placeId={placeId} place={place} overview={overview} />
    </BottomPanel>
  );
}
