import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import dayjs from 'dayjs';
import {useEffect, useEffectEvent, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Platform, View} from 'react-native';

import {Button} from '@/components/Button';
import {ModalSheet} from '@/components/ModalSheet';
import {useThemeColors} from '@/theme/useTheme';

import type {DatePicker, DatePickerProps} from './types';

/** `toISOString` would give the previous day shortly after midnight, east of Greenwich. */
function formatLocalDate(date: Date): string {
  return dayjs(date).format('YYYY-MM-DD');
}

function toPickerDates({value, maximumDate}: DatePickerProps) {
  return {
    value: dayjs(value).toDate(),
    maximumDate: dayjs(maximumDate).endOf('day').toDate(),
  };
}

function AndroidDatePicker(props: DatePickerProps) {
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      ...toPickerDates(props),
      mode: 'date',
      onValueChange: (_, date) => props.onSelect(formatLocalDate(date)),
      onDismiss: props.onDismiss,
    }),
  );
  useEffect(() => {
    openDialog();
  }, []);
  return null;
}

/** The inline calendar also reports a change of month, so a button confirms the choice. */
function IosDatePicker(props: DatePickerProps) {
  const {t, i18n} = useTranslation();
  const colors = useThemeColors();
  const {value, maximumDate} = toPickerDates(props);
  const [date, setDate] = useState(value);
  return (
    <ModalSheet
      title={t('chooseDate')}
      onClose={props.onDismiss}
      actions={
        <Button
          title={t('done')}
          onPress={() => props.onSelect(formatLocalDate(date))}
        />
      }>
      <View className="items-center">
        <DateTimePicker
          mode="date"
          display="inline"
          locale={i18n.language}
          accentColor={colors.primary}
          value={date}
          maximumDate={maximumDate}
          onValueChange={(_, selectedDate) => setDate(selectedDate)}
        />
      </View>
    </ModalSheet>
  );
}

export const NativeDatePicker: DatePicker =
  Platform.OS === 'android' ? AndroidDatePicker : IosDatePicker;
