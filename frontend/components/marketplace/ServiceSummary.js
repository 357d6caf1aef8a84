import { SERVICE_TYPES } from '../../data/serviceTypes';
import { formatPence } from '../../utils/money';
import { AppText, IconBox, Row, Stack, useIsLargeText } from '../ui';

/** The icon, name and price of a service, with `children` below the name. */
export default function ServiceSummary({ serviceType, pricePence, priceColor, tone, children }) {
  const isLargeText = useIsLargeText();
  const { label, icon } = SERVICE_TYPES[serviceType];
  const price = (
    <AppText variant="cardTitle" color={priceColor}>
      {formatPence(pricePence)}
    </AppText>
  );

  return (
    <Row gap="md" align="flex-start">
      {!isLargeText && <IconBox icon={icon} tone={tone} size={44} />}
      <Stack gap="none" flex={1}>
        <AppText variant="cardTitle">{label}</AppText>
        {children}
        {isLargeText && price}
      </Stack>
      {!isLargeText && price}
    </Row>
  );
}
