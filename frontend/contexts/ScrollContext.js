import { createContext } from 'react';

/** Holds `{scrollViewRef, contentRef}` of the nearest scrolling column, or null outside one. */
export const ScrollContext = createContext(null);
