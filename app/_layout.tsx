import '../global.css';

import { useState, type ReactElement } from 'react';
import { Provider } from 'react-redux';

import { AppFrame } from '@/components/shell/AppFrame';
import { deviceScheduler } from '@/lib/reminder/device-scheduler';
import { createAppStore } from '@/lib/store/store';

export { CrashScreen as ErrorBoundary } from '@/components/shell/CrashScreen';

export default function RootLayout(): ReactElement {
  const [store] = useState(() => createAppStore(deviceScheduler));
  return (
    <Provider store={store}>
      <AppFrame />
    </Provider>
  );
}
