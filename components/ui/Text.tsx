import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps } from 'react-native';

import type { ColourName } from '@/lib/theme/palette';

import { usePalette } from './ThemeScope';

// `tab` and `grid` fill cells of a fixed width, so like the system's tab bars they keep their size.
const SIZES = {
  tab: 'text-tab',
  grid: 'text-grid',
  caption: 'text-caption',
  body: 'text-body',
  heading: 'text-heading',
  title: 'text-title',
  hero: 'text-hero',
  display: 'text-display',
};

type Props = TextProps & { size?: keyof typeof SIZES; colour?: ColourName; strong?: boolean };

/** All text goes through here: a system font may lack Tamil. */
export function Text({
  size = 'body',
  colour = 'ink',
  strong = false,
  className,
  style,
  ...props
}: Props): ReactElement {
  const palette = usePalette();
  return (
    <NativeText
      allowFontScaling={size !== 'tab' && size !== 'grid'}
      {...props}
      className={clsx('min-w-0', SIZES[size], strong ? 'font-strong' : 'font-regular', className)}
      style={[{ color: palette[colour] }, style]}
    />
  );
}
