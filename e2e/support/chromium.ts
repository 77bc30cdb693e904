import which from 'which';

function findChromium() {
  const executablePath = [process.env.CHROMIUM_PATH, 'chromium', 'chromium-browser']
    .map((command) => command && which.sync(command, { nothrow: true }))
    .find(Boolean);
  if (!executablePath) {
    throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH to its executable.');
  }
  return executablePath;
}

export const CHROMIUM_LAUNCH_OPTIONS = {
  executablePath: findChromium(),
  args: [
    '--disable-gpu',
    '--disable-quic',
    '--no-first-run',
    '--disable-background-networking',
    '--disable-component-update',
    '--disable-sync',
  ],
};
