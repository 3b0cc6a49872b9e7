import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import { localDateOf, readDeviceTime } from '@/lib/device/clock';

import { palanCache } from './cache';
import { downloadPalan } from './download';

const TASK_NAME = 'fetch-daily-palan';
// Short enough that a run is likely between midnight and the reminder.
const INTERVAL_MINUTES = 180;

// Defined on import: the system can start the task with no screen mounted.
defineTask(TASK_NAME, async () => {
  const today = localDateOf(readDeviceTime());
  if ((await palanCache.read()).data?.date === today) return BackgroundTaskResult.Success;
  const palan = await downloadPalan(today);
  if (!palan) return BackgroundTaskResult.Failed;
  await palanCache.write(palan);
  return BackgroundTaskResult.Success;
});

export async function registerBackgroundFetch(): Promise<void> {
  // A phone may refuse background work; the fetch on open covers it.
  await registerTaskAsync(TASK_NAME, { minimumInterval: INTERVAL_MINUTES }).catch(() => undefined);
}
