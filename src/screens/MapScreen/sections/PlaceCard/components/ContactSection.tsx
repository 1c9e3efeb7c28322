import Clock from 'lucide-react-native/icons/clock';
import Globe from 'lucide-react-native/icons/globe';
import Phone from 'lucide-react-native/icons/phone';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {PublicPlace} from '@/api/generated/model';
import {ErrorNotice} from '@/components/ErrorNotice';
import {Heading} from '@/components/Heading';
import {Icon, type IconGlyph} from '@/components/Icon';
import {SectionBand} from '@/components/Separators';
import {Text} from '@/components/Text';
import {TouchTarget} from '@/components/TouchTarget';
import {
  buildPhoneUrl,
  formatOpeningHours,
  formatWebsite,
  listPhoneNumbers,
} from '@/features/placeCard/contactText';

import {useExternalActions} from '../hooks/useExternalActions';

export function ContactSection({place}: {place: PublicPlace}) {
  const {t, i18n} = useTranslation(['card', 'place']);
  const {openUrl, error} = useExternalActions();
  const {website, openingHours} = place;
  const phoneNumbers = listPhoneNumbers(place.phone);
  if (phoneNumbers.length === 0 && !website && !openingHours) {
    return null;
  }
  return (
    <>
      <SectionBand />
      <View className="px-gutter py-4">
        <Heading>{t('contact.title')}</Heading>
        {openingHours && (
          <View className="flex-row gap-3 py-3">
            <Icon glyph={Clock} />
            <Text className="flex-1">
              {formatOpeningHours(i18n, openingHours)}
            </Text>
          </View>
        )}
        {phoneNumbers.map(phone => (
          <ContactLink
            key={phone}
            icon={Phone}
            title={phone}
            label={t('contact.call', {phone})}
            onPress={() => openUrl(buildPhoneUrl(phone))}
          />
        ))}
        {website && (
          <ContactLink
            icon={Globe}
            title={formatWebsite(website)}
            label={t('contact.website', {website: formatWebsite(website)})}
            onPress={() => openUrl(website)}
          />
        )}
        {error && <ErrorNotice message={error} className="mb-2" />}
        <Text size="caption" color="text-secondary">
          {t('place:osmCredit')}
        </Text>
      </View>
    </>
  );
}

interface ContactLinkProps {
  icon: IconGlyph;
  title: string;
  label: string;
  onPress: () => void;
}

function ContactLink({icon, title, label, onPress}: ContactLinkProps) {
  return (
    <TouchTarget
      label={label}
      onPress={onPress}
      className="flex-row items-center gap-3">
      <Icon glyph={icon} />
      <Text weight="medium" color="primary" className="flex-1">
        {title}
      </Text>
    </TouchTarget>
  );
}
