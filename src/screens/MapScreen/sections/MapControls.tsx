import {useAtomValue} from 'jotai';
import List from 'lucide-react-native/icons/list';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {MAX_ZOOM, MIN_ZOOM} from '@/adapters/map/types';
import {Icon} from '@/components/Icon';
import {IconButton} from '@/components/IconButton';
import {Text} from '@/components/Text';
import {TouchTarget} from '@/components/TouchTarget';
import {cameraAtom} from '@/features/map/viewport';
import {SHADOWS} from '@/theme/tokens';

import {useFocusRef} from '../hooks/useFocusRef';

interface MapControlsProps {
  /** Null while the viewport's count is unknown. */
  placeCount: number | null;
  shouldTakeFocus: boolean;
  onListPress: () => void;
  onZoom: (zoomStep: number) => void;
  onRecenter: () => void;
}

export function MapControls({
  placeCount,
  shouldTakeFocus,
  onListPress,
  onZoom,
  onRecenter,
}: MapControlsProps) {
  const {t} = useTranslation(['map', 'place']);
  const insets = useSafeAreaInsets();
  const {zoom} = useAtomValue(cameraAtom);
  const listButtonRef = useFocusRef(shouldTakeFocus);
  const listTitle = placeCount
    ? t('list.open', {count: placeCount})
    : t('list.openUncounted');
  return (
    <View
      className="absolute inset-x-0 gap-2.5 px-4 pb-1.5"
      style={[styles.passThrough, {bottom: insets.bottom}]}>
      <View className="flex-row items-end gap-2" style={styles.passThrough}>
        <View className="max-w-12 grow-[100]" style={styles.passThrough} />
        <View className="shrink grow items-center" style={styles.passThrough}>
          <TouchTarget
            ref={listButtonRef}
            label={listTitle}
            onPress={onListPress}
            className="max-w-full flex-row items-center gap-2 rounded-full bg-text px-5 py-3"
            style={SHADOWS.floating}>
            <Icon glyph={List} size={20} color="surface" />
            <Text weight="medium" color="surface" className="shrink">
              {listTitle}
            </Text>
          </TouchTarget>
        </View>
        <View className="gap-3" style={styles.passThrough}>
          <View className="rounded-full bg-surface" style={SHADOWS.floating}>
            <IconButton
              icon={Plus}
              label={t('zoomIn')}
              disabled={zoom >= MAX_ZOOM}
              onPress={() => onZoom(1)}
            />
            <View className="mx-2.5 h-px bg-divider" />
            <IconButton
              icon={Minus}
              label={t('zoomOut')}
              disabled={zoom <= MIN_ZOOM}
              onPress={() => onZoom(-1)}
            />
          </View>
          <View className="rounded-full bg-surface" style={SHADOWS.floating}>
            <IconButton
              icon={LocateFixed}
              color="primary"
              label={t('recenter')}
              onPress={() => onRecenter()}
            />
          </View>
        </View>
      </View>
      {/* The left margin and the gap above keep Google's logo uncovered, as its terms require. */}
      <View className="ml-20 self-end rounded-tag bg-map-land px-1.5">
        <Text size="caption" color="text-secondary">
          {t('place:osmCredit')}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({passThrough: {pointerEvents: 'box-none'}});
