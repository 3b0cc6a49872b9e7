import type { FestivalKey } from '../almanac';

export const festivalNames: Record<FestivalKey, string> = {
  bhogi: 'போகி',
  pongal: 'தைப்பொங்கல்',
  mattuPongal: 'மாட்டுப் பொங்கல்',
  kaanumPongal: 'காணும் பொங்கல்',
  thaiPoosam: 'தைப்பூசம்',
  mahaSivarathri: 'மகா சிவராத்திரி',
  panguniUthiram: 'பங்குனி உத்திரம்',
  puthandu: 'தமிழ்ப் புத்தாண்டு',
  vaikasiVisakam: 'வைகாசி விசாகம்',
  aadiPerukku: 'ஆடிப்பெருக்கு',
  varalakshmi: 'வரலட்சுமி விரதம்',
  gokulashtami: 'கோகுலாஷ்டமி',
  vinayagarChathurthi: 'விநாயகர் சதுர்த்தி',
  navarathri: 'நவராத்திரி ஆரம்பம்',
  deepavali: 'தீபாவளி',
  soorasamharam: 'சூரசம்ஹாரம்',
  karthigaiDeepam: 'கார்த்திகை தீபம்',
};

export const festivalText = {
  next: 'அடுத்த பண்டிகை',
  seeAll: 'எல்லாப் பண்டிகைகளும்',
  previousYear: 'முந்தைய ஆண்டு',
  nextYear: 'அடுத்த ஆண்டு',
  inTamilNadu: 'தமிழ்நாட்டில்',
  inChennai: 'சென்னையில்',
  daysAway: (days: number): string => ['இன்று', 'நாளை'][days] ?? `இன்னும் ${days} நாட்கள்`,
  significance: 'சிறப்பு',
  traditions: 'வழக்கங்கள்',
  dateRule: 'நாள் கணிக்கும் முறை',
  templesMayDiffer: 'உங்கள் ஊர்க் கோயில் பின்பற்றும் பஞ்சாங்கத்தைப் பொறுத்து ஒரு நாள் முன்பின் ஆகலாம்.',
};
