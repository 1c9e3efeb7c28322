import {screen} from '@testing-library/react-native';

import {pressButton} from '@/testing/actions';
import {buildPlace, buildReview, buildUser} from '@/testing/factories';
import {mockServer, renderScreen} from '@/testing/render';

const moderator = buildUser({id: 'moderator', role: 'moderator'});
const report = {
  id: 'report',
  review: buildReview({text: 'Buy cheap watches', status: 'reported'}),
  place: buildPlace(),
  reportCount: 1,
  reasons: ['Advertising'],
  createdAt: '2027-01-07T10:00:00Z',
};

beforeEach(() => {
  jest.useFakeTimers();
});

async function renderQueueWithOneReport() {
  mockServer
    .onGet('/mod/reports')
    .replyOnce(200, {reports: [report], nextCursor: null});
  mockServer.onGet('/mod/reports').reply(200, {reports: [], nextCursor: null});
  await renderScreen('Moderation', {member: moderator});
}

it('refuses a member who is not a moderator', async () => {
  await renderScreen('Moderation', {member: buildUser()});

  expect(await screen.findByText('For moderators')).toBeOnTheScreen();
});

it('shows the text of a reported review', async () => {
  await renderQueueWithOneReport();

  expect(await screen.findByText('Buy cheap watches')).toBeOnTheScreen();
});

it.each([
  ['Restore', '/mod/reports/report/restore'],
  ['Remove', '/mod/reports/report/remove'],
])('%s posts to %s after a confirmation', async (verb, expectedUrl) => {
  mockServer.onPost().reply(200, {place: buildPlace()});
  await renderQueueWithOneReport();
  await pressButton(new RegExp(`^${verb} the review`));

  await pressButton(`${verb} review`);

  await screen.findByText('No reports waiting');
  expect(mockServer.history.post.map(({url}) => url)).toEqual([expectedUrl]);
});

it('says so when another moderator ruled first', async () => {
  mockServer.onPost().reply(409, {code: 'report_resolved'});
  await renderQueueWithOneReport();
  await pressButton(/^Remove the review/);

  await pressButton('Remove review');

  expect(await screen.findByText(/already closed/)).toBeOnTheScreen();
});
