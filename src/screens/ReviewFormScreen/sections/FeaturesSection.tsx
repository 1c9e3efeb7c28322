import {View} from 'react-native';

import type {Feature} from '@/api/generated/model';

import {FeatureQuestion} from '../components/FeatureQuestion';

/** The entrance first, then the inside. */
const FEATURE_ORDER: Feature[] = [
  'stepFree',
  'ramp',
  'wideDoors',
  'toilet',
  'lift',
  'parking',
];

export function FeaturesSection() {
  return (
    <View className="gap-5 px-gutter py-5">
      {FEATURE_ORDER.map(feature => (
        <FeatureQuestion key={feature} feature={feature} />
      ))}
    </View>
  );
}
