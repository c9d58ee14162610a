import {existsSync, readFileSync} from 'node:fs';
import {parse} from 'dotenv';
import {z} from 'zod';
import {PHONE_SETTINGS, type PhoneSettings} from '../src/native/settings';

interface PhoneInputs {
  settingsFile: string;
  mapPage: string;
  release: boolean;
}

function* settingsProblems(text: string, release: boolean) {
  const settings: PhoneSettings = parse(text);
  for (const name of Object.keys(settings)) {
    if (!PHONE_SETTINGS.some(known => known === name)) {
      yield `${name} is not a phone setting, and anyone could read it out of the app. Remove it.`;
    }
  }
  if (/^[^#\n]*=.*#/m.test(text)) {
    yield 'Put each comment on a line of its own: after a value it becomes part of the value.';
  }
  const address = z.url({protocol: release ? /^https$/ : /^https?$/});
  if (!address.safeParse(settings.API_URL).success) {
    yield `API_URL must be the server's address, starting with ${release ? 'https:// in a release' : 'http:// or https://'}.`;
  }
  // Google's SDK stops the app when this scheme is not in Info.plist.
  const scheme = settings.GOOGLE_IOS_CLIENT_ID?.split('.').reverse().join('.');
  if (scheme && settings.GOOGLE_IOS_URL_SCHEME !== scheme) {
    yield `GOOGLE_IOS_URL_SCHEME must be ${scheme}.`;
  }
}

/** Why Gradle or Xcode must not build an app from these files. */
export function* phoneInputProblems({
  settingsFile,
  mapPage,
  release,
}: PhoneInputs) {
  if (existsSync(settingsFile)) {
    for (const problem of settingsProblems(
      readFileSync(settingsFile, 'utf8'),
      release,
    )) {
      yield `${settingsFile}: ${problem}`;
    }
  } else {
    yield `${settingsFile} is missing. Copy .env.phone.example to it and fill it in.`;
  }
  if (release && !existsSync(mapPage)) {
    yield 'The map is not built. Run `npm run map` first.';
  }
}
