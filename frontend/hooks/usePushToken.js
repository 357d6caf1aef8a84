import { useMutation, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useAdapters } from '../contexts/AdaptersContext';
import { useAuth } from '../contexts/AuthContext';
import { useNetwork } from '../contexts/NetworkContext';
import { updatePushToken } from '../services/notificationsService';

/** The query of this phone's push token, which is null if permission is denied. Only `refetch` asks again. */
export function usePushToken() {
  const { push } = useAdapters();
  return useQuery({
    queryKey: ['pushToken'],
    queryFn: () => push.register(),
    staleTime: 'static',
    networkMode: 'always',
    meta: { isPersisted: false },
  });
}

/** Keep the user's `pushToken` on the server equal to this phone's. */
export function usePushRegistration() {
  const { user, refreshUser } = useAuth();
  const { isOnline } = useNetwork();
  const { data: pushToken } = usePushToken();
  const { mutate } = useMutation({ mutationFn: updatePushToken, onSuccess: () => refreshUser() });
  const shouldRegister = isOnline && Boolean(pushToken) && pushToken !== user.pushToken;

  useEffect(() => {
    if (shouldRegister) mutate(pushToken);
  }, [shouldRegister, pushToken, mutate]);
}
