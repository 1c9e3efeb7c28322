import {useTranslation} from 'react-i18next';

import {useAppNavigation} from '@/navigation/useAppNavigation';

import {Button} from './Button';
import {EmptyState} from './EmptyState';
import type {IconGlyph} from './Icon';

interface SignInPromptProps {
  icon: IconGlyph;
  /** What signing in gives on this screen. */
  message: string;
}

/** The signed-out state of a screen that needs a member. */
export function SignInPrompt({icon, message}: SignInPromptProps) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  return (
    <EmptyState icon={icon} title={t('signedOutTitle')} message={message}>
      <Button title={t('signIn')} onPress={() => navigation.navigate('SignIn')} />
    </EmptyState>
  );
}
