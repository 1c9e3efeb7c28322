import {useSetAtom} from 'jotai';
import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import Trash2 from 'lucide-react-native/icons/trash-2';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {LocalPhoto, PhotoSource} from '@/adapters/photoPicker/types';
import type {PhotoLabel} from '@/api/generated/model';
import {useAdapters} from '@/atoms/adapters';
import {Button} from '@/components/Button';
import {ErrorNotice} from '@/components/ErrorNotice';
import {MenuRow} from '@/components/MenuRow';
import {ModalSheet} from '@/components/ModalSheet';
import {photoPickerPlaceIdAtom} from '@/features/reviews/useResumedReviewForm';

const MAX_PHOTO_BYTES = 15 * 1024 * 1024;

interface PhotoSheetProps {
  placeId: string;
  label: PhotoLabel;
  hasPhoto: boolean;
  /** Null removes the photo. */
  onChange: (file: LocalPhoto | null) => void;
  onClose: () => void;
}

/** Stays open under the system's picker: iOS would dismiss the picker with the sheet. */
export function PhotoSheet({
  placeId,
  label,
  hasPhoto,
  onChange,
  onClose,
}: PhotoSheetProps) {
  const {t} = useTranslation(['review', 'card']);
  const {photoPicker, linking} = useAdapters();
  const setPickerPlaceId = useSetAtom(photoPickerPlaceIdAtom);
  const [errorKey, setErrorKey] = useState<
    'denied' | 'unavailable' | 'refusal.tooLarge'
  >();
  const labelText = t(`card:photos.label.${label}`);

  const pickPhoto = async (source: PhotoSource) => {
    setErrorKey(undefined);
    setPickerPlaceId(placeId);
    const result = await photoPicker.pickPhoto(source);
    setPickerPlaceId(null);
    if (result.status !== 'picked') {
      setErrorKey(result.status === 'cancelled' ? undefined : result.status);
    } else if (result.photo.byteCount > MAX_PHOTO_BYTES) {
      setErrorKey('refusal.tooLarge');
      await photoPicker.deletePhoto(result.photo);
    } else {
      onChange(result.photo);
    }
  };

  return (
    <ModalSheet
      title={t('photos.sheetTitle', {label: labelText})}
      onClose={onClose}>
      {errorKey && (
        <View className="gap-2 px-gutter pb-2">
          <ErrorNotice message={t(`photos.${errorKey}`, {label: labelText})} />
          {errorKey === 'denied' && (
            <Button
              variant="secondary"
              title={t('photos.openSettings')}
              onPress={() => linking.openSettings()}
            />
          )}
        </View>
      )}
      <MenuRow
        icon={Camera}
        title={t('photos.camera')}
        onPress={() => pickPhoto('camera')}
      />
      <MenuRow
        icon={Images}
        title={t('photos.library')}
        onPress={() => pickPhoto('library')}
      />
      {hasPhoto && (
        <MenuRow
          isDestructive
          icon={Trash2}
          title={t('photos.remove')}
          onPress={() => onChange(null)}
        />
      )}
    </ModalSheet>
  );
}
