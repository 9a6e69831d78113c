import which from 'which';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'chrome'];

export function findChromium(): string {
  const foundPaths = EXECUTABLE_NAMES.map((name) => which.sync(name, { nothrow: true }));
  const path = process.env.CHROMIUM_PATH ?? foundPaths.find(Boolean);
  if (!path) throw new Error('Chromium is not on PATH: install it, or set CHROMIUM_PATH to its executable.');
  return path;
}
