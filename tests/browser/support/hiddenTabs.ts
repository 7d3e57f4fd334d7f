import type { Page } from '@playwright/test';

const IN_VIEW = ':not([data-testid=tab-scene][aria-hidden=true] *)';

/** The other tabs are drawn in the background, at a moment that no test can know. `getByRole` leaves them out, and so must these. */
export function ignoreHiddenTabs(page: Page): void {
  for (const name of ['getByText', 'getByLabel', 'getByPlaceholder', 'getByTestId'] as const) {
    const find = page[name].bind(page);
    page[name] = (...query) => find(...query).and(page.locator(IN_VIEW));
  }
}
