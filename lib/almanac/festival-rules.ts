import { dawn, daytime, night, type Observance } from './observance';

export type SolarRule = { type: 'solar'; month: number; day: number };
export type StarRule = { type: 'nakshatra'; month: number; nakshatra: number; at: Observance[] };
export type LunarRule = {
  type: 'lunar';
  month: number;
  thithi: number;
  at: Observance[];
  /** Moves the date back to this weekday, unless it is on it. 0 is Sunday. */
  weekday?: number;
};
export type FestivalRule = SolarRule | StarRule | LunarRule;

// A lunar month has the number of the Tamil month that starts in it.
const CHITHIRAI = 1;
const VAIKASI = 2;
const AADI = 4;
const AAVANI = 5;
const PURATTASI = 6;
const AIPPASI = 7;
const KARTHIGAI = 8;
export const THAI = 10;
const MAASI = 11;
const PANGUNI = 12;

const FRIDAY = 5;

const AT_SUNRISE: Observance = { window: daytime(0, 0), choose: 'first' };
const AT_MIDNIGHT: Observance = { window: night(7 / 15, 8 / 15), choose: 'most' };

function solar(month: number, day: number): SolarRule {
  return { type: 'solar', month, day };
}

function star(month: number, nakshatra: number, ...at: Observance[]): StarRule {
  return { type: 'nakshatra', month, nakshatra, at };
}

function lunar(month: number, thithi: number, ...at: Observance[]): LunarRule {
  return { type: 'lunar', month, thithi, at };
}

export const FESTIVAL_RULES = {
  bhogi: solar(THAI, 0),
  pongal: solar(THAI, 1),
  mattuPongal: solar(THAI, 2),
  kaanumPongal: solar(THAI, 3),
  thaiPoosam: star(THAI, 8, { window: daytime(0.4, 0.4), choose: 'last' }),
  mahaSivarathri: lunar(MAASI, 29, AT_MIDNIGHT),
  panguniUthiram: star(PANGUNI, 12, { window: daytime(0, 0.2), choose: 'most' }),
  puthandu: solar(CHITHIRAI, 1),
  vaikasiVisakam: star(VAIKASI, 16, { window: daytime(1 / 3, 2 / 3), choose: 'most' }),
  aadiPerukku: solar(AADI, 18),
  varalakshmi: { ...lunar(AAVANI, 15, AT_SUNRISE), weekday: FRIDAY },
  gokulashtami: lunar(AAVANI, 23, AT_MIDNIGHT),
  vinayagarChathurthi: lunar(PURATTASI, 4, { window: daytime(0.4, 0.6), choose: 'most' }),
  navarathri: lunar(AIPPASI, 1, AT_SUNRISE),
  deepavali: lunar(AIPPASI, 29, { window: dawn, choose: 'first' }),
  soorasamharam: lunar(KARTHIGAI, 6, { window: daytime(0.8, 1), choose: 'most' }),
  karthigaiDeepam: star(
    KARTHIGAI,
    3,
    { window: daytime(1, 1), choose: 'last' },
    { window: daytime(0.8, 1), choose: 'last' },
  ),
} satisfies Record<string, FestivalRule>;

export type FestivalKey = keyof typeof FESTIVAL_RULES;

/** In their usual order through a Gregorian year, which also orders two on one date. */
export const FESTIVAL_KEYS = Object.freeze(Object.keys(FESTIVAL_RULES) as FestivalKey[]);
