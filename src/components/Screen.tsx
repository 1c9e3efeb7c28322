import {useNavigation} from '@react-navigation/native';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import X from 'lucide-react-native/icons/x';
import type {PropsWithChildren} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {Heading} from './Heading';
import {IconButton} from './IconButton';

interface ScreenProps extends PropsWithChildren {
  title?: string;
  /** Shows Close instead of Back, for a task that the user abandons. */
  isTask?: boolean;
  /** Defaults to leaving the screen. */
  onBack?: () => void;
}

/** The top safe area and the app bar. The content handles the bottom safe area. */
export function Screen({title, isTask = false, onBack, children}: ScreenProps) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  return (
    <View className="flex-1 bg-surface" style={{paddingTop: insets.top}}>
      <View className="min-h-14 flex-row items-center gap-1 pl-2 pr-gutter">
        <IconButton
          icon={isTask ? X : ArrowLeft}
          label={t(isTask ? 'close' : 'back')}
          onPress={onBack ?? (() => navigation.goBack())}
        />
        {title && (
          <Heading weight="semibold" numberOfLines={2} className="my-2 flex-1">
            {title}
          </Heading>
        )}
      </View>
      {children}
    </View>
  );
}
