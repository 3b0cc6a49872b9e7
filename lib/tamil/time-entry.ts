export const timeEntryText = {
  hour: 'மணி',
  minute: 'நிமிடம்',
  partOfDay: 'பொழுது',
  parts: { dawn: 'அதிகாலை', morning: 'காலை', afternoon: 'பிற்பகல்', evening: 'மாலை', night: 'இரவு' },
  badHour: 'மணியை 1 முதல் 12 வரையிலான எண்ணாக எழுதுங்கள்.',
  badMinute: 'நிமிடத்தை 0 முதல் 59 வரையிலான எண்ணாக எழுதுங்கள்.',
  noPart: 'காலையா, மாலையா, இரவா என்று தேர்ந்தெடுங்கள்.',
  mismatch: (part: string, hour: number): string =>
    `“${part} ${hour} மணி” என்பது பொருந்தவில்லை. மணியையும் பொழுதையும் சரிபாருங்கள்.`,
  afterMidnight: 'நள்ளிரவு 12 மணிக்குப் பிறகு பிறந்திருந்தால், விடியும் நாளின் தேதியை எழுதுங்கள்.',
};
