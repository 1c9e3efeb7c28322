import type {PlaceSummary} from '@/api/generated/model';

import type {NeedsProfile} from './needsProfile';
import type {Evidence, Finding, Reason} from './types';

type StepTolerance = NeedsProfile['stepTolerance'];

function describeSteps({features, details}: PlaceSummary): Evidence {
  const steps = details.entranceSteps ?? 'steps';
  return {
    reason: features.ramp.resolvedAnswer === 'no' ? `${steps}NoRamp` : steps,
    source: features.stepFree.answerSource,
  };
}

/** Returns null when the place has no steps of a known kind. */
function areStepsWithinTolerance(
  {features, details}: PlaceSummary,
  stepTolerance: StepTolerance,
): boolean | null {
  if (features.stepFree.resolvedAnswer !== 'no' || !details.entranceSteps) {
    return null;
  }
  if (details.entranceSteps === 'singleLowStep') {
    return stepTolerance !== 'none';
  }
  return stepTolerance === 'withHandrail' && details.hasHandrail === true;
}

export function evaluateEntrance(
  place: PlaceSummary,
  stepTolerance: StepTolerance,
): Finding {
  const topic = 'entrance';
  const {stepFree, ramp} = place.features;
  const {rampType, entranceSteps} = place.details;
  const isWithinTolerance = areStepsWithinTolerance(place, stepTolerance);
  const hasRamp = ramp.resolvedAnswer === 'yes';

  if (stepFree.resolvedAnswer === 'yes') {
    const source = stepFree.answerSource;
    return {topic, status: 'suitable', reason: 'stepFree', source};
  }
  if (hasRamp && rampType === 'fixed') {
    const source = ramp.answerSource;
    return {topic, status: 'suitable', reason: 'fixedRamp', source};
  }
  if (isWithinTolerance) {
    const reason: Reason =
      entranceSteps === 'singleLowStep' ? 'singleLowStep' : 'stepsWithHandrail';
    return {topic, status: 'suitable', reason, source: stepFree.answerSource};
  }
  if (hasRamp) {
    const reason = rampType === 'portable' ? 'portableRamp' : 'unknownRamp';
    const source = ramp.answerSource;
    return {topic, status: 'needsAssistance', reason, source};
  }
  if (stepFree.resolvedAnswer === 'unknown') {
    return {topic, status: 'unknown', reason: 'entranceUnknown', source: null};
  }
  if (stepTolerance === 'none' || isWithinTolerance === false) {
    return {topic, status: 'unsuitable', ...describeSteps(place)};
  }
  const source = stepFree.answerSource;
  return {topic, status: 'unknown', reason: 'stepsUnknown', source};
}

/** Without a profile, the entrance is judged for someone who manages no steps. */
export function evaluateEntranceForNeeds(
  place: PlaceSummary,
  needs: NeedsProfile | null,
): Finding {
  return evaluateEntrance(place, needs?.stepTolerance ?? 'none');
}

export function isEntranceBarrier(
  place: PlaceSummary,
  needs: NeedsProfile | null,
): boolean {
  return evaluateEntranceForNeeds(place, needs).status === 'unsuitable';
}
