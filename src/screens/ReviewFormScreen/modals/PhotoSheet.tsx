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

const MAX_PHOTO_BYTES = 15 * 1024 * 1024;

interface PhotoSheetProps {
  label: PhotoLabel;
  hasPhoto: boolean;
  /** Null removes the photo. */
  onChange: (file: LocalPhoto | null) => void;
  onClose: () => void;
}

/** Stays open under the system's picker: iOS would dismiss the picker with the sheet. */
export function PhotoSheet({
  label,
  hasPhoto,
  onChange,
  onClose,
}: PhotoSheetProps) {
  const {t} = useTranslation(['review', 'card']);
  const {photoPicker, linking} = useAdapters();
  const [problem, setProblem] = useState<
    'denied' | 'unavailable' | 'refusal.tooLarge'
  >();
  const labelText = t(`card:photos.label.${label}`);

  const pickPhoto = async (source: PhotoSource) => {
    setProblem(undefined);
    const result = await photoPicker.pickPhoto(source);
    if (result.status !== 'picked') {
      setProblem(result.status === 'cancelled' ? undefined : result.status);
    } else if (result.photo.byteCount > MAX_PHOTO_BYTES) {
      setProblem('refusal.tooLarge');
      await photoPicker.deletePhoto(result.photo);
    } else {
      onChange(result.photo);
    }
  };

  return (
    <ModalSheet
      title={t('photos.sheetTitle', {label: labelText})}
      onClose={onClose}>
      {problem && (
        <View className="gap-2 px-gutter pb-2">
          <ErrorNotice message={t(`photos.${problem}`, {label: labelText})} />
          {problem === 'denied' && (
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
