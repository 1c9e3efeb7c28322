import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {LogoHeader} from '@/components/LogoHeader';
import {Screen} from '@/components/Screen';
import {ScreenScrollView} from '@/components/ScreenScrollView';

import {ContactSection} from './sections/ContactSection';
import {CreditsSection} from './sections/CreditsSection';
import {PrivacySection, TermsSection} from './sections/PolicySections';

export function AboutScreen() {
  const {t} = useTranslation('profile');
  return (
    <Screen title={t('about.title')}>
      <ScreenScrollView>
        <View className="px-gutter pb-5 pt-1">
          <LogoHeader title={t('about.appName')} message={t('about.tagline')} />
        </View>
        <TermsSection />
        <PrivacySection />
        <ContactSection />
        <CreditsSection />
      </ScreenScrollView>
    </Screen>
  );
}
