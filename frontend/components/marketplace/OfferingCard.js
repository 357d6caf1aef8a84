import { SERVICE_TYPES } from '../../data/serviceTypes';
import { formatPence } from '../../utils/money';
import { joinDetails } from '../../utils/text';
import { AppText, Card, IconBox, Row, Stack } from '../ui';

export default function OfferingCard({ offering, showsAreas, ...cardProps }) {
  const { label, icon } = SERVICE_TYPES[offering.serviceType];
  const credentials = joinDetails(
    showsAreas && `Postcodes ${offering.coverageAreas.join(', ')}`,
    offering.registrationNumber && `Reg. ${offering.registrationNumber}`,
  );

  return (
    <Card {...cardProps}>
      <Row gap="md" align="flex-start">
        <IconBox icon={icon} size={44} />
        <Stack gap="none" flex={1}>
          <AppText variant="cardTitle">{label}</AppText>
          <AppText>{offering.supplierName}</AppText>
        </Stack>
        <AppText variant="cardTitle" color="primary">
          {formatPence(offering.pricePence)}
        </AppText>
      </Row>
      {Boolean(offering.description || credentials) && (
        <Stack gap="xs">
          {Boolean(offering.description) && <AppText color="textPrimary">{offering.description}</AppText>}
          {Boolean(credentials) && (
            <AppText variant="caption" color="textMuted" numberOfLines={2}>
              {credentials}
            </AppText>
          )}
        </Stack>
      )}
    </Card>
  );
}
