import TaskRow, { getTaskKey } from '../../components/dashboard/TaskRow';
import { PagedList, Screen } from '../../components/ui';
import { useTasks } from '../../hooks/useDashboard';

const NO_TASKS_STATE = {
  illustration: 'done',
  title: 'You’re all caught up',
  message: 'Renewals, repairs and signatures appear here when they need you.',
};

const renderTask = ({ item }) => <TaskRow task={item} isCard />;

export default function TaskListScreen() {
  const tasksQuery = useTasks();

  return (
    <Screen title="Needs your attention" subtitle="Most urgent first" isScrollable={false}>
      <PagedList
        query={tasksQuery}
        renderItem={renderTask}
        keyExtractor={getTaskKey}
        emptyState={NO_TASKS_STATE}
      />
    </Screen>
  );
}
