import {useRef, useState} from 'react';
import {type TextInputInstance, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {ScreenScrollView} from '@/components/ScreenScrollView';
import {useDebouncedValue} from '@/hooks/useDebouncedValue';
import {countCodePoints} from '@/utils/text';

import {SearchField} from './sections/SearchField';
import {SearchResults} from './sections/SearchResults';
import {SearchStart} from './sections/SearchStart';

const MIN_QUERY_LENGTH = 3;
const SEARCH_DEBOUNCE_MS = 300;

export function SearchScreen() {
  const insets = useSafeAreaInsets();
  const fieldRef = useRef<TextInputInstance>(null);
  const [text, setText] = useState('');
  const queryText =
    countCodePoints(text) >= MIN_QUERY_LENGTH ? text.trim() : null;
  const debouncedText = useDebouncedValue(queryText, SEARCH_DEBOUNCE_MS);

  function clearText() {
    setText('');
    fieldRef.current?.focus();
  }

  return (
    <View className="flex-1 bg-surface" style={{paddingTop: insets.top}}>
      <SearchField
        ref={fieldRef}
        text={text}
        onChangeText={setText}
        onClear={clearText}
      />
      <ScreenScrollView>
        {queryText === null ? (
          <SearchStart onSearch={setText} />
        ) : (
          <SearchResults
            text={queryText}
            debouncedText={debouncedText}
            onClear={clearText}
          />
        )}
      </ScreenScrollView>
    </View>
  );
}
