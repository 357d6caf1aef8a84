import { useNavigation } from '@react-navigation/native';

import { formatPence } from '../../utils/money';
import { formatCount } from '../../utils/text';
import { AppText, Card, Divider, Icon, ProgressRing, Row, Stack, useIsLargeText } from '../ui';

export default function PortfolioCard({ dashboard }) {
  const navigation = useNavigation();
  const isLargeText = useIsLargeText();
  const { propertyCount, compliantPropertyCount, activeTenancyCount, monthlyRentRollPence } = dashboard;
  const isCompliant = compliantPropertyCount === propertyCount;

  return (
    <Card isMain onPress={() => navigation.navigate('CertificateList')}>
      <Stack gap="xs">
        <AppText variant="label">Monthly rent roll</AppText>
        <AppText variant="amount" numberOfLines={1} adjustsFontSizeToFit>
          {formatPence(monthlyRentRollPence)}
        </AppText>
        <AppText>From {formatCount(activeTenancyCount, 'active tenancy', 'active tenancies')}</AppText>
      </Stack>
      <Divider />
      <Row gap="lg">
        {!isLargeText && (
          <ProgressRing
            progress={compliantPropertyCount / propertyCount}
            label="Homes with every certificate in date"
            tone={isCompliant ? 'success' : 'warning'}
            size={68}
          />
        )}
        <Stack gap="none" flex={1}>
          <AppText variant="cardTitle">
            {compliantPropertyCount} of {formatCount(propertyCount, 'home')}
          </AppText>
          <AppText>with every certificate in date</AppText>
        </Stack>
        <Icon name="chevron-forward" size={16} color="textMuted" />
      </Row>
    </Card>
  );
}
