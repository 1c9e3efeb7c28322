import Mail from 'lucide-react-native/icons/mail';
import {useTranslation} from 'react-i18next';

import {useAdapters} from '@/atoms/adapters';

import {AboutSection} from '../components/AboutSection';
import {LinkButton} from '../components/LinkButton';
import {Topic} from '../components/Topic';

export function ContactSection() {
  const {t} = useTranslation('profile');
  const {operatorName, operatorEmail} = useAdapters().config;
  return (
    <AboutSection title={t('contact.title')}>
      <Topic
        icon={Mail}
        title={operatorName}
        text={t('contact.text', {email: operatorEmail})}
      />
      <LinkButton title={t('contact.action')} url={`mailto:${operatorEmail}`} />
    </AboutSection>
  );
}
