import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useRef } from 'react';

import { useAuth } from '../contexts/AuthContext';
import { useNetwork } from '../contexts/NetworkContext';
import { getApiUrl, getSessionToken } from '../services/apiClient';
import { refreshAllQueries, refreshEventQueries } from '../services/liveQueries';
import { openSocket } from '../services/socket';
import { useIsAppActive } from './useIsAppActive';

/** Hold the session's socket while online, and refresh the queries that its events concern. */
export function useSocket({ onNotification }) {
  const { refreshUser } = useAuth();
  const { isOnline } = useNetwork();
  const isAppActive = useIsAppActive();
  const queryClient = useQueryClient();
  const socketRef = useRef(null);

  const handleEvent = useEffectEvent((eventName, payload) => {
    refreshEventQueries(queryClient, eventName, payload);
    if (eventName === 'notification.new') onNotification(payload.id);
  });

  // Declared first, so that a socket which has only just been opened is not restarted.
  useEffect(() => {
    if (isAppActive) socketRef.current?.reconnect();
  }, [isAppActive]);

  useEffect(() => {
    if (!isOnline) return undefined;
    const socket = openSocket({
      url: getApiUrl(),
      token: getSessionToken(),
      onEvent: (eventName, payload) => handleEvent(eventName, payload),
      onResync: () => refreshAllQueries(queryClient),
      onRejected: refreshUser,
    });
    socketRef.current = socket;
    return () => {
      socketRef.current = null;
      socket.close();
    };
  }, [isOnline, queryClient, refreshUser]);
}
