import {useAtomValue} from 'jotai';
import Shield from 'lucide-react-native/icons/shield';
import {useTranslation} from 'react-i18next';

import {memberAtom} from '@/atoms/session';
import {EmptyState} from '@/components/EmptyState';
import {MemberScreen} from '@/components/MemberScreen';
import {ScreenScrollView} from '@/components/ScreenScrollView';

import {ReportList} from './sections/ReportList';

export function ModerationScreen() {
  const {t} = useTranslation('moderation');
  const member = useAtomValue(memberAtom);
  return (
    <MemberScreen
      title={t('title')}
      signedOutIcon={Shield}
      signedOutMessage={t('forbidden.message')}>
      {member?.role === 'moderator' ? (
        <ReportList />
      ) : (
        <ScreenScrollView>
          <EmptyState
            icon={Shield}
            title={t('forbidden.title')}
            message={t('forbidden.message')}
          />
        </ScreenScrollView>
      )}
    </MemberScreen>
  );
}
