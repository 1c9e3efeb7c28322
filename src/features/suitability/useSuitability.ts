import {useAtomValue} from 'jotai';

import type {PlaceSummary} from '@/api/generated/model';

import {evaluateSuitability} from './evaluateSuitability';
import {needsProfileAtom} from './needsProfile';
import type {Suitability} from './types';

/** Returns null while the user has no needs profile. */
export function useSuitability(place: PlaceSummary): Suitability | null {
  const needs = useAtomValue(needsProfileAtom);
  return needs && evaluateSuitability(place, needs);
}
