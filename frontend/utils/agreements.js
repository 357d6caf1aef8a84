import { formatDate } from './dates';
import { formatList } from './text';

export const SIGNABLE_STATUSES = ['sent', 'partiallySigned'];

export const SIGNER_ROLE_LABELS = {
  tenant: 'Tenant',
  landlord: 'Landlord',
  agent: 'Agent, for the landlord',
};

export const BILL_LABELS = {
  councilTax: 'Council tax',
  electricity: 'Electricity',
  gas: 'Gas or fuel',
  water: 'Water',
  communications: 'Broadband, phone or TV',
  tvLicence: 'TV licence',
  greenDeal: 'Green Deal',
};

export const TEMPLATE_EXCLUSION_MESSAGES = {
  outsideEngland:
    'Our template is for assured tenancies in England, and this home is under different law. Upload your own agreement and everyone can still sign it here.',
  rentAboveLimit:
    'A rent above £100,000 a year can’t be an assured tenancy, so our template doesn’t apply. Upload your own agreement and everyone can still sign it here.',
};

const VOID_MESSAGES = {
  withdrawn: 'It was withdrawn before everyone had signed.',
  tenancyCancelled: 'The tenancy was cancelled before everyone had signed.',
  termsChanged: 'The tenancy’s details changed, so it needs a new agreement.',
};

export function isSignable({ status }) {
  return SIGNABLE_STATUSES.includes(status);
}

export function getOwnSigner({ signers }) {
  return signers.find((signer) => signer.isCurrentUser);
}

export function getPendingSigners({ signers }) {
  return signers.filter((signer) => !signer.signedAt);
}

export function needsOwnSignature(agreement) {
  return isSignable(agreement) && getOwnSigner(agreement)?.signedAt === null;
}

function describeVoided({ voidReason, signers }) {
  const decliner = signers.find((signer) => signer.declineReason);
  if (!decliner) return { label: 'Void', tone: 'neutral', message: VOID_MESSAGES[voidReason] };
  const name = decliner.isCurrentUser ? 'You' : decliner.name;
  return { label: 'Declined', tone: 'danger', message: `${name} declined: “${decliner.declineReason}”` };
}

/** Return the badge (`label`, `tone`) and a sentence (`message`) for the state of `agreement`. */
export function describeAgreement(agreement) {
  if (agreement.status === 'voided') return describeVoided(agreement);
  if (agreement.status === 'signed') {
    const message = `Signed by everyone on ${formatDate(agreement.signedAt)}.`;
    return { label: 'Signed', tone: 'success', message };
  }
  // A tenant keeps seeing the version that was sent to them while the next one is a draft.
  if (agreement.status === 'draft' && agreement.sentAt) {
    const message = 'A new version is being prepared. We’ll tell you when it’s ready to sign.';
    return { label: 'Being changed', tone: 'info', message };
  }
  if (agreement.status === 'draft') {
    return { label: 'Draft', tone: 'neutral', message: 'Not sent yet. Check it, then send it for signing.' };
  }
  if (needsOwnSignature(agreement)) {
    return { label: 'Ready to sign', tone: 'warning', message: 'It’s waiting for your signature.' };
  }
  const names = formatList(getPendingSigners(agreement).map((signer) => signer.name));
  return { label: 'Waiting for signatures', tone: 'warning', message: `Still to sign: ${names}.` };
}
