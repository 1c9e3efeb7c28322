import {View} from 'react-native';

import {Skeleton, SkeletonBlock} from '@/components/Skeleton';

const TILE_COUNTS = [5, 3, 3, 3];

export function FormSkeleton() {
  return (
    <Skeleton className="gap-8 px-gutter pt-3">
      {TILE_COUNTS.map((tileCount, rowIndex) => (
        <View key={rowIndex} className="gap-2">
          <SkeletonBlock className="h-5 w-1/2 rounded-tag" />
          <SkeletonBlock className="h-3.5 w-3/4 rounded-tag" />
          <View className="mt-1 flex-row gap-2">
            {Array.from({length: tileCount}, (_, tileIndex) => (
              <SkeletonBlock
                key={tileIndex}
                className="h-14 flex-1 rounded-tile"
              />
            ))}
          </View>
        </View>
      ))}
    </Skeleton>
  );
}
