import clsx from 'clsx';
import Calendar from 'lucide-react-native/icons/calendar';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import {useState} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {useAdapters} from '@/atoms/adapters';
import {Icon} from '@/components/Icon';
import {Text} from '@/components/Text';
import {TouchTarget} from '@/components/TouchTarget';
import {FieldError} from '@/components/form/FieldError';
import {FieldLabel} from '@/components/form/FieldLabel';
import {
  type ReviewValues,
  getLocalDate,
} from '@/features/reviewQueue/reviewValues';
import {useFormatters} from '@/hooks/useFormatters';

export function VisitDateField() {
  const {t} = useTranslation('review');
  const {formatDate} = useFormatters();
  const {DatePicker} = useAdapters();
  const {field, fieldState} = useController<ReviewValues, 'visitDate'>({
    name: 'visitDate',
  });
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const today = getLocalDate();
  const date = formatDate(field.value);
  const dateText = field.value === today ? t('visitDate.today', {date}) : date;
  return (
    <View className="gap-2">
      <FieldLabel label={t('visitDate.label')} />
      <TouchTarget
        label={t('visitDate.change', {date: dateText})}
        onPress={() => setIsPickerOpen(true)}
        className={clsx(
          'flex-row items-center gap-3 rounded-field border-[1.5px] px-4 py-3.5',
          fieldState.invalid ? 'border-negative' : 'border-control-border',
        )}>
        <Icon glyph={Calendar} size={20} color="text-secondary" />
        <Text className="flex-1">{dateText}</Text>
        <Icon glyph={ChevronDown} size={20} color="text-secondary" />
      </TouchTarget>
      <FieldError message={fieldState.error && t('visitDate.invalid')} />
      {isPickerOpen && (
        <DatePicker
          value={field.value}
          maximumDate={today}
          onSelect={selectedDate => {
            setIsPickerOpen(false);
            field.onChange(selectedDate);
          }}
          onDismiss={() => setIsPickerOpen(false)}
        />
      )}
    </View>
  );
}
