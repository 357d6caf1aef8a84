import { AppText, Card, Stack } from '../ui';
import ServiceSummary from './ServiceSummary';

export default function OfferingCard({ offering, showsAreas, ...cardProps }) {
  const credentials = [
    showsAreas && `Postcodes ${offering.coverageAreas.join(', ')}`,
    offering.registrationNumber && `Reg. ${offering.registrationNumber}`,
  ]
    .filter(Boolean)
    .join('\n');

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
            <AppText variant="caption" color="textMuted" numberOfLines={4}>
              {credentials}
            </AppText>
          )}
        </Stack>
      )}
    </Card>
  );
}
