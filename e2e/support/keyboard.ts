import {type Locator, expect} from '@playwright/test';

const MAX_TAB_COUNT = 60;

/** Reaches `control` with the Tab key alone, and presses Enter on it. */
export async function pressByKeyboard(control: Locator): Promise<void> {
  const {keyboard} = control.page();
  await expect(control).toBeVisible();
  for (let tabCount = 0; tabCount < MAX_TAB_COUNT; tabCount += 1) {
    if (await control.evaluate(element => element.matches(':focus'))) {
      break;
    }
    await keyboard.press('Tab');
  }
  await expect(control).toBeFocused();
  await keyboard.press('Enter');
}
