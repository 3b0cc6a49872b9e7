// docs/porutham.md gives the rules, and the reading taken where traditions differ.

export const DINAM_BEST_COUNTS = [2, 4, 6, 8, 9, 11, 13, 15, 18, 20, 24, 26];
/** These counts are middling, unless the groom was born in this padam. */
export const DINAM_BARRED_PADAMS: Partial<Record<number, number>> = { 12: 1, 14: 4, 16: 3 };
export const SHARED_STARS_BEST = [4, 6, 8, 10, 13, 16, 22, 26, 27];
export const SHARED_STARS_MIDDLING = [1, 3, 5, 7, 11, 12, 14, 17, 20, 21];

export const STARS_BY_GANAM = {
  deva: [1, 5, 7, 8, 13, 15, 17, 22, 27],
  manusha: [2, 4, 6, 11, 12, 20, 21, 25, 26],
  rakshasa: [3, 9, 10, 14, 16, 18, 19, 23, 24],
};

export const STARS_BY_ANIMAL = {
  horse: [1, 24],
  buffalo: [13, 15],
  elephant: [2, 27],
  lion: [23, 25],
  goat: [3, 8],
  monkey: [20, 22],
  snake: [4, 5],
  mongoose: [21],
  dog: [6, 19],
  deer: [17, 18],
  cat: [7, 9],
  rat: [10, 11],
  cow: [12, 26],
  tiger: [14, 16],
};

export const ENEMY_ANIMALS: (keyof typeof STARS_BY_ANIMAL)[][] = [
  ['horse', 'buffalo'],
  ['elephant', 'lion'],
  ['goat', 'monkey'],
  ['snake', 'mongoose'],
  ['dog', 'deer'],
  ['cat', 'rat'],
  ['cow', 'tiger'],
];

export const BARRED_SEVENTHS = [
  [4, 10],
  [5, 11],
];

export const RASIS_BY_LORD = {
  sun: [5],
  moon: [4],
  mars: [1, 8],
  mercury: [3, 6],
  jupiter: [9, 12],
  venus: [2, 7],
  saturn: [10, 11],
};

type Lord = keyof typeof RASIS_BY_LORD;

export const ENEMIES_OF_LORD: Record<Lord, Lord[]> = {
  sun: ['venus', 'saturn'],
  moon: [],
  mars: ['mercury'],
  mercury: ['moon'],
  jupiter: ['mercury', 'venus'],
  venus: ['sun', 'moon'],
  saturn: ['sun', 'moon', 'mars'],
};

export const RASIS_DRAWN_TO: Record<number, number[]> = {
  1: [5, 8],
  2: [4, 7],
  3: [6],
  4: [8, 9],
  5: [7],
  6: [3, 12],
  7: [6, 10],
  8: [4],
  9: [12],
  10: [1, 11],
  11: [1],
  12: [10],
};

export const STARS_BY_RAJJU = {
  head: [5, 14, 23],
  neck: [4, 6, 13, 15, 22, 24],
  belly: [3, 7, 12, 16, 21, 25],
  thigh: [2, 8, 11, 17, 20, 26],
  foot: [1, 9, 10, 18, 19, 27],
};

export const VEDHAI_GROUPS = [
  [1, 18],
  [2, 17],
  [3, 16],
  [4, 15],
  [6, 22],
  [7, 21],
  [8, 20],
  [9, 19],
  [10, 27],
  [11, 26],
  [12, 25],
  [13, 24],
  [5, 14, 23],
];
