import { useAuth } from '../../contexts/AuthContext';
import { useOpenPath } from '../../hooks/useOpenPath';
import { ROLE_LABELS } from '../../utils/roles';
import { BottomSheet } from '../modals';
import { Avatar, Button, ListRow, Stack } from '../ui';

const CONTEXT_LINKS = {
  property: { title: 'View property', collection: 'properties' },
  tenancy: { title: 'View tenancy', collection: 'tenancies' },
  order: { title: 'View order', collection: 'orders' },
};

export default function ThreadDetailsSheet({ thread, isVisible, onClose }) {
  const { user } = useAuth();
  const openPath = useOpenPath();
  const { title, collection } = CONTEXT_LINKS[thread.contextType];

  function openContext() {
    onClose();
    openPath(`${collection}/${thread.contextId}`);
  }

  return (
    <BottomSheet
      isVisible={isVisible}
      onClose={onClose}
      title="Who’s in this conversation"
      subtitle="Only these people can see new messages."
      footer={<Button title={title} variant="secondary" onPress={openContext} />}
    >
      <Stack gap="none">
        {thread.members.map(({ id, name, role }) => (
          <ListRow
            key={`${id}/${role}`}
            leading={<Avatar name={name} tone={role === 'tenant' ? 'success' : 'info'} />}
            title={id === user.id ? 'You' : name || ROLE_LABELS[role]}
            subtitle={ROLE_LABELS[role]}
          />
        ))}
      </Stack>
    </BottomSheet>
  );
}
