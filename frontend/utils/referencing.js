import { z } from 'zod';

import { emailSchema, nameSchema } from './fieldSchemas';

export const ORDER_STEP_NAMES = ['Report', 'Applicant', 'Payment'];

export const REFERENCE_PRODUCTS = {
  fullReport: {
    label: 'Full Tenant Report',
    icon: 'shield-checkmark-outline',
    description: 'ID verification, credit history, income, and employer and landlord references',
  },
  creditOnly: {
    label: 'Credit Check Only',
    icon: 'speedometer-outline',
    description: 'ID verification, credit history and county court judgments',
  },
  openBanking: {
    label: 'Open Banking Report',
    icon: 'wallet-outline',
    description: 'ID verification, with income and rent payments confirmed by their bank',
  },
};
const EXTERNAL_PRODUCT = { label: 'Reference from elsewhere', icon: 'document-attach-outline' };

export const REFERENCE_OUTCOMES = {
  acceptable: { title: 'The provider found no concerns', tone: 'success' },
  guarantorAdvised: { title: 'The provider advises a guarantor', tone: 'warning' },
  needsReview: { title: 'The provider found something to review', tone: 'warning' },
};

// `failed` describes the provider, so it is neither red nor worded as a verdict on the applicant.
const STATUS_BADGES = {
  awaitingPayment: { label: 'Awaiting payment', tone: 'warning' },
  submitted: { label: 'Submitted', tone: 'info' },
  inProgress: { label: 'In progress', tone: 'info' },
  completed: { label: 'Report ready', tone: 'success' },
  failed: { label: 'Refund available', tone: 'warning' },
};

export const applicantShape = {
  applicantName: nameSchema,
  applicantEmail: emailSchema,
  propertyId: z.string().nullable(),
};

export function getReferenceProduct({ product }) {
  return REFERENCE_PRODUCTS[product] ?? EXTERNAL_PRODUCT;
}

export function getReferenceBadge({ product, status, paymentStatus }) {
  if (!product) return { label: 'On file', tone: 'success' };
  if (paymentStatus === 'refunded') return { label: 'Refunded', tone: 'neutral' };
  return STATUS_BADGES[status];
}
