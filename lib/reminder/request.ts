import { shiftDate } from '@/lib/almanac/civil-date';
import { localDateOf, type DeviceTime } from '@/lib/device/clock';
import { reminderText } from '@/lib/tamil/reminder';

export const REMINDER_HOUR = 7;

// Phones keep requests and channels under these ids across updates: changing one doubles the reminder.
export const DAILY_REQUEST_ID = 'daily-rasi-palan';
export const TEST_REQUEST_ID = 'test-rasi-palan';
export const REMINDER_CHANNEL_ID = 'daily-rasi-palan';

/** The text repeats daily, so it holds no date and no prediction. */
export function reminderContent(rasi: number | null): { title: string; body: string } {
  return { title: reminderText.title, body: reminderText.body(rasi) };
}

export function nextReminderDate(time: DeviceTime): string {
  const hour = Number(time.wall.slice(11, 13));
  return shiftDate(localDateOf(time), hour < REMINDER_HOUR ? 0 : 1);
}
