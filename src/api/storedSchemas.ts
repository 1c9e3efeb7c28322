/** Validators for the API objects that the phone stores. Each is checked against its generated type. */
import * as v from 'valibot';

import {
  AddressKind,
  Answer,
  AnswerSource,
  Category,
  ChipStatus,
  DoorWidthRange,
  EntranceSteps,
  Feature,
  type PlaceSummary,
  type PublicPlace,
  RampType,
  type Subcategory,
  ToiletAccess,
} from './generated/model';

const nullableString = v.nullable(v.string());

const resolvedFeatureSchema = v.object({
  resolvedAnswer: v.enum(Answer),
  answerSource: v.nullable(v.enum(AnswerSource)),
});

const featureEvidenceSchema = v.object({
  ...resolvedFeatureSchema.entries,
  chipStatus: v.enum(ChipStatus),
  yesCount: v.number(),
  noCount: v.number(),
  answerDate: nullableString,
  lastVisitDate: nullableString,
});

export const accessDetailsSchema = v.object({
  entranceSteps: v.nullable(v.enum(EntranceSteps)),
  hasHandrail: v.nullable(v.boolean()),
  rampType: v.nullable(v.enum(RampType)),
  doorWidthRange: v.nullable(v.enum(DoorWidthRange)),
});

export const namedPlaceSchema = v.object({
  id: v.string(),
  name: nullableString,
  category: v.enum(Category),
  // A subcategory that a later server adds must not invalidate the stored list.
  subcategory: v.custom<Subcategory>(value => typeof value === 'string'),
});

export const placeSummarySchema = v.object({
  ...namedPlaceSchema.entries,
  lat: v.number(),
  lng: v.number(),
  reviewCount: v.number(),
  avgScore: v.number(),
  hasBadge: v.boolean(),
  level: nullableString,
  toiletAccess: v.nullable(v.enum(ToiletAccess)),
  hasToiletFee: v.nullable(v.boolean()),
  features: v.object(
    v.entriesFromList(Object.values(Feature), resolvedFeatureSchema),
  ),
  details: accessDetailsSchema,
}) satisfies v.GenericSchema<unknown, PlaceSummary>;

export const publicPlaceSchema = v.object({
  ...placeSummarySchema.entries,
  providerPlaceId: v.string(),
  address: v.string(),
  addressKind: v.enum(AddressKind),
  phone: nullableString,
  website: nullableString,
  openingHours: nullableString,
  badgeSince: nullableString,
  updatedAt: nullableString,
  isListed: v.boolean(),
  osm: v.object({
    wheelchair: nullableString,
    toiletsWheelchair: nullableString,
    date: nullableString,
  }),
  features: v.object(
    v.entriesFromList(Object.values(Feature), featureEvidenceSchema),
  ),
}) satisfies v.GenericSchema<unknown, PublicPlace>;
