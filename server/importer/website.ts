const LINK = /https?:\/\/[^\s，。、；（）<>"]+/i;
const BARE_DOMAIN = /^(?:[a-z\d-]+\.)+(?:tw|com|org|net|cc|ee|me)(?:\/\S*)?$/i;

/** The web address in a free-text field, which as often holds a mail address or a notice. */
export function websiteIn(text: string): string | null {
  // Without a scheme only http is sure to answer; a site that has https redirects to it.
  const link = BARE_DOMAIN.test(text) ? `http://${text}` : LINK.exec(text)?.[0];
  if (!link || !URL.canParse(link)) {
    return null;
  }
  const url = new URL(link);
  return url.hostname.includes('.') && !url.username ? url.href : null;
}
