import path from 'node:path';
import { WEB_EXPORT_DIRECTORY } from '../../scripts/paths.mjs';
import { getTestServer } from './server.js';

export const VIEWPORTS = {
  phone: { width: 390, height: 844 },
  small: { width: 320, height: 640 },
  landscape: { width: 844, height: 390 },
  tablet: { width: 1180, height: 820 },
  tabletPortrait: { width: 820, height: 1180 },
};
const SAFE_AREA_INSETS = {
  phone: { top: 47, right: 0, bottom: 34, left: 0 },
  small: { top: 20, right: 0, bottom: 0, left: 0 },
  landscape: { top: 0, right: 47, bottom: 21, left: 47 },
  tablet: { top: 24, right: 0, bottom: 20, left: 0 },
  tabletPortrait: { top: 24, right: 0, bottom: 20, left: 0 },
};

/** Runs in the page before the app. It fills the storage stand-ins on the first launch only. */
function prepareLaunch({ apiUrl, settings, standIns, token }) {
  globalThis.verandaServerUrl = apiUrl;
  globalThis.verandaStandInOptions = standIns;
  if (location.protocol !== 'http:' || localStorage.length > 0) {
    return;
  }
  if (token) {
    localStorage.setItem('veranda:default:secure:sessionToken', token);
  }
  // redux-persist serializes each key of a slice separately.
  const entries = Object.entries(settings).map(([key, value]) => [key, JSON.stringify(value)]);
  localStorage.setItem(
    'veranda:default:keyValue:settings',
    JSON.stringify(Object.fromEntries(entries)),
  );
}

/** Runs in the page. Chromium's offline mode only delays the frames of an open WebSocket. */
function closeSocketsWhenOffline() {
  globalThis.WebSocket = class extends WebSocket {
    constructor(...parameters) {
      super(...parameters);
      const closeSocket = () => this.close();
      addEventListener('offline', closeSocket);
      this.addEventListener('close', () => removeEventListener('offline', closeSocket));
    }
  };
}

/** Runs in the page. During a reload, Chromium can end the old document's offline mode. */
function blockRequestsDuringOfflineUnload() {
  addEventListener('beforeunload', () => {
    if (navigator.onLine) return;
    const policy = document.createElement('meta');
    policy.httpEquiv = 'Content-Security-Policy';
    policy.content = "connect-src 'none'";
    document.head.append(policy);
  });
}

/** Runs in the page. page.clock's Date ignores new.target, which makes a TZDate a plain Date. */
function allowDateSubclasses() {
  globalThis.Date = new Proxy(Date, {
    construct: (ClockDate, parameters, newTarget) =>
      Object.setPrototypeOf(new ClockDate(...parameters), newTarget.prototype),
  });
}

/** Installs page.clock, running from time, for the next launch of the app. */
export async function installClock(page, time) {
  await page.clock.install({ time });
  await page.context().addInitScript(allowDateSubclasses);
}

/** Applies the size and safe areas of a VIEWPORTS entry. */
export async function setViewport(page, viewportName) {
  const cdpSession = await page.context().newCDPSession(page);
  await cdpSession.send('Emulation.setSafeAreaInsetsOverride', {
    insets: SAFE_AREA_INSETS[viewportName],
  });
  await page.setViewportSize(VIEWPORTS[viewportName]);
}

/**
 * Opens the app in a browser context of its own and returns the page.
 * @param {object} [options.account] Signs in with account.token; omit it for a fresh install.
 * @param {object} [options.settings] Device settings at first launch.
 * @param {object} [options.standIns] Stand-in options; see dev/README.md.
 * @param {number} [options.apiIndex] Selects one of the two API processes.
 * @param {(page) => Promise<void>} [options.beforeLaunch] Runs before the app loads.
 * @param {Date} [options.clockTime] Installs page.clock, running from this time.
 */
export async function launchDevice(
  browser,
  {
    account,
    apiIndex = 0,
    beforeLaunch,
    clockTime,
    language = 'en',
    settings = {},
    standIns = {},
    timeZone,
    urlPath = '/',
    viewportName = 'phone',
  },
) {
  const { apiUrls, appUrl } = getTestServer();
  const context = await browser.newContext({
    hasTouch: true,
    isMobile: true,
    locale: `${language}-CA`,
    timezoneId: timeZone,
    viewport: VIEWPORTS[viewportName],
  });
  await context.addInitScript(closeSocketsWhenOffline);
  await context.addInitScript(blockRequestsDuringOfflineUnload);
  await context.addInitScript(prepareLaunch, {
    apiUrl: apiUrls[apiIndex],
    settings: { isSetupComplete: Boolean(account), ...settings },
    standIns,
    token: account?.token,
  });
  const page = await context.newPage();
  if (clockTime) {
    await installClock(page, clockTime);
  }
  await setViewport(page, viewportName);
  await beforeLaunch?.(page);
  await page.goto(appUrl + urlPath);
  return page;
}

/** Cuts the network. The app's own files still load, as on a phone, so page.reload() restarts it. */
export async function disconnectNetwork(page) {
  const { appUrl } = getTestServer();
  // Chromium treats a fulfilled document as public, so it needs this permission to reach the API.
  await page.context().grantPermissions(['local-network-access'], { origin: appUrl });
  await page.context().route(`${appUrl}/**`, (route) => {
    const urlPath = decodeURIComponent(new URL(route.request().url()).pathname);
    const filePath = route.request().isNavigationRequest() ? 'index.html' : urlPath;
    return route.fulfill({ path: path.join(WEB_EXPORT_DIRECTORY, filePath) });
  });
  await page.context().setOffline(true);
}

export async function reconnectNetwork(page) {
  await page.context().setOffline(false);
}
