import {useTranslation} from 'react-i18next';

import {useAppNavigation} from '@/navigation/useAppNavigation';

import {Button} from './Button';
import {EmptyState} from './EmptyState';
import type {IconGlyph} from './Icon';
import {ScreenScrollView} from './ScreenScrollView';

interface SignInPromptProps {
  icon: IconGlyph;
  /** What signing in gives on this screen. */
  message: string;
}

/** The body of a `Screen` that needs a member, for a visitor. */
export function SignInPrompt({icon, message}: SignInPromptProps) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  return (
    <ScreenScrollView>
      <EmptyState icon={icon} title={t('signedOutTitle')} message={message}>
        <Button
          title={t('signIn')}
          onPress={() => navigation.navigate('SignIn')}
        />
      </EmptyState>
    </ScreenScrollView>
  );
}
