import {useState} from 'react';

import {type DevEnvironment, postDevApi} from '../devApi';
import {getSettings, updateSettings} from '../device/state';
import {
  STORAGE_KEYS,
  type Session,
  buildSessionEntries,
} from '../device/storageKeys';
import {useMailbox} from './useMailbox';

const VISIBLE_MAIL_COUNT = 3;

const NOTIFICATION_LABELS = {
  placeUpdate: 'New review',
  badgeAwarded: 'Badge',
  reminder: 'Reminder',
};

interface AccountPanelProps {
  testLogins: DevEnvironment['testLogins'];
  restartApp: () => void;
}

export function AccountPanel({testLogins, restartApp}: AccountPanelProps) {
  const mailbox = useMailbox() ?? [];
  const [isSignInNeeded, setIsSignInNeeded] = useState(false);

  async function signIn(login: DevEnvironment['testLogins'][number]) {
    const session = await postDevApi<Session>('/members', login);
    Object.assign(localStorage, buildSessionEntries(session));
    setIsSignInNeeded(false);
    restartApp();
  }

  async function sendNotification(type: string) {
    const token = localStorage.getItem(STORAGE_KEYS.token);
    setIsSignInNeeded(token === null);
    if (token) {
      if (getSettings().pushPermission === 'undetermined') {
        updateSettings({pushPermission: 'granted'});
      }
      await postDevApi('/notifications', {type}, token);
    }
  }

  return (
    <>
      <section>
        <h2>Test logins</h2>
        {testLogins.map(login => (
          <button key={login.email} type="button" onClick={() => signIn(login)}>
            {login.displayName}, {login.role}
          </button>
        ))}
      </section>
      <section>
        <h2>Mailbox</h2>
        {mailbox.length === 0 && <p>Sign-in codes arrive here.</p>}
        {mailbox.slice(0, VISIBLE_MAIL_COUNT).map(mail => (
          <p key={mail.index}>
            {mail.recipient} <strong>{mail.code}</strong>
          </p>
        ))}
      </section>
      <section>
        <h2>Push to the signed-in member</h2>
        {Object.entries(NOTIFICATION_LABELS).map(([type, label]) => (
          <button
            key={type}
            type="button"
            onClick={() => sendNotification(type)}>
            {label}
          </button>
        ))}
        {isSignInNeeded && <p role="alert">Sign in first.</p>}
      </section>
    </>
  );
}
