import {useTranslation} from 'react-i18next';

import type {PlaceSummary} from '@/api/generated/model';
import {Notice} from '@/components/Notice';

import {NeedsInvitation} from './NeedsInvitation';
import {STATUS_APPEARANCES} from './appearance';
import {evaluateEntranceForNeeds} from './entrance';
import {formatFindings, formatSuitabilityDetails} from './suitabilityText';
import {useSuitability} from './useSuitability';

/** The verdict with its reasons. Without a profile: any known barrier, and the invitation. */
export function SuitabilityPanel({place}: {place: PlaceSummary}) {
  const {t} = useTranslation('needs');
  const suitability = useSuitability(place);
  if (suitability === null) {
    return (
      <>
        <BarrierNotice place={place} />
        <NeedsInvitation />
      </>
    );
  }
  const {tone, panelIcon} = STATUS_APPEARANCES[suitability.status];
  return (
    <Notice
      tone={tone}
      icon={panelIcon}
      title={t(`status.${suitability.status}`)}
      message={formatSuitabilityDetails(t, suitability)}
    />
  );
}

function BarrierNotice({place}: {place: PlaceSummary}) {
  const {t} = useTranslation('needs');
  const entrance = evaluateEntranceForNeeds(place, null);
  if (entrance.status !== 'unsuitable') {
    return null;
  }
  const {tone, panelIcon} = STATUS_APPEARANCES.unsuitable;
  return (
    <Notice
      tone={tone}
      icon={panelIcon}
      message={formatFindings(t, [entrance])}
    />
  );
}
