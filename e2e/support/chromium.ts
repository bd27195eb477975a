import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

const DISABLED_FEATURES = [
  // These start renderer processes that no test uses, which doubles the CPU time of opening a page.
  'InitialWebUI',
  'PreloadTopChromeWebUI',
  'SpareRendererForSitePerProcess',
  'WebUIOmniboxAimPopup',
  'WebUIOmniboxFullPopup',
  'WebUIOmniboxPopup',
  // `--disable-features` replaces Playwright's own list, so these repeat its entries that affect pages.
  'AvoidCorsURLLoaderRestartOnRedirect',
  'AvoidUnnecessaryBeforeUnloadCheckSync',
  'DestroyProfileOnBrowserClose',
  'HttpsUpgrades',
  'PaintHolding',
  'ThirdPartyStoragePartitioning',
];

export const CHROMIUM_ARGUMENTS = [
  // Chromium resolves no host but loopback, so a test cannot reach the network.
  '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1, EXCLUDE localhost',
  '--disable-gpu',
  // A page lives for seconds, so optimizing its code and collecting its garbage early cost more than they save.
  '--js-flags=--no-maglev --no-turbofan --min-semi-space-size=64 --single-threaded-gc',
  `--disable-features=${DISABLED_FEATURES.join(',')}`,
];

export function findChromium(): string {
  const candidates = (process.env.PATH ?? '')
    .split(delimiter)
    .flatMap((directory) => [join(directory, 'chromium'), join(directory, 'chromium-browser')]);
  const executablePath = process.env.CHROMIUM_PATH ?? candidates.find((candidate) => existsSync(candidate));
  if (!executablePath) {
    throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH to its executable.');
  }
  return executablePath;
}
