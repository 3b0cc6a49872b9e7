import { runExpo } from './run-expo';

// With no address, the web app asks its own origin for palan/.
const { status } = runExpo(['export', '--platform', 'web'], { EXPO_PUBLIC_PALAN_URL: '' });
process.exitCode = status ?? 1;
