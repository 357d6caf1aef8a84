import { z } from 'zod';

import { DateField, FormScreen, TextField, useZodForm } from '../../components/forms';
import OfferingCard from '../../components/marketplace/OfferingCard';
import PropertyField from '../../components/properties/PropertyField';
import { AppText, Section } from '../../components/ui';
import { useAdapters } from '../../contexts/AdaptersContext';
import { useCreateOrder } from '../../hooks/useMarketplace';
import { getToday } from '../../utils/dates';
import {
  createChoiceSchema,
  createOptionalSchema,
  createOptionalTextSchema,
  phoneSchema,
} from '../../utils/fieldSchemas';
import { formatPence } from '../../utils/money';

const orderSchema = z.object({
  propertyId: createChoiceSchema('Choose a property.'),
  requestedDate: createChoiceSchema('Choose a date.'),
  notes: createOptionalTextSchema(1000),
  accessContactName: createOptionalTextSchema(120),
  accessContactPhone: createOptionalSchema(phoneSchema),
});

export default function OrderFormScreen({ navigation, route }) {
  const { offering, propertyId = null } = route.params;
  const { haptics } = useAdapters();
  const createOrder = useCreateOrder();
  const form = useZodForm(orderSchema, {
    propertyId,
    requestedDate: null,
    notes: '',
    accessContactName: '',
    accessContactPhone: '',
  });
  const { control } = form;

  function showChangedPrice({ code, details }) {
    if (code !== 'offeringPriceChanged') return;
    navigation.setParams({ offering: { ...offering, pricePence: details.pricePence } });
  }

  function submitOrder(values) {
    const body = { ...values, offeringId: offering.id, expectedPricePence: offering.pricePence };
    return createOrder.mutateAsync(body, { onError: showChangedPrice });
  }

  function openOrder(order) {
    haptics.playLightImpact();
    navigation.replace('OrderDetail', { orderId: order.id });
  }

  return (
    <FormScreen
      form={form}
      title="New order"
      submitLabel={`Order for ${formatPence(offering.pricePence)}`}
      offlineAction="send this order"
      onSubmit={submitOrder}
      onSuccess={openOrder}
    >
      <OfferingCard offering={offering} showsAreas isMain />
      <AppText>You pay nothing now. The supplier invoices you this price directly.</AppText>
      <PropertyField control={control} />
      <DateField control={control} name="requestedDate" label="Preferred date" minimumDate={getToday()} />
      <TextField
        control={control}
        name="notes"
        label="Notes"
        kind="multiline"
        placeholder="Parking, pets or the best time of day"
        isOptional
      />
      <Section title="Who will let them in?">
        <AppText>The supplier sees this only while the visit is booked.</AppText>
        <TextField control={control} name="accessContactName" label="Name" kind="words" isOptional />
        <TextField
          control={control}
          name="accessContactPhone"
          label="Phone"
          kind="phone"
          autoComplete="off"
          isOptional
          isLast
        />
      </Section>
    </FormScreen>
  );
}
