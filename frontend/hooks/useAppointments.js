import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import {
  endAppointment,
  fetchAppointment,
  fetchAppointments,
  fetchPropertyManagement,
  removeOwnerAccess,
  requestAppointment,
  resolveAppointment,
} from '../services/appointmentsService';
import { updateContact } from '../services/contactsService';
import { useApiMutation } from './useApiMutation';
import { usePagedQuery } from './usePagedQuery';

const OWNER_COLLECTIONS = ['propertyManagement', 'properties', 'contacts'];

export function usePropertyManagement(propertyId) {
  return useQuery({
    queryKey: ['propertyManagement', propertyId],
    queryFn: () => fetchPropertyManagement(propertyId),
  });
}

export function useUpdateOwner() {
  return useApiMutation({ mutationFn: updateContact, invalidates: OWNER_COLLECTIONS });
}

export function useRemoveOwnerAccess() {
  return useApiMutation({ mutationFn: removeOwnerAccess, invalidates: OWNER_COLLECTIONS });
}

export function useAppointments() {
  return usePagedQuery({ queryKey: ['appointments', 'list'], fetchPage: fetchAppointments });
}

export function useAppointment(appointmentId) {
  return useQuery({
    queryKey: ['appointments', appointmentId],
    queryFn: () => fetchAppointment(appointmentId),
  });
}

export function useRequestAppointment() {
  return useApiMutation({
    mutationFn: requestAppointment,
    collection: 'appointments',
    invalidates: ['propertyManagement'],
  });
}

export function useResolveAppointment() {
  return useApiMutation({
    mutationFn: resolveAppointment,
    collection: 'appointments',
    invalidates: OWNER_COLLECTIONS,
  });
}

export function useEndAppointment() {
  const queryClient = useQueryClient();
  // Any cached record may belong to the property that the agency has lost.
  return useMutation({ mutationFn: endAppointment, onSuccess: () => void queryClient.resetQueries() });
}
