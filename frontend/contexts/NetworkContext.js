import { onlineManager } from '@tanstack/react-query';
import { createContext, use, useEffect, useState } from 'react';

import { useAdapters } from './AdaptersContext';

const NetworkContext = createContext(null);

export function NetworkProvider({ children }) {
  const { network } = useAdapters();
  const [isOnline, setIsOnline] = useState(true);

  useEffect(
    () =>
      network.subscribe((isNowOnline) => {
        onlineManager.setOnline(isNowOnline);
        setIsOnline(isNowOnline);
      }),
    [network],
  );

  return <NetworkContext value={{ isOnline }}>{children}</NetworkContext>;
}

/** @returns {{isOnline: boolean}} */
export function useNetwork() {
  return use(NetworkContext);
}
