import { useLocalSearchParams } from 'expo-router';

import type { Profile } from '@/lib/family/profile';
import { selectProfile } from '@/lib/store/family';
import { useAppSelector } from '@/lib/store/hooks';

export function useRoutedProfile(): Profile | undefined {
  const { id } = useLocalSearchParams<{ id: string }>();
  return useAppSelector((state) => selectProfile(state, id));
}
