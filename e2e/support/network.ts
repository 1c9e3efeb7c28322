import type {Page} from '@playwright/test';

/** Keeps the requests to `url` pending, past the app's timeout. Call it before the launch. */
export async function stallRequests(page: Page, url: string): Promise<void> {
  await page.route(url, () => {});
  await page.addInitScript(() => {
    Object.defineProperty(XMLHttpRequest.prototype, 'timeout', {set() {}});
  });
}

export async function failRequests(
  page: Page,
  url: Parameters<Page['route']>[0],
): Promise<void> {
  await page.route(url, route => route.fulfill({status: 503}));
}
