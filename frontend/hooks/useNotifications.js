import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { useAuth } from '../contexts/AuthContext';
import { useToast } from '../contexts/ToastContext';
import {
  fetchNotificationPreferences,
  fetchNotifications,
  fetchUnreadNotificationCount,
  markAllNotificationsRead,
  markNotificationRead,
  updateNotificationPreference,
} from '../services/notificationsService';
import { useSwitchMembership } from './useAccount';
import { useApiMutation } from './useApiMutation';
import { useErrorToast } from './useErrorToast';
import { useOpenPath } from './useOpenPath';
import { usePagedQuery } from './usePagedQuery';

const PREFERENCES_QUERY_KEY = ['notificationPreferences'];

export function useNotifications(params) {
  return usePagedQuery({ queryKey: ['notifications', 'list'], fetchPage: fetchNotifications, params });
}

export function useUnreadNotificationCount() {
  const { data } = useQuery({
    queryKey: ['notifications', 'unreadCount'],
    queryFn: fetchUnreadNotificationCount,
  });
  return data?.unreadCount ?? 0;
}

export function useMarkAllNotificationsRead() {
  const onError = useErrorToast();
  return useApiMutation({ mutationFn: markAllNotificationsRead, invalidates: ['notifications'], onError });
}

export function useMarkNotificationRead() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: markNotificationRead,
    onSuccess: () => queryClient.invalidateQueries({ queryKey: ['notifications'] }),
  });
}

/** Return `openNotification(notification)`, which marks it read and opens its record in its own role. */
export function useOpenNotification() {
  const { user } = useAuth();
  const { showToast } = useToast();
  const onError = useErrorToast();
  const openPath = useOpenPath();
  const { mutate: switchMembership } = useSwitchMembership();
  const { mutate: markRead } = useMarkNotificationRead();

  return ({ id, readAt, membershipId, path }) => {
    if (!readAt) markRead(id);
    if (membershipId !== user.membershipId) {
      switchMembership({ membershipId, path }, { onError });
    } else if (!openPath(path)) {
      showToast('This isn’t available in your current role.', 'warning');
    }
  };
}

export function useNotificationPreferences() {
  return useQuery({ queryKey: PREFERENCES_QUERY_KEY, queryFn: fetchNotificationPreferences });
}

/** An optimistic update, which is rolled back if the request fails. */
export function useUpdateNotificationPreference() {
  const queryClient = useQueryClient();
  const showError = useErrorToast();

  function storePreference(changes) {
    queryClient.setQueryData(PREFERENCES_QUERY_KEY, (page) => ({
      ...page,
      items: page.items.map((item) => (item.category === changes.category ? { ...item, ...changes } : item)),
    }));
  }

  return useMutation({
    scope: { id: 'notificationPreferences' },
    mutationFn: ({ category, field, value }) => updateNotificationPreference({ category, [field]: value }),
    async onMutate({ category, field, value }) {
      await queryClient.cancelQueries({ queryKey: PREFERENCES_QUERY_KEY });
      storePreference({ category, [field]: value });
    },
    onError(error, { category, field, value }) {
      storePreference({ category, [field]: !value });
      showError(error);
    },
  });
}
