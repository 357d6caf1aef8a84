import { useState } from 'react';

import ThreadList from '../../components/messaging/ThreadList';
import { ChipRow, IconButton, Screen, SearchBox } from '../../components/ui';
import { useAuth } from '../../contexts/AuthContext';
import useDebouncedValue from '../../hooks/useDebouncedValue';

const FILTERS = [
  { value: 'all', label: 'All', params: {} },
  { value: 'unread', label: 'Unread', params: { isUnread: true } },
  { value: 'tenancy', label: 'Tenants', params: { contextType: 'tenancy' } },
  { value: 'property', label: 'Properties', params: { contextType: 'property' } },
  { value: 'order', label: 'Orders', params: { contextType: 'order' } },
];
const SUPPLIER_FILTERS = FILTERS.slice(0, 2);

const NO_TENANCY_STATE = {
  illustration: 'messages',
  title: 'No conversations yet',
  message: 'Once you’re on a tenancy, you can write to your landlord or agent here.',
};
const NO_UNREAD_STATE = {
  illustration: 'done',
  title: 'You’re all caught up',
  message: 'There’s nothing new to read.',
};

/** Lists only the threads that have messages, since every property, tenancy and order has one. */
function ActiveThreadsScreen({ navigation, isSupplier }) {
  const [filter, setFilter] = useState('all');
  const [searchText, setSearchText] = useState('');
  const search = useDebouncedValue(searchText.trim());
  const filterParams = FILTERS.find(({ value }) => value === filter).params;
  const openNewMessage = () => navigation.navigate('NewMessage');
  const noMessagesState = {
    illustration: 'messages',
    title: 'No conversations yet',
    message: isSupplier
      ? 'Messages about your orders appear here.'
      : 'Messages with tenants, landlords and suppliers appear here.',
    action: isSupplier
      ? { title: 'See your orders', onPress: () => navigation.navigate('Orders') }
      : { title: 'Write a message', icon: 'create-outline', onPress: openNewMessage },
  };

  return (
    <Screen
      title="Messages"
      isScrollable={false}
      actions={
        <IconButton icon="create-outline" label="New message" variant="primary" onPress={openNewMessage} />
      }
      toolbar={
        <>
          <SearchBox
            label="Search conversations"
            placeholder="Search by name or address"
            value={searchText}
            onChangeText={setSearchText}
          />
          <ChipRow options={isSupplier ? SUPPLIER_FILTERS : FILTERS} value={filter} onChange={setFilter} />
        </>
      }
    >
      <ThreadList
        params={{ ...filterParams, ...(search ? { search } : { hasMessages: true }) }}
        emptyState={filter === 'unread' ? NO_UNREAD_STATE : noMessagesState}
      />
    </Screen>
  );
}

export default function ThreadListScreen({ navigation }) {
  const { user } = useAuth();
  if (user.role !== 'tenant')
    return <ActiveThreadsScreen navigation={navigation} isSupplier={user.role === 'supplier'} />;

  return (
    <Screen title="Messages" isScrollable={false}>
      <ThreadList params={{}} emptyState={NO_TENANCY_STATE} />
    </Screen>
  );
}
