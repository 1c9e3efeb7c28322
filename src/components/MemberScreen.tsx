import {useAtomValue} from 'jotai';
import type {PropsWithChildren} from 'react';

import {memberIdAtom} from '@/atoms/session';

import type {IconGlyph} from './Icon';
import {Screen} from './Screen';
import {SignInPrompt} from './SignInPrompt';

interface MemberScreenProps extends PropsWithChildren {
  title: string;
  signedOutIcon: IconGlyph;
  signedOutMessage: string;
}

/** A `Screen` that shows `children` to a member and a sign-in prompt to a visitor. */
export function MemberScreen({
  title,
  signedOutIcon,
  signedOutMessage,
  children,
}: MemberScreenProps) {
  const isSignedIn = useAtomValue(memberIdAtom) !== null;
  return (
    <Screen title={title}>
      {isSignedIn ? (
        children
      ) : (
        <SignInPrompt icon={signedOutIcon} message={signedOutMessage} />
      )}
    </Screen>
  );
}
