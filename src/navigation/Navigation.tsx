import {
  DefaultTheme,
  type InitialState,
  NavigationContainer,
  type Theme,
  useNavigationContainerRef,
} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {type ComponentType, useState} from 'react';
import {useReducedMotion} from 'react-native-reanimated';

import {useResumedReviewForm} from '@/features/reviews/useResumedReviewForm';
import {useResumedSignIn} from '@/features/signIn/useResumedSignIn';
import {COLORS, type ColorSchemeName} from '@/theme/tokens';
import {useColorSchemeName} from '@/theme/useTheme';

import {SCREENS} from './screens';
import type {RootStackParams, ScreenName} from './types';
import {useExternalNavigation} from './useExternalNavigation';

const Stack = createNativeStackNavigator<RootStackParams>();

const SCREEN_ENTRIES = Object.entries(SCREENS) as [ScreenName, ComponentType][];

function buildNavigationTheme(colorScheme: ColorSchemeName): Theme {
  const colors = COLORS[colorScheme];
  return {
    ...DefaultTheme,
    dark: colorScheme === 'dark',
    colors: {
      primary: colors.primary,
      background: colors.surface,
      card: colors.surface,
      text: colors.text,
      border: colors.divider,
      notification: colors.negative,
    },
  };
}

export function Navigation({initialState}: {initialState?: InitialState}) {
  const navigationRef = useNavigationContainerRef<RootStackParams>();
  const [isReady, setIsReady] = useState(false);
  const colorScheme = useColorSchemeName();
  const isMotionReduced = useReducedMotion();
  const readyNavigation = isReady ? navigationRef : null;
  useExternalNavigation(readyNavigation);
  useResumedSignIn(readyNavigation);
  useResumedReviewForm(readyNavigation);
  return (
    <NavigationContainer
      ref={navigationRef}
      initialState={initialState}
      theme={buildNavigationTheme(colorScheme)}
      documentTitle={{enabled: false}}
      onReady={() => setIsReady(true)}>
      <Stack.Navigator
        initialRouteName="Map"
        screenOptions={({route}) => ({
          headerShown: false,
          animation:
            isMotionReduced || route.name === 'Search' ? 'fade' : 'default',
        })}>
        {SCREEN_ENTRIES.map(([name, component]) => (
          <Stack.Screen key={name} name={name} component={component} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
