import { addCalendarDays, getToday } from '../../frontend/utils/dates';
import { createProperty, inviteMember, registerLandlord } from './factories';

export const getFutureDate = (dayCount) => addCalendarDays(getToday(), dayCount);

export function inviteSupplier(manager) {
  return inviteMember(manager, { role: 'supplier', supplierName: 'Aire Gas' });
}

/** Return a landlord, their property with gas, and their supplier, whose gas check there costs £75. */
export async function createMarketplace() {
  const landlord = await registerLandlord();
  const [property, supplier] = await Promise.all([
    createProperty(landlord, { hasGas: true }),
    inviteSupplier(landlord),
  ]);
  await supplier.patch('/supplier', { coverageAreas: ['LS'] });
  const offering = await supplier.post('/offerings', { serviceType: 'gasSafety', pricePence: 7500 });
  return { landlord, property, supplier, offering };
}

export function createOrder({ landlord, property, offering }, requestedDate) {
  return landlord.post('/orders', { propertyId: property.id, offeringId: offering.id, requestedDate });
}
