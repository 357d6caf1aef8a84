import * as Linking from 'expo-linking';
import { useEffect, useEffectEvent } from 'react';

import { useAuth } from '../contexts/AuthContext';
import { usePendingLink } from '../contexts/PendingLinkContext';
import { findLinkMembership, getLinkPath } from '../utils/links';
import { useSwitchMembership } from './useAccount';
import { useRunAction } from './useRunAction';

/** Handle the links that the active role cannot open: keep one until sign-in, or switch to its role. */
export function useIncomingLinks() {
  const { user } = useAuth();
  const { pendingPath, setPendingPath } = usePendingLink();
  const { mutateAsync: switchMembership } = useSwitchMembership();
  const runAction = useRunAction();

  function switchToLinkRole(path) {
    const membership = findLinkMembership(path, user);
    if (membership) runAction(() => switchMembership({ membershipId: membership.id, path }));
  }

  const consumePendingPath = useEffectEvent(() => {
    if (!user) return;
    setPendingPath(null);
    switchToLinkRole(pendingPath);
  });
  const handlePath = useEffectEvent((path) => (user ? switchToLinkRole(path) : setPendingPath(path)));

  useEffect(() => {
    consumePendingPath();
    const subscription = Linking.addEventListener('url', ({ url }) => handlePath(getLinkPath(url)));
    return () => subscription.remove();
  }, []);
}
