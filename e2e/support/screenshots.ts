import AxeBuilder from '@axe-core/playwright';
import type {Page} from '@playwright/test';
import type {i18n as I18n} from 'i18next';
import {mkdir, writeFile} from 'node:fs/promises';
import path from 'node:path';

import {createI18n} from '@/locales/i18n';

import type {Backend} from './backend';
import {expect, test} from './fixtures';
import type {Phone} from './phone';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../screenshots');
const LANGUAGE_CODES = ['en', 'it'];
const SAFE_AREA_INSETS = {top: 47, bottom: 34};
const MIN_TARGET_DP = 48;
const CONTROL_SELECTOR =
  'button, a[href], input, textarea, [role=button], [role=link], [role=checkbox], [role=radio], [role=switch]';

const VARIANTS = [
  {
    name: 'light-390',
    colorScheme: 'light',
    width: 390,
    height: 844,
    fontScale: 1,
  },
  {
    name: 'dark-390',
    colorScheme: 'dark',
    width: 390,
    height: 844,
    fontScale: 1,
  },
  {
    name: 'dark-320',
    colorScheme: 'dark',
    width: 320,
    height: 680,
    fontScale: 1,
  },
  {
    name: 'light-320',
    colorScheme: 'light',
    width: 320,
    height: 680,
    fontScale: 1,
  },
  {
    name: 'light-390-text200',
    colorScheme: 'light',
    width: 390,
    height: 844,
    fontScale: 2,
  },
] as const;

type Variant = (typeof VARIANTS)[number];

const variantFilter = new RegExp(process.env.SCREENSHOT_VARIANTS ?? '');

/** Launches the app and brings it to the state to capture. */
export type Scenario = (context: {
  page: Page;
  phone: Phone;
  backend: Backend;
  /** The app's texts in the language of this run: `t('map:recenter')`. */
  t: I18n['t'];
}) => Promise<unknown>;

async function applyVariant(page: Page, phone: Phone, variant: Variant) {
  const {colorScheme, width, height, fontScale} = variant;
  await page.emulateMedia({colorScheme});
  // Chromium drops the change event if a render reads the media query before the next frame.
  await page.evaluate(() => new Promise(requestAnimationFrame));
  await page.setViewportSize({width, height});
  await phone.update({fontScale});
}

/** Returns a screenshot once the map has drawn and two consecutive ones are equal. */
async function captureSettledScreen(page: Page): Promise<Buffer> {
  let image: Buffer = Buffer.alloc(0);
  await expect(async () => {
    const previousImage = image;
    image = await page.screenshot({animations: 'disabled'});
    expect(image.equals(previousImage), 'the screen has settled').toBe(true);
    await expect(page.locator('[data-is-drawing=true]:visible')).toHaveCount(
      0,
      {timeout: 1},
    );
  }).toPass({intervals: [150], timeout: 30_000});
  return image;
}

async function findAccessibilityViolations(page: Page): Promise<string[]> {
  const {violations} = await new AxeBuilder({page})
    // These rules describe web documents; a phone screen has no landmarks or page heading.
    .disableRules([
      'region',
      'page-has-heading-one',
      'landmark-one-main',
      'heading-order',
    ])
    // The legacy mode runs in the page itself instead of opening a second one.
    .setLegacyMode()
    .analyze();
  return violations.flatMap(({id, nodes}) =>
    nodes.map(
      node => `${id}: ${node.html.slice(0, 200)} ${node.failureSummary}`,
    ),
  );
}

function findUndersizedTargets(page: Page): Promise<string[]> {
  return page
    .locator(`:is(${CONTROL_SELECTOR}):not([aria-hidden=true] *):visible`)
    .evaluateAll(
      (controls: HTMLElement[], minSize) =>
        controls
          .filter(
            node => Math.min(node.offsetWidth, node.offsetHeight) < minSize,
          )
          .map(
            node =>
              `${node.offsetWidth} x ${node.offsetHeight}: ${node.ariaLabel ?? node.outerHTML.slice(0, 200)}`,
          ),
      MIN_TARGET_DP,
    );
}

/** Writes `images` side by side into one file, for review at a glance. */
async function writeContactSheet(
  page: Page,
  images: Buffer[],
  filePath: string,
) {
  const sheetPage = await page.context().newPage();
  const tags = images.map(
    image => `<img src="data:image/png;base64,${image.toString('base64')}">`,
  );
  await sheetPage.setContent(
    `<div style="display: flex; align-items: start; gap: 12px; width: max-content; background: gray">${tags.join('')}</div>`,
  );
  await sheetPage.locator('div').screenshot({path: filePath});
}

/** Declares one test per scenario and language, which captures and audits each variant. */
export function defineScreens(
  feature: string,
  scenarios: Record<string, Scenario>,
): void {
  for (const languageCode of LANGUAGE_CODES) {
    const variants = VARIANTS.filter(({name}) =>
      variantFilter.test(`${languageCode}-${name}`),
    );
    if (variants.length === 0) {
      continue;
    }
    test.describe(languageCode, () => {
      test.use({deviceSettings: {languageCode, isBaseMapVisible: true}});
      for (const [name, reachState] of Object.entries(scenarios)) {
        test(`${feature}/${name}`, async ({page, phone, backend}) => {
          const session = await page.context().newCDPSession(page);
          await session.send('Emulation.setSafeAreaInsetsOverride', {
            insets: SAFE_AREA_INSETS,
          });
          await reachState({
            page,
            phone,
            backend,
            t: createI18n([languageCode]).t,
          });

          const directory = path.join(OUTPUT_DIRECTORY, feature, name);
          await mkdir(directory, {recursive: true});
          const images = [];
          for (const variant of variants) {
            await applyVariant(page, phone, variant);
            const image = await captureSettledScreen(page);
            images.push(image);
            await writeFile(
              path.join(directory, `${languageCode}-${variant.name}.png`),
              image,
            );
            expect
              .soft(
                await findAccessibilityViolations(page),
                `axe, ${variant.name}`,
              )
              .toEqual([]);
            expect
              .soft(
                await findUndersizedTargets(page),
                `targets under ${MIN_TARGET_DP} dp, ${variant.name}`,
              )
              .toEqual([]);
          }
          await writeContactSheet(
            page,
            images,
            `${directory}.${languageCode}.png`,
          );
        });
      }
    });
  }
}
