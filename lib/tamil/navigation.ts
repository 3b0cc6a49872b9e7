export const screenNames = {
  home: 'முகப்பு',
  rasiPalan: 'ராசி பலன்',
  panchangam: 'பஞ்சாங்கம்',
  festivals: 'பண்டிகைகள்',
  more: 'மேலும்',
  reminder: 'தினசரி நினைவூட்டல்',
  settings: 'அமைப்புகள்',
};

export const navigationText = {
  barLabel: 'முதன்மைப் பக்கங்கள்',
};
