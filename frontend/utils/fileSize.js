const KILOBYTE = 1024;
const MEGABYTE = 1024 * KILOBYTE;

/** Return `sizeBytes` as "340 KB" or "2.4 MB". */
export function formatFileSize(sizeBytes) {
  const kilobytes = Math.max(Math.round(sizeBytes / KILOBYTE), 1);
  return kilobytes < 1000 ? `${kilobytes} KB` : `${Number((sizeBytes / MEGABYTE).toFixed(1))} MB`;
}
