import {useAtomValue} from 'jotai';
import Award from 'lucide-react-native/icons/award';
import MessageSquarePlus from 'lucide-react-native/icons/message-square-plus';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {PlaceSummary} from '@/api/generated/model';
import {Notice} from '@/components/Notice';
import {Star} from '@/components/Star';
import {StarRating} from '@/components/StarRating';
import {Tag} from '@/components/Tag';
import {Text} from '@/components/Text';
import {TouchTarget} from '@/components/TouchTarget';
import {needsProfileAtom} from '@/features/suitability/needsProfile';
import {useFormatters} from '@/hooks/useFormatters';

import {BadgeSheet} from '../modals/BadgeSheet';

interface ScoreLineProps {
  summary: PlaceSummary;
  badgeSince: string | null;
}

export function ScoreLine({summary, badgeSince}: ScoreLineProps) {
  const {t} = useTranslation(['card', 'place']);
  const {formatScore} = useFormatters();
  const hasNeedsProfile = useAtomValue(needsProfileAtom) !== null;
  const [isBadgeSheetOpen, setIsBadgeSheetOpen] = useState(false);
  const {avgScore, reviewCount, hasBadge} = summary;
  // With a profile, the suitability panel below is the card's one prominent panel.
  if (reviewCount === 0 && hasNeedsProfile) {
    return (
      <View className="flex-row items-center gap-1.5">
        <Star size={17} fill="empty" />
        <Text size="label" weight="semibold" className="shrink">
          {t('place:noReviews')}
        </Text>
      </View>
    );
  }
  if (reviewCount === 0) {
    return (
      <Notice
        tone="neutral"
        icon={MessageSquarePlus}
        title={t('place:noReviews')}
        message={t('firstReview')}
      />
    );
  }
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-2">
      <View className="shrink flex-row flex-wrap items-center gap-x-2">
        <Text weight="bold">{formatScore(avgScore)}</Text>
        <StarRating score={avgScore} size={17} />
        <Text size="label" color="text-secondary">
          {t('place:reviewCount', {count: reviewCount})}
        </Text>
      </View>
      {hasBadge && (
        <TouchTarget
          label={t('badge.action')}
          onPress={() => setIsBadgeSheetOpen(true)}
          className="-my-2.5 max-w-full justify-center py-2.5">
          <Tag tone="badge" icon={Award} text={t('place:badge')} />
        </TouchTarget>
      )}
      {isBadgeSheetOpen && (
        <BadgeSheet
          badgeSince={badgeSince}
          onClose={() => setIsBadgeSheetOpen(false)}
        />
      )}
    </View>
  );
}
