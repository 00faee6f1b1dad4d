import type { LaunchOptions } from '@playwright/test';
import which from 'which';
import { LOOPBACK_HOST } from './loopback';
import { getLoopbackWebRtcArgs } from './loopback-webrtc';

/** The headless shell creates no browser window, which saves a third of a test's CPU time. */
const EXECUTABLE_NAMES = [
  'chromium-headless-shell',
  'chromium',
  'chromium-browser',
  'google-chrome',
];

const DISABLED_FEATURES = [
  // These send multicast.
  'WebRtcHideLocalIpsWithMdns',
  'MediaRouter',
  'DialMediaRouteProvider',
  // These start unused renderer processes for each window, which doubles the cost of a short test.
  'InitialWebUI',
  'PreloadTopChromeWebUI',
  'SpareRendererForSitePerProcess',
  'WebUIOmniboxAimPopup',
  'WebUIOmniboxFullPopup',
  'WebUIOmniboxPopup',
  'WebUIReloadButton',
  // These are from Playwright's own list, which the --disable-features switch replaces.
  'AimEnabled',
  'LensOverlay',
  'NetworkTimeServiceQuerying',
  'OptimizationHints',
  'PaintHolding',
  'PreconnectToSearch',
];

function findChromium(): string {
  const path =
    process.env.CHROMIUM_PATH ||
    EXECUTABLE_NAMES.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  if (!path) throw new Error(`PATH has none of ${EXECUTABLE_NAMES.join(', ')}; set CHROMIUM_PATH`);
  return path;
}

export function getChromiumLaunchOptions({
  cameraFrameRate = 20,
  args = [] as string[],
} = {}): LaunchOptions {
  return {
    executablePath: findChromium(),
    args: [
      // Unlike page.route, this covers every context, worker and WebSocket, and keeps the HTTP cache.
      `--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE ${LOOPBACK_HOST}`,
      '--no-proxy-server',
      '--disable-background-networking',
      '--disable-component-update',
      '--disable-sync',
      '--disable-quic',
      `--disable-features=${DISABLED_FEATURES.join(',')}`,
      '--disable-gpu',
      `--use-fake-device-for-media-stream=fps=${cameraFrameRate}`,
      '--use-fake-ui-for-media-stream',
      '--allow-loopback-in-peer-connection',
      ...getLoopbackWebRtcArgs(),
      ...args,
    ],
  };
}
