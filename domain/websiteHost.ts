/** The host that a link leads to. Null unless it is plainly http or https, the only links that the app opens. */
export const websiteHost = (link: string) =>
  /^https?:\/\/(?:www\.)?([a-z\d.-]+)(?::\d+)?(?:[/?#]\S*)?$/i.exec(
    link,
  )?.[1] ?? null;
