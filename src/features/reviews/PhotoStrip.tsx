import ImageIcon from 'lucide-react-native/icons/image';
import {useTranslation} from 'react-i18next';
import {Image, StyleSheet, View} from 'react-native';

import type {Photo} from '@/api/generated/model';
import {Icon} from '@/components/Icon';
import {Text} from '@/components/Text';
import {TouchTarget} from '@/components/TouchTarget';
import {useAppNavigation} from '@/navigation/useAppNavigation';

const SLOT_INDEXES = [0, 1, 2];

/** One row that needs no scrolling. The viewer reaches the photos that do not fit. */
export function PhotoStrip({photos}: {photos: Photo[]}) {
  return (
    <View className="flex-row gap-2">
      {SLOT_INDEXES.map(index => (
        <View key={index} className="flex-1">
          <Thumbnail photos={photos} index={index} />
        </View>
      ))}
    </View>
  );
}

function Thumbnail({photos, index}: {photos: Photo[]; index: number}) {
  const {t} = useTranslation('card');
  const navigation = useAppNavigation();
  const photo = photos[index];
  if (photo === undefined) {
    return null;
  }
  const label = t(`photos.label.${photo.label}`);
  const hiddenCount =
    index === SLOT_INDEXES.at(-1) ? photos.length - SLOT_INDEXES.length : 0;
  return (
    <TouchTarget
      label={t('photos.description', {
        label,
        number: index + 1,
        total: photos.length,
      })}
      onPress={() =>
        navigation.navigate('PhotoViewer', {photos, initialIndex: index})
      }
      className="gap-1">
      <View
        aria-hidden
        className="aspect-[4/3] items-center justify-center overflow-hidden rounded-card bg-surface-muted">
        <Icon glyph={ImageIcon} color="control-border" />
        <Image
          source={{uri: photo.thumbnailUrl}}
          style={StyleSheet.absoluteFill}
        />
        {hiddenCount > 0 && (
          <View className="absolute bottom-1.5 right-1.5 rounded-tag bg-text px-2 py-0.5">
            <Text size="label" weight="semibold" color="surface">
              +{hiddenCount}
            </Text>
          </View>
        )}
      </View>
      <Text size="caption" color="text-secondary">
        {label}
      </Text>
    </TouchTarget>
  );
}
