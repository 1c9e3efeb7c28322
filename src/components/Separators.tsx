import {View} from 'react-native';

export function SectionBand() {
  return <View className="h-2 bg-surface-muted" />;
}

/** A rule between rows, inset by the gutter. */
export function RowDivider() {
  return <View className="mx-gutter h-px bg-divider" />;
}
