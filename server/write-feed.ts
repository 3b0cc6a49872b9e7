import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import * as v from 'valibot';

import { shiftDate } from '../lib/almanac/civil-date';
import { palanFeedSchema } from '../lib/palan/feed-schema';
import { composePalan } from './compose-palan';

// Two days back covers readers on the other side of the date line.
const DAYS_BACK = 2;
// Five years hold at most two leap days.
const DAYS_AHEAD = 5 * 365 + 2;

/** Writes `dir/palan/{date}.json` for every date around `today`, and returns the range. */
export function writePalanFeed(dir: string, today: string): { first: string; last: string } {
  // All are composed and checked first, so a failure leaves the served files as they were.
  const feeds = Array.from({ length: DAYS_BACK + 1 + DAYS_AHEAD }, (_, index) =>
    v.parse(palanFeedSchema, composePalan(shiftDate(today, index - DAYS_BACK))),
  );
  const folder = join(dir, 'palan');
  mkdirSync(folder, { recursive: true });
  for (const feed of feeds) writeFileSync(join(folder, `${feed.date}.json`), JSON.stringify(feed));
  return { first: feeds[0].date, last: feeds[feeds.length - 1].date };
}
