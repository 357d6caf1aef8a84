import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import {
  createOrder,
  fetchOfferings,
  fetchOrder,
  fetchOrders,
  fetchOwnSuppliers,
  fetchSupplier,
  fetchVisits,
  saveOffering,
  sendOrderAction,
  updateSupplier,
  withdrawApproval,
} from '../services/marketplaceService';
import { useApiMutation } from './useApiMutation';
import { usePagedQuery } from './usePagedQuery';

export function useSupplier() {
  return useQuery({ queryKey: ['supplier'], queryFn: fetchSupplier });
}

export function useUpdateSupplier() {
  return useApiMutation({ mutationFn: updateSupplier, invalidates: ['supplier', 'offerings'] });
}

export function useOwnSuppliers() {
  return usePagedQuery({ queryKey: ['suppliers', 'list'], fetchPage: fetchOwnSuppliers });
}

export function useWithdrawApproval() {
  return useApiMutation({ mutationFn: withdrawApproval, invalidates: ['suppliers', 'offerings'] });
}

/** Load every page, since offerings are searched on the phone. */
export function useOfferings(propertyId) {
  const query = usePagedQuery({
    queryKey: ['offerings', 'list'],
    fetchPage: fetchOfferings,
    params: { propertyId, limit: 100 },
    // The previous property's suppliers may not cover this one.
    placeholderData: undefined,
  });
  const { hasNextPage, isFetching, isError, fetchNextPage } = query;

  useEffect(() => {
    if (hasNextPage && !isFetching && !isError) fetchNextPage();
  }, [hasNextPage, isFetching, isError, fetchNextPage]);

  return query;
}

export function useSaveOffering() {
  return useApiMutation({ mutationFn: saveOffering, invalidates: ['offerings', 'supplier'] });
}

export function useOrders(params) {
  return usePagedQuery({ queryKey: ['orders', 'list'], fetchPage: fetchOrders, params });
}

export function useOrder(orderId) {
  return useQuery({ queryKey: ['orders', orderId], queryFn: () => fetchOrder(orderId) });
}

export function useCreateOrder() {
  return useApiMutation({ mutationFn: createOrder, collection: 'orders', invalidates: ['threads'] });
}

/** The variables are `{action, ...body}`. */
export function useOrderAction(orderId) {
  return useApiMutation({
    mutationFn: ({ action, ...body }) => sendOrderAction(orderId, action, body),
    collection: 'orders',
  });
}

/** The key is under `orders`, so that a notification of that category refreshes it. */
export function useVisits() {
  return usePagedQuery({ queryKey: ['orders', 'visits'], fetchPage: fetchVisits });
}
