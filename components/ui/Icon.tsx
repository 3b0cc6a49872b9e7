import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';

import type { ColourName } from '@/lib/theme/palette';

import { usePalette } from './ThemeScope';

export type IconName = keyof typeof Ionicons.glyphMap;

type Props = { name: IconName; size?: number; colour?: ColourName };

export function Icon({ name, size = 22, colour = 'accent' }: Props): ReactElement {
  return <Ionicons aria-hidden name={name} size={size} color={usePalette()[colour]} />;
}
