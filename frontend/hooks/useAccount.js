import { useMutation, useQueryClient } from '@tanstack/react-query';

import { useAuth } from '../contexts/AuthContext';
import { usePendingLink } from '../contexts/PendingLinkContext';
import { activateMembership, addMembership, updateProfile } from '../services/accountsService';
import { acceptInvite } from '../services/invitesService';
import { getLinkPath } from '../utils/links';

/**
 * A mutation whose result is the user. If their active membership changes, the navigator remounts
 * and opens `variables.path`.
 */
function useUserMutation(mutationFn) {
  const queryClient = useQueryClient();
  const { user, setUser, refreshUser } = useAuth();
  const { setPendingPath } = usePendingLink();

  return useMutation({
    mutationFn,
    async onSuccess(updatedUser, { path = null }) {
      if (updatedUser.membershipId === user.membershipId) queryClient.invalidateQueries();
      else setPendingPath(path && getLinkPath(path));
      await setUser(updatedUser);
    },
    // If only the response was lost, the server's session has already switched.
    onError: () => void refreshUser(),
  });
}

export function useUpdateProfile() {
  return useUserMutation(updateProfile);
}

/** Variables: `{membershipId, path?}`. */
export function useSwitchMembership() {
  return useUserMutation(({ membershipId }) => activateMembership(membershipId));
}

/** Variables: `{role, agencyName?, name?}`. */
export function useAddMembership() {
  return useUserMutation(async ({ name, ...registration }) => {
    if (name) await updateProfile({ name });
    return addMembership(registration);
  });
}

/** Variables: `{token, name?}`. */
export function useAcceptInvite() {
  return useUserMutation(async ({ token, name }) => {
    if (name) await updateProfile({ name });
    return acceptInvite(token);
  });
}
