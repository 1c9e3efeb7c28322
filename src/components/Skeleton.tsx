import clsx from 'clsx';
import type {PropsWithChildren} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

interface SkeletonProps extends PropsWithChildren {
  className?: string;
}

/** Wraps the `SkeletonBlock`s of one loading area, which a screen reader reads as "Loading". */
export function Skeleton({className, children}: SkeletonProps) {
  const {t} = useTranslation();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('loading')}
      className={className}>
      {children}
    </View>
  );
}

/** `className` sets the size and the radius. */
export function SkeletonBlock({className}: {className: string}) {
  return <View className={clsx('bg-surface-muted', className)} />;
}

/** Rows with a disc and two lines: the shape of most lists in the app. */
export function SkeletonRows({rowCount = 4}: {rowCount?: number}) {
  return (
    <Skeleton className="gap-6 px-gutter py-4">
      {Array.from({length: rowCount}, (_, rowIndex) => (
        <View key={rowIndex} className="flex-row items-center gap-3">
          <SkeletonBlock className="h-11 w-11 rounded-full" />
          <View className="flex-1 gap-2">
            <SkeletonBlock className="h-4 w-3/5 rounded-tag" />
            <SkeletonBlock className="h-3.5 w-2/5 rounded-tag" />
          </View>
        </View>
      ))}
    </Skeleton>
  );
}
