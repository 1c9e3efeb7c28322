import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Heading} from '@/components/Heading';
import {Logo} from '@/components/Logo';
import {Screen} from '@/components/Screen';
import {ScreenScrollView} from '@/components/ScreenScrollView';
import {Text} from '@/components/Text';

import {ContactSection} from './sections/ContactSection';
import {CreditsSection} from './sections/CreditsSection';
import {PrivacySection, TermsSection} from './sections/PolicySections';

export function AboutScreen() {
  const {t} = useTranslation('profile');
  return (
    <Screen title={t('about.title')}>
      <ScreenScrollView>
        <View className="flex-row items-center gap-3.5 px-gutter pb-5 pt-1">
          <Logo size={64} />
          <View className="flex-1">
            <Heading size="heading">{t('about.appName')}</Heading>
            <Text size="label" color="text-secondary">
              {t('about.tagline')}
            </Text>
          </View>
        </View>
        <TermsSection />
        <PrivacySection />
        <ContactSection />
        <CreditsSection />
      </ScreenScrollView>
    </Screen>
  );
}
