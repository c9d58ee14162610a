/** The places in the list in front, top first, by their call buttons. FlashList's order in the page is not the visual one. */
export const listed = phone =>
  phone
    .button(/^(Call |打電話給).+[,，] ?\d \d/)
    .evaluateAll(buttons =>
      buttons
        .sort(
          (a, b) => a.getBoundingClientRect().y - b.getBoundingClientRect().y,
        )
        .map(
          ({ariaLabel}) => /^(?:Call |打電話給)(.+)[,，]/.exec(ariaLabel)[1],
        ),
    );

/** Finds a place's row and scrolls in one step, before the list can recycle it. */
export const scrollTo = ({page}, name) =>
  page.evaluate(
    label =>
      document.querySelector(`[aria-label^="${label}"]`)?.scrollIntoView(),
    `Call ${name},`,
  );

/** Picks a value behind a filter's chip. */
export async function choose(phone, filter, value) {
  await phone.button(new RegExp(`^${filter}:`)).click();
  await phone
    .role('dialog')
    .getByRole('radio', {name: value, exact: true})
    .click();
}

/** Types through Chromium's own input method, and counts the compositions that the page has seen begin. */
export async function inputMethod({page}) {
  const session = await page.context().newCDPSession(page);
  await page.evaluate(() => {
    window.compositions = 0;
    document.addEventListener('compositionstart', () => window.compositions++);
  });
  return {
    compose: text =>
      session.send('Input.imeSetComposition', {
        text,
        selectionStart: text.length,
        selectionEnd: text.length,
      }),
    commit: text => session.send('Input.insertText', {text}),
    compositions: () => page.evaluate(() => window.compositions),
  };
}

/** Returns a function that tells whether the words have been in the page since, however briefly. */
export async function watchFor({page}, words) {
  const watch = await page.evaluateHandle(text => {
    const state = {seen: false};
    new MutationObserver(() => {
      state.seen ||= document.body.textContent.includes(text);
    }).observe(document.body, {
      subtree: true,
      childList: true,
      characterData: true,
    });
    return state;
  }, words);
  return () => watch.evaluate(state => state.seen);
}
