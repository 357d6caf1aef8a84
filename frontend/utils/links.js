const LINK_ORIGIN_PATTERN = /^(?:https?:\/\/[^/?#]*|[a-z][a-z\d+.-]*:\/\/)?\/*/i;

/** Return the path and query of an app link or a web link: `fanlight://invites/x` gives `invites/x`. */
export function getLinkPath(url) {
  return url.replace(LINK_ORIGIN_PATTERN, '');
}

/** Return the membership of `user` that the `role` parameter of `link` names, unless that role is active. */
export function findLinkMembership(link, user) {
  const role = /[?&]role=(\w+)/.exec(link)?.[1];
  return role === user?.role ? undefined : user?.memberships.find((membership) => membership.role === role);
}

/** Return the token of the invite link in `text`, or null. */
export function parseInviteToken(text) {
  return /\/invites\/([\w-]+)/.exec(text)?.[1] ?? null;
}
