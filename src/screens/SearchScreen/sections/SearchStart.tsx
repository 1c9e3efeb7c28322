import {useAtom} from 'jotai';
import Coffee from 'lucide-react-native/icons/coffee';
import Cross from 'lucide-react-native/icons/cross';
import Landmark from 'lucide-react-native/icons/landmark';
import Search from 'lucide-react-native/icons/search';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Button} from '@/components/Button';
import {Chip} from '@/components/Chip';
import {EmptyState} from '@/components/EmptyState';
import {Heading} from '@/components/Heading';
import {recentSearchesAtom} from '@/features/search/recentSearches';

import {SuggestionList} from '../components/SuggestionList';

const EXAMPLES = [
  {name: 'pharmacy', icon: Cross},
  {name: 'cafe', icon: Coffee},
  {name: 'museum', icon: Landmark},
] as const;

/** Shown until the text is long enough to search for. */
export function SearchStart({onSearch}: {onSearch: (text: string) => void}) {
  const {t} = useTranslation('search');
  const [recentSearches, setRecentSearches] = useAtom(recentSearchesAtom);
  if (recentSearches.length === 0) {
    return (
      <EmptyState
        icon={Search}
        title={t('start.title')}
        message={t('start.message')}>
        <View className="flex-row flex-wrap justify-center gap-x-2">
          {EXAMPLES.map(({name, icon}) => (
            <Chip
              key={name}
              icon={icon}
              title={t(`examples.${name}`)}
              onPress={() => onSearch(t(`examples.${name}`))}
            />
          ))}
        </View>
      </EmptyState>
    );
  }
  return (
    <>
      <View className="flex-row flex-wrap items-center justify-between pl-gutter pr-2">
        <Heading size="body" weight="semibold">
          {t('recent.title')}
        </Heading>
        <Button
          isCompact
          variant="text"
          title={t('recent.clear')}
          label={t('recent.clearLabel')}
          onPress={() => setRecentSearches([])}
        />
      </View>
      <SuggestionList suggestions={recentSearches} />
    </>
  );
}
