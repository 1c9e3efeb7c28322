import Flag from 'lucide-react-native/icons/flag';
import Trash from 'lucide-react-native/icons/trash';
import Undo2 from 'lucide-react-native/icons/undo-2';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {ReportGroup} from '@/api/generated/model';
import type {Ruling} from '@/api/moderation';
import {Button} from '@/components/Button';
import {Heading} from '@/components/Heading';
import {Notice} from '@/components/Notice';
import {usePlaceText} from '@/features/places/usePlaceText';
import {ReviewContent} from '@/features/reviews/ReviewContent';
import {useFormatters} from '@/hooks/useFormatters';

interface ReportRowProps {
  report: ReportGroup;
  onRule: (ruling: Ruling) => void;
}

export function ReportRow({report, onRule}: ReportRowProps) {
  const {t} = useTranslation('moderation');
  const {formatDate} = useFormatters();
  const placeName = usePlaceText().getPlaceName(report.place);
  const subject = {author: report.review.authorName, place: placeName};
  const reasons = report.reasons.map(reason => `“${reason}”`).join('\n');
  return (
    <View className="gap-3 px-gutter py-4">
      <Heading>{placeName}</Heading>
      <ReviewContent review={report.review} />
      <Notice
        tone="warning"
        icon={Flag}
        title={t('reported', {
          count: report.reportCount,
          date: formatDate(report.createdAt),
        })}
        message={reasons || t('noReason')}
      />
      <View className="flex-row flex-wrap gap-2">
        <Button
          variant="secondary"
          icon={Undo2}
          title={t('restore.action')}
          label={t('restore.label', subject)}
          onPress={() => onRule({reportId: report.id, action: 'restore'})}
          className="min-w-[45%] grow"
        />
        <Button
          variant="destructiveSecondary"
          icon={Trash}
          title={t('remove.action')}
          label={t('remove.label', subject)}
          onPress={() => onRule({reportId: report.id, action: 'remove'})}
          className="min-w-[45%] grow"
        />
      </View>
    </View>
  );
}
