import {useSetAtom} from 'jotai';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {Button} from '@/components/Button';
import {Notice} from '@/components/Notice';
import {useOpenReviewForm} from '@/features/reviews/useOpenReviewForm';

import {ConflictSheet} from './ConflictSheet';
import {DiscardSheet} from './DiscardSheet';
import {discardEntryAtom, useQueuedReview} from './queue';
import {isAwaitingMember} from './queueRules';
import type {QueuedReview} from './schemas';
import {useQueueStatus} from './useQueueStatus';

/** Renders nothing unless the member has a queue entry for the place. */
export function QueuedReviewNotice({placeId}: {placeId: string}) {
  const entry = useQueuedReview(placeId);
  const getQueueStatus = useQueueStatus();
  if (entry === undefined) {
    return null;
  }
  const needsDecision = isAwaitingMember(entry);
  return (
    <Notice isAnnounced={needsDecision} {...getQueueStatus(entry)}>
      {needsDecision && <EntryActions entry={entry} />}
    </Notice>
  );
}

function EntryActions({entry}: {entry: QueuedReview}) {
  const {t} = useTranslation('review');
  const openReviewForm = useOpenReviewForm();
  const discardEntry = useSetAtom(discardEntryAtom);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const openSheet = () => setIsSheetOpen(true);
  const closeSheet = () => setIsSheetOpen(false);
  const handleDiscard = () => discardEntry(entry);

  if (entry.state.type === 'conflict') {
    return (
      <>
        <Button
          isCompact
          variant="text"
          title={t('queue.resolve')}
          onPress={openSheet}
        />
        {isSheetOpen && (
          <ConflictSheet
            entry={entry}
            onReplace={closeSheet}
            onDiscard={handleDiscard}
            onClose={closeSheet}
          />
        )}
      </>
    );
  }
  const isReviewPosted = entry.state.type === 'photosRefused';
  return (
    <>
      <Button
        isCompact
        variant="text"
        title={t('queue.edit')}
        onPress={() => openReviewForm(entry.place.id)}
      />
      <Button
        isCompact
        variant={isReviewPosted ? 'text' : 'destructiveText'}
        title={t(isReviewPosted ? 'queue.dismiss' : 'queue.discard')}
        onPress={isReviewPosted ? handleDiscard : openSheet}
      />
      {isSheetOpen && (
        <DiscardSheet
          isEdit={entry.isPosted}
          onConfirm={handleDiscard}
          onCancel={closeSheet}
        />
      )}
    </>
  );
}
