import Flag from 'lucide-react-native/icons/flag';
import Lock from 'lucide-react-native/icons/lock';
import MapPin from 'lucide-react-native/icons/map-pin';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import Trash from 'lucide-react-native/icons/trash';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import UserRound from 'lucide-react-native/icons/user-round';
import {useTranslation} from 'react-i18next';

import {AboutSection} from '../components/AboutSection';
import {Topic} from '../components/Topic';

const TERMS_TOPICS = [
  {name: 'honesty', icon: MessageSquareText},
  {name: 'respect', icon: Flag},
  {name: 'accuracy', icon: TriangleAlert},
] as const;

const PRIVACY_TOPICS = [
  {name: 'location', icon: MapPin},
  {name: 'needs', icon: Lock},
  {name: 'account', icon: UserRound},
  {name: 'deletion', icon: Trash},
] as const;

export function TermsSection() {
  const {t} = useTranslation('profile');
  return (
    <AboutSection title={t('terms.title')}>
      {TERMS_TOPICS.map(({name, icon}) => (
        <Topic
          key={name}
          icon={icon}
          title={t(`terms.${name}.title`)}
          text={t(`terms.${name}.text`)}
        />
      ))}
    </AboutSection>
  );
}

export function PrivacySection() {
  const {t} = useTranslation('profile');
  return (
    <AboutSection title={t('privacy.title')}>
      {PRIVACY_TOPICS.map(({name, icon}) => (
        <Topic
          key={name}
          icon={icon}
          title={t(`privacy.${name}.title`)}
          text={t(`privacy.${name}.text`)}
        />
      ))}
    </AboutSection>
  );
}
