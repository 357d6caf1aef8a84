import TaskListScreen from '../../screens/dashboard/TaskListScreen';
import { MANAGER_ROLES } from '../../utils/roles';

export const dashboardRoutes = [
  { name: 'TaskList', component: TaskListScreen, path: 'tasks', roles: MANAGER_ROLES },
];
