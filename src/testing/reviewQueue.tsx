import {NavigationContainer} from '@react-navigation/native';
import {onlineManager} from '@tanstack/react-query';
import {act} from '@testing-library/react-native';

import type {PhotoLabel, Review} from '@/api/generated/model';
import type {AppStore} from '@/atoms/adapters';
import {type Member, startSessionAtom} from '@/atoms/session';
import {QueuedReviewNotice} from '@/features/reviewQueue/QueuedReviewNotice';
import {enqueueReviewAtom} from '@/features/reviewQueue/queue';
import {
  type ReviewPhoto,
  type ReviewValues,
  createEmptyValues,
} from '@/features/reviewQueue/reviewValues';
import type {ReviewDraft} from '@/features/reviewQueue/schemas';
import {allEntriesAtom} from '@/features/reviewQueue/storage';
import {useReviewQueueSync} from '@/features/reviewQueue/useReviewQueueSync';

import {PLACE_ID, buildPlace, buildUser} from './factories';
import {
  type RenderContext,
  type RenderOptions,
  renderWithProviders,
} from './render';
import type {ReviewServer} from './reviewServer';

export const FIRST_BACKOFF_MS = 2_000;
export const HOUR_MS = 3_600_000;

/** Returns the default user's new review of the default place. */
export function buildDraft(
  values: Partial<ReviewValues> = {},
  overrides: Partial<ReviewDraft> = {},
): ReviewDraft {
  return {
    memberId: buildUser().id,
    place: buildPlace(),
    reviewId: 'queued-review',
    isPosted: false,
    values: {...createEmptyValues(), score: 5, ...values},
    ...overrides,
  };
}

export function buildPickedPhoto(label: PhotoLabel): ReviewPhoto {
  const file = {uri: `file:///${label}`, mimeType: 'image/jpeg', byteCount: 1};
  return {id: `${label}-photo`, label, file};
}

function Queue() {
  useReviewQueueSync();
  return (
    <NavigationContainer>
      <QueuedReviewNotice placeId={PLACE_ID} />
    </NavigationContainer>
  );
}

/** Runs the queue for the default user and shows the default place's notice. */
export function renderQueue(
  options: RenderOptions = {member: buildUser()},
): Promise<RenderContext> {
  return renderWithProviders(<Queue />, options);
}

/** Requires fake timers. Each round lets the effects of the previous one schedule their timers. */
export async function advanceTime(durationMs = 0): Promise<void> {
  for (const stepMs of [0, durationMs, 0, 0]) {
    await act(() => jest.advanceTimersByTimeAsync(stepMs));
  }
}

export async function submitReview(
  store: AppStore,
  draft: ReviewDraft = buildDraft(),
): Promise<void> {
  await act(() => store.set(enqueueReviewAtom, draft));
  await advanceTime();
}

export async function signIn(store: AppStore, user: Member): Promise<void> {
  await act(() =>
    store.set(startSessionAtom, {token: `token-${user.id}`, user}),
  );
}

export async function setOnline(isOnline: boolean): Promise<void> {
  await act(() => onlineManager.setOnline(isOnline));
}

/** Expects the default user's review to be the server's only one, and the queue to be empty. */
export function expectPostedOnce(
  server: ReviewServer,
  store: AppStore,
  content: Partial<Review> = {},
): void {
  expect(server.reviews).toMatchObject([
    {id: 'queued-review', userId: buildUser().id, ...content},
  ]);
  expect(store.get(allEntriesAtom)).toEqual([]);
}
