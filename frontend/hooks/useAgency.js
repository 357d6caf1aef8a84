import { useQuery, useQueryClient } from '@tanstack/react-query';

import { useAuth } from '../contexts/AuthContext';
import {
  changeStaffRole,
  fetchAgency,
  fetchStaff,
  removeStaff,
  updateAgency,
} from '../services/accountsService';
import { useApiMutation } from './useApiMutation';
import { usePagedQuery } from './usePagedQuery';

export function useAgency() {
  return useQuery({ queryKey: ['agency'], queryFn: fetchAgency });
}

export function useUpdateAgency() {
  const queryClient = useQueryClient();
  const { refreshUser } = useAuth();

  return useApiMutation({
    mutationFn: updateAgency,
    invalidates: ['propertyManagement'],
    onSuccess(agency) {
      queryClient.setQueryData(['agency'], agency);
      refreshUser();
    },
  });
}

export function useStaff() {
  return usePagedQuery({ queryKey: ['staff', 'list'], fetchPage: fetchStaff });
}

/** An admin can change or remove their own membership, so the user is refreshed too. */
function useStaffMutation(mutationFn) {
  const { refreshUser } = useAuth();
  return useApiMutation({ mutationFn, invalidates: ['staff', 'invites'], onSuccess: () => refreshUser() });
}

export function useChangeStaffRole() {
  return useStaffMutation(changeStaffRole);
}

export function useRemoveStaff() {
  return useStaffMutation(removeStaff);
}
