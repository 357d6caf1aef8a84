/** "1 tenant", "2 tenants", "10,000 properties". */
export function formatCount(count, singular, plural = `${singular}s`) {
  return `${count.toLocaleString('en-GB')} ${count === 1 ? singular : plural}`;
}

/** "7", or "99+" for a count that the server has capped. */
export function formatBadgeCount(count) {
  return count > 99 ? '99+' : String(count);
}

/** "Ann", "Ann and Bo", "Ann, Bo and Cy". */
export function formatList(items) {
  if (items.length < 2) return items.join('');
  return `${items.slice(0, -1).join(', ')} and ${items.at(-1)}`;
}

/** Joins the truthy `parts` with a middle dot: "Flat · 2 bedrooms". */
export function joinDetails(...parts) {
  return parts.filter(Boolean).join(' · ');
}

/** Puts `email` and `phone` on separate lines, so that a number does not wrap. */
export function formatContactDetails({ email, phone }) {
  return [email, phone].filter(Boolean).join('\n');
}

/** Return the capitalised first letters of the first and last words of `name`. */
export function getInitials(name) {
  const letters = (name ?? '').split(/\s+/).flatMap((word) => word.match(/[\p{L}\p{N}]/u) ?? []);
  return (letters.length > 1 ? letters[0] + letters.at(-1) : letters.join('')).toUpperCase();
}
