import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import type { Track } from '@/lib/slideshow/draft';
import { slideshowText } from '@/lib/tamil/slideshow';

import type { Playback } from './use-playback';

type Props = { playback: Playback; track: Track; label: string };

export function PlayButton({ playback, track, label }: Props): ReactElement {
  return (
    <Button
      testID="slideshow-play"
      variant="outline"
      icon={playback.track ? 'stop' : 'play'}
      label={playback.track ? slideshowText.stop : label}
      onPress={() => playback.toggle(track)}
    />
  );
}
