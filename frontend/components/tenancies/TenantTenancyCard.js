import { useNavigation } from '@react-navigation/native';

import { useTenancy } from '../../hooks/useTenancies';
import { formatLocality } from '../../utils/addresses';
import { formatHomeName } from '../../utils/tenancies';
import { AppText, Icon, IconBox, QueryState, Row, Stack } from '../ui';
import TenancyStatusCallout from './TenancyStatusCallout';
import TenancySummaryCard from './TenancySummaryCard';

/** A tenancy on Tenant Home, with an explanation if it is starting or ending. */
export default function TenantTenancyCard({ tenancyId }) {
  const navigation = useNavigation();
  const tenancyQuery = useTenancy(tenancyId);

  return (
    <QueryState query={tenancyQuery} isCompact>
      {(tenancy) => (
        <>
          <TenancySummaryCard
            tenancy={tenancy}
            onPress={() => navigation.navigate('TenancyDetail', { tenancyId })}
          >
            <Row gap="md">
              <IconBox icon="home-outline" />
              <Stack gap="none" flex={1}>
                <AppText variant="cardTitle">{formatHomeName(tenancy)}</AppText>
                <AppText>{formatLocality(tenancy.address)}</AppText>
              </Stack>
              <Icon name="chevron-forward" size={16} color="textMuted" />
            </Row>
          </TenancySummaryCard>
          <TenancyStatusCallout tenancy={tenancy} />
        </>
      )}
    </QueryState>
  );
}
