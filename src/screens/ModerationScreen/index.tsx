import {useAtomValue} from 'jotai';
import Shield from 'lucide-react-native/icons/shield';
import {useTranslation} from 'react-i18next';

import {memberAtom} from '@/atoms/session';
import {EmptyState} from '@/components/EmptyState';
import {Screen} from '@/components/Screen';
import {ScreenScrollView} from '@/components/ScreenScrollView';
import {SignInPrompt} from '@/components/SignInPrompt';

import {ReportList} from './sections/ReportList';

export function ModerationScreen() {
  const {t} = useTranslation('moderation');
  const member = useAtomValue(memberAtom);
  if (member?.role === 'moderator') {
    return (
      <Screen title={t('title')}>
        <ReportList />
      </Screen>
    );
  }
  return (
    <Screen title={t('title')}>
      <ScreenScrollView>
        {member === null ? (
          <SignInPrompt icon={Shield} message={t('forbidden.message')} />
        ) : (
          <EmptyState
            icon={Shield}
            title={t('forbidden.title')}
            message={t('forbidden.message')}
          />
        )}
      </ScreenScrollView>
    </Screen>
  );
}
