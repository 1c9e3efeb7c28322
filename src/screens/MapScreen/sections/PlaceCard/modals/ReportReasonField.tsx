import {type Control, useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {TextField} from '@/components/form/TextField';
import {countCodePoints} from '@/utils/text';

import type {ReportValues} from '../hooks/useReportForm';

const MAX_REASON_LENGTH = 200;

export function ReportReasonField({control}: {control: Control<ReportValues>}) {
  const {t} = useTranslation('card');
  const {field, fieldState} = useController({
    control,
    name: 'reason',
    rules: {
      validate: reason =>
        countCodePoints(reason) <= MAX_REASON_LENGTH ||
        t('report.reasonTooLong', {maxLength: MAX_REASON_LENGTH}),
    },
  });
  return (
    <TextField
      multiline
      ref={field.ref}
      label={t('report.reason')}
      value={field.value}
      onChangeText={field.onChange}
      counter={`${countCodePoints(field.value)} / ${MAX_REASON_LENGTH}`}
      error={fieldState.error?.message}
    />
  );
}
