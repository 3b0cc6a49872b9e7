// Writes the bundled zone table from this system's tzdata: npx tsx scripts/write-zone-table.ts
// It needs a build with IANA's backzone file, as Debian's is. Other builds are wrong before 1970
// for Kuala Lumpur, Oslo, Amsterdam and many more.
import { execFileSync } from 'node:child_process';
import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { SECOND_MS } from '../lib/almanac/civil-date';
import { packZone, type ZoneHistory } from '../lib/almanac/zone-packing';

const SOURCE = '/usr/share/zoneinfo/tzdata.zi';
const OUTPUT = join(__dirname, '../lib/almanac/zone-table.generated.json');
// From the start of 1899, so that the first hours of 1900 are covered in every zone.
const YEARS = '1899,2062';

/** Reads zdump's "02", "23:38:50", "+0530" and "-004430". */
function secondsOf(text: string): number {
  const [hours, minutes = 0, seconds = 0] = (text.match(/\d\d/g) ?? []).map(Number);
  return (text.startsWith('-') ? -1 : 1) * (hours * 3600 + minutes * 60 + seconds);
}

function readHistory(zone: string): ZoneHistory {
  const [first, ...rest] = execFileSync('zdump', ['-i', '-c', YEARS, zone], { encoding: 'utf8' })
    .split('\n')
    .filter((line) => line.includes('\t'))
    .map((line) => line.split('\t'));
  const history: ZoneHistory = { changes: [], offsetsSec: [secondsOf(first[2])] };
  for (const [date, timeAfter, offset] of rest) {
    const offsetSec = secondsOf(offset);
    if (offsetSec === history.offsetsSec.at(-1)) continue;
    history.changes.push(Date.parse(date) + (secondsOf(timeAfter) - offsetSec) * SECOND_MS);
    history.offsetsSec.push(offsetSec);
  }
  return history;
}

const source = readFileSync(SOURCE, 'utf8');
if (!/^# ddeps.* backzone/m.test(source)) throw new Error(`${SOURCE} was built without backzone`);

const version = /^# version (\S+)/.exec(source)?.[1];
const names = [...source.matchAll(/^Z (\S+)/gm)]
  .map(([, name]) => name)
  .filter((name) => name !== 'Factory')
  .sort();
const links = new Map(
  [...source.matchAll(/^L (\S+) (\S+)/gm)].map(([, target, alias]) => [alias, target]),
);

function followLinks(name: string): string {
  const target = links.get(name);
  return target ? followLinks(target) : name;
}

const zones = Object.fromEntries(names.map((name) => [name, packZone(readHistory(name))]));
const aliases = Object.fromEntries([...links.keys()].sort().map((id) => [id, followLinks(id)]));
writeFileSync(OUTPUT, `${JSON.stringify({ version, zones, aliases }, null, 1)}\n`);
console.log(`tzdata ${version}: ${names.length} zones and ${links.size} aliases`);
