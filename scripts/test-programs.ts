import which from 'which';

const CHROMIUM_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

export function findChromium(): string | undefined {
  const onPath = CHROMIUM_NAMES.map((name) => which.sync(name, { nothrow: true }));
  return process.env.CHROMIUM_PATH ?? onPath.find((path) => path !== null);
}
