export type KeyQuery = {
  key: string;
  /** Otherwise the key may be just the first letters. */
  whole?: boolean;
  limit?: number;
  accept?: (row: number) => boolean;
};

/** Finds rows in the output of `packKeys`, in order, by the engine's own string search. */
export function keyFinder(packed: string): (query: KeyQuery) => number[] {
  const rowEnds: number[] = [];
  for (let at = packed.indexOf('||'); at >= 0; at = packed.indexOf('||', at + 2)) {
    rowEnds.push(at + 1);
  }
  rowEnds.push(packed.length);

  return ({ key, whole, limit = Infinity, accept }) => {
    const needle = whole ? `|${key}|` : `|${key}`;
    const rows: number[] = [];
    let row = 0;
    let at = key ? packed.indexOf(needle) : -1;
    while (at >= 0 && rows.length < limit) {
      while (rowEnds[row] <= at) row += 1;
      if (!accept || accept(row)) rows.push(row);
      at = packed.indexOf(needle, rowEnds[row]);
    }
    return rows;
  };
}
