import { useNavigation } from '@react-navigation/native';

import { ListCard, RowGroup, Section } from '../ui';
import TaskRow, { getTaskKey } from './TaskRow';

export default function AttentionSection({ dashboard: { tasks, hasMoreTasks } }) {
  const navigation = useNavigation();

  return (
    <Section
      title="Needs your attention"
      action={hasMoreTasks && { title: 'See all', onPress: () => navigation.navigate('TaskList') }}
    >
      {tasks.length === 0 ? (
        <ListCard
          icon="checkmark-done-outline"
          title="You’re all caught up"
          subtitle="Nothing is due or waiting for you."
        />
      ) : (
        <RowGroup>
          {tasks.map((task) => (
            <TaskRow key={getTaskKey(task)} task={task} />
          ))}
        </RowGroup>
      )}
    </Section>
  );
}
