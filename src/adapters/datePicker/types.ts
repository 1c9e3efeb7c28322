import type {ComponentType} from 'react';

export interface DatePickerProps {
  /** Local date, `YYYY-MM-DD`. */
  value: string;
  /** Local date, `YYYY-MM-DD`. */
  maximumDate: string;
  onSelect: (date: string) => void;
  onDismiss: () => void;
}

/** Opens when mounted. The caller unmounts it after `onSelect` or `onDismiss`. */
export type DatePicker = ComponentType<DatePickerProps>;
