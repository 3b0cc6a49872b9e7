const RASI_NAMES = [
  'மேஷம்',
  'ரிஷபம்',
  'மிதுனம்',
  'கடகம்',
  'சிம்மம்',
  'கன்னி',
  'துலாம்',
  'விருச்சிகம்',
  'தனுசு',
  'மகரம்',
  'கும்பம்',
  'மீனம்',
];

/** 1 to 12, Mesham first. */
export const ALL_RASIS: number[] = RASI_NAMES.map((_, index) => index + 1);

export function rasiName(rasi: number): string {
  return RASI_NAMES[rasi - 1];
}
