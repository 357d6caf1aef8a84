import { formatPence } from '../../utils/money';

export const marketplaceErrorMessages = {
  areaNotCovered: ({ area }) =>
    `This supplier doesn’t cover the ${area} postcode area. Choose another property or supplier.`,
  noAccessNotRecordable: 'You can record this once, on or after the day of the visit.',
  offeringPriceChanged: ({ pricePence }) =>
    `The price has just changed to ${formatPence(pricePence)}. Nothing was ordered. Order again if that suits you.`,
  orderDateInPast: 'That date has passed. Choose today or a later date.',
  orderDateUnchanged: 'The visit is already booked for this date. Choose another.',
  orderPropertyArchived: 'This property is archived. Restore it to order a service.',
  orderProposalChanged: 'The supplier has just proposed a different date. Check it, then accept again.',
};
