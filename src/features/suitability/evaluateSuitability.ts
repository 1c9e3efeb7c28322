import type {Answer, PlaceSummary} from '@/api/generated/model';

import {evaluateDoor} from './door';
import {evaluateEntrance, isEntranceBarrier} from './entrance';
import {evaluateInterior} from './interior';
import type {NeedsProfile} from './needsProfile';
import {
  type Finding,
  type OpenQuestion,
  type Reason,
  SUITABILITY_STATUSES,
  type Suitability,
  type SuitabilityStatus,
} from './types';

const STATUSES_BY_ANSWER: Record<Answer, SuitabilityStatus> = {
  yes: 'suitable',
  no: 'unsuitable',
  unknown: 'unknown',
};

const FACILITY_REASONS: Record<'toilet' | 'parking', Record<Answer, Reason>> = {
  toilet: {yes: 'toilet', no: 'noToilet', unknown: 'toiletUnknown'},
  parking: {yes: 'parking', no: 'noParking', unknown: 'parkingUnknown'},
};

function evaluateFacility(
  place: PlaceSummary,
  topic: 'toilet' | 'parking',
): Finding {
  const {resolvedAnswer, answerSource} = place.features[topic];
  return {
    topic,
    status: STATUSES_BY_ANSWER[resolvedAnswer],
    reason: FACILITY_REASONS[topic][resolvedAnswer],
    source: resolvedAnswer === 'unknown' ? null : answerSource,
  };
}

function listOpenQuestions(findings: Finding[]): OpenQuestion[] {
  return findings
    .filter(finding => finding.status === 'unknown')
    .map(finding => finding.topic)
    .filter(topic => topic !== 'score');
}

export function evaluateSuitability(
  place: PlaceSummary,
  needs: NeedsProfile,
): Suitability {
  const findings = [evaluateEntrance(place, needs.stepTolerance)];
  if (needs.minDoorWidthCm !== null) {
    findings.push(evaluateDoor(place, needs.minDoorWidthCm));
  }
  if (needs.needsToilet) {
    findings.push(evaluateFacility(place, 'toilet'));
  }
  if (needs.needsParking) {
    findings.push(evaluateFacility(place, 'parking'));
  }
  findings.push(...evaluateInterior(place));

  const worstStatus = SUITABILITY_STATUSES.find(status =>
    findings.some(finding => finding.status === status),
  );
  return {
    status: worstStatus ?? 'unknown',
    findings,
    openQuestions: listOpenQuestions(findings),
  };
}

export type SuitabilityMark = Exclude<SuitabilityStatus, 'unknown'>;

/** Without a profile, a pin marks only a known barrier. */
export function getSuitabilityMark(
  place: PlaceSummary,
  needs: NeedsProfile | null,
): SuitabilityMark | null {
  if (needs === null) {
    return isEntranceBarrier(place, null) ? 'unsuitable' : null;
  }
  const {status} = evaluateSuitability(place, needs);
  return status === 'unknown' ? null : status;
}
