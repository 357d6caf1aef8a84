import { useNavigation } from '@react-navigation/native';

import { useTenancies } from '../../hooks/useTenancies';
import { formatPence, formatRent } from '../../utils/money';
import { isLet } from '../../utils/properties';
import { isClosed } from '../../utils/tenancies';
import { formatCount, formatList } from '../../utils/text';
import { AppText, Avatar, Button, Card, Divider, Heading, Icon, Row, Stack } from '../ui';

/** The rent and tenants of a let property, or the next step for an empty one. */
export default function PropertyLettingCard({ property, onShowTenancies }) {
  const navigation = useNavigation();
  const { tenantNames, monthlyRentPence, weeklyRentPence } = property;
  const openTenancies = useTenancies({ propertyId: property.id }).items.filter(
    (tenancy) => !isClosed(tenancy),
  );

  function showTenancy() {
    if (openTenancies.length === 1) navigation.navigate('TenancyDetail', { tenancyId: openTenancies[0].id });
    else onShowTenancies();
  }

  if (isLet(property)) {
    return (
      <Card isMain onPress={showTenancy}>
        <Stack gap="xs">
          <AppText variant="label">{monthlyRentPence ? 'Monthly rent' : 'Weekly rent'}</AppText>
          <AppText variant="amount">{formatPence(monthlyRentPence || weeklyRentPence)}</AppText>
          {monthlyRentPence > 0 && weeklyRentPence > 0 && (
            <AppText>Plus {formatRent(weeklyRentPence, 'weekly')}</AppText>
          )}
        </Stack>
        <Divider />
        <Row gap="md">
          <Avatar name={tenantNames[0]} />
          <Stack gap="none" flex={1}>
            <AppText variant="row" numberOfLines={3}>
              {formatList(tenantNames)}
            </AppText>
            <AppText variant="caption">{formatCount(tenantNames.length, 'tenant')}</AppText>
          </Stack>
          <Icon name="chevron-forward" size={16} color="textMuted" />
        </Row>
      </Card>
    );
  }
  if (property.hasUpcomingTenancy) {
    return (
      <Card isMain>
        <Heading
          title="A tenancy is on its way"
          message="It’s being set up, or waiting for its start date."
        />
        <Button title="See tenancy" variant="tinted" onPress={showTenancy} />
      </Card>
    );
  }
  return (
    <Card isMain>
      <Heading title="Ready to let" message="Add new tenants, or ones who already live here." />
      <Button
        title="Add tenants"
        icon="person-add-outline"
        onPress={() => navigation.navigate('TenancyWizard', { propertyId: property.id })}
      />
    </Card>
  );
}
