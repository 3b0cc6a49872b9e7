import type { ReactElement } from 'react';

import { useLazyModule } from '@/components/ui/use-lazy-module';
import { slideshowText } from '@/lib/tamil/slideshow';

import { WaitingPage } from './WaitingPage';

const loadScreen = (): Promise<typeof import('./SlideshowScreen')> => import('./SlideshowScreen');

/** The maker and its media libraries load on the first visit, and not with the app. */
export function SlideshowLoader(): ReactElement {
  const { loaded, retry } = useLazyModule(loadScreen);
  if (typeof loaded === 'object') return <loaded.SlideshowScreen />;
  return (
    <WaitingPage failure={loaded === 'failed' ? slideshowText.openFailed : null} onRetry={retry} />
  );
}
