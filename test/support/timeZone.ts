import {runInThisContext} from 'node:vm';

// A test's `process` is a copy, and only the real one changes the zone.
const {env} = runInThisContext('process');
const zoneOfRun = Intl.DateTimeFormat().resolvedOptions().timeZone;

export const ZONES = [
  'Asia/Taipei',
  'UTC',
  'America/Los_Angeles',
  'Europe/Berlin',
];

/** Moves the phone to this zone until the test ends. */
export function moveTo(zone) {
  env.TZ = zone;
}

afterEach(() => moveTo(zoneOfRun));
