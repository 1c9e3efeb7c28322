import type {Page} from '@playwright/test';

/** Keeps the requests to `url` pending, past the app's timeout. */
export async function stallRequests(page: Page, url: string): Promise<void> {
  await page.route(url, () => {});
  const disableTimeout = () => {
    Object.defineProperty(XMLHttpRequest.prototype, 'timeout', {set() {}});
  };
  // One call applies to the next launch, the other to a running app.
  await page.addInitScript(disableTimeout);
  await page.evaluate(disableTimeout);
}

export async function failRequests(
  page: Page,
  url: Parameters<Page['route']>[0],
  status = 503,
): Promise<void> {
  await page.route(url, route => route.fulfill({status}));
}
