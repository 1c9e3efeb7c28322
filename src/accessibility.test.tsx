import {screen} from '@testing-library/react-native';

import {SCREENS} from '@/navigation/screens';
import {pressButton} from '@/testing/actions';
import {
  PLACE_ID,
  buildNotification,
  buildPlace,
  buildReview,
  buildUser,
} from '@/testing/factories';
import {advanceTime, panMap, servePlaces} from '@/testing/map';
import {mockServer, renderScreen} from '@/testing/render';

const moderator = buildUser({id: 'moderator', role: 'moderator'});
const place = buildPlace({
  reviewCount: 5,
  avgScore: 4.8,
  hasBadge: true,
  phone: '+39 0471 000000',
});
const photos = [
  {
    id: 'photo',
    label: 'entrance',
    url: 'https://a.test/1',
    thumbnailUrl: 'https://a.test/2',
  },
];
const review = buildReview({
  text: 'Level all the way.',
  stepFree: 'yes',
  photos,
});

const PARAMS = {
  PhotoViewer: {photos, initialIndex: 0},
  ReviewForm: {placeId: PLACE_ID},
};
const CARD_PARAMS = {target: {type: 'place', placeId: PLACE_ID}};

function serveEveryResource() {
  const report = {
    id: 'report',
    review,
    place,
    reportCount: 1,
    reasons: [],
    createdAt: review.createdAt,
  };
  const responses = {
    [`/places/${PLACE_ID}`]: place,
    [`/places/${PLACE_ID}/reviews`]: {reviews: [review], nextCursor: null},
    '/me/reviews': {
      reviews: [{...review, place}],
      nextCursor: null,
      totalCount: 1,
    },
    '/mod/reports': {reports: [report], nextCursor: null},
    '/notifications': {
      notifications: [buildNotification()],
      nextCursor: null,
      unreadCount: 1,
    },
    '/places/nearby': {places: [place], nextCursor: null},
    '/prefs': {placeUpdates: true, badgeAwarded: true, monthlyReminder: true},
  };
  servePlaces([place]);
  for (const [path, body] of Object.entries(responses)) {
    mockServer.onGet(path).reply(200, body);
  }
}

function isHidden(element) {
  return (
    element !== null &&
    (element.props['aria-hidden'] || isHidden(element.parent))
  );
}

/** `Pressable` passes `onClick` to its host view. */
function isControl(element) {
  const isInteractive =
    element.type === 'TextInput' || element.props.onClick !== undefined;
  return isInteractive && !isHidden(element);
}

function describeControl({type, props}) {
  return {
    role:
      type === 'TextInput'
        ? 'textbox'
        : (props.role ?? props.accessibilityRole),
    name: props['aria-label'] ?? props.accessibilityLabel,
  };
}

async function expectControlsToHaveRolesAndNames() {
  await advanceTime(1000);
  const controls = screen.container.queryAll(isControl).map(describeControl);
  expect(controls).not.toEqual([]);
  expect(controls.filter(({role, name}) => !role || !name)).toEqual([]);
}

beforeEach(() => {
  jest.useFakeTimers();
  serveEveryResource();
});

describe.each([
  ['a visitor', undefined],
  ['a moderator', moderator],
])('for %s, every control has a role and a name', (_, member) => {
  it.each(Object.keys(SCREENS))('on the %s screen', async name => {
    await renderScreen(name, {member, params: PARAMS[name]});

    await expectControlsToHaveRolesAndNames();
  });
});

describe('on the map, every control has a role and a name', () => {
  it.each(['Filters', 'Toilets', /^List/])(
    'after pressing %s',
    async buttonName => {
      await renderScreen('Map');
      await panMap();
      await advanceTime(1000);

      await pressButton(buttonName);

      await expectControlsToHaveRolesAndNames();
    },
  );

  it.each([/^Expand/, /^Directions/, /^Varco badge/])(
    'after pressing %s on the card',
    async buttonName => {
      await renderScreen('Map', {member: moderator, params: CARD_PARAMS});
      await advanceTime(1000);

      await pressButton(buttonName);

      await expectControlsToHaveRolesAndNames();
    },
  );
});
