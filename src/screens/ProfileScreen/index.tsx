import {useAtomValue} from 'jotai';
import {useTranslation} from 'react-i18next';

import {memberAtom} from '@/atoms/session';
import {Screen} from '@/components/Screen';
import {ScreenScrollView} from '@/components/ScreenScrollView';
import {SectionBand} from '@/components/Separators';
import {MyReviewsPreview} from '@/features/myReviews/MyReviewsPreview';

import {AccountMenu} from './sections/AccountMenu';
import {MemberHeader} from './sections/MemberHeader';
import {PlacesMenu} from './sections/PlacesMenu';
import {SettingsMenu} from './sections/SettingsMenu';
import {VisitorHeader} from './sections/VisitorHeader';

export function ProfileScreen() {
  const {t} = useTranslation('profile');
  const member = useAtomValue(memberAtom);
  return (
    <Screen title={t('title')}>
      <ScreenScrollView>
        {member ? (
          <>
            <MemberHeader member={member} />
            <SectionBand />
            <MyReviewsPreview />
          </>
        ) : (
          <VisitorHeader />
        )}
        <SectionBand />
        <PlacesMenu member={member} />
        <SectionBand />
        <SettingsMenu isMember={member !== null} />
        {member && (
          <>
            <SectionBand />
            <AccountMenu />
          </>
        )}
      </ScreenScrollView>
    </Screen>
  );
}
