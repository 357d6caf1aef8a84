const DECLINE_MESSAGES = {
  declined: 'Your card was declined. Try another card.',
  expiredCard: 'That card has expired. Check the date, or try another card.',
  incorrectCvc: 'The security code wasn’t accepted. Check it and try again.',
  insufficientFunds: 'That card doesn’t have enough funds. Try another card.',
};

export const referencingErrorMessages = {
  cardDeclined: ({ reason }) =>
    `${DECLINE_MESSAGES[reason] ?? DECLINE_MESSAGES.declined} You haven’t been charged.`,
  consentMissing: 'Ask the applicant for their consent before you order.',
  paymentUnconfirmed: 'We couldn’t confirm that it went through. Try again: you won’t be charged twice.',
  referenceAlreadyPaid: 'This reference has already been paid for.',
  referenceNotRefundable: 'This reference has already been refunded, or its report has arrived.',
  referencingUnavailable: 'Referencing isn’t available at the moment. Try again later.',
};
