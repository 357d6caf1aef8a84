import { formatDate } from './dates';
import { CERTIFICATES } from './properties';
import { joinDetails } from './text';

const HMO_LICENCE = { key: 'hmoLicence', shortName: 'HMO', name: 'HMO licence', icon: 'ribbon-outline' };

export const CERTIFICATE_KINDS = Object.fromEntries(
  [...CERTIFICATES, HMO_LICENCE].map((certificate) => [certificate.key, certificate]),
);

export const EPC_RATING_OPTIONS = [...'ABCDEFG'].map((rating) => ({ value: rating, label: rating }));

export const DEPOSIT_SCHEME_NAMES = {
  dps: 'Deposit Protection Service',
  mydeposits: 'mydeposits',
  tds: 'Tenancy Deposit Scheme',
  safeDepositsScotland: 'SafeDeposits Scotland',
  lpsScotland: 'Letting Protection Service Scotland',
};

export function formatCertificateExpiry({ kind, status, expiryDate, epcRating }) {
  if (status === 'notApplicable') {
    return kind === 'gasSafety' ? 'No gas at this home' : 'Compulsory from five occupiers';
  }
  if (status === 'missing') return 'No date recorded';
  return joinDetails(
    `${status === 'expired' ? 'Ran out on' : 'Until'} ${formatDate(expiryDate)}`,
    epcRating && `Rated ${epcRating}`,
  );
}
