import { useState } from 'react';

import ThreadList from '../../components/messaging/ThreadList';
import { Screen, SearchBox } from '../../components/ui';
import { useAuth } from '../../contexts/AuthContext';
import useDebouncedValue from '../../hooks/useDebouncedValue';
import { isManager } from '../../utils/roles';

export default function NewMessageScreen() {
  const { user } = useAuth();
  const [searchText, setSearchText] = useState('');
  const search = useDebouncedValue(searchText.trim());
  const emptyState = {
    illustration: 'people',
    title: 'Nobody to write to yet',
    message: isManager(user)
      ? 'Add a property first. Each property, tenancy and order has its own conversation.'
      : 'When you receive an order, you can write to its customer here.',
  };

  return (
    <Screen
      title="New message"
      subtitle="Choose a conversation"
      isScrollable={false}
      toolbar={
        <SearchBox
          label="Search recipients"
          placeholder="Search by name or address"
          value={searchText}
          onChangeText={setSearchText}
        />
      }
    >
      <ThreadList params={search ? { search } : {}} emptyState={emptyState} />
    </Screen>
  );
}
