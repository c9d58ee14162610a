// Jest loads set-up and tear-down separately, so they meet on the global object.
const cleanUps = (globalThis.testCleanUps ??= []);

export const afterRun = cleanUp => cleanUps.push(cleanUp);

export default async function tearDown() {
  await Promise.all(cleanUps.splice(0).map(cleanUp => cleanUp()));
}
