import {fireEvent, screen, waitFor} from '@testing-library/react-native';

import type {Review} from '@/api/generated/model';

import {pressButton, pressControl} from './actions';
import {PLACE_ID, buildUser} from './factories';
import {type RenderContext, type RenderOptions, renderScreen} from './render';
import {type ReviewServer, startReviewServer} from './reviewServer';

export const TEXT_LABEL = 'Anything else? (optional)';

export function renderForm(
  options: RenderOptions = {},
): Promise<RenderContext> {
  return renderScreen('ReviewForm', {
    params: {placeId: PLACE_ID},
    member: buildUser(),
    ...options,
  });
}

export async function openForm(
  reviews: Review[] = [],
): Promise<RenderContext & {server: ReviewServer}> {
  const server = startReviewServer(reviews);
  const context = await renderForm();
  await screen.findByText('How accessible was it?');
  return {server, ...context};
}

export function typeText(text: string): Promise<void> {
  return fireEvent.changeText(screen.getByLabelText(TEXT_LABEL), text);
}

export async function postWithScore(): Promise<void> {
  await pressControl('radio', /^4 out of 5/);
  await pressButton('Post review');
}

export function expectFormClosed(): Promise<void> {
  return waitFor(() => expect(screen.queryByLabelText(TEXT_LABEL)).toBeNull());
}
