import { useState } from 'react';

import { useAuth } from '../../contexts/AuthContext';
import { useOrders } from '../../hooks/useMarketplace';
import useSearchText from '../../hooks/useSearchText';
import { AWAITING_REPLY_STATUSES, OPEN_STATUSES } from '../../utils/marketplace';
import { isManager } from '../../utils/roles';
import { ChipRow, PagedList, SearchBox } from '../ui';
import ListToolbar from './ListToolbar';
import OrderCard from './OrderCard';

const FILTERS = [
  { value: 'open', label: 'Open', status: OPEN_STATUSES, emptyTitle: 'No open orders' },
  {
    value: 'awaitingReply',
    label: 'Awaiting a reply',
    status: AWAITING_REPLY_STATUSES,
    emptyTitle: 'Nothing awaits a reply',
  },
  { value: 'completed', label: 'Completed', status: ['completed'], emptyTitle: 'No completed orders' },
  { value: 'all', label: 'All', emptyTitle: 'No orders yet' },
];
const NO_MATCHES_STATE = {
  illustration: 'search',
  title: 'No orders match',
  message: 'Check the spelling, or try another filter.',
};

/** The user's orders with search and filters. Fills the screen. The filter supplies `emptyState.title`. */
export default function OrderBrowser({ header, emptyState }) {
  const { user } = useAuth();
  const [filterValue, setFilterValue] = useState('open');
  const { search, searchBoxProps } = useSearchText();
  const { status, emptyTitle } = FILTERS.find(({ value }) => value === filterValue);
  const ordersQuery = useOrders({ status, search });

  return (
    <>
      <ListToolbar>
        <SearchBox
          label="Search orders"
          placeholder={isManager(user) ? 'Address or supplier' : 'Address or postcode'}
          {...searchBoxProps}
        />
        <ChipRow options={FILTERS} value={filterValue} onChange={setFilterValue} />
      </ListToolbar>
      <PagedList
        query={ordersQuery}
        header={header}
        renderItem={({ item }) => <OrderCard order={item} showsAddress />}
        emptyState={search ? NO_MATCHES_STATE : { illustration: 'orders', title: emptyTitle, ...emptyState }}
      />
    </>
  );
}
