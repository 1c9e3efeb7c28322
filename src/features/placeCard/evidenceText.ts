import dayjs from 'dayjs';
import type {i18n as I18n} from 'i18next';

import type {
  Feature,
  FeatureEvidence,
  OsmAccess,
  PublicPlace,
} from '@/api/generated/model';
import {listDetailKeys} from '@/features/reviews/accessDetails';
import {createFormatters} from '@/utils/formatters';

const MAX_RELATIVE_DAY_COUNT = 30;

const OSM_VALUES = ['yes', 'designated', 'limited', 'no'] as const;

export interface EvidenceText {
  /** The counts and the last visit. Null when only OpenStreetMap answers. */
  counts: string | null;
  details: string | null;
  /** The source and its date, unless the counts are the whole story. */
  source: string | null;
}

function formatLastVisit(i18n: I18n, visitDate: string): string {
  const t = i18n.getFixedT(null, 'card', 'evidence.lastVisit');
  const dayCount = dayjs().startOf('day').diff(visitDate, 'day');
  // A reviewer further east can be a day ahead.
  if (dayCount <= 1) {
    return t(dayCount === 1 ? 'yesterday' : 'today');
  }
  return dayCount <= MAX_RELATIVE_DAY_COUNT
    ? t('daysAgo', {dayCount})
    : t('date', {date: createFormatters(i18n).formatDate(visitDate)});
}

function formatCounts(i18n: I18n, evidence: FeatureEvidence): string | null {
  const t = i18n.getFixedT(null, 'card', 'evidence');
  const {yesCount, noCount, lastVisitDate, answerSource} = evidence;
  if (yesCount + noCount === 0) {
    return answerSource === null ? t('noAnswers') : null;
  }
  const counts = t('counts', {yesCount, noCount});
  return lastVisitDate
    ? `${counts} · ${formatLastVisit(i18n, lastVisitDate)}`
    : counts;
}

function describeSource(i18n: I18n, evidence: FeatureEvidence): string | null {
  const t = i18n.getFixedT(null, 'card');
  const {answerSource, resolvedAnswer, chipStatus} = evidence;
  switch (answerSource) {
    case 'recentReviews':
      return t('recentChange');
    case 'singleReview':
      return t(`evidence.singleReview.${resolvedAnswer}`);
    case 'openStreetMap':
      return resolvedAnswer === 'unknown'
        ? null
        : t(`evidence.openStreetMap.${resolvedAnswer}`);
    case 'reviews':
      // Only a reported "no", which the counts leave out, separates the two.
      return resolvedAnswer === chipStatus
        ? null
        : t('evidence.reportedReview');
    case null:
      return null;
  }
}

/** An OpenStreetMap date is an edit, not a visit, so only its year is shown. */
function appendDate(
  i18n: I18n,
  text: string,
  date: string | null,
  isFromOsm: boolean,
): string {
  if (date === null) {
    return text;
  }
  const {formatDate} = createFormatters(i18n);
  return `${text} (${isFromOsm ? dayjs(date).year() : formatDate(date)})`;
}

export function describeEvidence(
  i18n: I18n,
  place: PublicPlace,
  feature: Feature,
): EvidenceText {
  const t = i18n.getFixedT(null, 'card', 'detail');
  const evidence = place.features[feature];
  const isFromOsm = evidence.answerSource === 'openStreetMap';
  const source = describeSource(i18n, evidence);
  const details = listDetailKeys(place.details, feature).map(key => t(key));
  return {
    counts: formatCounts(i18n, evidence),
    details: details.length > 0 ? details.join(' · ') : null,
    source: source && appendDate(i18n, source, evidence.answerDate, isFromOsm),
  };
}

/** Returns null when OpenStreetMap has no recognized value. */
export function describeOsmAccess(i18n: I18n, osm: OsmAccess): string | null {
  const t = i18n.getFixedT(null, 'card', 'osm');
  const wheelchair = OSM_VALUES.find(value => value === osm.wheelchair);
  const toilet = OSM_VALUES.find(value => value === osm.toiletsWheelchair);
  const facts = [
    wheelchair && t(`wheelchair.${wheelchair}`),
    toilet && t(`toilet.${toilet}`),
  ].filter(fact => fact !== undefined);
  if (facts.length === 0) {
    return null;
  }
  const statement = t('statement', {facts: facts.join(', ')});
  return appendDate(i18n, statement, osm.date, true);
}
