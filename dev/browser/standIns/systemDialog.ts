const element = <Tag extends keyof HTMLElementTagNameMap>(
  tag: Tag,
  properties?: Partial<HTMLElementTagNameMap[Tag]>,
) => Object.assign(document.createElement(tag), properties);

/** Stands in for a prompt of the phone's own. Gives the choice, or null on Escape. */
export function systemDialog<Choice extends string>(
  title: string,
  message: string,
  choices: Choice[],
) {
  const form = element('form', {method: 'dialog'});
  form.append(
    element('h2', {textContent: title}),
    element('p', {textContent: message}),
    ...choices.map(choice =>
      element('button', {textContent: choice, value: choice}),
    ),
  );
  const dialog = element('dialog', {ariaLabel: title});
  dialog.append(form);
  document.body.append(dialog);
  dialog.showModal();

  return new Promise<Choice | null>(resolve => {
    dialog.onclose = () => {
      dialog.remove();
      resolve(choices.find(choice => choice === dialog.returnValue) ?? null);
    };
  });
}
