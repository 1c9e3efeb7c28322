import {useAtomValue, useSetAtom} from 'jotai';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Flag from 'lucide-react-native/icons/flag';
import {type ReactNode, useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {Review} from '@/api/generated/model';
import {memberIdAtom} from '@/atoms/session';
import {Button} from '@/components/Button';
import {ErrorNotice} from '@/components/ErrorNotice';
import {MenuRow} from '@/components/MenuRow';
import {ModalSheet} from '@/components/ModalSheet';
import {Text} from '@/components/Text';
import {hideAuthorAtom} from '@/features/hiddenAuthors/hiddenAuthors';
import {useToast} from '@/hooks/useToast';
import {useAppNavigation} from '@/navigation/useAppNavigation';

import {useReportForm} from '../hooks/useReportForm';
import {ReportReasonField} from './ReportReasonField';

type Step = 'menu' | 'report' | 'hide';

interface StepContent {
  title: string;
  body: ReactNode;
  confirmButton?: ReactNode;
}

interface ReviewOptionsSheetProps {
  review: Review;
  onClose: () => void;
}

/** Report and Hide this author. The steps share one sheet, since iOS presents one modal at a time. */
export function ReviewOptionsSheet({review, onClose}: ReviewOptionsSheetProps) {
  const {t} = useTranslation(['card', 'common']);
  const navigation = useAppNavigation();
  const showToast = useToast();
  const memberId = useAtomValue(memberIdAtom);
  const hideAuthor = useSetAtom(hideAuthorAtom);
  const reportForm = useReportForm(review, onClose);
  const [requestedStep, setRequestedStep] = useState<Step>('menu');
  const name = review.authorName;

  // A visitor who signs in to report may turn out to be the author.
  const isOwn = memberId === review.userId;
  useEffect(() => {
    if (isOwn) {
      onClose();
    }
  }, [isOwn, onClose]);

  if (isOwn) {
    return null;
  }

  const startReport = () => {
    setRequestedStep('report');
    if (memberId === null) {
      navigation.navigate('SignIn');
    }
  };
  const confirmHide = () => {
    hideAuthor(review);
    showToast(t('hiddenAuthors.done', {name}));
    onClose();
  };

  const steps: Record<Step, StepContent> = {
    menu: {
      title: t('reviews.optionsTitle', {name}),
      body: (
        <>
          <MenuRow
            icon={Flag}
            title={t('report.action')}
            onPress={startReport}
          />
          <MenuRow
            icon={EyeOff}
            title={t('hiddenAuthors.action')}
            onPress={() => setRequestedStep('hide')}
          />
        </>
      ),
    },
    report: {
      title: t('report.title'),
      body: (
        <View className="gap-4 px-gutter">
          <Text color="text-secondary">{t('report.message')}</Text>
          {reportForm.error && <ErrorNotice message={reportForm.error} />}
          <ReportReasonField control={reportForm.control} />
        </View>
      ),
      confirmButton: (
        <Button
          variant="destructive"
          title={t('report.confirm')}
          isLoading={reportForm.isSubmitting}
          onPress={reportForm.submit}
        />
      ),
    },
    hide: {
      title: t('hiddenAuthors.confirmTitle', {name}),
      body: (
        <Text color="text-secondary" className="px-gutter">
          {t('hiddenAuthors.message')}
        </Text>
      ),
      confirmButton: (
        <Button title={t('hiddenAuthors.confirm')} onPress={confirmHide} />
      ),
    },
  };
  const isSignInPending = requestedStep === 'report' && memberId === null;
  const {title, body, confirmButton} =
    steps[isSignInPending ? 'menu' : requestedStep];
  return (
    <ModalSheet
      title={title}
      onClose={onClose}
      actions={
        confirmButton && (
          <>
            {confirmButton}
            <Button
              variant="neutral"
              title={t('common:cancel')}
              onPress={onClose}
            />
          </>
        )
      }>
      {body}
    </ModalSheet>
  );
}
