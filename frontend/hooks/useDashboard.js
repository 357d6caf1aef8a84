import { useQuery } from '@tanstack/react-query';

import { fetchDashboard, fetchTasks } from '../services/dashboardService';
import { usePagedQuery } from './usePagedQuery';
import { useRefetchOnFocus } from './useRefetchOnFocus';

export function useDashboard() {
  const query = useQuery({ queryKey: ['dashboard'], queryFn: fetchDashboard });
  useRefetchOnFocus(query);
  return query;
}

export function useTasks() {
  return usePagedQuery({ queryKey: ['tasks', 'list'], fetchPage: fetchTasks });
}
