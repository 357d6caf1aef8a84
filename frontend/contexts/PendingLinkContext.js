import * as Linking from 'expo-linking';
import { createContext, use, useEffect, useState } from 'react';

import { getLinkPath } from '../utils/links';

const PendingLinkContext = createContext(null);

/** Renders nothing until the URL that launched the app is known. */
export function PendingLinkProvider({ children }) {
  const [pendingPath, setPendingPath] = useState(undefined);

  useEffect(() => {
    Linking.getInitialURL().then((url) => setPendingPath(url ? getLinkPath(url) : null));
  }, []);

  if (pendingPath === undefined) return null;
  return <PendingLinkContext value={{ pendingPath, setPendingPath }}>{children}</PendingLinkContext>;
}

/** `pendingPath` opens when the navigator next mounts: after a sign-in, a sign-out or a role switch. */
export function usePendingLink() {
  return use(PendingLinkContext);
}
