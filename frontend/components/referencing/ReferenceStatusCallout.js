import { formatPence } from '../../utils/money';
import { REFERENCE_OUTCOMES } from '../../utils/referencing';
import { Callout } from '../ui';

function describeStatus({ status, paymentStatus, pricePence, outcome, isOverdue }) {
  const price = formatPence(pricePence);
  if (outcome) return { ...REFERENCE_OUTCOMES[outcome], message: 'Read the report before you decide.' };
  if (paymentStatus === 'refunded') {
    return {
      tone: 'info',
      title: `${price} refunded`,
      message: 'It can take a few days to reach your card. There is no result for this applicant.',
    };
  }
  if (status === 'failed') {
    return {
      tone: 'warning',
      title: 'The checks couldn’t be carried out',
      message: `This was a problem with the referencing provider, and says nothing about the applicant. You can have your ${price} back.`,
    };
  }
  if (status === 'awaitingPayment') {
    return {
      tone: 'warning',
      title: paymentStatus === 'failed' ? 'Your card was declined' : 'Not paid yet',
      message: 'Nothing is sent to the provider until you pay.',
    };
  }
  if (isOverdue) {
    return {
      tone: 'warning',
      title: 'This is taking longer than usual',
      message:
        'Ask the applicant whether the provider is waiting for them. You can keep waiting, or cancel for a refund.',
    };
  }
  return { tone: 'info', message: 'There’s nothing for you to do. We’ll tell you when the report is ready.' };
}

export default function ReferenceStatusCallout({ reference }) {
  return <Callout {...describeStatus(reference)} />;
}
