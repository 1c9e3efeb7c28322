import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import {NavigationContainer} from '@react-navigation/native';
import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {I18nextProvider} from 'react-i18next';
import {Platform} from 'react-native';

import {createI18n} from '@/locales/i18n';

import {NativeDatePicker} from './native';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: {open: jest.fn()},
}));

const isIos = Platform.OS === 'ios';
const onSelect = jest.fn();
const onDismiss = jest.fn();

/** Returns the options that the system's picker received. */
async function openPicker() {
  await render(
    <I18nextProvider i18n={createI18n(['en'])}>
      <NavigationContainer>
        <NativeDatePicker
          value="2026-03-10"
          maximumDate="2026-03-15"
          onSelect={onSelect}
          onDismiss={onDismiss}
        />
      </NavigationContainer>
    </I18nextProvider>,
  );
  return (isIos ? DateTimePicker : DateTimePickerAndroid.open).mock.calls[0][0];
}

it('opens on the local date', async () => {
  const {value} = await openPicker();

  expect(value).toEqual(new Date(2026, 2, 10));
});

it('allows the whole of the last day', async () => {
  const {maximumDate} = await openPicker();

  expect(maximumDate).toEqual(new Date(2026, 2, 15, 23, 59, 59, 999));
});

it('returns the local date of a choice just after midnight', async () => {
  const {onValueChange} = await openPicker();

  await act(() => onValueChange({}, new Date(2026, 2, 12, 0, 30)));
  if (isIos) {
    await fireEvent.press(screen.getByRole('button', {name: 'Done'}));
  }

  expect(onSelect.mock.calls).toEqual([['2026-03-12']]);
});

it('reports a dismissal', async () => {
  const options = await openPicker();

  await (isIos
    ? fireEvent.press(screen.getByRole('button', {name: 'Close'}))
    : options.onDismiss());

  expect(onDismiss).toHaveBeenCalledTimes(1);
});
