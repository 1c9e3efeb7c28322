import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import X from 'lucide-react-native/icons/x';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {Place, PlaceSummary} from '@/api/generated/model';
import {Heading} from '@/components/Heading';
import {IconButton} from '@/components/IconButton';
import {usePlaceText} from '@/features/places/usePlaceText';
import {SaveButton} from '@/features/storedPlaces/SaveButton';

/** Two lines at the default text size, and one at 200%. */
const MAX_NAME_HEIGHT = 64;

interface CardHeaderProps {
  summary: PlaceSummary | undefined;
  place: Place | undefined;
  hasName: boolean;
  /** The header does not scroll, so a name that outgrows it moves into the content. */
  onNameOverflow: () => void;
  isExpanded: boolean;
  onExpandedChange: (isExpanded: boolean) => void;
  onClose: () => void;
}

export function CardHeader({
  summary,
  place,
  hasName,
  onNameOverflow,
  isExpanded,
  onExpandedChange,
  onClose,
}: CardHeaderProps) {
  const {t} = useTranslation('card');
  const {getPlaceName} = usePlaceText();
  return (
    <View className="flex-row items-start pl-gutter pr-2 pt-1">
      <View className="flex-1 pb-1 pt-2.5">
        {summary && hasName && (
          <Heading
            size="heading"
            onLayout={({nativeEvent}) => {
              if (nativeEvent.layout.height > MAX_NAME_HEIGHT) {
                onNameOverflow();
              }
            }}>
            {getPlaceName(summary)}
          </Heading>
        )}
      </View>
      <View className="w-target">{place && <SaveButton place={place} />}</View>
      {summary && (
        <IconButton
          icon={isExpanded ? ChevronDown : ChevronUp}
          label={t(isExpanded ? 'collapse' : 'expand')}
          aria-expanded={isExpanded}
          onPress={() => onExpandedChange(!isExpanded)}
        />
      )}
      <IconButton icon={X} label={t('close')} onPress={onClose} />
    </View>
  );
}
