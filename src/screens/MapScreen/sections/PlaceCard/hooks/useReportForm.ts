import {type Control, useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {parseRequestFailure} from '@/api/errors';
import type {Review} from '@/api/generated/model';
import {useReportReviewMutation} from '@/api/reports';
import {useErrorMessage} from '@/hooks/useErrorMessage';
import {useToast} from '@/hooks/useToast';

export interface ReportValues {
  reason: string;
}

interface ReportForm {
  control: Control<ReportValues>;
  submit: () => void;
  isSubmitting: boolean;
  error: string | undefined;
}

export function useReportForm(review: Review, onDone: () => void): ReportForm {
  const {t} = useTranslation('card');
  const showToast = useToast();
  const getErrorMessage = useErrorMessage();
  const {mutateAsync: reportReview} = useReportReviewMutation(review);
  const {control, handleSubmit, setError, formState} = useForm<ReportValues>({
    defaultValues: {reason: ''},
  });

  const showFailure = (error: unknown) => {
    const {code, errors, status} = parseRequestFailure(error);
    if (errors?.reason) {
      setError('reason', {message: t('report.reasonInvalid')});
    } else if (code === 'report_exists') {
      setError('root', {message: t('report.alreadyReported')});
    } else if (code === 'not_found' || code === 'review_removed') {
      setError('root', {message: t('report.gone')});
    } else if (status !== 401) {
      // A 401 opens Sign-in, and the form is waiting when the member returns.
      setError('root', {message: getErrorMessage(error)});
    }
  };

  const submit = handleSubmit(({reason}) =>
    reportReview(reason.trim()).then(() => {
      showToast(t('report.done'));
      onDone();
    }, showFailure),
  );

  return {
    control,
    submit: () => submit(),
    isSubmitting: formState.isSubmitting,
    error: formState.errors.root?.message,
  };
}
