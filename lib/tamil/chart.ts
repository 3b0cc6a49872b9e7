import type { Graha, MoonPath, Star } from '../almanac';
import { nakshatraName } from './panchangam-names';
import { rasiName } from './rasis';

// Abbreviations are written out: slicing a name would split its vowel signs.
export const grahaNames: Record<Graha, { full: string; short: string }> = {
  sun: { full: 'சூரியன்', short: 'சூரி' },
  moon: { full: 'சந்திரன்', short: 'சந்' },
  mars: { full: 'செவ்வாய்', short: 'செவ்' },
  mercury: { full: 'புதன்', short: 'புத' },
  jupiter: { full: 'குரு', short: 'குரு' },
  venus: { full: 'சுக்கிரன்', short: 'சுக்' },
  saturn: { full: 'சனி', short: 'சனி' },
  rahu: { full: 'ராகு', short: 'ராகு' },
  ketu: { full: 'கேது', short: 'கேது' },
};

export const padamInTamil = (padam: number): string => `${padam}-ஆம் பாதம்`;

export function starInTamil({ nakshatra, padam }: Star): string {
  return `${nakshatraName(nakshatra)} ${padamInTamil(padam)}`;
}

/** Cut, never rounded up: 29°59.9′ is still in its own rasi. */
export function degreesInTamil(degrees: number): string {
  const minutes = Math.floor(degrees * 60);
  return `${Math.floor(minutes / 60)}°${String(minutes % 60).padStart(2, '0')}′`;
}

export function unknownTimeInTamil(name: string, { nakshatras, rasis }: MoonPath): string {
  const either = (names: string[]): string => names.join(' அல்லது ');
  return [
    `${name}: பிறந்த நேரம் தெரியாததால் நண்பகல் 12 மணிக்குக் கணிக்கப்பட்டது. பாதம் மாறக்கூடும்.`,
    nakshatras.length > 1 && `அன்று நட்சத்திரம் மாறுகிறது: ${either(nakshatras.map(nakshatraName))}.`,
    rasis.length > 1 && `அன்று ராசி மாறுகிறது: ${either(rasis.map(rasiName))}.`,
  ]
    .filter(Boolean)
    .join(' ');
}

export const chartText = {
  grid: 'ராசி கட்டம்',
  rasi: 'ராசி',
  nakshatra: 'நட்சத்திரம்',
  lagnam: 'லக்னம்',
  lagnamMark: 'ல',
  unknown: '—',
  retrogradeMark: '(வ)',
  graha: 'கிரகம்',
  degree: 'பாகை',
  legend: 'ல: லக்னம். (வ): வக்ரம். லாஹிரி அயனாம்சம்; ராகு, கேது சராசரி நிலைப்படி.',
  fileName: 'ஜாதகம்',
};
