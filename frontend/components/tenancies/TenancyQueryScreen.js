import { useRoute } from '@react-navigation/native';

import { useTenancy } from '../../hooks/useTenancies';
import { QueryScreen } from '../ui';

/** Loads the route's `tenancyId`, and renders `children(tenancy)` or the state of that query. */
export default function TenancyQueryScreen({ title, children }) {
  const tenancyQuery = useTenancy(useRoute().params.tenancyId);

  return (
    <QueryScreen query={tenancyQuery} title={title}>
      {children}
    </QueryScreen>
  );
}
