import {useTranslation} from 'react-i18next';

import {type Formatters, createFormatters} from '@/utils/formatters';

export function useFormatters(): Formatters {
  return createFormatters(useTranslation().i18n);
}
