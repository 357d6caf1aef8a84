const LINK_ORIGIN_PATTERN = /^(?:https?:\/\/[^/?#]*|[a-z][a-z\d+.-]*:\/\/)\/*/i;

/** Return the path and query of an app link or a web link: `fanlight://invites/x` gives `invites/x`. */
export function getLinkPath(url) {
  return url.replace(LINK_ORIGIN_PATTERN, '');
}
