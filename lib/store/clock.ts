import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { localDateOf, readDeviceTime, type DeviceTime } from '@/lib/device/clock';

import type { AppState } from './store';

export const clockSlice = createSlice({
  name: 'clock',
  initialState: () => readDeviceTime(),
  reducers: {
    clockRead: (_state, { payload }: PayloadAction<DeviceTime>) => payload,
  },
});

export const { clockRead } = clockSlice.actions;

/** Today's date in the device's zone. */
export function selectToday(state: AppState): string {
  return localDateOf(state.clock);
}
