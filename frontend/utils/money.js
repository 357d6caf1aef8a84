const POUNDS_PATTERN = /^£?\s*([1-9]\d{0,2}(?:,\d{3})+|\d+)?(?:\.(\d{0,2}))?$/;

/** Formats integer `pence` without a currency symbol, as a money field shows it: "1,300.50". */
export function formatPenceInput(pence) {
  if (pence == null) return '';
  const pounds = String(Math.trunc(pence / 100)).replace(/\B(?=(\d{3})+$)/g, ',');
  return `${pounds}.${String(pence % 100).padStart(2, '0')}`;
}

/** Formats integer `pence`: "£1,300.50". */
export function formatPence(pence) {
  return `${pence < 0 ? '-' : ''}£${formatPenceInput(Math.abs(pence))}`;
}

/** Formats a rent with its `rentPeriod` ("weekly" or "monthly"): "£1,300.00 a month". */
export function formatRent(rentPence, rentPeriod) {
  return `${formatPence(rentPence)} a ${rentPeriod === 'weekly' ? 'week' : 'month'}`;
}

/** Parses `text` such as "1300", "1,300.5" or "£1,300.50" to integer pence; null if malformed. */
export function parsePence(text) {
  const [, pounds = '', fraction = ''] = POUNDS_PATTERN.exec(text.trim()) ?? [];
  if (!pounds && !fraction) return null;
  const pence = Number(pounds.replaceAll(',', '') + fraction.padEnd(2, '0'));
  return Number.isSafeInteger(pence) ? pence : null;
}
