export const commonText = {
  brand: { first: 'தமிழ்', second: 'ஜோதிடம்' },
  back: 'பின் செல்க',
  close: 'மூடுக',
  cancel: 'வேண்டாம்',
  delete: 'நீக்குக',
  share: 'படமாகப் பகிர்க',
  shareFailed: 'படத்தைப் பகிர முடியவில்லை. மீண்டும் முயன்று பாருங்கள்.',
  retry: 'மீண்டும் முயல்க',
  loading: 'சற்றுப் பொறுங்கள்…',
  goHome: 'முகப்புக்குச் செல்க',
  openSystemSettings: 'கைப்பேசி அமைப்புகளைத் திறக்க',
  systemSettingsFailed:
    'அந்தப் பக்கத்தைத் திறக்க முடியவில்லை. கைப்பேசியின் அமைப்புகளில் இந்தச் செயலியைத் தேடித் திறங்கள்.',
  crashTitle: 'எதிர்பாராத பிழை ஏற்பட்டது',
  crashBody: 'நீங்கள் சேமித்த விவரங்கள் அப்படியே உள்ளன. மீண்டும் முயன்று பாருங்கள்.',
  // Only development builds ask. A release drops this prompt, which it knows by the English name.
  localNetworkPrompt: 'உங்கள் கணினியுடன் இணைய Expo Dev Launcher-க்கு உள்ளூர் வலையமைப்பு தேவை.',
  missingPage: 'இப்படி ஒரு பக்கம் இல்லை',
};

export const appName = `${commonText.brand.first} ${commonText.brand.second}`;
