import {useAtomValue} from 'jotai';
import {useTranslation} from 'react-i18next';

import type {PlaceSummary} from '@/api/generated/model';
import type {TagProps} from '@/components/Tag';

import {STATUS_APPEARANCES} from './appearance';
import {evaluateEntranceForNeeds} from './entrance';
import {needsProfileAtom} from './needsProfile';
import {formatFindings, formatSuitabilitySummary} from './suitabilityText';
import {useSuitability} from './useSuitability';

/** States the entrance alone, "Entrance not confirmed" included. */
export function useEntranceTag(place: PlaceSummary): TagProps {
  const {t} = useTranslation('needs');
  const needs = useAtomValue(needsProfileAtom);
  const entrance = evaluateEntranceForNeeds(place, needs);
  const {tone, tagIcon} = STATUS_APPEARANCES[entrance.status];
  return {
    text: formatFindings(t, [entrance]),
    // Blue is reserved for a verdict on all of the user's needs.
    tone: entrance.status === 'suitable' ? 'positive' : tone,
    icon: tagIcon,
  };
}

/** Without a profile, states the entrance, or returns null when that is unknown. */
export function useSuitabilityTag(place: PlaceSummary): TagProps | null {
  const {t} = useTranslation('needs');
  const suitability = useSuitability(place);
  const entranceTag = useEntranceTag(place);
  if (suitability === null) {
    return entranceTag.tone === 'neutral' ? null : entranceTag;
  }
  const {tone, tagIcon} = STATUS_APPEARANCES[suitability.status];
  return {text: formatSuitabilitySummary(t, suitability), tone, icon: tagIcon};
}
