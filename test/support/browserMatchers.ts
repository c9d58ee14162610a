import {setTimeout as pause} from 'node:timers/promises';

const WAIT_MS = 20000;

async function reaches(locator, state) {
  try {
    await locator.first().waitFor({state});
    return {
      pass: true,
      message: () => 'Use toBeShown or toBeGone without .not',
    };
  } catch {
    const screen = await locator.page().locator('body').ariaSnapshot();
    return {
      pass: false,
      message: () => `${locator} never became ${state}:\n${screen}`,
    };
  }
}

// Each of these waits for the outcome, so it needs an `await`.
expect.extend({
  toBeShown: locator => reaches(locator, 'visible'),
  toBeGone: locator => reaches(locator, 'hidden'),

  /** `await expect(() => read()).toBecome(value)` */
  async toBecome(read, expected) {
    const deadline = Date.now() + WAIT_MS;
    let actual = await read();
    while (!this.equals(actual, expected) && Date.now() < deadline) {
      await pause(50);
      actual = await read();
    }
    return {
      pass: this.equals(actual, expected),
      message: () => this.utils.diff(expected, actual),
    };
  },
});
