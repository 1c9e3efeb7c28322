import type {Answer, DoorWidthRange, PlaceSummary} from '@/api/generated/model';

import type {Finding, Reason} from './types';

const WIDE_DOOR_MIN_WIDTH_CM = 80;

const MIN_WIDTHS_CM: Record<DoorWidthRange, number> = {
  cmBelow70: 0,
  cm70To79: 70,
  cm80To89: 80,
  cm90Plus: 90,
};

const UNKNOWN_WIDTH_REASONS: Record<Answer, Reason> = {
  yes: 'wideDoorUnmeasured',
  no: 'narrowDoorUnmeasured',
  unknown: 'doorUnknown',
};

export function evaluateDoor(
  {features, details}: PlaceSummary,
  minDoorWidthCm: number,
): Finding {
  const topic = 'door';
  const {resolvedAnswer, answerSource: source} = features.wideDoors;
  const range = details.doorWidthRange;

  if (range && MIN_WIDTHS_CM[range] >= minDoorWidthCm) {
    return {topic, status: 'suitable', reason: range, source};
  }
  if (resolvedAnswer === 'yes' && minDoorWidthCm <= WIDE_DOOR_MIN_WIDTH_CM) {
    return {topic, status: 'suitable', reason: 'wideDoor', source};
  }
  if (range) {
    return {topic, status: 'unsuitable', reason: range, source};
  }
  if (resolvedAnswer === 'no' && minDoorWidthCm >= WIDE_DOOR_MIN_WIDTH_CM) {
    return {topic, status: 'unsuitable', reason: 'narrowDoor', source};
  }
  const reason = UNKNOWN_WIDTH_REASONS[resolvedAnswer];
  return {topic, status: 'unknown', reason, source: null};
}
