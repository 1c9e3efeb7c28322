import {useState} from 'react';
import {StatusBar} from 'react-native';

import {AppProviders} from '@/AppProviders';
import {BackgroundTasks} from '@/BackgroundTasks';
import type {Adapters} from '@/adapters/types';
import {createQueryClient} from '@/api/queryClient';
import {createAppStore} from '@/atoms/adapters';
import {ErrorBoundary} from '@/components/ErrorBoundary';
import {clearRestoredStateAtom} from '@/features/recovery/restoredState';
import {Navigation} from '@/navigation/Navigation';
import {useColorSchemeName} from '@/theme/useTheme';

import './global.css';

export default function App({adapters}: {adapters: Adapters}) {
  const [store] = useState(() => createAppStore(adapters));
  const [queryClient] = useState(createQueryClient);
  const isDark = useColorSchemeName() === 'dark';
  const clearDisplayedData = () => {
    store.set(clearRestoredStateAtom);
    queryClient.clear();
  };
  return (
    <AppProviders store={store} queryClient={queryClient}>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      <ErrorBoundary onReset={clearDisplayedData}>
        <BackgroundTasks />
        <Navigation />
      </ErrorBoundary>
    </AppProviders>
  );
}
