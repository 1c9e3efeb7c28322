import {valibotResolver} from '@hookform/resolvers/valibot';
import type {PropsWithChildren} from 'react';
import {useController, useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {useDisplayNameMutation} from '@/api/auth';
import {parseRequestFailure} from '@/api/errors';
import {Button} from '@/components/Button';
import {ErrorNotice} from '@/components/ErrorNotice';
import {ScreenScrollView} from '@/components/ScreenScrollView';
import {Text} from '@/components/Text';
import {TextField} from '@/components/form/TextField';
import {useErrorMessage} from '@/hooks/useErrorMessage';
import {useAppNavigation} from '@/navigation/useAppNavigation';

import {DISPLAY_NAME_LENGTH, displayNameFormSchema} from './validation';

interface DisplayNameFormProps extends PropsWithChildren {
  /** Null for the first name, which also accepts the terms. */
  currentName: string | null;
  onChange?: (name: string) => void;
  onSave?: () => void;
}

/** `children` introduce the field. */
export function DisplayNameForm({
  currentName,
  onChange,
  onSave,
  children,
}: DisplayNameFormProps) {
  const {t} = useTranslation(['signIn', 'common']);
  const navigation = useAppNavigation();
  const getErrorMessage = useErrorMessage();
  const {mutate, reset, error, isPending} = useDisplayNameMutation();
  const {control, handleSubmit} = useForm({
    defaultValues: {displayName: currentName ?? ''},
    resolver: valibotResolver(displayNameFormSchema),
  });
  const {field, fieldState} = useController({control, name: 'displayName'});
  const isFirstName = currentName === null;
  const isRefused = parseRequestFailure(error).status === 422;

  const saveName = handleSubmit(({displayName}) =>
    mutate(displayName, {onSuccess: onSave}),
  );

  return (
    <ScreenScrollView
      actions={
        <Button
          title={t(isFirstName ? 'name.submit' : 'common:save')}
          isLoading={isPending}
          onPress={() => saveName()}
        />
      }>
      <View className="gap-5 px-gutter pt-2">
        {children}
        <TextField
          // The keyboard would cover the terms.
          autoFocus={!isFirstName}
          ref={field.ref}
          label={t('name.label')}
          hint={t('name.hint', DISPLAY_NAME_LENGTH)}
          value={field.value}
          onChangeText={text => {
            field.onChange(text);
            onChange?.(text);
            if (error) {
              reset();
            }
          }}
          onSubmitEditing={() => saveName()}
          autoCapitalize="words"
          autoComplete="nickname"
          autoCorrect={false}
          enterKeyHint="done"
          error={
            fieldState.invalid || isRefused
              ? t('name.invalid', DISPLAY_NAME_LENGTH)
              : undefined
          }
        />
        {error && !isRefused && (
          <ErrorNotice message={getErrorMessage(error)} />
        )}
        {isFirstName && (
          <View className="items-start rounded-card bg-surface-muted pt-3">
            <Text size="label" color="text-secondary" className="px-3">
              {t('name.terms')}
            </Text>
            <Button
              isCompact
              variant="text"
              title={t('name.readTerms')}
              onPress={() => navigation.navigate('About')}
            />
          </View>
        )}
      </View>
    </ScreenScrollView>
  );
}
