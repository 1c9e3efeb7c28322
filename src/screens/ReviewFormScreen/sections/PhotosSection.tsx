import {useState} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {v4 as generateUuid} from 'uuid';

import type {LocalPhoto} from '@/adapters/photoPicker/types';
import {PhotoLabel} from '@/api/generated/model';
import {FieldLabel} from '@/components/form/FieldLabel';
import {excludeRefusedPhotos} from '@/features/reviewQueue/queueRules';
import type {ReviewValues} from '@/features/reviewQueue/reviewValues';
import type {QueuedReview} from '@/features/reviewQueue/schemas';

import {PhotoSlot} from '../components/PhotoSlot';
import {PhotoSheet} from '../modals/PhotoSheet';

interface PhotosSectionProps {
  placeId: string;
  entry: QueuedReview | undefined;
}

export function PhotosSection({placeId, entry}: PhotosSectionProps) {
  const {t} = useTranslation('review');
  const {field} = useController<ReviewValues, 'photos'>({name: 'photos'});
  const [openLabel, setOpenLabel] = useState<PhotoLabel | null>(null);
  const photos = excludeRefusedPhotos(field.value, entry);
  const findPhoto = (label: PhotoLabel) =>
    photos.find(photo => photo.label === label);

  const replacePhoto = (label: PhotoLabel, file: LocalPhoto | null) => {
    const otherPhotos = photos.filter(photo => photo !== findPhoto(label));
    field.onChange(
      file ? [...otherPhotos, {id: generateUuid(), label, file}] : otherPhotos,
    );
    setOpenLabel(null);
  };

  return (
    <View className="gap-3 px-gutter py-5">
      <FieldLabel label={t('photos.title')} hint={t('photos.hint')} />
      <View className="flex-row gap-2">
        {Object.values(PhotoLabel).map(label => (
          <PhotoSlot
            key={label}
            label={label}
            photo={findPhoto(label)}
            onPress={() => setOpenLabel(label)}
          />
        ))}
      </View>
      {openLabel && (
        <PhotoSheet
          placeId={placeId}
          label={openLabel}
          hasPhoto={findPhoto(openLabel) !== undefined}
          onChange={file => replacePhoto(openLabel, file)}
          onClose={() => setOpenLabel(null)}
        />
      )}
    </View>
  );
}
