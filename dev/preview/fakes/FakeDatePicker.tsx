import {useState} from 'react';

import type {DatePickerProps} from '@/adapters/datePicker/types';
import {Button} from '@/components/Button';
import {ModalSheet} from '@/components/ModalSheet';

export function FakeDatePicker({
  value,
  maximumDate,
  onSelect,
  onDismiss,
}: DatePickerProps) {
  const [date, setDate] = useState(value);
  return (
    <ModalSheet
      title="System date picker"
      onClose={onDismiss}
      actions={
        <Button
          title="OK"
          isDisabled={date === '' || date > maximumDate}
          onPress={() => onSelect(date)}
        />
      }>
      <input
        type="date"
        aria-label="Date"
        className="date-input"
        value={date}
        max={maximumDate}
        onChange={event => setDate(event.target.value)}
      />
    </ModalSheet>
  );
}
