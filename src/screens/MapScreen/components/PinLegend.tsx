import Coffee from 'lucide-react-native/icons/coffee';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Heading} from '@/components/Heading';
import {Text} from '@/components/Text';

import {Pin} from './Pin';

const ENTRIES = [
  {name: 'pin', hasBadge: false, mark: null},
  {name: 'badge', hasBadge: true, mark: null},
  {name: 'suitable', hasBadge: false, mark: 'suitable'},
  {name: 'needsAssistance', hasBadge: false, mark: 'needsAssistance'},
  {name: 'unsuitable', hasBadge: false, mark: 'unsuitable'},
] as const;

export function PinLegend() {
  const {t} = useTranslation('map');
  return (
    <View className="gap-2 px-gutter pt-4">
      <Heading size="body" weight="semibold">
        {t('legend.title')}
      </Heading>
      {ENTRIES.map(({name, hasBadge, mark}) => (
        <View key={name} className="flex-row items-center gap-3">
          <Pin
            glyph={Coffee}
            hasBadge={hasBadge}
            mark={mark}
            isSelected={false}
          />
          <View className="flex-1">
            <Text size="label" weight="semibold">
              {t(`legend.${name}.title`)}
            </Text>
            <Text size="label" color="text-secondary">
              {t(`legend.${name}.text`)}
            </Text>
          </View>
        </View>
      ))}
    </View>
  );
}
