import Fuse from 'fuse.js';

/** Return the `items` that match `searchText`, best first, or all of them if `searchText` is blank. */
export function searchItems(items, searchText, fuseOptions) {
  const pattern = searchText.trim();
  return pattern ? new Fuse(items, fuseOptions).search(pattern).map(({ item }) => item) : items;
}
