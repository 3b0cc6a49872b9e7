import { useEffect, useState } from 'react';

type LazyModule<Module> = { loaded: Module | 'loading' | 'failed'; retry: () => void };

/** In a browser the module is a download, which can fail. `load` must keep its identity. */
export function useLazyModule<Module extends object>(
  load: () => Promise<Module>,
): LazyModule<Module> {
  const [loaded, setLoaded] = useState<LazyModule<Module>['loaded']>('loading');
  useEffect(() => {
    if (loaded === 'loading') load().then(setLoaded, () => setLoaded('failed'));
  }, [load, loaded]);
  return { loaded, retry: () => setLoaded('loading') };
}
