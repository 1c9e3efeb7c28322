import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {ActionBar} from '@/components/ActionBar';
import {IconButton} from '@/components/IconButton';
import {Screen} from '@/components/Screen';
import {Text} from '@/components/Text';
import {useAnnouncement} from '@/hooks/useAnnouncement';
import type {ScreenProps} from '@/navigation/types';

import {FullPhoto} from './components/FullPhoto';

export function PhotoViewerScreen({route}: ScreenProps<'PhotoViewer'>) {
  const {t} = useTranslation('card', {keyPrefix: 'photos'});
  const {photos, initialIndex} = route.params;
  const [index, setIndex] = useState(initialIndex);
  const photo = photos[index];
  const label = photo && t(`label.${photo.label}`);
  const position = {number: index + 1, total: photos.length};
  const description = t('description', {label, ...position});
  useAnnouncement(description);

  // The ends wrap around: a button that became disabled would lose the focus.
  const showPhotoAtOffset = (offset: number) =>
    setIndex((index + offset + photos.length) % photos.length);

  return (
    <Screen isTask title={label}>
      {photo && (
        <FullPhoto key={photo.id} url={photo.url} description={description} />
      )}
      {photos.length > 1 && (
        <ActionBar>
          <View className="flex-row items-center gap-3">
            <IconButton
              variant="muted"
              icon={ChevronLeft}
              label={t('previous')}
              onPress={() => showPhotoAtOffset(-1)}
              className="grow"
            />
            <Text weight="semibold" className="min-w-20 text-center">
              {t('position', position)}
            </Text>
            <IconButton
              variant="muted"
              icon={ChevronRight}
              label={t('next')}
              onPress={() => showPhotoAtOffset(1)}
              className="grow"
            />
          </View>
        </ActionBar>
      )}
    </Screen>
  );
}
