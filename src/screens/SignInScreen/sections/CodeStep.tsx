import {valibotResolver} from '@hookform/resolvers/valibot';
import Mail from 'lucide-react-native/icons/mail';
import MailCheck from 'lucide-react-native/icons/mail-check';
import {useController, useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {useRequestCodeMutation, useVerifyCodeMutation} from '@/api/auth';
import {parseRequestFailure} from '@/api/errors';
import {Button} from '@/components/Button';
import {Notice} from '@/components/Notice';
import {ScreenScrollView} from '@/components/ScreenScrollView';
import {codeFormSchema} from '@/features/signIn/validation';
import {useHardwareBack} from '@/hooks/useHardwareBack';

import {CodeField} from '../components/CodeField';
import {RequestErrorNotice} from '../components/RequestErrorNotice';
import {StepIntro} from '../components/StepIntro';

interface CodeStepProps {
  email: string;
  onResend: () => void;
  onBack: () => void;
}

export function CodeStep({email, onResend, onBack}: CodeStepProps) {
  const {t} = useTranslation(['signIn', 'common']);
  const verification = useVerifyCodeMutation();
  const resend = useRequestCodeMutation();
  const {control, handleSubmit, setError, clearErrors, reset} = useForm({
    defaultValues: {code: ''},
    resolver: valibotResolver(codeFormSchema),
    reValidateMode: 'onSubmit',
  });
  const {field, fieldState} = useController({control, name: 'code'});
  useHardwareBack(onBack);

  const highlightCode = (error: Error) => {
    const {status, code} = parseRequestFailure(error);
    if (status === 422) {
      const key = code === 'expired_code' ? 'code.expired' : 'code.wrong';
      setError('code', {type: 'server', message: t(key)});
    }
  };

  const verifyCode = handleSubmit(({code}) => {
    // A code works once, so a second request would report it as expired.
    if (!verification.isPending) {
      resend.reset();
      verification.mutate({email, code}, {onError: highlightCode});
    }
  });

  const resendCode = () => {
    verification.reset();
    resend.mutate(email, {
      onSuccess: () => {
        reset();
        onResend();
      },
    });
  };

  const fieldError =
    fieldState.error?.type === 'server'
      ? fieldState.error.message
      : fieldState.error && t('code.incomplete');

  return (
    // The iOS number pad has no return key, so the button rises with it.
    <ScreenScrollView
      actions={
        <Button
          title={t('common:signIn')}
          isLoading={verification.isPending}
          onPress={() => verifyCode()}
        />
      }>
      <View className="gap-5 px-gutter pt-2">
        <StepIntro
          icon={Mail}
          title={t('code.title')}
          message={t('code.message')}
          emphasis={email}
        />
        <CodeField
          value={field.value}
          onChange={code => {
            field.onChange(code);
            clearErrors();
          }}
          onSubmit={() => verifyCode()}
          error={fieldError}
        />
        <RequestErrorNotice error={verification.error ?? resend.error} />
        {resend.isSuccess && (
          <Notice
            isAnnounced
            tone="positive"
            icon={MailCheck}
            message={t('code.resent')}
          />
        )}
        <Button
          variant="text"
          title={t('code.resend')}
          isLoading={resend.isPending}
          onPress={resendCode}
        />
      </View>
    </ScreenScrollView>
  );
}
