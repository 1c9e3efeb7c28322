import {type QueryClient, QueryClientProvider} from '@tanstack/react-query';
import {Provider as StoreProvider, useAtomValue} from 'jotai';
import {type PropsWithChildren, useEffect, useState} from 'react';
import {I18nextProvider} from 'react-i18next';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {KeyboardProvider} from 'react-native-keyboard-controller';
import {RootSiblingParent} from 'react-native-root-siblings';
import {SafeAreaProvider} from 'react-native-safe-area-context';

import {ApiProvider} from '@/api/ApiProvider';
import {useQueryLifecycle} from '@/api/useQueryLifecycle';
import {type AppStore, adaptersAtom} from '@/atoms/adapters';
import {isSessionRestoredAtom, restoreSessionAtom} from '@/atoms/session';
import {createI18n} from '@/locales/i18n';
import {ThemeScope} from '@/theme/ThemeScope';

interface AppProvidersProps extends PropsWithChildren {
  store: AppStore;
  queryClient: QueryClient;
}

export function AppProviders({
  store,
  queryClient,
  children,
}: AppProvidersProps) {
  const [i18n] = useState(() =>
    createI18n(store.get(adaptersAtom).locale.getLanguageCodes()),
  );
  useEffect(() => {
    store.set(restoreSessionAtom);
  }, [store]);
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <StoreProvider store={store}>
            <QueryClientProvider client={queryClient}>
              <I18nextProvider i18n={i18n}>
                <ThemeScope>
                  <RootSiblingParent>
                    <RestoredSession>{children}</RestoredSession>
                  </RootSiblingParent>
                </ThemeScope>
              </I18nextProvider>
            </QueryClientProvider>
          </StoreProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

/** Renders `children` once the token has been read, so that no request goes out without it. */
function RestoredSession({children}: PropsWithChildren) {
  useQueryLifecycle();
  const isSessionRestored = useAtomValue(isSessionRestoredAtom);
  return isSessionRestored ? <ApiProvider>{children}</ApiProvider> : null;
}
