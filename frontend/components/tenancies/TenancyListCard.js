import { useNavigation } from '@react-navigation/native';

import { formatRent } from '../../utils/money';
import { formatTenancyDates, getTenancyBadge } from '../../utils/tenancies';
import { joinDetails } from '../../utils/text';
import { ListCard } from '../ui';

/** A row of `GET /tenancies`. */
export default function TenancyListCard({ tenancy, title }) {
  const navigation = useNavigation();
  const badge = getTenancyBadge(tenancy);

  return (
    <ListCard
      icon={tenancy.roomName ? 'bed-outline' : 'key-outline'}
      tone={badge.tone}
      title={title}
      subtitle={joinDetails(tenancy.roomName, formatRent(tenancy.rentPence, tenancy.rentPeriod))}
      badge={badge}
      caption={formatTenancyDates(tenancy)}
      onPress={() => navigation.navigate('TenancyDetail', { tenancyId: tenancy.id })}
    />
  );
}
