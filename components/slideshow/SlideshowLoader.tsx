import { useEffect, useState, type ReactElement } from 'react';

import { slideshowText } from '@/lib/tamil/slideshow';

import { WaitingPage } from './WaitingPage';

type ScreenModule = typeof import('./SlideshowScreen');

/** The maker and its media libraries load on the first visit, and not with the app. */
export function SlideshowLoader(): ReactElement {
  const [loaded, setLoaded] = useState<ScreenModule | 'loading' | 'failed'>('loading');
  useEffect(() => {
    if (loaded === 'loading')
      import('./SlideshowScreen').then(setLoaded, () => setLoaded('failed'));
  }, [loaded]);

  if (typeof loaded === 'object') return <loaded.SlideshowScreen />;
  return (
    <WaitingPage
      failure={loaded === 'failed' ? slideshowText.openFailed : null}
      onRetry={() => setLoaded('loading')}
    />
  );
}
