import type {AccessDetails, Feature} from '@/api/generated/model';
import type {en} from '@/locales/en';

export type DetailKey = keyof typeof en.card.detail;

function getHandrailKey(hasHandrail: boolean | null): DetailKey | null {
  if (hasHandrail === null) {
    return null;
  }
  return hasHandrail ? 'handrail' : 'noHandrail';
}

/** Returns the translation keys of the known details that describe `feature`. */
export function listDetailKeys(
  details: AccessDetails,
  feature: Feature,
): DetailKey[] {
  const keys: Partial<Record<Feature, (DetailKey | null)[]>> = {
    stepFree: [details.entranceSteps, getHandrailKey(details.hasHandrail)],
    ramp: [details.rampType],
    wideDoors: [details.doorWidthRange],
  };
  return (keys[feature] ?? []).filter(key => key !== null);
}
