import type { ReminderPermission, ReminderScheduler } from '@/lib/reminder/scheduler';

/** Records the calls, and grants or denies on demand. */
export class RecordingScheduler implements ReminderScheduler {
  calls: unknown[][] = [];
  answer: ReminderPermission = 'granted';

  async schedule(rasi: number | null) {
    this.calls.push(['schedule', rasi]);
  }
  async cancel() {
    this.calls.push(['cancel']);
  }
  async permission() {
    this.calls.push(['permission']);
    return this.answer;
  }
  async currentPermission() {
    return this.answer;
  }
  async showNow(rasi: number | null) {
    this.calls.push(['showNow', rasi]);
  }
  onTap() {
    return () => {};
  }
}
