// The list is a few long strings, with a line or a fixed width per row, so loading builds no objects.

const RADIX = 36;
const FIELDS = {
  geonameId: { start: 0, end: 5 },
  lat: { start: 5, end: 9 },
  lng: { start: 9, end: 13 },
  zone: { start: 13, end: 15 },
  division: { start: 15, end: 18 },
};
const ROW_WIDTH = FIELDS.division.end;
const STEPS_PER_DEGREE = 1000;

type Field = keyof typeof FIELDS;

export function packFigures(figures: Record<Field, number>): string {
  return Object.entries(FIELDS)
    .map(([field, { start, end }]) => {
      const digits = figures[field as Field].toString(RADIX).padStart(end - start, '0');
      if (digits.length > end - start) throw new RangeError(`${field} outgrew its width`);
      return digits;
    })
    .join('');
}

export function figureAt(packed: string, row: number, field: Field): number {
  const { start, end } = FIELDS[field];
  return parseInt(packed.slice(row * ROW_WIDTH + start, row * ROW_WIDTH + end), RADIX);
}

export function stepsOfDegrees(degrees: number): number {
  return Math.round((degrees + 180) * STEPS_PER_DEGREE);
}

export function degreesOfSteps(steps: number): number {
  return (steps - 180 * STEPS_PER_DEGREE) / STEPS_PER_DEGREE;
}

/** Towns that come without a GeoNames id (0) are known by their position. */
export function placeIdOf(geonameId: number, lat: number, lng: number): string {
  return geonameId ? String(geonameId) : `${lat.toFixed(3)},${lng.toFixed(3)}`;
}

/** Every key stands between two bars, and an empty pair of bars ends a row. */
export function packKeys(rows: string[][]): string {
  return rows.map((keys) => `|${keys.join('|')}|`).join('');
}
