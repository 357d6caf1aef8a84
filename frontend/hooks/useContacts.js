import { createContact, fetchContacts } from '../services/contactsService';
import { useApiMutation } from './useApiMutation';
import { usePagedQuery } from './usePagedQuery';

export function useContacts(params) {
  return usePagedQuery({ queryKey: ['contacts', 'list'], fetchPage: fetchContacts, params });
}

export function useCreateContact() {
  return useApiMutation({ mutationFn: createContact, collection: 'contacts' });
}
