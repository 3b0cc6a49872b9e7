// Model-written. No native reader has checked these texts.
import type { FestivalKey } from '../../almanac';
import { aadiToKarthigai } from './aadi-to-karthigai';
import { thaiToVaikasi } from './thai-to-vaikasi';

type FestivalArticle = { significance: string[]; traditions: string[]; dateRule: string[] };

export const festivalGuide: Record<FestivalKey, FestivalArticle> = {
  ...thaiToVaikasi,
  ...aadiToKarthigai,
};
