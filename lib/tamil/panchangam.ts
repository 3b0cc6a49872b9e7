import { tamilMonthName, tamilYearName } from './panchangam-names';

export const panchangamText = {
  todaysHeading: 'இன்றைய பஞ்சாங்கம்',
  seeAll: 'முழுப் பஞ்சாங்கம்',
  today: 'இன்றைய நாளுக்குச் செல்க',
  previousDay: 'முந்தைய நாள்',
  nextDay: 'அடுத்த நாள்',
  year: (year: number): string => `${tamilYearName(year)} வருடம்`,
  monthAndDay: (month: number, day: number): string => `${tamilMonthName(month)} ${day}`,
  sunrise: 'சூரிய உதயம்',
  sunset: 'சூரிய அஸ்தமனம்',
  none: 'இல்லை',
  thithi: 'திதி',
  nakshatra: 'நட்சத்திரம்',
  // On a tear-off calendar, plain "யோகம்" means something else.
  yogam: 'நாம யோகம்',
  karanam: 'கரணம்',
  until: (time: string): string => `${time} வரை`,
  noSunrise: 'இன்று சூரிய உதயம் இல்லை. நள்ளிரவிலிருந்து கணக்கிடப்பட்டுள்ளது.',
  beforeSunrise: 'இன்னும் சூரியன் உதிக்கவில்லை. உதயம் வரை நேற்றைய பஞ்சாங்கமே நடப்பில் இருக்கும்.',
  timesAreLocal: (place: string): string => `எல்லா நேரங்களும் ${place} உள்ளூர் நேரப்படி.`,
};
