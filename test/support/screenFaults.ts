import axe from 'axe-core';
import {STRINGS} from '../../src/language/strings';

/** Runs in the page: text that runs off the side, strings left as keys, targets too small for a thumb, and prompts too long for their field. */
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
  const pen = document.createElement('canvas').getContext('2d');
  for (const input of shown('input:placeholder-shown')) {
    const {fontSize, fontFamily, paddingLeft} = getComputedStyle(input);
    pen.font = `${fontSize} ${fontFamily}`;
    const room = input.clientWidth - parseFloat(paddingLeft);
    if (pen.measureText(input.placeholder).width > room + 1) {
      faults.push(`clipped: ${input.placeholder}`);
    }
  }
  return faults;
}

/** Runs in the page: words that are cut short, or drawn over other words. */
function wordFaults() {
  const SLACK = 1;
  const AXES = [
    ['overflowX', 'left', 'right'],
    ['overflowY', 'top', 'bottom'],
  ];
  const scrolls = overflow => /auto|scroll/.test(overflow);
  const lineage = node => (node ? [node, ...lineage(node.parentElement)] : []);

  // A space may hang over a line's end, and a font's own box is taller than its letters.
  function inkOf(node) {
    const half = parseFloat(getComputedStyle(node.parentElement).fontSize) / 2;
    const range = document.createRange();
    return [...node.data.matchAll(/\S+/g)].flatMap(({0: word, index}) => {
      range.setStart(node, index);
      range.setEnd(node, index + word.length);
      return [...range.getClientRects()].map(({left, right, y, height}) => {
        const middle = y + height / 2;
        return {left, right, top: middle - half, bottom: middle + half};
      });
    });
  }

  // A phone also cuts text at its own box. What scrolls can be brought into view.
  const isClipped = ({text, ink}) =>
    AXES.some(([overflow, start, end]) => {
      for (const node of lineage(text)) {
        const rule = getComputedStyle(node)[overflow];
        if (scrolls(rule)) {
          break;
        }
        const box = node.getBoundingClientRect();
        const sticksOut = word =>
          word[start] < box[start] - SLACK || word[end] > box[end] + SLACK;
        if ((node === text || rule !== 'visible') && ink.some(sticksOut)) {
          return true;
        }
      }
      return false;
    });

  // A list passes under its header, and a sheet or a toast is meant to cover the screen.
  const layerOf = text =>
    lineage(text).find(node => {
      const {overflow, position, backgroundColor} = getComputedStyle(node);
      return (
        scrolls(overflow) ||
        position === 'fixed' ||
        (position === 'absolute' && backgroundColor.startsWith('rgb('))
      );
    });

  const meet = (a, b) =>
    AXES.every(
      ([, start, end]) =>
        Math.min(a[end], b[end]) - Math.max(a[start], b[start]) > SLACK,
    );

  const texts = [...document.querySelectorAll('body > div [dir=auto]')]
    .filter(
      text =>
        !text.closest('[aria-hidden=true]') &&
        text.checkVisibility({visibilityProperty: true, opacityProperty: true}),
    )
    .map(text => ({
      text,
      layer: layerOf(text),
      ink: [text, ...text.querySelectorAll('*')]
        .flatMap(({childNodes}) => [...childNodes])
        .filter(({nodeType}) => nodeType === Node.TEXT_NODE)
        .flatMap(inkOf),
    }));

  return texts.flatMap((one, index) => [
    ...(isClipped(one) ? [`clipped: ${one.text.textContent}`] : []),
    ...texts
      .slice(index + 1)
      .filter(
        ({layer, ink}) =>
          layer === one.layer && ink.some(a => one.ink.some(b => meet(a, b))),
      )
      .map(
        ({text}) => `overlapping: ${one.text.textContent}, ${text.textContent}`,
      ),
  ]);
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
    ...(await page.evaluate(wordFaults)),
  ];
}
