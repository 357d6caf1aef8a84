import { useQuery } from '@tanstack/react-query';

import { createContact, fetchContact, fetchContacts } from '../services/contactsService';
import { useApiMutation } from './useApiMutation';
import { usePagedQuery } from './usePagedQuery';

export function useContacts(params) {
  return usePagedQuery({ queryKey: ['contacts', 'list'], fetchPage: fetchContacts, params });
}

export function useContact(contactId) {
  return useQuery({ queryKey: ['contacts', contactId], queryFn: () => fetchContact(contactId) });
}

export function useCreateContact() {
  return useApiMutation({ mutationFn: createContact, collection: 'contacts' });
}
