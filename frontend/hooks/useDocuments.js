import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { deleteDocument, fetchDocument, fetchDocuments, updateDocument } from '../services/documentsService';
import { searchDocuments } from '../utils/documents';
import { useApiMutation } from './useApiMutation';
import { usePagedQuery } from './usePagedQuery';

/** List documents. The search runs on the phone, so it loads every page; `items` holds the matches. */
export function useDocuments(params, searchText) {
  const query = usePagedQuery({ queryKey: ['documents', 'list'], fetchPage: fetchDocuments, params });
  const { fetchNextPage, hasNextPage, isError, isFetching } = query;
  const shouldFetchNextPage = Boolean(searchText) && hasNextPage && !isFetching && !isError;

  useEffect(() => {
    if (shouldFetchNextPage) fetchNextPage();
  }, [shouldFetchNextPage, fetchNextPage, query.data]);

  return { ...query, items: searchDocuments(query.items, searchText) };
}

export function useDocument(documentId) {
  return useQuery({ queryKey: ['documents', documentId], queryFn: () => fetchDocument(documentId) });
}

export function useUpdateDocument(documentId) {
  return useApiMutation({
    mutationFn: (changes) => updateDocument(documentId, changes),
    collection: 'documents',
    invalidates: ['tenancies'],
  });
}

export function useDeleteDocument() {
  return useApiMutation({ mutationFn: deleteDocument, invalidates: ['documents', 'tenancies'] });
}
