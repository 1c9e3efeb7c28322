import MapIcon from 'lucide-react-native/icons/map';
import Type from 'lucide-react-native/icons/type';
import {useTranslation} from 'react-i18next';

import {AboutSection} from '../components/AboutSection';
import {LinkButton} from '../components/LinkButton';
import {Topic} from '../components/Topic';

const OSM_COPYRIGHT_URL = 'https://www.openstreetmap.org/copyright';

export function CreditsSection() {
  const {t} = useTranslation(['profile', 'place']);
  return (
    <AboutSection title={t('credits.title')}>
      <Topic
        icon={MapIcon}
        title={t('place:osmCredit')}
        text={t('credits.data')}
      />
      <LinkButton title={t('credits.action')} url={OSM_COPYRIGHT_URL} />
      <Topic
        icon={Type}
        title={t('credits.designTitle')}
        text={t('credits.design')}
      />
    </AboutSection>
  );
}
