/** Validators for the API objects that the phone stores. Each is checked against its generated type. */
import {z} from 'zod/mini';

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

const nullableString = z.nullable(z.string());

const resolvedFeatureSchema = z.object({
  resolvedAnswer: z.enum(Answer),
  answerSource: z.nullable(z.enum(AnswerSource)),
});

const featureEvidenceSchema = z.extend(resolvedFeatureSchema, {
  chipStatus: z.enum(ChipStatus),
  yesCount: z.number(),
  noCount: z.number(),
  answerDate: nullableString,
  lastVisitDate: nullableString,
});

export const accessDetailsSchema = z.object({
  entranceSteps: z.nullable(z.enum(EntranceSteps)),
  hasHandrail: z.nullable(z.boolean()),
  rampType: z.nullable(z.enum(RampType)),
  doorWidthRange: z.nullable(z.enum(DoorWidthRange)),
});

export const namedPlaceSchema = z.object({
  id: z.string(),
  name: nullableString,
  category: z.enum(Category),
  // A subcategory that a later server adds must not invalidate the stored list.
  subcategory: z.custom<Subcategory>(value => typeof value === 'string'),
});

export const placeSummarySchema = z.extend(namedPlaceSchema, {
  lat: z.number(),
  lng: z.number(),
  reviewCount: z.number(),
  avgScore: z.number(),
  hasBadge: z.boolean(),
  level: nullableString,
  toiletAccess: z.nullable(z.enum(ToiletAccess)),
  hasToiletFee: z.nullable(z.boolean()),
  features: z.record(z.enum(Feature), resolvedFeatureSchema),
  details: accessDetailsSchema,
}) satisfies z.ZodMiniType<PlaceSummary>;

export const publicPlaceSchema = z.extend(placeSummarySchema, {
  providerPlaceId: z.string(),
  address: z.string(),
  addressKind: z.enum(AddressKind),
  phone: nullableString,
  website: nullableString,
  openingHours: nullableString,
  badgeSince: nullableString,
  updatedAt: nullableString,
  isListed: z.boolean(),
  osm: z.object({
    wheelchair: nullableString,
    toiletsWheelchair: nullableString,
    date: nullableString,
  }),
  features: z.record(z.enum(Feature), featureEvidenceSchema),
}) satisfies z.ZodMiniType<PublicPlace>;
