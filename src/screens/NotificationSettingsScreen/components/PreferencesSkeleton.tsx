import {View} from 'react-native';

import {Skeleton, SkeletonBlock} from '@/components/Skeleton';

export function PreferencesSkeleton({rowCount}: {rowCount: number}) {
  return (
    <Skeleton className="px-gutter pt-2">
      {Array.from({length: rowCount}, (_, rowIndex) => (
        <View
          key={rowIndex}
          className="flex-row items-center gap-4 border-b border-divider py-4">
          <View className="flex-1 gap-2">
            <SkeletonBlock className="h-4 w-3/5 rounded-tag" />
            <SkeletonBlock className="h-3.5 w-4/5 rounded-tag" />
          </View>
          <SkeletonBlock className="h-8 w-[52px] rounded-full" />
        </View>
      ))}
    </Skeleton>
  );
}
