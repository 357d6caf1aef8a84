import { useNavigation } from '@react-navigation/native';

import { useAuth } from '../../contexts/AuthContext';
import { useThread } from '../../hooks/useMessaging';
import { isManager } from '../../utils/roles';
import { formatBadgeCount } from '../../utils/text';
import { formatMessagePreview } from '../../utils/threads';
import { ListCard } from '../ui';

const DESCRIPTIONS = {
  property: { manager: 'For the landlord and agency. Tenants never see them.' },
  tenancy: { manager: 'Write to the tenants', other: 'Write to your landlord or agent' },
  order: { manager: 'Write to the supplier', other: 'Write to the customer' },
};

/** A card that opens the thread of a property, tenancy or order. A thread has the id of its context. */
export default function OpenThreadButton({ contextType, contextId }) {
  const navigation = useNavigation();
  const { user } = useAuth();
  const { data: thread } = useThread(contextId);
  const description = DESCRIPTIONS[contextType][isManager(user) ? 'manager' : 'other'];
  const unreadCount = thread?.unreadCount ?? 0;

  return (
    <ListCard
      icon="chatbubbles-outline"
      title="Messages"
      subtitle={thread?.lastMessage ? formatMessagePreview(thread, user) : description}
      badge={
        unreadCount > 0 ? { label: `${formatBadgeCount(unreadCount)} unread`, tone: 'success' } : undefined
      }
      onPress={() => navigation.navigate('Chat', { threadId: contextId })}
    />
  );
}
