import clsx from 'clsx';
import MapPin from 'lucide-react-native/icons/map-pin';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {Suggestion} from '@/api/generated/model';
import {Icon} from '@/components/Icon';
import {RowDivider} from '@/components/Separators';
import {Text} from '@/components/Text';
import {TouchTarget} from '@/components/TouchTarget';
import {useDistanceMeters} from '@/features/location/useDistanceMeters';
import {getPlaceIcon} from '@/features/places/icons';
import {getSuggestionKey} from '@/features/search/recentSearches';
import {useFormatters} from '@/hooks/useFormatters';

import {useOpenSuggestion} from '../hooks/useOpenSuggestion';
import {HighlightedText} from './HighlightedText';

interface SuggestionListProps {
  suggestions: Suggestion[];
  /** Its words are drawn bold in each row. */
  query?: string;
}

export function SuggestionList({suggestions, query = ''}: SuggestionListProps) {
  return suggestions.map(suggestion => (
    <View key={getSuggestionKey(suggestion)}>
      <SuggestionRow suggestion={suggestion} query={query} />
      <RowDivider />
    </View>
  ));
}

interface SuggestionRowProps {
  suggestion: Suggestion;
  query: string;
}

function SuggestionRow({suggestion, query}: SuggestionRowProps) {
  const {t} = useTranslation(['search', 'place']);
  const openSuggestion = useOpenSuggestion();
  const distance = useFormatters().formatDistance(
    useDistanceMeters(suggestion),
  );
  const {type, name, category, subcategory, secondaryText} = suggestion;
  const isPlace = category !== null && subcategory !== null;
  const kind = isPlace ? t(`place:subcategory.${subcategory}`) : '';
  const title = name ?? kind;
  const caption = [name && kind, secondaryText].filter(Boolean).join(' · ');
  const typeText = t(`type.${type}`);
  const color = isPlace ? 'positive' : 'text-secondary';
  return (
    <TouchTarget
      label={[title, caption, typeText, distance].filter(Boolean).join(', ')}
      onPress={() => openSuggestion(suggestion)}
      className="flex-row items-center gap-3 px-gutter py-3 active:bg-surface-muted">
      <View
        className={clsx(
          'h-11 w-11 items-center justify-center rounded-full',
          isPlace ? 'bg-positive-soft' : 'bg-surface-muted',
        )}>
        <Icon
          glyph={isPlace ? getPlaceIcon({category, subcategory}) : MapPin}
          size={20}
          color={color}
        />
      </View>
      <View className="flex-1">
        <HighlightedText text={title} query={query} />
        {caption !== '' && (
          <HighlightedText
            size="label"
            color="text-secondary"
            text={caption}
            query={query}
          />
        )}
      </View>
      <View className="items-end">
        <Text size="caption" weight="semibold" color={color}>
          {typeText}
        </Text>
        <Text size="caption" color="text-secondary">
          {distance}
        </Text>
      </View>
    </TouchTarget>
  );
}
