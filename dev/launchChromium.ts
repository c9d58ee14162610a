import {chromium} from 'playwright-core';
import which from 'which';

// This list replaces Playwright's, so it repeats the features that would call out to the network.
const DISABLED_FEATURES = [
  'AimEnabled',
  'MediaRouter',
  'NetworkTimeServiceQuerying',
  'OptimizationHints',
  'PreconnectToSearch',
  // Each new window would start a spare process, and one for its address bar.
  'SpareRendererForSitePerProcess',
  'WebUIOmniboxAimPopup',
  'WebUIOmniboxPopup',
];

/** CHROMIUM_PATH, else Chromium on the PATH, else an installed Chrome. */
export function launchChromium() {
  const executablePath =
    process.env.CHROMIUM_PATH ||
    which.sync('chromium', {nothrow: true}) ||
    which.sync('chromium-browser', {nothrow: true});
  return chromium.launch({
    ...(executablePath ? {executablePath} : {channel: 'chrome'}),
    args: [`--disable-features=${DISABLED_FEATURES}`],
  });
}
