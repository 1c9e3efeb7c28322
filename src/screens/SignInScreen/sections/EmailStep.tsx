import {valibotResolver} from '@hookform/resolvers/valibot';
import Lock from 'lucide-react-native/icons/lock';
import LogIn from 'lucide-react-native/icons/log-in';
import {useController, useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {useRequestCodeMutation} from '@/api/auth';
import {parseRequestFailure} from '@/api/errors';
import {Button} from '@/components/Button';
import {Notice} from '@/components/Notice';
import {ScreenScrollView} from '@/components/ScreenScrollView';
import {TextField} from '@/components/form/TextField';
import {emailFormSchema} from '@/features/signIn/validation';

import {RequestErrorNotice} from '../components/RequestErrorNotice';
import {StepIntro} from '../components/StepIntro';

interface EmailStepProps {
  purpose: 'general' | 'review' | 'expired';
  initialEmail: string;
  onCodeSent: (email: string) => void;
}

export function EmailStep({purpose, initialEmail, onCodeSent}: EmailStepProps) {
  const {t} = useTranslation('signIn');
  const {mutate, error, isPending} = useRequestCodeMutation();
  const {control, handleSubmit, setError} = useForm({
    defaultValues: {email: initialEmail},
    resolver: valibotResolver(emailFormSchema),
  });
  const {field, fieldState} = useController({control, name: 'email'});

  const requestCode = handleSubmit(({email}) => {
    // The keyboard's Send key stays active, and a second code would cancel the first.
    if (isPending) {
      return;
    }
    mutate(email, {
      onSuccess: () => onCodeSent(email),
      onError: requestError => {
        if (parseRequestFailure(requestError).status === 422) {
          setError('email', {type: 'server'});
        }
      },
    });
  });

  return (
    <ScreenScrollView
      actions={
        <Button
          title={t('email.submit')}
          isLoading={isPending}
          onPress={() => requestCode()}
        />
      }>
      <View className="gap-5 px-gutter pt-2">
        <StepIntro
          icon={LogIn}
          title={t(`email.title.${purpose}`)}
          message={t(
            purpose === 'expired' ? 'email.expiredMessage' : 'email.message',
          )}
        />
        <TextField
          ref={field.ref}
          label={t('email.label')}
          placeholder={t('email.placeholder')}
          value={field.value}
          onChangeText={field.onChange}
          onSubmitEditing={() => requestCode()}
          autoCapitalize="none"
          autoComplete="email"
          autoCorrect={false}
          inputMode="email"
          enterKeyHint="send"
          error={fieldState.error && t('email.invalid')}
        />
        <RequestErrorNotice error={error} />
        <Notice tone="neutral" icon={Lock} message={t('email.privacy')} />
      </View>
    </ScreenScrollView>
  );
}
