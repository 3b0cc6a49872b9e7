import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';

type Clip = { uri: string; startMs: number; loops: boolean };

/** Resolves once the sound is heard. It then plays until `signal` stops it. */
export async function playSound({ uri, startMs, loops }: Clip, signal: AbortSignal): Promise<void> {
  // The user pressed play, so an iPhone's silent switch should not hide it.
  await setAudioModeAsync({ playsInSilentMode: true });
  if (signal.aborted) return;
  const player = createAudioPlayer(uri, { updateInterval: 100 });
  player.loop = loops;

  await new Promise<void>((resolve, reject) => {
    const updates = player.addListener('playbackStatusUpdate', ({ playing, isLoaded, error }) => {
      if (error) reject(new Error(error));
      else if (playing && isLoaded) resolve();
    });
    signal.addEventListener('abort', () => {
      updates.remove();
      player.pause();
      player.remove();
      player.release();
      resolve();
    });
    // Without zero tolerances, iOS may land some way off.
    player
      .seekTo(startMs / 1000, 0, 0)
      .then(() => signal.aborted || player.play())
      .catch(reject);
  });
}
