import Check from 'lucide-react-native/icons/check';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import CircleX from 'lucide-react-native/icons/circle-x';
import HandHelping from 'lucide-react-native/icons/hand-helping';
import X from 'lucide-react-native/icons/x';

import type {IconGlyph} from '@/components/Icon';
import type {Tone} from '@/theme/tones';

import type {SuitabilityStatus} from './types';

export const STATUS_APPEARANCES: Record<
  SuitabilityStatus,
  {tone: Tone; tagIcon: IconGlyph; panelIcon: IconGlyph}
> = {
  suitable: {tone: 'primary', tagIcon: Check, panelIcon: CircleCheck},
  needsAssistance: {
    tone: 'warning',
    tagIcon: HandHelping,
    panelIcon: HandHelping,
  },
  unknown: {
    tone: 'neutral',
    tagIcon: CircleQuestionMark,
    panelIcon: CircleQuestionMark,
  },
  unsuitable: {tone: 'negative', tagIcon: X, panelIcon: CircleX},
};
