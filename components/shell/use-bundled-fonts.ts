import { NotoSansTamil_400Regular } from '@expo-google-fonts/noto-sans-tamil/400Regular';
import { NotoSansTamil_600SemiBold } from '@expo-google-fonts/noto-sans-tamil/600SemiBold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';

/** True once loading has ended, well or not: the system's font is better than no app. */
export function useBundledFonts(): boolean {
  const [isLoaded, error] = useFonts({
    NotoSansTamil_400Regular,
    NotoSansTamil_600SemiBold,
    ...Ionicons.font,
  });
  return isLoaded || error !== null;
}
