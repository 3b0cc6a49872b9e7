import { SECOND_MS } from './civil-date';

/** `offsetsSec[i]` holds until the instant `changes[i]`; the last offset has no end. */
export type ZoneHistory = { changes: number[]; offsetsSec: number[] };

// A packed zone is "first offset|steps|order", all in base 36. A step is "seconds since the
// previous change:new offset". Summer time repeats a few steps, so each is listed once and
// `order` names them with two digits apiece.
const RADIX = 36;
const INDEX_WIDTH = 2;

export function packZone({ changes, offsetsSec }: ZoneHistory): string {
  const steps = changes.map((change, index) => {
    const elapsedSec = (change - (changes[index - 1] ?? 0)) / SECOND_MS;
    return `${elapsedSec.toString(RADIX)}:${offsetsSec[index + 1].toString(RADIX)}`;
  });
  const distinct = [...new Set(steps)];
  const order = steps.map((step) =>
    distinct.indexOf(step).toString(RADIX).padStart(INDEX_WIDTH, '0'),
  );
  return [offsetsSec[0].toString(RADIX), distinct.join(','), order.join('')].join('|');
}

export function unpackZone(packed: string): ZoneHistory {
  const [firstOffset, distinct, order] = packed.split('|');
  const steps = distinct.split(',').map((step) => step.split(':').map((n) => parseInt(n, RADIX)));
  const history: ZoneHistory = { changes: [], offsetsSec: [parseInt(firstOffset, RADIX)] };
  let change = 0;
  for (let at = 0; at < order.length; at += INDEX_WIDTH) {
    const [elapsedSec, offsetSec] = steps[parseInt(order.slice(at, at + INDEX_WIDTH), RADIX)];
    change += elapsedSec * SECOND_MS;
    history.changes.push(change);
    history.offsetsSec.push(offsetSec);
  }
  return history;
}
