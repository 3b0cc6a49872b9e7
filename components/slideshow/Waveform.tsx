import { clsx } from 'clsx';
import { useState, type ReactElement } from 'react';
import { View, type DimensionValue } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { Text } from '@/components/ui/Text';
import type { Track } from '@/lib/slideshow/draft';
import { latestStartMs, snapStart, VIDEO } from '@/lib/slideshow/timeline';
import { formatTrackTime, slideshowText } from '@/lib/tamil/slideshow';

type Props = {
  track: Track;
  /** Where the window rests, and where it is drawn, which differ during a drag. */
  startMs: number;
  shownMs: number;
  onDrag: (ms: number | null) => void;
  onMove: (ms: number) => void;
};

const SLIDER_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

export function Waveform({ track, startMs, shownMs, onDrag, onMove }: Props): ReactElement {
  const { durationMs, bars } = track;
  const [width, setWidth] = useState(1);
  const msAcross = (points: number): number => (points / width) * durationMs;
  const shareOf = (ms: number): DimensionValue => `${Math.min(100, (100 * ms) / durationMs)}%`;

  const drag = Gesture.Pan()
    .withTestId('drag-window')
    .runOnJS(true)
    .activeOffsetX([-4, 4])
    .onUpdate(({ translationX }) => onDrag(snapStart(startMs + msAcross(translationX), durationMs)))
    .onEnd(({ translationX }, wasDropped) => {
      if (wasDropped) onMove(startMs + msAcross(translationX));
      onDrag(null);
    });
  const tap = Gesture.Tap()
    .runOnJS(true)
    .maxDistance(8)
    .onStart(({ x }) => onMove(msAcross(x) - VIDEO.durationMs / 2));

  return (
    <View className="gap-1">
      <GestureDetector gesture={Gesture.Race(drag, tap)} touchAction="pan-y">
        <View
          testID="slideshow-waveform"
          accessible
          role="slider"
          accessibilityLabel={slideshowText.start}
          aria-valuemin={0}
          aria-valuemax={Math.floor(latestStartMs(durationMs) / 1000)}
          aria-valuenow={Math.floor(shownMs / 1000)}
          aria-valuetext={formatTrackTime(shownMs)}
          accessibilityActions={SLIDER_ACTIONS}
          onAccessibilityAction={({ nativeEvent }) =>
            onMove(startMs + (nativeEvent.actionName === 'increment' ? 1000 : -1000))
          }
          onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
          collapsable={false}
          className="h-24 flex-row items-center gap-px rounded-lg bg-inset"
        >
          <View
            className="absolute inset-y-0 min-w-1.5 rounded-lg border-2 border-saffron-ink bg-saffron-wash"
            style={{ left: shareOf(shownMs), width: shareOf(VIDEO.durationMs) }}
          />
          {bars.map((height, index) => {
            const offsetMs = ((index + 0.5) / bars.length) * durationMs - shownMs;
            const isHeard = offsetMs >= 0 && offsetMs <= VIDEO.durationMs;
            return (
              <View
                key={index}
                className={clsx('flex-1 rounded-full', isHeard ? 'bg-accent' : 'bg-outline')}
                style={{ height: `${2 + 0.75 * height}%` }}
              />
            );
          })}
        </View>
      </GestureDetector>
      <View aria-hidden className="flex-row justify-between">
        {[0, durationMs].map((ms) => (
          <Text key={ms} size="caption" colour="quiet">
            {formatTrackTime(ms)}
          </Text>
        ))}
      </View>
    </View>
  );
}
