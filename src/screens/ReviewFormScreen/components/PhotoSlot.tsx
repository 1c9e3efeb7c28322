import {useAtomValue} from 'jotai';
import Camera from 'lucide-react-native/icons/camera';
import ImageIcon from 'lucide-react-native/icons/image';
import Pencil from 'lucide-react-native/icons/pencil';
import {useTranslation} from 'react-i18next';
import {Image, StyleSheet, View} from 'react-native';

import type {PhotoLabel} from '@/api/generated/model';
import {Icon} from '@/components/Icon';
import {Text} from '@/components/Text';
import {TouchTarget} from '@/components/TouchTarget';
import {uploadProgressAtom} from '@/features/reviewQueue/queue';
import type {ReviewPhoto} from '@/features/reviewQueue/reviewValues';

interface PhotoSlotProps {
  label: PhotoLabel;
  photo: ReviewPhoto | undefined;
  onPress: () => void;
}

export function PhotoSlot({label, photo, onPress}: PhotoSlotProps) {
  const {t} = useTranslation(['review', 'card']);
  const upload = useAtomValue(uploadProgressAtom);
  const labelText = t(`card:photos.label.${label}`);
  return (
    <View className="flex-1 gap-1">
      <TouchTarget
        label={t(photo ? 'photos.change' : 'photos.add', {label: labelText})}
        onPress={onPress}
        className="gap-1.5">
        {photo ? <Thumbnail photo={photo} /> : <EmptyFrame />}
        <Text
          adjustsFontSizeToFit
          numberOfLines={1}
          size="caption"
          weight="medium"
          className="text-center">
          {labelText}
        </Text>
      </TouchTarget>
      {photo && upload?.photoId === photo.id && (
        <ProgressBar
          label={t('photos.uploading', {label: labelText})}
          percent={Math.round(upload.fraction * 100)}
        />
      )}
    </View>
  );
}

function EmptyFrame() {
  return (
    <View className="aspect-square items-center justify-center rounded-tile border-[1.5px] border-dashed border-control-border">
      <Icon glyph={Camera} size={28} color="primary" />
    </View>
  );
}

function Thumbnail({photo}: {photo: ReviewPhoto}) {
  const uri = 'file' in photo ? photo.file.uri : photo.thumbnailUrl;
  return (
    <View
      aria-hidden
      className="aspect-square items-center justify-center overflow-hidden rounded-tile bg-surface-muted">
      <Icon glyph={ImageIcon} size={28} color="control-border" />
      <Image source={{uri}} style={StyleSheet.absoluteFill} />
      <View className="absolute right-1.5 top-1.5 rounded-full bg-surface p-1.5">
        <Icon glyph={Pencil} size={16} />
      </View>
    </View>
  );
}

function ProgressBar({label, percent}: {label: string; percent: number}) {
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className="h-1.5 overflow-hidden rounded-full bg-divider">
      <View className="h-full bg-primary" style={{width: `${percent}%`}} />
    </View>
  );
}
