/** A review as the form, a draft and the queue hold it. */
import dayjs from 'dayjs';
import * as v from 'valibot';

import {
  type AccessDetails,
  Answer,
  Feature,
  PhotoLabel,
  type Review,
  type ReviewContent,
} from '@/api/generated/model';
import {accessDetailsSchema} from '@/api/storedSchemas';

export const NO_SCORE = 0;

const photoEntries = {id: v.string(), label: v.enum(PhotoLabel)};

const reviewPhotoSchema = v.union([
  v.object({...photoEntries, thumbnailUrl: v.string()}),
  v.object({
    ...photoEntries,
    file: v.object({
      uri: v.string(),
      mimeType: v.string(),
      byteCount: v.number(),
    }),
  }),
]);

/** Checks the shape only: a draft may be incomplete or too long. */
export const reviewValuesSchema = v.object({
  score: v.number(),
  ...v.entriesFromList(Object.values(Feature), v.enum(Answer)),
  ...accessDetailsSchema.entries,
  text: v.string(),
  visitDate: v.string(),
  photos: v.array(reviewPhotoSchema),
});

export type ReviewValues = v.InferOutput<typeof reviewValuesSchema>;

/** Has `thumbnailUrl` when it came from the server, and `file` when it was picked on this phone. */
export type ReviewPhoto = ReviewValues['photos'][number];

export type DetailName = keyof AccessDetails;

export const FEATURE_BY_DETAIL = {
  entranceSteps: 'stepFree',
  hasHandrail: 'stepFree',
  rampType: 'ramp',
  doorWidthRange: 'wideDoors',
} as const satisfies Record<DetailName, Feature>;

export const DETAIL_NAMES = Object.keys(FEATURE_BY_DETAIL) as DetailName[];

const DETAIL_OPTIONS: {
  [Name in DetailName]: Partial<
    Record<Answer, NonNullable<AccessDetails[Name]>[]>
  >;
} = {
  entranceSteps: {no: ['singleLowStep', 'singleHighStep', 'multipleSteps']},
  hasHandrail: {no: [true, false]},
  rampType: {yes: ['fixed', 'portable']},
  doorWidthRange: {
    no: ['cmBelow70', 'cm70To79'],
    yes: ['cm80To89', 'cm90Plus'],
  },
};

/** Returns the values of a detail that agree with `answer`; none when the detail is irrelevant. */
export function listDetailOptions<Name extends DetailName>(
  name: Name,
  answer: Answer,
): NonNullable<AccessDetails[Name]>[] {
  return DETAIL_OPTIONS[name][answer] ?? [];
}

export function getLocalDate(): string {
  return dayjs().format('YYYY-MM-DD');
}

export function createEmptyValues(): ReviewValues {
  return {
    score: NO_SCORE,
    stepFree: 'unknown',
    ramp: 'unknown',
    toilet: 'unknown',
    lift: 'unknown',
    parking: 'unknown',
    wideDoors: 'unknown',
    entranceSteps: null,
    hasHandrail: null,
    rampType: null,
    doorWidthRange: null,
    text: '',
    visitDate: getLocalDate(),
    photos: [],
  };
}

export function extractValues(review: Review): ReviewValues {
  return v.parse(reviewValuesSchema, review);
}

/** Returns the request body. A detail whose answer has since changed is left out. */
export function buildReviewContent(values: ReviewValues): ReviewContent {
  const selectDetail = <Name extends DetailName>(name: Name) =>
    listDetailOptions(name, values[FEATURE_BY_DETAIL[name]]).find(
      option => option === values[name],
    ) ?? null;
  return {
    score: values.score,
    stepFree: values.stepFree,
    ramp: values.ramp,
    toilet: values.toilet,
    lift: values.lift,
    parking: values.parking,
    wideDoors: values.wideDoors,
    entranceSteps: selectDetail('entranceSteps'),
    hasHandrail: selectDetail('hasHandrail'),
    rampType: selectDetail('rampType'),
    doorWidthRange: selectDetail('doorWidthRange'),
    text: values.text.trim(),
    visitDate: values.visitDate,
  };
}
