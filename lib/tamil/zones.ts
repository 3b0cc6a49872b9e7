const ZONE_PLACES: Record<string, string | undefined> = {
  'Asia/Kolkata': 'இந்திய',
  'Asia/Colombo': 'இலங்கை',
  'Asia/Singapore': 'சிங்கப்பூர்',
  'Asia/Kuala_Lumpur': 'மலேசிய',
  'Asia/Kuching': 'மலேசிய',
  'Asia/Dubai': 'துபாய்',
  'Asia/Muscat': 'மஸ்கட்',
  'Asia/Qatar': 'கத்தார்',
  'Asia/Bahrain': 'பஹ்ரைன்',
  'Asia/Kuwait': 'குவைத்',
  'Asia/Riyadh': 'ரியாத்',
  'Asia/Hong_Kong': 'ஹாங்காங்',
  'Asia/Tokyo': 'டோக்கியோ',
  'Europe/London': 'லண்டன்',
  'Europe/Dublin': 'டப்ளின்',
  'Europe/Paris': 'பாரிஸ்',
  'Europe/Berlin': 'பெர்லின்',
  'Europe/Zurich': 'சூரிச்',
  'Europe/Amsterdam': 'ஆம்ஸ்டர்டாம்',
  'Europe/Rome': 'ரோம்',
  'Europe/Oslo': 'ஒஸ்லோ',
  'Europe/Copenhagen': 'கோபன்ஹேகன்',
  'Europe/Stockholm': 'ஸ்டாக்ஹோம்',
  'America/Toronto': 'டொராண்டோ',
  'America/Edmonton': 'எட்மன்டன்',
  'America/Vancouver': 'வான்கூவர்',
  'America/New_York': 'நியூயார்க்',
  'America/Detroit': 'டெட்ராய்ட்',
  'America/Chicago': 'சிகாகோ',
  'America/Denver': 'டென்வர்',
  'America/Phoenix': 'பீனிக்ஸ்',
  'America/Los_Angeles': 'லாஸ் ஏஞ்சலஸ்',
  'Australia/Sydney': 'சிட்னி',
  'Australia/Melbourne': 'மெல்போர்ன்',
  'Australia/Brisbane': 'பிரிஸ்பேன்',
  'Australia/Adelaide': 'அடிலெய்டு',
  'Australia/Perth': 'பெர்த்',
  'Pacific/Auckland': 'நியூசிலாந்து',
  'Pacific/Fiji': 'பிஜி',
  'Indian/Mauritius': 'மொரீஷியஸ்',
  'Indian/Reunion': 'ரீயூனியன்',
  'Africa/Johannesburg': 'தென்னாப்பிரிக்க',
};

const CITY_OF_ZONE = /^(?!Etc\/).+\/([^/]+)$/;

/** 'Europe/London' → 'லண்டன் நேரம்'. Other cities keep their Latin name. */
export function zoneInTamil(tzId: string): string {
  const place = ZONE_PLACES[tzId] ?? CITY_OF_ZONE.exec(tzId)?.[1].replaceAll('_', ' ');
  return `${place ?? 'உள்ளூர்'} நேரம்`;
}
