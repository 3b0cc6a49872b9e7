import { Platform } from 'react-native';

import type { SharedFile } from './share';

const ANDROID_11 = 30;

/** Asks only to add to Photos, never to read them. */
export async function saveToGallery({ uri }: SharedFile): Promise<'saved' | 'denied'> {
  const { Asset, requestPermissionsAsync } = await import('expo-media-library');
  const addsFreely = Platform.OS === 'android' && Platform.Version >= ANDROID_11;
  if (!addsFreely && !(await requestPermissionsAsync(true, [])).granted) return 'denied';
  await Asset.create(uri);
  return 'saved';
}
