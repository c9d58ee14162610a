import {chromium} from 'playwright-core';
import which from 'which';

/** CHROMIUM_PATH, else Chromium on the PATH, else an installed Chrome. */
export function launchChromium(args: string[] = []) {
  const executablePath =
    process.env.CHROMIUM_PATH ||
    which.sync('chromium', {nothrow: true}) ||
    which.sync('chromium-browser', {nothrow: true});
  return chromium.launch({
    ...(executablePath ? {executablePath} : {channel: 'chrome'}),
    args,
  });
}
