import { joinDetails } from '../../utils/text';
import { AppText, Card, Stack } from '../ui';
import ServiceSummary from './ServiceSummary';

export default function OfferingCard({ offering, showsAreas, ...cardProps }) {
  const credentials = joinDetails(
    showsAreas && `Postcodes ${offering.coverageAreas.join(', ')}`,
    offering.registrationNumber && `Reg. ${offering.registrationNumber}`,
  );

  return (
    <Card {...cardProps}>
      <ServiceSummary
        serviceType={offering.serviceType}
        pricePence={offering.pricePence}
        priceColor="primary"
      >
        <AppText>{offering.supplierName}</AppText>
      </ServiceSummary>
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
