import {useAtomValue} from 'jotai';
import {useEffect, useRef} from 'react';

import {bannerAtom, deviceStore, showBanner} from '../device/state';
import {useMailbox} from './useMailbox';

const BANNER_DURATION_MS = 20_000;

function useMailBanner(): void {
  const mailbox = useMailbox();
  const seenIndexRef = useRef<number>(undefined);
  useEffect(() => {
    if (!mailbox) {
      return;
    }
    const [latest] = mailbox;
    if (latest && latest.index > (seenIndexRef.current ?? Infinity)) {
      showBanner({
        source: `Mail to ${latest.recipient}`,
        title: `Code: ${latest.code}`,
      });
    }
    seenIndexRef.current = latest?.index ?? -1;
  }, [mailbox]);
}

/** Takes its own row above the app, so that it never covers a control. */
export function SystemBanner() {
  const banner = useAtomValue(bannerAtom, {store: deviceStore});
  useMailBanner();

  useEffect(() => {
    const timer = setTimeout(() => showBanner(null), BANNER_DURATION_MS);
    return () => clearTimeout(timer);
  }, [banner]);

  if (!banner) {
    return null;
  }
  const {source, title, body, onOpen} = banner;
  return (
    <div role="status" className="system-banner">
      <div>
        <small>{source}</small>
        <strong>{title}</strong>
        {body && <p>{body}</p>}
      </div>
      {onOpen && (
        <button
          type="button"
          onClick={() => {
            showBanner(null);
            onOpen();
          }}>
          Open
        </button>
      )}
      <button type="button" onClick={() => showBanner(null)}>
        Hide
      </button>
    </div>
  );
}
