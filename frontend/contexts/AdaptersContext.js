import { createContext, use } from 'react';

const AdaptersContext = createContext(null);

export function AdaptersProvider({ adapters, children }) {
  return <AdaptersContext value={adapters}>{children}</AdaptersContext>;
}

/** Return the adapters that the entry point passed to `createApp`. */
export function useAdapters() {
  return use(AdaptersContext);
}
