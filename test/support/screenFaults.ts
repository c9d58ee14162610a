import axe from 'axe-core';
import {STRINGS} from '../../src/language/strings';

/** Runs in the page: text that runs off the side, targets too small for a thumb, and strings left as keys. */
function layoutFaults(areas) {
  const shown = selector =>
    [...document.querySelectorAll(`body > div :is(${selector})`)].filter(
      node =>
        !node.closest('[aria-hidden=true]') &&
        node.checkVisibility({visibilityProperty: true, opacityProperty: true}),
    );
  const describe = node => node.ariaLabel ?? node.textContent;
  const scrollsSideways = node =>
    node !== null &&
    (/auto|scroll/.test(getComputedStyle(node).overflowX) ||
      scrollsSideways(node.parentElement));
  const rawKey = new RegExp(
    `\\b(${areas.join('|')})\\.[a-zA-Z]|\\{\\{|undefined|NaN`,
  );

  const faults = [];
  for (const text of shown('[dir=auto]')) {
    const {left, right} = text.getBoundingClientRect();
    if (
      (left < -1 || right > window.innerWidth + 1) &&
      !scrollsSideways(text)
    ) {
      faults.push(`off the screen: ${describe(text)}`);
    }
    if (rawKey.test(text.textContent)) {
      faults.push(`untranslated: ${text.textContent}`);
    }
  }
  for (const control of shown(
    '[role=button], [role=radio], [role=checkbox], [role=switch], [role=tab], [role=link], input',
  )) {
    const {width, height} = control.getBoundingClientRect();
    if (Math.round(Math.min(width, height)) < 44) {
      faults.push(`${width} × ${height} target: ${describe(control)}`);
    }
  }
  return faults;
}

/** What is wrong with the screen in front, axe-core's serious and critical findings included. */
export async function screenFaults(page) {
  if (!(await page.evaluate(() => 'axe' in window))) {
    await page.evaluate(axe.source);
  }
  const findings = await page.evaluate(async () => {
    const {violations} = await window.axe.run({
      iframes: false,
      resultTypes: ['violations'],
    });
    return violations
      .filter(({impact}) => ['serious', 'critical'].includes(impact))
      .map(
        ({id, nodes: [node]}) => `${id}: ${node.html} ${node.failureSummary}`,
      );
  });
  return [
    ...findings,
    ...(await page.evaluate(layoutFaults, Object.keys(STRINGS))),
  ];
}
