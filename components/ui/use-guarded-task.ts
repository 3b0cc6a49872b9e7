import { useRef, useState } from 'react';

type GuardedTask = {
  status: 'idle' | 'running' | 'done' | 'failed';
  run: (task: () => Promise<unknown>) => Promise<void>;
};

/** Runs one task at a time, so that a double tap acts once, and says how it ended. */
export function useGuardedTask(): GuardedTask {
  const [status, setStatus] = useState<GuardedTask['status']>('idle');
  // State would be a render too late for the second tap.
  const isRunning = useRef(false);

  async function run(task: () => Promise<unknown>): Promise<void> {
    if (isRunning.current) return;
    isRunning.current = true;
    setStatus('running');
    try {
      await task();
      setStatus('done');
    } catch {
      setStatus('failed');
    }
    isRunning.current = false;
  }

  return { status, run };
}
