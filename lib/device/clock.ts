import { getCalendars } from 'expo-localization';

import { MINUTE_MS } from '@/lib/almanac/civil-date';
import { canonicalZone, isKnownZone, wallTimeAt, wallTimeAtOffset } from '@/lib/almanac/zones';

export type DeviceTime = {
  now: number;
  /** Empty when the device names no zone. */
  tzId: string;
  /** 'YYYY-MM-DDTHH:mm' on the device's clock. */
  wall: string;
};

/** The zone is read afresh each time, because `Date` keeps the old one after a flight. */
export function readDeviceTime(now: number = Date.now()): DeviceTime {
  const tzId = getCalendars()[0].timeZone ?? '';
  return isKnownZone(tzId)
    ? { now, tzId: canonicalZone(tzId), wall: wallTimeAt(now, tzId) }
    : { now, tzId, wall: wallTimeAtOffset(now, -new Date().getTimezoneOffset() * 60) };
}

export function localDateOf({ wall }: DeviceTime): string {
  return wall.slice(0, 10);
}

/** Calls back as each minute turns. Short waits survive sleep and clock changes; one long one does not. */
export function onEveryMinute(callback: () => void): () => void {
  let timer: ReturnType<typeof setTimeout>;
  const waitForNextMinute = (): void => {
    timer = setTimeout(
      () => {
        waitForNextMinute();
        callback();
      },
      MINUTE_MS - (Date.now() % MINUTE_MS),
    );
  };
  waitForNextMinute();
  return () => clearTimeout(timer);
}
