import type {AnswerSource} from '@/api/generated/model';
import type {en} from '@/locales/en';

/** Worst first. A place takes the worst status of its findings. */
export const SUITABILITY_STATUSES = [
  'unsuitable',
  'unknown',
  'needsAssistance',
  'suitable',
] as const;

export type SuitabilityStatus = (typeof SUITABILITY_STATUSES)[number];

/** What a venue can be asked about. */
export type OpenQuestion = 'entrance' | 'door' | 'toilet' | 'parking' | 'lift';

export type Reason = keyof typeof en.needs.reason;

export interface Evidence {
  reason: Reason;
  source: AnswerSource | null;
}

export interface Finding extends Evidence {
  topic: OpenQuestion | 'score';
  status: SuitabilityStatus;
}

export interface Suitability {
  status: SuitabilityStatus;
  /** One for each need, plus any doubt about the inside. */
  findings: Finding[];
  openQuestions: OpenQuestion[];
}
