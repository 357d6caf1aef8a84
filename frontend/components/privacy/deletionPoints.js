import { formatCount } from '../../utils/text';

export const ERASED_POINTS = [
  {
    icon: 'person-outline',
    title: 'Your details',
    text: 'Your name, email, phone number, address and signature, and any reference report about you.',
  },
  {
    icon: 'chatbubbles-outline',
    title: 'Your messages',
    text: 'Everything you sent, with its attachments. Your name and contact details are also taken out of other people’s messages and notes.',
  },
];

export const KEPT_POINTS = [
  {
    icon: 'document-text-outline',
    title: 'Signed agreements and served notices',
    text: 'The other parties keep a copy with your name replaced. The originals are locked away, then deleted six years after the tenancy ends. An uploaded agreement stays as it is until the tenancy ends.',
  },
  {
    icon: 'construct-outline',
    title: 'The history of each home',
    text: 'Repairs, inspections, orders and their photos stay, with your name replaced. Safety certificates, photos and scans stay as they are.',
  },
];

function describeAgency({ name, isClosing, successorName }) {
  const point = { icon: 'business-outline' };
  if (isClosing) {
    return {
      ...point,
      title: `${name} closes`,
      text: 'You are its only member. Properties go back to owners who have an account. The rest are archived, their open orders are cancelled and their tenants are told.',
    };
  }
  const successorText = successorName ? `${successorName} becomes its admin. ` : '';
  return {
    ...point,
    title: `You leave ${name}`,
    text: `${successorText}The agency keeps its properties and the documents you added.`,
  };
}

/** Return what happens at once, from the body of `GET /me/deletion-preview`. */
export function getImmediatePoints(preview) {
  const countProperties = (count) => formatCount(count, 'property', 'properties');

  return [
    {
      icon: 'lock-closed-outline',
      title: 'Your account closes',
      text: 'You are signed out on every device, in every role, and can’t sign in again.',
    },
    preview.liveTenancyCount > 0 && {
      icon: 'key-outline',
      title: 'Your tenancy does not end',
      text: 'You still owe rent, and notices can still be served on you. We tell your landlord or agent, so they can save the papers they need.',
    },
    preview.selfManagedPropertyCount > 0 && {
      icon: 'archive-outline',
      title: `We archive ${countProperties(preview.selfManagedPropertyCount)}`,
      text: 'Tenancies and your legal duties continue. Open orders are cancelled, and tenants are told to contact you directly. Save any agreements you need first.',
    },
    preview.agencyManagedPropertyCount > 0 && {
      icon: 'home-outline',
      title: `Your agent keeps managing ${countProperties(preview.agencyManagedPropertyCount)}`,
      text: 'We tell them, so they can save the papers they need.',
    },
    preview.isSupplier && {
      icon: 'pricetags-outline',
      title: 'Your services are withdrawn',
      text:
        preview.openOrderCount > 0
          ? `We cancel ${formatCount(preview.openOrderCount, 'open order', 'open orders')} and tell your customers.`
          : 'Nobody can order from you. Customers keep the reports you delivered.',
    },
    ...preview.agencies.map(describeAgency),
  ].filter(Boolean);
}
