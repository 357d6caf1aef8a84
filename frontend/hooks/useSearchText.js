import { useState } from 'react';

import useDebouncedValue from './useDebouncedValue';

/** State for a server search: `searchBoxProps` for a SearchBox, and the debounced `search` parameter. */
export default function useSearchText() {
  const [text, setText] = useState('');
  const search = useDebouncedValue(text.trim()) || undefined;

  return { search, searchBoxProps: { value: text, onChangeText: setText }, clearSearch: () => setText('') };
}
