import {valibotResolver} from '@hookform/resolvers/valibot';
import {useSetAtom} from 'jotai';
import {FormProvider, useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import type {Place} from '@/api/generated/model';
import {ScreenScrollView} from '@/components/ScreenScrollView';
import {SectionBand} from '@/components/Separators';
import {LeaveSheet} from '@/features/leaveGuard/LeaveSheet';
import {useLeaveGuard} from '@/features/leaveGuard/useLeaveGuard';
import {removeDraftAtom} from '@/features/reviewQueue/drafts';
import {discardReviewAtom, useQueuedReview} from '@/features/reviewQueue/queue';
import {
  excludeRefusedPhotos,
  isAwaitingMember,
} from '@/features/reviewQueue/queueRules';
import type {ReviewValues} from '@/features/reviewQueue/reviewValues';
import {useToast} from '@/hooks/useToast';

import {DeleteButton} from '../components/DeleteButton';
import {DiscardButton} from '../components/DiscardButton';
import {SubmitButton} from '../components/SubmitButton';
import {useCurrentDraft} from '../hooks/useCurrentDraft';
import {useDraft} from '../hooks/useDraft';
import {useErrorHighlights} from '../hooks/useErrorHighlights';
import type {FormSource} from '../hooks/useFormSource';
import {useSubmission} from '../hooks/useSubmission';
import {ConflictPrompt} from '../modals/ConflictPrompt';
import {reviewFormSchema} from '../validation';
import {FeaturesSection} from './FeaturesSection';
import {NoticesSection} from './NoticesSection';
import {PhotosSection} from './PhotosSection';
import {ScoreSection} from './ScoreSection';
import {VisitSection} from './VisitSection';

interface ReviewEditorProps {
  source: FormSource;
  /** The latest card, which may arrive after the form has started. */
  place: Place | undefined;
  isSignedIn: boolean;
}

export function ReviewEditor({source, place, isSignedIn}: ReviewEditorProps) {
  const {t} = useTranslation('review');
  const showToast = useToast();
  const removeDraft = useSetAtom(removeDraftAtom);
  const discardReview = useSetAtom(discardReviewAtom);
  const entry = useQueuedReview(source.draft.place.id);
  const draft = useCurrentDraft(source.draft, entry, place);
  const isEdit =
    entry && isAwaitingMember(entry) ? entry.isPosted : source.draft.isPosted;

  const form = useForm<ReviewValues>({
    defaultValues: draft.values,
    resolver: valibotResolver(reviewFormSchema),
    mode: 'onChange',
    shouldFocusError: false,
  });
  const {isChanged, markSaved} = useDraft(form, {...source, draft});
  const {isAsking, leave, stay} = useLeaveGuard(isChanged && isSignedIn);
  const {scrollViewRef, scrollToErrors} = useErrorHighlights(form, entry);
  const {submit, followEntry, isSending} = useSubmission(draft, result => {
    const postedMessage = t(isEdit ? 'saved' : 'posted');
    showToast(result === 'queued' ? t('queue.queued') : postedMessage);
    // Changes made while the review was being sent keep the form open.
    if (!isChanged) {
      leave();
    }
  });

  const submitForm = form.handleSubmit(
    values => {
      markSaved();
      submit({...values, photos: excludeRefusedPhotos(values.photos, entry)});
    },
    errors => scrollToErrors(Object.keys(errors)),
  );

  const discardAndLeave = () => {
    discardReview(draft);
    leave();
  };

  if (!isSignedIn) {
    return null;
  }
  const {reviewId} = entry ?? draft;
  // The card also reveals a review whose response was lost.
  const isPosted = isEdit || place?.ownReview?.id === reviewId;
  const isDeletable = isPosted && place?.ownReview?.status !== 'removed';
  return (
    <FormProvider {...form}>
      <ScreenScrollView
        ref={scrollViewRef}
        actions={
          <SubmitButton
            isEdit={isEdit}
            isSending={isSending}
            onPress={() => submitForm()}
          />
        }>
        <NoticesSection
          entry={isSending ? undefined : entry}
          isDraftRestored={source.isDraftRestored}
          isListed={place?.isListed ?? true}
        />
        <ScoreSection isEdit={isEdit} />
        <SectionBand />
        <FeaturesSection />
        <SectionBand />
        <PhotosSection placeId={draft.place.id} entry={entry} />
        <SectionBand />
        <VisitSection />
        {entry && !entry.isContentSaved && !isSending && (
          <DiscardButton isEdit={entry.isPosted} onDiscard={discardAndLeave} />
        )}
        {isDeletable && !isSending && (
          <DeleteButton
            review={{id: reviewId, placeId: draft.place.id}}
            onDelete={leave}
          />
        )}
      </ScreenScrollView>
      {entry?.state.type === 'conflict' && (
        <ConflictPrompt
          entry={entry}
          onReplace={followEntry}
          onDiscard={discardAndLeave}
        />
      )}
      {isAsking && (
        <LeaveSheet
          onConfirm={() => {
            removeDraft(draft);
            leave();
          }}
          onCancel={stay}
        />
      )}
    </FormProvider>
  );
}
