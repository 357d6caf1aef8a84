const LINK_ORIGIN_PATTERN = /^(?:https?:\/\/[^/?#]*|[a-z][a-z\d+.-]*:\/\/)?\/*/i;

/** Return the path and query of an app link or a web link: `fanlight://invites/x` gives `invites/x`. */
export function getLinkPath(url) {
  return url.replace(LINK_ORIGIN_PATTERN, '');
}

/** Return the token of the invite link in `text`, or null. */
export function parseInviteToken(text) {
  return /\/invites\/([\w-]+)/.exec(text)?.[1] ?? null;
}
