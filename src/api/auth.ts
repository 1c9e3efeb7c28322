import {
  type UseMutationResult,
  useMutation,
  useQueryClient,
} from '@tanstack/react-query';
import {useSetAtom} from 'jotai';
import {useTranslation} from 'react-i18next';

import {startSessionAtom, updateMemberAtom} from '@/atoms/session';
import {pendingSignInAtom} from '@/features/signIn/pendingSignIn';
import {selectLanguage} from '@/locales/i18n';

import {useApi} from './ApiProvider';
import type {CodeVerification} from './generated/model';
import {SESSION_QUERY_KEY} from './queryClient';

/** The mutation's variable is the e-mail address. */
export function useRequestCodeMutation(): UseMutationResult<
  void,
  Error,
  string
> {
  const api = useApi();
  const {i18n} = useTranslation();
  return useMutation({
    mutationFn: async email => {
      await api.requestCode({email, locale: selectLanguage([i18n.language])});
    },
  });
}

export function useVerifyCodeMutation(): UseMutationResult<
  void,
  Error,
  CodeVerification
> {
  const api = useApi();
  const startSession = useSetAtom(startSessionAtom);
  const setPendingSignIn = useSetAtom(pendingSignInAtom);
  return useMutation({
    mutationFn: async verification => {
      await startSession((await api.verifyCode(verification)).data);
      setPendingSignIn(null);
    },
  });
}

/** The first display name also records that the member accepted the terms. */
export function useDisplayNameMutation(): UseMutationResult<
  void,
  Error,
  string
> {
  const api = useApi();
  const queryClient = useQueryClient();
  const updateMember = useSetAtom(updateMemberAtom);
  return useMutation({
    mutationFn: async displayName => {
      updateMember((await api.updateMe({displayName})).data);
      // Cached reviews carry the previous name.
      void queryClient.invalidateQueries({queryKey: [SESSION_QUERY_KEY]});
    },
  });
}
