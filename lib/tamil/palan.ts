import { dateInTamil } from './dates';
import { rasiName } from './rasis';

export const palanText = {
  palanOf: (date: string): string => `${dateInTamil(date)} அன்றைய பலன்`,
  myRasi: 'என் ராசி',
  yourRasi: 'உங்கள் ராசி',
  chooseLabel: (rasi: number): string => `என் ராசி: ${rasiName(rasi)}`,
  pickPrompt: 'உங்கள் ராசியைத் தேர்ந்தெடுங்கள்',
  pickDetail: 'ஒருமுறை தேர்ந்தெடுத்தால் போதும். தினமும் உங்கள் பலன் இங்கே தெரியும்.',
  pickAction: 'ராசியைத் தேர்ந்தெடுக்க',
  allRasis: 'எல்லா ராசிகளின் பலன்',
  fetching: 'இன்றைய பலன் வந்துகொண்டிருக்கிறது…',
  lastUpdated: (date: string): string => `கடைசியாகப் புதுப்பித்தது: ${dateInTamil(date)}`,
  notRefreshed: 'இன்றைய பலனைப் பெற முடியவில்லை.',
  unavailable: 'பலன்கள் கிடைக்கவில்லை — இணையத்துடன் இணையுங்கள்.',
};
