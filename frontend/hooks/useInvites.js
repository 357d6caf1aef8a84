import { useQuery } from '@tanstack/react-query';

import {
  createInvite,
  fetchInvitePreview,
  fetchInvites,
  resendInvite,
  revokeInvite,
} from '../services/invitesService';
import { useApiMutation } from './useApiMutation';
import { usePagedQuery } from './usePagedQuery';

const INVITE_COLLECTIONS = ['invites', 'propertyManagement'];

/** The pending and expired invites for `roles`. */
export function useInvites(roles) {
  return usePagedQuery({ queryKey: ['invites', 'list'], fetchPage: fetchInvites, params: { role: roles } });
}

export function useInvitePreview(token) {
  return useQuery({
    queryKey: ['invitePreviews', token],
    queryFn: () => fetchInvitePreview(token),
    // The key holds the invite's token, which must not be written to storage.
    meta: { isPersisted: false },
    gcTime: 0,
  });
}

export function useCreateInvite() {
  return useApiMutation({ mutationFn: createInvite, invalidates: INVITE_COLLECTIONS });
}

export function useResendInvite() {
  return useApiMutation({ mutationFn: resendInvite, invalidates: INVITE_COLLECTIONS });
}

export function useRevokeInvite() {
  return useApiMutation({ mutationFn: revokeInvite, invalidates: INVITE_COLLECTIONS });
}
