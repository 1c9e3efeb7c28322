import {useAtomValue} from 'jotai';
import MessageCircleQuestionMark from 'lucide-react-native/icons/message-circle-question-mark';
import Phone from 'lucide-react-native/icons/phone';
import Share from 'lucide-react-native/icons/share';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {PlaceSummary} from '@/api/generated/model';
import {Button} from '@/components/Button';
import {ErrorNotice} from '@/components/ErrorNotice';
import {ModalSheet} from '@/components/ModalSheet';
import {Text} from '@/components/Text';
import {OptionTiles} from '@/components/form/OptionTiles';
import {
  buildPhoneUrl,
  listPhoneNumbers,
} from '@/features/placeCard/contactText';
import {buildVenueMessage} from '@/features/placeCard/venueMessage';
import {
  type NeedsProfile,
  needsProfileAtom,
} from '@/features/suitability/needsProfile';
import {useSuitability} from '@/features/suitability/useSuitability';
import type {Language} from '@/locales/i18n';

import {useExternalActions} from '../hooks/useExternalActions';

/** The venue's language comes first and is the default, whatever the phone's. */
const MESSAGE_LANGUAGES = ['it', 'en'] as const;

interface AskVenueProps {
  place: PlaceSummary;
  phone: string | null;
}

/** The button and its sheet. It renders nothing unless one of the user's needs is unanswered. */
export function AskVenue({place, phone}: AskVenueProps) {
  const {t} = useTranslation('card');
  const needs = useAtomValue(needsProfileAtom);
  const suitability = useSuitability(place);
  const [isOpen, setIsOpen] = useState(false);
  if (needs === null || !suitability?.openQuestions.length) {
    return null;
  }
  return (
    <>
      <Button
        isCompact
        variant="secondary"
        icon={MessageCircleQuestionMark}
        title={t('ask.title')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <AskVenueSheet
          place={place}
          phone={phone}
          needs={needs}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

interface AskVenueSheetProps extends AskVenueProps {
  needs: NeedsProfile;
  onClose: () => void;
}

function AskVenueSheet({place, phone, needs, onClose}: AskVenueSheetProps) {
  const {t, i18n} = useTranslation('card');
  const {openUrl, shareText, error} = useExternalActions();
  const [language, setLanguage] = useState<Language>(MESSAGE_LANGUAGES[0]);
  const [phoneNumber] = listPhoneNumbers(phone);
  const message = buildVenueMessage(i18n, {place, needs, language});
  return (
    <ModalSheet
      title={t('ask.title')}
      onClose={onClose}
      actions={
        <>
          <Button
            icon={Share}
            title={t('ask.share')}
            onPress={() =>
              shareText(t('ask.subject', {lng: language}), message)
            }
          />
          {phoneNumber && (
            <Button
              variant="secondary"
              icon={Phone}
              title={t('ask.call', {phone: phoneNumber})}
              onPress={() => openUrl(buildPhoneUrl(phoneNumber))}
            />
          )}
        </>
      }>
      <View className="gap-3 px-gutter">
        <Text color="text-secondary">{t('ask.introduction')}</Text>
        {error && <ErrorNotice message={error} />}
        <OptionTiles
          label={t('ask.language')}
          columnCount={2}
          value={language}
          onChange={setLanguage}
          options={MESSAGE_LANGUAGES.map(value => ({
            value,
            title: t(`ask.languageName.${value}`),
          }))}
        />
        <View className="rounded-card bg-surface-muted p-4">
          <Text selectable accessibilityLanguage={language}>
            {message}
          </Text>
        </View>
      </View>
    </ModalSheet>
  );
}
