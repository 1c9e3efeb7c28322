import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import ImageOff from 'lucide-react-native/icons/image-off';
import {useTranslation} from 'react-i18next';
import {match} from 'ts-pattern';

import type {IconGlyph} from '@/components/Icon';
import {useFormatters} from '@/hooks/useFormatters';
import {useIsOnline} from '@/hooks/useIsOnline';
import type {Tone} from '@/theme/tones';

import type {PhotoRefusal, QueuedReview} from './schemas';

export interface QueueStatus {
  tone: Tone;
  icon: IconGlyph;
  title: string;
  message: string;
}

export function useRefusalMessage(): (
  refusal: Pick<PhotoRefusal, 'label' | 'reason'>,
) => string {
  const {t} = useTranslation(['review', 'card']);
  return ({label, reason}) =>
    t(`photos.refusal.${reason}`, {label: t(`card:photos.label.${label}`)});
}

/** Returns `getQueueStatus`, which describes an entry to its member. */
export function useQueueStatus(): (entry: QueuedReview) => QueueStatus {
  const {t} = useTranslation('review');
  const {formatMoment} = useFormatters();
  const getRefusalMessage = useRefusalMessage();
  const isOnline = useIsOnline();

  const buildQueuedStatus = (message: string): QueueStatus => ({
    tone: 'warning',
    icon: Clock,
    title: t('queue.queued'),
    message,
  });
  const buildFailedStatus = (message: string): QueueStatus => ({
    tone: 'negative',
    icon: CircleAlert,
    title: t('queue.notPosted'),
    message,
  });

  return ({state, isContentSaved}) =>
    match(state)
      .returnType<QueueStatus>()
      .with({type: 'failed'}, ({reason}) =>
        buildFailedStatus(t(`queue.failure.${reason}`)),
      )
      .with({type: 'conflict'}, () => buildFailedStatus(t('queue.conflict')))
      .with({type: 'photosRefused'}, ({refusals}) => ({
        tone: 'warning',
        icon: ImageOff,
        title: t('queue.photosRefused', {count: refusals.length}),
        message: [
          t('queue.reviewIsPosted'),
          ...refusals.map(getRefusalMessage),
        ].join(' '),
      }))
      .when(
        () => isContentSaved,
        () => buildQueuedStatus(t('queue.photosWaiting')),
      )
      .with({type: 'rateLimited'}, ({retryAt}) =>
        buildQueuedStatus(
          t('queue.rateLimited', {moment: formatMoment(retryAt)}),
        ),
      )
      .when(
        () => !isOnline,
        () => buildQueuedStatus(t('queue.offline')),
      )
      .with({type: 'retrying'}, () => buildQueuedStatus(t('queue.retrying')))
      .with({type: 'pending'}, () => buildQueuedStatus(t('queue.sending')))
      .exhaustive();
}
