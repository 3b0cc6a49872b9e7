import { DAY_MS, dayNumberOf, HOUR_MS, MINUTE_MS, SECOND_MS } from './civil-date';
import { unpackZone, type ZoneHistory } from './zone-packing';
import table from './zone-table.generated.json';

/** In a gap or an overlap, `offsetSec` is the offset before the clocks changed. */
export type WallTimeResolution =
  | { kind: 'normal'; offsetSec: number; offsetAfterSec?: undefined }
  | { kind: 'gap' | 'overlap'; offsetSec: number; offsetAfterSec: number };

const PACKED_ZONES: Record<string, string> = table.zones;
const ALIASES: Record<string, string> = table.aliases;
const WALL_TIME_PATTERN = /^(\d{4}-\d{2}-\d{2})T([01]\d|2[0-3]):([0-5]\d)$/;

const unpacked = new Map<string, ZoneHistory>();

export function isKnownZone(tzId: string): boolean {
  return typeof PACKED_ZONES[tzId] === 'string' || typeof ALIASES[tzId] === 'string';
}

/** IANA's present name for a zone: phones still report Asia/Calcutta for Asia/Kolkata. */
export function canonicalZone(tzId: string): string {
  if (!isKnownZone(tzId)) throw new RangeError(`Unknown time zone "${tzId}"`);
  return ALIASES[tzId] ?? tzId;
}

function historyOf(tzId: string): ZoneHistory {
  let history = unpacked.get(tzId);
  if (!history) {
    history = unpackZone(PACKED_ZONES[canonicalZone(tzId)]);
    unpacked.set(tzId, history);
  }
  return history;
}

function countChangesUpTo(instant: number, changes: number[]): number {
  let low = 0;
  let high = changes.length;
  while (low < high) {
    const middle = (low + high) >> 1;
    if (changes[middle] <= instant) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** Seconds east of UTC. Beyond the table's years (1900 to 2061) the nearest offset holds. */
export function offsetSecAt(instant: number, tzId: string): number {
  const { changes, offsetsSec } = historyOf(tzId);
  return offsetsSec[countChangesUpTo(instant, changes)];
}

/** 'YYYY-MM-DDTHH:mm', with the seconds dropped as a clock drops them. */
export function wallTimeAtOffset(instant: number, offsetSec: number): string {
  return new Date(Math.floor(instant) + offsetSec * SECOND_MS).toISOString().slice(0, 16);
}

export function wallTimeAt(instant: number, tzId: string): string {
  return wallTimeAtOffset(instant, offsetSecAt(instant, tzId));
}

export function civilDateAt(instant: number, tzId: string): string {
  return wallTimeAt(instant, tzId).slice(0, 10);
}

export function instantAtOffset(wall: string, offsetSec: number): number {
  const match = WALL_TIME_PATTERN.exec(wall);
  if (!match) throw new RangeError(`"${wall}" is not a wall time in the form YYYY-MM-DDTHH:mm`);
  const sinceMidnight = Number(match[2]) * HOUR_MS + Number(match[3]) * MINUTE_MS;
  return dayNumberOf(match[1]) * DAY_MS + sinceMidnight - offsetSec * SECOND_MS;
}

/** Whether a wall time happened once, never (a gap) or twice (an overlap), and at what offset. */
export function resolveWallTime(wall: string, tzId: string): WallTimeResolution {
  const { changes, offsetsSec } = historyOf(tzId);
  const clock = instantAtOffset(wall, 0);
  // No offset reaches a day, so earlier changes cannot touch this wall time.
  let period = countChangesUpTo(clock - DAY_MS, changes);
  for (; period < changes.length; period += 1) {
    const offsetSec = offsetsSec[period];
    const offsetAfterSec = offsetsSec[period + 1];
    const aheadSec = (clock - changes[period]) / SECOND_MS;
    if (aheadSec < Math.min(offsetSec, offsetAfterSec)) break;
    if (aheadSec < Math.max(offsetSec, offsetAfterSec)) {
      return { kind: offsetAfterSec > offsetSec ? 'gap' : 'overlap', offsetSec, offsetAfterSec };
    }
  }
  return { kind: 'normal', offsetSec: offsetsSec[period] };
}

/** A time in an overlap is its first occurrence; one in a gap moves forward with the clocks. */
export function instantOfWallTime(wall: string, tzId: string): number {
  return instantAtOffset(wall, resolveWallTime(wall, tzId).offsetSec);
}
