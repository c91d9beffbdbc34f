import which from 'which';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];
const DISABLED_FEATURES = [
  'WebRtcHideLocalIpsWithMdns',
  // These preload the address bar's popups, at over 1 s of CPU time for each browser context.
  'WebUIOmniboxAimPopup',
  'WebUIOmniboxPopup',
  // Each browser context would start a second renderer process that no page uses.
  'SpareRendererForSitePerProcess',
  // This list replaces Playwright's, which disables these background services.
  'AimEnabled',
  'MediaRouter',
  'NetworkTimeServiceQuerying',
  'OptimizationHints',
  'PreconnectToSearch',
];

function findChromiumPath() {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    EXECUTABLE_NAMES.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  if (!executablePath) {
    throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH to its executable.');
  }
  return executablePath;
}

/** Returns Playwright launch options with a fake camera and microphone and loopback WebRTC. */
export function buildChromiumLaunchOptions() {
  return {
    executablePath: findChromiumPath(),
    args: [
      '--allow-loopback-in-peer-connection',
      '--autoplay-policy=no-user-gesture-required',
      '--disable-background-networking',
      `--disable-features=${DISABLED_FEATURES.join(',')}`,
      '--disable-gpu',
      '--use-fake-device-for-media-stream=fps=5',
      '--use-fake-ui-for-media-stream',
    ],
  };
}
