import {useAtomValue} from 'jotai';

import {type Coordinate, computeDistanceMeters} from '@/utils/geometry';

import {freshFixAtom} from './atoms';

/** Returns the distance from the user, or null without a fix from the last 5 minutes. */
export function useDistanceMeters(coordinate: Coordinate): number | null {
  const fix = useAtomValue(freshFixAtom);
  return fix === null ? null : computeDistanceMeters(fix, coordinate);
}
