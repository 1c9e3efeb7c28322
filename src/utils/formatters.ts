import dayjs from 'dayjs';

import 'dayjs/locale/it';

import type {i18n as I18n} from 'i18next';

export interface Formatters {
  /** "240 m", "1.2 km", or "—" for null. */
  formatDistance: (meters: number | null) => string;
  /** "4.0"; the server has already rounded it. */
  formatScore: (score: number) => string;
  /** "7 Jan 2027", from a local date or a timestamp. */
  formatDate: (date: string) => string;
  /** "today at 18:05" or "tomorrow at 09:30", rounded up to the minute. */
  formatMoment: (epochMs: number) => string;
}

export function createFormatters({language, t}: I18n): Formatters {
  const formatDate = (date: string | dayjs.Dayjs) =>
    dayjs(date).locale(language).format('D MMM YYYY');
  return {
    formatDistance: meters => {
      if (meters === null) {
        return '—';
      }
      const roundedMeters = Math.round(meters);
      return roundedMeters < 1000
        ? `${roundedMeters} m`
        : `${t('oneDecimal', {value: meters / 1000})} km`;
    },
    formatScore: score => t('oneDecimal', {value: score}),
    formatDate,
    formatMoment: epochMs => {
      const moment = dayjs(epochMs - 1)
        .startOf('minute')
        .add(1, 'minute');
      const time = moment.format('HH:mm');
      if (moment.isSame(dayjs(), 'day')) {
        return t('moment.today', {time});
      }
      return moment.isSame(dayjs().add(1, 'day'), 'day')
        ? t('moment.tomorrow', {time})
        : t('moment.later', {time, date: formatDate(moment)});
    },
  };
}
