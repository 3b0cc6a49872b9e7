import { expect, type Page } from '@playwright/test';

import { shiftDate } from '../../lib/almanac/civil-date';

/** The built feed starts two days back, so tests take their dates from the real one. */
export const TODAY = new Date().toISOString().slice(0, 10);
export const TOMORROW = shiftDate(TODAY, 1);

export async function openTab(page: Page, name: string) {
  await page.getByRole('tab', { name }).click();
}

export async function tap(page: Page, name: string | RegExp) {
  await page.getByRole('button', { name, exact: true }).click();
}

export async function pickRasi(page: Page, rasi: number) {
  await page.goto('/rasi-palan');
  await page.getByTestId(`choose-rasi-${rasi}`).click();
  await expect(page.getByTestId(`rasi-card-${rasi}`)).toContainText('உங்கள் ராசி');
}

/** Headless Chromium shows no notifications, so this records them and answers the prompt. */
export async function recordNotifications(page: Page, answer: 'granted' | 'denied') {
  await page.addInitScript((promptAnswer) => {
    const shown: unknown[] = [];
    class RecordedNotification {
      static get permission() {
        return sessionStorage.permission ?? 'default';
      }
      static requestPermission = async () => (sessionStorage.permission = promptAnswer);
      constructor(title: string, options: object) {
        shown.push(Object.assign(this, { title, ...options }));
      }
      close() {}
    }
    Object.assign(window, { Notification: RecordedNotification, shown });
  }, answer);
  return () => page.evaluate(() => (window as any).shown);
}
