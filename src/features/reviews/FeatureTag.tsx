import Check from 'lucide-react-native/icons/check';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import X from 'lucide-react-native/icons/x';
import {View} from 'react-native';

import type {ChipStatus} from '@/api/generated/model';
import type {IconGlyph} from '@/components/Icon';
import {Tag} from '@/components/Tag';
import type {Tone} from '@/theme/tones';

/** `doubtfulYes` is a "yes" chip that newer or reported evidence contradicts. */
export type FeatureStatus = ChipStatus | 'doubtfulYes';

const APPEARANCES: Record<FeatureStatus, {tone: Tone; icon: IconGlyph}> = {
  yes: {tone: 'positive', icon: Check},
  doubtfulYes: {tone: 'warning', icon: TriangleAlert},
  no: {tone: 'negative', icon: X},
  unverified: {tone: 'neutral', icon: CircleQuestionMark},
};

interface FeatureTagProps {
  status: FeatureStatus;
  text: string;
  /** For a screen reader, when only the icon or a heading gives the status. */
  label?: string;
  /** Draws a "no" in grey, where it is no obstacle. */
  isNoNeutral: boolean;
}

export function FeatureTag({
  status,
  text,
  label = text,
  isNoNeutral,
}: FeatureTagProps) {
  const {tone, icon} = APPEARANCES[status];
  return (
    <View accessible role="group" aria-label={label} className="max-w-full">
      <Tag
        icon={icon}
        tone={status === 'no' && isNoNeutral ? 'neutral' : tone}
        text={text}
      />
    </View>
  );
}
