import type {TFunction} from 'i18next';

import type {Finding, Suitability} from './types';

type Translate = TFunction<'needs'>;

/** Names the weak sources, one review or OpenStreetMap, that `findings` rest on. */
function getWeakSource(findings: Finding[]) {
  const sources = findings.map(finding => finding.source);
  if (sources.includes('openStreetMap')) {
    return sources.includes('singleReview') ? 'both' : 'openStreetMap';
  }
  return sources.includes('singleReview') ? 'singleReview' : null;
}

function getDecisiveFindings({status, findings}: Suitability): Finding[] {
  return findings.filter(finding => finding.status === status);
}

function joinReasons(t: Translate, findings: Finding[]): string {
  return findings.map(({reason}) => t(`reason.${reason}`)).join(' · ');
}

function appendWeakSource(
  t: Translate,
  text: string,
  findings: Finding[],
): string {
  const source = getWeakSource(findings);
  return source ? `${text} (${t(`source.${source}`)})` : text;
}

/** "Several steps, no ramp (one review)". */
export function formatFindings(t: Translate, findings: Finding[]): string {
  return appendWeakSource(t, joinReasons(t, findings), findings);
}

/** One line for a list row or a pin's name. */
export function formatSuitabilitySummary(
  t: Translate,
  suitability: Suitability,
): string {
  const findings = getDecisiveFindings(suitability);
  if (suitability.status === 'suitable') {
    return appendWeakSource(t, t('status.suitable'), findings);
  }
  const isNothingKnown = suitability.findings.every(
    finding => finding.status === 'unknown' && finding.source === null,
  );
  return isNothingKnown
    ? t('status.unknown')
    : formatFindings(t, findings.slice(0, 1));
}

/** The reasons for the status, then a line with whatever else is known. */
export function formatSuitabilityDetails(
  t: Translate,
  suitability: Suitability,
): string {
  const reasons = formatFindings(t, getDecisiveFindings(suitability));
  const otherKnownFindings = suitability.findings.filter(
    ({status}) => status !== suitability.status && status !== 'unknown',
  );
  if (otherKnownFindings.length === 0) {
    return reasons;
  }
  const facts = formatFindings(t, otherKnownFindings);
  return `${reasons}\n${t('alsoKnown', {facts})}`;
}
