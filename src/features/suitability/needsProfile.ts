import * as v from 'valibot';

import {createPersistedAtom} from '@/atoms/persistedAtom';

export const MOBILITY_AIDS = [
  'manualWheelchair',
  'powerWheelchair',
  'mobilityScooter',
  'walker',
] as const;
export const STEP_TOLERANCES = [
  'none',
  'singleLowStep',
  'withHandrail',
] as const;
export const DOOR_WIDTHS_CM = [70, 80, 90] as const;

const needsProfileSchema = v.object({
  /** Only pre-fills the form; suitability never reads it. */
  mobilityAid: v.nullable(v.picklist(MOBILITY_AIDS)),
  stepTolerance: v.picklist(STEP_TOLERANCES),
  minDoorWidthCm: v.nullable(v.picklist(DOOR_WIDTHS_CM)),
  needsToilet: v.boolean(),
  needsParking: v.boolean(),
});

export type NeedsProfile = v.InferOutput<typeof needsProfileSchema>;
export type MobilityAid = (typeof MOBILITY_AIDS)[number];

export const INITIAL_NEEDS: NeedsProfile = {
  mobilityAid: null,
  stepTolerance: 'none',
  minDoorWidthCm: null,
  needsToilet: false,
  needsParking: false,
};

export const NEEDS_BY_MOBILITY_AID: Record<
  MobilityAid,
  Pick<NeedsProfile, 'stepTolerance' | 'minDoorWidthCm'>
> = {
  manualWheelchair: {stepTolerance: 'none', minDoorWidthCm: 70},
  powerWheelchair: {stepTolerance: 'none', minDoorWidthCm: 80},
  mobilityScooter: {stepTolerance: 'none', minDoorWidthCm: 90},
  walker: {stepTolerance: 'singleLowStep', minDoorWidthCm: null},
};

/** Health information: it stays on the phone, and no request may contain any part of it. */
export const needsProfileAtom = createPersistedAtom<NeedsProfile | null>({
  key: 'needsProfile',
  version: 1,
  schema: v.nullable(needsProfileSchema),
  defaultValue: null,
});

export const isNeedsInvitationDismissedAtom = createPersistedAtom({
  key: 'isNeedsInvitationDismissed',
  version: 1,
  schema: v.boolean(),
  defaultValue: false,
});
