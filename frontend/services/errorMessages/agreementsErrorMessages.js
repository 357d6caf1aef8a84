import { TEMPLATE_EXCLUSION_MESSAGES } from '../../utils/agreements';

export const agreementsErrorMessages = {
  agreementExists: 'This tenancy already has an agreement. Go back and open it.',
  agreementNotSignable: 'This agreement has been changed or withdrawn, so it can’t be signed now.',
  agreementOutdated:
    'The details of the home or the landlord have changed, so the agreement needs checking and sending again.',
  agreementPdfNotReady: 'The agreement is still being prepared. Try again in a moment.',
  alreadySigned: 'You have already signed this agreement. There is nothing more to do.',
  landlordAddressMissing: 'The law requires the landlord’s address. Try again to add it.',
  landlordAlreadySigned: 'Someone has already signed for the landlord.',
  notASigner: 'You aren’t one of the people signing this agreement.',
  partyErased: 'Someone on this tenancy has had their name erased. Enter their legal name first.',
  reminderTooSoon: 'A reminder went out less than an hour ago. You can send another later.',
  serviceAddressOutsideEnglandAndWales:
    'Tenants need an address in England or Wales where they can send notices. Enter one under “Address for notices”.',
  signatureTooLong: 'That signature has too much detail. Clear it and sign again.',
  signatureTooShort: 'A dot isn’t enough. Draw your full signature.',
  stalePdfSha256: 'The agreement changed while you were reading it. Read the new version, then sign.',
  templateNotApplicable: ({ reason }) => TEMPLATE_EXCLUSION_MESSAGES[reason],
  tenancyNeedsNoAgreement: 'This tenancy is already signed or has been cancelled.',
};
