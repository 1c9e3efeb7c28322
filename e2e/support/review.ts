import type {Locator, Page} from '@playwright/test';
import path from 'node:path';

import type {ReportPage, Review} from '@/api/generated/model';

import type {Backend, Member} from './backend';
import {getButton} from './card';
import type {Phone} from './phone';

export const PHOTO_PATH = path.resolve(__dirname, '../assets/entrance.jpg');

export const TEXT_FILE = {
  name: 'notes.jpg',
  mimeType: 'image/jpeg',
  buffer: Buffer.from('This is not an image.'),
};

/** Taps `sourceButton` in the photo sheet and answers the system's picker with `file`. */
export async function pickFile(
  sourceButton: Locator,
  file: string | typeof TEXT_FILE,
): Promise<void> {
  const fileChooser = sourceButton.page().waitForEvent('filechooser');
  await sourceButton.tap();
  await (await fileChooser).setFiles(file);
}

export function getScoreOption(page: Page, score: number): Locator {
  return page.getByRole('radio', {name: new RegExp(`^${score} `)}).first();
}

export async function listReviews(
  backend: Backend,
  place: {id: string},
): Promise<Review[]> {
  const page = await backend.call<{reviews: Review[]}>(
    'GET',
    `/places/${place.id}/reviews`,
  );
  return page.reviews;
}

export async function revokeToken(
  backend: Backend,
  member: Member,
): Promise<void> {
  await backend.call('DELETE', '/auth/token', {member});
}

/** Other tests leave reports in the queue, so the review may be on any page. */
export async function removeReportedReview(
  backend: Backend,
  member: Member,
  reviewId: string,
  query = '',
): Promise<void> {
  const {reports, nextCursor} = await backend.call<ReportPage>(
    'GET',
    `/mod/reports?${query}`,
    {member},
  );
  const report = reports.find(({review}) => review.id === reviewId);
  if (report) {
    await backend.call('POST', `/mod/reports/${report.id}/remove`, {member});
  } else if (nextCursor) {
    const nextQuery = String(new URLSearchParams({cursor: nextCursor}));
    await removeReportedReview(backend, member, reviewId, nextQuery);
  } else {
    throw new Error(`Review ${reviewId} has no open report`);
  }
}

/** Uses up the member's 20 reviews of the day on other places. */
export async function exhaustDailyLimit(
  backend: Backend,
  member: Member,
): Promise<void> {
  const places = await backend.createPlaces(
    Array.from({length: 20}, (_, index) => ({eastMeters: index * 20})),
  );
  for (const place of places) {
    await backend.createReview(place, {}, member);
  }
}

export const REVIEW_TEXT = 'Level from the pavement, with room to turn.';

export function getTextField(page: Page) {
  return page.getByRole('textbox', {name: 'Anything else? (optional)'});
}

export async function openCardAsMember(phone: Phone, backend: Backend) {
  const place = await backend.createPlace();
  const member = await backend.createMember();
  await phone.launch({member, near: place, placeId: place.id});
  return {place, member};
}

export async function fillReview(page: Page, score: number) {
  await getButton(page, 'Write review').tap();
  await getScoreOption(page, score).tap();
  await getTextField(page).fill(REVIEW_TEXT);
}
