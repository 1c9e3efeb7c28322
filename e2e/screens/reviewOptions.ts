import {getButton} from '../support/card';
import {type Scenario, defineScreens} from '../support/screenshots';

const openOptions: Scenario = async context => {
  const {page, phone, backend, t} = context;
  const place = await backend.createPlace();
  await backend.createReview(place);
  await phone.launch({
    member: await backend.createMember(),
    near: place,
    placeId: place.id,
  });
  await getButton(page, t('card:expand')).click();
  await getButton(page, t('card:reviews.options', {name: 'Alessia'})).click();
};

const hideAuthor: Scenario = async context => {
  await openOptions(context);
  await getButton(context.page, context.t('card:hiddenAuthors.action')).click();
};

const showHiddenNote: Scenario = async context => {
  const {page, t} = context;
  await hideAuthor(context);
  await getButton(page, t('card:hiddenAuthors.confirm')).click();
  await getButton(
    page,
    t('card:hiddenAuthors.manageLabel'),
  ).scrollIntoViewIfNeeded();
};

const showHiddenAuthors: Scenario = async context => {
  await showHiddenNote(context);
  await getButton(
    context.page,
    context.t('card:hiddenAuthors.manageLabel'),
  ).click();
};

defineScreens('reviewOptions', {
  menu: openOptions,

  report: async context => {
    await openOptions(context);
    await getButton(context.page, context.t('card:report.action')).click();
  },

  hideAuthor,
  hiddenNote: showHiddenNote,
  hiddenAuthors: showHiddenAuthors,

  hiddenAuthorsEmpty: async context => {
    await showHiddenAuthors(context);
    await getButton(
      context.page,
      context.t('card:hiddenAuthors.showLabel', {name: 'Alessia'}),
    ).click();
  },
});
