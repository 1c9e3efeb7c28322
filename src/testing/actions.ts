import {act, fireEvent, screen} from '@testing-library/react-native';
import {BackHandler} from 'react-native';

/** Waits for the control, then presses it. */
export async function pressControl(
  role: string,
  name: string | RegExp,
): Promise<void> {
  await fireEvent.press(await screen.findByRole(role, {name}));
}

export function pressButton(name: string | RegExp): Promise<void> {
  return pressControl('button', name);
}

/** Spies on `BackHandler`, and returns a function that presses Android's Back button. */
export function mockHardwareBack(): () => Promise<void> {
  type Listener = Parameters<typeof BackHandler.addEventListener>[1];
  const listeners = new Set<Listener>();
  jest
    .spyOn(BackHandler, 'addEventListener')
    .mockImplementation((_, listener) => {
      listeners.add(listener);
      return {remove: () => listeners.delete(listener)};
    });
  const event = {type: 'hardwareBackPress', timeStamp: 0};
  // The latest listener runs first, and the first to return true ends the event.
  return async () => {
    await act(() => [...listeners].reverse().some(listener => listener(event)));
  };
}
