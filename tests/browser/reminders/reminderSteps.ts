import type { Locator, Page } from '@playwright/test';
import { shopTime } from '../support/device';

export const reminderCard = (page: Page): Locator => page.getByRole('region', { name: 'Reminder', exact: true });

/** Starts the page's clock at this time today, from where it runs on. */
export const startClockAt = (page: Page, clockTime: string): Promise<void> => page.clock.install({ time: shopTime(0, clockTime) });

/** Headless Chromium shows no prompt and no notification, so this stands in for both. The answer outlasts a reload. */
export async function fakeBrowserNotifications(page: Page, permission: NotificationPermission): Promise<void> {
  await page.addInitScript(initial => {
    window.shownNotifications = [];
    window.Notification = class {
      static get permission() {
        return sessionStorage.getItem('permission') ?? initial;
      }
      static async requestPermission() {
        sessionStorage.setItem('permission', 'granted');
      }
      constructor(title, { body }) {
        window.shownNotifications.push(Object.assign(this, { title, body, isClosed: false }));
      }
      close() {
        this.isClosed = true;
      }
    };
  }, permission);
}

export const shownNotifications = (page: Page) =>
  page.evaluate(() => window.shownNotifications.map(({ title, body, isClosed }) => ({ title, body, isClosed })));
